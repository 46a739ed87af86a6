import { EXPORT_FORMAT, isErased, RECORD_ORDER } from '@selfcare/records';
import groupBy from 'lodash/groupBy.js';
import { callApi } from './account.js';
import { changesIn, toBuckets } from './buckets.js';
import { readAllConfirmed } from './device/loadBuckets.js';
import { toInstant } from './edits/stamps.js';
import { selectAccount } from './selectors/account.js';
import { selectErasure } from './selectors/plan.js';

/**
 * The server's export, merged with the device's records and unsynced edits. If `isOffline`, it is
 * the device's alone, and has no share links or push tokens.
 */
export const collectExport =
  () =>
  async (dispatch, getState, { services, account }) => {
    const fromServer = await dispatch(callApi('exportAccount')).catch((error) => {
      if (error.code !== 'offline') throw error;
    });
    const unsynced = changesIn(getState().outbox.pending);
    const onDevice = await readAllConfirmed(account.disk);
    const onServer = Object.entries(fromServer?.records ?? {}).flatMap(([type, records]) =>
      records.map((record) => ({ type, record })),
    );
    const erasure = selectErasure(getState());
    const changes = changesIn(toBuckets([...onServer, ...onDevice, ...unsynced])).filter(
      ({ type, record }) => !isErased(type, record, erasure),
    );
    const byType = groupBy(changes, ({ type }) => type);
    return {
      isOffline: !fromServer,
      format: EXPORT_FORMAT,
      exportedAt: toInstant(services.clock.now()),
      ...selectAccount(getState()),
      ...fromServer,
      records: Object.fromEntries(
        RECORD_ORDER.map((type) => [type, (byType[type] ?? []).map(({ record }) => record)]),
      ),
    };
  };
