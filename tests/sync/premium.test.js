import { DAY_MS } from '@selfcare/records';
import { createLocalBilling } from '../../apps/mobile/src/services/billing.js';
import {
  callApi,
  purchase,
  restorePurchase,
  shareRoutine,
} from '../../apps/mobile/src/store/account.js';
import { addSharedRoutine } from '../../apps/mobile/src/store/edits/copies.js';
import { selectAccess } from '../../apps/mobile/src/store/selectors/account.js';
import { selectWholeRoutine } from '../../apps/mobile/src/store/selectors/records.js';
import { signIn } from '../../apps/mobile/src/store/session.js';
import { readClock } from '../../apps/mobile/src/store/slices/clock.js';
import { addProduct, editStep, march, sync } from '../../apps/mobile/tests/store/support/person.js';
import { expectInStep, twoDevices } from '../support/twoDevices.js';
import { ADA, BEA } from '../support/world.js';

let world, a, b, routine;

beforeEach(async () => ({ world, a, b, routine } = await twoDevices()));

afterEach(() => world.api.close());

function statusOn(device) {
  device.dispatch(readClock());
  return device.select(selectAccess).status;
}

describe('after the trial', () => {
  let billing;

  beforeEach(() => {
    billing = a.services.billing = createLocalBilling(a.services);
    world.goTo(march(16));
  });

  test('a purchase unlocks this device, also after a restart, and the others', async () => {
    expect(statusOn(a)).toBe('expired');
    expect(await a.dispatch(purchase('monthly'))).toBe(true);
    await a.restart();
    await sync(b);
    expect([a, b].map(statusOn)).toEqual(['active', 'active']);
    world.goTo('2027-04-16');
    expect(statusOn(a)).toBe('expired');
  });

  test('a sync that was answered before a purchase, and arrives after it, does not lock again', async () => {
    const device = world.device({
      async adapter(config) {
        const reply = await world.api.adapter(config);
        if (config.url === '/sync' && statusOn(device) === 'expired')
          await device.dispatch(purchase('monthly'));
        return reply;
      },
    });
    device.services.billing = billing;
    await device.dispatch(signIn('login', ADA));
    await sync(device);
    expect(device.requests.filter(({ url }) => url === '/sync')).toHaveLength(1);
    expect(statusOn(device)).toBe('active');
  });

  test('a cancelled or refused purchase, or a restore of none, changes nothing', async () => {
    billing.purchase = async () => null;
    expect(await a.dispatch(purchase('monthly'))).toBe(false);
    billing.purchase = () => Promise.reject(new Error('Declined'));
    await expect(a.dispatch(purchase('monthly'))).rejects.toThrow('Declined');
    expect(await a.dispatch(restorePurchase())).toBe(false);
    expect(statusOn(a)).toBe('expired');
  });

  test('offline, the store is not asked', async () => {
    world.api.fail({ lose: 'request' });
    await expect(a.dispatch(purchase('yearly'))).rejects.toThrow("You're offline");
    expect(await billing.currentEntitlement()).toBeNull();
  });

  test('a purchase whose receipt was lost on the way can be restored', async () => {
    world.api.fail({ path: '/entitlement/receipt', lose: 'request' });
    await expect(a.dispatch(purchase('yearly'))).rejects.toThrow("You're offline");
    expect(await a.dispatch(restorePurchase())).toBe(true);
    expect(statusOn(a)).toBe('active');
  });

  test('a clock that is set back gives no more trial once it has synced', async () => {
    a.skewMs = -10 * DAY_MS;
    await sync(a);
    expect(statusOn(a)).toBe('expired');
  });
});

test('a share has the unsynced edits; its copy is off, starts today and has no products', async () => {
  const scheduleOverride = { kind: 'everyNDays', intervalDays: 3, anchorDate: march(2) };
  editStep(a, routine.stepIds[0], { scheduleOverride, productIds: [addProduct(a, 'Serum')] });
  const { id } = await a.dispatch(shareRoutine(routine.id));

  world.goTo(march(10));
  const friend = await world.signedIn('register', BEA);
  const copyId = friend.dispatch(addSharedRoutine(await friend.dispatch(callApi('getShare', id))));
  expect(friend.select(selectWholeRoutine, copyId)).toMatchObject({
    routine: { isActive: false, startDate: march(10), sourceShareId: id },
    steps: [{ scheduleOverride: { anchorDate: march(11) }, productIds: [] }, { title: 'Tone' }],
  });
  await sync(friend);
  await expectInStep(world, friend);
});

test('offline, sharing says so', async () => {
  editStep(a, routine.stepIds[0], { title: 'Unsynced' });
  world.api.fail({ lose: 'request', times: Infinity });
  await expect(a.dispatch(shareRoutine(routine.id))).rejects.toThrow("You're offline");
});
