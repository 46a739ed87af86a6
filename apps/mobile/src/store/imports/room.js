import { LIMITS } from '@selfcare/records';
import { NotAllowed } from '../edits/commit.js';
import { selectProducts, selectRoutines } from '../selectors/records.js';

/** An import comes in whole or not at all, so it must fit before anything is written. */
export function checkRoom(state, { routines = 0, products = 0 }) {
  const counts = {
    routines: selectRoutines(state).length + routines,
    products: selectProducts(state).length + products,
  };
  for (const [things, count] of Object.entries(counts)) {
    if (count <= LIMITS[things]) continue;
    throw new NotAllowed(
      `This would make ${count} ${things}, and an account holds ${LIMITS[things]} at most.`,
    );
  }
}
