const KEY_OF = {
  cycleErasure: () => 'only',
  routine: ({ id }) => id,
  step: ({ id }) => id,
  product: ({ id }) => id,
  stepProduct: ({ stepId, productId }) => `${stepId}/${productId}`,
  period: ({ start }) => start,
  cycleSettings: () => 'only',
  version: ({ of, key, date }) => `${of}/${key}/${date}`,
  completion: ({ stepId, date }) => `${stepId}/${date}`,
};

/** The record types, each before those that refer to it. */
export const RECORD_ORDER = Object.keys(KEY_OF);

/** What identifies a record among one person's records of its type. */
export const recordKey = (type, record) => KEY_OF[type](record);

/** The routine that a record is purged with, if it names one. */
export const routineIdOf = (type, record) =>
  (type === 'routine' ? record.id : record.routineId) ?? null;

export const isLive = (record) => Boolean(record) && !record.deletedAt;
