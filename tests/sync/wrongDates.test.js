import { DAY_MS } from '@selfcare/records';
import {
  editStep,
  linesFrom,
  march,
  sync,
  titlesOn,
  toggle,
} from '../../apps/mobile/tests/store/support/person.js';
import { expectOnBoth, twoDevices } from '../support/twoDevices.js';

const YEAR_MS = 365 * DAY_MS;

let both, world, a, cleanse;

beforeEach(async () => {
  both = await twoDevices();
  ({ world, a } = both);
  [cleanse] = both.routine.stepIds;
  world.goTo(march(10));
  await sync(a);
});

afterEach(() => world.api.close());

test.each([
  ['offline', () => {}],
  ['after a sync', () => sync(a)],
])('with the date a year behind, an edit is refused %s, and names the date', async (_, prepare) => {
  a.skewMs = -YEAR_MS;
  await prepare();
  expect(() => editStep(a, cleanse, { title: '5 mg' })).toThrow(
    /today is (10 March|March 10),? 2026/,
  );
  a.skewMs = 0;
  await expectOnBoth(both, (device) => titlesOn(device, march(2)), ['Cleanse', 'Tone']);
});

test('two days behind, as after a flight west, an edit is taken', async () => {
  await toggle(a, cleanse);
  a.skewMs = -2 * DAY_MS;
  editStep(a, cleanse, { title: '5 mg' });
  expect(await titlesOn(a, march(8))).toEqual(['5 mg', 'Tone']);
});

test.each([
  ['offline', () => {}],
  ['online', () => sync(a)],
])('an edit made %s with the date a year ahead takes its real day', async (_, afterwards) => {
  a.skewMs = YEAR_MS;
  editStep(a, cleanse, { title: '5 mg' });
  await afterwards();
  a.skewMs = 0;
  await sync(a);
  world.goTo(march(30));
  await expectOnBoth(both, (device) => linesFrom(device, march(9), march(11)), [
    'Cleanse, Tone',
    '5 mg, Tone',
    '5 mg, Tone',
  ]);
});
