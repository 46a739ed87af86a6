import isEqual from 'lodash/isEqual';
import { useEffect, useEffectEvent, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { selectOpenEntries } from '../../store/selectors/checks';
import { selectToday } from '../../store/selectors/plan';
import { useFitsOnScreen } from './useFitsOnScreen';
import { useServices } from '../useServices';

/** The keys of the finished cards that are folded: last evening's, and those above the next step. */
function foldsFor(state, items, fits) {
  const cards = items.filter(({ card }) => card);
  const openIn = ({ card }) => selectOpenEntries(state, card.entries, card.date);
  const next = cards.find((item) => openIn(item).length > 0);
  const above = next ? items.slice(0, items.indexOf(next)) : [];
  const stepsToNext = next?.card.entries.slice(0, next.card.entries.indexOf(openIn(next)[0]) + 1);
  const isOutOfView = next && !fits([...above, { card: { entries: stepsToNext } }]);
  const isInTheWay = (item) => isOutOfView && above.includes(item);
  const isLastEvening = (item) => item.card.date < state.clock.date && openIn(item).length === 0;
  return cards.filter((item) => isInTheWay(item) || isLastEvening(item)).map(({ key }) => key);
}

/**
 * The keys of the cards in `items` that are folded. That is decided when a day first shows, and while
 * the app is out of sight, so that nothing moves under a finger. `items` is null while they load.
 */
export function useFolds(items) {
  const store = useStore();
  const { appEvents } = useServices();
  const today = useSelector(selectToday);
  const fits = useFitsOnScreen();
  const [folds, setFolds] = useState({ today: null, keys: [] });
  const decide = () => ({
    today,
    keys: foldsFor(store.getState(), items ?? [], fits),
  });

  if (items?.length > 0 && folds.today !== today) setFolds(decide());
  const decideAgain = useEffectEvent(() => {
    const next = decide();
    if (!isEqual(next, folds)) setFolds(next);
  });
  useEffect(() => appEvents.onBackground(() => decideAgain()), [appEvents]);
  return folds.keys;
}
