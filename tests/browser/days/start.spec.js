import { expect, test } from '../support/fixtures.js';
import { shownBodies, withNotifications } from '../support/notifications.js';
import { routine, taggedProduct } from '../support/records.js';

test.use({ start: '2027-03-01T06:00:00Z' });

const shownTitles = (app) => app.page.evaluate(() => window.shown.map(({ title }) => title));

test('a medicine at 07:00, 15:00 and 23:00 for 7 days is one routine, made in 9 taps', async ({
  world,
}) => {
  const app = await world.signedIn({ before: withNotifications('granted') });
  await app.tap('New routine');
  await app.field('Name').fill('Antibiotic');
  await app.toggle('Several times a day').click();
  await app.field('Time 1').fill('07:00');
  await app.field('Time 2').fill('15:00');
  await app.field('Time 3').fill('23:00');
  await app.setDates(null, '2027-03-07');
  await app.saveRoutine();
  await app.expectSteps(['Antibiotic', 'Antibiotic', 'Antibiotic']);

  await app.page.clock.runFor('00:02');
  await app.page.clock.fastForward('01:00:00');
  await expect.poll(() => shownBodies(app)).toEqual(['Open Today to see what is planned.']);
  await app.checkbox(/^Antibiotic, 0?7:00/).click();
  await expect.poll(() => app.page.evaluate(() => window.shown[0].isClosed)).toBe(true);

  await world.travelTo('2027-03-07T06:00:00Z');
  await app.tab('Settings');
  await app.tap(/^Reminders/);
  await expect(app.text(/^(Today|Tomorrow|Mon.*), \d/)).toHaveText([/7:00/, /15:00/, /23:00/]);
  await app.radio('Steps too').click();
  await expect(app.page.getByRole('group', { name: 'Preview' })).toContainText('Antibiotic.');
  await app.tap('Send a test');
  await expect.poll(async () => (await shownTitles(app)).at(-1)).toBe('This is a test');
  await app.expectDay('2027-03-08', []);
});

test('a routine with a reminder and no step takes its name as its step', async ({ world }) => {
  const app = await world.signedIn({ before: withNotifications('granted') });
  await app.startRoutine('Thyroid', []);
  await app.toggle('Reminder').click();
  await expect(app.radio('Nothing')).toBeChecked();
  await app.saveRoutine();
  await app.expectSteps(['Thyroid']);
});

test('Start goes one step at a time, and a wait counts down through a restart', async ({
  world,
}) => {
  const made = routine('Skin', ['Cleanse', { title: 'Retinoid', note: 'A pea of it.' }, 'Cream']);
  const app = await world.signedIn({
    changes: [...made, ...taggedProduct(made[2], 'Retinal 0.1%')],
    before: withNotifications('granted'),
  });
  await app.openEditor('Skin');
  await app.editStep('Retinoid', async () => {
    await app.tap(/^Timer and wait/);
    await app.toggle('Wait after it').click();
    await app.field('Wait').fill('20');
  });
  await app.saveRoutine();
  await app.tab('Today');

  await app.tap('Start Skin');
  await expect(app.heading('Cleanse')).toBeVisible();
  await app.tap('Not now');
  await expect(app.text('Retinal 0.1%')).toBeVisible();
  await expect(app.text('A pea of it.')).toBeVisible();
  await app.tap('Done');
  await expect(app.page.getByRole('timer')).toHaveText(/^(20:00|19:\d\d)$/);
  await app.sync();

  await world.travelTo(new Date(world.now() + 5 * 60_000).toISOString());
  await app.page.goto('/today');
  await expect(app.text(/^Wait 14:\d\d$/)).toBeVisible();
  await app.tap('Start Skin');
  await app.tap('Allow notifications');
  await expect(app.text('It will ring at')).toBeVisible();
  await app.page.clock.runFor('00:02');
  await app.page.clock.fastForward('15:00');
  await expect.poll(() => shownTitles(app)).toEqual(['Your wait is over']);

  await expect(app.heading('Cream')).toBeVisible();
  await app.tap('Done');
  await expect(app.text('What you left for later stays on Today.')).toBeVisible();
  await app.tap('Back to Today');
  await app.expectSteps(['Cleanse', '✓ Retinoid', '✓ Cream']);
});

test('Done on a notification at 00:20 checks the step for the evening before', async ({
  world,
}) => {
  const fields = {
    category: 'medications',
    timeSlot: 'evening',
    reminderEnabled: true,
    reminderTime: '23:00',
  };
  await world.travelTo('2027-03-01T22:59:00Z');
  const app = await world.signedIn({
    changes: routine('Night pill', ['10 mg'], fields),
    before: withNotifications('granted'),
    serviceWorkers: 'allow',
  });
  await app.tab('Settings');
  await app.tap(/^Notifications/);
  await app.page.clock.runFor('00:02');
  await app.page.clock.fastForward('02:00');
  await expect.poll(() => shownTitles(app)).toEqual(['Time for your routine']);
  await app.page.waitForFunction(() => navigator.serviceWorker.controller);

  // No test can press a button of the system's, so the worker is handed the event that it would get.
  await world.travelTo('2027-03-02T00:20:00Z');
  const data = await app.page.evaluate(() => window.shown[0].data);
  await app.page
    .context()
    .serviceWorkers()[0]
    .evaluate(
      ([shown, now]) => {
        Date.now = () => now;
        return globalThis.passOn({ action: 'done', notification: { data: shown, close() {} } });
      },
      [data, world.now()],
    );
  await expect
    .poll(() => app.account.stored('completion'))
    .toMatchObject([
      { date: '2027-03-01', completedAt: expect.stringMatching(/^2027-03-02T00:20/) },
    ]);
});
