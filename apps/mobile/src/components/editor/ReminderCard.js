import { effectiveSlot } from '@selfcare/planner';
import { useDispatch } from 'react-redux';
import { canHaveTimes, timesOf } from '../../forms/routine/stepTimes';
import { DEFAULT_REMINDER_TIME } from '../../forms/routine/suggestions';
import { useReminderPermission } from '../../hooks/account/useReminderPermission';
import { changeDraftStep, setSeveralTimes } from '../../store/edits/changeDraft';
import { Card } from '../common/Card';
import { DateField } from '../fields/DateField';
import { SwitchRow } from '../fields/Switch';
import { Hint } from '../common/Text';
import { ReminderSetUp } from './ReminderSetUp';
import { TimesFields } from '../stepEditor/TimesFields';

function hintFor(routine, steps, covered) {
  if (steps.length === 0) return "With no steps, the routine's name becomes its one step.";
  if (covered.length < steps.length) return 'It leaves out the steps that have their own time.';
  return (
    covered.some((step) => effectiveSlot(routine, step) !== routine.timeSlot) &&
    'It rings once a day. For a step at another time of day to ring too, give it its own time.'
  );
}

function RoutineReminder({ routine, steps, error, onChange }) {
  const { request } = useReminderPermission();
  const covered = steps.filter((step) => timesOf(step).length === 0);
  const hint = hintFor(routine, steps, covered);

  function toggle(reminderEnabled) {
    // A half-typed time must not stay behind, out of sight.
    const mended = error && { reminderTime: DEFAULT_REMINDER_TIME[routine.timeSlot] };
    onChange({ reminderEnabled, ...mended });
    if (reminderEnabled) request();
  }

  return (
    <>
      <SwitchRow
        label="Reminder"
        description="On days when a step is due"
        value={Boolean(routine.reminderEnabled)}
        onChange={toggle}
      />
      {routine.reminderEnabled && (
        <>
          <DateField
            mode="time"
            label="Reminder time"
            value={routine.reminderTime}
            error={error}
            onChange={(reminderTime) => onChange({ reminderTime })}
          />
          {hint && <Hint>{hint}</Hint>}
          <ReminderSetUp routine={routine} steps={steps} about={covered} />
        </>
      )}
    </>
  );
}

/** A routine's reminder or, for a routine that is one step, that step's times. */
export function ReminderCard({ routine, steps, error, onChange }) {
  const dispatch = useDispatch();
  const { request } = useReminderPermission();
  const isOneStep = steps.length <= 1 && steps.every(canHaveTimes);
  const timed = isOneStep && steps.find((step) => timesOf(step).length > 0);

  function toggleSeveral(isOn) {
    dispatch(setSeveralTimes(isOn));
    if (isOn) request();
  }

  return (
    <Card>
      {(!timed || routine.reminderEnabled) && (
        <RoutineReminder {...{ routine, steps, error, onChange }} />
      )}
      {isOneStep && (
        <SwitchRow
          label="Several times a day"
          description="Each time has its own check and reminder"
          value={Boolean(timed) && timesOf(timed).length > 1}
          onChange={toggleSeveral}
        />
      )}
      {timed && (
        <TimesFields
          {...{ routine, steps }}
          step={timed}
          onChange={(fields) => dispatch(changeDraftStep(timed.id, fields))}
        />
      )}
    </Card>
  );
}
