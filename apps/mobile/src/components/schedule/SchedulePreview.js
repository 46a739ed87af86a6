import { effectiveSchedule, nextDates, whyNeverDue } from '@selfcare/planner';
import { memo } from 'react';
import { useDraftInput } from '../../hooks/routines/useDraftInput';
import { describeNext, describeRun, describeSchedule, NEVER_DUE } from '../../text/schedules';
import { Callout } from '../common/Card';
import { Hint, Text } from '../common/Text';

const DATES_SHOWN = 4;

/** A valid schedule of a draft in plain words, with its next dates from the planner. */
export const SchedulePreview = memo(function SchedulePreview({ routine, steps, step = {} }) {
  const { today, ...input } = useDraftInput(routine, steps);
  const subject = { ...input, routine, step };
  const schedule = effectiveSchedule(routine, step);
  const next = describeNext(schedule, nextDates(subject, today, DATES_SHOWN), today);
  const run = describeRun(routine, step, today);
  return (
    <Callout aria-live="polite">
      <Text variant="strong">{describeSchedule(schedule)}</Text>
      <Hint>
        {next || NEVER_DUE[whyNeverDue(subject, today)] || 'It is not due on any day ahead.'}
      </Hint>
      {run && <Hint>{run}</Hint>}
    </Callout>
  );
});
