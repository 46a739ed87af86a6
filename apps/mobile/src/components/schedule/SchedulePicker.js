import { spreadOverWeek } from '@selfcare/planner';
import { RANGES } from '@selfcare/records';
import { useState } from 'react';
import { newSchedule } from '../../forms/routineForm';
import { optionsOf, SCHEDULE_KIND } from '../../text/labels';
import { Button } from '../common/Button';
import { Choice } from '../common/Chips';
import { IntervalFields } from './IntervalFields';
import { WeekdayPicker } from './WeekdayPicker';

const TIMES = Array.from({ length: RANGES.timesPerWeek.maximum }, (_, i) => ({
  value: i + 1,
  label: `${i + 1}×`,
}));

/** For routines and steps alike. `saved` is the stored schedule; a new pattern begins on `firstDay`. */
export function SchedulePicker({ schedule, saved, errors, firstDay, onChange }) {
  const change = (fields) => onChange({ ...schedule, ...fields });
  // A look at another kind must not wipe a pattern that took work to enter.
  const [setAside, putAside] = useState({});

  function chooseKind(kind) {
    if (kind === schedule.kind) return;
    putAside({ ...setAside, [schedule.kind]: schedule });
    onChange(setAside[kind] ?? newSchedule(kind, firstDay));
  }

  return (
    <>
      <Choice
        label="How often"
        layout="pairs"
        options={optionsOf(SCHEDULE_KIND)}
        value={schedule.kind}
        onChange={chooseKind}
      />
      {schedule.kind === 'weekdays' && (
        <WeekdayPicker
          value={schedule.weekdays}
          error={errors.weekdays}
          onChange={(weekdays) => change({ weekdays })}
        />
      )}
      {schedule.kind === 'timesPerWeek' && (
        <>
          <Choice
            label="How many times a week"
            options={TIMES}
            value={schedule.timesPerWeek}
            onChange={(timesPerWeek) => change({ timesPerWeek })}
          />
          <Button
            label="Choose the days myself"
            tone="plain"
            onPress={() =>
              onChange({
                ...newSchedule('weekdays', firstDay),
                weekdays: spreadOverWeek(schedule.timesPerWeek),
              })
            }
          />
        </>
      )}
      {schedule.kind === 'everyNDays' && (
        <IntervalFields
          schedule={schedule}
          errors={errors}
          isRunning={saved?.kind === schedule.kind}
          onChange={change}
        />
      )}
    </>
  );
}
