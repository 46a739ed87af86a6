// The app is opened after a reminder's time, and the phone has not rung it yet.
import { createReminders } from '../../../src/services/reminders/reminders';
import { refreshReminders } from '../../../src/store/reminders/refresh';
import { signOut } from '../../../src/store/signOut';
import { aloneDevice, marchNoon } from '../../store/support/aloneDevice';
import { addRoutine, editRoutine, toggle } from '../../store/support/person';
import { notifications } from '../support/notifications';

const AT_ELEVEN = { reminderEnabled: true, reminderTime: '23:00', timeSlot: 'evening' };

let device, routine;
const firstPending = () => [...notifications.pending.keys()].sort()[0];

async function refreshAt(instant) {
  jest.setSystemTime(new Date(instant));
  await device.dispatch(refreshReminders());
}

/** Schedules the reminders at noon, and returns the identifier of that evening's. */
async function scheduleTonight() {
  await refreshAt(marchNoon(1));
  jest.setSystemTime(new Date('2027-03-01T23:10Z'));
  return firstPending();
}

beforeEach(async () => {
  jest.setSystemTime(marchNoon(1));
  notifications.permission = 'granted';
  device = await aloneDevice({ now: () => Date.now() });
  device.services.reminders = createReminders();
  routine = addRoutine(device, ['Cleanse'], AT_ELEVEN);
});

test.each(['2027-03-01T23:00Z', '2027-03-01T23:40Z', '2027-03-02T00:10Z'])(
  'it is still waiting at %s',
  async (now) => {
    const tonight = await scheduleTonight();
    await refreshAt(now);
    expect(firstPending()).toBe(tonight);
    expect(notifications.shown).toEqual([]);
  },
);

test.each([
  ['its steps are checked', () => toggle(device, routine.stepIds[0])],
  ['its routine is off', () => editRoutine(device, routine.id, { isActive: false })],
  ['its time is changed', () => editRoutine(device, routine.id, { reminderTime: '22:30' })],
  ['the person signs out', () => device.dispatch(signOut())],
  ['it has rung', () => notifications.pending.delete(firstPending())],
])('it is gone once %s', async (_, change) => {
  const tonight = await scheduleTonight();
  await change();
  await refreshAt('2027-03-01T23:20Z');
  expect(notifications.pending.has(tonight)).toBe(false);
  expect(notifications.shown).toEqual([]);
});

test('it is gone by the next morning', async () => {
  const tonight = await scheduleTonight();
  await refreshAt('2027-03-02T07:00Z');
  expect(notifications.pending.has(tonight)).toBe(false);
});

test('when one of its two routines is checked, it rings once, for the other', async () => {
  const teeth = addRoutine(device, ['Floss'], { ...AT_ELEVEN, name: 'Teeth' });
  const tonight = await scheduleTonight();
  await toggle(device, teeth.stepIds[0]);
  await refreshAt('2027-03-01T23:20Z');
  await refreshAt('2027-03-01T23:21Z');
  expect(notifications.pending.has(tonight)).toBe(false);
  expect(notifications.shown).toMatchObject([{ title: 'Time for your routine' }]);
});
