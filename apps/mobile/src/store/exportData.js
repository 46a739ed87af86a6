import {
  changesInExport,
  EXPORT_FORMAT,
  mergeAll,
  nameOf,
  RECORD_TYPES,
  toInstant,
} from '@selfcare/records';
import { callApi } from './account.js';
import { selectAccount, selectOutboxEntries } from './selectors/account.js';

/** An export of `changes`, merged, with the fields of `summary` beside them. */
export function exportOf(summary, changes, clock) {
  const records = Object.fromEntries(RECORD_TYPES.map((type) => [type, []]));
  const stamps = {};
  for (const change of mergeAll(new Map(), changes).updated) {
    (records[change.type] ??= []).push(change.record);
    if (change.stamps) stamps[nameOf(change.type, change.record)] = change.stamps;
  }
  return { format: EXPORT_FORMAT, exportedAt: toInstant(clock.now()), ...summary, records, stamps };
}

/**
 * Resolves to `data`, the server's export with all that the server lacks. If the server gave none,
 * `failure` says why, and the data is the device's alone, without share links or push tokens.
 */
export const collectExport =
  () =>
  async (dispatch, getState, { services, account: { disk } }) => {
    // First, since a sync may empty the outbox after the server has made its export.
    const unsynced = selectOutboxEntries(getState()).map(({ change }) => change);
    const isResending = Boolean(getState().sync.checkpoint.resend);
    const { fromServer, failure } = await dispatch(callApi('exportAccount')).then(
      (reply) => ({ fromServer: reply }),
      (error) => ({ failure: error }),
    );
    const changes = [
      ...(fromServer ? changesInExport(fromServer) : []),
      ...(failure || isResending ? await disk.readStarting('') : []),
      ...unsynced,
    ];
    const summary = { ...selectAccount(getState()), ...fromServer };
    return { data: exportOf(summary, changes, services.clock), failure };
  };
