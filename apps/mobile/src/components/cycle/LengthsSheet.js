import { lengthsOf } from '@selfcare/planner';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { hasErrors, recordErrors } from '../../forms/errors';
import { changeCycleSettings } from '../../store/edits/cycle';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { Hint } from '../common/Text';
import { LengthFields } from './LengthFields';

export function LengthsSheet({ settings, onClose }) {
  const dispatch = useDispatch();
  const [lengths, setLengths] = useState(lengthsOf(settings));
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
        onChange={setLengths}
      />
      <Hint>These apply from your last period on. Earlier cycles keep their own.</Hint>
      <Button label="Save" onPress={save} />
    </Sheet>
  );
}
