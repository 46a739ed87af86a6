import { MAX_STAMP_LEAD_MS, stampOf } from '@selfcare/records';
import groupBy from 'lodash/groupBy.js';
import { bucketOf } from '../buckets.js';
import { saveOutbox } from '../device/keepOutbox.js';
import { loadBuckets } from '../device/loadBuckets.js';
import { correctedNow, lowestWinningStamp, stamped } from '../edits/stamps.js';
import { selectOutbox } from '../selectors/account.js';
import { changesQueued } from '../slices/outbox.js';

const tooFarAhead = (state, serverTime) =>
  selectOutbox(state).waiting.filter(
    ({ record }) => stampOf(record) > serverTime + MAX_STAMP_LEAD_MS,
  );

/**
 * Stamps again, in their order, the waiting edits that a wrong clock put too far ahead. Resolves
 * to false if some still are, because the server's clock has gone back behind what it confirmed.
 */
export const restamp =
  (serverTime) =>
  async (dispatch, getState, { services }) => {
    const buckets = tooFarAhead(getState(), serverTime).map(({ type, record }) =>
      bucketOf(type, record),
    );
    await dispatch(loadBuckets([...new Set(buckets)]));

    const state = getState();
    const confirmedOnly = { ...state, outbox: { pending: {} } };
    const byStamp = groupBy(tooFarAhead(state, serverTime), ({ record }) => stampOf(record));
    let stamp = correctedNow(state, services.clock) - 1;
    const changes = Object.entries(byStamp)
      .sort(([a], [b]) => a - b)
      .flatMap(([, group]) => {
        stamp = Math.max(
          stamp + 1,
          ...group.map((change) => lowestWinningStamp(confirmedOnly, change)),
        );
        return group
          .filter(({ record }) => stampOf(record) !== stamp)
          .map(({ type, record }) => ({ type, record: stamped(record, stamp) }));
      });
    if (changes.length > 0) {
      dispatch(changesQueued(changes));
      // Before they are sent: stamped once more after a crash, they would beat later edits.
      await dispatch(saveOutbox());
    }
    return tooFarAhead(getState(), serverTime).length === 0;
  };
