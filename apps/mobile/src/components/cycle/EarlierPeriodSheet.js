import { cycleLengthRange } from '@selfcare/planner';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { changePeriods } from '../../store/edits/cycle';
import { selectCycleGaps } from '../../store/selectors/plan';
import { Button } from '../common/Button';
import { DateField } from '../fields/DateField';
import { SwitchRow } from '../fields/Switch';
import { LengthFields } from './LengthFields';
import { PeriodSheet } from './PeriodSheet';
import { RemovePeriodButton } from './RemovePeriodButton';

export function EarlierPeriodSheet({ cycle, onClose }) {
  const [edited, setEdited] = useState(cycle);
  const hasGap = useSelector(selectCycleGaps).some(({ from }) => from === cycle.start);
  return (
    <PeriodSheet title="Earlier period" onClose={onClose}>
      {({ errors, save, today }) => (
        <>
          <DateField
            label="Period start"
            value={edited.start}
            max={today}
            error={errors.start}
            onChange={(start) => setEdited({ ...edited, start })}
          />
          <LengthFields
            lengths={edited}
            cycleRange={cycleLengthRange(true)}
            errors={errors}
            onChange={setEdited}
          />
          {(hasGap || cycle.runsOn) && (
            <SwitchRow
              label="One long cycle"
              description="No period until the next one that you logged"
              value={Boolean(edited.runsOn)}
              onChange={(runsOn) => setEdited({ ...edited, runsOn })}
            />
          )}
          <Button
            label="Save"
            onPress={() => save(edited, changePeriods({ remove: cycle.start, put: edited }))}
          />
          <RemovePeriodButton start={cycle.start} onRemoved={onClose} />
        </>
      )}
    </PeriodSheet>
  );
}
