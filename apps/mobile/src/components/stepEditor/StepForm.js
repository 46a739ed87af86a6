import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { errorsWithin, hasErrors } from '../../forms/errors';
import {
  firstDayFor,
  stepErrors,
  withoutStep,
  withStepStart,
} from '../../forms/routine/routineForm';
import { useKeptState } from '../../hooks/forms/useKeptState';
import { useLeaveGuard } from '../../hooks/forms/useLeaveGuard';
import { changeDraftStep } from '../../store/edits/changeDraft';
import { selectToday } from '../../store/selectors/plan';
import { draftChanged } from '../../store/slices/draft';
import { Button } from '../common/Button';
import { Card, SectionTitle } from '../common/Card';
import { Screen } from '../frame/Screen';
import { TextField } from '../fields/TextField';
import { BoundsCard } from '../schedule/BoundsCard';
import { CycleCard } from '../editor/CycleCard';
import { InsteadOfCard } from './InsteadOfCard';
import { ProductsCard } from './ProductsCard';
import { StepScheduleCard } from './StepScheduleCard';
import { StepTimeCard } from './StepTimeCard';
import { StepTimersCard } from './StepTimersCard';

/** Edits one step of the draft. Each change goes into the draft at once. */
export function StepForm({ draft, step }) {
  const { routine, steps } = draft;
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const [failedSaves, setFailedSaves] = useState(0);
  const [productQuery, setProductQuery] = useKeptState('productQuery', '');
  const hasTypedProduct = productQuery.trim() !== '';
  const leave = useLeaveGuard(hasTypedProduct);

  const errors = stepErrors(routine.id, step);
  const change = (fields) => dispatch(changeDraftStep(step.id, fields));

  const finish = () =>
    hasErrors(errors) || hasTypedProduct ? setFailedSaves(failedSaves + 1) : leave();

  function remove() {
    dispatch(draftChanged({ steps: withoutStep(steps, step) }));
    leave();
  }

  return (
    <Screen
      title="Edit step"
      failedSaves={failedSaves}
      footer={<Button label="Done" onPress={finish} />}
    >
      <Card>
        <TextField
          label="Title"
          value={step.title}
          error={errors.title}
          onChange={(text) => change({ title: text })}
        />
      </Card>
      <SectionTitle icon="repeat-outline" title="Schedule" />
      <StepScheduleCard
        routine={routine}
        steps={steps}
        step={step}
        saved={draft.original.steps.find(({ id }) => id === step.id)?.scheduleOverride}
        errors={errorsWithin(errors, 'scheduleOverride')}
        firstDay={firstDayFor({ ...draft, step }, today)}
        onChange={(scheduleOverride) => change({ scheduleOverride })}
      />
      {!step.rampId && (
        <BoundsCard
          record={step}
          errors={errors}
          unbounded="Runs as long as the routine does"
          onStart={(startDate) => change(withStepStart(draft, step, startDate, today))}
          onEnd={(endDate) => change({ endDate })}
        />
      )}
      <InsteadOfCard
        routine={routine}
        steps={steps}
        step={step}
        onChange={(insteadOf) => change({ insteadOf })}
      />
      <StepTimeCard {...{ routine, steps, step }} error={errors.reminderTime} onChange={change} />
      <StepTimersCard step={step} errors={errors} onChange={change} />
      <CycleCard routine={routine} step={step} errors={errors} onChange={change} />
      <ProductsCard
        title={step.title}
        query={productQuery}
        onQuery={setProductQuery}
        isUnfinished={failedSaves > 0 && hasTypedProduct}
        productIds={step.productIds}
        category={routine.category}
        onChange={(productIds) => change({ productIds })}
      />
      <Card>
        <TextField
          label="Note"
          paragraphs
          value={step.note}
          error={errors.note}
          onChange={(text) => change({ note: text })}
        />
      </Card>
      <Button
        label={step.rampId ? 'Remove step, with all its stages' : 'Remove step'}
        tone="danger"
        onPress={remove}
      />
    </Screen>
  );
}
