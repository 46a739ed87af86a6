import { checkSize, readPeriods, readShelf } from '../src/index.js';
import { readExport } from '../src/ownExport/index.js';
import { CLUE, DRIP, FLO, SHELF, STARTS } from './support/files.js';
import { TODAY as today } from './support/score.js';

const startsIn = (text, dayFirst) => readPeriods(text, { today, dayFirst }).starts;
const productsIn = (text, dayFirst) => readShelf(text, { today, dayFirst }).products;
const failure = (code, words = /./) =>
  expect.objectContaining({ code, message: expect.stringMatching(words) });

describe('periods', () => {
  test.each([
    ['drip', DRIP],
    [
      'drip, saved again by a spreadsheet',
      `\ufeff${DRIP.replace(/2026-(\d\d)-(\d\d)/g, '$2/$1/2026')
        .replaceAll(',', ';')
        .replaceAll('\n', '\r\n')}`,
    ],
    ['Clue', CLUE],
    ['Flo', FLO],
    ['a list in words', 'My periods\n\n3 Sep 2026\nOctober 1, 2026'],
    ['a list with dots', '03.09.2026\n01.10.2026'],
    ['one line', 'Sep 3rd 2026, Oct 1st 2026'],
    ['ranges', '3-7 Sep 2026\nOct 1 – Oct 14, 2026 (long, pain 3/5)'],
    ['a year as a heading', '2026\n- Sept 3-7\n- 1 October'],
    [
      'a list with other dates',
      'Updated 20 Nov 2026\n3 Sep 2026\n18 Sep 2026 spotting\n1 Oct 2026\nNext: 29 Oct 2026',
    ],
    [
      'a sheet with a title and ends',
      'Cycles as of 2026-12-01;;\n;;\nNo;Start date;End date\n1;2026-09-03;2026-09-15\n;;\n2;2026-10-01;2026-10-05',
    ],
    [
      'a diary',
      'Date\tFlow\n2026-09-02\tspotting\n2026-09-03\theavy\n2026-09-20\t\n2026-10-01\tlight',
    ],
    ['a sheet with day numbers', 'Start,Days\n46268,5\n46296,4'],
    ['a sheet with unquoted commas', 'Start,Days\nSeptember 3, 2026,5\nOctober 1, 2026,4'],
  ])('are read from %s', (_, text) => {
    expect(startsIn(text)).toEqual(STARTS);
  });

  test('bleeding that goes on for over ten days is one period', () => {
    const days = Array.from({ length: 14 }, (_, i) => `${i + 3} Sep 2026`);
    expect(startsIn(days.join('\n'))).toEqual(['2026-09-03']);
  });

  test('unclear dates are asked about, unless one date settles the file', () => {
    const text = '03/09/2026\n01/10/2026';
    expect(() => startsIn(text)).toThrow(failure('ambiguous_dates', /03\/09\/2026/));
    expect(startsIn(text, true)).toEqual(STARTS);
    expect(startsIn(text, false)).toEqual(['2026-01-10', '2026-03-09']);
    expect(startsIn(`${text}\n29/10/2026`)).toEqual([...STARTS, '2026-10-29']);
  });

  test('days to come and lines without a date are listed', () => {
    expect(readPeriods('Heavy year\n3 Sep 2026\n1 May 2027', { today })).toMatchObject({
      starts: ['2026-09-03'],
      future: ['2027-05-01'],
      leftOut: ['Heavy year'],
    });
  });

  test.each([
    ['', 'empty', /empty/],
    ['PK\x03\x04\x14\0', 'wrong_file', /zip/],
    ['Milk\nEggs', 'wrong_file', /no dates/],
    [SHELF, 'wrong_file', /column/],
    ['{"steps": 4000}', 'wrong_file', /Clue or Flo/],
    [CLUE.slice(0, -30), 'cut_off', /cut off/],
    [DRIP.slice(0, DRIP.indexOf('lines')), 'cut_off', /row 3/],
    [DRIP.slice(0, -12), 'cut_off', /row 6/],
    ['3 Sep 2026\n31 Feb 2026', 'bad_date', /31 feb 2026.*line 2/i],
    ['3 Sep\n1 Oct', 'no_year', /line 1/],
    ['29/10/2026\n11/26/2026', 'mixed_dates', /29\/10.*11\/26/],
  ])('a bad file gets its cause: %#', (text, code, words) => {
    expect(() => startsIn(text)).toThrow(failure(code, words));
  });
});

describe('a shelf', () => {
  const PRODUCTS = [
    {
      name: 'Gel cleanser',
      brand: 'Fernly',
      category: 'skincare',
      rating: 4,
      status: 'using',
      openedOn: '2026-09-23',
      notes: 'Gentle, no scent\nPrice: 9.50',
    },
    {
      name: 'Curl cream',
      brand: 'L’Été',
      category: 'hair_care',
      rating: 5,
      status: 'loved',
      openedOn: '2026-10-01',
    },
    { name: 'Zinc 15 mg', category: 'supplements', status: 'finished' },
  ];

  test('is read under the headings that people use', () => {
    expect(productsIn(SHELF)).toEqual(PRODUCTS);
    expect(productsIn(`My shelf\n\n${SHELF.replace(/,(?! no)/g, '\t')}`)).toEqual(PRODUCTS);
  });

  test('ratings are read in any form, and one that is rounded stays in the notes', () => {
    const ratings = productsIn('Name,Rating\nA,★★★\nB,4/5\nC,8/10\nD,4.5\nE,meh');
    expect(ratings.map(({ rating, notes }) => [rating, notes])).toEqual([
      [3, undefined],
      [4, undefined],
      [4, undefined],
      [5, 'Rating: 4.5'],
      [undefined, 'Rating: meh'],
    ]);
  });

  test('unclear dates are asked about, and a row with no name is listed', () => {
    const text = 'Item,Opened\nOil,03/09/2026\n,soon\nTotal,';
    expect(() => productsIn(text)).toThrow(failure('ambiguous_dates'));
    expect(readShelf(text, { today, dayFirst: false })).toMatchObject({
      products: [{ openedOn: '2026-03-09' }],
      leftOut: ['soon', 'Total'],
    });
  });

  test.each([
    [DRIP, 'wrong_file', /“Name”/],
    ['Name\nL\ufffdt\ufffd', 'wrong_encoding', /row 2.*UTF-8/],
    [`Name\n${'a'.repeat(81)}`, 'too_long', /row 2/],
  ])('a bad file gets its cause: %#', (text, code, words) => {
    expect(() => productsIn(text)).toThrow(failure(code, words));
  });
});

describe('an export', () => {
  const exportOf = (fields) =>
    JSON.stringify({
      format: 2,
      exportedAt: '2027-03-01T00:00:00.000Z',
      records: {},
      stamps: {},
      ...fields,
    });

  test.each([
    [CLUE, 'wrong_file', /not an export/],
    [DRIP, 'wrong_file', /not an export/],
    [exportOf().slice(0, -1), 'cut_off', /cut off/],
    [exportOf({ format: 3 }), 'newer_format', /Update the app/],
    [exportOf({ records: { step: 4 } }), 'damaged', /“step”/],
  ])('a bad file gets its cause: %#', (text, code, words) => {
    expect(() => readExport(text)).toThrow(failure(code, words));
  });

  test('invalid records and unknown types are counted, and not taken', () => {
    const updatedAt = '2027-03-01T00:00:00.000Z';
    const period = { start: '2027-02-01', cycleLength: 28, periodLength: 5, updatedAt };
    const records = { period: [period, { ...period, start: 'soon' }], mood: [{ updatedAt }] };
    expect(readExport(exportOf({ records }))).toMatchObject({
      changes: [{ record: period }],
      unreadable: 2,
    });
  });
});

test('an oversized file is refused by its size alone', () => {
  expect(() => checkSize('export', 250e6)).toThrow(failure('too_large', /250 MB.*100 MB/));
});
