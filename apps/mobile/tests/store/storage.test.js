import { jest } from '@jest/globals';
import { prefixOf } from '../../src/store/device/accountDisk.js';
import { saveOutbox } from '../../src/store/device/keepOutbox.js';
import { startApp } from '../../src/store/session.js';
import { syncNow } from '../../src/store/sync/syncNow.js';
import { aloneDevice } from './support/aloneDevice.js';
import { isWrite } from './support/memoryStorage.js';
import { addRoutine, isDone, march, openDay, sync, titlesOn, toggle } from './support/person.js';

let device, stepId;
const status = () => device.state().session.status;
const fail = (when) => {
  device.storage.before = (...call) => when(...call) && Promise.reject(new Error('Disk error'));
};

const rowWith = (part) => [...device.rows.values()].find(({ key }) => key.includes(part));
const damage = (part, value) => device.rows.set(rowWith(part).key, { ...rowWith(part), value });

async function expectDataWhole() {
  expect(status()).toBe('ready');
  expect(await titlesOn(device, march(1))).toEqual(['Cleanse']);
  expect(await isDone(device, stepId, march(1))).toBe(true);
}

// A synced routine, and a check that waits in the outbox.
beforeEach(async () => {
  // redux-persist logs each failed write.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  device = await aloneDevice();
  [stepId] = addRoutine(device, ['Cleanse']).stepIds;
  await sync(device);
  await toggle(device, stepId);
  await device.storage.settled();
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('a load', () => {
  beforeEach(() => device.boot());

  async function expectStartToEndIn(expected) {
    await device.dispatch(startApp());
    expect(await device.dispatch(syncNow())).toBe(false);
    await device.storage.settled();
    expect(status()).toBe(expected);
    expect(device.storage.writes).toEqual([]);
  }

  test.each(['device', '/outbox/', '/record/step/'])(
    'that fails at %s writes nothing, and can be tried again',
    async (key) => {
      fail((method, asked) => (method === 'get' ? asked.includes(key) : asked.from.endsWith(key)));
      await expectStartToEndIn('loadFailed');
      fail(() => false);
      await device.dispatch(startApp());
      await expectDataWhole();
    },
  );

  test.each(
    ['device', '/outbox/', '/checkpoint', '/record/routine/'].flatMap((key) =>
      ['{"pen', 'null', '[]', '7'].map((text) => [key, text]),
    ),
  )('that finds %s to be %s writes nothing', async (key, text) => {
    damage(key, text);
    await expectStartToEndIn('damaged');
  });

  test('that finds a newer format leaves it untouched', async () => {
    damage('device', '{"format":3,"people":[]}');
    await expectStartToEndIn('tooNew');
  });

  test('that finds the keychain locked is no sign-out', async () => {
    device.services.sessionToken.load = () => Promise.reject(new Error('Locked'));
    await expectStartToEndIn('loadFailed');
  });

  test('that is slow is waited for', async () => {
    jest.useFakeTimers();
    device.storage.before = () => new Promise((resolve) => setTimeout(resolve, 60_000));
    const started = device.dispatch(startApp());
    await jest.advanceTimersByTimeAsync(150_000);
    expect(status()).toBe('loading');
    device.storage.before = null;
    await jest.advanceTimersByTimeAsync(60_000);
    await started;
    expect(device.storage.writes).toEqual([]);
    await expectDataWhole();
  });

  test('after a reinstall ignores the token that outlived it', async () => {
    device.rows.clear();
    await expectStartToEndIn('signedOut');
  });
});

test('a damaged row of a day long ago is noticed when it is read, and not written over', async () => {
  await sync(device);
  damage('/record/completion/', '{"cut');
  device.goTo(9);
  await device.restart();
  expect(status()).toBe('ready');
  await expect(openDay(device, march(1))).rejects.toThrow();
  expect(status()).toBe('damaged');
  expect(device.storedText()).toMatch('{"cut');
});

test('a failed write is shown until a retry succeeds, and nothing is lost', async () => {
  fail(isWrite);
  addRoutine(device, ['Floss'], { timeSlot: 'evening' });
  expect(await device.dispatch(saveOutbox())).toBe(false);
  expect(device.state().sync.writeFailed).toBe(true);

  fail(() => false);
  expect(await device.dispatch(saveOutbox())).toBe(true);
  expect(device.state().sync.writeFailed).toBe(false);
  await device.restart();
  expect(await titlesOn(device, march(1))).toEqual(['Cleanse', 'Floss']);
});

test('a sync writes the records with the cursor, and only then the outbox', async () => {
  const own = prefixOf(device.keychain.userId);
  await device.restart();
  await sync(device);
  await device.storage.settled();
  const check = `completion/${stepId}/${march(1)}`;
  expect(device.storage.writes).toMatchObject([
    { remove: [], put: [{ key: `${own}record/${check}` }, { key: `${own}checkpoint` }] },
    { remove: [{ from: `${own}outbox/${check}` }], put: [] },
  ]);
});

test('a sync that cannot write its records keeps the outbox', async () => {
  fail(isWrite);
  expect(await device.dispatch(syncNow())).toBe(false);
  expect(device.state().sync.failure).toBe('error');
  await device.restart();
  await expectDataWhole();
});

test('an edit that was stamped again is stored before it is sent', async () => {
  device.skewMs = 3_600_000;
  await toggle(device, stepId);
  const accept = device.api.sync;
  const rejected = [{ index: 0, code: 'clock_ahead', message: 'Ahead.' }];
  let sentStamp, storedThen;
  jest
    .spyOn(device.api, 'sync')
    .mockImplementationOnce(async (request) => ({ ...(await accept(request)), rejected }))
    .mockImplementationOnce((request) => {
      sentStamp = request.changes[0].record.updatedAt;
      storedThen = device.storedText();
      return accept(request);
    });
  device.storage.before = () => new Promise(setImmediate);
  await sync(device);
  expect(sentStamp).toBe('2027-03-01T12:00:00.001Z');
  expect(storedThen).not.toMatch('2027-03-01T13:00');
});
