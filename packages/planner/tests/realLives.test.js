// Any mix of schedules, options, checks, skips, moves and a pause.
import fc from 'fast-check';
import uniqBy from 'lodash/uniqBy.js';
import { addDays, datesFrom, entriesOf, nextPlannedDates, planDays } from '../src/index.js';
import { between, maybe, SEEDED } from './support/arbitraries.js';
import { DAILY, every, onWeekdays, routineOf, stepIdsIn, stepsOf } from './support/build.js';
import { slowPlan } from './support/slowPlan.js';

const FIRST = '2027-03-01';
const DAYS = 50;
const LAST = addDays(FIRST, DAYS - 1);
const IDS = ['A', 'B', 'C'];

const dateUpTo = (days) => between(0, days).map((offset) => addDays(FIRST, offset));

const interval = fc.oneof(
  fc.tuple(between(2, 9), dateUpTo(12)).map(([days, anchor]) => every(days, anchor)),
  fc.record({
    kind: fc.constant('everyNWeeks'),
    intervalWeeks: between(1, 2),
    anchorDate: dateUpTo(12),
  }),
  fc.record({
    kind: fc.constant('monthly'),
    intervalMonths: fc.constant(1),
    anchorDate: dateUpTo(12),
  }),
);
const withOption = (name) => (schedule) => ({ ...schedule, [name]: true });
const schedule = fc.oneof(
  fc.constantFrom(DAILY, onWeekdays(1, 4), { kind: 'asNeeded' }),
  interval,
  fc.oneof(interval, fc.constant(onWeekdays(0))).map(withOption('staysUntilDone')),
  interval.map(withOption('fromLastDone')),
);
const nthTime = between(2, 4).map((intervalTimes) => ({ kind: 'everyNthTime', intervalTimes }));

const stepReplacing = (...earlierIds) =>
  fc.record({
    scheduleOverride: fc.oneof(fc.constant(null), schedule, nthTime),
    insteadOf: fc.constantFrom(null, null, ...earlierIds),
    endDate: fc
      .option(dateUpTo(DAYS), { freq: 2 })
      .map((date) => (date > '2027-03-25' ? date : null)),
  });

const stepId = fc.constantFrom(...IDS);
const dayAndStep = ({ stepId: id, date }) => `${id}/${date}`;

const anyLife = fc
  .record({
    defaultSchedule: schedule,
    pause: maybe(fc.tuple(dateUpTo(DAYS), between(0, 8))),
    steps: fc.tuple(stepReplacing(), stepReplacing('A'), stepReplacing('A', 'B')),
    today: dateUpTo(35),
    checks: fc.array(fc.record({ stepId, date: dateUpTo(35) }), { maxLength: 14, size: 'max' }),
    moves: fc.array(fc.record({ stepId, date: dateUpTo(40), by: between(-4, 6) }), {
      maxLength: 10,
      size: 'max',
    }),
  })
  .map(({ defaultSchedule, pause, steps, today, checks, moves }) => ({
    routines: [
      routineOf({
        defaultSchedule,
        startDate: FIRST,
        pause: pause && { from: pause[0], to: addDays(...pause) },
      }),
    ],
    steps: stepsOf({ A: steps[0], B: steps[1], C: steps[2] }),
    today,
    completions: checks.filter(({ date }) => date <= today),
    moves: uniqBy(moves, dayAndStep)
      .map(({ by, ...move }) => ({
        ...move,
        to: by > 4 || by === 0 ? null : addDays(move.date, by),
      }))
      .filter(({ to }) => !(to < FIRST)),
  }));

const idsByDate = (days) =>
  Object.fromEntries(days.map((day) => [day.date, stepIdsIn(entriesOf(day))]));

const forAnyLife = (numRuns, check) =>
  fc.assert(fc.property(anyLife, check), { ...SEEDED, numRuns });

test('the planner agrees with a slow model that goes through each day afresh', () => {
  forAnyLife(600, (input) => {
    expect(idsByDate(planDays(input, FIRST, LAST))).toEqual(slowPlan(input, FIRST, LAST));
  });
});

test('a day alone, any range and the next dates all agree', () => {
  forAnyLife(200, (input) => {
    const whole = planDays(input, FIRST, LAST);
    const oneByOne = datesFrom(FIRST, DAYS).flatMap((date) => planDays(input, date, date));
    expect(oneByOne).toEqual(whole);
    expect(planDays(input, whole[17].date, whole[38].date)).toEqual(whole.slice(17, 39));

    const listed = idsByDate(whole.filter(({ date }) => date >= input.today));
    const ofB = Object.keys(listed).filter((date) => listed[date].includes('B'));
    expect(nextPlannedDates(input, input.today, { stepIds: ['B'], count: ofB.length })).toEqual(
      ofB,
    );
  });
});

test('no check is hidden, and no step is listed twice in a day, even as one that has left', () => {
  forAnyLife(600, (input) => {
    const days = planDays({ ...input, keepsMoved: true }, FIRST, LAST);
    for (const ids of Object.values(idsByDate(days))) expect(new Set(ids).size).toBe(ids.length);
    for (const { stepId: id, date } of input.completions) {
      const entries = entriesOf(days.find((day) => day.date === date));
      expect(entries.filter((entry) => entry.stepId === id && !entry.left)).toHaveLength(1);
    }
  });
});
