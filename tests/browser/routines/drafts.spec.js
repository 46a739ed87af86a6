import { EMAIL, expect, test } from '../support/fixtures.js';
import { routine } from '../support/records.js';
import { screensOf } from '../support/screens.js';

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

test('half-typed text outlasts a restart, and Edit says that it has opened unsaved changes', async ({
  world,
}) => {
  const app = await editing(world);
  await app.field('Add a step').fill('Half a ti');
  await app.tap('Edit A');
  await app.field('Note').fill('With food');
  await app.page.goto('/routines');
  await app.openEditor('Skin');
  await expect(app.text('You left these changes without saving them.')).toBeVisible();
  await app.tap('Go back to the saved routine');
  await expect(app.button('Edit B')).toBeHidden();
  await app.tap('Undo');
  await expect(app.field('Add a step')).toHaveValue('Half a ti');
  await app.tap('Save routine');
  await expect(app.text('With food')).toBeVisible();
  await app.expectDay('2027-03-01', ['A', 'B', 'Half a ti']);
});

test('an edit outlasts the end of its session', async ({ world }) => {
  const app = await editing(world);
  await app.endSession();
  await app.signIn(EMAIL);
  await app.tab('Settings');
  await app.tap(/^Sign out/);
  await expect(app.heading('Some changes are not saved')).toBeVisible();
  await app.tap('Cancel');
  await app.tab('Today');
  await app.tap('Continue editing');
  await app.saveRoutine();
  await app.expectSteps(['A', 'B']);
});

test('another tab takes an edit over, and can discard it for good', async ({ world }) => {
  const first = await editing(world);
  const second = screensOf(await first.page.context().newPage());
  await second.page.goto('/today');
  await second.tap('Use here');
  for (const name of ['Discard them', 'Undo', 'Discard them']) await second.tap(name);
  await second.page.reload();
  await second.expectSteps(['A']);
  await expect(second.button('Continue editing')).toBeHidden();
});

test('a crash loses nothing that was typed in an editor', async ({ world }) => {
  const app = await world.signedIn({
    changes: routine('Skin', ['A'], { createdAt: '2027-01-01T00:00:00Z' }),
  });
  async function survives(label, text, crashingCard) {
    await app.field(label).fill(text);
    await app.crashOn(crashingCard);
    await app.tap('Try again');
    await expect(app.field(label)).toHaveValue(text);
  }
  await app.tab('Shelf');
  await app.tap('New product');
  await survives('Name', 'Balm', /^Category/);
  await app.tap('Save product');

  await app.tab('Today');
  await app.startRoutine('Half done', ['B']);
  await app.editStep('B', () => survives('Title', 'C', /^Time of day/));
  await survives('Add a step', 'D', /^Category/);
  await app.crashOn(/^Category/);
  await app.tap('Go back');
  for (const name of ['A', 'Edit', 'Back', 'Back', 'Continue editing']) await app.tap(name);
  await app.saveRoutine();
  await app.expectSteps(['A', 'C', 'D']);
  await expect(app.button('Continue editing')).toBeHidden();
});
