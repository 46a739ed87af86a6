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

/** Makes the test of whether a `folded` text holds every word of the query. */
export function matcherOf(query) {
  const words = folded(query).split(/\s+/);
  return (text) => words.every((word) => text.includes(word));
}

/** The products whose name and brand hold every word of the query. */
export function searchProducts(index, query) {
  const matches = matcherOf(query);
  return index.filter(({ text }) => matches(text)).map(({ product }) => product);
}
