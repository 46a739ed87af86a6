/** Problems as `{ [field]: its first message }`. */
export const byField = (problems) =>
  Object.fromEntries([...problems].reverse().map(({ field, message }) => [field, message]));

export const hasErrors = (errors) => Object.keys(errors).length > 0;

/** The errors of a nested object, such as a schedule, by its own fields. */
export const errorsWithin = (errors, name) =>
  Object.fromEntries(
    Object.entries(errors)
      .filter(([field]) => field.startsWith(`${name}.`))
      .map(([field, message]) => [field.slice(name.length + 1), message]),
  );
