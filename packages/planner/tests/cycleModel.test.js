// The planner against a slow model that counts a cycle's days one by one, as a person would.
import { PHASES } from '@selfcare/records';
import fc from 'fast-check';
import {
  addDays,
  cyclePosition,
  datesFrom,
  daysBetween,
  entriesOf,
  planDays,
} from '../src/index.js';
import { anyDate, between, maybe, SEEDED } from './support/arbitraries.js';
import { routineOf, stepIdsIn, stepsOf, switched } from './support/build.js';

const DATES = datesFrom('2027-01-01', 640);

const anyCycle = fc.record({
  gap: fc.oneof(between(21, 60), between(21, 150)),
  cycleLength: between(21, 40),
  periodLength: between(2, 10),
  runsOn: fc.boolean(),
  estimated: fc.constantFrom(false, false, true),
});

/** The first is logged, and starts on the first of DATES. */
const anyCycles = fc.array(anyCycle, { minLength: 1, maxLength: 5 }).map((cycles) => {
  let start = DATES[0];
  return cycles.map(({ gap, ...cycle }, i) =>
    i === 0
      ? { ...cycle, start, estimated: false }
      : { ...cycle, start: (start = addDays(start, gap)) },
  );
});

const anyTies = fc.record({
  cyclePhases: fc.oneof(fc.constant([]), fc.subarray(PHASES)),
  cycleDays: maybe(
    fc
      .tuple(between(1, 45), maybe(between(0, 30)))
      .map(([first, more]) => ({ first, ...(more !== null && { last: first + more }) })),
  ),
});

const anyFlips = fc.uniqueArray(anyDate, { maxLength: 3 }).map((dates) => dates.sort());

const anyLife = fc.record({
  cycles: anyCycles,
  irregularLength: maybe(between(21, 90)),
  offAndOn: anyFlips,
  pausedAndNot: anyFlips,
  routine: anyTies,
  step: anyTies,
});

function inputOf({ cycles, irregularLength, offAndOn, pausedAndNot, routine, step }) {
  const logged = cycles.filter(({ estimated }) => !estimated);
  const { start, estimated, ...latest } = logged.at(-1);
  return {
    routines: [routineOf(routine)],
    steps: stepsOf({ tied: step, plain: {} }),
    edits: [...switched('enabled', true, offAndOn), ...switched('paused', false, pausedAndNot)],
    cycleSettings: {
      ...latest,
      ...(irregularLength && { irregular: true, cycleLength: irregularLength }),
      enabled: offAndOn.length % 2 === 0,
      paused: pausedAndNot.length % 2 === 1,
      lastPeriodStart: start,
      earlierCycles: logged.slice(0, -1),
      estimatedCycles: cycles.filter((cycle) => cycle.estimated),
    },
  };
}

function phaseOf(day, { cycleLength, periodLength }) {
  if (day <= periodLength) return 'menstrual';
  if (Math.abs(day - (cycleLength - 14)) <= 1) return 'ovulatory';
  return day < cycleLength - 14 ? 'follicular' : 'luteal';
}

function countedPositions({ cycles, irregularLength }) {
  const latest = cycles.findLast(({ estimated }) => !estimated);
  let cycle, day;
  return DATES.map((date) => {
    const counts = ({ estimated }) => !estimated || !cycle.runsOn;
    const begun = cycles.find((each) => each.start === date && counts(each));
    if (begun) {
      cycle = begun.estimated ? { ...cycle, runsOn: begun.runsOn } : begun;
      if (begun === latest && irregularLength)
        cycle = { ...begun, cycleLength: irregularLength, runsOn: true };
      day = 1;
    } else {
      const isNextNear = cycles.some(({ start }) => start > date && daysBetween(date, start) < 21);
      day = day === cycle.cycleLength && !cycle.runsOn && !isNextNear ? 1 : day + 1;
    }
    return day > 120 ? null : { day, phase: phaseOf(day, cycle) };
  });
}

function fits({ cyclePhases, cycleDays }, position) {
  if (cyclePhases.length > 0 && !cyclePhases.includes(position?.phase)) return false;
  if (!cycleDays) return true;
  return Boolean(position) && position.day >= cycleDays.first && !(position.day > cycleDays.last);
}

function countedDays(life) {
  const isFlipped = (flips, date) => flips.filter((flip) => flip <= date).length % 2 === 1;
  return countedPositions(life).map((counted, i) => {
    if (isFlipped(life.offAndOn, DATES[i])) return { position: null, steps: ['tied', 'plain'] };
    const position = isFlipped(life.pausedAndNot, DATES[i]) ? null : counted;
    const steps = fits(life.step, position) ? ['tied', 'plain'] : ['plain'];
    return { position, steps: fits(life.routine, position) ? steps : [] };
  });
}

const plannedDays = (life, from, to) =>
  planDays(inputOf(life), from, to).map((day) => ({
    position: day.position,
    steps: stepIdsIn(entriesOf(day)),
  }));

test('every day has the position and the steps that counting gives', () => {
  const property = fc.property(anyLife, (life) => {
    expect(plannedDays(life, DATES[0], DATES.at(-1))).toEqual(countedDays(life));
  });
  fc.assert(property, SEEDED);
});

test('one day alone is the same as within any range, also before the first period', () => {
  const property = fc.property(
    anyLife,
    anyDate,
    between(0, 90),
    between(0, 90),
    (life, some, back, on) => {
      const date = addDays(some, -60);
      const [alone] = plannedDays(life, date, date);
      expect(plannedDays(life, addDays(date, -back), addDays(date, on))[back]).toEqual(alone);

      const unswitched = { ...life, offAndOn: [], pausedAndNot: [] };
      expect(cyclePosition(inputOf(unswitched).cycleSettings, date)).toStrictEqual(
        plannedDays(unswitched, date, date)[0].position,
      );
    },
  );
  fc.assert(property, { ...SEEDED, numRuns: 400 });
});
