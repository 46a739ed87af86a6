// Stage 1: text into lines, without their bullets, numbering and Markdown.
import { LINE_BREAK, tidyLine } from '@selfcare/records';
import { UNIT } from './phrases/words.js';

// Word's bullets in a symbol font arrive as letters. Only their tab tells them, and its "a." and
// "iv.", from the start of a title such as "L. reuteri".
const WORD_BULLET = /^(?:[o§Øüv]|[a-z]{1,4}[.)]|[A-Z][.)])\t/;

const BULLET = [
  '[◻◽⬜•◦⁃▪▫‣●○■□·・☐☑☒✓✔✅→➤➢►▸\\uf020-\\uf0ff]\\ufe0f?',
  '[-*+–—>](?= |$|\\p{L})',
  '\\[[ xX]?\\]|TODO:?(?= )',
  '\\(?[a-z]\\)(?= )|(?:[ivx]{1,4}|[a-h])[.)](?= )',
].join('|');

// A number counts as numbering only where no digit follows its point: "0.5 mg" is a dose.
const NUMBERING = [
  '\\d{1,3}[.)](?= |$|\\p{L})',
  '[０-９]{1,3}[．）、]',
  '[①-⑳]',
  '\\d\\ufe0f?\\u20e3',
  '[sS](?:tep|TEP) ?\\d{1,3}(?: ?[:.)–—-](?!\\d)|$)',
].join('|');

// "5 - HTP" and "(2) tablets" look the same as numbering, so these count only in a sequence.
const MAYBE_NUMBERING = new RegExp(
  `^(?:\\((\\d{1,3})\\)|(\\d{1,3})(?: [-–]|:)) (?!(?:${UNIT}|min(?:ute)?s?|sec(?:ond)?s?|hours?|times)\\b)(?=\\p{L})`,
  'iu',
);

// Markers can stack, as in "- [ ] 1.".
const MARKERS = new RegExp(`^(?:(?:${BULLET}|${NUMBERING}) ?){1,6}`, 'u');
const PICTURES = /(?:(?![©®™↔➡▶])\p{Extended_Pictographic}|[\u{1f3fb}-\u{1f3ff}\ufe0f\u200d])+/gu;
const SLOT_PICTURES = Object.entries({ morning: '☀🌞🌅🌄🌤🔆', evening: '🌙🌜🌛🌚🌃🌆🌌💤' });
// "[14/03, 19:02] Sam: " is when a message was sent, and not when a step is due.
const CHAT_STAMP =
  /^\[?(?:\d[\d/.-]{3,9},? \d{1,2}:\d\d(?::\d\d)?(?: ?[ap]m)?|\d{1,2}:\d\d(?: ?[ap]m)?, \d[\d/.-]{3,9})(?:\]| -) [^:\d]{1,30}: /i;
// A code fence, and the line by which Excel learns a file's delimiter.
const FOR_PROGRAMS = /^(?:```[a-z]{0,10}|sep=.)$/;
const HAS_WORDS = /[\p{L}\p{N}]/u;

export const withoutMarkup = (text) =>
  !/[[~*`#_]/.test(text)
    ? text
    : text
        .replace(/\[\[([^[\]]{1,200})\]\]/g, '$1')
        .replace(/\[([^[\]]{1,200})\]\([^()]{1,400}\)/g, '$1')
        .replace(/~~([^~]{1,200})~~/g, '$1 (stopped)')
        .replace(/\*\*|`/g, '')
        .replace(/ #([a-z]{2,20})\b/g, ' ($1)')
        .replace(/(^|[ (])(_{1,2}|\*)([^\s_*][^_*]{0,200})\2(?![a-z\d])/gi, '$1$3');

const slotsPictured = (pictures) =>
  SLOT_PICTURES.filter(([, signs]) => [...pictures].some((sign) => signs.includes(sign))).map(
    ([slot]) => slot,
  );

/** A sun or a moon in place of a heading is read as its word. Beside other words it is only a hint. */
function withoutPictures(pictured) {
  const pictures = pictured.match(PICTURES)?.join('');
  if (!pictures) return { text: pictured };
  const text = tidyLine(pictured.replace(PICTURES, ' '));
  const slots = slotsPictured(pictures);
  if (slots.length === 0) return { text };
  return /^(?:$|[:–—-])/.test(text)
    ? { text: slots.join(' and ') + text.replace(/^[^:]/, ' $&') }
    : { text, pictured: { slots } };
}

function lineOf(raw, index) {
  const start = raw.trimStart();
  const source = tidyLine(raw);
  const hashes = /^#{1,6}(?= )/.exec(source)?.[0] ?? '';
  const marked = tidyLine(
    withoutMarkup(start.replace(WORD_BULLET, '• ').slice(hashes.length)),
  ).replace(CHAT_STAMP, '');
  const marker = MARKERS.exec(marked)?.[0] ?? '';
  const { text, pictured } = withoutPictures(marked.slice(marker.length));
  const second = marker ? '' : (MARKERS.exec(text)?.[0] ?? '');
  return {
    index,
    raw: start.replace(WORD_BULLET, ''),
    source,
    pictured,
    // A sheet's title has a delimiter after it for each empty cell.
    text: text.slice(second.length).replace(/[,;]{2,30}$/, ''),
    indent: raw.slice(0, raw.length - start.length).replaceAll('\t', '    ').length,
    level: hashes.length,
    isItem: Boolean(marker || second),
    isNumbered: /[\d０-９①-⑳]/.test(marker + second),
    number: parseInt(/\d{1,3}/.exec(marker || MAYBE_NUMBERING.exec(text)?.[0])?.[0], 10),
    isBold: /^(\*\*|__)[^*_]+\1:?$/.test(source),
  };
}

function withoutNumberInSequence(line, i, lines) {
  const numbering = !line.isItem && MAYBE_NUMBERING.exec(line.text)?.[0];
  const isInSequence =
    lines[i - 1]?.number === line.number - 1 || lines[i + 1]?.number === line.number + 1;
  if (!numbering || !isInSequence) return line;
  return { ...line, text: line.text.slice(numbering.length), isItem: true, isNumbered: true };
}

/** A sheet puts a cell in quotation marks if it has several lines. They stay in its row. */
const withWholeCells = (text) =>
  text.replace(/[,;\t]"[^"]{1,500}"(?![^,;\t\r\n])/g, (cell) => cell.split(LINE_BREAK).join(' '));

/** The lines that have words. One after an empty line or a rule `opensBlock`. */
export function linesOf(text) {
  const lines = [];
  let [opensBlock, loneMarker] = [true, null];
  for (const line of withWholeCells(text).split(LINE_BREAK).map(lineOf)) {
    if (HAS_WORDS.test(line.text) && !FOR_PROGRAMS.test(line.source)) {
      const { isItem, isNumbered } = loneMarker ?? line;
      lines.push({ ...line, isItem, isNumbered, opensBlock });
      [opensBlock, loneMarker] = [false, null];
    } else if (/^={3,}$/.test(line.source) && !opensBlock) lines.at(-1).level = 1;
    else if (line.isItem && !line.text && !/^[-* ]{3}/.test(line.source)) loneMarker = line;
    else if (!line.source.includes('|')) opensBlock = true;
  }
  return lines.map(withoutNumberInSequence);
}
