import { useIsFocused } from '@react-navigation/native';
import {
  addDays,
  effectiveSchedule,
  entriesOf,
  nextPlannedDates,
  planDays,
} from '@selfcare/planner';
import { dayOf, isLive } from '@selfcare/records';
import sortBy from 'lodash/sortBy';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { space } from '../../../styles';
import { useLoaded } from '../../hooks/useTask';
import { readLastDone } from '../../store/device/lastDone';
import { selectIsDone } from '../../store/selectors/checks';
import { selectPlanInput, selectToday } from '../../store/selectors/plan';
import { selectProductLine } from '../../store/selectors/productNames';
import { relativeDate } from '../../text/dates';
import { describeNextDate, describeRun, describeStep } from '../../text/schedules';
import { titleWithTime } from '../../text/timers';
import { dotted } from '../../text/words';
import { IconButton } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Row, Stack } from '../common/Stack';
import { Hint, Text } from '../common/Text';
import { StepMenu } from '../day/StepMenu';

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
export function StepSummary({ routine, step, steps, dates, products }) {
  const today = useSelector(selectToday);
  const run = describeRun(routine, step, today);
  return (
    <Stack gap="hair">
      <Text variant="strong">{step.title}</Text>
      <Hint>{describeStep(routine, step, today, steps)}</Hint>
      {run && <Hint>{run}</Hint>}
      {dates ? <Hint>{dates}</Hint> : null}
      {products ? <Aside icon="flask-outline">{products}</Aside> : null}
      {step.note ? <Aside icon="document-text-outline">{step.note}</Aside> : null}
    </Stack>
  );
}

/** Opens the menu of a step's next time, with the skips and moves that lie ahead. */
function NextTimeMenu({ routine, step, date, onClose }) {
  const input = useSelector(selectPlanInput);
  const { today } = input;
  const entry = useMemo(() => {
    const planned = date
      ? entriesOf(planDays({ ...input, routines: [routine] }, date, date)[0])
      : [];
    const alone = { stepId: step.id, routineId: routine.id, routine, step };
    return planned.find(({ stepId }) => stepId === step.id) ?? alone;
  }, [date, input, routine, step]);
  const ahead = input.moves.filter(
    (move) => isLive(move) && move.stepId === step.id && dayOf('move', move) >= today,
  );
  return <StepMenu {...{ entry, date, onClose }} moves={sortBy(ahead, 'date')} />;
}

function StepDetail({ routine, step, steps, lastDone }) {
  const input = useSelector(selectPlanInput);
  const products = useSelector((state) => selectProductLine(state, step.productIds));
  const { today } = input;
  const isDoneToday = useSelector((state) => selectIsDone(state, { stepId: step.id, date: today }));
  const [hasMenu, setHasMenu] = useState(false);
  const [next] = useMemo(
    () =>
      nextPlannedDates({ ...input, routines: [routine] }, addDays(today, isDoneToday ? 1 : 0), {
        stepIds: [step.id],
      }),
    [input, isDoneToday, routine, step.id, today],
  );
  const isAsNeeded = effectiveSchedule(routine, step).kind === 'asNeeded';
  const dates = dotted(
    routine.isActive && !isAsNeeded && (next ? describeNextDate(next, today) : 'Not due again'),
    lastDone && `Last done ${relativeDate(lastDone.date, today)}`,
  );
  return (
    <Row gap="none" style={styles.step}>
      <Stack grow>
        <StepSummary {...{ routine, step, steps, dates, products }} />
      </Stack>
      <IconButton
        icon="ellipsis-horizontal"
        label={`More for ${titleWithTime(step)}`}
        onPress={() => setHasMenu(true)}
      />
      {hasMenu && (
        <NextTimeMenu {...{ routine, step }} date={next} onClose={() => setHasMenu(false)} />
      )}
    </Row>
  );
}

export function StepDetails({ routine, steps }) {
  const dispatch = useDispatch();
  const read = useCallback(
    () => dispatch(readLastDone(steps.map(({ id }) => id))),
    [dispatch, steps],
  );
  const { data: lastDone } = useLoaded(useIsFocused() ? read : null);
  return (
    <Card gap="lg">
      {steps.map((step) => (
        <StepDetail key={step.id} {...{ routine, step, steps }} lastDone={lastDone?.[step.id]} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ step: { alignItems: 'flex-start', marginRight: -space.sm } });
