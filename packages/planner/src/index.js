export {
  canFitCycle,
  cycleLengthRange,
  cycleOn,
  cyclePosition,
  DEFAULT_LENGTHS,
  isTiedToCycle,
  lengthsOf,
  loggedCycles,
  phaseDates,
  phaseDays,
  phaseOfDay,
  whyNoPhase,
} from './cycle.js';
export { addDays, datesFrom, daysBetween, isCalendarDate, LAST_DATE, weekOf } from './dates.js';
export { canReplace } from './days/insteadOf.js';
export { KINDS } from './kinds/index.js';
export { weeksOfMonth } from './kinds/monthly.js';
export { spreadOverWeek } from './kinds/timesPerWeek.js';
export {
  averageCycle,
  cyclePauses,
  cycleSettingsFrom,
  expectedPeriod,
  gapsWithEstimates,
  isSamePeriod,
  startCorrectedByLastStart,
  startCorrectedByLog,
} from './periods.js';
export { byDayOrder, byListOrder, reminderTimeOf } from './days/order.js';
export { entriesOf, hasEntries, planDays } from './days/plan.js';
export {
  applyRamp,
  datesOfStages,
  haveSameRhythm,
  identityOf,
  readRamp,
  stageOn,
  stagesOf,
  withItsStages,
  USUAL_STAGE_DAYS,
} from './editing/ramps.js';
export { linedUp } from './editing/linedUp.js';
export { MAX_PENDING_REMINDERS, planReminders, remindersBetween } from './reminders.js';
export {
  anchorMoved,
  haveSameLength,
  intervalOf,
  isPattern,
  patternStartOf,
  roundLength,
  roundStartOn,
  startKeepingPlace,
  withInterval,
  withPatternsMoved,
} from './editing/rounds.js';
export {
  canCountFromLastDone,
  checksNeededFor,
  dependsOnChecks,
  effectiveSchedule,
  effectiveSlot,
  isDaily,
  isDue,
  isPausedOn,
  LONGEST_INTERVAL_DAYS,
  SCHEDULE_OPTIONS,
  scheduleProblems,
  slotAt,
  slotsOf,
  timesBetween,
} from './schedule.js';
export { startingOn, startOf } from './editing/shift.js';
export {
  applyTurn,
  isInTurn,
  readTurn,
  roundOf,
  turnLength,
  turnProblem,
} from './editing/turns.js';
export {
  nextDates,
  nextPlannedDate,
  nextPlannedDates,
  nextRun,
  whyNeverDue,
  whyNotToday,
} from './days/upcoming.js';
export { instantOf, wallClockAt } from './wallClock.js';
