import { readFile } from 'node:fs/promises';
import { EMAIL, expect, test } from './support/fixtures.js';
import { routine } from './support/records.js';
import { storedText } from './support/storage.js';

const NOTHING_STORED = '{"format":2,"accounts":{}}';

test('a wrong password and a bad address are named, and the address may be in any case', async ({
  world,
}) => {
  await world.createAccount();
  const app = await world.openBrowser();
  await app.page.getByLabel('Email').fill('ana@example');
  await app.page.getByLabel('Password').fill('not the password');
  await app.tap('Sign in');
  await expect(app.page.getByRole('alert')).toHaveText(
    'Email must be an address such as name@example.com.',
  );
  await app.field('Email').fill(EMAIL);
  await app.tap('Sign in');
  await expect(app.page.getByRole('alert')).toContainText(/password/);
  await app.signIn(' Ana@Example.COM ');
  await expect(app.text('Good morning, Ana')).toBeVisible();
});

test('Y2: a code sign-in ends the other session, whose unsynced check arrives after it signs in again', async ({
  world,
}) => {
  const old = await world.signedIn({ changes: routine('Skin', ['A']) });
  await old.page.context().setOffline(true);
  await old.step('A').click();

  const app = await world.openBrowser();
  await app.field('Email').fill(EMAIL);
  await app.tap(/Get a code/);
  await app.field('Code').waitFor();
  await app.field('Code').fill(world.codeFor(EMAIL).replace(/^.../, ' $& '));
  await app.tap('Continue');
  await app.tap('Set a password');
  await app.field('New password').fill('a brand new one');
  await app.tap('Save password');
  await expect(app.text('Password saved')).toBeVisible();

  await old.page.context().setOffline(false);
  await expect(old.text('This device still holds the data of a•••@example.com')).toBeVisible();
  await old.signUp('bo@example.com');
  await expect(old.heading('Nothing planned today')).toBeVisible();
  await old.tab('Settings');
  await old.tap(/^Sign out/);
  await old.signIn(EMAIL, 'a brand new one');
  await old.expectSteps(['✓ A']);
  await expect(async () => {
    await app.page.reload();
    await expect(app.step('A')).toBeChecked({ timeout: 2000 });
  }).toPass();
});

test('the export holds unsynced edits; signing out warns of them, then clears the device', async ({
  world,
}) => {
  const app = await world.signedIn({ changes: routine('Skin', ['A']) });
  await app.page.route('**/sync', (route) => route.abort());
  await app.step('A').click();
  await app.tab('Settings');
  const download = app.page.waitForEvent('download');
  await app.tap(/^Export my data/);
  const { user, records } = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(user.email).toBe(EMAIL);
  expect(records).toMatchObject({
    routine: [{ name: 'Skin' }],
    completion: [{ date: '2027-03-01' }],
  });

  await app.tap(/^Sign out/);
  await app.tap('Sign out and lose them');
  await expect(app.button('Sign in')).toBeVisible();
  expect(await storedText(app)).toBe(NOTHING_STORED);
});

test('the display name can be changed, and deleting the account removes it everywhere', async ({
  world,
}) => {
  const app = await world.signedIn({ changes: routine('Skin', ['A']) });
  await app.tab('Settings');
  await app.tap(/^Display name/);
  await app.field('Display name').fill('  Zoë ');
  await app.tap('Save');
  await expect(app.button('Display name Zoë')).toBeVisible();
  await app.tap(/^Delete account/);
  await app.tap('Delete everything');
  await expect(app.button('Sign in')).toBeVisible();
  expect(await storedText(app)).toBe(NOTHING_STORED);
  await expect(app.account.getAccount()).rejects.toMatchObject({ status: 401 });
});

test('after the trial, offline too, the locked actions open the Paywall and the others work', async ({
  world,
}) => {
  const app = await world.signedIn({ changes: routine('Skin', ['A']) });
  await world.travelTo('2027-03-13T09:00:00Z');
  await expect(app.text(/2 days left in your free trial.*reminders stop/)).toBeVisible();
  await world.travelTo('2027-03-15T07:00:00Z');
  await expect(app.text('free trial, until today at 9:00')).toBeVisible();
  await app.openRoutine('Skin');
  await app.page.context().setOffline(true);
  await world.travelTo('2027-03-16T09:00:00Z');
  await expect(app.page.getByRole('img', { name: /^A: Tue 16 Mar/ })).toBeVisible();
  for (const action of ['Edit', 'Duplicate', 'Share']) {
    await app.tap(action);
    await expect(app.heading('Premium')).toBeVisible();
    await expect(app.heading("You're offline")).toBeVisible();
    await app.tap('Back');
  }
  await app.toggle('Active').click();
  await expect(app.text('Switched off')).toBeVisible();
});
