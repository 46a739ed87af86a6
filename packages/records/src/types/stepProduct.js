import { optional, uuid } from '../fields.js';

/** A tag: it says that a step uses a product. */
export const stepProduct = {
  title: 'Product tag',
  fields: {
    stepId: uuid('stepId'),
    productId: uuid('productId'),
    routineId: optional(uuid('routineId')),
  },
  limit: { most: 50_000, things: 'product tags' },
  key: ['stepId', 'productId'],
  history: ['deletedAt'],
  owners: ({ routineId, stepId }) => ({ routine: routineId, step: stepId }),
};
