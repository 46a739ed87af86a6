export const plural = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

export function ordinal(number) {
  const isTeen = Math.floor(number / 10) % 10 === 1;
  return `${number}${(!isTeen && { 1: 'st', 2: 'nd', 3: 'rd' }[number % 10]) || 'th'}`;
}

export const listed = (words) =>
  words.length < 2 ? words.join('') : `${words.slice(0, -1).join(', ')} and ${words.at(-1)}`;

/** The parts that are there, on one line. */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

export const unbroken = (text) => text.replaceAll(' ', '\u00a0');

export const capitalized = (text) => text.charAt(0).toUpperCase() + text.slice(1);

export const lowerFirst = (text) => text.charAt(0).toLowerCase() + text.slice(1);
