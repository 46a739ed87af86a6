import { effectiveSchedule, nextDates, whyNeverDue } from '@selfcare/planner';
import { useSelector } from 'react-redux';
import { selectCycleSettings, selectToday } from '../../store/selectors/plan';
import { describeDates, describeRun, describeSchedule, NEVER_DUE } from '../../text/schedules';
import { Callout } from '../common/Card';
import { Hint, Text } from '../common/Text';

const DATES_SHOWN = 4;

/** A valid schedule in plain words, with its next dates from the planner. */
export function SchedulePreview({ routine, step = {} }) {
  const today = useSelector(selectToday);
  const subject = { routine, step, cycleSettings: useSelector(selectCycleSettings) };
  const dates = nextDates(subject, today, DATES_SHOWN);
  const run = describeRun(routine, step, today);
  return (
    <Callout aria-live="polite">
      <Text variant="strong">{describeSchedule(effectiveSchedule(routine, step))}</Text>
      <Hint>{describeDates(dates, today) || NEVER_DUE[whyNeverDue(subject, today)]}</Hint>
      {run && <Hint>{run}</Hint>}
    </Callout>
  );
}
