const INVISIBLE = /[\u00ad\u200b\u2060\ufeff]/g;

/** One line as a person meant it, however it was typed or pasted. */
export const tidyLine = (text) =>
  text
    .normalize('NFC')
    .replace(INVISIBLE, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

export const tidyParagraphs = (text) => text.normalize('NFC').replace(/\r\n?/g, '\n').trim();

const TIDY_ACCOUNT_FIELD = {
  email: (email) => tidyLine(email).toLowerCase(),
  password: (password) => password.normalize('NFKC'),
  code: (code) => tidyLine(code.normalize('NFKC')).replace(/[ -]/g, ''),
  displayName: tidyLine,
};

export const tidyAccountFields = (fields) =>
  Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [
      name,
      typeof value === 'string' && Object.hasOwn(TIDY_ACCOUNT_FIELD, name)
        ? TIDY_ACCOUNT_FIELD[name](value)
        : value,
    ]),
  );
