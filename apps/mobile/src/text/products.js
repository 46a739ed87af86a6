import { daysBetween } from '@selfcare/planner';
import { lastDayOf } from '../forms/productForm.js';
import { dayAndMonth } from './dates.js';
import { folded } from './search.js';

const NEAR_DAYS = 30;

export const isInUse = ({ status }) => status === 'using' || status === 'loved';

/** A product's use-by date, but only once that is near, and only if the product is in use. */
export function describeNearUseBy(product, today) {
  const date = isInUse(product) && lastDayOf(product);
  if (!date || daysBetween(today, date) > NEAR_DAYS) return null;
  return `${date < today ? 'Use-by date was' : 'Use by'} ${dayAndMonth(date, today)}`;
}

/** Each has what it sorts by, the greatest first. Products that are alike in that go by name. */
export const SHELF_ORDERS = {
  name: { label: 'By name', rankOf: () => 0 },
  rating: { label: 'By rating', rankOf: ({ rating }) => rating ?? 0 },
  lastUse: { label: 'By last use', rankOf: ({ id }, lastUses) => lastUses?.[id] ?? '' },
};

export const inUseFirst = (products) => [
  ...products.filter(isInUse),
  ...products.filter((product) => !isInUse(product)),
];

export const isNamed = (product, name) => folded(product.name) === folded(name);

/** Of the `matches` of a search for `name`, the one that is meant, if that is clear. */
export function meantBy(name, matches) {
  const named = inUseFirst(matches).find((product) => isNamed(product, name));
  const only = [matches, matches.filter(isInUse)].find(({ length }) => length === 1);
  return named ?? only?.[0];
}

const FILLERS = new Set(
  'apply use take put on in my the and with of then morning evening night am pm'.split(' '),
);

// Only endings are dropped: medicines whose names look alike must not be taken for each other.
const stemOf = (word) =>
  word.replace(/iz(?=e|ing)/, 'is').replace(/^(.{3,}?)(ers?|ing|es?|s)$/, '$1');

const stemsOf = (text) =>
  folded(text)
    .split(/[^\p{L}\p{N}]+/u)
    .filter((word) => word && !FILLERS.has(word))
    .map(stemOf);

const MOST_SUGGESTED = 3;

const holdsAll = (stems, wanted) =>
  wanted.length > 0 && wanted.every((each) => stems.includes(each));

/**
 * Makes `(title)`, which gives the products in use whose name has all the words of a step's title,
 * or the other way round: "Gentle cleanser" for "Cleanse".
 */
export function suggesterOf(products) {
  const index = products.filter(isInUse).map((product) => [product, stemsOf(product.name)]);
  return (title) => {
    const own = stemsOf(title);
    return index
      .filter(([, stems]) => holdsAll(stems, own) || holdsAll(own, stems))
      .slice(0, MOST_SUGGESTED)
      .map(([product]) => product);
  };
}
