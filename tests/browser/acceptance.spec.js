import { EMAIL, expect, test } from './support/fixtures.js';
import { shownBodies, withNotifications } from './support/notifications.js';
import { routine, taggedProduct } from './support/records.js';

async function createOverrideRoutine(app) {
  await app.startRoutine('Morning skin', ['A', 'B']);
  await app.editStep('B', async () => {
    await app.radio('Custom').click();
    await app.chooseWeekdays('Mon', 'Thu');
  });
  await app.saveRoutine();
}

async function shareLink(app, name) {
  await app.openRoutine(name);
  await app.tap('Share');
  await app.tap('Create link');
  await app.tap('Copy link');
  await expect(app.text('Link copied')).toBeVisible();
  return app.page.evaluate(() => navigator.clipboard.readText());
}

const permissions = ['clipboard-read', 'clipboard-write'];

test('1. Empty start', async ({ world }) => {
  const app = await world.openBrowser();
  await app.signUp(EMAIL, 'Ana');
  await expect(app.heading('Nothing planned today')).toBeVisible();
  await expect(app.text('Good morning, Ana')).toBeVisible();
  await expect(app.page).toHaveURL(/\/today$/);
  await app.tap('Create routine');
  await expect(app.heading('New routine')).toBeVisible();
});

test('2. Step override', async ({ world }) => {
  const app = await world.signedIn();
  await createOverrideRoutine(app);
  await world.travelTo('2027-03-02T09:00:00Z');
  await expect(app.heading('Tuesday 2 March')).toBeVisible();
  await app.expectSteps(['A']);
  await world.travelTo('2027-03-04T09:00:00Z');
  await app.expectSteps(['A', 'B']);
  await expect(app.heading('Morning')).toBeVisible();
});

test('3. Toggle off', async ({ world }) => {
  const app = await world.signedIn();
  await createOverrideRoutine(app);
  await app.tab('Routines');
  await app.toggle('Morning skin').click();
  await app.tab('Today');
  await expect(app.heading('Nothing planned today')).toBeVisible();
  await app.expectDay('2027-03-11', []);
  await expect(app.button(/steps planned/)).toHaveCount(0);

  await app.tab('Routines');
  await app.toggle('Morning skin').click();
  await app.tab('Today');
  await app.expectSteps(['A', 'B']);
  await app.expectDay('2027-03-09', ['A']);
  await app.expectDay('2027-03-11', ['A', 'B']);
});

test('4. Duplicate', async ({ world }) => {
  const made = routine('Night', ['A', 'B', 'C']);
  const changes = [...made, ...taggedProduct(made[1], 'Gel'), ...taggedProduct(made[3], 'Balm')];
  const app = await world.signedIn({ changes });
  await app.step('A').click();
  await app.openRoutine('Night');
  await expect(app.text('Last done today')).toBeVisible();
  await app.tap('Duplicate');

  await expect(app.heading('Night (copy)')).toBeVisible();
  await expect(app.toggle('Active')).not.toBeChecked();
  await expect(app.text('Same as routine: daily')).toHaveCount(3);
  await expect(app.text(/^(Gel|Balm)$/)).toHaveCount(2);
  await app.toggle('Active').click();
  await app.page.goto('/today');
  await expect(app.checkbox('A, Night')).toBeChecked();
  await expect(app.checkbox('A, Night (copy)')).not.toBeChecked();
});

test('5. Completion', async ({ world }) => {
  const app = await world.signedIn({ changes: routine('Skin', ['A', 'B']) });
  await app.step('A').click();
  await app.page.reload();
  await app.expectSteps(['✓ A', 'B']);
  await app.tab('Calendar');
  await expect(app.heading('Calendar')).toBeVisible();
  await app.expectSteps(['✓ A', 'B']);
});

test('6. Future read-only', async ({ world }) => {
  const app = await world.signedIn({ changes: routine('Skin', ['A']) });
  await app.tab('Calendar');
  await app.tap(/^Tuesday 9 March/);
  await expect(app.page).toHaveURL(/\/calendar\/2027-03-09$/);
  await app.step('A').click();
  await expect(app.text("Future steps can't be checked.")).toBeVisible();
  await app.expectDay('2027-03-09', ['A']);
  expect(await app.account.stored('completion')).toEqual([]);
});

test('7. Shelf', async ({ world }) => {
  const app = await world.signedIn({ changes: routine('Skin', ['A']) });
  await app.tab('Shelf');
  await app.tap('Add product');
  await app.field('Name').fill('Product X');
  await app.radio('4 stars').click();
  await app.tap('Save product');
  await expect(app.page.getByRole('img', { name: 'Rated 4 of 5' })).toBeVisible();

  await app.openRoutine('Skin');
  await app.tap('Edit');
  await app.editStep('A', async () => {
    await app.tap(/^Products/);
    await app.checkbox('Product X').click();
  });
  await app.saveRoutine();
  await app.tab('Today');
  await expect(app.button('A Product X')).toBeVisible();

  await app.tab('Shelf');
  await app.tap(/^Product X/);
  await expect(app.button('A Skin')).toBeVisible();
  await app.tap('Delete');
  await app.tap('Delete product');
  await app.tab('Today');
  await expect(app.button('A')).toBeVisible();
  await expect(app.text('Product X')).toHaveCount(0);
});

test('8. Sharing', async ({ world }) => {
  const made = routine('Glow', ['A', 'B']);
  const owner = await world.signedIn({
    changes: [...made, ...taggedProduct(made[1], 'Secret oil')],
    permissions,
  });
  const friend = await world.openBrowser({ path: await shareLink(owner, 'Glow') });
  await friend.tap('Add to my routines');
  await friend.signUp('bo@example.com');

  await expect(friend.text('Shared by Ana')).toBeVisible();
  await expect(friend.text(/^[AB]$/)).toHaveCount(2);
  await friend.page.reload();
  await friend.tap('Add to my routines');
  await expect(friend.toggle('Active')).not.toBeChecked();
  await expect(friend.text('Same as routine: daily')).toHaveCount(2);
  await expect(friend.text('Secret oil')).toHaveCount(0);
});

test('9. Revoked link', async ({ world }) => {
  const app = await world.signedIn({ changes: routine('Glow', ['A']), permissions });
  const link = await shareLink(app, 'Glow');
  await app.page.goto('/settings/links');
  await app.tap('Revoke');
  await expect(app.heading('No live links')).toBeVisible();
  for (const address of [link, '/s/not-a-link']) {
    await app.page.goto(address);
    await expect(app.text('This routine is no longer available.')).toBeVisible();
  }
});

test('10. Cycle phase', async ({ world }) => {
  const app = await world.signedIn({
    changes: routine('Period care', ['Warm bath'], { cyclePhases: ['menstrual'] }),
  });
  await app.trackCycle('2027-02-13');
  await expect(app.heading('Luteal · day 17')).toBeVisible();
  await app.tap('Back');
  await app.tab('Today');
  await app.startRoutine('Slow down', ['Walk']);
  await app.tap(/^Cycle /);
  await app.checkbox('Luteal Days 16–28').click();
  await app.saveRoutine();
  await expect(app.button('Luteal · day 17')).toBeVisible();
  await app.expectSteps(['Walk']);
  await app.tab('Routines');
  await expect(app.text('Menstrual phase, from 13 March')).toBeVisible();
});

test('11. Trial lapse', async ({ world }) => {
  const app = await world.signedIn({ changes: routine('Skin', ['A']) });
  await world.travelTo('2027-03-16T09:00:00Z');
  await expect(app.heading('Tuesday 16 March')).toBeVisible();
  await app.tap('New routine');
  await expect(app.heading('Your access ended on 15 March 2027')).toBeVisible();
  await app.tap('Back');
  await app.step('A').click();
  await app.expectSteps(['✓ A']);

  await app.page.goto('/edit/routine');
  await expect(app.text('No money is charged')).toBeVisible();
  await app.tap('Subscribe');
  await app.tap('New routine');
  await expect(app.heading('New routine')).toBeVisible();
});

test('12. Denied reminders', async ({ world }) => {
  const app = await world.signedIn({ before: withNotifications('denied') });
  await app.startRoutine('Skin', ['A']);
  await app.toggle('Reminder').click();
  await expect(app.text('Notifications are off in system settings')).toBeVisible();
  await app.field('Reminder time').fill('09:30');
  await app.saveRoutine();
  await app.page.clock.runFor('01:00');
  await app.page.clock.fastForward('35:00');
  expect(await shownBodies(app)).toEqual([]);
});
