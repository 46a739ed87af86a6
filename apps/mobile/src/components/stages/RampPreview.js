import { applyRamp, nextDates, whyNeverDue } from '@selfcare/planner';
import { useSelector } from 'react-redux';
import { plannableSteps } from '../../forms/routine/routineForm';
import { selectCycleSettings, selectToday } from '../../store/selectors/plan';
import { describeDates, NEVER_DUE } from '../../text/schedules';
import { Callout } from '../common/Card';
import { Hint } from '../common/Text';

const DATES_SHOWN = 6;

/** The next dates of a ramp, and any stage that would never be due. */
export function RampPreview({ routine, steps: before, ramp }) {
  const today = useSelector(selectToday);
  const cycleSettings = useSelector(selectCycleSettings);
  const steps = plannableSteps(routine, applyRamp(before, ramp));
  const subjects = ramp.stages
    .map(({ stepId }, i) => ({
      routine,
      steps,
      cycleSettings,
      number: i + 1,
      step: steps.find(({ id }) => id === stepId),
    }))
    .filter(({ step }) => step && !(step.endDate < today));
  const dates = subjects.flatMap((subject) => nextDates(subject, today, DATES_SHOWN));
  return (
    <Callout aria-live="polite">
      <Hint>
        {describeDates(dates.slice(0, DATES_SHOWN), today) || 'It is not due on any day ahead.'}
      </Hint>
      {subjects.map((subject) => {
        const why = NEVER_DUE[whyNeverDue(subject, today)];
        return why && <Hint key={subject.number}>{`Stage ${subject.number}. ${why}`}</Hint>;
      })}
    </Callout>
  );
}
