// How much the device writes for one small edit. The benchmark prints it, and a test limits it.
import { addDays } from '@selfcare/planner';
import { saveOutbox } from '../../apps/mobile/src/store/device/keepOutbox.js';
import { saveProduct } from '../../apps/mobile/src/store/edits/products.js';
import { selectLive } from '../../apps/mobile/src/store/selectors/records.js';
import { changesQueued } from '../../apps/mobile/src/store/slices/outbox.js';
import { addRoutine, march, sync, toggle } from '../../apps/mobile/tests/store/support/person.js';
import { createWorld } from './world.js';

const CHECKS_A_DAY = 30;

/** The size of the rows' keys and values. */
export const bytesOf = (rows) => Buffer.byteLength(rows.flatMap(Object.values).join(''));

/** `prepare(device, world)` gives the edit to measure. */
async function bytesWritten(prepare) {
  const world = await createWorld();
  try {
    const device = await world.signedIn('register');
    const edit = await prepare(device, world);
    await device.dispatch(saveOutbox());
    device.storage.writes.length = 0;
    await edit();
    await device.dispatch(saveOutbox());
    return bytesOf(device.storage.writes.flatMap(({ put = [] }) => put));
  } finally {
    await world.api.close();
  }
}

/** Each of the days offline has left 30 checks waiting to be sent. */
export const bytesOfOfflineCheck = (daysOffline) =>
  bytesWritten(async (device, world) => {
    const titles = Array.from({ length: CHECKS_A_DAY }, (_, i) => `Step ${i + 1}`);
    const { stepIds } = addRoutine(device, titles);
    await sync(device);
    for (let day = 1; day <= daysOffline; day += 1) {
      for (const stepId of stepIds) await toggle(device, stepId);
      world.goTo(addDays(march(1), day));
    }
    return () => toggle(device, stepIds[0]);
  });

/** With the sync that follows it. */
export const bytesOfRating = (productCount) =>
  bytesWritten(async (device, world) => {
    const at = new Date(world.time).toISOString();
    const products = Array.from({ length: productCount }, (_, i) => ({
      id: device.services.newId(),
      name: `Serum ${i + 1}`,
      category: 'skincare',
      status: 'using',
      createdAt: at,
      updatedAt: at,
    }));
    device.dispatch(changesQueued(products.map((record) => ({ type: 'product', record }))));
    await sync(device);
    return () => {
      const product = device.select(selectLive, 'product', products[0]);
      device.dispatch(saveProduct({ ...product, rating: 4 }));
      return sync(device);
    };
  });
