import { effectiveSchedule, effectiveSlot } from '@selfcare/planner';
import { movesFor } from '../../forms/exceptions.js';
import { doneAt, instantOnDay } from '../../forms/timesDone.js';
import { selectAdditions, selectIsDone, selectTimesDone } from '../selectors/checks.js';
import { selectAreDaysLoaded } from '../selectors/days.js';
import { selectClockSettings } from '../selectors/plan.js';
import { selectLive, selectRecord } from '../selectors/records.js';
import { readClock } from '../slices/clock.js';
import { commitWithUndo, create, NotAllowed, remove, update } from './commit.js';
import { moveWrites } from './moves.js';

// Each of these returns the thunk that undoes it.

/**
 * Makes a thunk of `writesFor(state, { timeDone, newId })`, for a day that is loaded. `timeDone` is
 * the given `time` of day or, without one, now.
 */
const onDay =
  ({ date, time, slot }, writesFor) =>
  (dispatch, getState, { services: { clock, newId } }) => {
    if (date > dispatch(readClock())) throw new NotAllowed("Future steps can't be checked.");
    const state = getState();
    if (!selectAreDaysLoaded(state, { from: date, to: date })) {
      throw new NotAllowed('This day is still loading.');
    }
    const settings = selectClockSettings(state);
    const ms = time ? instantOnDay({ date, time, slot }, settings) : clock.now();
    if (ms > clock.now()) throw new NotAllowed('That time has not come yet.');
    const timeDone = doneAt(ms, settings.timeZone);
    return dispatch(commitWithUndo(writesFor(state, { timeDone, newId })));
  };

const newTime = (type, { stepId, routineId, date }, { timeDone, newId }) =>
  create(type, { id: newId(), stepId, routineId, date, ...timeDone });

/** A step's check on a day and its added times, as `[type, record]`. */
const recordsOf = (state, stepAndDay) =>
  [
    ['completion', selectLive(state, 'completion', stepAndDay)],
    ...selectAdditions(state, stepAndDay).map((record) => ['addition', record]),
  ].filter(([, record]) => record);

export const toggleDone = (stepAndDay) =>
  onDay(stepAndDay, (state, now) =>
    selectIsDone(state, stepAndDay)
      ? recordsOf(state, stepAndDay).map((each) => remove(...each))
      : [newTime('completion', stepAndDay, now)],
  );

export const checkAll = (entries, date) =>
  onDay({ date }, (state, now) =>
    entries
      .map(({ stepId, routineId }) => ({ stepId, routineId, date }))
      .filter((stepAndDay) => !selectIsDone(state, stepAndDay))
      .map((stepAndDay) => newTime('completion', stepAndDay, now)),
  );

/**
 * Checks steps, each `{ stepId, date }` on a loaded day, at the instant of a tap on their reminder.
 * After a flight west, such a day can be the device's tomorrow.
 */
export const checkFromReminder =
  (steps, at) =>
  (dispatch, getState, { services: { newId } }) => {
    const state = getState();
    const timeDone = doneAt(at, state.clock.timeZone);
    const writes = steps.flatMap(({ stepId, date }) => {
      const step = selectRecord(state, 'step', { id: stepId });
      if (!step || step.purged || selectIsDone(state, { stepId, date })) return [];
      return newTime(
        'completion',
        { stepId, routineId: step.routineId, date },
        { timeDone, newId },
      );
    });
    return dispatch(commitWithUndo(writes));
  };

/**
 * Notes that a step was done on a day, for the first time or once more. `standsFor` is the planned
 * `{ entry, date }` that it takes the place of, if any.
 */
export const addTime = ({ routine, step }, { date, time, standsFor }) =>
  onDay({ date, time, slot: effectiveSlot(routine, step) }, (state, then) => {
    const stepAndDay = { stepId: step.id, routineId: routine.id, date };
    const isAdded =
      selectIsDone(state, stepAndDay) || effectiveSchedule(routine, step).kind === 'asNeeded';
    // Another stage of its ramp is skipped, or the day would list both.
    const to = standsFor?.entry.stepId === step.id ? date : null;
    return [
      ...(standsFor ? moveWrites(movesFor(standsFor.entry, standsFor.date, to)) : []),
      ...(selectLive(state, 'completion', stepAndDay)
        ? []
        : [newTime('completion', stepAndDay, then)]),
      ...(isAdded ? [newTime('addition', stepAndDay, then)] : []),
    ];
  });

const recordsOfTime = (state, done) =>
  recordsOf(state, done).filter(([, record]) => record.completedAt === done.completedAt);

/** `done` is one of the records that selectTimesDone gives. */
export const changeTime = (done, { time, slot }) =>
  onDay({ date: done.date, time, slot }, (state, { timeDone }) =>
    recordsOfTime(state, done).map(([type, record]) => update(type, record, timeDone)),
  );

/** The step stays checked, at one of its other times if it has any. */
export const removeTime = (done) =>
  onDay(done, (state) => {
    const other = selectTimesDone(state, done).find((each) => each !== done);
    return recordsOfTime(state, done).map(([type, record]) =>
      type === 'completion' && other
        ? update(type, record, { completedAt: other.completedAt, utcOffset: other.utcOffset })
        : remove(type, record),
    );
  });
