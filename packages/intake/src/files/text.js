import { Unreadable } from '../errors.js';

const MEGABYTE = 1_000_000;

/** The most bytes that each kind of file may have. */
const LARGEST = { periods: 50 * MEGABYTE, shelf: 20 * MEGABYTE, export: 100 * MEGABYTE };

export function checkSize(kind, bytes) {
  if (bytes <= LARGEST[kind]) return;
  const [size, most] = [bytes, LARGEST[kind]].map((each) => Math.ceil(each / MEGABYTE));
  throw new Unreadable(
    'too_large',
    `This file has ${size} MB, and ${most} MB is the most that can be read.`,
  );
}

const NOT_TEXT = [
  [
    /^PK\x03\x04/,
    'This is a zip file or a workbook. Open it first: choose the file inside the zip, or save the sheet as CSV.',
  ],
  [/^%PDF/, 'This is a PDF. Choose a CSV or JSON file.'],
  [/\0/, 'This is not a text file in UTF-8. If it is a sheet, save it as “CSV UTF-8”.'],
];

/** A file's text without its byte order mark, if it is text at all. */
export function textOf(kind, file) {
  checkSize(kind, file.length);
  const [, message] = NOT_TEXT.find(([start]) => start.test(file.slice(0, 1000))) ?? [];
  if (message) throw new Unreadable('wrong_file', message);
  const text = file.replace(/^\ufeff/, '');
  if (!text.trim()) throw new Unreadable('empty', 'This file is empty.');
  return text;
}

export const looksLikeJson = (text) => /^(?:\{|\[\s*(?:[{[\]"]|$))/.test(text.trimStart());

export function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    throw new Unreadable(
      'cut_off',
      'This file is cut off or damaged. Export it again, and choose the new file.',
    );
  }
}
