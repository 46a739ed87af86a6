import { addTime } from '../../apps/mobile/src/store/edits/completions.js';
import { moveStep } from '../../apps/mobile/src/store/edits/moves.js';
import { setPauses } from '../../apps/mobile/src/store/edits/pauses.js';
import { setPreferences } from '../../apps/mobile/src/store/edits/preferences.js';
import { collectExport } from '../../apps/mobile/src/store/exportData.js';
import { selectTimesDone } from '../../apps/mobile/src/store/selectors/checks.js';
import { selectNightEnds } from '../../apps/mobile/src/store/selectors/plan.js';
import { selectWholeRoutine } from '../../apps/mobile/src/store/selectors/records.js';
import {
  editRoutine,
  entriesOn,
  linesFrom,
  march,
  sync,
  titlesOn,
  toggle,
} from '../../apps/mobile/tests/store/support/person.js';
import { expectOnBoth, twoDevices } from '../support/twoDevices.js';

let both, world, a, b, routine;

beforeEach(async () => {
  both = await twoDevices();
  ({ world, a, b, routine } = both);
});

afterEach(() => world.api.close());

function addFirstStep(device, time) {
  const whole = device.select(selectWholeRoutine, routine.id);
  device.dispatch(addTime({ ...whole, step: whole.steps[0] }, { date: march(1), time }));
}

const hoursDone = (device) =>
  device
    .select(selectTimesDone, { stepId: routine.stepIds[0], date: march(1) })
    .map(({ completedAt }) => new Date(completedAt).getUTCHours());

test('two devices that each add a first dose, as needed, lose neither', async () => {
  editRoutine(a, routine.id, { defaultSchedule: { kind: 'asNeeded' } });
  await sync(a, b);
  addFirstStep(a, '08:00');
  addFirstStep(b, '11:00');
  await expectOnBoth(both, hoursDone, [8, 11]);
});

test('another dose outlasts an uncheck on a device that had not heard of it', async () => {
  await toggle(a, routine.stepIds[0]);
  await sync(a, b);
  addFirstStep(b, '11:00');
  world.wait(1);
  await toggle(a, routine.stepIds[0]);
  await expectOnBoth(both, hoursDone, [11]);
});

test('a check from weeks ago that arrives by sync moves what counts from it', async () => {
  const defaultSchedule = {
    kind: 'everyNWeeks',
    intervalWeeks: 4,
    anchorDate: march(1),
    fromLastDone: true,
  };
  editRoutine(a, routine.id, { defaultSchedule });
  world.goTo(march(20));
  await sync(a, b);
  await b.restart();
  expect(await titlesOn(b, march(20))).toEqual(['Cleanse', 'Tone']);
  await toggle(a, routine.stepIds[0], march(2));
  await expectOnBoth(both, (device) => titlesOn(device, march(20)), []);
});

test('skips, pauses and the end of the night reach the other device and the export', async () => {
  const [cleanse] = await entriesOn(a, march(1));
  a.dispatch(moveStep(cleanse, march(1), null));
  a.dispatch(setPreferences({ nightEnds: '08:00' }));
  b.dispatch(setPauses({ [routine.id]: { from: march(2), to: march(2) } }));
  const look = async (device) => [
    ...(await linesFrom(device, march(1), march(3))),
    device.select(selectNightEnds),
  ];
  await expectOnBoth(both, look, ['Tone', '', 'Cleanse, Tone', '08:00']);
  expect((await b.dispatch(collectExport())).data.records).toMatchObject({
    move: [{ date: march(1), to: null }],
    preferences: [{ nightEnds: '08:00' }],
    routine: [{ pause: { from: march(2) } }],
  });
});
