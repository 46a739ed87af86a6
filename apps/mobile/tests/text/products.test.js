import { lastDayOf, productErrors } from '../../src/forms/productForm.js';
import { dayAndMonth } from '../../src/text/dates.js';
import { describeNearUseBy, meantBy, suggesterOf } from '../../src/text/products.js';

const product = (name, status = 'using') => ({ name, status });

test.each([
  [{ openedOn: '2027-01-10', monthsAfterOpening: 6 }, '2027-07-10'],
  [{ openedOn: '2027-08-31', monthsAfterOpening: 6 }, '2028-02-29'],
  [{ openedOn: '2027-01-10', monthsAfterOpening: 6, useBy: '2027-05-01' }, '2027-05-01'],
  [{ openedOn: '2027-01-10', monthsAfterOpening: 1, useBy: '2027-05-01' }, '2027-02-10'],
  [{ monthsAfterOpening: 6 }, undefined],
])('%j keeps until %s', (dates, lastDay) => expect(lastDayOf(dates)).toBe(lastDay));

test('a use-by date is told from 30 days ahead, and only while the product is in use', () => {
  const today = '2027-03-01';
  const told = (useBy, status = 'using') => describeNearUseBy({ useBy, status }, today);
  expect(told('2027-04-01')).toBeNull();
  expect(told('2027-03-31')).toBe(`Use by ${dayAndMonth('2027-03-31', today)}`);
  expect(told('2027-02-28')).toBe(`Use-by date was ${dayAndMonth('2027-02-28', today)}`);
  expect(told('2027-02-28', 'finished')).toBeNull();
});

test('dates and months that cannot be are named', () => {
  const errors = (fields) =>
    productErrors({
      id: '6f1c2a9e-8b57-4c1d-9a43-0d2e7b5f3c18',
      category: 'skincare',
      ...product('Serum'),
      ...fields,
    });
  expect(errors({ openedOn: '2027-02-30' })).toHaveProperty('openedOn');
  expect(errors({ monthsAfterOpening: '12M' })).toEqual({
    monthsAfterOpening: 'The number of months must be a whole number from 1 to 60.',
  });
});

test.each([
  ['Cleanse', ['Gentle cleanser', 'Cleansing balm']],
  ['Moisturise', ['Daily Moisturizer']],
  ['Apply vitamin C', ['Vitamin C 10%']],
  ['Vitamin D', []],
  ['Creme on the elbows', ['Crème']],
  ['Prednisone', []],
  ['Tone', []],
  ['Take', []],
])('for the step "%s", the shelf suggests %j', (title, names) => {
  const shelf = [
    ...['Gentle cleanser', 'Cleansing balm', 'Daily Moisturizer', 'Vitamin C 10%'],
    ...['Crème', 'Prednisolone'],
  ].map((name) => product(name));
  const suggest = suggesterOf([...shelf, product('Rose toner', 'finished')]);
  expect(suggest(title).map(({ name }) => name)).toEqual(names);
});

test('a search means its only match, its only match in use, or the one of that very name', () => {
  const [old, serum, plus] = [
    product('Niacinamide 5%', 'finished'),
    product('Niacinamide'),
    product('Niacinamide + zinc'),
  ];
  expect(meantBy('niacin', [old])).toBe(old);
  expect(meantBy('niacin', [old, plus])).toBe(plus);
  expect(meantBy('niacinamide', [plus, serum])).toBe(serum);
  expect(meantBy('niacin', [plus, serum])).toBeUndefined();
});
