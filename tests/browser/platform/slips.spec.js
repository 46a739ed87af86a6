import { expect, test } from '../support/fixtures.js';
import { cycle, routine } from '../support/records.js';

const every = (intervalDays, anchorDate, daysOn) => ({
  kind: 'everyNDays',
  intervalDays,
  anchorDate,
  daysOn,
});

async function doubleTap(app, name) {
  await app.button(name).click({ trial: true });
  const { x, y, width, height } = await app.button(name).boundingBox();
  await app.page.mouse.move(x + width / 2, y + height / 2);
  for (const clickCount of [1, 2]) {
    await app.page.mouse.down({ clickCount });
    await app.page.mouse.up({ clickCount });
    await app.page.waitForTimeout(300);
  }
}

test('the second half of a double tap reaches nothing that has just appeared', async ({
  world,
}) => {
  const app = await world.signedIn({ changes: routine('Skin', ['A']) });
  await app.tab('Routines');
  await doubleTap(app, 'Actions for Skin');
  await doubleTap(app, 'Delete');
  await app.tap('Cancel');
  await app.openEditor('Skin');
  await app.tap('Edit A');
  await doubleTap(app, 'Done');
  await app.tap('Save routine');
  await app.tap('Share');
  await doubleTap(app, 'Create link');
  await expect(app.button('Copy link')).toHaveCount(1);
});

test("the browser's Back closes an open sheet", async ({ world }) => {
  const app = await world.signedIn({ changes: routine('Skin', ['A']) });
  await app.openRoutine('Skin');
  await app.tap('Delete');
  await app.button('Delete routine').waitFor();
  await app.page.goBack();
  await expect(app.button('Delete routine')).toBeHidden();
  await expect(app.toggle('Skin')).toBeVisible();
});

test('a finished taper says so, and its copy starts today or moves as a whole', async ({
  world,
}) => {
  const steps = [
    { title: '20 mg', startDate: '2027-02-01', endDate: '2027-02-02' },
    { title: '10 mg', startDate: '2027-02-03', endDate: '2027-02-04' },
  ];
  const app = await world.signedIn({
    changes: routine('Taper', steps, { startDate: '2027-02-01' }),
  });
  await app.openRoutine('Taper');
  await expect(app.text('Ended 4 February')).toBeVisible();
  await app.tap('Duplicate');
  await expect(app.page.getByRole('img', { name: '10 mg: Wed 3 Mar and Thu 4 Mar' })).toBeVisible();
  await app.tap('Edit');
  await app.setDates('2027-03-08');
  await app.tap('Move the other dates along');
  await app.toggle('Active').click();
  await app.saveRoutine();
  await app.expectDay('2027-03-09', ['20 mg']);
  await app.expectDay('2027-03-10', ['10 mg']);
});

test('an earlier start adds days to an every-few-days routine once its first day moves too', async ({
  world,
}) => {
  const fields = { startDate: '2027-02-26', defaultSchedule: every(2, '2027-02-26') };
  const app = await world.signedIn({ changes: routine('Peel', ['A'], fields) });
  await app.openEditor('Peel');
  await app.setDates('2027-02-21');
  await expect(app.field('First day')).toHaveValue('2027-02-26');
  await app.field('First day').fill('2027-02-22');
  await expect(app.text('The new dates also change 8 past days')).toBeVisible();
  await app.saveRoutine();
  await app.expectDay('2027-02-22', ['A']);
  await expect(app.button(/steps planned/)).toHaveText(['22', '24', '26', '28']);
  await app.expectDay('2027-03-02', ['A']);
});

test('a look at another kind keeps the pattern, and a share says where in it a copy begins', async ({
  world,
}) => {
  const fields = { startDate: '2027-03-01', defaultSchedule: every(28, '2027-02-15', 21) };
  const app = await world.signedIn({ changes: routine('Pill', ['A'], fields) });
  await app.openEditor('Pill');
  await app.radio('Daily').click();
  await app.radio('Every…').click();
  await app.toggle('Days on, days off').click();
  await app.toggle('Days on, days off').click();
  await expect(app.text(/^21 days on, 7 off$/)).toBeVisible();
  await expect(app.field('First day')).toHaveValue('2027-02-15');
  await app.tap('Back');
  await app.tap('Share');
  await app.tap('Create link');
  await app.page.goto(await app.text(/\/s\//).innerText());
  await expect(app.text('Today is day 15 of 21 Days off: 8 Mar – 14 Mar')).toBeVisible();
});

test('lengthening a running turn keeps the place in its round', async ({ world }) => {
  const steps = ['Retinoid', 'Recovery'].map((title, i) => ({
    title,
    takesTurns: true,
    scheduleOverride: every(4, `2027-02-${19 + i}`),
  }));
  const app = await world.signedIn({ changes: routine('Night', steps) });
  await app.openEditor('Night');
  await app.tap(/Change the turn/);
  await expect(app.text('Today: rest')).toBeVisible();
  await app.tap('Increase days for Recovery');
  await expect(app.text('Today: Recovery')).toBeVisible();
});

test('a Sunday step gets its Sundays back when its turn stops, and the last of a turn is editable', async ({
  world,
}) => {
  const mask = { title: 'Mask', scheduleOverride: { kind: 'weekdays', weekdays: [0] } };
  const app = await world.signedIn({ changes: routine('Night', [mask, 'Acid']) });
  async function takeTurns() {
    await app.tap(/Take turns/);
    for (const title of ['Mask', 'Acid']) await app.checkbox(title).click();
    await app.tap('Save turn');
  }
  await app.openEditor('Night');
  await takeTurns();
  for (const name of ['Save routine', 'Edit', /Change the turn/, 'Stop taking turns'])
    await app.tap(name);
  await expect(app.text('Mask: Sundays Acid: Same as routine')).toBeVisible();
  await app.tap('Go back to those days');
  await expect(app.button('Edit Mask')).toContainText('Own schedule: Sundays');

  await takeTurns();
  for (const name of ['Edit Acid', 'Remove step', 'Edit Mask']) await app.tap(name);
  await expect(app.field('Repeat interval')).toHaveValue('2');
});

test("a step's pattern begins on its start, and a typed product is not dropped", async ({
  world,
}) => {
  const app = await world.signedIn({ changes: routine('Skin', ['Acid']) });
  await app.openEditor('Skin');
  await app.editStep('Acid', async () => {
    await app.radio('Custom').click();
    await app.radio('Every…').click();
    await app.setDates('2027-03-10');
    await app.tap(/^Products/);
    await app.field('Find or add a product').fill('Foam');
    await app.tap('Done');
    await expect(app.page.getByRole('alert')).toHaveText(
      'Add or choose this product, or clear the field.',
    );
    await app.field('Find or add a product').press('Enter');
  });
  await app.saveRoutine();
  await app.expectDay('2027-03-10', ['Acid']);
  await expect(app.button('Acid Foam')).toBeVisible();
});

test('Today says when a log moved a period, and when reminders have stopped', async ({ world }) => {
  const changes = [
    cycle('2027-02-23'),
    ...routine('Skin', ['A'], { reminderEnabled: true, reminderTime: '08:00' }),
  ];
  const app = await world.signedIn({ changes });
  await app.tap(/day 7$/);
  await app.tap('My period started today');
  await expect(app.text('Period start moved from 23 February to 1 March')).toBeVisible();
  await world.travelTo('2027-03-16T09:00:00Z');
  await expect(app.text('Your reminders have stopped')).toBeVisible();
  await app.openRoutine('Skin');
  await expect(app.text(/^Reminder at 0?8:00 · Needs Premium$/)).toBeVisible();
});
