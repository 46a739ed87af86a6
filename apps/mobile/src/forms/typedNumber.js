import { tidyDigits } from '@selfcare/records';

/** Typed digits as a number. Anything else stays text, for the schema to name. */
export function typedNumber(text) {
  const digits = tidyDigits(text);
  return /^\d{1,6}$/.test(digits) ? Number(digits) : text;
}
