// The storage service keeps rows of `{ key, value, day? }`, where `value` is JSON text.

export const rowOf = (key, value) => ({ key, value: JSON.stringify(value) });

export const exactly = (key) => ({ from: key, to: key });

export const startingWith = (prefix) => ({ from: prefix, to: `${prefix}\uffff` });

export const isDamage = (error) => error.name === 'SyntaxError';

/** Passes on a stored object. Anything else is damage, and must not be taken for empty. */
export function storedObject(value) {
  if (value === null || typeof value !== 'object' || Array.isArray(value)) {
    throw new SyntaxError('The stored data is damaged.');
  }
  return value;
}

export function storedChange(change) {
  storedObject(change?.type && change.record);
  return change;
}

export const valueIn = (row) => storedObject(JSON.parse(row.value));

/** Resolves to the object under a key, or to undefined if none was ever written. */
export async function readValue(storage, key) {
  const [row] = await storage.get([key]);
  return row && valueIn(row);
}
