import { daysBetween } from '@selfcare/planner';
import {
  changesToBackdate,
  changesToCreate,
  changesToEdit,
  isLive,
  routineIdOf,
  toInstant,
  updatedMs,
} from '@selfcare/records';
import mapValues from 'lodash/mapValues.js';
import { dayAndMonth } from '../../text/dates.js';
import { selectAllOf, selectChange } from '../selectors/records.js';
import { serverNow } from '../serverClock.js';
import { readClock } from '../slices/clock.js';
import { changesQueued } from '../slices/outbox.js';

/** Something that the app does not let the person do; its message says why. */
export class NotAllowed extends Error {}

/** Time zones can put a device this many days from the server. Any further, its date is wrong. */
export const DATE_TOLERANCE_DAYS = 2;

/** As a field's value, this stands for the time of the write. */
export const NOW = Symbol('now');

const withTime = (values, { at }) => mapValues(values, (value) => (value === NOW ? at : value));

// The writes that `commit` takes. With a `firstDay`, the days before it stay as they were.

export const create = (type, record, firstDay) => ({
  type,
  identity: record,
  firstDay,
  toChanges: (_, timing) => changesToCreate(type, withTime(record, timing), timing),
});

export const update = (type, identity, values, firstDay) => ({
  type,
  identity,
  values,
  firstDay,
  toChanges: (held, timing) => changesToEdit(held, withTime(values, timing), timing),
});

export const remove = (type, identity, firstDay) =>
  update(type, identity, { deletedAt: NOW }, firstDay);

/** Changes the day from which a record has been there. */
export const backdate = (type, identity, firstDay) => ({
  type,
  identity,
  firstDay,
  toChanges: changesToBackdate,
});

/** Whether the routine, or without one any record, has a day that the device has yet to reach. */
function hasLaterDays(state, routineId) {
  const { serverDate } = state.sync.checkpoint;
  const isLater = (date) =>
    date <= serverDate && daysBetween(state.clock.date, date) > DATE_TOLERANCE_DAYS;
  return Object.entries({ routine: 'startDate', edit: 'firstDay', completion: 'date' }).some(
    ([type, field]) =>
      selectAllOf(state, type)
        .filter((record) => !routineId || routineIdOf(type, record) === routineId)
        .some((record) => isLive(record) && isLater(record[field])),
  );
}

/** An edit "from today" on a device that is a year behind would rewrite that year. */
function checkDeviceDate(state, writes) {
  const [today, { serverDate }] = [state.clock.date, state.sync.checkpoint];
  if (daysBetween(today, serverDate) <= DATE_TOLERANCE_DAYS) return;
  const rewritesDays = ({ type, identity, firstDay }) =>
    firstDay && hasLaterDays(state, routineIdOf(type, identity));
  if (writes.some(rewritesDays)) {
    throw new NotAllowed(
      `This device says that today is ${dayAndMonth(today, serverDate)}, which has passed. Correct its date, then try again.`,
    );
  }
}

/**
 * Puts writes in the outbox, all with one stamp: the time now or, if that is later, just after the
 * last write of their records and of the records in `after`.
 */
export const commit =
  (writes, { after = [] } = {}) =>
  (dispatch, getState, { services }) => {
    dispatch(readClock());
    const state = getState();
    checkDeviceDate(state, writes);
    const held = writes.map(
      (write) => write.held ?? selectChange(state, write.type, write.identity),
    );
    const stamp = [...held.map((change) => change?.record), ...after]
      .filter(Boolean)
      .reduce(
        (ms, record) => Math.max(ms, updatedMs(record) + 1),
        serverNow(state, services.clock),
      );
    const changes = writes.flatMap(({ toChanges, firstDay }, index) =>
      toChanges(held[index], { at: toInstant(stamp), firstDay }),
    );
    if (changes.length > 0) dispatch(changesQueued(changes));
  };

/** Commits creations, updates and removals, and returns the thunk that takes them back. */
export const commitWithUndo = (writes) => (dispatch, getState) => {
  const undos = writes.map(({ type, identity, values, firstDay }) => {
    const before = selectChange(getState(), type, identity)?.record;
    if (!isLive(before)) return remove(type, identity, firstDay);
    if (!values) return create(type, before, firstDay);
    return update(
      type,
      identity,
      mapValues(values, (_, field) => before[field] ?? null),
      firstDay,
    );
  });
  dispatch(commit(writes));
  return commit(undos);
};
