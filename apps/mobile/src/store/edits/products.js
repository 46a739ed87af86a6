import { changedFields, isLive, isRestorable, LIMITS } from '@selfcare/records';
import isEmpty from 'lodash/isEmpty.js';
import {
  selectAllOf,
  selectLive,
  selectProducts,
  selectRecord,
  selectTags,
} from '../selectors/records.js';
import { readClock } from '../slices/clock.js';
import { commit, create, NotAllowed, NOW, remove, update } from './commit.js';

const ERASED = 'This product was deleted over 30 days ago, and has been erased.';

function checkRoomOnShelf(state) {
  if (selectProducts(state).length >= LIMITS.products) {
    throw new NotAllowed(`The shelf holds ${LIMITS.products} products at most. Delete one first.`);
  }
}

/** Saves a product. Of a stored one, only the fields that differ from `original` are written. */
export const saveProduct = (product, original) => (dispatch, getState) => {
  const stored = selectRecord(getState(), 'product', product);
  if (stored?.purged) throw new NotAllowed(ERASED);
  if (stored) {
    const values = changedFields(original ?? stored, product);
    if (!isEmpty(values)) dispatch(commit([update('product', stored, values)]));
  } else {
    checkRoomOnShelf(getState());
    dispatch(commit([create('product', { createdAt: NOW, ...product })]));
  }
};

/** Brings a product back with the tags that went with it, as if it had never been deleted. */
export const restoreProduct = (id) => (dispatch, getState) => {
  const state = getState();
  const product = selectRecord(state, 'product', { id });
  if (isLive(product)) return;
  if (!isRestorable('product', product)) throw new NotAllowed(ERASED);
  checkRoomOnShelf(state);
  const tags = selectAllOf(state, 'stepProduct').filter(
    ({ productId, deletedAt }) => productId === id && deletedAt === product.deletedAt,
  );
  // With no first day of its own, each write takes the place of the untagging.
  const restore = (type) => (record) => update(type, record, { deletedAt: null });
  dispatch(commit([restore('product')(product), ...tags.map(restore('stepProduct'))]));
};

/** Untags it from today on; earlier days still show it. Returns the thunk that undoes it. */
export const deleteProduct = (id) => (dispatch, getState) => {
  const today = dispatch(readClock());
  if (selectLive(getState(), 'product', { id })) {
    const untaggings = selectTags(getState())
      .filter((tag) => tag.productId === id)
      .map((tag) => remove('stepProduct', tag, today));
    dispatch(commit([remove('product', { id }), ...untaggings]));
  }
  return restoreProduct(id);
};
