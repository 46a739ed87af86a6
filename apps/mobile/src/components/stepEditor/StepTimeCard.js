import { effectiveSlot } from '@selfcare/planner';
import { useSelector } from 'react-redux';
import { fieldsForTimes, timeSetTo, timesOf } from '../../forms/routine/stepTimes';
import { DEFAULT_REMINDER_TIME } from '../../forms/routine/suggestions';
import { useReminderPermission } from '../../hooks/account/useReminderPermission';
import { selectNightEnds } from '../../store/selectors/plan';
import { SLOT, SLOT_OPTIONS } from '../../text/labels';
import { describeOwnTimes } from '../../text/timers';
import { Choice } from '../fields/Chips';
import { FoldedCard } from '../common/ListRow';
import { SwitchRow } from '../fields/Switch';
import { TimesFields } from './TimesFields';

const SLOTS = [{ value: null, label: 'Same as routine' }, ...SLOT_OPTIONS];

/** When in the day a step is done: a part of the day, or times of its own. */
export function StepTimeCard({ routine, steps, step, error, onChange }) {
  const { request } = useReminderPermission();
  const nightEnds = useSelector(selectNightEnds);
  const hasTimes = timesOf(step).length > 0;
  const slot = SLOT[step.timeSlotOverride]?.label ?? `Same as routine: ${routine.timeSlot}`;

  function toggle(isOn) {
    const first = timeSetTo(
      { id: step.id },
      DEFAULT_REMINDER_TIME[effectiveSlot(routine, step)],
      nightEnds,
    );
    onChange({ ...fieldsForTimes(step, isOn ? [first] : []), reminderEnabled: isOn });
    if (isOn) request();
  }

  return (
    <FoldedCard title="Time of day" summary={describeOwnTimes(step) || slot} hasError={error}>
      {!hasTimes && (
        <Choice
          label="Time of day"
          layout="pairs"
          options={SLOTS}
          value={step.timeSlotOverride ?? null}
          onChange={(timeSlotOverride) => onChange({ timeSlotOverride })}
        />
      )}
      <SwitchRow
        label="Its own time and reminder"
        description="Once or several times a day"
        value={hasTimes}
        onChange={toggle}
      />
      {hasTimes && <TimesFields {...{ routine, steps, step, onChange }} />}
    </FoldedCard>
  );
}
