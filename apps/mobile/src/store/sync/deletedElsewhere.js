// When another device deletes a routine that this one has used since, Today says so.
import { isLive, RECORD_TYPES, routineIdOf, updatedMs } from '@selfcare/records';
import { DELETED_ELSEWHERE } from '../device/accountDisk.js';
import { readLastCheck } from '../device/lastDone.js';
import { selectConfirmed, selectLive, selectQueued, selectSteps } from '../selectors/records.js';
import { deletedElsewhereChanged } from '../slices/sync.js';

async function hasLaterWork(disk, state, { id, deletedAt }) {
  const ofRoutine = (select) =>
    RECORD_TYPES.flatMap((type) => select(state, type))
      .filter(({ type, record }) => routineIdOf(type, record) === id)
      .map(({ record }) => record);
  if (ofRoutine(selectQueued).length > 0) return true;
  const checks = selectSteps(state, id).map((step) => readLastCheck(disk, state, step.id));
  return [...ofRoutine(selectConfirmed), ...(await Promise.all(checks))].some(
    (record) => record && updatedMs(record) > Date.parse(deletedAt),
  );
}

const keep =
  (routineIds) =>
  (dispatch, _, { account: { disk } }) => {
    dispatch(deletedElsewhereChanged(routineIds));
    return disk.write({ values: { [DELETED_ELSEWHERE]: { routineIds } } });
  };

/** Looks through pulled changes before they are merged. */
export const noteDeletedElsewhere =
  (changes) =>
  async (dispatch, getState, { account: { disk } }) => {
    for (const { type, record } of changes) {
      const isNews = type === 'routine' && !isLive(record) && selectLive(getState(), type, record);
      if (isNews && (await hasLaterWork(disk, getState(), record))) {
        await dispatch(keep([...getState().sync.deletedElsewhere, record.id]));
      }
    }
  };

export const forgetDeletedElsewhere = (routineId) => (dispatch, getState) => {
  const ids = getState().sync.deletedElsewhere;
  // If the write fails, the person is only told once more.
  if (ids.includes(routineId)) dispatch(keep(ids.filter((id) => id !== routineId))).catch(() => {});
};
