import { addDays, stagesOf } from '@selfcare/planner';
import { monthOf } from '@selfcare/planner/months';
import { THE_START } from '@selfcare/records';
import orderBy from 'lodash/orderBy.js';
import { selectAllOf, selectRecord } from '../selectors/records.js';
import {
  ALL_DAYS,
  readDoneDays,
  readFirstDay,
  reading,
  readLastDay,
  readTimelines,
  readTimesDone,
} from './reads.js';
import { joined, stretchOn } from './timeline.js';

/** To the person, the stages of a step that builds up are one step. */
function stepsOf(state, id) {
  const step = selectRecord(state, 'step', { id });
  const ofRoutine = selectAllOf(state, 'step').filter((each) => each.routineId === step.routineId);
  return step.rampId ? stagesOf(ofRoutine, step.rampId) : [step];
}

/**
 * Resolves to a step's `firstDay`, `lastDay` and `timeline`; to a `month` and its `daysOfMonth`; and to
 * the last `count` days `done` by that month's end, newest first. The month is that of the day
 * `around`, or else of the last time.
 */
export const readStepHistory = (stepId, { around, count }) =>
  reading(async (disk, state) => {
    const steps = stepsOf(state, stepId);
    const spansIn = (range) => steps.map(({ id }) => ({ stepId: id, ...range }));
    const [timelines, firstDay, lastDay] = await Promise.all([
      readTimelines(disk, state, steps),
      readFirstDay(disk, state, spansIn(ALL_DAYS)),
      readLastDay(disk, state, spansIn(ALL_DAYS)),
    ]);
    const month = monthOf(around ?? lastDay ?? state.clock.date);
    async function readDone(range) {
      const ofSteps = spansIn(range).map(async (span, index) =>
        (await readTimesDone(disk, state, span)).map((day) => ({
          ...stretchOn(timelines[index], day.date),
          ...day,
        })),
      );
      return (await Promise.all(ofSteps)).flat();
    }

    const done = await readDone(month);
    if (done.length < count && firstDay < month.from) {
      const before = { from: THE_START, to: addDays(month.from, -1) };
      const edge = { count: count - done.length, backwards: true };
      const [from] = await readDoneDays(disk, state, spansIn(before), edge);
      done.push(...(await readDone({ ...before, from })));
    }
    const listed = orderBy(done, 'date', 'desc').slice(0, count);
    return {
      firstDay,
      lastDay,
      timeline: joined(timelines),
      month,
      daysOfMonth: done.map(({ date }) => date).filter((date) => date >= month.from),
      done: listed,
      hasEarlier: firstDay < listed.at(-1)?.date,
    };
  });
