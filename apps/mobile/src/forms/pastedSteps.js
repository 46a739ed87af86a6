import { tidyLine } from '@selfcare/records';

export const LINE_BREAK = /[\r\n\v\u2028\u2029]/;

// Word's bullets in a symbol font arrive as letters. Only their tab tells them, and its "a." and
// "iv.", from the start of a title such as "L. reuteri".
const WORD_MARKER = /^\s*(?:[o§Øüv]|[a-z]{1,4}[.)]|[A-Z][.)])\t/;

// A number counts as numbering only where no digit follows its point: "0.5 mg" is a dose.
const MARKER = [
  '[•◦⁃▪▫‣●○■□·☐☑☒✓✔✅→➤➢\\uf020-\\uf0ff]\\ufe0f?',
  '[-*+–—](?= |$|\\p{L})',
  '#{1,6}(?= )',
  '\\[[ xX]?\\]',
  '\\(?\\d{1,3}[.)](?= |$|\\p{L})',
  '\\d{1,3}(?: [-–]|:)(?= \\p{L})',
  '\\(?[a-z]\\)(?= )',
  '\\d\\ufe0f?\\u20e3',
  '[sS](?:tep|TEP) \\d{1,3} ?[:.)–-](?!\\d)',
].join('|');

// Markers can stack, as in "- [ ] 1.". The bound keeps a line of a million bullets off the stack.
const MARKERS = new RegExp(`^(?:(?:${MARKER}) ?){1,6}`, 'u');
const RULE = /^[-*_=–—]{3,}$/;
const BOLD = /\*\*([^*]+)\*\*/g;

const titleOf = (line) =>
  tidyLine(line.replace(WORD_MARKER, '').replace(BOLD, '$1'))
    .replace(RULE, '')
    .replace(MARKERS, '');

/** A title for each line of typed or pasted text, without bullets, numbering and blank lines. */
export const stepTitlesIn = (text) => text.split(LINE_BREAK).map(titleOf).filter(Boolean);
