import { isDaily } from '@selfcare/planner';
import { useMemo } from 'react';
import { useSelector, useStore } from 'react-redux';
import { movesFor, nextAfter, restFor } from '../../forms/exceptions';
import { useGate } from '../../hooks/account/useGate';
import { moveStep, restStep } from '../../store/edits/moves';
import { selectIsDone } from '../../store/selectors/checks';
import { selectPlanInput, selectTonight } from '../../store/selectors/plan';
import { nearDay } from '../../text/dates';
import { describeNextTime } from '../../text/days';
import { MenuRow } from '../common/MenuRow';
import { MoveChoice } from './MoveChoice';

function describeRest({ updates }, next, { routine, step }, today) {
  if (!next) return describeNextTime(next, today);
  const day = nearDay(next, today);
  if (updates[0].type === 'routine')
    return `${routine.name} moves to ${day}, and its later days follow`;
  return `${step.title} moves to ${day}, and ${step.takesTurns ? 'the other steps shift with it' : 'its later days follow'}`;
}

// Every other day has a daily step already, unless it ends: a last dose can be put off.
const canMove = ({ routine, step }) =>
  !isDaily(routine, step) || Boolean(routine.endDate || step.endDate);

/** Rest, skip and move, for a step that is not done. `act(thunk, notice)` does one. */
export function OpenStepActions({ entry, date, slot, act }) {
  const store = useStore();
  const gate = useGate();
  const input = useSelector(selectPlanInput);
  const { today } = input;
  const isNow = useSelector((state) => date === today || date === selectTonight(state));
  const { rest, afterRest, afterSkip } = useMemo(() => {
    const isDone = ({ stepId }) => selectIsDone(store.getState(), { stepId, date });
    const found = isNow && restFor(input, entry, date, isDone);
    const next = (change) => nextAfter(input, entry, date, change);
    return {
      rest: found,
      afterRest: found && next(found),
      afterSkip: next(movesFor(entry, date, null)),
    };
  }, [date, entry, input, isNow, store]);

  return (
    <>
      {rest && (
        <MenuRow
          icon="bed-outline"
          title={slot === 'evening' ? 'Rest tonight' : 'Rest today'}
          description={describeRest(rest, afterRest, entry, today)}
          onPress={() => gate(() => act(restStep(rest, date), describeNextTime(afterRest, today)))}
        />
      )}
      <MenuRow
        icon="play-skip-forward-outline"
        title="Skip this time"
        description={describeNextTime(afterSkip, today)}
        onPress={() => act(moveStep(entry, date, null), 'Skipped this time')}
      />
      {canMove(entry) && (
        <MoveChoice
          {...{ entry, date }}
          onMove={(to) => act(moveStep(entry, date, to), `Moved to ${nearDay(to, today)}`)}
        />
      )}
    </>
  );
}
