// Reads of the past, straight from the device and merged with the outbox. Nothing of it stays in
// the store, so looking back over years leaves Today as light as it was.
//
// A span, `{ stepId, from, to }`, is some days of one step.
import { LAST_DATE } from '@selfcare/planner';
import { isLive, THE_START } from '@selfcare/records';
import groupBy from 'lodash/groupBy.js';
import memoize from 'lodash/memoize.js';
import { readLiveStored } from '../device/lastDone.js';
import { CHECK_TYPES, timesInOrder } from '../selectors/checks.js';
import { notesByDate, textOf } from '../selectors/dayNotes.js';
import { selectPlannedTags } from '../selectors/plan.js';
import { overlaid, selectQueued, selectRecord } from '../selectors/records.js';
import { pastOf, timelineOf } from './timeline.js';

export const ALL_DAYS = { from: THE_START, to: LAST_DATE };

/** Makes a thunk of `read(disk, state)`, which no sync comes in the middle of. */
export const reading =
  (read) =>
  (_, getState, { account: { disk } }) =>
    disk.oneAtATime(() => read(disk, getState()));

function asShown(state, type, stored, isWanted) {
  const queued = selectQueued(state, type).filter(({ record }) => isWanted(record));
  const records =
    queued.length > 0
      ? Object.values(overlaid(stored, queued))
      : stored.map(({ record }) => record);
  return records.filter(isLive);
}

export const isWithin = ({ from, to }, date) => date >= from && date <= to;

const namesIn = (prefix, { from, to }) => ({ from: prefix + from, to: `${prefix}${to}\uffff` });

/** With a `count`, it reads only that many from the span's start or, `backwards`, from its end. */
async function readSpan(disk, state, type, span, edge) {
  const names = namesIn(`${type}/${span.stepId}/`, span);
  const stored = await (edge
    ? readLiveStored(disk, state, { ...names, ...edge })
    : disk.readBetween(names));
  const isWanted = ({ stepId, date }) => stepId === span.stepId && isWithin(span, date);
  return asShown(state, type, stored, isWanted);
}

/** Resolves to the days in the spans on which their steps were done, oldest first. */
export async function readDoneDays(disk, state, spans, edge) {
  const found = await Promise.all(
    spans.flatMap((span) => CHECK_TYPES.map((type) => readSpan(disk, state, type, span, edge))),
  );
  const days = [...new Set(found.flat().map(({ date }) => date))].sort();
  if (!edge) return days;
  return edge.backwards ? days.slice(-edge.count) : days.slice(0, edge.count);
}

export const readFirstDay = async (disk, state, spans) =>
  (await readDoneDays(disk, state, spans, { count: 1 }))[0];

export const readLastDay = async (disk, state, spans) =>
  (await readDoneDays(disk, state, spans, { count: 1, backwards: true }))[0];

/** Resolves to `{ date, times }` for each day on which a step was done, with a record a time. */
export async function readTimesDone(disk, state, span) {
  const [checks, additions] = await Promise.all(
    CHECK_TYPES.map((type) => readSpan(disk, state, type, span)),
  );
  const checkOn = new Map(checks.map((check) => [check.date, check]));
  const addedOn = groupBy(additions, 'date');
  return [...new Set([...checkOn.keys(), ...Object.keys(addedOn)])].map((date) => ({
    date,
    times: addedOn[date] ? timesInOrder(checkOn.get(date), addedOn[date]) : [checkOn.get(date)],
  }));
}

/** Resolves to the timeline of each of these steps. */
export function readTimelines(disk, state, steps) {
  const tagsOf = groupBy(selectPlannedTags(state), 'stepId');
  // The key of a tag starts with its step's, so this finds the edits of both.
  const readEdits = async (id) =>
    asShown(state, 'edit', await disk.readStarting(`edit/${id}/`), ({ key }) => key.startsWith(id));
  const readRoutine = memoize(async (id) =>
    pastOf(selectRecord(state, 'routine', { id }), await readEdits(id)),
  );
  return Promise.all(
    steps.map(async (step) => {
      const [edits, ofRoutine] = await Promise.all([
        readEdits(step.id),
        readRoutine(step.routineId),
      ]);
      return timelineOf({ step, tags: tagsOf[step.id] ?? [], edits, ofRoutine });
    }),
  );
}

/** Resolves to `{ date, text }` for each day in a range that has a note, newest first. */
export async function readNotes(disk, state, range) {
  const stored = await disk.readBetween(namesIn('dayNote/', range));
  const byDate = notesByDate(
    asShown(state, 'dayNote', stored, ({ date }) => isWithin(range, date)),
  );
  return Object.keys(byDate)
    .sort()
    .reverse()
    .map((date) => ({ date, text: textOf(byDate[date]) }));
}

export const readAllNotes = () => reading((disk, state) => readNotes(disk, state, ALL_DAYS));

/** Whether the server has more that this device has yet to fetch. */
export const selectIsHistoryComing = ({ sync }) =>
  !sync.checkpoint.hasHistory || Boolean(sync.download);
