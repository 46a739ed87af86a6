const KEY_OF = {
  routine: ({ id }) => id,
  step: ({ id }) => id,
  product: ({ id }) => id,
  stepProduct: ({ stepId, productId }) => `${stepId}/${productId}`,
  completion: ({ stepId, date }) => `${stepId}/${date}`,
  cycleSettings: () => 'only',
  cycleErasure: () => 'only',
  period: ({ start }) => start,
  version: ({ of, key, date }) => `${of}/${key}/${date}`,
};

/** What identifies a record among one person's records of its type. */
export const recordKey = (type, record) => KEY_OF[type](record);

/** The routine that a record is purged with, if it names one. */
export const routineIdOf = (type, record) =>
  (type === 'routine' ? record.id : record.routineId) ?? null;

export const isLive = (record) => Boolean(record) && !record.deletedAt;
