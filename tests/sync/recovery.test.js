import { clearDamage, collectRescueCopy } from '../../apps/mobile/src/store/device/rescue.js';
import { selectLostUser } from '../../apps/mobile/src/store/selectors/account.js';
import { signIn } from '../../apps/mobile/src/store/session.js';
import { syncNow } from '../../apps/mobile/src/store/sync/syncNow.js';
import {
  editStep,
  isDone,
  march,
  sync,
  titlesOn,
  toggle,
} from '../../apps/mobile/tests/store/support/person.js';
import { expectInStep, twoDevices } from '../support/twoDevices.js';
import { ADA } from '../support/world.js';

let world, a, cleanse, tone;

beforeEach(async () => {
  let routine;
  ({ world, a, routine } = await twoDevices());
  [cleanse, tone] = routine.stepIds;
});

afterEach(() => world.api.close());

const titlesIn = ({ records }) => records.step.map(({ title }) => title).sort();

test("after the site's data is cleared under the open app, signing in downloads everything", async () => {
  a.rows.clear();
  a.keychain = null;
  await toggle(a, cleanse);
  await sync(a);
  await a.restart();
  await a.dispatch(signIn('login', ADA));
  await sync(a);
  expect(await titlesOn(a, march(1))).toEqual(['Cleanse', 'Tone']);
  expect(await isDone(a, cleanse, march(1))).toBe(true);
  await expectInStep(world, a);
});

test('with one row damaged, the rest can be saved as a copy, and then all is fetched again', async () => {
  editStep(a, tone, { title: 'Not synced yet' });
  await a.storage.settled();
  const row = [...a.rows.values()].find(({ key }) => key.endsWith(`/record/step/${cleanse}`));
  row.value = '{"cut off';
  await a.restart();
  expect(a.state().session.status).toBe('damaged');

  const copy = await a.dispatch(collectRescueCopy());
  expect(titlesIn(copy)).toEqual(['Not synced yet']);
  expect(Object.values(copy.unreadable)).toEqual(['{"cut off']);

  await a.dispatch(clearDamage());
  await a.restart();
  await sync(a);
  expect(await titlesOn(a, march(1))).toEqual(['Cleanse', 'Not synced yet']);
  await expectInStep(world, a);
});

test('if the server is restored to before the account, its data can still be saved as a copy', async () => {
  await world.api.server.db('users').delete();
  await a.dispatch(syncNow());
  await a.dispatch(signIn('register', ADA));
  const copy = await a.dispatch(collectRescueCopy(a.select(selectLostUser).id));
  expect(copy).toMatchObject({ format: 2, user: { email: ADA.email } });
  expect(titlesIn(copy)).toEqual(['Cleanse', 'Tone']);
});
