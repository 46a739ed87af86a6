import { expect, test } from '../support/fixtures.js';
import { routine } from '../support/records.js';

const numbered = (count) =>
  Array.from({ length: count }, (_, i) =>
    routine(`Routine ${i + 1}`, [`Step ${i + 1}`], {
      createdAt: new Date(Date.UTC(2027, 0, 1, 0, i)).toISOString(),
    }),
  ).flat();

async function scrollTo(app, control) {
  await app.page.mouse.move(200, 400);
  await expect(async () => {
    await app.page.mouse.wheel(0, 2000);
    await expect(control).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
}

test('a day of 40 steps is wholly in the document without scrolling', async ({ world }) => {
  const titles = Array.from({ length: 40 }, (_, i) => `Step ${i + 1}`);
  const app = await world.signedIn({ changes: numbered(40) });
  await app.expectSteps(titles);
  await app.expectDay('2027-02-10', titles);
});

test('a long list keeps its place after an edit, another tab and another screen', async ({
  world,
}) => {
  const app = await world.signedIn({ changes: numbered(120) });
  await scrollTo(app, app.step('Step 120'));
  await app.tab('Routines');
  await scrollTo(app, app.toggle('Routine 120'));
  await app.tap('Actions for Routine 120');
  await app.tap('Delete');
  await app.tap('Delete routine');
  await expect(app.toggle('Routine 120')).toHaveCount(0);
  await expect(app.toggle('Routine 119')).toBeInViewport();
  await app.tab('Today');
  await expect(app.step('Step 119')).toBeInViewport();

  await app.tap('Step 117');
  await expect(app.heading('Routine 117')).toBeFocused();
  await app.tap('Back');
  await expect(app.button('Step 117')).toBeFocused();
  await app.page.keyboard.press('Shift+Tab');
  await app.page.keyboard.press('Space');
  await expect.poll(() => app.account.stored('completion')).toHaveLength(1);
  await expect(app.step('Step 117')).toBeInViewport();
  await expect(app.step('Step 117')).toBeFocused();
});

test('only one tab and one month are on show', async ({ world }) => {
  const app = await world.signedIn({ changes: numbered(1) });
  await app.tab('Settings');
  await expect(app.text('Export my data')).toBeVisible();
  await app.tab('Calendar');
  await expect(app.page.getByText('Export my data')).toBeHidden();
  await app.tap('Next month');
  await expect(app.button(/day 15 /)).toHaveAccessibleName(/15 April/);
});

test('the Calendar opens in a browser whose language is not a locale', async ({ world }) => {
  const before = (context) =>
    context.addInitScript(() => Object.defineProperty(navigator, 'language', { value: 'C' }));
  const app = await world.signedIn({ before });
  await app.tab('Calendar');
  await expect(app.button(/^Monday 1 March/)).toBeVisible();
});

test('a tab or a month shows the edits made since it was last on show', async ({ world }) => {
  const app = await world.signedIn({ changes: numbered(1) });
  await app.tab('Calendar');
  await app.tap('Next month');
  await app.tab('Today');
  await app.startRoutine('Walk', ['Outside']);
  await app.saveRoutine();

  await app.tab('Calendar');
  await app.expectSteps(['Step 1', 'Outside']);
  const aprilDay = app.page.getByLabel(/ 15 April/);
  await expect(aprilDay).toHaveAttribute('aria-label', /steps planned/);

  await app.tab('Routines');
  await app.toggle('Routine 1').click();
  await app.toggle('Walk').click();
  await app.tab('Calendar');
  await expect(aprilDay).toBeVisible();
  await expect(aprilDay).not.toHaveAttribute('aria-label', /steps planned/);
  await app.tap('Previous month');
  await expect(app.button('Monday 15 March')).toBeVisible();
});

test('Today goes back to its top on a tap of its tab, and on a new day', async ({ world }) => {
  const app = await world.signedIn({ changes: numbered(12) });
  await scrollTo(app, app.step('Step 12'));
  await app.tab('Today');
  await expect(app.heading('Monday 1 March')).toBeInViewport();

  await scrollTo(app, app.step('Step 12'));
  await app.tab('Calendar');
  await world.travelTo('2027-03-02T07:00:00Z');
  await expect(app.heading('Tuesday 2 March')).toBeVisible();
  await app.tab('Today');
  await expect(app.heading('Tuesday 2 March')).toBeInViewport();
});

test('a long day offers to skip to the evening, and the next day is whole', async ({ world }) => {
  const morning = [...'ABCDEFG'];
  const changes = [
    ...routine('Early', morning),
    ...routine('Late', ['Z'], { timeSlot: 'evening' }),
  ];
  const app = await world.signedIn({ changes });
  await expect(app.button(/^Go to/)).toBeHidden();
  await world.travelTo('2027-03-01T21:00:00Z');
  await app.tap(/Go to this evening/);
  await app.expectSteps(['Z']);
  await app.tap(/Show earlier steps/);
  await app.expectSteps([...morning, 'Z']);

  await app.tap(/Go to this evening/);
  await world.travelTo('2027-03-02T21:00:00Z');
  await app.expectSteps([...morning, 'Z']);
});
