import { EMAIL, expect, test } from '../support/fixtures.js';
import { cycle, routine } from '../support/records.js';

const period = (start) => ({ type: 'period', record: { start, cycleLength: 28, periodLength: 5 } });

async function enterLastStart(app, date) {
  await app.tap(/^Last period start/);
  await app.field('Last period start').fill(date);
  await app.tap('Save');
}

test('a late period is logged in two taps, keeps earlier days, and can be undone', async ({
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
  await expect(app.button(/March, Estimated period/)).toHaveCount(0);

  await app.page.goto('/calendar/2027-05-02');
  await expect(app.text('Menstrual · day 2 (estimate)')).toBeVisible();
  await expect(app.button(/May, Estimated period/)).toHaveCount(8);
  await expect(app.button(/May, Menstrual phase/)).toHaveCount(0);
});

test('a late period, a long cycle, tied steps and a pregnancy give their dates on two devices', async ({
  world,
}) => {
  test.slow();
  const app = await world.signedIn({ subscribed: true });
  const morningOf = async (date) => {
    await world.travelTo(`${date}T09:00:00Z`);
    await app.page.goto('/today');
  };
  async function logToday(chip) {
    await app.tap(chip);
    await app.tap('My period started today');
  }
  const [PLAIN, ON_DAYS, LUTEAL] = ['Cleanse', 'Progesterone', 'Spot gel'];

  await app.startRoutine('Daily', [PLAIN, ON_DAYS, LUTEAL]);
  await app.editStep(ON_DAYS, async () => {
    await app.tap(/^Cycle /);
    await app.toggle('Only on some cycle days').click();
    await app.field('First cycle day').fill('14');
    await expect(app.text('Last cycle day must not be before the first.')).toBeVisible();
    await app.field('Last cycle day').fill('25');
    await expect(app.button('Cycle Cycle days 14–25')).toBeVisible();
  });
  await app.editStep(LUTEAL, async () => {
    await app.tap(/^Cycle /);
    await app.checkbox(/^Luteal/).click();
  });
  await app.saveRoutine();
  await app.trackCycle('2027-03-01');

  await test.step('one answer holds until the period comes, and can be taken back', async () => {
    await morningOf('2027-03-29');
    const answer = async () => {
      await app.tap('Menstrual · day 1 (estimate) · Log period');
      await expect(app.text('A period was expected on 29 March')).toBeVisible();
      await app.tap("It hasn't started yet");
      await app.expectSteps([PLAIN, LUTEAL]);
    };
    await answer();
    await app.tap('Luteal · day 29');
    await app.tap('Estimate it again');
    await app.expectSteps([PLAIN]);
    await answer();
    await app.sync();
    await morningOf('2027-04-03');
    await logToday('Luteal · day 34');
    await expect(app.button('Menstrual · day 1')).toBeVisible();
  });

  const second = await world.openBrowser();
  await second.signIn(EMAIL);
  async function expectOnBoth(...days) {
    for (const device of [app, second]) {
      await device.sync();
      for (const [date, titles, position] of days) {
        await device.expectDay(`2027-${date}`, titles);
        await expect(device.text(position ?? / · day \d/)).toHaveCount(position ? 1 : 0);
      }
    }
  }

  await test.step('a pause leaves the tied steps out, says so, and keeps earlier days', async () => {
    await morningOf('2027-04-22');
    await app.expectSteps([PLAIN, ON_DAYS, LUTEAL]);
    await app.tap('Luteal · day 20');
    await app.tap('Cycle settings');
    await app.tap(/^Pause/);
    await app.field('Paused from').fill('2027-04-20');
    await app.tap('Pause');
    await app.tap('Back');
    await expect(app.button('Cycle paused')).toBeVisible();
    await expect(app.text(/left out until you end the pause/)).toBeVisible();
    await expectOnBoth(
      ['03-14', [PLAIN, ON_DAYS], 'Ovulatory · day 14'],
      ['04-19', [PLAIN, ON_DAYS, LUTEAL], 'Luteal · day 17'],
      ['04-20', [PLAIN]],
    );
    await app.page.goto('/settings/cycle');
    await app.tap('End the pause Paused since 20 April');
    await app.field('Phases again from').fill('2027-04-20');
    await app.tap('End pause');
    await expectOnBoth(
      ['04-27', [PLAIN, ON_DAYS, LUTEAL], 'Luteal · day 25'],
      ['04-28', [PLAIN, LUTEAL], 'Luteal · day 26'],
    );
  });

  await test.step('starts on 1 March and 6 May ask once about a period between', async () => {
    await world.travelTo('2027-05-06T09:00:00Z');
    await app.page.goto('/settings/cycle');
    await app.tap(/^Last period start/);
    await app.tap('Remove this period');
    await app.tap('Estimate it again');
    await logToday('My period started');
    await expect(app.text('Did you have a period between 1 March and 6 May?')).toBeVisible();
    await app.tap('No, it was one long cycle');
  });

  await test.step('a length of 52 needs an irregular cycle', async () => {
    await app.tap(/^Average cycle length/);
    await app.field('Average cycle length').fill('52');
    await expect(app.text(/from 21 to 40, or to 90 if/)).toBeVisible();
    await app.toggle('My cycle is irregular').click();
    await app.tap('Save');
    await expect(app.text('11 Jun – 13 Jun')).toBeVisible();
    await expectOnBoth(
      ['05-05', [PLAIN, LUTEAL], 'Luteal · day 66'],
      ['06-11', [PLAIN], 'Ovulatory · day 37'],
    );
  });
});

test('a corrected start is one period', async ({ world }) => {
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

test('the editor says that these lengths have no ovulatory day', async ({ world }) => {
  const app = await world.signedIn({
    changes: [cycle('2027-03-01', { cycleLength: 21, periodLength: 10 })],
  });
  await app.startRoutine('Peak', ['Run']);
  await app.tap(/^Cycle /);
  await app.checkbox('Ovulatory No such day').click();
  await expect(app.text('Your cycle lengths have no ovulatory day.')).toBeVisible();
});

test('the editor says that the schedule and the phase never meet', async ({ world }) => {
  const app = await world.signedIn({ changes: [cycle('2027-02-28')] });
  await app.startRoutine('Peak', []);
  await app.radio('Times a week').click();
  await app.tap(/^Cycle /);
  await app.checkbox(/^Ovulatory/).click();
  await expect(app.text('This would never be due').last()).toBeVisible();
});

test('a period logged in the wrong year is removed, and the others remain', async ({ world }) => {
  const starts = ['2026-12-26', '2027-01-23', '2027-02-20'];
  const app = await world.signedIn({ changes: [cycle(starts[2]), ...starts.map(period)] });
  await app.tap(/day 10$/);
  await app.tap('Another day');
  await app.field('Period start').fill('2026-03-01');
  await app.tap('Log this day');
  await app.tap('Keep the estimate');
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
  await app.field('Average cycle length').fill('20');
  await app.field('Period length').fill('1');
  await app.tap('Save');
  await expect(app.page.getByRole('alert')).toHaveText([
    'Cycle length must be a whole number from 21 to 40, or to 90 if the cycle is irregular.',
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
  await app.tap(/^Cycle /);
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
