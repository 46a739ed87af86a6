import { copyFile } from 'node:fs/promises';
import { ENGINES, runSql } from './support/databases.js';
import { expectSameChanges } from './support/people.js';
import {
  completion,
  daysAgo,
  edited,
  edit,
  product,
  routine,
  step,
  times,
  unowned,
} from './support/records.js';
import { useApi } from './support/useApi.js';

describe.each(ENGINES)('pulling on $engine', (engine) => {
  const api = useApi(engine);
  const evening = routine();
  const cleanse = step(evening);
  let mia;
  beforeEach(async () => {
    mia = await api.signUp();
  });

  /** Resolves to a function that restores the database to how it is now. */
  async function backUp() {
    const { location } = api;
    const { postgresUrl } = engine;
    if (!postgresUrl) {
      await api.restart(() => copyFile(location, `${location}.backup`));
      return () => api.restart(() => copyFile(`${location}.backup`, location));
    }
    const name = new URL(location).pathname.slice(1);
    await api.restart(() => runSql(postgresUrl, `create database ${name}_backup template ${name}`));
    return () =>
      api.restart(async () => {
        await runSql(postgresUrl, `drop database ${name}`);
        await runSql(postgresUrl, `alter database ${name}_backup rename to ${name}`);
      });
  }

  const history = (days) => times(days, (index) => completion(cleanse, daysAgo(days - index)));

  test('a first pull brings Today first, then history, then what was written meanwhile', async () => {
    const old = [edit(evening, 'name', daysAgo(30)), ...history(4500)];
    await mia.upload([...old, evening, cleanse]);

    const tablet = mia.another();
    const first = await tablet.push();
    expect(first).toMatchObject({ hasMore: true, currentComplete: true, remaining: 2503 });
    expect(unowned(first.changes).slice(0, 10)).toEqual([
      old[0],
      evening,
      cleanse,
      ...old.slice(-7).reverse(),
    ]);

    const meanwhile = [edited(evening, 1), edited(old[1], 1)];
    await mia.push(...meanwhile);
    const rest = await tablet.pullPages();
    expect(rest.map(({ remaining }) => remaining)).toEqual([503, 0]);
    const pulled = unowned([first, ...rest].flatMap(({ changes }) => changes));
    expect(pulled.slice(-2)).toEqual(meanwhile);
    expectSameChanges(pulled, [
      ...old.filter((change) => change !== old[1]),
      evening,
      cleanse,
      ...meanwhile,
    ]);
    expect(await tablet.pull()).toEqual([]);
  });

  test('pages stay near 1 MB, and say when the current records are complete', async () => {
    const products = times(600, () => product({ notes: 'é'.repeat(2000) }));
    const tablet = mia.another();
    await tablet.push();
    for (let start = 0; start < 600; start += 200)
      await mia.push(...products.slice(start, start + 200));

    const pages = await mia.another().pullPages();
    expect(pages.map(({ currentComplete }) => currentComplete)).toEqual([false, false, true]);
    for (const { changes } of pages)
      expect(Buffer.byteLength(JSON.stringify(changes))).toBeLessThan(1_010_000);
    expect(await tablet.pull()).toEqual(products);
  });

  test('a pull that has fallen over 100,000 writes behind starts afresh', async () => {
    await mia.upload(history(4100));
    const tablet = mia.another();
    await tablet.push();
    const skipWrites = (count) => api.server.db('users').increment('sync_seq', count);
    await skipWrites(60_000);
    await mia.push(evening);
    expect(await tablet.push()).toMatchObject({ afresh: false, hasMore: true });
    await skipWrites(60_000);
    expect(await tablet.push()).toMatchObject({ afresh: true, reset: false });
  });

  test('an unknown or malformed cursor applies the changes and starts over', async () => {
    const theirs = (await (await api.signUp()).push(routine())).cursor;
    await mia.push(evening);
    for (const cursor of [
      theirs,
      '',
      'nonsense',
      '9.abc.9.0',
      '0.new.5.0',
      '\u0000',
      7,
      { seq: 1 },
    ]) {
      const reply = await mia.sync({ cursor, changes: [cleanse] });
      expect([reply.reset, unowned(reply.changes)]).toEqual([true, [evening, cleanse]]);
    }
  });

  test('a restore is noticed even after the same write numbers were used again', async () => {
    await mia.push(evening);
    const tablet = mia.another();
    await tablet.push();
    const restore = await backUp();
    await mia.push(cleanse);
    await restore();

    const gel = product();
    expect((await tablet.push(gel)).reset).toBe(false);
    const reply = await mia.push();
    expect([reply.reset, unowned(reply.changes)]).toEqual([true, [evening, gel]]);
    await mia.push(evening, cleanse);
    expect(await tablet.pull()).toEqual([cleanse]);
  });

  test('a restore is noticed when it loses a write that was acknowledged in mid-paging', async () => {
    await mia.upload(history(4500));
    const tablet = mia.another();
    await tablet.push();
    const restore = await backUp();
    expect((await tablet.push(evening)).hasMore).toBe(true);
    await restore();
    expect((await tablet.push()).reset).toBe(true);
  });
});
