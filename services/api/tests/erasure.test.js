import { readdir, readFile, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { DatabaseSync } from '@photostructure/sqlite';
import { DAY_MS, tombstoneOf } from '@selfcare/records';
import { ENGINES } from './support/databases.js';
import { expectSameChanges } from './support/people.js';
import {
  completion,
  cycleErasure,
  cycleSettings,
  deleted,
  edited,
  period,
  edit,
  product,
  routine,
  step,
  tag,
} from './support/records.js';
import { useApi } from './support/useApi.js';

const evening = routine({ name: 'Secret routine' });
const cleanse = step(evening, { title: 'Secret step' });
const gel = product();
const contents = [
  cleanse,
  tag(cleanse, gel),
  completion(cleanse, '2027-03-01'),
  completion(cleanse, '2027-03-02', { routineId: evening.record.id }),
  edit(evening, 'name', '2027-03-01'),
  edit(cleanse, 'title', '2027-03-01'),
];
const morning = routine();
const rinse = step(morning);
const unrelated = [gel, morning, rinse, completion(rinse, '2027-03-01')];
const deletion = deleted(evening, 1);
const tombstone = tombstoneOf(deletion);

describe.each(ENGINES)('on $engine', (engine) => {
  const api = useApi(engine);
  let mia;
  beforeEach(async () => {
    mia = await api.signUp();
    await mia.push(evening, ...contents, ...unrelated);
    await mia.createShare(evening.record.id);
  });

  async function upkeepAfter(days) {
    api.advance(days * DAY_MS);
    await Promise.all([api.server.runUpkeep(), api.server.runUpkeep()]);
  }

  describe('the purge', () => {
    test('leaves only a tombstone after 30 days, which devices pull', async () => {
      await mia.push(deletion);
      await upkeepAfter(30);
      expectSameChanges(await mia.everything(), [deletion, ...contents, ...unrelated]);
      await upkeepAfter(1);
      expect(await mia.pull()).toEqual([tombstone]);
      expectSameChanges(await mia.everything(), [tombstone, ...unrelated]);
      expect(JSON.stringify(await api.dump())).not.toContain('Secret');
    });

    test('spares a routine that was revived', async () => {
      await mia.push(deletion);
      await mia.push(edited(evening, 2));
      await upkeepAfter(31);
      expectSameChanges(await mia.everything(), [edited(evening, 2), ...contents, ...unrelated]);
    });

    test('runs at start', async () => {
      await mia.push(deletion);
      api.advance(31 * DAY_MS);
      await api.restart(() => {});
      await api.server.ready();
      await api.restart(() => {});
      expect(await mia.pull()).toEqual([tombstone]);
    });

    test('cannot be undone by a device that was away, which gets the tombstone', async () => {
      await mia.push(deletion);
      await upkeepAfter(31);
      await mia.pull();
      for (const late of [[evening], contents]) {
        const reply = await mia.push(...late.map((change) => edited(change, 60)));
        expect(reply).toMatchObject({ rejected: [], changes: [tombstone] });
      }
      expectSameChanges(await mia.everything(), [tombstone, ...unrelated]);
    });

    test('also follows from a tombstone that a device uploads', async () => {
      const reply = await mia.push(completion(cleanse, '2027-03-03'), step(evening), tombstone);
      expect(reply.changes).toMatchObject([tombstone]);
      expectSameChanges(await mia.everything(), [tombstone, ...unrelated]);
      expect((await api.dump()).shares).toEqual([]);
      expect((await mia.push(tombstone)).changes).toEqual([]);
    });
  });

  test('erasing cycle data deletes what came before it, for good', async () => {
    const cycleData = [
      cycleSettings(),
      period('2026-11-17'),
      edit(cycleSettings(), 'enabled', '2026-11-17'),
    ];
    const newer = edited(period('2027-03-09'), 9);
    const erasure = edited(cycleErasure(), 5);
    await mia.push(...cycleData, newer);
    await mia.push(period('2026-10-20'), erasure);
    expect(await mia.push(...cycleData)).toMatchObject({ rejected: [], changes: [] });
    expectSameChanges(await mia.everything(), [evening, ...contents, ...unrelated, newer, erasure]);
  });
});

describe("SQLite's files", () => {
  const api = useApi();

  async function paths() {
    const folder = dirname(api.location);
    return (await readdir(folder)).map((name) => join(folder, name));
  }

  const filesHold = async (text) =>
    Buffer.concat(await Promise.all((await paths()).map((path) => readFile(path)))).includes(text);

  test('keep no trace of erased cycle data or of a deleted account', async () => {
    const mia = await api.signUp();
    await mia.push(evening, period('2026-11-17'));
    expect(await filesHold('2026-11-17')).toBe(true);
    await mia.push(edited(cycleErasure(), 1));
    expect(await filesHold('2026-11-17')).toBe(false);
    await mia.deleteAccount();
    expect([await filesHold('Secret'), await filesHold(mia.email)]).toEqual([false, false]);
  });

  test('lose erased data once a backup has ended, and nothing waits for that', async () => {
    const mia = await api.signUp();
    await mia.push(period('2026-11-17'));
    const backup = new DatabaseSync(api.location, { readOnly: true });
    backup.exec('begin; select * from records');

    await mia.push(edited(cycleErasure(), 1));
    expect(await api.server.db.raw('pragma busy_timeout')).toEqual([{ timeout: 0 }]);
    expect((await mia.push(evening)).rejected).toEqual([]);
    expect(await filesHold('2026-11-17')).toBe(true);

    backup.close();
    while ((await stat(`${api.location}-wal`)).size > 0) await sleep(50);
    expect(await filesHold('2026-11-17')).toBe(false);
  });

  (process.platform === 'win32' ? test.skip : test)('are private to the user', async () => {
    for (const path of [dirname(api.location), ...(await paths())])
      expect((await stat(path)).mode & 0o077).toBe(0);
  });
});
