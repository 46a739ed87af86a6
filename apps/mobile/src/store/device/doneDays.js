import { isLive } from '@selfcare/records';
import { typeOfBucket } from '../buckets.js';
import { selectBucket } from '../selectors/records.js';

// For each step, `{ 'YYYY-MM': a bit for each day done }`: "last done" without reading history.

export const doneDaysName = (stepId) => `done/${stepId}`;

export function markDay(months, completion) {
  const month = completion.date.slice(0, 7);
  const bit = 1 << (Number(completion.date.slice(8)) - 1);
  months[month] = isLive(completion) ? months[month] | bit : months[month] & ~bit;
}

function lastDayIn(months) {
  const month = Object.keys(months)
    .filter((each) => months[each])
    .sort()
    .at(-1);
  return month ? `${month}-${String(32 - Math.clz32(months[month])).padStart(2, '0')}` : null;
}

/** `{ [stepId]: the latest date done, or null }`, unsynced check-offs included. */
export const readLastDone =
  (stepIds) =>
  (_, getState, { account: { disk } }) =>
    disk.inTurn(async () => {
      const stored = await disk.read(stepIds.map(doneDaysName));
      const state = getState();
      for (const [name, pending] of Object.entries(state.outbox.pending)) {
        if (typeOfBucket(name) !== 'completion') continue;
        for (const key of Object.keys(pending)) {
          const completion = selectBucket(state, name)[key];
          const months = stored[doneDaysName(completion.stepId)];
          if (months) markDay(months, completion);
        }
      }
      return Object.fromEntries(stepIds.map((id) => [id, lastDayIn(stored[doneDaysName(id)])]));
    });
