import isEqual from 'lodash/isEqual';
import { useEffect, useEffectEvent, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSelector, useStore } from 'react-redux';
import { size } from '../../styles';
import { selectOpenEntries } from '../store/selectors/checks';
import { selectToday } from '../store/selectors/plan';
import { useServices } from './useServices';

// Generous guesses, since the folds are needed before anything has been laid out.
const HEIGHT = { header: 250, heading: 44, card: 72, step: size.stepRow + 4, tabBar: 90 };

/** The keys of the finished cards that are folded: last evening's, and those above the next step. */
function foldsFor(state, items, room) {
  const cards = items.filter(({ card }) => card);
  const openIn = ({ card }) => selectOpenEntries(state, card.entries, card.date);
  const next = cards.find((item) => openIn(item).length > 0);
  const above = next ? items.slice(0, items.indexOf(next)) : [];
  const heightOf = ({ card }) =>
    card ? HEIGHT.card + card.entries.length * HEIGHT.step : HEIGHT.heading;
  const stepsToNext = next ? next.card.entries.indexOf(openIn(next)[0]) + 1 : 0;
  const depth = above.reduce(
    (sum, item) => sum + heightOf(item),
    HEIGHT.header + HEIGHT.card + stepsToNext * HEIGHT.step,
  );
  const isInTheWay = (item) => depth > room && above.includes(item);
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
  const { height, fontScale } = useWindowDimensions();
  const [folds, setFolds] = useState({ today: null, keys: [] });
  const decide = () => ({
    today,
    keys: foldsFor(store.getState(), items ?? [], (height - HEIGHT.tabBar) / fontScale),
  });

  if (items?.length > 0 && folds.today !== today) setFolds(decide());
  const decideAgain = useEffectEvent(() => {
    const next = decide();
    if (!isEqual(next, folds)) setFolds(next);
  });
  useEffect(() => appEvents.onBackground(() => decideAgain()), [appEvents]);
  return folds.keys;
}
