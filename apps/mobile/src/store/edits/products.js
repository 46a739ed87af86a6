import { LIMITS } from '@selfcare/records';
import { selectLive, selectProducts, selectRecord, selectTags } from '../selectors/records.js';
import { changedFields, hasFields } from './changedFields.js';
import { commit, deleted, RefusedEdit } from './commit.js';
import { correctedNow, toInstant } from './stamps.js';

/** Saves a product. Of a stored one, only the fields that differ from `original` are written. */
export const saveProduct =
  (product, original) =>
  (dispatch, getState, { services }) => {
    const state = getState();
    const stored = selectLive(state, 'product', product);
    if (!stored && selectProducts(state).length >= LIMITS.products) {
      throw new RefusedEdit(
        `The shelf holds ${LIMITS.products} products at most. Delete one first.`,
      );
    }
    const fields = changedFields(original ?? stored ?? {}, product);
    if (stored && !hasFields(fields)) return;
    const createdAt = toInstant(correctedNow(state, services.clock));
    const record = stored ? { ...stored, ...fields } : { createdAt, ...product };
    dispatch(commit([{ type: 'product', record }]));
  };

/** Untags it from today on. Only its name stays, for the earlier days that show it. */
export const deleteProduct = (id) => (dispatch, getState) => {
  const state = getState();
  const untag = (tag) => {
    const routineId = tag.routineId ?? selectRecord(state, 'step', { id: tag.stepId })?.routineId;
    const previous = { ...tag, routineId };
    return { type: 'stepProduct', previous, record: deleted(previous), keepsPast: true };
  };
  const product = selectLive(state, 'product', { id });
  if (!product) return;
  const tags = selectTags(state).filter((tag) => tag.productId === id);
  const record = deleted({ id, name: product.name });
  dispatch(commit([{ type: 'product', record }, ...tags.map(untag)]));
};
