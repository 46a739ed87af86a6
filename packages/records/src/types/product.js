import { CATEGORIES, PRODUCT_STATUSES } from '../choices.js';
import { choice, date, optional, requiredText, text, uuid, wholeNumber } from '../fields.js';
import { LIMITS, RANGES } from '../limits.js';

export const product = {
  title: 'Product',
  fields: {
    id: uuid('id'),
    name: requiredText('Name', LIMITS.productName),
    brand: optional(text('Brand', LIMITS.productBrand)),
    category: choice('Category', CATEGORIES),
    rating: optional(wholeNumber('Rating', RANGES.rating)),
    status: choice('Status', PRODUCT_STATUSES),
    notes: optional(text('Notes', LIMITS.productNotes)),
    openedOn: optional(date('The day of opening')),
    // It keeps until the earlier of these two.
    monthsAfterOpening: optional(wholeNumber('The number of months', RANGES.monthsAfterOpening)),
    useBy: optional(date('The use-by date')),
  },
  limit: { most: 10_000, things: 'products' },
  key: ['id'],
  required: ['name', 'category', 'status'],
  // The days on which a step used it still show its name.
  tombstone: ['id', 'name'],
};
