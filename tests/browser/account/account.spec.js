import { readFile } from 'node:fs/promises';
import { EMAIL, expect, test } from '../support/fixtures.js';
import { routine } from '../support/records.js';
import { PASSWORD } from '../support/screens.js';
import { storedText } from '../support/storage.js';

const NOTHING_STORED = /^{"format":2,"accounts":{}},{"key":"[\w-]{36}"}$/;

const expectNothingStored = (app) => expect.poll(() => storedText(app)).toMatch(NOTHING_STORED);

const reconnect = ({ page }) => page.evaluate(() => window.dispatchEvent(new Event('online')));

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

test('a first code without the password ends the other session, whose unsynced check arrives after it signs in again', async ({
  world,
}) => {
  const old = await world.signedIn({ changes: routine('Skin', ['A']) });
  await old.page.context().setOffline(true);
  await old.step('A').click();

  const app = await world.openBrowser();
  await app.field('Email').fill(EMAIL);
  await app.tap(/Get a code/);
  await app.enterCode(world, EMAIL);
  await app.tap('Continue');
  await expect(app.text('we clear the password, sign out the other devices')).toBeVisible();
  await app.tap('Go on without it');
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
  await expectNothingStored(app);
});

test('the display name can be changed, and deleting the account removes it everywhere', async ({
  world,
}) => {
  const app = await world.signedIn({ changes: routine('Skin', ['A']) });
  const other = await world.openBrowser();
  await other.signIn(EMAIL);
  await other.expectSteps(['A']);
  await app.tab('Settings');
  await app.tap(/^Display name/);
  await app.field('Display name').fill('  Zoë ');
  await app.tap('Save');
  await expect(app.button('Display name Zoë')).toBeVisible();
  await app.tap(/^Delete account/);
  await app.field('Current password').fill('not the password');
  await app.tap('Delete everything');
  await expect(app.text('That is not your password.')).toBeVisible();
  await app.field('Current password').fill(PASSWORD);
  await app.tap('Delete everything');
  await expect(app.text('Your account has been deleted.')).toBeVisible();
  await expectNothingStored(app);
  await expect(app.account.getAccount()).rejects.toMatchObject({ status: 401 });

  await reconnect(other);
  await expect(other.text('has been deleted, so its data has been removed')).toBeVisible();
  await other.page.reload();
  await other.tap('OK');
  await expectNothingStored(other);
});

test('a first code with the password keeps the other device and the link', async ({ world }) => {
  const changes = routine('Skin', ['A']);
  const first = await world.createAccount({ changes });
  const { id } = await first.createShare(changes[0].record.id);
  const app = await world.openBrowser();
  await app.field('Email').fill(EMAIL);
  await app.tap(/Get a code/);
  await app.enterCode(world, EMAIL);
  await app.tap('Continue');
  await app.field('Password').fill('not the password');
  await app.tap('Continue');
  await expect(app.page.getByRole('alert')).toContainText('do not match');
  await app.field('Password').fill(PASSWORD);
  await app.tap('Continue');

  await app.expectSteps(['A']);
  await expect(app.button('Set a password')).toBeHidden();
  expect((await first.listShares()).shares).toMatchObject([{ id }]);
  await app.tab('Settings');
  await app.tap(/^Other devices/);
  await app.tap('Sign them out');
  await expect(app.text('Your other devices are signed out.')).toBeVisible();
  await expect(first.getAccount()).rejects.toMatchObject({ status: 401 });
});

test('after signing up, a mistyped email is shown and corrected, and the password is changed', async ({
  world,
}) => {
  const app = await world.openBrowser();
  await app.signUp('ana@exmaple.com');
  await app.tap(/^You signed up as ana@exmaple.com/);
  await app.field('New email').fill(EMAIL);
  await app.tap('Send a code there');
  await app.enterCode(world, EMAIL, 'Code from the new email');
  await app.field('Current password').fill(PASSWORD);
  await app.tap('Change email');
  await expect(app.text(/^Confirmed/)).toBeVisible();
  await app.tap('Back');
  await expect(app.text('You signed up as')).toBeHidden();

  await app.tab('Settings');
  await expect(app.button(`Account ${EMAIL}`)).toBeVisible();
  await app.tap(/^Password/);
  await app.field('Current password').fill(PASSWORD);
  await app.field('New password').fill('a brand new one');
  await app.tap('Save password');
  await app.tap(/^Sign out/);
  await app.signIn(EMAIL, 'a brand new one');
  await expect(app.heading('Nothing planned today')).toBeVisible();
});

test('signing up by code keeps the name and follows an edited email; codes then stand in for a password', async ({
  world,
}) => {
  const app = await world.openBrowser();
  await app.tap('Create an account');
  await app.field('Name (optional)').fill('Ana');
  await app.field('Email').fill('ana@exmaple.com');
  await app.tap(/^Get a code/);
  await expect(app.text('We sent six digits to ana@exmaple.com.')).toBeVisible();
  await app.field('Email').fill(EMAIL);
  await expect(app.text('We sent six digits')).toBeHidden();
  await app.tap('Send a code');
  await app.enterCode(world, EMAIL);
  await app.tap('Continue');
  await expect(app.text('Good morning, Ana')).toBeVisible();

  await world.travelTo('2027-03-01T10:00:00Z');
  await app.tap('Set a password');
  await app.field('New password').fill(PASSWORD);
  await app.tap('Save password');
  await app.tap('Send me a code');
  await app.enterCode(world, EMAIL);
  await app.tap('Save password');
  await expect(app.text('Password saved')).toBeVisible();
});

test('an email is confirmed from Settings, and then a code elsewhere asks for nothing more', async ({
  world,
}) => {
  const app = await world.signedIn();
  await app.tab('Settings');
  await app.tap(/Not confirmed yet/);
  await app.tap('Confirm with a code');
  await app.enterCode(world, EMAIL);
  await app.tap('Confirm');
  await expect(app.text(/^Confirmed/)).toBeVisible();

  await app.account.requestCode({ email: EMAIL });
  const fields = { email: EMAIL, code: world.codeFor(EMAIL), askFirst: true };
  expect((await app.account.verifyCode(fields)).passwordCleared).toBe(false);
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
