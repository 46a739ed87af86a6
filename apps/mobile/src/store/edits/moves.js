import { addDays, daysBetween, entriesOf, nextPlannedDates, planDays } from '@selfcare/planner';
import { isLive } from '@selfcare/records';
import { movesFor, patternMovedBy, stageIdsOf } from '../../forms/exceptions.js';
import { loadDays } from '../device/loadDays.js';
import { selectIsDone } from '../selectors/checks.js';
import { selectPlanInput } from '../selectors/plan.js';
import { selectAllOf, selectWholeRoutine } from '../selectors/records.js';
import { commitWithUndo, create, remove, update } from './commit.js';

// How far back an open step is looked for, when it has no next time to be nearer than.
const LOOK_BACK_DAYS = 31;

export const moveWrites = ({ put, dropped = [] }) => [
  ...dropped.map((move) => remove('move', move)),
  ...put.map((move) => create('move', move)),
];

const patternWrites = (updates, date) =>
  updates.map(({ type, record, values }) => update(type, record, values, addDays(date, 1)));

// Each of the next four returns the thunk that undoes it.

/** Takes a planned entry off its day: to another or, with `to` null, as a skip. */
export const moveStep = (entry, date, to) => commitWithUndo(moveWrites(movesFor(entry, date, to)));

/** `rest` is what forms/exceptions.js makes of resting on that day. */
export const restStep = (rest, date) =>
  commitWithUndo([...moveWrites(rest), ...patternWrites(rest.updates, date)]);

export const bringBack = (move) => commitWithUndo([remove('move', move)]);

/** Brings back all that rested with this move, and puts the pattern back where it was. */
export const endRest =
  ({ restOf, routineId, date }) =>
  (dispatch, getState) => {
    const dropped = selectAllOf(getState(), 'move').filter(
      (move) => isLive(move) && move.restOf === restOf && move.date === date,
    );
    const updates = patternMovedBy(-1, selectWholeRoutine(getState(), routineId), restOf);
    return dispatch(
      commitWithUndo([...moveWrites({ put: [], dropped }), ...patternWrites(updates, date)]),
    );
  };

/**
 * Resolves to the step's time just before `date` or just after it, whichever is nearer and still
 * open, as `{ entry, date }`; or to undefined.
 */
export const findNearestOpen = (step, date) => async (dispatch, getState) => {
  const load = (day) => dispatch(loadDays({ from: day, to: day }));
  const inputNow = () => {
    const input = selectPlanInput(getState());
    return { ...input, routines: input.routines.filter(({ id }) => id === step.routineId) };
  };
  const stepIds = stageIdsOf(step, inputNow());
  const timesBetweenDays = (from, to) =>
    planDays(inputNow(), from, to).flatMap((day) =>
      entriesOf(day)
        .filter(({ stepId, isWaiting }) => stepIds.includes(stepId) && !isWaiting)
        .map((entry) => ({ entry, date: day.date })),
    );

  const [next] = nextPlannedDates(inputNow(), addDays(date, 1), { stepIds });
  const from = addDays(date, -Math.max(LOOK_BACK_DAYS, next ? daysBetween(date, next) : 0));
  await load(from);
  const around = [
    ...timesBetweenDays(from, addDays(date, -1)).slice(-1),
    ...(next ? timesBetweenDays(next, next) : []),
  ];
  await Promise.all(around.map((each) => load(each.date)));
  const distance = (each) => Math.abs(daysBetween(each.date, date));
  return around
    .filter((each) => !selectIsDone(getState(), { stepId: each.entry.stepId, date: each.date }))
    .sort((a, b) => distance(a) - distance(b))[0];
};
