import { effectiveSchedule, effectiveSlot, isInTurn } from '@selfcare/planner';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { useSheetAction } from '../../hooks/useEdit';
import { useRoutineActions } from '../../hooks/routines/useRoutineActions';
import { selectTimesDone } from '../../store/selectors/checks';
import { selectToday } from '../../store/selectors/plan';
import { selectLive } from '../../store/selectors/records';
import { weekdayAndFullDate } from '../../text/dates';
import { describeSchedule } from '../../text/schedules';
import { dotted } from '../../text/words';
import { Divider } from '../common/Card';
import { Sheet } from '../frame/Sheet';
import { Hint } from '../common/Text';
import { BringBack } from './BringBack';
import { DoneStepActions } from './DoneStepActions';
import { MenuRow } from '../common/MenuRow';
import { OpenStepActions } from './OpenStepActions';

/**
 * What can be done with a planned `entry` on its `date`, or without a date with the step alone.
 * `moves` are more of its skips and moves that can be taken back.
 */
export function StepMenu({ entry, date, moves = [], onClose }) {
  const { routine, step, stepId, routineId, left } = entry;
  const { editStep, showHistory } = useRoutineActions();
  const act = useSheetAction(onClose);
  const today = useSelector(selectToday);
  const timesDone = useSelector((state) => selectTimesDone(state, { stepId, date }));
  const isRemoved = useSelector((state) => !selectLive(state, 'step', step));
  const shared = { entry, date, slot: effectiveSlot(routine, step), act };

  return (
    <Sheet isOpen title={step.title ?? 'Removed step'} onClose={onClose}>
      <Hint centered>
        {dotted(
          date && date !== today && weekdayAndFullDate(date, today),
          isInTurn(step) ? 'Takes turns' : describeSchedule(effectiveSchedule(routine, step)),
        )}
      </Hint>
      <View>
        {timesDone.length > 0 && <DoneStepActions {...shared} timesDone={timesDone} />}
        {timesDone.length === 0 && date && !left && <OpenStepActions {...shared} />}
        {(left ? [left] : moves).map((move) => (
          <BringBack key={move.date} move={move} act={act} />
        ))}
      </View>
      <Divider />
      <View>
        <MenuRow icon="time-outline" title="History" onPress={() => showHistory(stepId)} />
        {!isRemoved && (
          <MenuRow
            icon="create-outline"
            title="Edit step"
            onPress={() => editStep(routineId, stepId)}
          />
        )}
      </View>
    </Sheet>
  );
}
