import { planReminders, wallClockAt } from '../src/index.js';
import { instantOf } from '../src/wallClock.js';
import { every, onWeekdays, routineOf, stepsOf, tracking } from './support/build.js';

const ringing = (reminderTime, fields) =>
  routineOf({ reminderEnabled: true, reminderTime, ...fields });
const withOneStepEach = (...routines) => ({
  routines,
  steps: routines.flatMap(({ id }) => stepsOf({ [`${id} step`]: {} }, id)),
});
const remindersOf = (input, now, until, timeZone = 'UTC') =>
  planReminders(input, { now: Date.parse(now), until: Date.parse(until), timeZone });
const timesOf = (...args) =>
  remindersOf(...args).map(({ at }) => new Date(at).toISOString().slice(5, 16));

test('20:00 stays 20:00 across a change of clocks', () => {
  const input = withOneStepEach(ringing('20:00', { defaultSchedule: onWeekdays(1) }));
  expect(timesOf(input, '2027-03-20', '2027-03-31', 'Europe/Stockholm')).toEqual([
    '03-22T19:00',
    '03-29T18:00',
  ]);
});

test.each([
  ['2027-03-27T12:00Z', '2027-03-28T12:00Z', '03-28T01:30'],
  ['2027-10-30T12:00Z', '2027-10-31T12:00Z', '10-31T00:30'],
])('02:30 in Berlin rings once in the night after %s', (now, until, expected) => {
  expect(timesOf(withOneStepEach(ringing('02:30')), now, until, 'Europe/Berlin')).toEqual([
    expected,
  ]);
});

test("an evening's reminder after midnight rings in the night that follows it", () => {
  const timesIn = (timeSlot) => {
    const routine = ringing('00:15', { timeSlot, defaultSchedule: every(13, '2027-03-01') });
    return timesOf(withOneStepEach(routine), '2027-03-02T00:05Z', '2027-03-29');
  };
  expect(timesIn('evening')).toEqual(['03-02T00:15', '03-15T00:15', '03-28T00:15']);
  expect(timesIn('morning')).toEqual(['03-14T00:15', '03-27T00:15']);
});

test('only days with a step due ring', () => {
  const steps = stepsOf({ A: { scheduleOverride: onWeekdays(1, 3, 5) } });
  expect(timesOf({ routines: [ringing('08:00')], steps }, '2027-03-01', '2027-03-08')).toEqual([
    '03-01T08:00',
    '03-03T08:00',
    '03-05T08:00',
  ]);
});

test('checking every step cancels the reminder, and unchecking one brings it back', () => {
  const input = { routines: [ringing('21:00')], steps: stepsOf({ A: {}, B: {} }) };
  const [a, b] = ['A', 'B'].map((stepId) => ({ stepId, date: '2027-03-01' }));
  const timesWith = (...completions) =>
    timesOf({ ...input, completions }, '2027-03-01T20:30Z', '2027-03-03');
  expect(timesWith(a, b)).toEqual(['03-02T21:00']);
  expect(timesWith(a, { ...b, deletedAt: '2027-03-01T20:30:00Z' })).toEqual([
    '03-01T21:00',
    '03-02T21:00',
  ]);
});

test('the nearest 60 are planned, and only a list that was cut marks its last', () => {
  const times = ['22:00', '07:00', '09:00', '12:00', '15:00', '18:00'];
  const input = withOneStepEach(...times.map((time) => ringing(time, { id: time })));
  const cut = remindersOf(input, '2027-03-01', '2028-03-01');
  expect(cut).toHaveLength(60);
  expect(cut.map(({ at }) => at)).toEqual(cut.map(({ at }) => at).sort((a, b) => a - b));
  expect(cut.filter(({ isLast }) => isLast).map(({ at }) => at)).toEqual([
    Date.parse('2027-03-10T22:00Z'),
  ]);

  const whole = remindersOf(input, '2027-03-01', '2027-03-11');
  expect(whole.map(({ isLast }) => isLast)).toEqual(Array(60).fill(false));
});

test('routines of one minute share a reminder, also where a change of clocks joins them', () => {
  const input = withOneStepEach(
    ringing('02:30', { id: 'a' }),
    ringing('03:30', { id: 'b' }),
    ringing('03:30', { id: 'c' }),
  );
  const reminders = remindersOf(input, '2027-03-26T12:00Z', '2027-03-28T12:00Z', 'Europe/Berlin');
  expect(reminders.map(({ entries }) => entries.map(({ routineId }) => routineId))).toEqual([
    ['a'],
    ['b', 'c'],
    ['a', 'b', 'c'],
  ]);
});

test('nothing rings for a routine that is off, silent or out of phase', () => {
  const input = withOneStepEach(
    ringing('08:00', { id: 'off', isActive: false }),
    ringing('09:00', { id: 'silent', reminderEnabled: false }),
    ringing('10:00', { id: 'ovulatory', cyclePhases: ['ovulatory'] }),
  );
  expect(
    timesOf({ ...input, cycleSettings: tracking('2027-03-01') }, '2027-03-01', '2027-03-29'),
  ).toEqual(['03-13T10:00', '03-14T10:00', '03-15T10:00']);
});

test('a rare routine rings months ahead', () => {
  const input = withOneStepEach(ringing('08:00', { defaultSchedule: every(90, '2027-03-01') }));
  expect(timesOf(input, '2027-03-01T08:00Z', '2027-09-01')).toEqual(['05-30T08:00', '08-28T08:00']);
});

test.each([
  ['Pacific/Kiritimati', '2027-03-01', '00:00', '00:00'],
  ['Asia/Kathmandu', '2027-03-01', '23:59', '23:59'],
  ['America/Santiago', '2027-09-05', '00:15', '01:15'],
  ['Australia/Lord_Howe', '2027-10-03', '02:15', '02:45'],
])('in %s, %s at %s is when the clocks show %s', (zone, date, time, shown) => {
  expect(wallClockAt(instantOf({ date, time }, zone), zone)).toEqual({ date, time: shown });
});

const at = (reminderTime, fields) => ({ reminderEnabled: true, reminderTime, ...fields });
const stepsRung = (...args) =>
  remindersOf(...args).map(
    ({ wallTime, entries }) => `${wallTime.slice(8)} ${entries.map(({ stepId }) => stepId)}`,
  );

test("a step with its own time rings then, or not at all, and never with its routine's", () => {
  const steps = stepsOf({ A: {}, B: at('15:00'), C: { reminderTime: '16:00' }, D: at('08:00') });
  expect(stepsRung({ routines: [ringing('08:00')], steps }, '2027-03-01', '2027-03-02')).toEqual([
    '01T08:00 A,D',
    '01T15:00 B',
  ]);
});

test("a morning's reminder is about evening steps only on a day with no others", () => {
  const steps = stepsOf({
    A: { scheduleOverride: onWeekdays(1) },
    B: { timeSlotOverride: 'evening' },
  });
  const routines = [ringing('08:00', { timeSlot: 'morning' })];
  expect(stepsRung({ routines, steps }, '2027-03-01', '2027-03-03')).toEqual([
    '01T08:00 A',
    '02T08:00 B',
  ]);
});

test("a step's reminder after midnight is for the evening before, its last night too", () => {
  const steps = stepsOf({ A: at('00:30', { timeSlotOverride: 'evening' }) });
  const routines = [routineOf({ startDate: '2027-03-01', endDate: '2027-03-14' })];
  const reminders = remindersOf({ routines, steps }, '2027-03-01', '2027-04-01');
  expect(reminders).toHaveLength(14);
  expect(reminders.at(-1)).toMatchObject({
    wallTime: '2027-03-15T00:30',
    entries: [{ date: '2027-03-14' }],
  });
});

test('daily reminders do not crowd out a rare one, and each after the gap is marked', () => {
  const steps = stepsOf({
    ...Object.fromEntries(['07', '11', '15', '19', '21', '23'].map((h) => [h, at(`${h}:00`)])),
    injection: at('10:00', { scheduleOverride: every(90, '2027-02-28') }),
    peel: at('21:00', { scheduleOverride: every(30, '2027-02-27') }),
    ended: at('12:00', { endDate: '2027-02-01' }),
  });
  const args = [{ routines: [routineOf()], steps }, '2027-03-01', '2028-03-01'];
  expect(stepsRung(...args).slice(57)).toEqual([
    '10T19:00 19',
    '29T21:00 21,peel',
    '29T10:00 injection',
  ]);
  expect(remindersOf(...args).map(({ isLast }) => isLast)).toEqual([
    ...Array(57).fill(false),
    ...Array(3).fill(true),
  ]);
});
