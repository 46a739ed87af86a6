import { isLive, recordKey, supersedes } from '@selfcare/records';
import { groupBy } from './groups.js';

/** The date of the version that holds a record as it was before its first change. */
export const FIRST_VERSION_DATE = '1900-01-01';

/** Whether planning `date` needs this record's versions. */
export const changedAfter = ({ changedOn }, date) => changedOn > date;

// The last write, not the latest date: after a journey west, a later edit has an earlier date.
const outranks = (version, other) =>
  !other ||
  other.date === FIRST_VERSION_DATE ||
  (version.date !== FIRST_VERSION_DATE && supersedes(version, other));

/**
 * Makes `(type, record, date)`, which gives the record as it stood at the end of that day, or
 * null if it was not there yet. The start date is always the current one: moving it reaches back.
 * If it has been moved to an earlier day since, `formerStart` is what it was.
 */
export function historyReader(versions) {
  let byKey;
  return (type, record, date) => {
    if (record.addedOn > date && !record.startDate) return null;
    if (!changedAfter(record, date)) return record;
    byKey ??= groupBy(versions.filter(isLive), ({ key }) => key);
    let found = null;
    for (const version of byKey.get(recordKey(type, record)) ?? []) {
      if (version.of === type && version.date <= date && outranks(version, found)) found = version;
    }
    if (!found) return record;
    const { startDate } = record;
    const formerStart = found.state.startDate > startDate ? found.state.startDate : undefined;
    return { ...found.state, startDate, formerStart };
  };
}
