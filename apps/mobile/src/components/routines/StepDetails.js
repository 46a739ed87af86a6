import { useIsFocused } from '@react-navigation/native';
import { addDays, nextPlannedDates } from '@selfcare/planner';
import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useLoaded } from '../../hooks/useTask';
import { readLastDone } from '../../store/device/lastDone';
import { selectPlanInput, selectToday } from '../../store/selectors/plan';
import { selectByKey } from '../../store/selectors/records';
import { relativeDate } from '../../text/dates';
import { describeNextDate, describeRun, describeStep } from '../../text/schedules';
import { dotted } from '../../text/words';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Row, Stack } from '../common/Stack';
import { Hint, Text } from '../common/Text';

function Aside({ icon, children }) {
  return (
    <Row gap="xs">
      <Icon name={icon} scale="sm" />
      <Stack grow>
        <Hint>{children}</Hint>
      </Stack>
    </Row>
  );
}

/** A step with its effective schedule. `dates` and `products` are lines of text, if it has any. */
export function StepSummary({ routine, step, dates, products }) {
  const today = useSelector(selectToday);
  const run = describeRun(routine, step, today);
  return (
    <Stack gap="hair">
      <Text variant="strong">{step.title}</Text>
      <Hint>{describeStep(routine, step, today)}</Hint>
      {run && <Hint>{run}</Hint>}
      {dates ? <Hint>{dates}</Hint> : null}
      {products ? <Aside icon="flask-outline">{products}</Aside> : null}
      {step.note ? <Aside icon="document-text-outline">{step.note}</Aside> : null}
    </Stack>
  );
}

export function StepDetails({ routine, steps }) {
  const dispatch = useDispatch();
  const input = useSelector(selectPlanInput);
  const { today } = input;
  const shelf = useSelector((state) => selectByKey(state, 'product'));
  const read = useCallback(
    () => dispatch(readLastDone(steps.map(({ id }) => id))),
    [dispatch, steps],
  );
  const { data: lastDone } = useLoaded(useIsFocused() ? read : null);

  function datesOf(step) {
    const last = lastDone?.[step.id]?.date;
    const from = last === today ? addDays(today, 1) : today;
    const [next] = nextPlannedDates({ ...input, routines: [routine] }, from, { stepId: step.id });
    return dotted(
      routine.isActive && (next ? describeNextDate(next, today) : 'Not due again'),
      last && `Last done ${relativeDate(last, today)}`,
    );
  }

  return (
    <Card gap="lg">
      {steps.map((step) => (
        <StepSummary
          key={step.id}
          routine={routine}
          step={step}
          dates={datesOf(step)}
          products={step.productIds.map((id) => shelf[id].name).join(', ')}
        />
      ))}
    </Card>
  );
}
