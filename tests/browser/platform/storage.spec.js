import { EMAIL, expect, test } from '../support/fixtures.js';
import { routine } from '../support/records.js';
import { screensOf } from '../support/screens.js';

const changes = () => routine('Skin', ['A', 'B', 'C']);
const cutOffSync = (app) => app.page.context().route('**/sync', (route) => route.abort());

test('a failed load shows a retry screen, and the data is whole afterwards', async ({ world }) => {
  const app = await world.signedIn({ changes: changes() });
  await cutOffSync(app);
  await app.step('A').click();
  await app.page.addInitScript(() => {
    const { getAll } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.getAll = function failOnce(range, limit) {
      if (!range.lower.endsWith('/outbox/')) return getAll.call(this, range, limit);
      IDBObjectStore.prototype.getAll = getAll;
      throw new DOMException('The disk is busy.', 'UnknownError');
    };
  });
  await app.page.reload();
  await expect(app.heading("Your data couldn't be opened")).toBeVisible();
  await app.tap('Try again');
  await app.expectSteps(['✓ A', 'B', 'C']);
});

test('a failed write is shown, and can be tried again', async ({ world }) => {
  const app = await world.signedIn({ changes: changes() });
  await cutOffSync(app);
  await app.page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      IDBObjectStore.prototype.put = put;
      throw new DOMException('The disk is full.', 'QuotaExceededError');
    };
  });
  await app.step('B').click();
  await expect(app.page.getByRole('alert')).toContainText("couldn't be saved on this device");
  await app.tap('Try again');
  await expect(app.page.getByRole('alert')).toBeHidden();
  await app.page.reload();
  await app.expectSteps(['A', '✓ B', 'C']);
});

test('two tabs lose no check with the API down', async ({ world }) => {
  const first = await world.signedIn({ changes: changes() });
  await cutOffSync(first);
  await first.step('A').click();
  const second = screensOf(await first.page.context().newPage());
  await second.page.goto('/today');
  await second.tap('Use here');
  await second.step('B').click();
  await first.tap('Use here');
  await first.step('C').click();
  await first.page.reload();
  await first.expectSteps(['✓ A', '✓ B', '✓ C']);
  await first.page.close();
  await second.tap('Use here');
  await second.expectSteps(['✓ A', '✓ B', '✓ C']);
});

test('two browsers converge after one has edited offline', async ({ world }) => {
  const phone = await world.signedIn({ changes: changes() });
  const laptop = await world.openBrowser();
  await laptop.signIn(EMAIL);
  await phone.openRoutine('Skin');
  await phone.page.context().setOffline(true);
  await phone.tap('Share');
  await expect(phone.heading("You're offline")).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Edit');
  await phone.editStep('A', () => phone.field('Title').fill('Renamed'));
  await phone.saveRoutine();
  await phone.tab('Today');
  await phone.step('B').click();
  await expect(phone.text('Offline. Your changes wait on this device.')).toBeVisible();
  await laptop.step('C').click();
  await expect.poll(() => phone.account.stored('completion')).toHaveLength(1);

  await phone.page.context().setOffline(false);
  await phone.expectSteps(['Renamed', '✓ B', '✓ C']);
  await expect(phone.text('Offline')).toBeHidden();
  await laptop.page.reload();
  await laptop.expectSteps(['Renamed', '✓ B', '✓ C']);
});

test('once loaded, the app opens and works with no connection', async ({ world }) => {
  const app = await world.signedIn({ changes: changes(), serviceWorkers: 'allow' });
  await app.page.waitForFunction(() => navigator.serviceWorker.controller);
  const session = await app.page.context().newCDPSession(app.page);
  expect((await session.send('Page.getAppManifest')).errors).toEqual([]);
  await app.page.context().setOffline(true);
  await app.page.goto('/calendar/2027-02-27');
  await app.step('A').click();
  await app.tab('Today');
  await app.startRoutine('Made offline', ['D']);
  await app.saveRoutine();
  await app.page.reload();
  await expect(app.step('D')).toBeVisible();
  await app.expectDay('2027-02-27', ['✓ A', 'B', 'C']);
});
