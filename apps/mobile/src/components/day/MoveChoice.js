import {
  addDays,
  entriesOf,
  identityOf,
  isCalendarDate,
  isInTurn,
  isPausedOn,
} from '@selfcare/planner';
import { LIMITS } from '@selfcare/records';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { size, space } from '../../../styles';
import { usePlannedDays } from '../../hooks/days/usePlannedDays';
import { selectToday } from '../../store/selectors/plan';
import { selectRecord } from '../../store/selectors/records';
import { nearDay } from '../../text/dates';
import { capitalized, lowerFirst } from '../../text/words';
import { Button } from '../common/Button';
import { Chip } from '../fields/Chips';
import { DateField } from '../fields/DateField';
import { Row, Stack } from '../common/Stack';
import { Text } from '../common/Text';
import { MenuRow } from '../common/MenuRow';

/** `{ remark, isClosed }`: what the person should know before moving a step to a day. */
function useTargetDay({ step, stepId, routineId }, date) {
  const routine = useSelector((state) => selectRecord(state, 'routine', { id: routineId }));
  const day = usePlannedDays(date, date).days?.[0];
  if (!day) return { isClosed: true };
  if (isPausedOn(routine, date)) return { remark: 'Paused that day', isClosed: true };
  const ofRoutine = entriesOf(day).filter((entry) => entry.routineId === routineId);
  if (ofRoutine.some((entry) => entry.stepId === stepId))
    return { remark: 'Already has this step' };
  const other = ofRoutine.find(
    (entry) =>
      identityOf(entry.step) === identityOf(step) || (isInTurn(step) && isInTurn(entry.step)),
  );
  if (other) return { remark: `Already has ${other.step.title}` };
  return routine.category === 'medications' && ofRoutine.length > 0
    ? { remark: 'Already has another dose' }
    : {};
}

function QuickDay({ entry, date, today, onMove }) {
  const { remark, isClosed } = useTargetDay(entry, date);
  return (
    <Chip
      label={capitalized(nearDay(date, today))}
      detail={remark}
      disabled={isClosed}
      style={styles.chip}
      onPress={() => onMove(date)}
    />
  );
}

function PickedDay({ entry, date, today, onMove }) {
  const { remark, isClosed } = useTargetDay(entry, date);
  return (
    <>
      {remark && (
        <Text variant="label" tone="accentText" aria-live="polite">
          {capitalized(nearDay(date, today))}: {lowerFirst(remark)}.
        </Text>
      )}
      <Button
        label={`Move to ${nearDay(date, today)}`}
        disabled={isClosed}
        onPress={() => onMove(date)}
      />
    </>
  );
}

function likelyDays(date, today) {
  if (date > today) return [addDays(date, -1), addDays(date, 1)];
  return [addDays(date, 1), [addDays(date, 2), today].sort().at(-1)];
}

/** The days to which a step can be moved from `date`. */
export function MoveChoice({ entry, date, onMove }) {
  const today = useSelector(selectToday);
  const [picked, setPicked] = useState(undefined);
  const latest = addDays(today, 365 * LIMITS.yearsAhead);
  const isPossible = isCalendarDate(picked ?? '') && picked !== date && picked <= latest;
  return (
    <>
      <MenuRow icon="arrow-redo-outline" title="Move to another day" description="Only this time" />
      {picked === undefined ? (
        <Row role="group" aria-label="Move to" gap="sm" wrap style={styles.days}>
          {likelyDays(date, today).map((day) => (
            <QuickDay key={day} date={day} {...{ entry, today, onMove }} />
          ))}
          <Chip
            label="Pick a day"
            style={styles.chip}
            onPress={() => setPicked(addDays(date, 1))}
          />
        </Row>
      ) : (
        <Stack style={styles.days}>
          <DateField
            label="Move to"
            value={picked}
            max={latest}
            error={!isPossible && 'Choose another day.'}
            onChange={setPicked}
          />
          {isPossible && <PickedDay date={picked} {...{ entry, today, onMove }} />}
        </Stack>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  days: { alignItems: 'stretch', marginVertical: space.xs },
  chip: { flexGrow: 1, flexBasis: size.numberInput + space.xl, minWidth: 'auto' },
});
