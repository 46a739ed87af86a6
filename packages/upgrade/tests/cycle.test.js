import { cycleSettingsFrom, entriesOf, planDays } from '@selfcare/planner';
import { mergeAll } from '@selfcare/records';
import { upgradeRecords } from '../src/index.js';

const at = (day) => `2027-${day}T12:00:00.000Z`;
const LENGTHS = { cycleLength: 28, periodLength: 5 };

const settings = (day, fields) => ({
  type: 'cycleSettings',
  record: {
    enabled: true,
    lastPeriodStart: '2027-03-01',
    ...LENGTHS,
    updatedAt: at(day),
    ...fields,
  },
});
const period = (start, fields) => ({
  type: 'period',
  record: { start: `2027-${start}`, ...LENGTHS, updatedAt: at(start), ...fields },
});
const putOff = (day, start) => settings(day, { expectedStarts: [`2027-${start}`] });

function stored({ synced, unsynced }, ...others) {
  return mergeAll(new Map(), [...synced, ...unsynced, ...others]).updated;
}

/** A day's cycle day, and whether it lists a luteal routine. */
function dayIn(changes, day) {
  const all = (type) => changes.filter((each) => each.type === type).map(({ record }) => record);
  const routine = {
    id: 'r',
    isActive: true,
    timeSlot: 'morning',
    defaultSchedule: { kind: 'daily' },
  };
  const input = {
    routines: [{ ...routine, cyclePhases: ['luteal'] }],
    steps: [{ id: 's', routineId: 'r', position: 0 }],
    edits: all('edit'),
    cycleSettings: cycleSettingsFrom(all('cycleSettings')[0], all('period')),
  };
  const [planned] = planDays(input, `2027-${day}`, `2027-${day}`);
  return [planned.position?.day, entriesOf(planned).length > 0];
}

test('each day to which a period was put off becomes an estimated start', () => {
  const expectedStarts = ['2027-03-20', '2027-04-01', '2027-05-03'];
  const changes = stored(upgradeRecords([settings('05-02', { expectedStarts })]));
  expect(['03-20', '03-31', '04-01', '05-02', '05-03'].map((day) => dayIn(changes, day))).toEqual([
    [20, true],
    [31, true],
    [1, false],
    [32, true],
    [1, false],
  ]);
  expect(JSON.stringify(changes)).not.toMatch(/expectedStarts|2027-03-20/);
});

test('one that falls on the day of a removed period counts too', () => {
  const removed = period('04-01', { deletedAt: at('04-02'), updatedAt: at('04-02') });
  const changes = stored(upgradeRecords([putOff('03-31', '04-01'), removed]));
  expect(dayIn(changes, '04-01')).toEqual([1, false]);
});

test.each([
  ['put it off again', [putOff('04-02', '04-03')], 32],
  ['took that back', [settings('04-01', { expectedStarts: [] })], 4],
  ['logged a much later one', [period('05-30')], 4],
])("a device's queue that %s leaves no earlier estimate", (_, unsynced, day) => {
  const changes = stored(upgradeRecords([putOff('03-31', '04-01')], unsynced));
  expect(dayIn(changes, '04-01')[0]).toBe(day);
});

test("a period that a device's queue logged on the expected day is no estimate", () => {
  const changes = stored(upgradeRecords([putOff('03-31', '04-01')], [period('04-01')]));
  const { record } = changes.find(({ type }) => type === 'period');
  expect([record.start, record.estimated, record.deletedAt]).toEqual([
    '2027-04-01',
    undefined,
    undefined,
  ]);
});

test('an erasure that the device had not heard of takes its estimate', () => {
  const upgraded = upgradeRecords([settings('03-01')], [putOff('03-31', '04-01')]);
  const erasure = { type: 'cycleErasure', record: { updatedAt: at('03-15') } };
  expect(JSON.stringify(stored(upgraded, erasure))).not.toMatch(/2027-04-01|2027-03-01/);
});

describe('tracking that was on with no period logged', () => {
  const waiting = settings('03-01', { lastPeriodStart: null, addedOn: '2027-03-01' });

  test('still shows a tied routine on every day', () => {
    const changes = stored(upgradeRecords([waiting]));
    for (const day of ['02-20', '03-05', '12-01'])
      expect(dayIn(changes, day)).toEqual([undefined, true]);
  });

  test("stays on if the device's queue has a period", () => {
    const logged = settings('03-04', { addedOn: '2027-03-01' });
    const changes = stored(upgradeRecords([waiting], [logged, period('03-01')]));
    expect(dayIn(changes, '03-05')).toEqual([5, false]);
    expect(dayIn(changes, '02-05')).toEqual([undefined, true]);
  });
});
