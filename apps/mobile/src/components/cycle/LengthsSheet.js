import { cycleLengthRange, lengthsOf } from '@selfcare/planner';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { hasErrors } from '../../forms/errors';
import { recordErrors } from '../../forms/recordErrors';
import { changeCycleSettings } from '../../store/edits/cycle';
import { Button } from '../common/Button';
import { Sheet } from '../frame/Sheet';
import { SwitchRow } from '../fields/Switch';
import { Hint } from '../common/Text';
import { LengthFields } from './LengthFields';

export function LengthsSheet({ settings, onClose }) {
  const dispatch = useDispatch();
  const [lengths, setLengths] = useState({
    ...lengthsOf(settings),
    irregular: Boolean(settings.irregular),
  });
  const errors = recordErrors('cycleSettings', { enabled: true, ...lengths });

  function save() {
    if (hasErrors(errors)) return;
    dispatch(changeCycleSettings(lengths));
    onClose();
  }

  return (
    <Sheet isOpen title="Your usual lengths" onClose={onClose}>
      <LengthFields
        lengths={lengths}
        errors={errors}
        cycleLabel="Average cycle length"
        cycleRange={cycleLengthRange(lengths.irregular)}
        onChange={setLengths}
      />
      <SwitchRow
        label="My cycle is irregular"
        description={`No period is estimated: the days count on until you log one. A cycle can be up to ${cycleLengthRange(true).maximum} days.`}
        value={lengths.irregular}
        onChange={(irregular) => setLengths({ ...lengths, irregular })}
      />
      <Hint>These apply from your last period on. Earlier cycles keep their own.</Hint>
      <Button label="Save" onPress={save} />
    </Sheet>
  );
}
