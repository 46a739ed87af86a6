import Papa from 'papaparse';
import { MAY_LACK } from './reportPage.js';

const FIELDS = ['Day', 'Done at', 'Entry', 'Routine', 'Step', 'Products', 'Note'];

// Excel reads a file as UTF-8 only if it starts with this.
const BYTE_ORDER_MARK = '\ufeff';

const FORMULA = /\s*[=+\-@＝＋－＠]|[\t\r]/;
const OWN_DATE = /\d{4}-\d\d-\d\d( \d\d:\d\d)?$/;
// Such as "007", "1/2", "5 €" or "8 am".
const NUMBER = /[\d(.$€£][\d\s.,:/%()e+$€£-]*([ap]m)?$|(true|false)$/;

// What a spreadsheet would run or convert gets an apostrophe in front, apart from our own dates.
const NOT_READ_AS_TEXT = new RegExp(
  `^(?!${OWN_DATE.source})(${FORMULA.source}|${NUMBER.source})`,
  'i',
);

/** Where a comma marks decimals, spreadsheets expect a semicolon between cells. */
const delimiterFor = (locale) => ((1.5).toLocaleString(locale).includes(',') ? ';' : ',');

const remark = (date, entry, text = '') => [date, '', entry, '', '', '', text];

/** The days of a report, a row for each time that something was done. */
export function reportCsv({ days, mayLack }, locale) {
  const rows = days.flatMap(({ date, done, note, startsPeriod }) => [
    ...(startsPeriod ? [remark(date, 'Period started')] : []),
    ...done.map(({ at, routine, step, products }) => [
      date,
      at ? `${at.date} ${at.time}` : '',
      'Done',
      routine.name,
      step.title,
      products,
      '',
    ]),
    ...(note ? [remark(date, 'Note', note)] : []),
  ]);
  const warning = mayLack ? [remark('', 'May be incomplete', MAY_LACK[mayLack])] : [];
  const options = {
    delimiter: delimiterFor(locale),
    quotes: (value) => value !== '',
    escapeFormulae: NOT_READ_AS_TEXT,
  };
  return `${BYTE_ORDER_MARK}${Papa.unparse([FIELDS, ...warning, ...rows], options)}\r\n`;
}
