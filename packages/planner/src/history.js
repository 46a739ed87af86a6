import { recordKey, supersedes } from '@selfcare/records';
import groupBy from 'lodash/groupBy.js';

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
 * The start date is always the current one: moving it reaches back. If it has been moved to an
 * earlier day since, `formerStart` is what it was.
 */
const stateIn = ({ state }, { startDate }) => ({
  ...state,
  startDate,
  formerStart: state.startDate > startDate ? state.startDate : undefined,
});

/** Whether a record may have been other than it is, on `from` or since. */
export const differedSince = (from) => (record) => record.addedOn > from || record.changedOn > from;

/**
 * Makes `(type, record)`, which gives `{ dates, on }`: the dates on which the record may have
 * changed, and `on(date)`, the record as it stood at the end of that day or null if it was not there
 * yet. `on` is asked in the order of dates, and gives the same object while nothing has changed.
 */
export function historyReader(allVersions, today) {
  const byKey = groupBy(allVersions, (version) => version.key);
  return (type, record) => {
    const versions = (byKey[recordKey(type, record)] ?? []).filter(
      (version) => version.of === type && !version.deletedAt,
    );
    let asked = '';
    let found, state;
    function on(date) {
      if (date >= today) return record;
      if (record.addedOn > date && !record.startDate) return null;
      if (!changedAfter(record, date)) return record;
      const before = found;
      versions.forEach((version) => {
        if (version.date > asked && version.date <= date && outranks(version, found))
          found = version;
      });
      asked = date;
      if (found !== before) state = stateIn(found, record);
      return state ?? record;
    }
    return { dates: [record.addedOn, record.changedOn, ...versions.map(({ date }) => date)], on };
  };
}
