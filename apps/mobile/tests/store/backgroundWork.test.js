import { jest } from '@jest/globals';
import { startBackgroundWork } from '../../src/store/backgroundWork.js';
import { selectHasUnsynced } from '../../src/store/selectors/account.js';
import { selectToday } from '../../src/store/selectors/plan.js';
import { startApp } from '../../src/store/session.js';
import { signOut } from '../../src/store/signOut.js';
import { aloneDevice, marchNoon, OFFLINE } from './support/aloneDevice.js';
import { isWrite } from './support/memoryStorage.js';
import { addProduct, addRoutine, editRoutine, march, toggle } from './support/person.js';

const AT_NINE = { reminderEnabled: true, reminderTime: '21:00' };

let device, stop, syncs;
const wait = (ms) => jest.advanceTimersByTimeAsync(ms);
const start = () => (stop = startBackgroundWork(device.store, device.services));

async function syncsWithin(ms) {
  syncs.mockClear();
  await wait(ms);
  return syncs.mock.calls.length;
}

beforeEach(async () => {
  jest.useFakeTimers({ now: marchNoon(1) });
  device = await aloneDevice({ now: () => Date.now() });
  syncs = jest.spyOn(device.api, 'sync');
  start();
  await wait(1000);
});

afterEach(() => {
  stop();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('opening syncs and registers for push, whether the account opens before or after', async () => {
  expect(syncs).toHaveBeenCalledTimes(1);
  stop();
  const savePushToken = jest.spyOn(device.api, 'savePushToken');
  device.boot();
  start();
  await device.dispatch(startApp());
  await wait(0);
  // Today is drawn first.
  expect(syncs).toHaveBeenCalledTimes(1);
  await wait(1000);
  expect(syncs).toHaveBeenCalledTimes(2);
  expect(savePushToken.mock.calls).toEqual([[{ token: 'token', platform: 'ios' }]]);
});

test.each([
  ['appEvents', 'onForeground'],
  ['appEvents', 'onConnectionChange'],
  ['pushChannel', 'onMessage'],
])('%s.%s syncs at once', async (service, event) => {
  device.services[service][event].fire();
  await wait(0);
  expect(syncs).toHaveBeenCalledTimes(2);
});

test('a burst of edits is one request, and then there is one a minute', async () => {
  for (const name of ['Serum', 'Cream', 'Oil']) addProduct(device, name);
  expect(await syncsWithin(1000)).toBe(1);
  expect(device.select(selectHasUnsynced)).toBe(false);
  expect(await syncsWithin(180_000)).toBe(3);
});

test('going to the background sends the edits and sets the reminders without waiting', async () => {
  addRoutine(device, ['A'], AT_NINE);
  device.services.appEvents.onBackground.fire();
  await wait(0);
  expect(device.select(selectHasUnsynced)).toBe(false);
  expect(device.reminders).toHaveLength(14);
});

test('a connection that comes back during a failing request is used without waiting', async () => {
  syncs.mockImplementationOnce(async () => {
    await new Promise((resolve) => setTimeout(resolve, 5000));
    throw OFFLINE;
  });
  addProduct(device, 'Serum');
  await wait(1000);
  device.services.appEvents.onConnectionChange.fire();
  await wait(4600);
  expect(device.select(selectHasUnsynced)).toBe(false);
});

test('offline, it tries for ever with longer waits, up to a minute', async () => {
  const times = [];
  syncs.mockImplementation(async () => {
    times.push(Date.now());
    throw OFFLINE;
  });
  addProduct(device, 'Serum');
  await wait(200_000);
  expect(times.slice(1).map((time, i) => (time - times[i]) / 1000)).toEqual([
    2, 4, 8, 16, 32, 60, 60,
  ]);
  expect(device.state().sync.failure).toBe('offline');

  syncs.mockRestore();
  await wait(60_000);
  expect(device.state().sync.failure).toBeNull();
  expect(device.select(selectHasUnsynced)).toBe(false);
});

test("it backs off too while the server's clock is behind what it confirmed", async () => {
  const { id } = addRoutine(device, []);
  await wait(1000);
  const reply = await device.api.sync({ changes: [] });
  syncs.mockImplementation(async ({ changes }) => ({
    ...reply,
    serverTime: new Date(Date.now() - 3_600_000).toISOString(),
    rejected: changes.map((_, index) => ({ index, code: 'clock_ahead', message: 'Ahead.' })),
  }));
  editRoutine(device, id, { name: 'Later' });
  expect(await syncsWithin(60_000)).toBeLessThan(8);
  expect(device.select(selectHasUnsynced)).toBe(true);
});

test('a failed write is tried again by itself, offline too', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  syncs.mockRejectedValue(OFFLINE);
  device.storage.before = (method) => isWrite(method) && Promise.reject(new Error('Disk full'));
  addProduct(device, 'Serum');
  await wait(1000);
  expect(device.state().sync.writeFailed).toBe(true);

  device.storage.before = null;
  await wait(2000);
  expect(device.state().sync.writeFailed).toBe(false);
  expect(device.storedText()).toMatch('Serum');
});

test('the day rolls over by itself', async () => {
  jest.setSystemTime(Date.parse('2027-03-01T23:59:58Z'));
  await wait(1000);
  expect(device.select(selectToday)).toBe(march(1));
  await wait(1000);
  expect(device.select(selectToday)).toBe(march(2));
});

test('reminders follow an edit, a check, a change of time zone and a sign-out', async () => {
  const nextAfterAMoment = () => wait(2000).then(() => device.reminders[0]?.at);
  const { stepIds } = addRoutine(device, ['A'], AT_NINE);
  expect(await nextAfterAMoment()).toBe(Date.parse('2027-03-01T21:00Z'));
  await toggle(device, stepIds[0]);
  expect(await nextAfterAMoment()).toBe(Date.parse('2027-03-02T21:00Z'));
  device.timeZone = 'Europe/Berlin';
  expect(await nextAfterAMoment()).toBe(Date.parse('2027-03-02T20:00Z'));
  await device.dispatch(signOut());
  expect(await nextAfterAMoment()).toBeUndefined();
  expect(await syncsWithin(180_000)).toBe(0);
});

test('once stopped, it leaves no timer', async () => {
  addProduct(device, 'Serum');
  stop();
  expect(await syncsWithin(180_000)).toBe(0);
  expect(jest.getTimerCount()).toBe(0);
});
