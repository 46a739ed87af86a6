import { readFile } from 'node:fs/promises';
import { EMAIL, expect, test } from '../support/fixtures.js';
import { routine, taggedProduct } from '../support/records.js';
import { damageRow } from '../support/storage.js';

const SINCE_FEBRUARY = { startDate: '2027-02-08' };

const retitle = (app, from, to) => app.editStep(from, () => app.field('Title').fill(to));

test('a typo is corrected throughout, and a new dose leaves the checked day as it was', async ({
  world,
}) => {
  const app = await world.signedIn({ changes: routine('Pills', ['25 gm'], SINCE_FEBRUARY) });
  await app.openEditor('Pills');
  await retitle(app, '25 gm', '25 mg');
  await app.tap('Applies from today');
  await app.radio(/^The start.*Also changes 21 past days/).click();
  await app.saveRoutine();

  await app.tab('Today');
  await app.step('25 mg').click();
  await app.openEditor('Pills');
  await retitle(app, '25 mg', '50 mg');
  await expect(app.button(/^Applies from tomorrow/)).toBeVisible();
  await app.saveRoutine();
  await expect(app.text('Your latest changes apply from tomorrow')).toBeVisible();
  await app.expectDay('2027-02-08', ['25 mg']);
  await app.expectDay('2027-03-01', ['✓ 25 mg']);
  await app.expectDay('2027-03-02', ['50 mg']);
});

test('a deleted routine comes back by Undo, and weeks later from Settings, with its past', async ({
  world,
}) => {
  const skin = routine('Skin', ['A']);
  const app = await world.signedIn({ changes: [...skin, ...taggedProduct(skin[1], 'Foam')] });
  await app.step('A').click();
  await app.openRoutine('Skin');
  for (const name of ['Delete', 'Delete routine', 'Undo', 'Actions for Skin']) await app.tap(name);
  for (const name of ['Delete', 'Delete routine']) await app.tap(name);
  await app.sync();

  await world.travelTo('2027-03-29T09:00:00Z');
  await app.expectDay('2027-03-01', []);
  await app.tab('Settings');
  await app.tap(/^Recently deleted/);
  await app.tap('Restore Skin');
  await expect(app.text('Nothing was deleted recently')).toBeVisible();
  await app.expectDay('2027-03-01', ['✓ A']);
  await expect(app.text('Foam')).toBeVisible();
});

test('a device that went on using a routine hears that it was deleted, and can restore it', async ({
  world,
}) => {
  const changes = routine('Skin', ['A']);
  const app = await world.signedIn({ changes });
  const stamp = new Date(world.now()).toISOString();
  await app.step('A').click();
  const record = { ...changes[0].record, deletedAt: stamp, updatedAt: stamp };
  await app.account.sync({ cursor: null, changes: [{ type: 'routine', record }] });
  await app.sync();
  await expect(app.text('“Skin” was deleted on another device')).toBeVisible();
  await app.tap('Restore');
  await app.expectSteps(['✓ A']);
});

test('a copy with a pattern starts at day 1 when it is switched on, or in the old rhythm', async ({
  world,
}) => {
  const defaultSchedule = { kind: 'everyNDays', intervalDays: 3, anchorDate: '2027-02-08' };
  const changes = routine('Peel', ['A'], { ...SINCE_FEBRUARY, defaultSchedule, isActive: false });
  const app = await world.signedIn({ changes });
  await app.openRoutine('Peel');
  await app.tap('Duplicate');
  await world.travelTo('2027-03-03T09:00:00Z');
  await expect(app.text('From 3 March')).toBeVisible();
  await app.toggle('Active').click();
  await expect(app.button('Start at day 1')).toBeVisible();
  await app.tap("Keep the original's rhythm");
  await expect(app.page.getByRole('img', { name: 'A: Thu 4 Mar and Sun 7 Mar' })).toBeVisible();
});

test('a new device whose first sync fails says on each tab that nothing has arrived', async ({
  world,
}) => {
  await world.createAccount({ changes: routine('Skin', ['A']) });
  const app = await world.openBrowser();
  await app.page.route('**/sync', (route) => route.abort());
  await app.signIn(EMAIL);
  for (const tab of ['Shelf', 'Routines', 'Calendar', 'Today']) {
    await app.tab(tab);
    await expect(app.text("aren't here yet")).toBeVisible();
  }
  await app.page.unroute('**/sync');
  await app.tap('Try again');
  await app.expectSteps(['A']);
});

test("after the site's data is cleared under an open tab, signing in downloads everything", async ({
  world,
}) => {
  const app = await world.signedIn({ changes: routine('Skin', ['A', 'B']) });
  const session = await app.page.context().newCDPSession(app.page);
  const { origin } = new URL(app.page.url());
  await session.send('Storage.clearDataForOrigin', { origin, storageTypes: 'indexeddb' });
  await app.step('A').click();
  await expect.poll(() => app.account.stored('completion')).toHaveLength(1);
  await app.page.reload();
  await app.signIn(EMAIL);
  await app.expectSteps(['✓ A', 'B']);
});

test('with a damaged row, the rest is saved as a copy and the account is fetched again', async ({
  world,
}) => {
  const app = await world.signedIn({ changes: routine('Skin', ['A', 'B']) });
  await app.page.route('**/sync', (route) => route.abort());
  await app.step('A').click();
  await damageRow(app, '/record/routine/');
  await app.page.reload();
  const download = app.page.waitForEvent('download');
  await app.tap('Save a copy');
  const { records } = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect([records.step.length, records.completion.length]).toEqual([2, 1]);

  await app.page.unroute('**/sync');
  await app.tap('Fetch my data again');
  await app.expectSteps(['✓ A', 'B']);
});

test('every screen of a routine from a later release opens, and says to update', async ({
  world,
}) => {
  await world.createAccount({ changes: routine('Skin', ['A', 'B']) });
  const app = await world.openBrowser();
  await app.page.route('**/sync', async (route) => {
    const json = await (await route.fetch()).json();
    for (const { record } of json.data.changes) {
      if (record.name) Object.assign(record, { category: 'fertility', colour: 'teal' });
      if (record.title === 'B') record.scheduleOverride = { kind: 'fullMoon' };
    }
    await route.fulfill({ json });
  });
  await app.signIn(EMAIL);
  await app.expectSteps(['A']);
  await expect(app.text('Update the app to see this')).toBeVisible();
  await app.openEditor('Skin');
  await app.editStep('B', () => app.field('Note').fill('Gently'));
  await app.tap('Save routine');
  await expect(app.text('Own schedule: Update the app to see this')).toBeVisible();
  await expect(app.text('Gently')).toBeVisible();
});
