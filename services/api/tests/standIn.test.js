import { deviceOn, expectRefusal, signUp } from './support/people.js';
import { product, START } from './support/records.js';
import { createStandIn } from './support/standIn.js';

describe.each(['loopback', 'its adapter'])('the stand-in over %s', (way) => {
  let api;
  let mia;
  let impatient;

  beforeEach(async () => {
    api = await createStandIn({ now: () => START });
    const transport =
      way === 'loopback' ? { baseUrl: await api.listen() } : { adapter: api.adapter };
    mia = await signUp(transport);
    impatient = deviceOn({ ...transport, timeoutMs: 50 }, mia.token);
  });
  afterEach(() => api.close());

  test('refuses the chosen path, the chosen number of times', async () => {
    api.fail({ path: '/sync', status: 401 });
    api.fail({ path: '/account', status: 404, times: Infinity });
    await expectRefusal(mia.getAccount(), 404, 'not_found');
    await expectRefusal(mia.push(), 401, 'unauthorized');
    expect(await mia.pull()).toEqual([]);
    await expectRefusal(mia.getAccount(), 404, 'not_found');
    api.heal();
    expect((await mia.getAccount()).user).toEqual(mia.user);
  });

  test.each([
    [{ lose: 'request' }, 0],
    [{ lose: 'reply' }, 1],
  ])('%j looks offline and stores %i', async (fault, stored) => {
    api.fail(fault);
    await expectRefusal(mia.push(product()), 0, 'offline');
    expect(await mia.everything()).toHaveLength(stored);
  });

  test('times out', async () => {
    api.fail({ timeout: true });
    await expectRefusal(impatient.push(product()), 0, 'offline');
  });

  test('still answers after a delay', async () => {
    api.fail({ delayMs: 20 });
    expect((await mia.push(product())).changes).toHaveLength(1);
  });
});
