const INVISIBLE = /[\u00ad\u200b\u2060\ufeff]/g;

export const LINE_BREAK = /\r\n|[\r\n\v\u2028\u2029]/;

/** One line as a person meant it, however it was typed or pasted. */
export const tidyLine = (text) =>
  text
    .normalize('NFC')
    .replace(INVISIBLE, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

export const tidyParagraphs = (text) => text.normalize('NFC').replace(/\r\n?/g, '\n').trim();

const isDigit = (codePoint) => /\p{Nd}/u.test(String.fromCodePoint(codePoint));

// Unicode keeps each script's digits together, from 0 to 9.
function valueOfDigit(digit) {
  let zero = digit.codePointAt(0);
  while (isDigit(zero - 1)) zero -= 1;
  return (digit.codePointAt(0) - zero) % 10;
}

/** A typed number with the digits 0 to 9, whatever script its keyboard has. */
export const tidyDigits = (text) =>
  tidyLine(text.normalize('NFKC')).replace(/\p{Nd}/gu, valueOfDigit);
