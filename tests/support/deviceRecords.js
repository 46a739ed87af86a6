import { nameOf } from '@selfcare/records';

/** `{ 'type/key': record }`, each record with its `stamps` if it has any. */
export const byName = (changes) =>
  Object.fromEntries(
    changes.map(({ type, record, stamps }) => [nameOf(type, record), { ...record, stamps }]),
  );

/** The confirmed records in a device's storage, read as plain text. */
export const deviceRecords = ({ rows }) =>
  byName(
    [...rows.values()]
      .filter(({ key }) => key.split('/')[2] === 'record')
      .map(({ value }) => JSON.parse(value)),
  );
