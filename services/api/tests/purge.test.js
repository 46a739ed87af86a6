// Thirty days on, the server keeps only what some day shows.
import { DAY_MS } from '@selfcare/records';
import { ENGINES } from './support/databases.js';
import {
  at,
  completion,
  cycleSettings,
  daysAgo,
  deleted,
  edit,
  edited,
  period,
  product,
  routine,
  step,
  tag,
  times,
  withFields,
} from './support/records.js';
import { useApi } from './support/useApi.js';

const evening = routine();
const cleanse = step(evening);

describe.each(ENGINES)('the purge on $engine', (engine) => {
  const api = useApi(engine);
  let mia;
  beforeEach(async () => {
    mia = await api.signUp();
    await mia.upload([evening, cleanse]);
  });

  async function storedAfter(days) {
    api.advance(days * DAY_MS);
    await api.server.runUpkeep();
    return JSON.stringify(await api.dump());
  }

  test("erases a removed period's date, also from settings that still name it", async () => {
    const logged = period('2026-11-17');
    await mia.upload([cycleSettings({ lastPeriodStart: '2026-11-17' }), deleted(logged, 1)]);
    expect(await storedAfter(30)).toMatch('2026-11-17');
    expect(await storedAfter(1)).not.toMatch('2026-11-17');
  });

  test('erases an unchecked day, a corrected typo, and a step that no day had', async () => {
    const typo = edited(cleanse, 1, { title: 'Clense' });
    const corrected = edited(cleanse, 2, { title: 'Wash' });
    await mia.upload([
      deleted(completion(cleanse, '2027-02-02'), 1),
      edit(cleanse, 'title', null),
      edit(typo, 'title', '2027-03-05'),
      edit(corrected, 'title', '2027-03-05'),
      corrected,
      deleted(step(evening, { title: 'Never shown' }), 1),
    ]);
    const stored = await storedAfter(31);
    expect(stored).not.toMatch(/2027-02-02|Clense|Never shown/);
    expect(stored).toMatch('Cleanse');
  });

  test('erases all of a routine that takes many batches', async () => {
    const steps = times(150, () => step(evening));
    await mia.upload([
      ...steps,
      ...steps.map((each) => completion(each, '2027-03-01')),
      ...times(600, (days) => completion(cleanse, daysAgo(days))),
      deleted(evening, 1),
    ]);
    const { records, users } = JSON.parse(await storedAfter(31));
    expect(records.map(({ type }) => type)).toEqual(['routine']);
    expect(JSON.parse(users[0].record_counts)).toEqual({ routine: 1, step: 0, completion: 0 });
  });

  test("reads a field's edits once, however many are due", async () => {
    const edits = times(20, (days) => edit(edited(cleanse, -days), 'title', daysAgo(days)));
    await mia.upload(edits);
    const prefix = `edit/${cleanse.record.id}/step/title/`;
    let reads = 0;
    api.server.db.on(
      'query',
      ({ bindings }) => (reads += Number(Boolean(bindings?.includes(prefix)))),
    );
    await storedAfter(31);
    expect(reads).toBe(1);
    expect(await mia.everything()).toEqual(expect.arrayContaining(edits));
  });

  test('keeps a removed step that was checked, and the name of a product that it used', async () => {
    const [used, unused] = ['Used', 'Unopened'].map((name) => product({ name, notes: 'Stings' }));
    await mia.upload([
      completion(cleanse, '2027-03-01'),
      tag(cleanse, used),
      ...[cleanse, used, unused].map((change) => deleted(change, 1)),
    ]);
    const stored = await storedAfter(31);
    for (const kept of ['Cleanse', 'Used']) expect(stored).toMatch(kept);
    expect(stored).not.toMatch(/Unopened|Stings/);
  });

  test('counts from when it heard, and an edit inside a deleted record does not put it off', async () => {
    api.advance(40 * DAY_MS);
    await mia.push(withFields(evening, 1, { deletedAt: at(1) }));
    expect(await storedAfter(20)).toMatch('Cleanse');
    await mia.push(withFields(evening, 2, { name: 'Renamed' }));
    expect(await storedAfter(10)).toMatch('Renamed');
    expect(await storedAfter(1)).not.toMatch(/Cleanse|Renamed/);
  });

  test('sends a device that missed an erased deletion back to the beginning', async () => {
    const check = completion(cleanse, '2027-03-01');
    await mia.push(check);
    const other = mia.another();
    await other.push(deleted(check, 1));
    await storedAfter(31);
    expect(await other.push()).toMatchObject({ afresh: false, changes: [] });

    const stale = { ...withFields(check, 2, { completedAt: at(2) }), onlyIfKnown: true };
    const reply = await mia.push(stale);
    expect(reply).toMatchObject({ afresh: true, reset: false, rejected: [{ code: 'gone' }] });
    expect(reply.changes.map(({ type }) => type)).toEqual(['routine', 'step']);
  });
});
