/** It says when the person last erased their cycle data: see erasure.js. */
export const cycleErasure = {
  title: 'Cycle erasure',
  fields: {},
  limit: { most: 1, things: 'cycle erasure' },
  key: [],
  isNotImported: true,
};
