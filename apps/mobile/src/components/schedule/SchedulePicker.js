import { isPattern, spreadOverWeek } from '@selfcare/planner';
import { RANGES } from '@selfcare/records';
import { useState } from 'react';
import { newSchedule } from '../../forms/routine/scheduleForm';
import { Button } from '../common/Button';
import { Choice } from '../fields/Chips';
import { NumberField } from '../fields/NumberField';
import { PatternFields } from './PatternFields';
import { MoreOptions } from './MoreOptions';
import { WeekdayPicker } from './WeekdayPicker';

// Days, weeks and months share one choice, and a new pattern starts in days.
const PATTERN = 'everyNDays';

const CHOICES = [
  { value: 'daily', label: 'Daily' },
  { value: 'weekdays', label: 'Chosen days' },
  { value: 'timesPerWeek', label: 'Times a week' },
  { value: PATTERN, label: 'Every…' },
  { value: 'everyNthTime', label: 'Every few times' },
  { value: 'asNeeded', label: 'As needed' },
];

const ROUTINE_CHOICES = CHOICES.filter(({ value }) => value !== 'everyNthTime');

const TIMES = Array.from({ length: RANGES.timesPerWeek.maximum }, (_, i) => ({
  value: i + 1,
  label: `${i + 1}×`,
}));

/** For routines and steps alike. `saved` is the stored schedule; a new pattern begins on `firstDay`. */
export function SchedulePicker({ schedule, saved, isOfStep, errors, firstDay, onChange }) {
  const change = (fields) => onChange({ ...schedule, ...fields });
  const chosen = isPattern(schedule) ? PATTERN : schedule.kind;
  // A look at another kind must not wipe a pattern that took work to enter.
  const [setAside, putAside] = useState({});

  function choose(kind) {
    if (kind === chosen) return;
    putAside({ ...setAside, [chosen]: schedule });
    onChange(setAside[kind] ?? newSchedule(kind, firstDay));
  }

  return (
    <>
      <Choice
        label="How often"
        layout="pairs"
        options={isOfStep ? CHOICES : ROUTINE_CHOICES}
        value={chosen}
        onChange={choose}
      />
      {chosen === 'weekdays' && (
        <WeekdayPicker
          value={schedule.weekdays}
          error={errors.weekdays}
          onChange={(weekdays) => change({ weekdays })}
        />
      )}
      {chosen === 'timesPerWeek' && (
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
      {(chosen === 'weekdays' || chosen === 'timesPerWeek') && (
        <MoreOptions schedule={schedule} onChange={onChange} />
      )}
      {chosen === PATTERN && (
        <PatternFields
          schedule={schedule}
          errors={errors}
          isRunning={isPattern(saved)}
          onChange={onChange}
        />
      )}
      {chosen === 'everyNthTime' && (
        <NumberField
          label="Once in every"
          name="Number of times"
          hint="It counts the times that you do the routine. For every 4th wash, choose 4."
          range={RANGES.intervalTimes}
          value={schedule.intervalTimes}
          error={errors.intervalTimes}
          onChange={(intervalTimes) => change({ intervalTimes })}
        />
      )}
    </>
  );
}
