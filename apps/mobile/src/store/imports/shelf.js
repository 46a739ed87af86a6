import uniqBy from 'lodash/uniqBy.js';
import { folded } from '../../text/search.js';
import { commitWithUndo, create, NOW } from '../edits/commit.js';
import { selectProducts } from '../selectors/records.js';
import { readClock } from '../slices/clock.js';
import { loadIntake } from './loadIntake.js';
import { checkRoom } from './room.js';

const labelOf = ({ name, brand }) => folded(`${name}\n${brand ?? ''}`);

function notOnShelf(state, products) {
  const onShelf = new Set(selectProducts(state).map(labelOf));
  const fresh = products.filter((product) => !onShelf.has(labelOf(product)));
  checkRoom(state, { products: fresh.length });
  return uniqBy(fresh, (product) => JSON.stringify(product));
}

/** Resolves to the `products` that a sheet would add. `known` counts those on the shelf already. */
export const previewShelf = (text, dayFirst) => async (dispatch, getState) => {
  const { readShelf } = await loadIntake();
  const read = readShelf(text, { today: dispatch(readClock()), dayFirst });
  const products = notOnShelf(getState(), read.products);
  const known = read.products.length - products.length;
  return { ...read, products, known, isEmpty: products.length === 0 };
};

/** Returns the thunk that undoes it. */
export const addShelf =
  ({ products }) =>
  (dispatch, getState, { services: { newId } }) => {
    const write = (product) => create('product', { ...product, id: newId(), createdAt: NOW });
    return dispatch(commitWithUndo(notOnShelf(getState(), products).map(write)));
  };
