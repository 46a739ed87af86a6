// Schedules that go by the last check, on a device that has only the last few days in memory.
import { jest } from '@jest/globals';
import { addDays, datesFrom, entriesOf } from '@selfcare/planner';
import { commit, create } from '../../src/store/edits/commit.js';
import { moveStep } from '../../src/store/edits/moves.js';
import { selectLastDoneBefore } from '../../src/store/selectors/checks.js';
import { plannedDaysSelector } from '../../src/store/selectors/days.js';
import { selectConfirmed } from '../../src/store/selectors/records.js';
import { signIn } from '../../src/store/session.js';
import { signOut } from '../../src/store/signOut.js';
import { syncNow } from '../../src/store/sync/syncNow.js';
import { aloneDevice, OFFLINE } from './support/aloneDevice.js';
import { ADA } from './support/device.js';
import {
  addRoutine,
  editRoutine,
  entriesOn,
  march,
  sync,
  titlesOn,
  toggle,
} from './support/person.js';

const TODAY = march(1);
const LONG_AGO = '2022-03-01';
const everyWeeks = (intervalWeeks, more) => ({
  kind: 'everyNWeeks',
  intervalWeeks,
  anchorDate: LONG_AGO,
  ...more,
});
const ago = (days) => addDays(TODAY, -days);

let device;
beforeEach(async () => (device = await aloneDevice()));

/** A routine from five years ago, whose first step was checked on `dates`. */
async function withChecks(steps, defaultSchedule, dates) {
  const { id, stepIds } = addRoutine(device, steps, { defaultSchedule, startDate: LONG_AGO });
  const check = (date) => create('completion', { stepId: stepIds[0], routineId: id, date });
  device.dispatch(commit(dates.map(check)));
  await sync(device);
  await device.restart();
  return { id, stepIds };
}

test('of five years of checks, only the last is read', async () => {
  await withChecks(['Trim'], everyWeeks(6, { fromLastDone: true }), datesFrom(LONG_AGO, 1790));
  expect(device.select(selectConfirmed, 'completion')).toMatchObject([
    { record: { date: ago(37) } },
  ]);
  expect(await titlesOn(device, TODAY)).toEqual([]);
  expect(await titlesOn(device, march(6))).toEqual(['Trim']);
});

test('unchecking the last time goes back to the one before, also after a restart offline', async () => {
  const { stepIds } = await withChecks(['Trim'], everyWeeks(6, { fromLastDone: true }), [
    ago(40),
    ago(20),
  ]);
  await toggle(device, stepIds[0], ago(20));
  expect(await titlesOn(device, march(3))).toEqual(['Trim']);
  await device.restart();
  expect([await titlesOn(device, TODAY), await titlesOn(device, march(3))]).toEqual([[], ['Trim']]);
});

test('a schedule that is changed to count from the last time finds that time', async () => {
  const { id } = await withChecks(['Trim'], { kind: 'daily' }, [ago(30)]);
  editRoutine(device, id, { defaultSchedule: everyWeeks(6, { fromLastDone: true }) });
  expect([await titlesOn(device, TODAY), await titlesOn(device, march(13))]).toEqual([
    [],
    ['Trim'],
  ]);
});

test('every fourth time counts the three before it, today and in a month long past', async () => {
  const clarify = {
    title: 'Clarify',
    scheduleOverride: { kind: 'everyNthTime', intervalTimes: 4 },
  };
  await withChecks(['Wash', clarify], { kind: 'daily' }, [ago(300), ago(200), ago(100)]);
  expect(await titlesOn(device, TODAY)).toEqual(['Wash', 'Clarify']);
  expect(await titlesOn(device, ago(150))).toEqual(['Wash']);
  expect(await titlesOn(device, ago(50))).toEqual(['Wash', 'Clarify']);
});

test('a step that stays until done waits for weeks, but not after a skip weeks ago', async () => {
  await withChecks(
    ['Head'],
    { kind: 'monthly', intervalMonths: 6, anchorDate: '2027-01-10', staysUntilDone: true },
    [],
  );
  expect(await titlesOn(device, TODAY)).toEqual(['Head']);
  const [entry] = await entriesOn(device, '2027-01-10');
  device.dispatch(moveStep(entry, '2027-01-10', null));
  await sync(device);
  await device.restart();
  expect(await titlesOn(device, TODAY)).toEqual([]);
});

test("Today knows when a step that isn't daily was last done, and reads nothing for a daily one", async () => {
  await withChecks(['Daily'], { kind: 'daily' }, [ago(9)]);
  const { stepIds } = await withChecks(['Peel'], everyWeeks(2), [ago(60), ago(30)]);
  expect(device.select(selectLastDoneBefore, { step: { id: stepIds[0] }, date: TODAY })).toBe(
    ago(30),
  );
  expect(device.select(selectConfirmed, 'completion')).toHaveLength(1);
});

test('a new device does not call a step due while its last check is still on the way', async () => {
  await withChecks(['Daily'], { kind: 'daily' }, datesFrom(ago(1100), 1100));
  await withChecks(['Other'], { kind: 'daily' }, datesFrom(ago(1100), 1100));
  await withChecks(
    ['Jab'],
    { kind: 'monthly', intervalMonths: 24, anchorDate: LONG_AGO, fromLastDone: true },
    [ago(1050)],
  );
  await device.dispatch(signOut());
  await device.dispatch(signIn('login', ADA));
  const firstPage = device.api.sync;
  const syncs = jest.spyOn(device.api, 'sync').mockRejectedValue(OFFLINE);
  syncs.mockImplementationOnce(firstPage);
  await device.dispatch(syncNow());
  expect((await titlesOn(device, TODAY)).sort()).toEqual(['Daily', 'Other']);

  syncs.mockRestore();
  await sync(device);
  expect(await titlesOn(device, TODAY)).toContain('Jab');
});

test('a new device does not list such a step even for a moment, as the last of its history comes', async () => {
  await withChecks(['Trim'], everyWeeks(52, { fromLastDone: true }), [ago(200)]);
  await device.dispatch(signOut());
  await device.dispatch(signIn('login', ADA));
  const selectDays = plannedDaysSelector({ from: TODAY, to: TODAY });
  const listed = [];
  device.store.subscribe(() =>
    listed.push(...(device.select(selectDays) ?? []).flatMap(entriesOf)),
  );
  await sync(device);
  expect([listed, await titlesOn(device, TODAY)]).toEqual([[], []]);
});
