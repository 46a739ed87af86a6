import { entriesOf, planDays } from '../../src/index.js';

export const march = (...days) => days.map((day) => `2027-03-${String(day).padStart(2, '0')}`);

export const DAILY = { kind: 'daily', anchorDate: '2027-03-01' };

export const onWeekdays = (...weekdays) => ({ ...DAILY, kind: 'weekdays', weekdays });

export const timesAWeek = (timesPerWeek) => ({ ...DAILY, kind: 'timesPerWeek', timesPerWeek });

export const every = (intervalDays, anchorDate, daysOn) => ({
  kind: 'everyNDays',
  intervalDays,
  anchorDate,
  ...(daysOn && { daysOn }),
});

export const routineOf = (fields) => ({
  id: 'routine',
  name: 'Skincare',
  category: 'skincare',
  timeSlot: 'morning',
  defaultSchedule: DAILY,
  isActive: true,
  reminderEnabled: false,
  cyclePhases: [],
  createdAt: '2027-01-01T00:00:00.000Z',
  ...fields,
});

/** Steps in the given order, from `{ [id]: fields }`. */
export const stepsOf = (fieldsById, routineId = 'routine') =>
  Object.entries(fieldsById).map(([id, fields], position) => ({
    id,
    routineId,
    position,
    title: id,
    ...fields,
  }));

export const tracking = (lastPeriodStart, fields) => ({
  enabled: true,
  lastPeriodStart,
  cycleLength: 28,
  periodLength: 5,
  ...fields,
});

export const stepIdsIn = (entries) => entries.map(({ stepId }) => stepId);

export const stepIdsOn = (input, date) => stepIdsIn(entriesOf(planDays(input, date, date)[0]));

export const datesOfStep = (input, stepId, from, to) =>
  planDays(input, from, to)
    .filter((day) => stepIdsIn(entriesOf(day)).includes(stepId))
    .map(({ date }) => date);

/** A step's checks on these days of March. */
export const checks = (stepId, ...days) => march(...days).map((date) => ({ stepId, date }));

/** A move between two days of March or, to null, a skip. */
export const moved = (stepId, from, to) => ({
  stepId,
  date: march(from)[0],
  to: to && march(to)[0],
});

/** The edits of a cycle switch that began as `first`, and was flipped on each of the `dates`. */
export const switched = (field, first, dates) =>
  [undefined, ...dates].map((firstDay, i) => ({
    of: 'cycleSettings',
    key: 'only',
    field,
    value: i % 2 === 0 ? first : !first,
    firstDay,
    editedAt: new Date(i).toISOString(),
  }));
