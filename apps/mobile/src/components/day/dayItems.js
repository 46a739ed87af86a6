import { TIME_SLOTS } from '@selfcare/records';
import groupBy from 'lodash/groupBy';
import { weekdayAndDate } from '../../text/dates';
import { SLOT } from '../../text/labels';
import { SectionTitle } from '../common/Card';
import { RoutineCard } from './RoutineCard';

/** One slot as list items: its title, then a card for each routine. An empty slot has none. */
function slotItems({ date, position, ...slots }, slot, onOpen, title = SLOT[slot].label) {
  if (slots[slot].length === 0) return [];
  const cards = Object.entries(groupBy(slots[slot], 'routineId')).map(([routineId, entries]) => ({
    key: `${date}/${slot}/${routineId}`,
    card: { entries, slot, date, phase: position?.phase, onOpen },
  }));
  return [{ key: `${date}/${slot}`, heading: { title, icon: SLOT[slot].icon } }, ...cards];
}

export const dayItems = (day, onOpen) => TIME_SLOTS.flatMap((slot) => slotItems(day, slot, onOpen));

/** In the night there are two evenings, so each says which it is. */
export function todayItems(day, lastEvening, onOpen) {
  if (!lastEvening?.evening.length) return dayItems(day, onOpen);
  const dated = (words, { date }) => `${words}, ${weekdayAndDate(date, day.date)}`;
  return [
    ...slotItems(lastEvening, 'evening', onOpen, dated('Last evening', lastEvening)),
    ...dayItems({ ...day, evening: [] }, onOpen),
    ...slotItems(day, 'evening', onOpen, dated('Next evening', day)),
  ];
}

export const renderDayItem = ({ item: { heading, card, isFolded } }) =>
  heading ? <SectionTitle {...heading} /> : <RoutineCard {...card} isFolded={isFolded} />;
