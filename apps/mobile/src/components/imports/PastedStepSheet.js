import { effectiveSchedule } from '@selfcare/planner';
import { TIME_SLOTS } from '@selfcare/records';
import uniq from 'lodash/uniq';
import { useState } from 'react';
import { scheduleErrors } from '../../forms/routine/scheduleForm';
import { hasErrors } from '../../forms/errors';
import { SLOT_OPTIONS } from '../../text/labels';
import { Button } from '../common/Button';
import { Choice } from '../fields/Chips';
import { Field } from '../fields/Field';
import { Sheet } from '../frame/Sheet';
import { SwitchRow } from '../fields/Switch';
import { Hint } from '../common/Text';
import { SchedulePicker } from '../schedule/SchedulePicker';

/** Changes how one step was read. `onChange(origin, reading, isTagged)` takes null to leave it out. */
export function PastedStepSheet({ routine, row, today, onChange, onClose }) {
  const { step, origin, match } = row;
  const read = origin.reading.times.map((time) => ({
    ...time,
    slot: time.slot ?? routine.timeSlot,
  }));
  const [schedule, setSchedule] = useState(effectiveSchedule(routine, step));
  const [slots, setSlots] = useState(uniq(read.map(({ slot }) => slot)));
  const [isTagged, setIsTagged] = useState(row.isTagged);
  const errors = scheduleErrors(schedule);

  function finish(reading) {
    onChange(origin, reading, isTagged);
    onClose();
  }

  function keep() {
    if (hasErrors(errors) || slots.length === 0) return;
    const times = TIME_SLOTS.filter((slot) => slots.includes(slot)).flatMap((slot) => {
      const own = read.filter((time) => time.slot === slot);
      return own.length > 0 ? own : { slot };
    });
    finish({ schedule, times });
  }

  return (
    <Sheet isOpen title={step.title} onClose={onClose}>
      <Hint centered>“{origin.source}”</Hint>
      <Field label="Time of day" error={slots.length === 0 && 'Choose at least one.'}>
        <Choice
          label="Time of day"
          multiple
          options={SLOT_OPTIONS}
          value={slots}
          onChange={setSlots}
        />
      </Field>
      <Field label="How often" gap="md">
        <SchedulePicker
          isOfStep
          schedule={schedule}
          errors={errors}
          firstDay={step.startDate ?? today}
          onChange={setSchedule}
        />
      </Field>
      {match && (
        <SwitchRow
          label={`Tag ${match.name}`}
          description="From your shelf"
          value={isTagged}
          onChange={setIsTagged}
        />
      )}
      <Button label="Done" onPress={keep} />
      <Button label="Leave this step out" tone="outline" onPress={() => finish(null)} />
    </Sheet>
  );
}
