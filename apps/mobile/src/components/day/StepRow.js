import { addDays, effectiveSchedule, isDaily } from '@selfcare/planner';
import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { ownColors, radius, size, space, stroke, themed, useColors } from '../../../styles';
import { isMedicine } from '../../forms/exceptions';
import { useEdit, useUndoableEdit } from '../../hooks/useEdit';
import { lightTap } from '../../services/input/haptics';
import { toggleDone } from '../../store/edits/completions';
import { selectLastDoneBefore, selectTimesDone } from '../../store/selectors/checks';
import { selectClockSettings, selectTonight } from '../../store/selectors/plan';
import { selectProductLine } from '../../store/selectors/productNames';
import { selectRecord } from '../../store/selectors/records';
import { hasTimer } from '../../store/selectors/timers';
import { timeOfDay } from '../../text/dates';
import {
  describeArrivals,
  describeLastDone,
  describeMove,
  describeTimes,
  WHEN_YOU_CAN,
} from '../../text/days';
import { describeTimers, titleWithTime } from '../../text/timers';
import { dotted } from '../../text/words';
import { IconButton } from '../common/Button';
import { Gradient } from '../common/Gradient';
import { Icon } from '../common/Icon';
import { lateSheet } from '../frame/lateSheet';
import { Row } from '../common/Stack';
import { Tappable } from '../common/Tappable';
import { Hint, Text } from '../common/Text';
import { TimerLine } from './TimerLine';

const StepMenu = lateSheet('StepMenu');

const comesInRuns = ({ kind, daysOn }) => kind === 'daily' || daysOn > 1;

/** The line under a step's title. For a plain daily step, it has only its products. */
function selectDetails(state, { entry, date }) {
  const { routine, step, stepId, productIds, left, arrivals, isWaiting } = entry;
  const today = state.clock.date;
  if (left) return describeMove(left, today);
  const times = selectTimesDone(state, { stepId, date });
  const isPlain = isDaily(routine, step);
  const isAhead = times.length === 0 && date >= selectTonight(state) && date <= today;
  const lastDate = isAhead && !isPlain && selectLastDoneBefore(state, { step, date });
  // In a run of days, such as a pack of pills, "yesterday" goes without saying.
  const isRunGoingOn =
    lastDate === addDays(date, -1) && comesInRuns(effectiveSchedule(routine, step));
  const replaced = step.insteadOf && selectRecord(state, 'step', { id: step.insteadOf })?.title;
  const doneAt =
    (!isPlain || isMedicine(routine) || times.length > 1) &&
    describeTimes(times, selectClockSettings(state));
  return dotted(
    step.reminderTime && `At ${timeOfDay(step.reminderTime)}`,
    selectProductLine(state, productIds),
    times.length === 0 && describeTimers(step),
    replaced && `Instead of ${replaced}`,
    arrivals && describeArrivals(arrivals, today),
    isWaiting && isAhead && !arrivals && WHEN_YOU_CAN,
    lastDate && !isRunGoingOn && describeLastDone({ date: lastDate }, today),
    step.reminderTime && doneAt ? `Done at ${doneAt}` : doneAt,
  );
}

function iconOf({ to, restOf }) {
  if (to) return 'arrow-redo-outline';
  return restOf ? 'bed-outline' : 'play-skip-forward-outline';
}

function Checkbox({ label, stepAndDay, timesDone, isFuture }) {
  const styles = useStyles();
  const edit = useEdit();
  const editWithUndo = useUndoableEdit();
  const isDone = timesDone > 0;

  function toggle() {
    const thunk = toggleDone(stepAndDay);
    // Unchecking would take several times away at once.
    if (timesDone > 1 ? editWithUndo(thunk, `Unchecked all ${timesDone} times`) : edit(thunk))
      lightTap();
  }

  return (
    <Tappable
      role="checkbox"
      label={label}
      checked={isDone}
      aria-readonly={isFuture}
      onPress={toggle}
      style={styles.target}
    >
      <View style={[styles.circle, isDone && styles.done, isFuture && styles.future]}>
        <Icon name="checkmark" tone={isDone ? 'onDone' : 'clear'} />
      </View>
    </Tappable>
  );
}

/** It watches its own check, so that a check redraws nothing else. */
export function StepRow({ entry, date, context, isFuture, onOpen }) {
  const { step, stepId, routineId, left } = entry;
  const { title = 'Removed step', note } = step;
  const titleAndTime = titleWithTime({ ...step, title });
  const styles = useStyles();
  const colors = useColors();
  const [showsNote, setShowsNote] = useState(false);
  const [hasMenu, setHasMenu] = useState(false);
  const timesDone = useSelector((state) => selectTimesDone(state, { stepId, date }).length);
  const details = useSelector((state) => selectDetails(state, { entry, date }));
  const openMenu = isFuture ? undefined : () => setHasMenu(true);

  return (
    <Gradient across colors={timesDone > 0 ? colors.doneGradient : colors.cardGradient}>
      <Row gap="none" style={styles.row}>
        {left ? (
          <View style={styles.target}>
            <Icon name={iconOf(left)} tone="muted" />
          </View>
        ) : (
          <Checkbox
            label={`${titleAndTime}, ${context}`}
            stepAndDay={{ stepId, routineId, date }}
            {...{ timesDone, isFuture }}
          />
        )}
        <Tappable onPress={() => onOpen(routineId)} onLongPress={openMenu} style={styles.text}>
          <Text variant={left ? 'body' : 'strong'} tone={left ? 'muted' : 'text'}>
            {title}
          </Text>
          {details ? <Hint>{details}</Hint> : null}
          {hasTimer(step) && <TimerLine {...{ entry, date }} />}
        </Tappable>
        {note ? (
          <IconButton
            icon={showsNote ? 'document-text' : 'document-text-outline'}
            tone="accentText"
            label={`Note on ${title}`}
            aria-expanded={showsNote}
            onPress={() => setShowsNote(!showsNote)}
          />
        ) : null}
        {openMenu && (
          <IconButton
            icon="ellipsis-horizontal"
            label={`More for ${titleAndTime}`}
            onPress={openMenu}
          />
        )}
      </Row>
      {showsNote && <Hint style={styles.note}>{note}</Hint>}
      {hasMenu && <StepMenu {...{ entry, date }} onClose={() => setHasMenu(false)} />}
    </Gradient>
  );
}

const useStyles = themed((colors) => ({
  // As high as two lines, so that a time under the title moves nothing.
  row: { minHeight: size.stepRow, paddingHorizontal: space.sm, alignItems: 'stretch' },
  target: { width: size.touch, alignItems: 'center', justifyContent: 'center' },
  circle: {
    ...ownColors,
    width: size.checkbox,
    height: size.checkbox,
    borderRadius: radius.round,
    borderWidth: stroke.thick,
    borderColor: colors.outline,
    alignItems: 'center',
    justifyContent: 'center',
  },
  done: { backgroundColor: colors.done, borderColor: colors.done },
  future: { borderStyle: 'dotted' },
  text: { flex: 1, padding: space.xs },
  note: { marginLeft: size.touch + space.md, marginRight: space.lg, marginBottom: space.sm },
}));
