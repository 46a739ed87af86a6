import { EMAIL, expect, test } from './support/fixtures.js';
import { routine } from './support/records.js';
import { screensOf } from './support/screens.js';

async function editing(world) {
  const app = await world.signedIn({ changes: routine('Skin', ['A']) });
  app.page.on('dialog', (dialog) => dialog.accept());
  await app.openRoutine('Skin');
  await app.tap('Edit');
  await app.field('Add a step').pressSequentially('B\n');
  return app;
}

test('a new routine outlasts a reload, and is no longer offered once saved', async ({ world }) => {
  const app = await world.signedIn();
  app.page.on('dialog', (dialog) => dialog.accept());
  await app.startRoutine('Half done', ['A']);
  await app.page.reload();
  await expect(app.field('Name')).toHaveValue('Half done');

  await app.page.goto('/today');
  await app.startRoutine('Other', ['B']);
  await app.saveRoutine();
  await app.page.reload();
  await app.expectSteps(['B']);
  await expect(app.text('Your changes to “Half done” are not saved yet.')).toBeVisible();
  await app.tap('Continue editing');
  await app.saveRoutine();
  await app.page.reload();
  await app.expectSteps(['B', 'A']);
  await expect(app.button('Continue editing')).toBeHidden();
});

test('an edit outlasts the end of its session', async ({ world }) => {
  const app = await editing(world);
  await app.endSession();
  await app.signIn(EMAIL);
  await app.tap('Continue editing');
  await app.saveRoutine();
  await app.expectSteps(['A', 'B']);
});

test('another tab takes an edit over, and can discard it for good', async ({ world }) => {
  const first = await editing(world);
  const second = screensOf(await first.page.context().newPage());
  await second.page.goto('/today');
  await second.tap('Use here');
  await second.tap('Discard them');
  await second.page.reload();
  await second.expectSteps(['A']);
  await expect(second.button('Continue editing')).toBeHidden();
});
