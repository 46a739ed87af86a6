// A product was used on a day if a step that had it on that day was checked.
import { addDays, LAST_DATE } from '@selfcare/planner';
import { addMonths, monthOf } from '@selfcare/planner/months';
import groupBy from 'lodash/groupBy.js';
import { selectAllTags, selectLive, selectRecord } from '../selectors/records.js';
import {
  readDoneDays,
  readFirstDay,
  reading,
  readLastDay,
  readNotes,
  readTimelines,
} from './reads.js';

const MONTHS_A_PAGE = 3;

/** The spans in which a step had each of its products, with their `productId`. */
function spansOf(timeline) {
  const has = (index, productId) => timeline[index]?.productIds.includes(productId);
  return timeline.flatMap(({ from, step, productIds }, index) =>
    productIds
      .filter((productId) => !has(index - 1, productId))
      .map((productId) => {
        const next = timeline.find((_, later) => later > index && !has(later, productId));
        return { productId, stepId: step.id, from, to: next ? addDays(next.from, -1) : LAST_DATE };
      }),
  );
}

async function readSpansByProduct(disk, state, tags) {
  const steps = [...new Set(tags.map(({ stepId }) => stepId))]
    .map((id) => selectRecord(state, 'step', { id }))
    .filter((step) => step && selectLive(state, 'routine', { id: step.routineId }));
  return groupBy((await readTimelines(disk, state, steps)).flatMap(spansOf), 'productId');
}

const cutTo = (range) => (span) => {
  const [from, to] = [[span.from, range.from].sort()[1], [span.to, range.to].sort()[0]];
  return from <= to ? { ...span, from, to } : [];
};

/**
 * Resolves to a product's `firstDay` and `lastDay` of use and, for one page of months, their `range`,
 * the `days` of use and the `notes` of those days. Page 0 ends with the last use; 1 is the one before.
 */
export const readProductUse = (productId, page) =>
  reading(async (disk, state) => {
    const tags = selectAllTags(state).filter((tag) => tag.productId === productId);
    const spans = (await readSpansByProduct(disk, state, tags))[productId] ?? [];
    const [firstDay, lastDay] = await Promise.all([
      readFirstDay(disk, state, spans),
      readLastDay(disk, state, spans),
    ]);
    if (!lastDay) return { days: [], notes: [] };

    const lastMonth = addMonths(monthOf(lastDay).from, -page * MONTHS_A_PAGE);
    const from = [addMonths(lastMonth, 1 - MONTHS_A_PAGE), monthOf(firstDay).from].sort()[1];
    const range = { from: [from, lastMonth].sort()[0], to: monthOf(lastMonth).to };
    const [days, notes] = await Promise.all([
      readDoneDays(disk, state, spans.flatMap(cutTo(range))),
      readNotes(disk, state, range),
    ]);
    return {
      firstDay,
      lastDay,
      range,
      days,
      notes: notes.filter(({ date }) => days.includes(date)),
    };
  });

/** Resolves to `{ [productId]: the last day of use }`, for the whole shelf. */
export const readLastUses = () =>
  reading(async (disk, state) => {
    const byProduct = await readSpansByProduct(disk, state, selectAllTags(state));
    const lastUses = Object.entries(byProduct).map(async ([productId, spans]) => [
      productId,
      await readLastDay(disk, state, spans),
    ]);
    return Object.fromEntries(await Promise.all(lastUses));
  });
