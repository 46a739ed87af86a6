import { DAY_MS } from '@selfcare/records';
import {
  deleteProduct,
  restoreProduct,
  saveProduct,
} from '../../apps/mobile/src/store/edits/products.js';
import {
  changeCycleSettings,
  changePeriods,
  logPeriod,
} from '../../apps/mobile/src/store/edits/cycle.js';
import {
  deleteRoutine,
  restoreRoutine,
  setRoutineActive,
} from '../../apps/mobile/src/store/edits/routines.js';
import {
  selectDeletedElsewhere,
  selectDeletedProducts,
  selectDeletedRoutines,
} from '../../apps/mobile/src/store/selectors/deleted.js';
import { selectLive } from '../../apps/mobile/src/store/selectors/records.js';
import {
  addProduct,
  editStep,
  entriesOn,
  isDone,
  march,
  sync,
  titlesOn,
  toggle,
} from '../../apps/mobile/tests/store/support/person.js';
import { expectOnBoth, twoDevices } from '../support/twoDevices.js';

let both, world, a, b, routine, cleanse, tone, serum;

// On 5 March, Cleanse has a product, a check and an earlier title.
beforeEach(async () => {
  both = await twoDevices();
  ({ world, a, b, routine } = both);
  [cleanse, tone] = routine.stepIds;
  serum = addProduct(a, 'Serum');
  editStep(a, cleanse, { productIds: [serum] });
  await toggle(a, cleanse);
  world.goTo(march(5));
  editStep(a, cleanse, { title: 'Wash' });
  await sync(a, b);
  world.wait(10);
});

afterEach(() => world.api.close());

const names = (selector) => (device) => device.select(selector).map(({ name }) => name);

async function pastOf(device) {
  const firstOn = async (day) => {
    const [entry] = await entriesOn(device, march(day));
    return entry && [entry.step.title, ...entry.productIds];
  };
  return [await firstOn(1), await firstOn(5), await isDone(device, cleanse, march(1))];
}

const wholePast = () => [['Cleanse', serum], ['Wash', serum], true];

async function upkeepAfter(days) {
  world.time += days * DAY_MS;
  await world.api.server.runUpkeep();
}

test.each([
  ['routine', () => deleteRoutine(routine.id)],
  ['product', () => deleteProduct(serum)],
])('Undo brings a %s back whole, also after a sync', async (_, deletion) => {
  const undo = a.dispatch(deletion());
  await sync(a, b);
  expect(await pastOf(b)).not.toEqual(wholePast());
  a.dispatch(undo);
  await expectOnBoth(both, pastOf, wholePast());
});

test('a routine stays deleted though its switch is flipped elsewhere, and is restored whole', async () => {
  a.dispatch(deleteRoutine(routine.id));
  world.goTo(march(6));
  b.dispatch(setRoutineActive(routine.id, false));
  await expectOnBoth(both, names(selectDeletedRoutines), ['Skincare']);
  expect([a, b].map(names(selectDeletedElsewhere))).toEqual([[], ['Skincare']]);

  await upkeepAfter(29);
  a.dispatch(restoreRoutine(routine.id));
  await expectOnBoth(both, pastOf, wholePast());
  expect(await titlesOn(a, march(6))).toEqual([]);
  expect(names(selectDeletedElsewhere)(b)).toEqual([]);
});

test('a product stays deleted though it is rated elsewhere, and is restored with both', async () => {
  a.dispatch(deleteProduct(serum));
  world.wait(1);
  b.dispatch(saveProduct({ id: serum, rating: 5 }));
  await expectOnBoth(both, names(selectDeletedProducts), ['Serum']);

  await upkeepAfter(29);
  b.dispatch(restoreProduct(serum));
  await expectOnBoth(both, pastOf, wholePast());
  expect(a.select(selectLive, 'product', { id: serum }).rating).toBe(5);
});

test('the 30 days start when the server hears, and a device that went on using it is told', async () => {
  b.dispatch(deleteRoutine(routine.id));
  world.goTo('2027-04-14');
  await toggle(a, tone);
  await sync(a, b);
  await upkeepAfter(29);
  await sync(a);
  await a.restart();
  expect(names(selectDeletedElsewhere)(a)).toEqual(['Skincare']);

  a.dispatch(restoreRoutine(routine.id));
  await expectOnBoth(both, (device) => isDone(device, tone, '2027-04-14'), true);
});

test('after 30 days neither can be restored, and earlier days still name the product', async () => {
  a.dispatch(deleteProduct(serum));
  await sync(a);
  await upkeepAfter(31);
  await expectOnBoth(both, pastOf, [['Cleanse', serum], ['Wash'], true]);
  expect(() => a.dispatch(restoreProduct(serum))).toThrow('has been erased');

  a.dispatch(deleteRoutine(routine.id));
  await sync(a);
  await upkeepAfter(31);
  await expectOnBoth(both, names(selectDeletedRoutines), []);
  expect(() => a.dispatch(restoreRoutine(routine.id))).toThrow('has been erased');
});

test('a device that missed deletions for months brings nothing back, and loses no edit', async () => {
  a.dispatch(changeCycleSettings({ enabled: true }));
  a.dispatch(logPeriod('2027-02-11'));
  await sync(a, b);
  a.dispatch(changePeriods({ remove: '2027-02-11' }));
  await toggle(a, cleanse, march(1));
  await sync(a);
  await upkeepAfter(80);

  editStep(b, tone, { note: 'From the device that was away' });
  await sync(b);
  expect(await isDone(b, cleanse, march(1))).toBe(false);
  const onServer = JSON.stringify(await world.serverRecords(b));
  expect(onServer).toMatch('From the device that was away');
  expect(onServer + b.storedText()).not.toMatch('2027-02-11');
});
