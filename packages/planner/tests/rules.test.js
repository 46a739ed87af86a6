import { readFileSync } from 'node:fs';
import { cyclePosition, datesFrom, daysBetween, isDue, planDays } from '../src/index.js';
import { datesOfStep, routineOf, stepsOf } from './support/build.js';

// The due dates were worked out with python-dateutil. `phases` has one letter a day.
const rules = JSON.parse(readFileSync(new URL('fixtures/rules.json', import.meta.url), 'utf8'));

test.each(rules.dueDates)('due dates %#: $schedule.kind', ({ schedule, from, to, due }) => {
  const dates = datesFrom(from, daysBetween(from, to) + 1);
  expect(dates.filter((date) => isDue(schedule, date))).toEqual(due);

  const steps = stepsOf({ inherits: {} });
  const inherited = { routines: [routineOf({ defaultSchedule: schedule })], steps };
  expect(datesOfStep(inherited, 'inherits', from, to)).toEqual(due);

  const own = { routines: [routineOf()], steps: stepsOf({ own: { scheduleOverride: schedule } }) };
  expect(datesOfStep(own, 'own', from, to)).toEqual(due);
});

test.each(rules.phases)('phases %#: from $from', ({ settings, from, phases }) => {
  const letters = (positions) => positions.map(({ phase }) => phase[0].toUpperCase()).join('');
  const dates = datesFrom(from, phases.length);
  expect(letters(dates.map((date) => cyclePosition(settings, date)))).toBe(phases);

  const days = planDays({ routines: [], steps: [], cycleSettings: settings }, from, dates.at(-1));
  expect(letters(days.map(({ position }) => position))).toBe(phases);
});
