import { DEFAULT_PREFERENCES, historyOf, isLive, recordKey } from '@selfcare/records';
import groupBy from 'lodash/groupBy.js';
import { addDays } from './dates.js';
import { reminderTimeOf } from './order.js';
import { entriesOf, planDays } from './plan.js';
import { nextPlannedDate } from './upcoming.js';
import { instantOf, wallClockAt } from './wallClock.js';

const MAX_PENDING_REMINDERS = 60;
const DAYS_PER_PASS = 14;

const ringsAfterMidnight = (routine, nightEnds) =>
  routine.timeSlot === 'evening' && (reminderTimeOf(routine) ?? nightEnds) < nightEnds;

function routinesWithOpenSteps(day, checked) {
  const open = entriesOf(day).filter(
    ({ stepId }) => !checked.has(recordKey('completion', { stepId, date: day.date })),
  );
  return [...new Set(open.map(({ routine }) => routine))];
}

/** The routines, as they stand today, that ring tonight for steps that yesterday left open. */
function owedFromYesterday(input, checked, isAtNight) {
  const { today } = input;
  const yesterday = addDays(today, -1);
  const [day] = planDays({ ...input, today: yesterday }, yesterday, yesterday);
  const open = new Set(routinesWithOpenSteps(day, checked).map(({ id }) => id));
  const editsOf = ({ id }) => input.edits.filter(({ key }) => key === id);
  return input.routines
    .filter(({ id }) => open.has(id))
    .map((routine) => historyOf(routine, editsOf(routine))(today))
    .filter((routine) => routine.isActive && isAtNight(routine));
}

function remindersOn(date, routines, timeZone) {
  // By instant, since a change of clocks can bring two times of day together.
  const byInstant = groupBy(routines, (routine) =>
    instantOf({ date, time: reminderTimeOf(routine) }, timeZone),
  );
  return Object.entries(byInstant)
    .map(([at, due]) => ({ at: Number(at), routines: due }))
    .sort((a, b) => a.at - b.at);
}

/**
 * The nearest reminders after `now` and before `until` (ms), as `{ at, routines, isLast }`: one
 * for each minute at which a routine has an open step. `isLast` marks where the limit cut them.
 */
export function planReminders(
  input,
  { now, until, timeZone, nightEnds = DEFAULT_PREFERENCES.nightEnds },
) {
  const { edits = [], completions = [] } = input;
  const edited = new Set(edits.map(({ key }) => key));
  const routines = input.routines.filter((each) => reminderTimeOf(each) || edited.has(each.id));
  const today = wallClockAt(now, timeZone).date;
  const plan = { ...input, routines, edits, today };
  const isAtNight = (routine) => ringsAfterMidnight(routine, nightEnds);
  const checked = new Set(completions.filter(isLive).map((each) => recordKey('completion', each)));
  const lastDate = wallClockAt(until, timeZone).date;
  const reminders = [];

  let fromLastEvening = owedFromYesterday(plan, checked, isAtNight);
  const nextFrom = (date) => (fromLastEvening.length > 0 ? date : nextPlannedDate(plan, date));
  let from = today;
  while (from && from <= lastDate) {
    for (const day of planDays(plan, from, addDays(from, DAYS_PER_PASS - 1))) {
      const open = routinesWithOpenSteps(day, checked).filter(reminderTimeOf);
      const ringing = [...fromLastEvening, ...open.filter((each) => !isAtNight(each))];
      fromLastEvening = open.filter(isAtNight);
      for (const reminder of remindersOn(day.date, ringing, timeZone)) {
        if (reminder.at <= now || reminder.at >= until) continue;
        if (reminders.length === MAX_PENDING_REMINDERS) {
          reminders.at(-1).isLast = true;
          return reminders;
        }
        reminders.push({ ...reminder, isLast: false });
      }
    }
    from = nextFrom(addDays(from, DAYS_PER_PASS));
  }
  return reminders;
}
