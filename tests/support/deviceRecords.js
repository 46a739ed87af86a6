import { RECORD_ORDER } from '@selfcare/records';

/** `{ 'type/key': record }` of the confirmed records in a device's storage, read as plain text. */
export function deviceRecords({ values }) {
  return Object.fromEntries(
    [...values].flatMap(([name, text]) => {
      const type = name.split('/')[2];
      if (!RECORD_ORDER.includes(type)) return [];
      return Object.entries(JSON.parse(text)).map(([key, record]) => [`${type}/${key}`, record]);
    }),
  );
}
