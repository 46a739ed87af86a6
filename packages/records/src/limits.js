export const LIMITS = {
  requestBytes: 1_000_000,
  changesPerSync: 500,
  yearsAhead: 10,
  routines: 1000,
  stepsPerRoutine: 200,
  products: 5000,
  editsPerRecord: 5000,
  editsOfCycleSettings: 500,
  routineName: 60,
  stepTitle: 80,
  stepNote: 500,
  productName: 80,
  productBrand: 80,
  productNotes: 2000,
  dayNote: 4000,
  displayName: 60,
  email: 254,
};

export const TOO_MANY_STEPS = `A routine can have ${LIMITS.stepsPerRoutine} steps at most.`;

export const RANGES = {
  timesPerWeek: { minimum: 1, maximum: 6 },
  intervalDays: { minimum: 2, maximum: 90 },
  patternDays: { minimum: 2, maximum: 366 },
  daysOn: { minimum: 1, maximum: 365 },
  turnPartDays: { minimum: 1, maximum: 89 },
  stageDays: { minimum: 1, maximum: 365 },
  intervalWeeks: { minimum: 1, maximum: 52 },
  intervalMonths: { minimum: 1, maximum: 24 },
  intervalTimes: { minimum: 2, maximum: 30 },
  timerSeconds: { minimum: 1, maximum: 24 * 60 * 60 },
  reminderMinutes: { minimum: 1, maximum: 180 },
  utcOffset: { minimum: -16 * 60, maximum: 16 * 60 },
  cycleLength: { minimum: 21, maximum: 40 },
  irregularCycleLength: { minimum: 21, maximum: 90 },
  cycleDay: { minimum: 1, maximum: 120 },
  periodLength: { minimum: 2, maximum: 10 },
  monthsAfterOpening: { minimum: 1, maximum: 60 },
  rating: { minimum: 1, maximum: 5 },
  position: { minimum: 0, maximum: 2 ** 31 - 1 },
  passwordLength: { minimum: 8, maximum: 200 },
};

export const DAY_MS = 86_400_000;

/** The server rejects a stamp that is further ahead of its own clock than this. */
export const MAX_STAMP_LEAD_MS = 5 * 60_000;

export const PURGE_AFTER_DAYS = 30;

export const EXPORT_FORMAT = 2;
