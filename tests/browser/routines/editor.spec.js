import { expect, test } from '../support/fixtures.js';
import { shownBodies, withNotifications } from '../support/notifications.js';
import { routine, taggedProduct } from '../support/records.js';

test('a pasted list becomes steps, which can be reordered; text left in the field is kept', async ({
  world,
}) => {
  const app = await world.signedIn();
  await app.startRoutine('Night', []);
  await app.field('Add a step').focus();
  await app.page.keyboard.insertText('1. Cleanse\r\n\r\n• 0.5 mg <b>tablet</b>\n- Cream');
  await app.tap('Move Cream');
  await app.tap('Move up');
  await app.field('Add a step').fill('Lip balm');
  await app.saveRoutine();
  await app.expectSteps(['Cleanse', 'Cream', '0.5 mg <b>tablet</b>', 'Lip balm']);
});

test('a step has its own time slot, and its note is within reach on Today', async ({ world }) => {
  const app = await world.signedIn();
  await app.startRoutine('Course', ['Second dose', 'First dose']);
  await app.editStep('Second dose', async () => {
    await app.tap(/^Time of day/);
    await app.radio('Evening').click();
    await app.field('Note').fill('With food');
  });
  await app.saveRoutine();
  await expect(app.page.getByRole('heading', { level: 2 })).toHaveText(['Morning', 'Evening']);
  await app.step('First dose').click();
  await app.expectSteps(['✓ First dose', 'Second dose']);
  await app.tap('Note on Second dose');
  await expect(app.text('With food')).toBeVisible();
});

test("leaving with unsaved changes asks first, by the app's button and by the browser's", async ({
  world,
}) => {
  const app = await world.signedIn();
  await app.startRoutine('Half done', ['A']);
  await app.tap('Back');
  await app.tap('Keep editing');
  await app.page.goBack();
  await app.tap('Keep editing');
  await expect(app.field('Name')).toHaveValue('Half done');
  await app.tap('Back');
  await app.tap('Discard changes');
  await app.tap('New routine');
  await expect(app.field('Name')).toHaveValue('');
  await app.tap('Back');
  await expect(app.heading('Nothing planned today')).toBeVisible();
});

test('the list groups and filters by category, and deleting asks first', async ({ world }) => {
  const changes = [
    ...routine('Face', ['Cleanse']),
    ...routine('Run', ['Jog'], { category: 'exercise' }),
  ];
  const app = await world.signedIn({ changes });
  await app.tab('Routines');
  await expect(app.page.getByRole('heading', { level: 2 })).toHaveText(['Skincare', 'Exercise']);
  await app.radio('Exercise').click();
  await expect(app.toggle('Face')).toBeHidden();
  await app.tap('Actions for Run');
  await app.tap('Delete');
  await app.tap('Cancel');
  await app.tap('Actions for Run');
  await app.tap('Delete');
  await app.tap('Delete routine');
  await expect(app.page.getByRole('switch')).toHaveAccessibleName('Face');
  await app.expectDay('2027-02-20', ['Cleanse']);

  await app.tab('Routines');
  await app.startRoutine('Swim', ['Lengths']);
  await app.tap(/^Category/);
  await app.radio('Exercise').click();
  await app.saveRoutine();
  await expect(app.page.getByRole('switch')).toHaveCount(2);
  await app.radio('Exercise').click();
  await app.startRoutine('Hands', ['Cream']);
  await app.saveRoutine();
  await expect(app.toggle('Hands')).toBeVisible();
});

test('a product is added on the spot, and the shelf search ignores case and accents', async ({
  world,
}) => {
  const made = routine('Skin', ['Cream']);
  const app = await world.signedIn({
    changes: [
      ...made,
      ...taggedProduct(made[1], 'Oil', { brand: 'Plain' }),
      ...taggedProduct(made[1], 'Oil', { brand: 'Rich' }),
    ],
  });
  await expect(app.button(/^Cream .*Oil \(Rich\)/)).toContainText('Oil (Plain)');
  await app.openRoutine('Skin');
  await app.tap('Edit');
  await app.editStep('Cream', async () => {
    await app.tap(/^Products/);
    await app.field('Find or add a product').fill('Crème d’Été');
    await app.tap(/to my shelf$/);
  });
  await app.saveRoutine();
  await app.tab('Shelf');
  await app.field('Search the shelf').fill("  D'ETE creme ");
  await expect(app.button(/Using$/)).toHaveText([/Crème d’Été/]);
});

test('a reminder rings while the app is open, and a tap on it opens Today', async ({ world }) => {
  const app = await world.signedIn({ before: withNotifications('granted') });
  await app.startRoutine('Morning skin', ['Cleanse']);
  await app.toggle('Reminder').click();
  await expect(app.text('reminders ring only while this app is open')).toBeVisible();
  await app.field('Reminder time').fill('09:30');
  await app.radio('Routines').click();
  await app.tap('Save routine');
  await app.page.clock.runFor('01:00');
  expect(await shownBodies(app)).toEqual([]);
  await app.page.clock.fastForward('35:00');
  await expect.poll(() => shownBodies(app)).toEqual(['Morning skin.']);
  await app.page.evaluate(() => window.shown[0].onclick());
  await app.expectSteps(['Cleanse']);
  await expect.poll(async () => (await app.account.exportAccount()).pushTokens).toHaveLength(1);
});
