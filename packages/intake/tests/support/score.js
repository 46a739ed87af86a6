// Compares what the reader makes of a text with its labels. A label is `[word, slot, when]`: a word
// of the step's title, its time of day or null for any, and its days as `whenOf` writes them.
import { readdirSync, readFileSync } from 'node:fs';
import { daysBetween } from '@selfcare/planner';
import { readRoutines } from '../../src/index.js';

export const TODAY = '2027-03-01';

const DAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const named = (weekdays) =>
  [...weekdays]
    .sort((a, b) => (a || 7) - (b || 7))
    .map((day) => DAYS[day])
    .join(' ');
const range = (first, last) => (first === last ? first : `${first}-${last ?? ''}`);
const dayOf = (date) => date && daysBetween(TODAY, date) + 1;

const IN_WORDS = {
  daily: () => 'daily',
  asNeeded: () => 'as needed',
  weekdays: ({ weekdays }) => named(weekdays),
  timesPerWeek: ({ timesPerWeek }) => `${timesPerWeek}/week`,
  everyNthTime: ({ intervalTimes }) => `every ${intervalTimes} times`,
  everyNWeeks: ({ intervalWeeks, weekdays }) =>
    `every ${intervalWeeks} weeks${weekdays ? ` ${named(weekdays)}` : ''}`,
  monthly: ({ intervalMonths }) => `every ${intervalMonths} months`,
  everyNDays({ intervalDays, daysOn = 1, anchorDate }, { takesTurns, startDate = TODAY }) {
    const first = daysBetween(startDate, anchorDate) + 1;
    if (takesTurns || first > 1)
      return `turn ${range(first, first + daysOn - 1)} of ${intervalDays}`;
    return daysOn > 1 ? `${daysOn} on ${intervalDays - daysOn} off` : `every ${intervalDays} days`;
  },
};

function whenOf(routine, step) {
  const schedule = step.scheduleOverride ?? routine.defaultSchedule;
  const { cycleDays, cyclePhases, startDate, endDate } = step;
  const cycle = cycleDays
    ? `cycle days ${range(cycleDays.first, cycleDays.last)}`
    : cyclePhases?.join(' ');
  const often = IN_WORDS[schedule.kind](schedule, step);
  return [
    !(cycle && often === 'daily') && often,
    cycle,
    startDate && `days ${range(dayOf(startDate), dayOf(endDate))}`,
  ]
    .filter(Boolean)
    .join(', ');
}

export const stepsIn = (text, options) =>
  readRoutines(text, { today: TODAY, ...options }).routines.flatMap(({ routine, steps }) =>
    steps.map((step) => ({ ...step, slot: routine.timeSlot, when: whenOf(routine, step) })),
  );

// The first part of a turn has the same days as a plain pattern.
const sameDays = (when) =>
  when
    .replace(/^turn 1 of (\d+)/, 'every $1 days')
    .replace(/^turn 1-(\d+) of (\d+)/, (_, on, all) => `${on} on ${all - on} off`);

/**
 * Sorts a text's labels into `right`, `asked` (unsure, though the text is clear), `wrong` and
 * `missed`. `invented` has the steps that no label names and that are not unsure.
 */
export function scoreOf({ text, steps: labels }) {
  const left = new Set(stepsIn(text));
  const take = ([word], fits) => {
    const step = [...left].find((each) => each.title.toLowerCase().includes(word) && fits(each));
    left.delete(step);
    return step;
  };
  const score = { right: [], asked: [], wrong: [], missed: [] };
  const others = labels.filter((label) => {
    const [, slot, when] = label;
    const isRight = (step) =>
      when === 'unclear'
        ? step.unsure
        : !step.unsure &&
          (slot ?? step.slot) === step.slot &&
          sameDays(step.when) === sameDays(when);
    return !(take(label, isRight) && score.right.push(label));
  });
  for (const label of others) {
    const step = take(label, () => true);
    const kind = step?.unsure ? 'asked' : 'wrong';
    score[step ? kind : 'missed'].push(
      step ? [...label, `read: ${step.slot}, ${step.when}`] : label,
    );
  }
  return {
    ...score,
    invented: [...left].filter(({ unsure }) => !unsure).map(({ title }) => title),
  };
}

/** The texts in a file of tests/texts: a "=== form" line, the text, and its "=> " labels. */
function labelledTexts(name) {
  const file = readFileSync(new URL(`../texts/${name}.txt`, import.meta.url), 'utf8');
  return file
    .split(/^=== /m)
    .slice(1)
    .map((section) => {
      const [form, ...lines] = section.trimEnd().split('\n');
      const steps = lines
        .filter((line) => line.startsWith('=> '))
        .map((line) => line.slice(3).split(' | '))
        .map(([word, slot, when]) => [word, slot === 'any' ? null : slot, when]);
      return { form, text: lines.filter((line) => !line.startsWith('=> ')).join('\n'), steps };
    });
}

export const ALL_TEXTS = readdirSync(new URL('../texts', import.meta.url)).flatMap((file) =>
  labelledTexts(file.replace('.txt', '')),
);
