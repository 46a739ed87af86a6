import { searchIndexOf, searchProducts } from '../../src/text/search.js';

const INDEX = searchIndexOf([
  { name: 'Sérum Éclat', brand: 'L’Oréal' },
  { name: 'Fußbalsam', brand: null },
  { name: 'cre\u0300me C+ (10%)', brand: 'Søstrene' },
  { name: 'Éau thermale' },
  { name: '수분 크림' },
]);
const found = (query) => searchProducts(INDEX, query).map(({ name }) => name);

test.each([
  ['SERUM', 'Sérum Éclat'],
  ['loreal', 'Sérum Éclat'],
  ["l'oréal", 'Sérum Éclat'],
  ['l‘oreal', 'Sérum Éclat'],
  ['  oreal\u00a0eclat ', 'Sérum Éclat'],
  ['ｓｅｒｕｍ', 'Sérum Éclat'],
  ['fuss', 'Fußbalsam'],
  ['crème', 'cre\u0300me C+ (10%)'],
  ['sostrene', 'cre\u0300me C+ (10%)'],
  ['c+ (10', 'cre\u0300me C+ (10%)'],
  ['크림', '수분 크림'],
])('"%s" finds %s', (query, name) => {
  expect(found(query)).toEqual([name]);
});

test.each(['serum balsam', 'null', 'undefined', '.*'])('"%s" finds nothing', (query) => {
  expect(found(query)).toEqual([]);
});

test('an empty query lists everything, in an order that ignores case and accents', () => {
  expect(found('').map((name) => name[0])).toEqual(['c', 'É', 'F', 'S', '수']);
});
