import { useSelector } from 'react-redux';
import { useGate } from '../../hooks/account/useGate';
import { bringBack, endRest } from '../../store/edits/moves';
import { selectToday, selectTonight } from '../../store/selectors/plan';
import { nearDay } from '../../text/dates';
import { describeMove } from '../../text/days';
import { MenuRow } from '../common/MenuRow';

/** Takes back a skip, a move or a rest. Once the night is over, a rest's pattern stays where it is. */
export function BringBack({ move, act }) {
  const gate = useGate();
  const today = useSelector(selectToday);
  const endsRest = useSelector(
    (state) => Boolean(move.restOf) && move.date >= selectTonight(state),
  );
  const day = nearDay(move.date, today);
  const notice = `Back on the plan for ${day}`;
  return (
    <MenuRow
      icon="arrow-undo-outline"
      title={`Bring back to ${day}`}
      description={
        endsRest ? 'The later days go back to where they were' : describeMove(move, today)
      }
      onPress={() =>
        endsRest ? gate(() => act(endRest(move), notice)) : act(bringBack(move), notice)
      }
    />
  );
}
