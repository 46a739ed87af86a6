import { reminderTimeOf } from '@selfcare/planner';
import isEqual from 'lodash/isEqual';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { space } from '../../../styles';
import { selectIsLocked } from '../../store/selectors/account';
import { selectToday } from '../../store/selectors/plan';
import { selectByKey } from '../../store/selectors/records';
import { timeOfDay, weekdayAndDate } from '../../text/dates';
import { CATEGORY, PHASE, labelIn } from '../../text/labels';
import { Badge, Card } from '../common/Card';
import { IconDisc } from '../common/Icon';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { StepRow } from './StepRow';

const productNames = (ids, products) =>
  ids
    .map((id) => products[id]?.name)
    .filter(Boolean)
    .join(', ');

/** One routine's steps in one slot of one day. Each edit plans anew, so entries compare by value. */
export const RoutineCard = memo(function RoutineCard({ entries, slot, date, phase, onOpen }) {
  const today = useSelector(selectToday);
  const products = useSelector((state) => selectByKey(state, 'product'));
  const { routine } = entries[0];
  const isLocked = useSelector(selectIsLocked);
  const time = !isLocked && slot === routine.timeSlot && reminderTimeOf(routine);
  const context = date === today ? routine.name : `${routine.name}, ${weekdayAndDate(date, today)}`;
  return (
    <Card flush style={styles.card}>
      <Row style={styles.header}>
        <IconDisc name={labelIn(CATEGORY, routine.category).icon} small />
        <Row gap="xs" wrap grow>
          <Text variant="label" tone="muted" level={3} style={styles.name}>
            {routine.name}
          </Text>
          {routine.cyclePhases?.includes(phase) && <Badge label={PHASE[phase].label} />}
          {time && <Badge label={timeOfDay(time)} />}
        </Row>
      </Row>
      {entries.map(({ stepId, step, productIds }) => (
        <StepRow
          key={stepId}
          stepId={stepId}
          routineId={routine.id}
          date={date}
          title={step.title ?? 'Removed step'}
          note={step.note}
          products={productNames(productIds, products)}
          context={context}
          isFuture={date > today}
          onOpen={onOpen}
        />
      ))}
    </Card>
  );
}, isEqual);

const styles = StyleSheet.create({
  card: { paddingBottom: space.md },
  header: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
  name: { flexGrow: 1, flexShrink: 1 },
});
