import deburr from 'lodash/deburr.js';

/** Text without its case, accents and apostrophes: "L’Oréal" and "loreal" are alike. */
export const folded = (text) =>
  deburr(text.normalize('NFKD'))
    .replace(/[\p{M}\p{Cf}'‘’ʼ`]/gu, '')
    .toLowerCase();

/** Products by name, each with the text that a search looks through. */
export const searchIndexOf = (products) =>
  products
    .map((product) => ({ product, text: folded(`${product.name} ${product.brand ?? ''}`) }))
    .sort((a, b) => (a.text < b.text ? -1 : 1));

/** The products whose name and brand hold every word of the query. */
export function searchProducts(index, query) {
  const words = folded(query).split(/\s+/);
  return index
    .filter(({ text }) => words.every((word) => text.includes(word)))
    .map(({ product }) => product);
}
