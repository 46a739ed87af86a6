// Erasing cycle data leaves no tombstones, since a period's tombstone would keep its date. One
// record says when it happened instead, and cycle data made before then is dropped wherever it arrives.
import pick from 'lodash/pick.js';
import { nameOf } from './identity.js';
import { merge } from './merge.js';
import { stamped, stampsOf, toInstant, updatedMs } from './stamps.js';

export const ERASURE = nameOf('cycleErasure', {});

export const CYCLE_EDITS_PREFIX = 'edit/only/cycleSettings/';

/** The name of any cycle record starts with one of these. */
export const CYCLE_DATA_PREFIXES = ['cycleSettings/', 'period/', CYCLE_EDITS_PREFIX];

export const isCycleData = ({ type, record }) =>
  ['cycleSettings', 'period'].includes(type === 'edit' ? record.of : type);

/** Cycle settings with nothing in them, written just after `ms`. */
export const blankCycleSettings = (ms) => ({
  type: 'cycleSettings',
  record: { enabled: false, updatedAt: toInstant(ms + 1) },
});

// Settings that hold no date. A later change to them is kept, even from a device that missed the erasure.
const WITHOUT_DATES = ['*', 'enabled', 'paused', 'irregular', 'cycleLength', 'periodLength'];

/** What the `erasure` record leaves of a change: all of it, a few settings, or undefined. */
export function afterErasure(change, erasure) {
  if (!erasure || !isCycleData(change)) return change;
  const { type, record } = change;
  const [stamps, erasedAt] = [stampsOf(change), updatedMs(erasure)];
  if (Date.parse(stamps['*']) > erasedAt) return change;
  const kept = stamped(type, pick(record, WITHOUT_DATES), pick(stamps, WITHOUT_DATES));
  if (type !== 'cycleSettings' || updatedMs(kept.record) <= erasedAt) return undefined;
  return merge(blankCycleSettings(erasedAt), kept);
}
