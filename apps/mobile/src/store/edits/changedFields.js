const isUnset = (value) => value == null || value === false || value.length === 0;

const isSame = (a, b) => (isUnset(a) && isUnset(b)) || JSON.stringify(a) === JSON.stringify(b);

/** The fields of `edited` that differ from `original`; absent, null, false and empty are alike. */
export const changedFields = (original, edited) =>
  Object.fromEntries(
    Object.entries(edited).filter(([name, value]) => !isSame(original[name], value)),
  );

export const hasFields = (fields) => Object.keys(fields).length > 0;

export const isDraftEdited = ({ original, routine, steps }) =>
  hasFields(changedFields(original.routine, routine)) ||
  hasFields(changedFields(original, { steps }));
