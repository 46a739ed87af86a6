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
export { addDays, addMonths, datesFrom, daysBetween, isCalendarDate, monthOf } from './dates.js';
export { changedAfter, FIRST_VERSION_DATE } from './history.js';
export {
  averageCycle,
  cycleSettingsFrom,
  startCorrectedByLastStart,
  startCorrectedByLog,
} from './periods.js';
export { entriesOf, hasEntries, oldestFirst, planDays, reminderTimeOf } from './plan.js';
export { NIGHT_ENDS, planReminders } from './reminders.js';
export { effectiveSchedule, effectiveSlot, isDue, weekdaysOf } from './schedule.js';
export { startingOn } from './shift.js';
export { applyTurn, isInTurn, readTurn, roundStart, turnLength, turnProblem } from './turns.js';
export { nextDates, nextPlannedDate, nextRun, whyNeverDue, whyNotToday } from './upcoming.js';
export { wallClockAt } from './wallClock.js';
