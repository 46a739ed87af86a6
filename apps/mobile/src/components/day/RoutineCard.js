import { reminderTimeOf } from '@selfcare/planner';
import isEqual from 'lodash/isEqual';
import maxBy from 'lodash/maxBy';
import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { drawnInView, size, space, textWidth } from '../../../styles';
import { useUndoableEdit } from '../../hooks/useEdit';
import { lightTap } from '../../services/input/haptics';
import { checkAll } from '../../store/edits/completions';
import { selectIsLocked } from '../../store/selectors/account';
import { selectOpenEntries, selectTimesDone } from '../../store/selectors/checks';
import { selectClockSettings, selectToday, selectTonight } from '../../store/selectors/plan';
import { hasTimer } from '../../store/selectors/timers';
import { timeOfDay, weekdayAndDate } from '../../text/dates';
import { describeTimes } from '../../text/days';
import { PHASE } from '../../text/labels';
import { IconButton } from '../common/Button';
import { Badge, Card } from '../common/Card';
import { CategoryDisc } from '../common/CategoryDisc';
import { ListRow } from '../common/ListRow';
import { Row } from '../common/Stack';
import { Text } from '../common/Text';
import { StartButton } from './StartButton';
import { StepRow } from './StepRow';

const useIsFinished = (entries, date) =>
  useSelector((state) => selectOpenEntries(state, entries, date).length === 0);

function CheckAll({ entries, date, context }) {
  const editWithUndo = useUndoableEdit();
  const check = () => editWithUndo(checkAll(entries, date), 'Checked them all') && lightTap();
  return (
    <IconButton
      icon="checkmark-done"
      tone="accentText"
      label={`Check all of ${context}`}
      disabled={useIsFinished(entries, date)}
      onPress={check}
    />
  );
}

function selectSummary(state, entries, date) {
  const times = entries.flatMap(({ stepId }) => selectTimesDone(state, { stepId, date }));
  if (times.length === 0) return 'Not this time';
  const last = maxBy(times, ({ completedAt }) => completedAt) ?? times[0];
  const time = describeTimes([last], selectClockSettings(state));
  return time ? `Done at ${time}` : 'Done';
}

/** A finished routine in one row, until it is tapped or has an open step again. */
function Folded({ entries, date, children }) {
  const [isOpened, setIsOpened] = useState(false);
  const isFinished = useIsFinished(entries, date);
  const summary = useSelector((state) => selectSummary(state, entries, date));
  const { name, category } = entries[0].routine;
  if (!isFinished && !isOpened) setIsOpened(true);
  if (isOpened) return children;
  return (
    <Card flush>
      <ListRow
        category={category}
        title={name}
        description={summary}
        endIcon="chevron-down"
        aria-expanded={false}
        onPress={() => setIsOpened(true)}
      />
    </Card>
  );
}

function Unfolded({ entries, slot, date, phase, onOpen }) {
  const today = useSelector(selectToday);
  const isLocked = useSelector(selectIsLocked);
  const { routine } = entries[0];
  const time = !isLocked && slot === routine.timeSlot && reminderTimeOf(routine);
  const context = date === today ? routine.name : `${routine.name}, ${weekdayAndDate(date, today)}`;
  const isFuture = date > today;
  const isCurrent = useSelector((state) => date >= selectTonight(state)) && !isFuture;
  const listed = entries.filter(({ left }) => !left);
  // Steps at different times, such as two doses, are not done in one go.
  const isOneSitting = new Set(listed.flatMap(({ step }) => step.reminderTime ?? [])).size < 2;
  const hasSeveral = listed.length > 1 && isOneSitting;
  const canStart = isCurrent && (hasSeveral || listed.some(({ step }) => hasTimer(step)));
  return (
    <Card flush style={[styles.card, drawnInView(size.control + entries.length * size.stepRow)]}>
      <Row gap="none" wrap style={styles.header}>
        <CategoryDisc category={routine.category} small />
        <Row gap="xs" wrap style={styles.facts}>
          <Text variant="label" tone="muted" level={3} style={styles.name}>
            {routine.name}
          </Text>
          {routine.cyclePhases?.includes(phase) && <Badge label={PHASE[phase].label} />}
          {time && <Badge label={timeOfDay(time)} />}
        </Row>
        <Row gap="none" style={styles.actions}>
          {hasSeveral && !isFuture && <CheckAll entries={listed} {...{ date, context }} />}
          {canStart && <StartButton routineId={routine.id} {...{ date, slot, context }} />}
        </Row>
      </Row>
      {entries.map((entry) => (
        <StepRow key={entry.stepId} {...{ entry, date, context, isFuture, onOpen }} />
      ))}
    </Card>
  );
}

/** One routine's steps in one slot of one day. Each edit plans anew, so entries compare by value. */
export const RoutineCard = memo(function RoutineCard({ isFolded, ...props }) {
  const card = <Unfolded {...props} />;
  return isFolded ? <Folded {...props}>{card}</Folded> : card;
}, isEqual);

const styles = StyleSheet.create({
  card: { paddingBottom: space.md },
  header: {
    minHeight: size.control,
    alignContent: 'center',
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingTop: space.xs,
  },
  facts: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: textWidth(size.word),
    padding: space.xs,
    paddingLeft: space.md,
  },
  actions: { marginLeft: 'auto' },
  name: { flexGrow: 1, flexShrink: 1 },
});
