// Days that go differently from the plan. Each test makes only the taps that it is allowed.
import { EMAIL, expect, test } from '../support/fixtures.js';
import { routine } from '../support/records.js';

const onWeekdays = (...weekdays) => ({ kind: 'weekdays', weekdays });
const inTurn = (title, day, daysOn) => ({
  title,
  takesTurns: true,
  scheduleOverride: { kind: 'everyNDays', intervalDays: 4, anchorDate: `2027-03-0${day}`, daysOn },
});
const EVENING = { timeSlot: 'evening' };
const MEDICINE = { category: 'medications' };
const SEVEN = [...'ABCDEFG'];

test('skin: a rest moves the turn in two taps, and a mask a day late takes three', async ({
  world,
}) => {
  const steps = [inTurn('Exfoliate', 1), inTurn('Retinoid', 2), inTurn('Recovery', 3, 2)];
  const mask = routine('Weekly', ['Mask'], { ...EVENING, defaultSchedule: onWeekdays(0) });
  const app = await world.signedIn({ changes: [...routine('Night', steps, EVENING), ...mask] });
  await world.travelTo('2027-03-02T21:00:00Z');
  await app.tap('More for Retinoid');
  await expect(app.text('Next on Sat 6 March')).toBeVisible();
  await app.tap('Rest tonight Retinoid moves to tomorrow, and the other steps shift with it');
  await expect(app.text('Resting')).toBeVisible();
  await app.expectSteps([]);

  await world.travelTo('2027-03-08T21:00:00Z');
  await app.expectSteps(['Recovery']);
  await app.tap('Add to today');
  await app.tap(/^Mask/);
  await expect(app.heading("Instead of Sunday's?")).toBeVisible();
  await app.tap(/^Yes/);
  await expect(app.step('Mask')).toBeChecked();
  await expect(app.text('Moved from yesterday · 21:00')).toBeVisible();
  await app.sync();

  const other = await world.openBrowser();
  await other.signIn(EMAIL);
  const days = {
    1: ['Exfoliate'],
    3: ['Retinoid'],
    4: ['Recovery'],
    5: ['Recovery'],
    6: ['Exfoliate'],
    7: ['Retinoid'],
  };
  for (const [day, titles] of Object.entries(days))
    await other.expectDay(`2027-03-0${day}`, titles);
  await other.page.goto('/calendar/2027-03-14');
  await expect(other.step('Mask')).toBeVisible();
  await expect(other.button(/^More for/)).toHaveCount(0);
});

test('a skip, by a long press, can be undone or brought back; a move warns first', async ({
  world,
}) => {
  const steps = [
    { title: 'Jab', scheduleOverride: onWeekdays(1, 3) },
    { title: 'Tablet', scheduleOverride: onWeekdays(2) },
  ];
  const app = await world.signedIn({ changes: routine('Doses', steps, MEDICINE) });
  await app.button('Jab').click({ delay: 700 });
  await expect(app.button(/^Rest/)).toBeHidden();
  await expect(app.button('Tomorrow Already has another dose')).toBeVisible();
  await expect(app.button('Wednesday Already has this step')).toBeVisible();
  await app.tap('Skip this time Next on Wed 3 March');
  await app.tap('Undo');
  await app.expectSteps(['Jab']);

  await app.tap('More for Jab');
  await app.tap('Pick a day');
  await app.field('Move to').fill('2027-03-05');
  await app.tap('Move to Friday');
  await app.page.reload();
  await expect(app.text('Moved to Friday')).toBeVisible();
  await app.tap('More for Jab');
  await app.tap(/^Bring back/);
  await app.expectSteps(['Jab']);

  await app.tap('Jab');
  await app.tap('More for Tablet');
  await app.tap('Skip this time Next on Tue 9 March');
  await expect(app.text('Next due Tue 9 Mar')).toBeVisible();
  await app.tap('More for Tablet');
  await app.tap(/^Bring back to tomorrow/);
  await app.tap('More for Tablet');
  await app.tap('Edit step');
  await expect(app.field('Title')).toHaveValue('Tablet');
});

test("medicines: Friday's injection is entered under Saturday, and a painkiller keeps each time", async ({
  world,
}) => {
  const changes = [
    ...routine('Weekly', ['Injection'], { ...MEDICINE, defaultSchedule: onWeekdays(5) }),
    ...routine('Pain', ['Painkiller'], { ...MEDICINE, defaultSchedule: { kind: 'asNeeded' } }),
  ];
  const app = await world.signedIn({ changes });
  await world.travelTo('2027-03-07T14:10:00Z');
  await expect(app.heading('Sunday 7 March')).toBeVisible();
  await app.tap(/^See Saturday 6 March/);
  await app.tap('Add to yesterday');
  await app.tap(/^Injection/);
  await app.field('Time').fill('10:00');
  await expect(app.heading("Instead of Friday's?")).toBeVisible();
  await app.tap(/^Yes/);
  await expect(app.button('Injection Moved from Friday · 10:00')).toBeVisible();
  await app.tap(/^Friday 5 March/);
  await app.expectSteps([]);
  await app.tap(/^Friday 12 March/);
  await app.expectSteps(['Injection']);

  await app.tab('Today');
  for (const name of ['Add to today', /^Painkiller Pain/]) await app.tap(name);
  await world.travelTo('2027-03-07T20:30:00Z');
  await app.tap('Add to today');
  await app.tap('Painkiller Pain · Last done today at 14:10');
  await expect(app.button('Painkiller 14:10 and 20:30')).toBeVisible();
  await app.tap('More for Painkiller');
  await app.tap(/^Done at 14:10/);
  await app.field('Done at').fill('23:00');
  await app.tap('Save time');
  await expect(app.page.getByRole('alert')).toHaveText('That time has not come yet.');
  await app.field('Done at').fill('13:45');
  await app.tap('Save time');
  await app.step('Painkiller').click();
  await app.tap('Undo');
  await expect(app.button('Painkiller 13:45 and 20:30')).toBeVisible();
});

test('one tap checks a routine, and in the evening Today opens on the first open step', async ({
  world,
}) => {
  const changes = [...routine('Morning skin', SEVEN), ...routine('Night', ['Cream'], EVENING)];
  const app = await world.signedIn({ changes, viewport: { width: 375, height: 667 } });
  await app.tap('Check all of Morning skin');
  await app.tap('Undo');
  await app.expectSteps([...SEVEN, 'Cream']);
  const before = await app.step('G').boundingBox();
  await app.tap('Check all of Morning skin');
  await app.expectSteps([...SEVEN.map((title) => `✓ ${title}`), 'Cream']);
  expect(await app.step('G').boundingBox()).toEqual(before);

  await world.travelTo('2027-03-01T21:30:00Z');
  await app.page.reload();
  await expect(app.step('Cream')).toBeInViewport({ ratio: 1 });
  await app.tap('Morning skin Done at 9:00');
  await expect(app.step('G')).toBeChecked();
});

test('away for a week: one pause, with the medicines left on, and all is back by itself', async ({
  world,
}) => {
  const changes = [
    ...routine('Skin', ['Cream']),
    ...routine('Gym', ['Lift'], EVENING),
    ...routine('Pill', ['Take it'], { ...MEDICINE, timeSlot: 'afternoon' }),
  ];
  const app = await world.signedIn({ changes });
  await app.tab('Routines');
  await app.tap('Pause routines');
  await app.field('First day').fill('2027-03-08');
  await app.field('Last day').fill('2027-03-14');
  await app.tap('Pause');
  await expect(app.button(/^Skin.*Paused from 8 March until 14 March/)).toBeVisible();

  await app.tab('Today');
  await world.travelTo('2027-03-14T09:00:00Z');
  await app.expectSteps(['Take it']);
  await expect(app.text('Some routines are paused until 14 March')).toBeVisible();
  await world.travelTo('2027-03-15T09:00:00Z');
  await app.expectSteps(['Cream', 'Take it', 'Lift']);
  await app.expectDay('2027-03-08', ['Take it']);
});

test('on night shifts, last evening stays until the chosen hour, folded once it is done', async ({
  world,
}) => {
  const app = await world.signedIn({ changes: routine('Night', ['Wash', 'Cream'], EVENING) });
  await app.tab('Settings');
  await app.tap(/^End of the night/);
  await app.field('The night ends at').fill('13:00');
  await app.tap('Save');
  await expect(app.text('from 00:00 to 12:00')).toBeVisible();
  await app.field('The night ends at').fill('08:00');
  await app.tap('Save');
  await app.tab('Today');

  await world.travelTo('2027-03-02T07:00:00Z');
  await app.tap('Check all of Night, Mon 1 Mar');
  await app.sync();
  await app.page.reload();
  await expect(app.heading('Last evening, Mon 1 Mar')).toBeVisible();
  await expect(app.button('Night Done at 7:00')).toBeVisible();
  await expect(app.heading('Next evening, Tue 2 Mar')).toBeVisible();
  await world.travelTo('2027-03-02T08:00:00Z');
  await expect(app.heading(/evening,/)).toHaveCount(0);
  await app.expectDay('2027-03-01', ['✓ Wash', '✓ Cream']);
});

test('the Calendar tells days apart, filters, fits a small phone, and forgets a choice overnight', async ({
  world,
}) => {
  const hair = routine('Wash day', ['Shampoo'], {
    category: 'hair_care',
    defaultSchedule: onWeekdays(3),
  });
  const changes = [...routine('Skin', ['Cream']), ...hair];
  const app = await world.signedIn({ changes, viewport: { width: 375, height: 667 } });
  await app.page.goto('/calendar/2027-05-31');
  await expect(app.step('Cream')).toBeInViewport({ ratio: 1 });
  await expect(app.button(/steps planned: hair care$/)).toHaveText(['5', '12', '19', '26']);
  await app.tap('Showing All routines');
  await app.tap('Wash day');
  await expect(app.button(/^\w+day .*steps planned/)).toHaveCount(4);

  await world.travelTo('2027-03-03T09:00:00Z');
  await expect(app.heading('Wednesday 3 March')).toBeVisible();
  await expect(app.button('Showing All routines')).toBeVisible();
});

test("a routine's past week shows its checks, under the titles of then", async ({ world }) => {
  const app = await world.signedIn({ changes: routine('Pills', ['10 mg']) });
  await app.step('10 mg').click();
  await world.travelTo('2027-03-08T09:00:00Z');
  await app.openEditor('Pills');
  await app.editStep('10 mg', () => app.field('Title').fill('5 mg'));
  await app.tap('Save routine');
  await app.tap('Previous week');
  await expect(app.page.getByRole('img', { name: /mg/ })).toHaveAccessibleName(
    '10 mg: done Mon 1 Mar',
  );
});

test('one daily routine has no week strip, times, notes or moves, and with it off Today says so', async ({
  world,
}) => {
  const app = await world.signedIn({ changes: routine('Skin', ['Cream']) });
  await app.step('Cream').click();
  await expect(app.page.getByRole('button')).toHaveText([/^.$/, 'Cream', /^.$/]);
  await app.step('Cream').click();
  await app.tap('More for Cream');
  await expect(app.button(/^Skip this time/)).toBeVisible();
  await expect(app.text('Move to another day')).toBeHidden();
  await app.tap('Cancel');
  await app.tab('Routines');
  await app.toggle('Skin').click();
  await app.tab('Today');
  await expect(app.text('Your routines are switched off.')).toBeVisible();
  await app.tap('See my routines');
  await expect(app.heading('Routines')).toBeVisible();
});
