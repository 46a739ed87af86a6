import { findProblems } from '@selfcare/validation/app';

const ANY_STAMP = '2000-01-01T00:00:00.000Z';

/** Problems as `{ [field]: its first message }`. */
export const byField = (problems) =>
  Object.fromEntries([...problems].reverse().map(({ field, message }) => [field, message]));

/** What the server would say of a record that is not stamped yet, by field. */
export const recordErrors = (type, record) =>
  byField(findProblems(type, { ...record, updatedAt: ANY_STAMP }));

export const hasErrors = (errors) => Object.keys(errors).length > 0;

/** The errors of a nested object, such as a schedule, by its own fields. */
export const errorsWithin = (errors, name) =>
  Object.fromEntries(
    Object.entries(errors)
      .filter(([field]) => field.startsWith(`${name}.`))
      .map(([field, message]) => [field.slice(name.length + 1), message]),
  );
