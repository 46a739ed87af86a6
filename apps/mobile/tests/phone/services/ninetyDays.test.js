import { addDays, datesFrom, instantOf } from '@selfcare/planner';
import { Platform } from 'react-native';
import { moveStep } from '../../../src/store/edits/moves';
import { addRoutine, editRoutine, entriesOn, toggle } from '../../store/support/person';
import { phoneInPocket } from '../support/pocket';
import { tasks } from '../support/tasks';

const [NEW_YORK, BERLIN] = ['America/New_York', 'Europe/Berlin'];
const DOSES = ['07:00', '15:00', '23:00'];
const SLOTS = ['morning', 'afternoon', 'evening'];
const at = (reminderTime) => ({ reminderEnabled: true, reminderTime });
const ASKS_TO_OPEN = /Open the app to keep your reminders coming/;

let phone, skin, titles;

async function setUp() {
  phone = await phoneInPocket('2027-03-01T11:00Z', NEW_YORK);
  await phone.use(() => {
    const doses = DOSES.map((time, i) => ({
      title: 'Dose',
      timeSlotOverride: SLOTS[i],
      ...at(time),
    }));
    const medicine = addRoutine(phone, doses, { category: 'medications' });
    skin = addRoutine(phone, ['Cleanse'], { timeSlot: 'evening', ...at('21:00') });
    const mask = addRoutine(phone, ['Mask'], {
      defaultSchedule: { kind: 'weekdays', weekdays: [0] },
      ...at('02:30'),
    });
    const injection = addRoutine(phone, ['Injection'], {
      defaultSchedule: { kind: 'everyNDays', intervalDays: 50, anchorDate: '2027-03-02' },
      ...at('10:00'),
    });
    titles = Object.fromEntries(
      Object.entries({ medicine, skin, mask, injection }).flatMap(([name, { stepIds }]) =>
        stepIds.map((id) => [id, name]),
      ),
    );
  });
}

const waitUntil = (date, time) => phone.waitUntil(instantOf({ date, time }, phone.timeZone));

const heard = () =>
  phone.rung.map(
    ({ wallTime, steps }) => `${wallTime} ${steps.map(({ stepId }) => titles[stepId])}`,
  );

test('in 90 days, each reminder that is due rings once, and nothing else rings', async () => {
  const days = datesFrom('2027-03-01', 90);
  const skipped = ['2027-03-03', '2027-03-25', '2027-05-04'];
  const checkedEarly = ['2027-03-05', '2027-05-20'];
  const pause = { from: '2027-03-08', to: '2027-03-15' };
  const flights = { '2027-03-20': ['13:00', BERLIN], '2027-05-10': ['21:30', NEW_YORK] };
  await setUp();

  for (const date of days) {
    if (date.startsWith('2027-04')) {
      // The app is never opened, and the system runs its task on some days only.
      waitUntil(date, '04:00');
      if (/[05]$/.test(date)) await tasks.run('background').then(() => phone.close());
      continue;
    }
    waitUntil(date, '07:05');
    if (/[147]$/.test(date)) await phone.answer('Done');
    waitUntil(date, '12:00');
    if (date === addDays(pause.from, -1))
      await phone.use(() => editRoutine(phone, skin.id, { pause }));
    if (checkedEarly.includes(date)) await phone.use(() => toggle(phone, skin.stepIds[0]));
    if (skipped.includes(date)) {
      await phone.use(async () => {
        const entry = (await entriesOn(phone, date)).find(({ routineId }) => routineId === skin.id);
        phone.dispatch(moveStep(entry, date, null));
      });
    }
    if (flights[date]) {
      waitUntil(date, flights[date][0]);
      phone.timeZone = flights[date][1];
      await phone.use();
    }
  }
  waitUntil(days.at(-1), '23:59');

  const isPaused = (date) => date >= pause.from && date <= pause.to;
  const clockChanges = ['2027-03-14', '2027-03-28'];
  const expected = days.flatMap((date, i) =>
    [
      i % 7 === 6 && `${clockChanges.includes(date) ? '03:30' : '02:30'} mask`,
      '07:00 medicine',
      i % 50 === 1 && '10:00 injection',
      // The flight east jumps from 13:00 to 18:00, and the dose in between rings on landing.
      `${date === '2027-03-20' ? '18:00' : '15:00'} medicine`,
      !isPaused(date) && ![...skipped, ...checkedEarly].includes(date) && '21:00 skin',
      '23:00 medicine',
    ].flatMap((ring) => (ring ? `${date}T${ring}` : [])),
  );
  expect(heard()).toEqual(expected);
  expect(phone.rung.filter(({ body }) => ASKS_TO_OPEN.test(body))).toEqual([]);
});

test('with no work in the background, the last one says so before any is left out', async () => {
  await setUp();
  waitUntil('2027-05-29', '23:59');
  const asking = heard().filter((_, i) => ASKS_TO_OPEN.test(phone.rung[i].body));
  expect(asking).toEqual(['2027-03-15T07:00 medicine']);
  expect(heard().at(-1)).toBe(asking[0]);
  expect(heard()).toHaveLength(14 * 4 + 4);
});

test('after a force-quit, opening the app sets every reminder again', async () => {
  await setUp();
  await phone.close({ isForced: true });
  waitUntil('2027-03-01', '12:00');
  expect(heard()).toEqual(Platform.select({ ios: ['2027-03-01T07:00 medicine'], android: [] }));
  await phone.use();
  waitUntil('2027-03-01', '23:59');
  expect(heard().slice(-3)).toEqual(
    ['15:00 medicine', '21:00 skin', '23:00 medicine'].map((ring) => `2027-03-01T${ring}`),
  );
});
