import { EMAIL, expect, test } from '../support/fixtures.js';
import { cycle, routine } from '../support/records.js';
import { PASSWORD } from '../support/screens.js';

const MOST_TABS = 40;

/** `press` tabs to a control and presses keys there; `type` types; `open` enters each button. */
function keysOf(app) {
  const { keyboard } = app.page;
  async function press(control, ...keys) {
    const isFocused = () => control.evaluate((node) => node === document.activeElement);
    for (let tabs = 0; tabs < MOST_TABS && !(await isFocused()); tabs += 1)
      await keyboard.press('Tab');
    await expect(control).toBeFocused();
    for (const key of keys) await keyboard.press(key);
  }
  return {
    keyboard,
    press,
    type: (label, text) => press(app.field(label)).then(() => keyboard.type(text)),
    goTo: (name) => press(app.page.getByRole('tab', { name }), 'Space'),
    async open(...names) {
      for (const name of names) await press(app.button(name), 'Enter');
    },
  };
}

test('signing in, building a routine, checking and deleting', async ({ world }) => {
  await world.createAccount();
  const app = await world.openBrowser({ reducedMotion: 'no-preference' });
  const { keyboard, press, type, goTo, open } = keysOf(app);
  await type('Email', EMAIL);
  await type('Password', `${PASSWORD}\n`);
  await open('Create routine');
  await type('Name', 'Keys');
  await type('Add a step', 'One\nTwo\nThree\n');
  await press(app.button('Move Two'), 'ArrowDown');
  await open('Move Two', 'Move to the top');
  await open(/Take turns/);
  await press(app.checkbox('Three'), 'Space');
  await open('Add rest days', 'A day later', 'Save turn');
  await press(app.radio('Daily'), 'ArrowRight');
  await press(app.checkbox('Monday'), 'Space');
  await open('Save routine', 'Back');
  await press(app.step('One'), 'Space');
  await app.expectSteps(['Two', '✓ One']);

  await goTo('Routines');
  await press(app.toggle('Keys'), 'Space');
  await expect(app.text('Switched off')).toBeVisible();
  await open('Actions for Keys');
  await expect(app.heading('Keys')).toBeFocused();
  await keyboard.press('Escape');
  await expect(app.button('Actions for Keys')).toBeFocused();
  await open('Actions for Keys', 'Delete');
  await expect(app.heading('Delete “Keys”?')).toBeFocused();
  await open('Delete routine');
  await expect(app.heading('No routines yet')).toBeFocused();
});

test('when its control goes, the focus moves to what is nearest', async ({ world }) => {
  const onMondays = { defaultSchedule: { kind: 'weekdays', weekdays: [1] } };
  const app = await world.signedIn({ changes: routine('Skin', ['A', 'B', 'C'], onMondays) });
  const { open } = keysOf(app);
  const focused = app.page.locator(':focus');

  await test.step('a control inside a sheet', async () => {
    await open('More for B', 'Pick a day');
    await expect(app.page.getByRole('dialog').locator(focused)).toBeVisible();
  });

  await test.step('Undo, which lies outside the screen', async () => {
    await open(/^Skip this time/);
    await expect(app.button('More for B')).toBeFocused();
    await app.button('Undo').press('Enter');
    await expect(app.button('More for B')).toBeFocused();
  });

  await test.step('a step that is removed on the screen above', async () => {
    await open('B', 'Edit', 'Edit B', 'Remove step');
    await expect(focused).toHaveAccessibleName(/^(Edit|Move) C$/);
  });

  await test.step('a button that clears its field', async () => {
    await open(/^Start and end/);
    await app.field('End date').fill('2027-04-01');
    await open('Clear end date');
    await expect(app.button(/^Start and end/)).toBeFocused();
  });
});

test('a dismissed notice hands the focus on, and a label hands it to its field', async ({
  world,
}) => {
  const app = await world.openBrowser();
  await app.signUp(EMAIL);
  await expect(app.heading('Nothing planned today')).toBeVisible();
  await keysOf(app).open('Not now');
  await expect(app.button('New routine')).toBeFocused();

  await app.tap('Create routine');
  await app.radio('Every…').click();
  for (const label of ['Name', 'First day']) {
    await app.page.getByText(label, { exact: true }).click();
    await expect(app.field(label)).toBeFocused();
  }
});

test('a long list is in the way of nothing, and the focus returns to its place in it', async ({
  world,
}) => {
  const titles = Array.from({ length: MOST_TABS }, (_, i) => `Step ${i + 1}`);
  const app = await world.signedIn({ changes: [...routine('Long', titles), cycle('2027-02-13')] });
  const { keyboard, press, goTo, open } = keysOf(app);
  await open('Step 3');
  await expect(app.heading('Long')).toBeFocused();
  await keyboard.press('Shift+Tab');
  await open('Back');
  await expect(app.button('Step 3')).toBeFocused();

  await app.button(/^Luteal/).press('Enter');
  await open('My period started today');
  await expect(app.button(/^Menstrual/)).toBeFocused();
  await keyboard.press('Shift+Tab');
  await expect(app.button('New routine')).toBeFocused();
  await press(app.button('New routine'), ...Array(6).fill('Shift+Tab'));
  await open('Undo');
  await expect(app.button(/^Luteal/)).toBeVisible();
  await goTo('Settings');
  await expect(app.heading('Settings')).toBeVisible();
});

test('the arrow keys change tabs and cross the Calendar, which is one Tab stop', async ({
  world,
}) => {
  const app = await world.signedIn({ changes: routine('Skin', ['A']) });
  const { press, open } = keysOf(app);
  await press(app.page.getByRole('tab', { name: 'Today' }), 'ArrowRight');
  await open('Previous month');
  await press(app.button(/^Monday 1 February/), 'ArrowDown', 'ArrowRight', 'Enter');
  await expect(app.step('A')).toHaveAccessibleName(/9 Feb/);
  await press(app.button(/^Tuesday 9 February/), 'Tab');
  await expect(app.button('Add a note')).toBeFocused();
  await press(app.button('Add a note'), 'Tab', 'Space');
  await app.expectSteps(['✓ A']);
});

test('the shelf, tagging and sharing', async ({ world }) => {
  const app = await world.signedIn({ changes: routine('Skin', ['A']) });
  const { press, type, goTo, open } = keysOf(app);
  await goTo('Shelf');
  await open('New product', 'Save product');
  await expect(app.field('Name')).toHaveAccessibleDescription(/^Name /);
  await type('Name', 'Balm');
  await press(app.radio('1 star'), 'ArrowRight', 'ArrowRight');
  await open('Save product');
  await expect(app.page.getByRole('img', { name: 'Rated 3 of 5' })).toBeVisible();

  await goTo('Today');
  await open('A', 'Edit', 'Edit A', /^Products/);
  await press(app.checkbox('Balm'), 'Space');
  await open('Done');
  await expect(app.button('Edit A')).toBeFocused();
  await open('Save routine');
  await expect(app.text('Balm')).toBeVisible();
  await open('Share', 'Create link', 'Revoke');
  await expect(app.text('Link revoked')).toBeVisible();
});

test('cycle settings, subscribing and signing out', async ({ world }) => {
  const app = await world.signedIn();
  const { press, type, goTo, open } = keysOf(app);
  await goTo('Settings');
  await open(/^Cycle/);
  await press(app.toggle('Track my cycle'), 'Space');
  await type('Last period start', '02022027');
  await open('Save', /^Average cycle length/, 'Increase average cycle length', 'Save');
  await expect(app.page.getByRole('img', { name: 'Day 28 of a 29-day cycle' })).toBeVisible();
  await open('Back', /^Subscription/);
  await press(app.radio(/^Monthly/), 'ArrowDown');
  await open('Subscribe');
  await expect(app.text(/^Premium until .* 2028/)).toBeVisible();
  await open(/^Sign out/);
  await expect(app.button('Sign in')).toBeVisible();
});
