import { reportErrors, usualRanges } from '../../src/forms/reportForm.js';

const TODAY = '2027-03-31';

test('the usual ranges end today, but for the month before', () => {
  expect(usualRanges(TODAY).map(({ from, to }) => [from, to])).toEqual([
    ['2027-03-02', TODAY],
    ['2027-02-01', '2027-02-28'],
    ['2027-01-01', TODAY],
    ['2026-04-01', TODAY],
  ]);
});

test.each([
  [{ from: TODAY }, []],
  [{ from: null }, ['from']],
  [{ to: '2027-02-30' }, ['to']],
  [{ to: '2027-02-28' }, ['to']],
  [{ to: '2027-04-01' }, ['to']],
  [{ routineIds: [] }, ['routineIds']],
  [{ routineIds: [], withPeriods: true }, []],
])('with %j, the fields to correct are %j', (choices, fields) => {
  const errors = reportErrors({ from: '2027-03-01', to: TODAY, ...choices }, TODAY);
  expect(Object.keys(errors)).toEqual(fields);
});
