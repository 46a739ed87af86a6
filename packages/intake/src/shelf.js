import {
  CATEGORIES,
  LIMITS,
  RANGES,
  tidyDigits,
  tidyLine,
  tidyParagraphs,
} from '@selfcare/records';
import partition from 'lodash/partition.js';
import pickBy from 'lodash/pickBy.js';
import { categoryNamedIn } from './categories.js';
import { quoted, Unreadable } from './errors.js';
import { dateReader, writtenDateInCell } from './files/dates.js';
import { readSheet } from './files/sheet.js';
import { looksLikeJson, textOf } from './files/text.js';

const HEADINGS = {
  name: [
    /^(?:product|item) (?:name|title)$/,
    /^names?$/,
    /^(?:products?|items?|title|supplements?|medicines?|medications?|what)$/,
  ],
  brand: [/^(?:brand|make|maker|manufacturer|company|label)(?: name)?$/],
  category: [/^(?:product )?categor(?:y|ies)$/, /^(?:product )?(?:type|kind|area|group)$/],
  rating: [/^(?:my )?(?:rating|stars?|score|rate)\b/],
  status: [/^(?:status|state|verdict|in use)$/],
  opened: [/^(?:date )?(?:opened|open|started|first used)(?: on| date)?$|^(?:opening|start) date$/],
  notes: [/^(?:my )?(?:notes?|comments?|thoughts|review|remarks)$/],
};

// The first that fits wins: "not in use" is finished.
const STATUSES = [
  ['didnt_work', /n['’o ]{0,2}t[ _]work|dislike|hate|broke|irritat|returned|never again|\bbad\b/i],
  [
    'finished',
    /finish|empt|used up|done|gone|ran out|expired|tossed|not (?:in use|using)|stopped|^no$/i,
  ],
  ['loved', /love|fav|holy grail|\bhg\b|repurchase/i],
  ['using', /using|in use|current|active|^open|^yes$/i],
];

function categoryIn(cell) {
  const word = cell.toLowerCase().replace(/[^a-z]/g, '');
  return CATEGORIES.find((each) => word.length > 3 && each.replace('_', '').startsWith(word));
}

/** `{ stars, isExact }`. A column with a number above 5 is taken to be out of 10. */
function ratingIn(cell, outOf) {
  const { minimum, maximum } = RANGES.rating;
  const [, number, scale = outOf] =
    /^(\d{1,2}(?:[.,]\d+)?)(?: ?(?:\/|out of|of) ?(5|10))?(?: ?(?:stars?|[★⭐]))?$/i.exec(
      tidyDigits(cell),
    ) ?? [];
  const exact = number
    ? (number.replace(',', '.') * maximum) / scale
    : cell.match(/[★⭐*]/g)?.length;
  const stars = Math.round(exact);
  return stars >= minimum && stars <= maximum ? { stars, isExact: stars === exact } : {};
}

const isProduct = ({ values: { name } }) =>
  /[\p{L}\p{N}]/u.test(name) && !/^(?:(?:grand |sub)?totals?|sum|average)\W?$/i.test(name);

function checked(text, most, what, number) {
  if (text.length <= most) return text;
  throw new Unreadable(
    'too_long',
    `The ${what} in row ${number}, ${quoted(text)}, is longer than ${most} characters. Shorten it, and try again.`,
  );
}

function productOf({ values, cells, number, opened }, { titles, columns, outOf, dateOf, today }) {
  const { name, brand = '', category = '', rating = '', status = '', notes = '' } = values;
  const { stars, isExact } = ratingIn(rating, outOf);
  const openedOn = opened?.year && dateOf(opened, `row ${number}`);
  const read = {
    category: categoryIn(category),
    status: STATUSES.find(([, words]) => words.test(status))?.[0],
    rating: isExact,
    opened: openedOn <= today,
  };
  // Whatever has no field of its own, or does not fit it, is kept in the notes.
  const taken = Object.keys(columns)
    .filter((column) => !(column in read) || read[column])
    .map((column) => columns[column]);
  const extras = cells.flatMap((cell, i) =>
    cell && !taken.includes(i) ? [titles[i], cell].filter(Boolean).join(': ') : [],
  );
  return pickBy({
    name: checked(tidyLine(name), LIMITS.productName, 'name', number),
    brand: checked(tidyLine(brand), LIMITS.productBrand, 'brand', number),
    category: read.category ?? categoryNamedIn(category) ?? categoryNamedIn(name) ?? 'other',
    rating: stars,
    status: read.status ?? 'using',
    openedOn: read.opened && openedOn,
    notes: checked(
      tidyParagraphs([notes, ...extras].join('\n')),
      LIMITS.productNotes,
      'note',
      number,
    ),
  });
}

/**
 * Reads products, without ids, from a sheet. `leftOut` has the rows that name none. It throws an
 * Unreadable, whose code is `ambiguous_dates` if it needs `dayFirst`.
 */
export function readShelf(file, { today, dayFirst }) {
  const text = textOf('shelf', file);
  const sheet = !looksLikeJson(text) && readSheet(text, HEADINGS, (columns) => 'name' in columns);
  if (!sheet) {
    throw new Unreadable(
      'wrong_file',
      'This has no column of names. Give that column the heading “Name” or “Product”, and save the sheet as CSV.',
    );
  }
  const garbled = sheet.rows.find(({ cells }) => cells.some((cell) => cell.includes('\ufffd')));
  if (garbled) {
    throw new Unreadable(
      'wrong_encoding',
      `Some letters in row ${garbled.number} cannot be read. Save the sheet as “CSV UTF-8”, and try again.`,
    );
  }
  const [named, others] = partition(sheet.rows, isProduct);
  const rows = named.map((row) => ({ ...row, opened: writtenDateInCell(row.values.opened ?? '') }));
  const isOutOfTen =
    /10/.test(sheet.titles[sheet.columns.rating]) ||
    rows.some(({ values }) => /^(?:[6-9]|10)(?:[.,]\d+)?$/.test(values.rating));
  const dateOf = dateReader(
    rows.flatMap(({ opened }) => (opened?.year ? opened : [])),
    dayFirst,
  );
  return {
    products: rows.map((row) =>
      productOf(row, { ...sheet, outOf: isOutOfTen ? 10 : 5, dateOf, today }),
    ),
    leftOut: others.map(({ cells }) => cells.filter(Boolean).join(', ')),
  };
}
