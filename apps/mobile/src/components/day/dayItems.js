import { TIME_SLOTS } from '@selfcare/records';
import groupBy from 'lodash/groupBy';
import { SLOT } from '../../text/labels';
import { SectionTitle } from '../common/Card';
import { RoutineCard } from './RoutineCard';

/** One slot as list items: its title, then a card for each routine. An empty slot has none. */
export function slotItems(
  { date, position, ...slots },
  slot,
  { title = SLOT[slot].label, onOpen },
) {
  if (slots[slot].length === 0) return [];
  const cards = Object.entries(groupBy(slots[slot], 'routineId')).map(([routineId, entries]) => ({
    key: `${date}/${slot}/${routineId}`,
    card: { entries, slot, date, phase: position?.phase, onOpen },
  }));
  return [{ key: `${date}/${slot}`, heading: { title, icon: SLOT[slot].icon } }, ...cards];
}

export const dayItems = (day, onOpen) =>
  TIME_SLOTS.flatMap((slot) => slotItems(day, slot, { onOpen }));

export const renderDayItem = ({ item: { heading, card } }) =>
  heading ? <SectionTitle {...heading} /> : <RoutineCard {...card} />;
