import { text } from './fields.js';
import { LIMITS, RANGES } from './limits.js';
import { tidyDigits, tidyLine } from './tidy.js';

const CODE = { title: 'Code', description: '6 digits', type: 'string', pattern: '^\\d{6}$' };

export const ACCOUNT_FIELDS = {
  email: {
    title: 'Email',
    description: 'an address such as name@example.com',
    type: 'string',
    maxLength: LIMITS.email,
    pattern: '^[^\\s\\p{C}@<>(),;:"]+@[^\\s\\p{C}@<>(),;:".]+(\\.[^\\s\\p{C}@<>(),;:".]+)+$',
  },
  password: {
    title: 'Password',
    description: `${RANGES.passwordLength.minimum} to ${RANGES.passwordLength.maximum} characters long`,
    type: 'string',
    minLength: RANGES.passwordLength.minimum,
    maxLength: RANGES.passwordLength.maximum,
  },
  // No minimum of 8 here: a password that is too short is simply a wrong one.
  currentPassword: {
    ...text('Password', RANGES.passwordLength.maximum),
    description: `1 to ${RANGES.passwordLength.maximum} characters long`,
    minLength: 1,
  },
  code: CODE,
  currentCode: CODE,
  displayName: {
    ...text('Name', LIMITS.displayName),
    description: `one line of at most ${LIMITS.displayName} characters`,
    pattern: '^\\P{Cc}*$',
  },
  timezone: {
    title: 'Time zone',
    description: 'a name such as Europe/Berlin',
    type: 'string',
    pattern: '^[\\w/+:-]{1,64}$',
  },
};

const tidyPassword = (password) => password.normalize('NFKC');

const tidyCode = (code) => tidyDigits(code).replace(/[ -]/g, '');

const TIDY_ACCOUNT_FIELD = {
  email: (email) => tidyLine(email).toLowerCase(),
  password: tidyPassword,
  currentPassword: tidyPassword,
  code: tidyCode,
  currentCode: tidyCode,
  displayName: tidyLine,
};

// Normalising a long run of accents takes seconds. Such text stays as it is, and fails for its length.
const LONGEST_TO_TIDY = 1000;

const isShortText = (value) => typeof value === 'string' && value.length <= LONGEST_TO_TIDY;

export const tidyAccountFields = (fields) =>
  Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [
      name,
      isShortText(value) && Object.hasOwn(TIDY_ACCOUNT_FIELD, name)
        ? TIDY_ACCOUNT_FIELD[name](value)
        : value,
    ]),
  );
