import { useNavigation } from '@react-navigation/native';
import { whyNeverDue } from '@selfcare/planner';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { errorsWithin } from '../../forms/errors';
import { fromExample } from '../../forms/examples';
import {
  datesMovedAlong,
  firstDayFor,
  isDraftValid,
  routineErrors,
  tidyRoutine,
  withStart,
  withTypedSteps,
} from '../../forms/routineForm';
import { useEdit } from '../../hooks/useEdit';
import { useKeptState } from '../../hooks/useKeptState';
import { useNotice } from '../../hooks/useNotice';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useServices } from '../../hooks/useServices';
import { hasFields, isDraftEdited } from '../../store/edits/changedFields';
import { saveRoutine } from '../../store/edits/routines';
import { selectCycleSettings, selectToday } from '../../store/selectors/plan';
import { selectLive } from '../../store/selectors/records';
import { draftChanged } from '../../store/slices/draft';
import { SLOT_OPTIONS } from '../../text/labels';
import { Button } from '../common/Button';
import { Card, SectionTitle } from '../common/Card';
import { CategoryCard } from '../common/CategoryCard';
import { Choice } from '../common/Chips';
import { Field } from '../common/Field';
import { Screen } from '../common/Screen';
import { SwitchRow } from '../common/Switch';
import { TextField } from '../common/TextField';
import { BoundsCard } from '../schedule/BoundsCard';
import { SchedulePicker } from '../schedule/SchedulePicker';
import { SchedulePreview } from '../schedule/SchedulePreview';
import { ExamplePicker } from './ExamplePicker';
import { PhasesCard } from './PhasesCard';
import { ReminderCard } from './ReminderCard';
import { StepsCard } from './StepsCard';

export function RoutineForm({ draft }) {
  const { routine, steps, isNew } = draft;
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const edit = useEdit();
  const notify = useNotice();
  const { newId } = useServices();
  const today = useSelector(selectToday);
  const cycleSettings = useSelector(selectCycleSettings);
  const [entry, setEntry] = useKeptState('entry', { text: '' });
  const [refusals, setRefusals] = useState(0);
  const leave = useLeaveGuard(isDraftEdited(draft) || entry.text.trim() !== '');

  const errors = routineErrors(routine);
  const { name: nameError, reminderTime: reminderError, ...timingErrors } = errors;
  const isTimingValid = !hasFields(timingErrors);
  const movedAlong = datesMovedAlong(draft);
  const isStored = useSelector((state) => Boolean(selectLive(state, 'routine', routine)));
  const firstDay = firstDayFor(draft, today);
  const change = (fields) => dispatch(draftChanged({ routine: { ...routine, ...fields } }));

  function addSteps(text) {
    const typed = withTypedSteps(steps, text, newId);
    setEntry(typed.error ? { text, error: typed.error } : { text: '' });
    if (typed.steps) dispatch(draftChanged({ steps: typed.steps }));
    return typed.steps;
  }

  function save() {
    const edited = { ...draft, routine: tidyRoutine(routine), steps: addSteps(entry.text) };
    if (!edited.steps || !isDraftValid(edited)) return setRefusals(refusals + 1);
    if (!edit(saveRoutine(edited))) return;
    if (!isNew && !isStored)
      notify('This routine was deleted on another device. Saving brought it back.');
    leave(() => navigation.popTo('RoutineDetail', { routineId: routine.id }));
  }

  return (
    <Screen
      title={isNew ? 'New routine' : 'Edit routine'}
      refusals={refusals}
      footer={<Button label="Save routine" onPress={save} />}
    >
      <Card>
        <TextField
          label="Name"
          placeholder="Evening skincare"
          value={routine.name}
          error={(refusals > 0 || routine.name.trim() !== '') && nameError}
          onChange={(name) => change({ name })}
        />
        {isNew && steps.length === 0 && (
          <ExamplePicker
            onPick={(example) =>
              dispatch(draftChanged(fromExample(example, routine, { firstDay, newId })))
            }
          />
        )}
      </Card>

      <CategoryCard value={routine.category} onChange={(category) => change({ category })} />

      <SectionTitle icon="list-outline" title="Steps" />
      <StepsCard
        routine={routine}
        steps={steps}
        isTimingValid={isTimingValid}
        entry={{ ...entry, change: (text) => setEntry({ text }), add: addSteps }}
      />

      <SectionTitle icon="repeat-outline" title="Schedule" />
      <Card>
        <Field label="Time of day">
          <Choice
            label="Time of day"
            options={SLOT_OPTIONS}
            value={routine.timeSlot}
            onChange={(timeSlot) => change({ timeSlot })}
          />
        </Field>
        <Field label="How often" gap="md">
          <SchedulePicker
            schedule={routine.defaultSchedule}
            errors={errorsWithin(errors, 'defaultSchedule')}
            firstDay={firstDay}
            onChange={(defaultSchedule) => change({ defaultSchedule })}
          />
        </Field>
        {isTimingValid && <SchedulePreview routine={routine} />}
      </Card>
      <BoundsCard
        record={routine}
        errors={errors}
        unbounded="No start or end"
        onStart={(startDate) => dispatch(draftChanged(withStart(draft, startDate)))}
        onEnd={(endDate) => change({ endDate })}
      >
        {movedAlong && (
          <Button
            label="Move the other dates along"
            tone="outline"
            onPress={() => dispatch(draftChanged(movedAlong))}
          />
        )}
      </BoundsCard>
      <PhasesCard
        value={routine.cyclePhases}
        neverMeets={isTimingValid && whyNeverDue({ routine, cycleSettings }, today) === 'phases'}
        onChange={(cyclePhases) => change({ cyclePhases })}
      />

      <SectionTitle icon="options-outline" title="Options" />

      <ReminderCard routine={routine} steps={steps} error={reminderError} onChange={change} />
      <Card>
        <SwitchRow
          label="Active"
          description="Off keeps its steps and its past"
          value={routine.isActive}
          onChange={(isActive) => change({ isActive })}
        />
      </Card>
    </Screen>
  );
}
