import { FIRST_VERSION_DATE } from '@selfcare/planner';
import { recordKey, routineIdOf } from '@selfcare/records';
import { readClock } from '../slices/clock.js';
import { changesQueued } from '../slices/outbox.js';
import { correctedNow, lowestWinningStamp, stamped } from './stamps.js';

/** An edit that the app turns down; its message is for the person. */
export class RefusedEdit extends Error {}

/** Marks a record as deleted. `commit` puts in the time. */
export const deleted = (record) => ({ ...record, deletedAt: true });

function versionOf(type, record, date) {
  const { updatedAt, changedOn, ...fields } = record;
  // Only the switch has a past of its own. Corrected dates and lengths reach back.
  const state = type === 'cycleSettings' ? { enabled: Boolean(fields.enabled) } : fields;
  const routineId = routineIdOf(type, record);
  const key = recordKey(type, record);
  return { type: 'version', record: { of: type, key, routineId, date, state, updatedAt } };
}

/** The change, with the versions that keep earlier days as they were. */
function fromToday({ type, record, previous }, today) {
  if (!previous) return [{ type, record: { ...record, addedOn: today } }];
  return [
    { type, record: { ...record, changedOn: today } },
    ...(previous.changedOn ? [] : [versionOf(type, previous, FIRST_VERSION_DATE)]),
    versionOf(type, record, today),
  ];
}

/**
 * Stamps edits and puts them in the outbox, in one write. An edit is `{ type, record }`, with:
 * - `keepsPast`, if it applies from today, and then `previous`, the record that it replaces;
 * - `yields`, if it is slight or repeats other records, and should lose to another device's edit.
 */
export const commit =
  (edits) =>
  (dispatch, getState, { services }) => {
    const today = dispatch(readClock());
    const state = getState();
    const now = correctedNow(state, services.clock);
    const changes = edits.flatMap(({ type, keepsPast, previous, yields, ...edit }) => {
      const lowest = lowestWinningStamp(state, { type, record: edit.record });
      const record = stamped(edit.record, yields ? lowest : Math.max(now, lowest));
      return keepsPast ? fromToday({ type, record, previous }, today) : [{ type, record }];
    });
    if (changes.length > 0) dispatch(changesQueued(changes));
  };
