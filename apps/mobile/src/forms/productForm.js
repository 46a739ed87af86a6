import { addMonths } from '@selfcare/planner/months';
import { tidyLine, tidyParagraphs } from '@selfcare/records';
import { recordErrors } from './recordErrors.js';

export const newProduct = (id, fields) => ({
  id,
  name: '',
  category: 'skincare',
  status: 'using',
  ...fields,
});

export const tidyProduct = (product) => ({
  ...product,
  name: tidyLine(product.name),
  brand: tidyLine(product.brand ?? '') || null,
  notes: tidyParagraphs(product.notes ?? '') || null,
});

export const productErrors = (product) => recordErrors('product', tidyProduct(product));

/** The day by which to use a product, if it has one. */
export const lastDayOf = ({ openedOn, monthsAfterOpening, useBy }) =>
  [useBy, openedOn && monthsAfterOpening && addMonths(openedOn, monthsAfterOpening)]
    .filter(Boolean)
    .sort()[0];
