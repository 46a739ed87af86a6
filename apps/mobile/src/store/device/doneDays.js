import { isLive } from '@selfcare/records';
import chunk from 'lodash/chunk.js';
import { typeOfBucket } from '../buckets.js';
import { selectBucket } from '../selectors/records.js';

// "Last done" without reading history: tallies of `{ [stepId]: a bit for each day done }`. A month
// has sixteen, so that one check-off rewrites a small key and a page of a download rewrites few.

const MONTHS = 'done/months';
const MONTHS_PER_READ = 6;

const monthOf = ({ date }) => date.slice(0, 7);
const tallyName = (month, stepId) => `done/${month}/${stepId.at(-1)}`;
const tallyNameOf = (completion) => tallyName(monthOf(completion), completion.stepId);

function mark(tally, completion) {
  const { stepId, date } = completion;
  const bit = 1 << (Number(date.slice(8)) - 1);
  tally[stepId] = isLive(completion) ? tally[stepId] | bit : tally[stepId] & ~bit;
  if (!tally[stepId]) delete tally[stepId];
}

/** The check-offs that differ between two states of a bucket. One that has gone counts as deleted. */
function differences(before, after) {
  const gone = Object.keys(before).filter((key) => !after[key]);
  const changed = Object.keys(after).filter((key) => after[key] !== before[key]);
  return [
    ...gone.map((key) => ({ ...before[key], deletedAt: true })),
    ...changed.map((key) => after[key]),
  ];
}

/** The values to write along with the `changed` buckets, which replace those that are `held`. */
export async function doneDaysAfter(disk, held, changed) {
  const completions = Object.keys(changed)
    .filter((name) => typeOfBucket(name) === 'completion')
    .flatMap((name) => differences(held[name], changed[name]));
  if (completions.length === 0) return {};
  const { [MONTHS]: months, ...tallies } = await disk.read([
    MONTHS,
    ...new Set(completions.map(tallyNameOf)),
  ]);
  const monthCount = Object.keys(months).length;
  for (const completion of completions) {
    mark(tallies[tallyNameOf(completion)], completion);
    months[monthOf(completion)] = true;
  }
  return Object.keys(months).length > monthCount ? { ...tallies, [MONTHS]: months } : tallies;
}

const unsyncedCompletions = (state) =>
  Object.entries(state.outbox.pending)
    .filter(([name]) => typeOfBucket(name) === 'completion')
    .flatMap(([name, pending]) =>
      Object.keys(pending).map((key) => selectBucket(state, name)[key]),
    );

function lastDayIn(tallies, newestFirst, stepId) {
  const daysIn = (month) => tallies[tallyName(month, stepId)][stepId];
  const month = newestFirst.find(daysIn);
  return month ? `${month}-${String(32 - Math.clz32(daysIn(month))).padStart(2, '0')}` : null;
}

/** `{ [stepId]: the latest date done, or null }`, unsynced check-offs included. */
export const readLastDone =
  (stepIds) =>
  (_, getState, { account: { disk } }) =>
    disk.inTurn(async () => {
      const unsynced = unsyncedCompletions(getState());
      const { [MONTHS]: stored } = await disk.read([MONTHS]);
      const newestFirst = [...new Set([...Object.keys(stored), ...unsynced.map(monthOf)])]
        .sort()
        .reverse();
      const lastDone = Object.fromEntries(stepIds.map((id) => [id, null]));
      for (const months of chunk(newestFirst, MONTHS_PER_READ)) {
        const sought = stepIds.filter((id) => !lastDone[id]);
        if (sought.length === 0) break;
        const names = months.flatMap((month) => sought.map((id) => tallyName(month, id)));
        const tallies = await disk.read([...new Set(names)]);
        for (const completion of unsynced) {
          const tally = tallies[tallyNameOf(completion)];
          if (tally) mark(tally, completion);
        }
        for (const id of sought) lastDone[id] = lastDayIn(tallies, months, id);
      }
      return lastDone;
    });
