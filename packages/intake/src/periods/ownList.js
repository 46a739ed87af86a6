// A person's own sheet or list. Both give the days as `{ written, place }`, and what they `leftOut`.
import { LINE_BREAK, tidyLine } from '@selfcare/records';
import { Unreadable } from '../errors.js';
import { withLaterYear, writtenDateInCell, writtenDatesIn } from '../files/dates.js';
import { readSheet } from '../files/sheet.js';

const HEADINGS = {
  start: [
    /^(?:(?:period|cycle|date|bleeding) )?(?:start(?:ed|s)?|beg[ai]n|first day|day 1|from|onset|lmp)(?: (?:date|day|on|of (?:the )?(?:period|cycle)))?$/,
  ],
  date: [/^(?:(?:period|cycle) )?dates?$/, /^(?:day|when)$/],
  flow: [/^(?:flow|bleeding|period|menstruation)(?: level| day)?$/],
};
const NO_START = /spotting|predict|expect|estimat|forecast|ovulat|fertile|\bdue\b|\bnext\b/i;
const NO_START_CELL =
  /^(?:spotting|predicted|expected|estimated|ovulation|(?:period )?end(?:ed|s)?)$/i;
const NO_FLOW = /^(?:|no|n|none|false|0|-)$/i;
const ABOUT_FILE =
  /export|updated|printed|created|generated|saved|as of|\bborn\b|\bdob\b|appointment|^\W{0,4}(?:end|stop|finish)/i;

const isMostly = (rows, fits) => rows.filter(fits).length * 2 > rows.length;

export function ownSheet(text) {
  const isEnough = (columns, row) =>
    ('start' in columns || 'date' in columns) &&
    row.length > 1 &&
    !row.some((cell) => /\d{4}/.test(cell));
  const sheet = readSheet(text, HEADINGS, isEnough);
  if (!sheet) return null;
  const column = sheet.columns.start ?? sheet.columns.date;
  const rows = sheet.rows.map((row) => {
    const [cell = '', next] = row.cells.slice(column);
    // The comma of "October 1, 2026" splits the date if nobody put it in quotation marks.
    const isSplit = /^\d{4}$/.test(next) && !/\d{4}/.test(cell);
    return { ...row, written: writtenDateInCell(isSplit ? `${cell} ${next}` : cell) };
  });
  if (!isMostly(rows, ({ written }) => written)) return null;
  // A diary has a row for every day, and says on which there was bleeding.
  const isDiary =
    !('start' in sheet.columns) && rows.some(({ values }) => !NO_FLOW.test(values.flow ?? ''));
  const isStart = ({ written, values, cells }) =>
    written &&
    !(isDiary && NO_FLOW.test(values.flow)) &&
    !cells.some((cell) => NO_START_CELL.test(cell));
  return {
    source: 'sheet',
    days: rows.filter(isStart).map(({ written, number }) => ({ written, place: `row ${number}` })),
    otherDates: rows.flatMap(({ written }) => written ?? []),
    leftOut: rows
      .filter(({ written }) => !written)
      .map(({ cells }) => cells.filter(Boolean).join(', ')),
  };
}

export function ownList(text) {
  const [headings] = text.trimStart().split(LINE_BREAK, 1);
  if (headings.split(/[,;\t]/, 4).length > 3 && !/\d/.test(headings)) {
    throw new Unreadable(
      'wrong_file',
      'This sheet has no column of first days. Give that column the heading “Start”.',
    );
  }
  const list = { source: 'list', days: [], leftOut: [] };
  let year;
  text.split(LINE_BREAK).forEach((raw, i) => {
    const line = tidyLine(raw);
    const heading = /^\W{0,4}((?:19|20)\d\d)(?:\W{0,4}$|: )/.exec(line);
    year = heading?.[1] ?? year;
    const found = writtenDatesIn(line);
    // Beside a whole date, "3/5" is a score of some kind.
    const dates = found.filter(
      (date, place) => date.year || !date.pair || place === 0 || (!found[0].year && found[0].pair),
    );
    const isOther = NO_START.test(line) || ABOUT_FILE.test(line);
    if (dates.length === 0 || isOther) {
      if (/[\p{L}\d]/u.test(line) && !heading) list.leftOut.push(line);
      return;
    }
    for (const date of dates.map(withLaterYear)) {
      list.days.push({ written: { ...date, year: date.year ?? year }, place: `line ${i + 1}` });
    }
  });
  return list;
}
