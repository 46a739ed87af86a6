import { startCorrectedByLastStart } from '@selfcare/planner';
import { useState } from 'react';
import { setLastPeriodStart } from '../../store/edits/cycle';
import { Button } from '../common/Button';
import { DateField } from '../fields/DateField';

/** It has its own Save: a date that is half typed must not be logged as a period. */
export function LastStartForm({ latest, entry: { errors, save, today } }) {
  const [start, setStart] = useState(latest);
  return (
    <>
      <DateField
        label="Last period start"
        hint={
          latest
            ? 'A date ten or more days later is a new period. Any other corrects this one.'
            : 'The first day of your latest period.'
        }
        value={start}
        max={today}
        error={errors.start}
        onChange={setStart}
      />
      <Button
        label="Save"
        onPress={() =>
          save(
            { start },
            setLastPeriodStart(start),
            start && startCorrectedByLastStart({ lastPeriodStart: latest }, start),
          )
        }
      />
    </>
  );
}
