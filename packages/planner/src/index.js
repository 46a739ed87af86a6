export {
  awaitsPeriod,
  cyclePosition,
  DEFAULT_LENGTHS,
  lengthsOf,
  loggedCycles,
  phaseDates,
  phaseDays,
  phaseOfDay,
  startsIfLate,
} from './cycle.js';
export {
  addDays,
  addMonths,
  datesFrom,
  daysBetween,
  isCalendarDate,
  LAST_DATE,
  monthOf,
} from './dates.js';
export { KINDS } from './kinds/index.js';
export { spreadOverWeek } from './kinds/timesPerWeek.js';
export {
  averageCycle,
  cycleSettingsFrom,
  isSamePeriod,
  startCorrectedByLastStart,
  startCorrectedByLog,
} from './periods.js';
export { entriesOf, hasEntries, oldestFirst, planDays, reminderTimeOf } from './plan.js';
export { NIGHT_ENDS, planReminders } from './reminders.js';
export { patternStartOf, startKeepingPlace, withPatternsMoved } from './rounds.js';
export { effectiveSchedule, effectiveSlot, isDue } from './schedule.js';
export { startingOn, startOf } from './shift.js';
export { applyTurn, isInTurn, readTurn, turnLength, turnProblem } from './turns.js';
export { nextDates, nextPlannedDate, nextRun, whyNeverDue, whyNotToday } from './upcoming.js';
export { wallClockAt } from './wallClock.js';
