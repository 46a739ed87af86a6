import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { isWaitingCopy } from '../../forms/routine/copies';
import { errorsWithin } from '../../forms/errors';
import { fromExample } from '../../forms/routine/examples';
import {
  canBePlanned,
  datesMovedAlong,
  firstDayFor,
  isDraftValid,
  isList,
  routineErrors,
  stepsToSave,
  tidyDraft,
  withStart,
  withTypedStep,
} from '../../forms/routine/routineForm';
import { useEdit } from '../../hooks/useEdit';
import { useLeaveGuard } from '../../hooks/forms/useLeaveGuard';
import { useRhythmQuestion } from '../../hooks/routines/useRhythmQuestion';
import { useServices } from '../../hooks/useServices';
import { useSteady } from '../../hooks/routines/useSteady';
import { changeDraft, changeDraftRoutine } from '../../store/edits/changeDraft';
import { NotAllowed } from '../../store/edits/commit';
import { restoreRoutine, saveRoutine } from '../../store/edits/routines';
import { addListIfClear } from '../../store/imports/draftSteps';
import { isDraftEdited } from '../../store/selectors/draft';
import { selectToday } from '../../store/selectors/plan';
import { selectLive } from '../../store/selectors/records';
import { draftChanged } from '../../store/slices/draft';
import { SLOT_OPTIONS } from '../../text/labels';
import { Button } from '../common/Button';
import { Card, SectionTitle } from '../common/Card';
import { CategoryCard } from '../fields/CategoryCard';
import { Choice } from '../fields/Chips';
import { Field } from '../fields/Field';
import { FurtherDown } from '../frame/FurtherDown';
import { Screen } from '../frame/Screen';
import { SwitchRow } from '../fields/Switch';
import { Hint } from '../common/Text';
import { TextField } from '../fields/TextField';
import { BoundsCard } from '../schedule/BoundsCard';
import { SchedulePicker } from '../schedule/SchedulePicker';
import { SchedulePreview } from '../schedule/SchedulePreview';
import { AppliesFrom } from './AppliesFrom';
import { CycleCard } from './CycleCard';
import { ExamplePicker } from './ExamplePicker';
import { LeftDraftNotice } from './LeftDraftNotice';
import { ReminderCard } from './ReminderCard';
import { StepsCard } from './StepsCard';

export function RoutineForm({ draft }) {
  const { routine, steps, isNew, entry = '' } = draft;
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const edit = useEdit();
  const withRhythm = useRhythmQuestion();
  const { newId } = useServices();
  const today = useSelector(selectToday);
  const [entryError, setEntryError] = useState(null);
  const [failedSaves, setFailedSaves] = useState(0);
  const leave = useLeaveGuard(isDraftEdited(draft));

  const errors = routineErrors(routine);
  const { name: _, ...unnamed } = routine;
  const timing = useSteady(canBePlanned(routine) ? unnamed : null);
  const shownSteps = useSteady(steps);
  const movedAlong = datesMovedAlong(draft);
  const isDeleted = useSelector((state) => !isNew && !selectLive(state, 'routine', routine));
  const firstDay = firstDayFor(draft, today);
  const change = (fields) => dispatch(changeDraftRoutine(fields));

  function typeStep(text) {
    setEntryError(null);
    dispatch(draftChanged({ entry: text }));
  }

  async function addList(text) {
    typeStep(text);
    try {
      if (!(await dispatch(addListIfClear()))) navigation.navigate('PasteSteps');
    } catch (error) {
      setEntryError(
        error instanceof NotAllowed
          ? error.message
          : 'Reading a list needs a connection the first time.',
      );
    }
  }

  /** Returns the steps with the new ones, or nothing if the text needs a review first. */
  function addSteps(text) {
    if (isList(text)) return void addList(text);
    const typed = withTypedStep(steps, text, newId);
    setEntryError(typed.error);
    dispatch(draftChanged(typed.error ? { entry: text } : { entry: '', steps: typed.steps }));
    return typed.steps;
  }

  function save() {
    const allSteps = addSteps(entry);
    const edited =
      allSteps && tidyDraft({ ...draft, steps: stepsToSave(routine, allSteps, newId) });
    if (!edited || !isDraftValid(edited)) return setFailedSaves(failedSaves + 1);
    withRhythm(edited, (rhythm) => {
      if (isDeleted && !edit(restoreRoutine(routine.id))) return;
      if (!edit(saveRoutine({ ...edited, ...rhythm }))) return;
      leave(() => navigation.popTo('RoutineDetail', { routineId: routine.id }));
    });
  }

  return (
    <Screen
      title={isNew ? 'New routine' : 'Edit routine'}
      failedSaves={failedSaves}
      footer={
        <>
          {isDeleted && <Hint centered>This routine was deleted on another device.</Hint>}
          {!isNew && !isWaitingCopy(draft.original.routine) && <AppliesFrom draft={draft} />}
          <Button label={isDeleted ? 'Restore and save' : 'Save routine'} onPress={save} />
        </>
      }
    >
      {draft.wasLeft && <LeftDraftNotice isStored={!isNew && !isDeleted} />}
      <Card>
        <TextField
          label="Name"
          placeholder="Evening skincare"
          value={routine.name}
          error={(failedSaves > 0 || routine.name.trim() !== '') && errors.name}
          onChange={(name) => change({ name })}
        />
        {isNew && steps.length === 0 && (
          <ExamplePicker
            onPick={(example) =>
              dispatch(
                changeDraft(
                  fromExample(example, routine, { firstDay, newId }),
                  Object.keys(example.routine),
                ),
              )
            }
          />
        )}
      </Card>

      <CategoryCard value={routine.category} onChange={(category) => change({ category })} />

      <SectionTitle icon="list-outline" title="Steps" />
      <StepsCard
        routineId={routine.id}
        timing={timing}
        steps={shownSteps}
        entry={{ text: entry, error: entryError, change: typeStep, add: addSteps }}
      />

      <FurtherDown>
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
              saved={draft.original.routine.defaultSchedule}
              errors={errorsWithin(errors, 'defaultSchedule')}
              firstDay={firstDay}
              onChange={(defaultSchedule) => change({ defaultSchedule })}
            />
          </Field>
          {timing && <SchedulePreview routine={timing} steps={shownSteps} />}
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
        <CycleCard routine={routine} errors={errors} onChange={change} />

        <SectionTitle icon="options-outline" title="Options" />

        <ReminderCard
          routine={routine}
          steps={steps}
          error={errors.reminderTime}
          onChange={change}
        />
        <Card>
          <SwitchRow
            label="Active"
            description="Switched off, it keeps its steps and past days"
            value={routine.isActive}
            onChange={(isActive) => change({ isActive })}
          />
        </Card>
      </FurtherDown>
    </Screen>
  );
}
