/** Deletes all but the `most` newest of the query's rows. `key` and `time` name two columns. */
export const keepNewest = (rows, most, { key, time }) =>
  rows.clone().whereNotIn(key, rows.clone().select(key).orderBy(time, 'desc').limit(most)).delete();
