// Dates as people and spreadsheets write them. "03/09/2026" is read only once the whole file, or the
// person, has said whether the day comes first.
import { addDays, isCalendarDate } from '@selfcare/planner';
import { tidyDigits } from '@selfcare/records';
import { quoted, Unreadable } from '../errors.js';

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MONTH = String.raw`(jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)(?![a-z])\.?`;
const DAY = String.raw`(\d{1,2})(?:st|nd|rd|th)?(?!\d)`;
const UNTIL = String.raw`(?: ?(?:[-–—]|to) ?\d{1,2}(?:st|nd|rd|th)?(?=,? \d{4}| ?$| [a-z(]))?`;
const YEAR = String.raw`(?:,? ?(\d{4})(?![\d-])|(?:[-/]|,? ')(\d{4}|\d\d)(?![\d:]))?`;

const monthIn = (name) => MONTHS.indexOf(name.slice(0, 3)) + 1;

// Each form gives a `year`, and either `month` and `day` or the two as a `pair` in the file's order.
const FORMS = [
  [
    String.raw`(\d{4})[-/.年] ?(\d{1,2})[-/.月] ?(\d{1,2})(?!\d)`,
    (year, month, day) => ({ year, month, day }),
  ],
  [
    String.raw`((?:19|20)\d\d)([01]\d)([0-3]\d)(?!\d)`,
    (year, month, day) => ({ year, month, day }),
  ],
  [
    String.raw`(\d{4})[- ]${MONTH}[- ]${DAY}(?!,? \d{4})`,
    (year, month, day) => ({ year, month: monthIn(month), day }),
  ],
  [
    String.raw`(\d{1,2})([-/.]) ?(\d{1,2})\2 ?(\d{4}|\d\d)(?!\d)`,
    (a, mark, b, year) => ({ year, pair: [Number(a), Number(b)], isDotted: mark === '.' }),
  ],
  [
    String.raw`${DAY}(?: ?(?:[-–—]|to) ?\d{1,2}(?:st|nd|rd|th)?)?\.?[- /]?(?:of )?${MONTH}${YEAR}`,
    (day, month, year, short) => ({ year: year ?? short, month: monthIn(month), day }),
  ],
  [
    String.raw`${MONTH}[- ]?${DAY}(?: ?[-–—](?=\d\d?-\d))?${UNTIL}${YEAR}`,
    (month, day, year, short) => ({ year: year ?? short, month: monthIn(month), day }),
  ],
  [String.raw`(\d{1,2})/(\d{1,2})(?![\d/])`, (a, b) => ({ pair: [Number(a), Number(b)] })],
].map(([source, read]) => ({ form: new RegExp(source, 'y'), read }));

const WORD_START = /(?<![a-z\d])(?<!\d:)[a-z\d]/g;

/** The dates written in some text, each with its `words`, and as yet unchecked. */
export function writtenDatesIn(written) {
  const text = tidyDigits(written).toLowerCase();
  const found = [];
  let end = 0;
  for (const { index } of text.matchAll(WORD_START)) {
    for (const { form, read } of index < end ? [] : FORMS) {
      form.lastIndex = index;
      const match = form.exec(text);
      if (!match) continue;
      found.push({ ...read(...match.slice(1)), words: match[0] });
      end = form.lastIndex;
      break;
    }
  }
  return found;
}

// Spreadsheets count days from here, and show that number when a cell has lost its format.
const SHEET_EPOCH = '1899-12-30';

/** The date in a cell of a date column, if it has one. */
export function writtenDateInCell(cell) {
  if (!/^[3-6]\d{4}(?:[.,]\d+)?$/.test(cell)) return writtenDatesIn(cell).map(withLaterYear)[0];
  const [year, month, day] = addDays(SHEET_EPOCH, parseInt(cell, 10)).split('-');
  return { year, month, day, words: cell };
}

/** In "28 Dec - 2 Jan 2027", the first date takes its year from the second. */
export function withLaterYear(date, i, dates) {
  const next = dates[i + 1];
  if (date.year || !next?.year) return date;
  return { ...date, year: String(next.year - (date.month > next.month ? 1 : 0)) };
}

function isDayFirst(dates, dayFirst) {
  const pairs = dates.filter(({ pair }) => pair);
  const [dayLeads, monthLeads] = [0, 1].map((i) =>
    pairs.find(({ pair }) => pair[i] > 12 && pair[1 - i] <= 12),
  );
  if (dayLeads && monthLeads) {
    throw new Unreadable(
      'mixed_dates',
      `${quoted(dayLeads.words)} has the day first, and ${quoted(monthLeads.words)} the month. Write all dates the same way.`,
    );
  }
  if (dayLeads || monthLeads) return Boolean(dayLeads);
  const unclear = pairs.find(({ pair, isDotted }) => pair[0] !== pair[1] && !isDotted);
  if (!unclear || typeof dayFirst === 'boolean') return dayFirst ?? true;
  throw Object.assign(
    new Unreadable(
      'ambiguous_dates',
      `In ${quoted(unclear.words)}, does the day or the month come first?`,
    ),
    { example: unclear.pair },
  );
}

/** Returns a function `(written, place)`, which gives one of a file's written `dates` as YYYY-MM-DD. */
export function dateReader(dates, dayFirst) {
  const isDayInFront = isDayFirst(dates, dayFirst);
  return ({ year, pair, words, ...named }, place) => {
    if (!year)
      throw new Unreadable(
        'no_year',
        `${quoted(words)} in ${place} has no year. Add it, and try again.`,
      );
    const [day, month] = pair
      ? isDayInFront
        ? pair
        : [pair[1], pair[0]]
      : [named.day, named.month];
    const date = [
      year.padStart(4, '20'),
      ...[month, day].map((part) => String(part).padStart(2, '0')),
    ].join('-');
    if (!isCalendarDate(date))
      throw new Unreadable('bad_date', `${quoted(words)} in ${place} is not a real date.`);
    return date;
  };
}
