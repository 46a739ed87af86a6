// Schedules from real lives, entered on one device and read on another. 1 March 2027 is a Monday.
import { EMAIL, expect, test } from '../support/fixtures.js';

async function secondDevice(world, first) {
  await first.sync();
  const second = await world.openBrowser();
  await second.signIn(EMAIL);
  await expect(second.page.getByRole('checkbox').first()).toBeVisible();
  return second;
}

async function every(app, count, unit, firstDay) {
  await app.radio('Every…').click();
  await app.radio(unit).click();
  await app.field('Repeat interval').fill(String(count));
  if (firstDay) await app.field('First day').fill(firstDay);
}

const withOwnSchedule = (app, title, enter) =>
  app.editStep(title, async () => {
    await app.radio('Custom').click();
    await enter();
  });

async function insteadOf(app, title) {
  await app.tap(/^Instead of another step/);
  await app.radio(title).click();
}

const expectPreview = (app, ...lines) =>
  Promise.all(
    lines.map((line) =>
      expect(app.page.getByText(line, { exact: true }).filter({ visible: true })).toBeVisible(),
    ),
  );

async function expectDays(app, titlesByDate) {
  for (const [date, titles] of Object.entries(titlesByDate)) await app.expectDay(date, titles);
}

test('a retinoid is built up in under 12 taps, held for a week, and gives way to a monthly peel', async ({
  world,
}) => {
  const app = await world.signedIn({ subscribed: true });
  await app.page.evaluate(() => {
    window.taps = 0;
    document.addEventListener('pointerdown', () => (window.taps += 1), true);
  });
  await app.startRoutine('Night skin', ['Retinoid']);
  await app.tap(/Build up slowly/);
  await expect(app.button(/Stage \d: /)).toHaveText([
    /Twice a week for 2 weeks/,
    /3 times a week for 2 weeks/,
    /Daily from then on/,
  ]);
  await app.tap('Save stages');
  await app.saveRoutine();
  const filledFields = 2;
  expect(filledFields + (await app.page.evaluate(() => window.taps))).toBeLessThanOrEqual(12);

  const other = await secondDevice(world, app);
  await other.expectDay('2027-03-01', ['Retinoid']);
  const planned = async () => (await other.button(/steps planned/).allInnerTexts()).map(Number);
  await expect.poll(planned).toEqual([1, 4, 8, 11, 15, 17, 19, 22, 24, 26, 29, 30, 31]);

  await world.travelTo('2027-03-12T09:00:00Z');
  await app.openEditor('Night skin');
  await app.tap(/Change the stages/);
  await app.tap('Stay on it another week');
  await expect(app.text('You are on stage 1 of 3, until Sun 21 Mar.')).toBeVisible();
  await app.tap('Save stages');
  await app.field('Add a step').pressSequentially('Peel\n');
  await withOwnSchedule(app, 'Peel', async () => {
    await insteadOf(app, 'Retinoid');
    await every(app, 1, 'months', '2027-03-15');
    await expectPreview(app, 'Every month, on the 15th, stays until done');
  });
  await app.saveRoutine();
  await app.sync();
  await other.sync();
  await expect.poll(planned).toEqual([1, 4, 8, 11, 15, 18, 22, 24, 26, 29, 31]);
  await expectDays(other, {
    '2027-03-15': ['Peel'],
    '2027-04-14': ['Retinoid'],
    '2027-04-15': ['Peel'],
  });

  await world.travelTo('2027-03-15T21:00:00Z');
  await other.page.goto('/today');
  await other.tap('More for Peel');
  await other.tap(/^Skip this time/);
  await other.expectSteps(['Retinoid']);
});

test('medicines: monthly, every 3 months, every 24 weeks, 84 days on and 7 off, and as needed', async ({
  world,
}) => {
  const app = await world.signedIn();
  await app.startRoutine('Medicines', ['Pill', 'Monthly', 'Quarterly', 'Implant', 'Painkiller']);
  await app.radio('Every…').click();
  await app.tap(/^More options/);
  await app.toggle('Days on, days off').click();
  await app.field('Days on').fill('84');
  await app.field('Days off').fill('7');
  await expectPreview(app, '84 days on, 7 off', 'Today is day 1 of 84 Days off: 24 May – 30 May');
  await withOwnSchedule(app, 'Monthly', async () => {
    await every(app, 1, 'months');
    await expectPreview(
      app,
      'Every month, on the 1st',
      'Next: today · Thu 1 Apr · Sat 1 May · Tue 1 Jun',
    );
  });
  await withOwnSchedule(app, 'Quarterly', () => every(app, 3, 'months', '2027-11-30'));
  await withOwnSchedule(app, 'Implant', () => every(app, 24, 'weeks'));
  await withOwnSchedule(app, 'Painkiller', () => app.radio('As needed').click());
  await expect(app.text('never be due')).toBeHidden();
  await app.saveRoutine();

  await expectDays(await secondDevice(world, app), {
    '2027-03-01': ['Pill', 'Monthly', 'Implant'],
    '2027-04-01': ['Pill', 'Monthly'],
    '2027-05-01': ['Pill', 'Monthly'],
    '2027-05-23': ['Pill'],
    '2027-05-24': [],
    '2027-05-30': [],
    '2027-05-31': ['Pill'],
    '2027-08-16': ['Pill', 'Implant'],
    '2028-02-29': ['Pill', 'Quarterly'],
    '2028-05-30': ['Pill', 'Quarterly'],
  });
});

test('a taper is typed as doses and lengths, and a wrong length is named', async ({ world }) => {
  const app = await world.signedIn();
  await app.startRoutine('Taper', ['30 mg']);
  await app.tap(/Build up slowly/);
  await app.radio(/^The dose/).click();
  await app.field('Title of stage 2').fill('20 mg');
  await app.field('Title of stage 3').fill('10 mg');
  await app.field('Length of stage 1').fill('0');
  await app.tap('Save stages');
  await expect(app.page.getByRole('alert')).toHaveText(/^Length must be a whole number/);
  await app.field('Length of stage 1').fill('3');
  await app.radio('days').first().click();
  await app.tap('Save stages');

  await app.tap('Edit 20 mg');
  await app.tap('Change the stages');
  await app.tap(/Stage 2: /);
  await app.tap('Remove stage 2');
  await app.tap('Save stages');
  await app.setDates('2027-03-02');
  await app.saveRoutine();
  await expectDays(app, { '2027-03-04': ['30 mg'], '2027-03-05': ['10 mg'], '2027-03-12': [] });
});

test('a wash counts from the last one, and every 4th is clarifying instead', async ({ world }) => {
  const app = await world.signedIn();
  await app.startRoutine('Wash day', ['Shampoo', 'Clarify']);
  await every(app, 4, 'days');
  await app.toggle('Count from when I last did it').click();
  await expectPreview(app, '4 days after the last time', 'Next: today, then about 5 March');
  await withOwnSchedule(app, 'Clarify', async () => {
    await insteadOf(app, 'Shampoo');
    await expect(app.text('“Shampoo” would never be due')).toBeVisible();
    await app.radio('Every few times').click();
    await app.field('Number of times').fill('4');
    await expectPreview(app, 'Every 4th time', 'Next: Sat 13 Mar, then about 29 March');
    await expect(app.text('never be due')).toBeHidden();
  });
  await app.editStep('Shampoo', () => expect(app.button(/^Instead of/)).toBeHidden());
  await app.saveRoutine();

  await app.step('Shampoo').click();
  for (const day of ['06', '10']) {
    await world.travelTo(`2027-03-${day}T09:00:00Z`);
    await app.page.goto('/today');
    await app.expectSteps(['Shampoo']);
    await app.step('Shampoo').click();
  }
  await expectDays(await secondDevice(world, app), {
    '2027-03-05': [],
    '2027-03-06': ['✓ Shampoo'],
    '2027-03-14': ['Clarify'],
    '2027-03-18': ['Shampoo'],
  });
});

test('at home: the first Sunday, two days of every other week, and a job that waits', async ({
  world,
}) => {
  const app = await world.signedIn();
  await app.startRoutine('Home', ['Brush head', 'Wash brushes', 'Towels']);
  await every(app, 3, 'months');
  await expectPreview(app, 'Every 3 months, on the 1st, stays until done');
  await withOwnSchedule(app, 'Wash brushes', async () => {
    await every(app, 1, 'months', '2027-03-07');
    await app.radio('On the first Sunday').click();
    await expectPreview(app, 'Next: Sun 7 Mar · Sun 4 Apr · Sun 2 May · Sun 6 Jun');
  });
  await withOwnSchedule(app, 'Towels', async () => {
    await every(app, 2, 'weeks');
    await app.tap(/^More options/);
    await app.radio('Days of the week').click();
    for (const day of ['Monday', 'Thursday']) await app.checkbox(day).click();
    await expectPreview(app, 'Every other week, on Mondays and Thursdays');
  });
  await app.saveRoutine();

  await world.travelTo('2027-03-03T09:00:00Z');
  const other = await secondDevice(world, app);
  await other.expectSteps(['Brush head']);
  await expect(other.text('When you can')).toBeVisible();
  await expectDays(other, {
    '2027-03-04': ['Towels'],
    '2027-03-07': ['Wash brushes'],
    '2027-03-08': [],
    '2027-03-15': ['Towels'],
    '2027-03-18': ['Towels'],
    '2027-04-04': ['Wash brushes'],
  });
});
