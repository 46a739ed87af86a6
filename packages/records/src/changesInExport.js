import { nameOf } from './identity.js';

/** The changes that an export holds. */
export const changesInExport = ({ records, stamps }) =>
  Object.entries(records).flatMap(([type, list]) =>
    list.map(({ userId, ...record }) => {
      const own = stamps[nameOf(type, record)];
      return { type, record, ...(own && { stamps: own }) };
    }),
  );
