import { tidyLine } from '@selfcare/records';

export const LINE_BREAK = /[\r\n\v\u2028\u2029]/;

// A number counts as numbering only where no digit follows its point: "0.5 mg" is a dose.
const MARKER = new RegExp(
  `^(?:${[
    '[•◦▪▫‣●○■□·☐☑✓✔→➤\\uf0b7]\\ufe0f?',
    '[-*+–—](?= |$|\\p{L})',
    '\\[[ xX]?\\]',
    '\\(?\\d{1,3}[.)](?= |$|\\p{L})',
    '\\d\\ufe0f?\\u20e3',
    '[sS](?:tep|TEP) \\d{1,3} ?[:.)–-](?!\\d)',
  ].join('|')}) ?`,
  'u',
);

const withoutMarkers = (line) =>
  MARKER.test(line) ? withoutMarkers(line.replace(MARKER, '')) : line;

/** A title for each line of typed or pasted text, without bullets, numbering and blank lines. */
export const stepTitlesIn = (text) =>
  text
    .split(LINE_BREAK)
    .map((line) => withoutMarkers(tidyLine(line).replace(/^[-*_=–—]{3,}$/, '')))
    .filter(Boolean);
