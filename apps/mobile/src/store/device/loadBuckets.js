import { changesIn, inSendingOrder, typeOfBucket } from '../buckets.js';
import { RECORD_ORDER } from '@selfcare/records';
import { bucketsArrived } from '../slices/confirmed.js';

export const loadBuckets =
  (names) =>
  (dispatch, getState, { account: { disk } }) =>
    disk.inTurn(async () => {
      const missing = names.filter((name) => !getState().confirmed[name]);
      if (missing.length > 0) dispatch(bucketsArrived(await disk.read(missing)));
    });

export const storedBucketNames = async (disk) =>
  inSendingOrder((await disk.names()).filter((name) => RECORD_ORDER.includes(typeOfBucket(name))));

/** Every confirmed record on the device, as changes, without keeping any in the store. */
export const readAllConfirmed = (disk) =>
  disk.inTurn(async () => changesIn(await disk.read(await storedBucketNames(disk))));
