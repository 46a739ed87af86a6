import { changeCycleSettings, logPeriod } from '../../src/store/edits/cycle.js';
import { setPreferences } from '../../src/store/edits/preferences.js';
import { refreshReminders } from '../../src/store/reminders/refresh.js';
import { selectAccess, selectIsLocked } from '../../src/store/selectors/account.js';
import { startApp } from '../../src/store/session.js';
import { signOut } from '../../src/store/signOut.js';
import { aloneDevice } from './support/aloneDevice.js';
import { addRoutine, editRoutine, newStep, sync, toggle } from './support/person.js';

const AT_NINE = { reminderEnabled: true, reminderTime: '21:00' };

let device;
const refresh = () => device.dispatch(refreshReminders()).then(() => device.reminders);
const times = async () =>
  (await refresh()).map(({ at }) => new Date(at).toISOString().slice(5, 16));

const show = (reminderNames) => device.dispatch(setPreferences({ reminderNames }));

beforeEach(async () => (device = await aloneDevice()));

test('checking every step cancels the reminder, and unchecking one brings it back', async () => {
  const { stepIds } = addRoutine(device, ['A', 'B'], AT_NINE);
  device.goTo('2027-03-01T20:00Z');
  for (const stepId of stepIds) await toggle(device, stepId);
  expect((await times())[0]).toBe('03-02T21:00');
  await toggle(device, stepIds[1]);
  expect((await times())[0]).toBe('03-01T21:00');
});

test("last evening's checks cancel its reminder after midnight, across a restart", async () => {
  const fields = { ...AT_NINE, reminderTime: '00:15', timeSlot: 'evening' };
  const { stepIds } = addRoutine(device, ['A'], fields);
  expect((await times())[0]).toBe('03-02T00:15');
  await toggle(device, stepIds[0]);
  device.goTo('2027-03-02T00:05Z');
  await device.restart();
  expect((await times())[0]).toBe('03-03T00:15');
});

test("an edit after midnight leaves last evening's reminder as it was", async () => {
  const fields = { ...AT_NINE, timeSlot: 'evening' };
  const open = addRoutine(device, ['A'], { ...fields, reminderTime: '00:30' });
  const done = addRoutine(device, ['B'], { ...fields, reminderTime: '00:45' });
  await toggle(device, done.stepIds[0]);
  device.goTo('2027-03-02T00:10Z');
  editRoutine(device, open.id, { defaultSchedule: { kind: 'weekdays', weekdays: [5] } });
  editRoutine(device, done.id, {}, (steps) => [...steps, newStep(device, 'C')]);
  await sync(device);
  await device.restart();
  expect((await times()).slice(0, 2)).toEqual(['03-02T00:30', '03-03T00:45']);
});

test('the last of 60 says to open the app', async () => {
  for (let hour = 13; hour < 19; hour += 1)
    addRoutine(device, ['A'], { ...AT_NINE, reminderTime: `${hour}:00` });
  const asksToOpen = (await refresh()).map(({ body }) => body.includes('Open the app'));
  expect(asksToOpen).toEqual([...Array(59).fill(false), true]);
});

test.each([{ category: 'medications' }, { category: 'supplements' }, { cyclePhases: ['luteal'] }])(
  'the lock screen names nothing of a routine with %j',
  async (fields) => {
    show('routines');
    addRoutine(device, ['Sertraline 50 mg'], { ...AT_NINE, name: 'Sertraline', ...fields });
    addRoutine(device, ['Cleanse'], AT_NINE);
    const [{ title, body }] = await refresh();
    expect([title, body]).toEqual(['Time for your routines', 'Skincare and 1 more.']);
  },
);

test.each([{ cyclePhases: ['luteal'] }, { cycleDays: { first: 14, last: 25 } }])(
  'one step with %j keeps the name off the lock screen on every day',
  async (ties) => {
    show('steps');
    device.dispatch(changeCycleSettings({ enabled: true }));
    device.dispatch(logPeriod('2027-03-01'));
    addRoutine(device, ['Cleanse', { title: 'Spot gel', ...ties }], AT_NINE);
    const bodies = (await refresh()).map(({ body }) => body.split('.')[0]);
    expect(new Set(bodies)).toEqual(new Set(['Open Today to see what is planned']));
  },
);

test('a notification carries no name at all, until the person chooses to see steps', async () => {
  addRoutine(device, ['Levothyroxine 75'], { ...AT_NINE, name: 'Levothyroxine 75' });
  addRoutine(device, ['Cleanse', 'Cream'], { ...AT_NINE, reminderTime: '22:00' });
  expect(JSON.stringify(await refresh())).not.toMatch(/Levo|Skincare|Cleanse/i);
  show('steps');
  expect((await refresh()).slice(0, 2).map(({ body }) => body)).toEqual([
    'Levothyroxine 75.',
    'Skincare: Cleanse, Cream.',
  ]);
});

test('the last reminder before access ends asks to open the app', async () => {
  addRoutine(device, ['A'], AT_NINE);
  const asksToOpen = (await refresh()).map(({ body }) => body.includes('Open the app'));
  expect(asksToOpen).toEqual([...Array(13).fill(false), true]);
});

test('reminders follow the time zone', async () => {
  addRoutine(device, ['A'], AT_NINE);
  device.timeZone = 'America/Chicago';
  expect((await times())[0]).toBe('03-02T03:00');
});

test('reminders end with access, which ends offline too', async () => {
  addRoutine(device, ['A'], AT_NINE);
  expect((await times()).at(-1)).toBe('03-14T21:00');
  expect(device.select(selectAccess).status).toBe('trial');
  device.goTo(15);
  expect(await times()).toEqual([]);
  expect(device.select(selectIsLocked)).toBe(true);
});

test('reminders stay while the data cannot be read, and go with a sign-out', async () => {
  addRoutine(device, ['A'], AT_NINE);
  expect(await times()).toHaveLength(14);
  device.storage.before = () => Promise.reject(new Error('Busy'));
  await device.dispatch(startApp());
  expect(await times()).toHaveLength(14);

  await device.restart();
  await device.dispatch(signOut());
  expect(await times()).toEqual([]);
});
