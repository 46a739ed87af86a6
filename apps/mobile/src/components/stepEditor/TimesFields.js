import { useSelector } from 'react-redux';
import {
  canHaveTimes,
  fieldsForTimes,
  MOST_TIMES,
  nextFreeTime,
  timeProblem,
  timeSetTo,
  timesOf,
} from '../../forms/routine/stepTimes';
import { useReminderPermission } from '../../hooks/account/useReminderPermission';
import { useServices } from '../../hooks/useServices';
import { selectNightEnds } from '../../store/selectors/plan';
import { Button, IconButton } from '../common/Button';
import { Field } from '../fields/Field';
import { PickerInput } from '../fields/PickerInput';
import { Row, Stack } from '../common/Stack';
import { SwitchRow } from '../fields/Switch';
import { ReminderSetUp } from '../editor/ReminderSetUp';

/** A step's own times, and whether they ring. `onChange` gets fields of the step. */
export function TimesFields({ routine, steps, step, onChange }) {
  const { newId } = useServices();
  const { request } = useReminderPermission();
  const nightEnds = useSelector(selectNightEnds);
  const times = timesOf(step);
  const setTimes = (changed) => onChange(fieldsForTimes(step, changed));
  const hasSeveral = times.length > 1;
  const labelAt = (i) => (hasSeveral ? `Time ${i + 1}` : 'Time');
  const set = (time, typed) =>
    setTimes(times.map((each) => (each === time ? timeSetTo(time, typed, nightEnds) : each)));

  function toggle(reminderEnabled) {
    onChange({ reminderEnabled });
    if (reminderEnabled) request();
  }

  return (
    <>
      <Field label={hasSeveral && 'Times'}>
        {times.map((time, i) => (
          <Field key={time.id} label={!hasSeveral && 'Time'} error={timeProblem(times, i)}>
            <Row gap="xs">
              <Stack grow>
                <PickerInput
                  mode="time"
                  label={labelAt(i)}
                  value={time.reminderTime || null}
                  error={timeProblem(times, i)}
                  onChange={(typed) => set(time, typed)}
                />
              </Stack>
              {hasSeveral && (
                <IconButton
                  icon="close-circle-outline"
                  label={`Remove time ${i + 1}`}
                  onPress={() => setTimes(times.filter((each) => each !== time))}
                />
              )}
            </Row>
          </Field>
        ))}
      </Field>
      {canHaveTimes(step) && times.length < MOST_TIMES && (
        <Button
          icon="add"
          label="Add another time"
          tone="plain"
          onPress={() =>
            setTimes([...times, timeSetTo({ id: newId() }, nextFreeTime(times), nightEnds)])
          }
        />
      )}
      <SwitchRow
        label={hasSeveral ? 'Remind me each time' : 'Remind me then'}
        value={Boolean(step.reminderEnabled)}
        onChange={toggle}
      />
      {step.reminderEnabled && <ReminderSetUp routine={routine} steps={steps} about={[step]} />}
    </>
  );
}
