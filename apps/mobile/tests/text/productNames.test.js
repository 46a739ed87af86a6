import { distinctNames } from '../../src/text/productNames.js';

const fullNames = (...products) => {
  const names = distinctNames(products.map(([name, brand], id) => ({ id, name, brand })));
  return products.map(([name], id) => names[id]?.full ?? name);
};

test('products with one name are told apart by their brands, or else by a number', () => {
  expect(fullNames(['Cleanser', 'Plain'], ['cleanser'], ['Oil', 'Plain'])).toEqual([
    'Cleanser (Plain)',
    'cleanser',
    'Oil',
  ]);
  expect(fullNames(['Cleanser', 'Plain'], ['Cleanser', 'Plain'])).toEqual([
    'Cleanser',
    'Cleanser #2',
  ]);
  expect(fullNames(['Gel'], ['Gel', 'Plain'], ['Gel'])).toEqual(['Gel', 'Gel (Plain)', 'Gel #2']);
});
