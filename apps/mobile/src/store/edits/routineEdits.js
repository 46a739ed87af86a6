import { isLive } from '@selfcare/records';
import { selectRecord } from '../selectors/records.js';
import { changedFields, hasFields } from './changedFields.js';
import { deleted } from './commit.js';
import { positioned } from './positions.js';

/** Only the fields that the person changed are laid over the record as it is now. */
function recordEdits(state, type, original, edited) {
  const previous = selectRecord(state, type, edited);
  if (!previous) return [{ type, record: edited }];
  const fields = changedFields(original, edited);
  // A routine that was deleted elsewhere meanwhile comes back, or the person's work would vanish.
  const comesBack = type === 'routine' && !isLive(previous);
  if (!hasFields(fields) && !comesBack) return [];
  const isMove = Object.keys(fields).join() === 'position';
  if (isMove && !isLive(previous)) return [];
  const base = isLive(previous) ? previous : { ...edited, ...previous, deletedAt: null };
  // A routine that comes back was never absent from a day; a step was.
  return [
    { type, yields: isMove, previous: comesBack ? base : previous, record: { ...base, ...fields } },
  ];
}

function removalEdits(state, type, identity) {
  const previous = selectRecord(state, type, identity);
  return isLive(previous) ? [{ type, previous, record: deleted(previous) }] : [];
}

function tagEdits(state, { id: stepId, routineId }, before, after) {
  const edit = (productId, toRecord) => {
    const tag = { stepId, productId, routineId };
    const stored = selectRecord(state, 'stepProduct', tag);
    const previous = stored && { ...stored, routineId };
    return { type: 'stepProduct', previous, record: toRecord({ ...previous, ...tag }) };
  };
  return [
    ...after
      .filter((id) => !before.includes(id))
      .map((id) => edit(id, (tag) => ({ ...tag, deletedAt: null }))),
    ...before.filter((id) => !after.includes(id)).map((id) => edit(id, deleted)),
  ];
}

/** The edits that turn `original` into `edited`, each a `{ routine, steps }`. */
export function routineEdits(state, original, edited) {
  const originals = new Map(original.steps.map((step) => [step.id, step]));
  const kept = new Set(edited.steps.map(({ id }) => id));
  return [
    ...recordEdits(state, 'routine', original.routine, edited.routine),
    ...positioned(edited.steps, ({ id }) => originals.has(id)).flatMap(
      ({ productIds = [], ...fields }) => {
        const step = { ...fields, routineId: edited.routine.id };
        const stepBefore = originals.get(step.id) ?? {};
        const isStored = Boolean(selectRecord(state, 'step', step));
        return [
          ...recordEdits(state, 'step', stepBefore, step),
          ...tagEdits(state, step, (isStored && stepBefore.productIds) || [], productIds),
        ];
      },
    ),
    ...original.steps
      .filter(({ id }) => !kept.has(id))
      .flatMap((step) => removalEdits(state, 'step', step)),
  ];
}
