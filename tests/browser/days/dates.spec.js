import { expect, test } from '../support/fixtures.js';
import { routine } from '../support/records.js';

const every = (intervalDays, anchorDate) => ({
  defaultSchedule: { kind: 'everyNDays', intervalDays, anchorDate },
});

test('the day rolls over by itself', async ({ world }) => {
  await world.travelTo('2027-03-01T23:58:00Z');
  const app = await world.signedIn({ changes: routine('Skin', ['A']) });
  await expect(app.heading('Monday 1 March')).toBeVisible();
  await world.travelTo('2027-03-02T07:00:00Z');
  await expect(app.heading('Tuesday 2 March')).toBeVisible();
  await app.step('A').click();
  await expect.poll(() => app.account.stored('completion')).toMatchObject([{ date: '2027-03-02' }]);
});

test('a Chicago evening is still the same day', async ({ world }) => {
  await world.travelTo('2027-03-01T09:00:00-06:00');
  const app = await world.signedIn({
    changes: routine('Skin', ['A']),
    timezoneId: 'America/Chicago',
  });
  await app.step('A').click();
  await world.travelTo('2027-03-01T19:00:00-06:00');
  await expect(app.text('Good evening')).toBeVisible();
  await expect(app.heading('Monday 1 March')).toBeVisible();
  await app.expectSteps(['✓ A']);
});

test('a weekly pattern keeps its dates in Los Angeles', async ({ world }) => {
  const app = await world.signedIn({
    changes: routine('Mask', ['A'], every(7, '2027-03-05')),
    timezoneId: 'America/Los_Angeles',
  });
  await app.tab('Calendar');
  await expect(app.button(/steps planned/)).toHaveText(['5', '12', '19', '26']);
});

test('Santiago, from a day with no midnight', async ({ world }) => {
  const app = await world.signedIn({
    changes: routine('Mask', ['A'], every(2, '2027-09-05')),
    timezoneId: 'America/Santiago',
  });
  await app.expectDay('2027-09-05', ['A']);
  await expect(app.button(/steps planned/)).toHaveText(
    Array.from({ length: 13 }, (_, i) => `${5 + 2 * i}`),
  );
  await expect(app.button(/^\w+ \d+ September/)).toHaveCount(30);
});

for (const [locale, firstDay, monday, column] of [
  ['en-US', 'Sunday', 'Monday, March 1', 1],
  ['en-GB', 'Monday', 'Monday 1 March', 0],
]) {
  test(`in ${locale} the week starts on ${firstDay}, and the plan is the same`, async ({
    world,
  }) => {
    const app = await world.signedIn({ locale });
    await expect(app.heading(monday)).toBeVisible();
    await app.startRoutine('Hair', ['Wash']);
    await app.chooseWeekdays('Mon', 'Thu');
    await expect(app.page.getByRole('checkbox').first()).toHaveAccessibleName(firstDay);
    await app.saveRoutine();
    await app.tab('Calendar');
    await expect(app.button(/steps planned/)).toHaveText([
      '1',
      '4',
      '8',
      '11',
      '15',
      '18',
      '22',
      '25',
      '29',
    ]);
    const { x, width } = await app.button(/today, steps planned/).boundingBox();
    expect(Math.floor(x / width - 0.25)).toBe(column);
  });
}

test('every fixed address survives a reload, and a wrong one leads somewhere', async ({
  world,
}) => {
  const app = await world.signedIn();
  const headings = {
    '/today': 'Monday 1 March',
    '/calendar/2027-03-04': 'Thursday 4 March',
    '/calendar/2027-02-30': 'Monday 1 March',
    '/routines': 'Routines',
    '/routines/gone': 'No such routine',
    '/routines/constructor': 'No such routine',
    '/shelf': 'Shelf',
    '/settings': 'Settings',
    '/edit/turns': 'Monday 1 March',
    '/edit/step/gone': 'Monday 1 March',
    '/nowhere': 'Monday 1 March',
  };
  for (const [path, heading] of Object.entries(headings)) {
    await app.page.goto(path);
    await expect(app.heading(heading)).toBeVisible();
  }
});

test('titles follow the month grid in a locale with another calendar', async ({ world }) => {
  const app = await world.signedIn({ locale: 'en-GB-u-ca-persian' });
  await expect(app.heading('Monday 1 March')).toBeVisible();
});

test('at midnight a picked today moves on, and a month being read stays', async ({ world }) => {
  const app = await world.signedIn();
  await app.tab('Calendar');
  await app.tap(/ 2 March$/);
  await app.tap(/ 1 March, today$/);
  await app.tap('Next month');
  await world.travelTo('2027-03-02T07:00:00Z');
  await expect(app.heading('Tuesday 2 March')).toBeVisible();
  await expect(app.text('April 2027')).toBeVisible();
});

test('a past day does not list a step that was checked, unchecked and switched off', async ({
  world,
}) => {
  const app = await world.signedIn({
    changes: [...routine('Old', ['Pill'], { startDate: '2027-03-01' }), ...routine('Skin', ['A'])],
  });
  await app.step('Pill').click();
  await app.step('Pill').click();
  await app.tab('Routines');
  await app.toggle('Old').click();
  await world.travelTo('2027-03-02T07:00:00Z');
  await app.tab('Calendar');
  await expect(app.heading('Tuesday 2 March')).toBeVisible();
  await app.tap(/ 1 March/);
  await expect(app.text('Yesterday')).toBeVisible();
  await app.expectSteps(['A']);
});

test('dragging the month with a mouse turns it, and picks no day', async ({ world }) => {
  const app = await world.signedIn();
  await app.tab('Calendar');
  await app.button(/ 14 March/).hover();
  await app.page.mouse.down();
  await app.page.mouse.move(80, (await app.button(/ 14 March/).boundingBox()).y + 22, { steps: 8 });
  await app.page.mouse.up();
  await expect(app.text('April 2027')).toBeVisible();
  await expect(app.heading('Monday 1 March')).toBeVisible();
});
