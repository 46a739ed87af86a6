import { expect, test } from '../support/fixtures.js';
import { routine } from '../support/records.js';

test('skin cycling takes few taps, shifts as a whole, and last evening is offered', async ({
  world,
}) => {
  const app = await world.signedIn();
  await app.startRoutine('Skin cycling', ['Cleanse', 'Exfoliate', 'Retinoid', 'Recovery']);
  await app.page.evaluate(() => {
    window.taps = 0;
    document.addEventListener('pointerdown', () => (window.taps += 1), true);
  });
  await app.radio('Evening').click();
  await app.tap(/Take turns/);
  for (const title of ['Exfoliate', 'Retinoid', 'Recovery']) await app.checkbox(title).click();
  await app.tap('Increase days for Recovery');
  await expect(app.text('Repeats every 4 days')).toBeVisible();
  await app.tap('Save turn');
  await app.saveRoutine();
  expect(await app.page.evaluate(() => window.taps)).toBeLessThanOrEqual(15);

  const turn = ['Exfoliate', 'Retinoid', 'Recovery', 'Recovery'];
  for (const [i, title] of [...turn, ...turn].entries()) {
    await app.expectDay(`2027-03-0${i + 1}`, ['Cleanse', title]);
  }

  await world.travelTo('2027-03-02T00:30:00Z');
  await app.tab('Today');
  await expect(app.heading('Last evening, Mon 1 Mar')).toBeVisible();
  await app.checkbox('Cleanse, Skin cycling, Mon 1 Mar').click();
  await app.step('Exfoliate').click();
  await app.expectSteps(['✓ Cleanse', '✓ Exfoliate', 'Cleanse', 'Retinoid']);
  await app.expectDay('2027-03-01', ['✓ Cleanse', '✓ Exfoliate']);

  await world.travelTo('2027-03-03T09:00:00Z');
  await app.openRoutine('Skin cycling');
  await app.tap('Edit');
  await app.tap(/Change the turn/);
  await app.tap('A day later');
  await app.tap('Save turn');
  await app.saveRoutine();
  await app.expectDay('2027-03-02', ['Cleanse', 'Retinoid']);
  await app.expectDay('2027-03-03', ['Cleanse', 'Retinoid']);
  await app.expectDay('2027-03-06', ['Cleanse', 'Exfoliate']);
});

test('21 days on and 7 off', async ({ world }) => {
  const app = await world.signedIn();
  await app.startRoutine('Pill', ['Take it']);
  await app.radio('Every…').click();
  await app.tap(/^More options/);
  await app.toggle('Days on, days off').click();
  await app.field('Days on').fill('21');
  await app.field('Days off').fill('7');
  await expect(app.text(/^21 days on, 7 off$/)).toBeVisible();
  await app.saveRoutine();
  await app.expectDay('2027-03-21', ['Take it']);
  await app.expectDay('2027-03-22', []);
  await app.expectDay('2027-03-29', ['Take it']);
  await expect(app.button(/steps planned/)).toHaveCount(24);
});

test('a taper', async ({ world }) => {
  const app = await world.signedIn();
  await app.startRoutine('Taper', ['40 mg', '30 mg', '20 mg']);
  await app.editStep('40 mg', () => app.setDates('2027-03-01', '2027-03-03'));
  await app.editStep('30 mg', () => app.setDates('2027-03-04', '2027-03-10'));
  await app.editStep('20 mg', () => app.setDates('2027-03-11', '2027-03-17'));
  await app.saveRoutine();
  await app.expectDay('2027-03-05', ['30 mg']);
  await app.expectDay('2027-03-17', ['20 mg']);
  await app.expectDay('2027-03-18', []);
});

test('a changed schedule leaves earlier days and their dots', async ({ world }) => {
  const app = await world.signedIn({ subscribed: true });
  await app.startRoutine('Hair', ['Wash']);
  await app.chooseWeekdays('Mon', 'Thu');
  await app.saveRoutine();
  await world.travelTo('2027-03-15T09:00:00Z');
  await app.openRoutine('Hair');
  await app.tap('Edit');
  await app.radio('Daily').click();
  await app.saveRoutine();

  await app.expectDay('2027-03-11', ['Wash']);
  await app.step('Wash').click();
  await app.expectDay('2027-03-11', ['✓ Wash']);
  const dotted = async () => (await app.button(/steps planned/).allInnerTexts()).map(Number);
  await expect.poll(dotted).toEqual([1, 4, 8, 11, ...Array.from({ length: 17 }, (_, i) => 15 + i)]);
});

test('a removed step stays on the day it was checked, and can be unchecked and checked again', async ({
  world,
}) => {
  const app = await world.signedIn({ changes: routine('Skin', ['Tone', 'Cream']) });
  await app.step('Tone').click();
  await app.openRoutine('Skin');
  await app.tap('Edit');
  await app.tap('Edit Tone');
  await app.tap('Remove step');
  await app.saveRoutine();
  await world.travelTo('2027-03-02T09:00:00Z');
  await app.expectDay('2027-03-01', ['✓ Tone', 'Cream']);
  await app.step('Tone').click();
  await app.expectSteps(['Tone', 'Cream']);
  await app.step('Tone').click();
  await app.expectSteps(['✓ Tone', 'Cream']);
});

test('times a week names its days, and turns into weekdays with one tap', async ({ world }) => {
  const app = await world.signedIn();
  await app.startRoutine('Run', ['Jog']);
  await app.radio('Times a week').click();
  await app.radio('3×').click();
  await expect(app.text(/^3 times a week, on Mon, Wed and Fri$/)).toBeVisible();
  await expect(app.text('Next: today · Wed 3 Mar · Fri 5 Mar · Mon 8 Mar')).toBeVisible();
  await app.tap('Choose the days myself');
  await expect(app.page.getByRole('checkbox', { checked: true })).toHaveText(['Mon', 'Wed', 'Fri']);
});

test('out-of-range values get a message that names the field, and the draft stays', async ({
  world,
}) => {
  const app = await world.signedIn();
  const expectRefusal = async (message) => {
    await app.tap('Save routine');
    await expect(app.page.getByRole('alert')).toHaveText([message]);
    await expect(app.page.getByRole('alert')).toBeInViewport();
  };
  await app.startRoutine(' ', ['Jog']);
  await app.toggle('Active').scrollIntoViewIfNeeded();
  await expectRefusal('Name must be 1 to 60 characters long.');
  await app.field('Name').fill('Run');
  await app.radio('Chosen days').click();
  await expectRefusal('Choose at least one day of the week.');
  await app.radio('Every…').click();
  for (const interval of ['1', '91', '2.5', '']) {
    await app.field('Repeat interval').fill(interval);
    await expectRefusal(/^Repeat interval must be a whole number from 2 to 90/);
  }
  await app.field('Repeat interval').fill(' 3 ');
  await app.setDates(null, '2027-02-27');
  await expectRefusal('End date must not be before the start date.');
  await app.tap('Clear end date');
  // The browser's own field puts the month first, whatever the page's locale.
  await app.field('End date').pressSequentially('02302028');
  await expectRefusal('End date must be a real date between the years 1900 and 2999.');
  await app.tap('Clear end date');
  await app.saveRoutine();
  await app.expectDay('2027-03-04', ['Jog']);
});

test('a routine says that it has not started, and an empty day says what comes next', async ({
  world,
}) => {
  const app = await world.signedIn();
  await app.tap('New routine');
  await app.tap('Skin cycling');
  await app.setDates('2027-03-04');
  await app.saveRoutine();
  await expect(app.text('Next, Thu 4 Mar: Skin cycling')).toBeVisible();
  await app.tab('Routines');
  await expect(app.text('Starts 4 March')).toBeVisible();
  await app.expectDay('2027-03-04', ['Cleanse', 'Exfoliate']);
});

test('the grid of Routine Detail pages by week, by button and by swipe', async ({ world }) => {
  const mask = {
    title: 'Mask',
    scheduleOverride: { kind: 'everyNDays', intervalDays: 10, anchorDate: '2027-03-02' },
  };
  const app = await world.signedIn({ changes: routine('Hair', ['Wash', mask]) });
  const row = app.page.getByRole('img', { name: /^Mask/ });
  await app.tap('Wash');
  await expect(app.text('Own schedule: every 10 days')).toBeVisible();
  await expect(row).toHaveAccessibleName('Mask: Tue 2 Mar');
  await app.tap('Next week');
  await expect(row).toHaveAccessibleName('Mask: Fri 12 Mar');
  const { y } = await row.boundingBox();
  await app.page.mouse.move(340, y + 10);
  await app.page.mouse.down();
  await app.page.mouse.move(140, y + 10, { steps: 10 });
  await app.page.mouse.up();
  await expect(row).toHaveAccessibleName('Mask: no day this week');
});
