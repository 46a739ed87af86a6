import { tidyLine } from '@selfcare/records';
import Papa from 'papaparse';
import { Unreadable } from '../errors.js';

const DELIMITERS = [',', ';', '\t', '|'];
const ROWS_TO_SEARCH = 30;

/** A heading in the form in which it is looked up: "Date_Opened:" gives "date opened". */
const keyOf = (heading) =>
  tidyLine(heading.slice(0, 100))
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/\(.*/, '')
    .replace(/[^\p{L}\d]+/gu, ' ')
    .trim();

/** By name, the index of the column whose heading fits it. The first pattern that fits counts. */
function columnsIn(row, headings) {
  const keys = row.map(keyOf);
  const columns = {};
  for (const [name, patterns] of Object.entries(headings)) {
    const isFree = (i) => !Object.values(columns).includes(i);
    const index = patterns
      .map((words) => keys.findIndex((key, i) => words.test(key) && isFree(i)))
      .find((i) => i >= 0);
    if (index !== undefined) columns[name] = index;
  }
  return columns;
}

/** The delimiter and the row that give the most known headings. A title may stand above them. */
function findHeadings(text, headings, isEnough) {
  let best = null;
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse(text, { delimiter, preview: ROWS_TO_SEARCH });
    data.forEach((row, index) => {
      const columns = columnsIn(row, headings);
      const score = Object.keys(columns).length * 1000 + Math.min(row.filter(Boolean).length, 999);
      if (isEnough(columns, row) && !(best?.score >= score))
        best = { delimiter, index, columns, score };
    });
  }
  return best;
}

/**
 * Reads a CSV file or pasted cells, or gives null if no row has headings that `isEnough` accepts.
 * Each row has its `number`, its `cells`, and the cells of the known columns by name as `values`.
 */
export function readSheet(file, headings, isEnough) {
  const text = file.replace(/\r\n?/g, '\n');
  const found = findHeadings(text, headings, isEnough);
  if (!found) return null;
  const { delimiter, index, columns } = found;
  const { data, errors } = Papa.parse(text, { delimiter, newline: '\n' });
  const open = errors.find(({ code }) => code === 'MissingQuotes');
  if (open) {
    throw new Unreadable(
      'cut_off',
      `This file is cut off or damaged: a quotation mark in row ${open.row + 1} is never closed.`,
    );
  }
  const titles = data[index].map(tidyLine);
  const rows = data
    .map((cells, i) => ({ number: i + 1, cells: cells.map((cell) => cell.trim()) }))
    .slice(index + 1)
    .filter(({ cells }) => cells.some(Boolean) && !cells.every((cell, i) => cell === titles[i]))
    .map((row) => ({
      ...row,
      values: Object.fromEntries(
        Object.entries(columns).map(([name, i]) => [name, row.cells[i] ?? '']),
      ),
    }));
  const [last, earlier] = [rows.at(-1), rows.slice(0, -1)];
  const isWhole = ({ cells }) => cells.length >= titles.length;
  if (earlier.length > 1 && earlier.every(isWhole) && !isWhole(last) && !text.endsWith('\n')) {
    throw new Unreadable('cut_off', `This file is cut off: row ${last.number} stops halfway.`);
  }
  return { titles, columns, rows, delimiter };
}
