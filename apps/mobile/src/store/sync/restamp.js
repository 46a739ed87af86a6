import { MAX_STAMP_LEAD_MS, namesToConsult, stampsOf, toInstant } from '@selfcare/records';
import cloneDeepWith from 'lodash/cloneDeepWith.js';
import { saveOutbox } from '../device/keepOutbox.js';
import { selectOutbox } from '../selectors/account.js';
import { serverNow } from '../serverClock.js';
import { changesReplaced } from '../slices/outbox.js';

const stampsIn = (changes) => changes.flatMap((change) => Object.values(stampsOf(change)));

/**
 * Gives new stamps, in their order, to the waiting changes that a wrong clock put too far ahead.
 * Resolves to false if it can't, because the server's clock has gone back behind what it confirmed.
 */
export const restamp =
  (serverTime) =>
  async (dispatch, getState, { services, account: { disk } }) => {
    const isAhead = (stamp) => Date.parse(stamp) > serverTime + MAX_STAMP_LEAD_MS;
    const tooFarAhead = () =>
      selectOutbox(getState())
        .waiting.map(({ change }) => change)
        .filter(({ record }) => isAhead(record.updatedAt));

    const confirmed = await disk.readNamed(namesToConsult(tooFarAhead()));
    const dropped = tooFarAhead();
    const staying = [...stampsIn(confirmed), ...stampsIn(dropped).filter((each) => !isAhead(each))];
    const first = staying.reduce(
      (lowest, stamp) => Math.max(lowest, Date.parse(stamp) + 1),
      serverNow(getState(), services.clock),
    );
    const wrong = [...new Set(stampsIn(dropped).filter(isAhead))].sort();
    const corrected = new Map(wrong.map((stamp, index) => [stamp, toInstant(first + index)]));
    if ([...corrected.values()].some(isAhead)) return false;

    // A stamp also stands in the record, such as in `deletedAt` and in an edit's key.
    const added = cloneDeepWith(dropped, (value) => corrected.get(value));
    dispatch(changesReplaced({ dropped, added }));
    // Before they are sent: stamped once more after a crash, they would beat later edits.
    await dispatch(saveOutbox());
    return true;
  };
