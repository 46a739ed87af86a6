import { readFileSync } from 'node:fs';
import { readLastDone } from '../../src/store/device/doneDays.js';
import { selectOutbox } from '../../src/store/selectors/account.js';
import { selectProducts } from '../../src/store/selectors/records.js';
import { aloneDevice } from './support/aloneDevice.js';
import { daysShown, isDone, march, toggle } from './support/person.js';

// A fixture is what a release wrote, with each value parsed. It must never be regenerated.
test('a device that release 1.0.0 wrote opens whole', async () => {
  const { keychain, values } = JSON.parse(
    readFileSync(new URL('fixtures/format1.json', import.meta.url)),
  );
  const stored = Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]);
  const device = Object.assign(await aloneDevice(), { keychain, values: new Map(stored) });
  device.goTo(3);
  await device.restart();

  const [product] = device.select(selectProducts);
  expect(product).toMatchObject({ name: 'Balm', rating: 4 });
  const days = await daysShown(device, march(1), march(3));
  expect(days).toMatchObject(
    ['Cleanse', 'Cleanse', 'Double cleanse'].map((title, i) => ({
      position: { day: 10 + i, phase: 'follicular' },
      morning: [{ step: { title }, productIds: [product.id] }],
    })),
  );
  const [{ stepId, routineId }] = days[0].morning;
  expect(await Promise.all(days.map(({ date }) => isDone(device, stepId, date)))).toEqual([
    true,
    false,
    true,
  ]);
  expect(device.select(selectOutbox).waiting).toMatchObject([
    { record: { stepId, date: march(3) } },
  ]);
  expect(device.state().leftDrafts[routineId].routine.name).toBe('Half typed');
  await toggle(device, stepId);
  expect(await device.dispatch(readLastDone([stepId]))).toEqual({ [stepId]: march(1) });
});
