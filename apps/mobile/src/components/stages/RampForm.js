import { datesOfStages } from '@selfcare/planner';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { errorsWithin, hasErrors } from '../../forms/errors';
import {
  inDays,
  newRamp,
  rampErrors,
  reopenRamp,
  stepsWithRamp,
  withoutStage,
  withStage,
  withStageAdded,
  withStageHeld,
} from '../../forms/routine/rampForm';
import { canBePlanned, firstDayFor, titleOf } from '../../forms/routine/routineForm';
import { useKeptState } from '../../hooks/forms/useKeptState';
import { useLeaveGuard } from '../../hooks/forms/useLeaveGuard';
import { useServices } from '../../hooks/useServices';
import { selectToday } from '../../store/selectors/plan';
import { draftChanged } from '../../store/slices/draft';
import { weekdayAndDate } from '../../text/dates';
import { Button } from '../common/Button';
import { Card, SectionTitle } from '../common/Card';
import { Choice } from '../fields/Chips';
import { DateField } from '../fields/DateField';
import { ErrorText, Field } from '../fields/Field';
import { Screen } from '../frame/Screen';
import { Text } from '../common/Text';
import { RampPreview } from './RampPreview';
import { StageCard } from './StageCard';

const PURPOSES = [
  { value: 'often', label: 'How often', detail: 'Twice a week, then more' },
  { value: 'dose', label: 'The dose', detail: '20 mg, then 10 mg' },
];

/** Offers to stay on the stage that today is in, if that has an end. */
function Hold({ dates, today, onHold }) {
  const index = dates.findIndex(({ startDate, endDate }) => startDate <= today && today <= endDate);
  if (index < 0) return null;
  return (
    <Card>
      <Text aria-live="polite">
        You are on stage {index + 1} of {dates.length}, until{' '}
        {weekdayAndDate(dates[index].endDate, today)}.
      </Text>
      <Button label="Stay on it another week" tone="outline" onPress={() => onHold(index)} />
    </Card>
  );
}

/** Turns one step of the draft into stages, or reopens the stages that it is one of. */
export function RampForm({ draft, step }) {
  const { routine, steps } = draft;
  const dispatch = useDispatch();
  const { newId } = useServices();
  const today = useSelector(selectToday);
  const [purpose, setPurpose] = useKeptState('purpose', step.rampId ? null : 'often');
  const [opened] = useState(() =>
    purpose
      ? newRamp(step, purpose, { startDate: firstDayFor({ ...draft, step }, today), newId })
      : reopenRamp(steps, step.rampId),
  );
  const [ramp, setRamp] = useKeptState('ramp', opened);
  const [failedSaves, setFailedSaves] = useState(0);
  const leave = useLeaveGuard(ramp !== opened);

  const errors = rampErrors(draft, ramp);
  const hasDates = !Object.keys(errors).some((field) => !field.endsWith('.title'));
  const dates = hasDates ? datesOfStages(inDays(ramp)) : [];
  const isRunning = draft.original.steps.some(({ rampId }) => rampId === ramp.id);

  function choosePurpose(chosen) {
    if (chosen === purpose) return;
    setPurpose(chosen);
    setRamp(newRamp(step, chosen, { startDate: ramp.startDate, newId }));
  }

  function save() {
    if (hasErrors(errors)) return setFailedSaves(failedSaves + 1);
    dispatch(draftChanged({ steps: stepsWithRamp(draft, ramp) }));
    leave();
  }

  return (
    <Screen
      title="Build up slowly"
      failedSaves={failedSaves}
      footer={<Button label="Save stages" onPress={save} />}
    >
      {purpose && (
        <Card>
          <Field label={`What changes for “${titleOf(step)}”?`}>
            <Choice
              label="What changes"
              layout="pairs"
              options={PURPOSES}
              value={purpose}
              onChange={choosePurpose}
            />
          </Field>
        </Card>
      )}
      {isRunning && (
        <Hold dates={dates} today={today} onHold={(index) => setRamp(withStageHeld(ramp, index))} />
      )}
      <SectionTitle icon="trending-up-outline" title="Stages" />
      {ramp.stages.map((stage, index) => (
        <StageCard
          key={`${purpose} ${stage.stepId}`}
          stage={stage}
          number={index + 1}
          isLast={index === ramp.stages.length - 1}
          startsOpen={purpose === 'dose'}
          dates={dates[index]}
          errors={errorsWithin(errors, `stages.${index}`)}
          onChange={(fields) => setRamp(withStage(ramp, index, fields))}
          onRemove={index > 0 && (() => setRamp(withoutStage(ramp, index)))}
        />
      ))}
      <Button
        label="Add a stage"
        icon="add"
        tone="plain"
        onPress={() => setRamp(withStageAdded(ramp, newId()))}
      />
      {errors.stages && <ErrorText>{errors.stages}</ErrorText>}
      <Card>
        <DateField
          label="First day"
          value={ramp.startDate}
          error={errors.startDate}
          onChange={(startDate) => setRamp({ ...ramp, startDate })}
        />
        {hasDates && canBePlanned(routine) && (
          <RampPreview routine={routine} steps={steps} ramp={inDays(ramp)} />
        )}
      </Card>
    </Screen>
  );
}
