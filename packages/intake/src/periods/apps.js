// The exports of other apps. Each reader gives the bleeding days as `{ written, place }`, or null
// for a file that is not its own.
import partition from 'lodash/partition.js';
import { quoted, Unreadable } from '../errors.js';
import { writtenDateInCell } from '../files/dates.js';
import { readSheet } from '../files/sheet.js';

function dayAt(value, place) {
  const written = typeof value === 'string' && writtenDateInCell(value);
  if (written) return { written, place };
  throw new Unreadable(
    'bad_date',
    `${quoted(typeof value === 'string' ? value : JSON.stringify(value))} in ${place} is not a date.`,
  );
}

const entriesOf = (list, dateOf) =>
  list.flatMap((entry, i) => {
    const date = entry && dateOf(entry);
    return date ? dayAt(date, `entry ${i + 1}`) : [];
  });

export function clue(json) {
  if (!Array.isArray(json) || !json.some((entry) => entry?.type && entry.date)) return null;
  const isBleeding = ({ type, value }) =>
    /^\W*period\W*$/i.test(JSON.stringify(type ?? '').normalize('NFKC')) &&
    !['spotting', 'none'].includes(value?.option);
  return { source: 'Clue', days: entriesOf(json, (entry) => isBleeding(entry) && entry.date) };
}

export function flo(json) {
  const cycles = json?.operationalData?.cycles;
  if (!Array.isArray(cycles)) return null;
  return { source: 'Flo', days: entriesOf(cycles, (cycle) => cycle.period_start_date) };
}

const DRIP = { date: [/^date$/], flow: [/^bleeding value$/], exclude: [/^bleeding exclude$/] };

export function drip(text) {
  const sheet = readSheet(text, DRIP, (columns) => 'date' in columns && 'flow' in columns);
  if (!sheet) return null;
  // Bleeding 0 is spotting. A spreadsheet may have translated "true".
  const isBleeding = ({ flow, exclude = '' }) =>
    parseInt(flow, 10) > 0 && !/^(?:true|1|yes|wahr|vrai|verdadero|waar)$/i.test(exclude);
  const [rows, others] = partition(sheet.rows, ({ values }) => /\d/.test(values.date));
  return {
    source: 'drip',
    leftOut: others.map(({ cells }) => cells.filter(Boolean).join(', ')),
    days: rows
      .filter(({ values }) => isBleeding(values))
      .map(({ values, number }) => dayAt(values.date, `row ${number}`)),
    otherDates: sheet.rows.flatMap(({ values }) => writtenDateInCell(values.date) ?? []),
  };
}
