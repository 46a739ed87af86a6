import { LIMITS } from '@selfcare/records';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

const SUFFIX = ' (copy)';

/** "<name> (copy)", shortened to fit the limit between whole characters as a person sees them. */
export function copyName(name) {
  let room = LIMITS.routineName - SUFFIX.length;
  const kept = [...splitGraphemes(name)].filter((grapheme) => (room -= [...grapheme].length) >= 0);
  return kept.join('').trimEnd() + SUFFIX;
}
