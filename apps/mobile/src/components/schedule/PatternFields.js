import {
  canCountFromLastDone,
  intervalOf,
  isCalendarDate,
  weeksOfMonth,
  withInterval,
} from '@selfcare/planner';
import { RANGES } from '@selfcare/records';
import uniq from 'lodash/uniq';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { inUnit, keepingPlace, withFirstDay } from '../../forms/routine/scheduleForm';
import { selectToday } from '../../store/selectors/plan';
import { describeDayOfMonth } from '../../text/schedules';
import { capitalized } from '../../text/words';
import { Divider } from '../common/Card';
import { Choice } from '../fields/Chips';
import { DateField } from '../fields/DateField';
import { Field } from '../fields/Field';
import { NumberField } from '../fields/NumberField';
import { SwitchRow } from '../fields/Switch';
import { MoreOptions } from './MoreOptions';
import { RunFields } from './RunFields';
import { WeekFields } from './WeekFields';

const UNITS = {
  everyNDays: { label: 'days', field: 'intervalDays', example: '21 days on and 7 off' },
  everyNWeeks: { label: 'weeks', field: 'intervalWeeks', example: 'two days of that week' },
  monthly: { label: 'months', field: 'intervalMonths' },
};

const UNIT_OPTIONS = Object.entries(UNITS).map(([value, { label }]) => ({ value, label }));

/** By the date of the first day, or by its weekday: "On the 7th", "On the first Sunday". */
function DayOfMonth({ schedule, onChange }) {
  const { anchorDate, week = null } = schedule;
  if (!isCalendarDate(anchorDate ?? '')) return null;
  const options = uniq([null, ...weeksOfMonth(anchorDate), week]).map((value) => ({
    value,
    label: capitalized(describeDayOfMonth({ anchorDate, week: value })),
  }));
  return (
    <Field hint="For another day of the month, change the first day.">
      {' '}
      <Choice
        label="Day of the month"
        options={options}
        value={week}
        onChange={(chosen) => onChange({ ...schedule, week: chosen })}
      />
    </Field>
  );
}

/** Every few days, weeks or months. `isRunning` says that today must keep its place in the pattern. */
export function PatternFields({ schedule, errors, isRunning, onChange }) {
  const { kind, fromLastDone } = schedule;
  const unit = UNITS[kind];
  const today = useSelector(selectToday);
  // The pattern as it was when its first day was last chosen.
  const [placed, setPlaced] = useState(schedule);
  const [hasRuns, setHasRuns] = useState(kind === 'everyNDays' && schedule.daysOn > 1);
  const isPlain = !hasRuns && canCountFromLastDone(schedule);

  const change = (changed) => onChange(isRunning ? keepingPlace(placed, changed, today) : changed);

  function place(changed) {
    setPlaced(changed);
    onChange(changed);
  }

  return (
    <>
      <Divider />
      {!hasRuns && (
        <>
          <NumberField
            label="Every"
            name="Repeat interval"
            range={RANGES[unit.field]}
            value={intervalOf(schedule)}
            error={errors[unit.field]}
            onChange={(count) => change(withInterval(schedule, count))}
          />
          <Choice
            label="Days, weeks or months"
            options={UNIT_OPTIONS}
            value={kind}
            onChange={(chosen) => chosen !== kind && change(inUnit(schedule, chosen))}
          />
        </>
      )}
      <DateField
        label="First day"
        value={schedule.anchorDate}
        error={errors.anchorDate}
        onChange={(date) => place(withFirstDay(schedule, date))}
      />
      {kind === 'monthly' && !fromLastDone && <DayOfMonth schedule={schedule} onChange={place} />}
      {isPlain && (
        <SwitchRow
          label="Count from when I last did it"
          description="If you do it on another day, the next one moves too"
          value={Boolean(fromLastDone)}
          onChange={(isOn) => change({ ...schedule, fromLastDone: isOn, daysOn: null })}
        />
      )}
      {!fromLastDone && (
        <MoreOptions
          schedule={schedule}
          example={unit.example}
          startsOpen={Boolean(schedule.daysOn > 1 || schedule.weekdays)}
          hasError={Boolean(errors.daysOn || errors.weekdays || (hasRuns && errors.intervalDays))}
          onChange={onChange}
        >
          {kind === 'everyNDays' && (
            <RunFields schedule={schedule} isOn={hasRuns} onSwitch={setHasRuns} onChange={change} />
          )}
          {kind === 'everyNWeeks' && (
            <WeekFields schedule={schedule} errors={errors} onChange={change} />
          )}
        </MoreOptions>
      )}
    </>
  );
}
