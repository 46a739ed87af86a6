/** Passes on a stored object. Anything else is unreadable, and must not be taken for empty. */
export function storedObject(value) {
  if (value === null || typeof value !== 'object' || Array.isArray(value)) {
    throw new TypeError('The stored data is damaged.');
  }
  return value;
}
