import { selectHasUnsynced } from '../../apps/mobile/src/store/selectors/account.js';
import { addRoutine, sync } from '../../apps/mobile/tests/store/support/person.js';
import { deviceRecords } from './deviceRecords.js';
import { createWorld } from './world.js';

/** Devices `a` and `b` on one account, both in step, with a daily routine of two steps. */
export async function twoDevices() {
  const world = await createWorld();
  const a = await world.signedIn('register');
  const b = await world.signedIn('login');
  const routine = addRoutine(a, ['Cleanse', 'Tone']);
  await sync(a, b);
  world.wait(10);
  return { world, a, b, routine };
}

/** Expects each device to hold exactly what the server holds, with nothing left to send. */
export async function expectInStep(world, ...devices) {
  const onServer = await world.serverRecords(devices[0]);
  for (const device of devices) {
    expect(device.select(selectHasUnsynced)).toBe(false);
    expect(deviceRecords(device)).toEqual(onServer);
  }
}

/** Syncs both devices, and expects `look(device)` to give the same on each. */
export async function expectOnBoth({ world, a, b }, look, expected) {
  await sync(a, b, a);
  await expectInStep(world, a, b);
  expect([await look(a), await look(b)]).toEqual([expected, expected]);
}
