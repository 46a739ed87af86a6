// The server sends what only a later release understands.
import { jest } from '@jest/globals';
import { isDraftValid } from '../../src/forms/routine/routineForm.js';
import { collectExport } from '../../src/store/exportData.js';
import { refreshReminders } from '../../src/store/reminders/refresh.js';
import { selectQueued, selectWholeRoutine } from '../../src/store/selectors/records.js';
import { selectNeedsUpdate } from '../../src/store/selectors/plan.js';
import { describeStep } from '../../src/text/schedules.js';
import { aloneDevice, OFFLINE } from './support/aloneDevice.js';
import { addRoutine, editStep, march, sync, titlesOn, toggle } from './support/person.js';

let device, routine, cleanse, tone;

beforeEach(async () => {
  device = await aloneDevice();
  routine = addRoutine(device, ['Cleanse', 'Tone'], {
    reminderEnabled: true,
    reminderTime: '21:00',
  });
  [cleanse, tone] = routine.stepIds;
  await sync(device);
  device.goTo(2);
});

const updatedAt = '2027-03-02T11:00:00.000Z';
const whole = () => device.select(selectWholeRoutine, routine.id);

async function receive(type, record) {
  const real = device.api.sync;
  jest.spyOn(device.api, 'sync').mockImplementationOnce(async (request) => ({
    ...(await real(request)),
    changes: [{ type, record: { ...record, updatedAt } }],
  }));
  await sync(device);
  await device.restart();
}

function receiveTone(fields) {
  const { productIds, ...step } = whole().steps[1];
  return receive('step', { ...step, ...fields });
}

test('a record of an unknown type is kept, and the sync goes on', async () => {
  await receive('mood', { date: march(2), feeling: 'calm' });
  await toggle(device, cleanse);
  await sync(device);
  expect(device.select(selectNeedsUpdate)).toBe(true);

  jest.spyOn(device.api, 'exportAccount').mockRejectedValue(OFFLINE);
  const { data } = await device.dispatch(collectExport());
  expect(data.records.mood).toEqual([{ date: march(2), feeling: 'calm', updatedAt }]);
});

test('a step with an unknown kind of schedule says so, and the rest is planned', async () => {
  await receiveTone({ scheduleOverride: { kind: 'fullMoon', nights: 2 } });
  expect(await titlesOn(device, march(2))).toEqual(['Cleanse']);
  expect(device.select(selectNeedsUpdate)).toBe(true);
  expect(describeStep(whole().routine, whole().steps[1], march(2))).toMatch('Update the app');
  await device.dispatch(refreshReminders());
  expect(device.reminders).not.toEqual([]);
  expect(isDraftValid(whole())).toBe(true);
});

test('an unknown field stops no save, and is sent back as it came', async () => {
  await receiveTone({ colour: 'teal' });
  expect(isDraftValid(whole())).toBe(true);
  editStep(device, tone, { title: 'Toner' });
  expect(device.select(selectQueued, 'step')).toMatchObject([
    { record: { title: 'Toner', colour: 'teal' }, stamps: { '*': updatedAt } },
  ]);
});

test('an unknown category or time of day hides no step, and names nothing on a lock screen', async () => {
  await receive('routine', { ...whole().routine, category: 'fertility', timeSlot: 'night' });
  expect(await titlesOn(device, march(2))).toEqual(['Cleanse', 'Tone']);
  await device.dispatch(refreshReminders());
  expect(device.reminders[0].body).not.toMatch('Skincare');
  expect(isDraftValid(whole())).toBe(true);
});
