import { datesFrom } from '@selfcare/planner';
import { LIMITS } from '@selfcare/records';
import mapValues from 'lodash/mapValues.js';
import { readLastDone } from '../../src/store/device/lastDone.js';
import { commit, create, NotAllowed } from '../../src/store/edits/commit.js';
import { toggleDone } from '../../src/store/edits/completions.js';
import { moveStep } from '../../src/store/edits/moves.js';
import { saveProduct } from '../../src/store/edits/products.js';
import { selectToday } from '../../src/store/selectors/plan.js';
import { signIn } from '../../src/store/session.js';
import { readClock } from '../../src/store/slices/clock.js';
import { aloneDevice } from './support/aloneDevice.js';
import { ADA } from './support/device.js';
import { addRoutine, isDone, march, sync, toggle } from './support/person.js';

let device, routineId, first, second;

beforeEach(async () => {
  device = await aloneDevice();
  const routine = addRoutine(device, ['First', { title: 'Second', timeSlotOverride: 'evening' }]);
  routineId = routine.id;
  [first, second] = routine.stepIds;
});

test('after a night, the day and a check are those of the new date', async () => {
  device.goTo('2027-03-01T23:58Z');
  expect(device.dispatch(readClock())).toBe(march(1));
  device.goTo('2027-03-02T07:00Z');
  await toggle(device, first);
  expect(device.select(selectToday)).toBe(march(2));
  expect(await isDone(device, first, march(2))).toBe(true);
  expect(await isDone(device, first, march(1))).toBe(false);
});

test('a Chicago evening is still the day of its morning', async () => {
  device.timeZone = 'America/Chicago';
  device.goTo('2027-03-01T09:00-06:00');
  await toggle(device, first);
  device.goTo('2027-03-01T19:00-06:00');
  await device.restart();
  expect(device.select(selectToday)).toBe(march(1));
  expect(await isDone(device, first, march(1))).toBe(true);
});

test('checking one step leaves the other open, and a second tap unchecks', async () => {
  await toggle(device, first);
  expect(await isDone(device, second, march(1))).toBe(false);
  await toggle(device, first);
  expect(await isDone(device, first, march(1))).toBe(false);
});

test.each([
  [march(2), "Future steps can't be checked."],
  ['2027-02-01', 'This day is still loading.'],
])('a check on %s is refused: %s', (date, message) => {
  const check = () => device.dispatch(toggleDone({ stepId: first, routineId, date }));
  expect(check).toThrow(NotAllowed);
  expect(check).toThrow(message);
});

describe('what a tap writes', () => {
  async function writtenBy(tap) {
    await device.storage.settled();
    device.storage.writes.length = 0;
    await tap();
    await device.storage.settled();
    expect(device.storage.writes).toMatchObject([{ remove: [], put: [{}] }]);
    return JSON.stringify(device.storage.writes).length;
  }

  test('is one small row for a check, after 80 days offline too', async () => {
    device.goTo(81);
    for (const date of datesFrom(march(1), 80)) await toggle(device, first, date);
    await device.restart();
    expect(await writtenBy(() => toggle(device, first))).toBeLessThan(1000);
  });

  test('is one small row for a skip or a move, after 80 days of them', async () => {
    const entry = { stepId: first, routineId };
    for (const date of datesFrom(march(1), 80)) device.dispatch(moveStep(entry, date, null));
    await device.restart();
    const move = () => device.dispatch(moveStep(entry, '2027-06-01', '2027-06-02'));
    expect(await writtenBy(move)).toBeLessThan(1000);
  });

  test('is one small row for a rating, on a full shelf too', async () => {
    const product = () => ({
      id: device.services.newId(),
      name: 'Serum',
      category: 'other',
      status: 'using',
    });
    const shelf = Array.from({ length: LIMITS.products }, product);
    device.dispatch(commit(shelf.map((record) => create('product', record))));
    await sync(device);
    const rate = () => device.dispatch(saveProduct({ id: shelf[0].id, rating: 4 }));
    expect(await writtenBy(rate)).toBeLessThan(1000);
  });
});

const lastDone = async () =>
  mapValues(await device.dispatch(readLastDone([first, second])), (check) => check?.date ?? null);

test('after a journey west, a check of the day to come shows, but is not the last done', async () => {
  device.timeZone = 'Asia/Tokyo';
  device.goTo('2027-03-11T08:00+09:00');
  for (const date of [march(9), march(11)]) await toggle(device, first, date);
  await sync(device);
  device.timeZone = 'America/Los_Angeles';
  await device.restart();
  expect(device.select(selectToday)).toBe(march(10));
  expect(await isDone(device, first, march(11))).toBe(true);
  await expect(toggle(device, first, march(11))).rejects.toThrow(NotAllowed);
  expect((await lastDone())[first]).toBe(march(9));
});

test('"last done" follows checks and unchecks, synced or not', async () => {
  device.goTo('2027-04-02T12:00Z');
  for (const date of [march(5), march(31), '2027-04-01']) await toggle(device, first, date);
  expect(await lastDone()).toEqual({ [first]: '2027-04-01', [second]: null });

  await sync(device);
  await device.restart();
  await toggle(device, first, '2027-04-01');
  expect((await lastDone())[first]).toBe(march(31));

  await toggle(device, first, march(31));
  await sync(device);
  expect((await lastDone())[first]).toBe(march(5));
});

test('"last done" is found years back, and behind later months that were unchecked', async () => {
  device.goTo('2029-06-15T12:00Z');
  await device.dispatch(signIn('login', ADA));
  const later = ['2027-11', '2028-01', '2028-02', '2028-05', '2028-09', '2029-02', '2029-06'].map(
    (month) => `${month}-01`,
  );
  for (const date of [march(31), ...later]) await toggle(device, first, date);
  await toggle(device, second, '2029-06-15');
  await sync(device);
  for (const date of later.slice(0, 4)) await toggle(device, first, date);
  await sync(device);
  for (const date of later.slice(4)) await toggle(device, first, date);
  expect(await lastDone()).toEqual({
    [first]: march(31),
    [second]: '2029-06-15',
  });
});
