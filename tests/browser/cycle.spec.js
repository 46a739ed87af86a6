import { expect, test } from './support/fixtures.js';
import { cycle, routine } from './support/records.js';

const period = (start) => ({ type: 'period', record: { start, cycleLength: 28, periodLength: 5 } });

async function enterLastStart(app, date) {
  await app.tap(/^Last period start/);
  await app.field('Last period start').fill(date);
  await app.tap('Save');
}

test('C1: a late period is logged in two taps, keeps earlier days, and can be undone', async ({
  world,
}) => {
  const app = await world.signedIn();
  await app.trackCycle('2027-03-01');
  await world.travelTo('2027-04-03T09:00:00Z');
  await app.page.goto('/today');
  const logToday = async () => {
    await app.tap('Follicular · day 6 (estimate) · Log period');
    await app.tap('My period started today');
    await expect(app.button('Menstrual · day 1')).toBeVisible();
  };
  await logToday();
  await app.tap('Undo');
  await logToday();

  await app.page.goto('/calendar/2027-03-31');
  await expect(app.text('Luteal · day 31')).toBeVisible();
  await expect(app.button(/March, Menstrual phase/)).toHaveText([/^1/, /^2/, /^3/, /^4/, /^5/]);
});

test('a period that has not started yet keeps the luteal routines on Today', async ({ world }) => {
  const changes = [
    cycle('2027-01-31'),
    ...routine('Before', ['Magnesium'], { cyclePhases: ['luteal'] }),
    ...routine('During', ['Heat pad'], { cyclePhases: ['menstrual'] }),
  ];
  const app = await world.signedIn({ changes });
  async function answer(name, steps) {
    await app.tap(/Log period$/);
    await app.tap(name);
    await app.expectSteps(steps);
  }
  await answer("It hasn't started yet", ['Magnesium']);
  await app.tap('Undo');
  await app.expectSteps(['Heat pad']);
  await answer("It hasn't started yet", ['Magnesium']);
  await expect(app.button(/^Luteal · day 30/)).toBeVisible();
  await expect
    .poll(() => app.account.stored('cycleSettings'))
    .toMatchObject([{ expectedStarts: ['2027-03-02'] }]);

  await world.travelTo('2027-03-03T09:00:00Z');
  await expect(app.button(/^Menstrual · day 2 \(estimate\)/)).toBeVisible();
  await answer('My period started today', ['Heat pad']);
  await expect(app.button('Menstrual · day 1')).toBeVisible();
  await app.tab('Calendar');
  await expect(app.button('Undo')).toBeHidden({ timeout: 2000 });
});

test('C3: a corrected start is one period', async ({ world }) => {
  await world.travelTo('2027-03-05T09:00:00Z');
  const app = await world.signedIn();
  await app.trackCycle('2027-03-01');
  await enterLastStart(app, '2027-03-03');
  await expect(app.heading('Menstrual · day 3')).toBeVisible();
  await expect(app.button(/^Earlier periods/)).toBeHidden();
  const starts = async () =>
    (await app.account.stored('period'))
      .filter(({ deletedAt }) => !deletedAt)
      .map(({ start }) => start);
  await expect.poll(starts).toEqual(['2027-03-03']);
  expect(await app.account.stored('cycleSettings')).toMatchObject([
    { lastPeriodStart: '2027-03-03' },
  ]);
});

test('C5: the editor says that these lengths have no ovulatory day', async ({ world }) => {
  const app = await world.signedIn({
    changes: [cycle('2027-03-01', { cycleLength: 21, periodLength: 10 })],
  });
  await app.startRoutine('Peak', ['Run']);
  await app.tap(/^Cycle phases/);
  await app.checkbox('Ovulatory No such day').click();
  await expect(app.text('Your cycle lengths have no ovulatory day.')).toBeVisible();
});

test('C6: the editor says that the schedule and the phase never meet', async ({ world }) => {
  const app = await world.signedIn({ changes: [cycle('2027-02-28')] });
  await app.startRoutine('Peak', []);
  await app.radio('Times a week').click();
  await app.tap(/^Cycle phases/);
  await app.checkbox(/^Ovulatory/).click();
  await expect(app.text('This would never be due').last()).toBeVisible();
});

test('C8: a period logged in the wrong year is removed, and the others remain', async ({
  world,
}) => {
  const starts = ['2026-12-26', '2027-01-23', '2027-02-20'];
  const app = await world.signedIn({ changes: [cycle(starts[2]), ...starts.map(period)] });
  await app.tap(/day 10$/);
  await app.tap('Another day');
  await app.field('Period start').fill('2026-03-01');
  await app.tap('Log this day');
  await app.tap(/day 10$/);
  await app.tap('Cycle settings');
  await app.tap(/^Earlier periods/);
  await app.tap('1 March 2026');
  await app.tap('Remove this period');
  await expect(app.button(/^\d+ \w+ 202\d$/)).toHaveText([/23 January 2027/, /26 December 2026/]);
});

test('a future start and lengths out of range name the allowed values', async ({ world }) => {
  const app = await world.signedIn({ changes: [cycle('2027-02-20')] });
  await app.page.goto('/settings/cycle');
  await enterLastStart(app, '2027-03-02');
  await expect(app.text('Period start must be today or an earlier day.')).toBeVisible();
  await app.tap('Cancel');
  await app.tap(/^Period length/);
  await app.field('Average cycle length').fill('41');
  await app.field('Period length').fill('1');
  await app.tap('Save');
  await expect(app.page.getByRole('alert')).toHaveText([
    'Cycle length must be a whole number from 21 to 40.',
    'Period length must be a whole number from 2 to 10.',
  ]);
});

test('the average is offered, never applied unasked; erasing leaves no date on the server', async ({
  world,
}) => {
  const starts = ['2026-11-19', '2026-12-20', '2027-01-20', '2027-02-20'];
  const changes = [
    cycle(starts[3]),
    ...starts.map(period),
    ...routine('Rest', ['Nap'], { cyclePhases: ['luteal'] }),
  ];
  const app = await world.signedIn({ changes });
  await app.page.goto('/settings/cycle');
  await expect(app.button('Average cycle length 28 days')).toBeVisible();
  await app.tap('Use 31 days');
  await expect(app.button('Average cycle length 31 days')).toBeVisible();

  await app.tap('Erase cycle data');
  await app.tap('Erase for good');
  await expect(app.toggle('Track my cycle')).not.toBeChecked();
  await expect
    .poll(async () => JSON.stringify(await app.account.exportAccount()))
    .not.toMatch(new RegExp(starts.join('|')));
  await app.tap('Back');
  await app.expectSteps(['Nap']);
});

test('someone who does not track sees no phases, and the editor leads to the switch', async ({
  world,
}) => {
  const app = await world.signedIn({ changes: routine('Skin', ['A']) });
  await app.tab('Calendar');
  await expect(app.button(/steps planned/)).toHaveCount(31);
  await expect(app.text(/luteal|period|cycle/i)).toHaveCount(0);
  await app.tab('Today');
  await app.startRoutine('Kept', []);
  await app.tap(/^Cycle phases/);
  await app.tap('Set up cycle tracking');
  await app.toggle('Track my cycle').click();
  await app.tap('Back');
  await expect(app.field('Name')).toHaveValue('Kept');
});

test('a period that another device logged after an erasure can be erased too', async ({
  world,
}) => {
  const app = await world.signedIn({ changes: [period('2027-02-20')] });
  await app.page.goto('/settings/cycle');
  await app.tap('Erase cycle data');
  await app.tap('Erase for good');
  await expect.poll(() => app.account.stored('period')).toEqual([]);
});
