import { expect, test } from './support/fixtures.js';
import { routine } from './support/records.js';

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

test('a long list draws its rows as it is scrolled, and keeps its place after an edit', async ({
  world,
}) => {
  const app = await world.signedIn({ changes: numbered(60) });
  await expect(app.step('Step 60')).toHaveCount(0);
  await scrollTo(app, app.step('Step 60'));
  await app.expectSteps(Array.from({ length: 60 }, (_, i) => `Step ${i + 1}`));

  await app.tab('Routines');
  await scrollTo(app, app.toggle('Routine 60'));
  await app.tap('Actions for Routine 60');
  await app.tap('Delete');
  await app.tap('Delete routine');
  await expect(app.toggle('Routine 60')).toHaveCount(0);
  await expect(app.toggle('Routine 59')).toBeInViewport();
  await app.tab('Today');
  await expect(app.step('Step 59')).toBeInViewport();
});

test('tabs and months that were drawn ahead show the edits made since', async ({ world }) => {
  const app = await world.signedIn({ changes: numbered(1) });
  await app.startRoutine('Walk', ['Outside']);
  await app.saveRoutine();
  await expect(app.page.getByText('Export my data')).toHaveCount(0);

  await app.tab('Calendar');
  await app.expectSteps(['Step 1', 'Outside']);
  const aprilDay = app.page.getByLabel(/ 15 April/);
  await expect(aprilDay).toHaveAttribute('aria-label', /steps planned/);
  await expect(aprilDay).toBeHidden();

  await app.tab('Routines');
  await app.toggle('Routine 1').click();
  await app.toggle('Walk').click();
  await app.tab('Calendar');
  await app.tap('Next month');
  await expect(aprilDay).toBeVisible();
  await expect(aprilDay).not.toHaveAttribute('aria-label', /steps planned/);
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
  await expect(app.button(/^Skip to/)).toBeHidden();
  await world.travelTo('2027-03-01T21:00:00Z');
  await app.tap(/Skip to this evening/);
  await app.expectSteps(['Z']);
  await app.tap(/Show earlier steps/);
  await app.expectSteps([...morning, 'Z']);

  await app.tap(/Skip to this evening/);
  await world.travelTo('2027-03-02T21:00:00Z');
  await app.expectSteps([...morning, 'Z']);
});
