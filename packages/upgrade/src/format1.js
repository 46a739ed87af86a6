// How release 1.0.0 read the past. A `version` record held a whole copy of a routine, step or tag
// as it stood at the end of a day. The record's `addedOn` was its first day, and its `changedOn` the
// day from which it needed no version.
import { addDays, daysBetween } from '@selfcare/planner';
import { isLive, nameOf, THE_START, toInstant, updatedMs } from '@selfcare/records';
import groupBy from 'lodash/groupBy.js';
import isEqual from 'lodash/isEqual.js';
import maxBy from 'lodash/maxBy.js';
import { latestStart } from './cycle.js';

export const withoutFormat1Fields = ({ addedOn, changedOn, expectedStarts, ...record }) => record;

export const format1NameOf = (type, record) =>
  type === 'version' ? [type, record.of, record.key, record.date].join('/') : nameOf(type, record);

/** `{ state, formerStart }` of a record on a day. `state` is null before it was added. */
function stood(record, versions, date) {
  if (record.addedOn > date && !record.startDate) return { state: null };
  const begun = record.changedOn > date ? versions.filter((each) => each.date <= date) : [];
  const version = maxBy(begun, (each) => (each.date === THE_START ? 0 : updatedMs(each)));
  if (!version) return { state: record };
  const { startDate, ...state } = version.state;
  return {
    // A changed start date applied to earlier days too.
    state: { ...state, startDate: record.startDate, updatedAt: version.updatedAt },
    formerStart: startDate > record.startDate ? startDate : undefined,
  };
}

/** A pattern that began on a former start also filled the days that an earlier start added. */
function reachingBack(schedule, { formerStart, start, takesTurns }) {
  if (schedule?.kind !== 'everyNDays' || !formerStart) return schedule;
  const { anchorDate, intervalDays } = schedule;
  const offset = daysBetween(formerStart, anchorDate);
  if (offset < 0 || offset >= (takesTurns ? intervalDays : 1)) return schedule;
  const rounds = Math.ceil(daysBetween(start, formerStart) / intervalDays);
  return { ...schedule, anchorDate: addDays(anchorDate, -rounds * intervalDays) };
}

function routineOn({ record, versions }, date) {
  const { state, formerStart } = stood(record, versions, date);
  const reach = { formerStart, start: record.startDate };
  return state && { ...state, defaultSchedule: reachingBack(state.defaultSchedule, reach) };
}

function stepOn({ record, versions, routine }, date) {
  const { state, formerStart } = stood(record, versions, date);
  const ofRoutine = routine && stood(routine.record, routine.versions, date);
  if (!state || !ofRoutine?.state) return state;
  const reach = formerStart
    ? { formerStart, start: record.startDate }
    : { formerStart: ofRoutine.formerStart, start: routine.record.startDate };
  const schedule = state.scheduleOverride ?? ofRoutine.state.defaultSchedule;
  const shown = reachingBack(schedule, { ...reach, takesTurns: state.takesTurns });
  const unchanged = state.scheduleOverride ?? routineOn(routine, date).defaultSchedule;
  return isEqual(shown, unchanged) ? state : { ...state, scheduleOverride: shown };
}

// A tag that had outlived its product was shown on no day.
const tagOn = ({ record, versions, product }, date) =>
  isLive(record) && product?.record.deletedAt
    ? { ...record, deletedAt: product.record.deletedAt }
    : stood(record, versions, date).state;

const anyOn = ({ record, versions }, date) => stood(record, versions, date).state;

// With no period logged, every routine showed, as it does now only with tracking off.
function settingsOn(subject, date) {
  const state = anyOn(subject, date);
  return state && !subject.hasPeriod ? { ...state, enabled: false } : state;
}

const READERS = { routine: routineOn, step: stepOn, stepProduct: tagOn, cycleSettings: settingsOn };

/** A record on the days before it was added: there, but with nothing to show. */
function notThereYet(type, first) {
  const updatedAt = toInstant(updatedMs(first) - 1);
  const off = { routine: { isActive: false }, cycleSettings: { enabled: false } }[type];
  return { ...first, ...(off ?? { deletedAt: updatedAt }), updatedAt };
}

/**
 * Returns a function that lists what 1.0.0 showed of a change's record as `{ firstDay, state }`,
 * oldest first. `byName` is a Map of the account's changes.
 */
export function stagesReader(byName) {
  const versions = [...byName.values()]
    .filter(({ type, record }) => type === 'version' && isLive(record))
    .map(({ record }) => record);
  const versionsByName = groupBy(versions, ({ of, key }) => `${of}/${key}`);
  function find(type, identity) {
    const name = nameOf(type, identity);
    return byName.has(name) ? { ...byName.get(name), versions: versionsByName[name] ?? [] } : null;
  }
  const datesOf = (found) =>
    found
      ? [found.record.addedOn, found.record.changedOn, ...found.versions.map(({ date }) => date)]
      : [];

  return ({ type, record }) => {
    const subject = {
      ...find(type, record),
      routine: type === 'step' ? find('routine', { id: record.routineId }) : null,
      product: find('product', { id: record.productId }),
      hasPeriod: type === 'cycleSettings' && Boolean(latestStart(byName)),
    };
    const dates = [THE_START, ...datesOf(subject), ...datesOf(subject.routine)].filter(Boolean);
    const days = [...new Set(dates)].sort();
    const states = days.map((date) => (READERS[type] ?? anyOn)(subject, date));
    return days.map((firstDay, index) => ({
      firstDay,
      state: withoutFormat1Fields(states[index] ?? notThereYet(type, states.find(Boolean))),
    }));
  };
}
