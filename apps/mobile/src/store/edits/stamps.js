import { isCycleData, stampOf } from '@selfcare/records';
import { selectAllPeriods, selectRecord } from '../selectors/records.js';

export const toInstant = (ms) => new Date(ms).toISOString();

/** The time by the server's clock, as far as this device knows it. */
export const correctedNow = (state, clock) => clock.now() + state.sync.checkpoint.clockOffset;

function rivalsOf(state, { type, record }) {
  const own = selectRecord(state, type, record);
  if (type === 'cycleErasure') {
    return [own, selectRecord(state, 'cycleSettings', {}), ...selectAllPeriods(state)];
  }
  return isCycleData(type, record) ? [own, selectRecord(state, 'cycleErasure', {})] : [own];
}

/** The lowest stamp (ms) with which a change wins over all that the person has seen. */
export const lowestWinningStamp = (state, change) =>
  Math.max(0, ...rivalsOf(state, change).filter(Boolean).map(stampOf)) + 1;

export const stamped = (record, ms) => ({
  ...record,
  updatedAt: toInstant(ms),
  ...(record.deletedAt && { deletedAt: toInstant(ms) }),
});
