import { expect } from '@playwright/test';
import { EMAIL } from './fixtures.js';
import { cycle, routine, taggedProduct } from './records.js';

const longest = (word, length) => word.repeat(length).slice(0, length).trim();

const LONG_NAME = longest('Extraordinarily', 60);

/** An account with something on every screen, and the longest names that are allowed. */
export function fullAccount() {
  const step = { title: longest('Hydrating serum ', 80), note: longest('Pat it in. ', 500) };
  const fields = {
    reminderEnabled: true,
    reminderTime: '07:30',
    cyclePhases: ['luteal', 'follicular'],
  };
  const made = routine(LONG_NAME, [step, 'Cream', 'Balm'], fields);
  const product = { brand: longest('Laboratoires', 80), rating: 4, notes: 'Light and calm.' };
  return [
    ...made,
    ...routine('Walk', ['Outside', { title: 'Stretch', timeSlotOverride: 'morning' }], {
      category: 'exercise',
      timeSlot: 'evening',
    }),
    ...taggedProduct(made[1], longest('Niacinamide', 80), product),
    cycle('2027-02-13'),
    { type: 'period', record: { start: '2027-01-15', cycleLength: 28, periodLength: 5 } },
  ];
}

/** `visit` makes the `taps`, waits for the `landmark`, and calls `look(name)`. */
export const visitor = (app, look) => ({
  async visit(name, landmark, ...taps) {
    for (const tap of taps) await (tap.click ? tap.click() : app.tap(tap));
    await expect(landmark).toBeVisible();
    await look(name);
  },
  tab: (name) => app.page.getByRole('tab', { name }),
});

/** Visits each screen and sheet of a full account. */
export async function tour(world, app, look) {
  const { visit, tab } = visitor(app, look);

  await visit('today', app.text('Pat it in'), app.step('Cream'), /^Note on/);
  await visit('log-period', app.button('Another day'), /^Luteal/);
  await visit('calendar', app.heading('Calendar'), 'Cancel', tab('Calendar'));
  await visit('routines', app.heading('Routines'), tab('Routines'));
  await visit('order', app.heading('Order of routines'), 'Change the order');
  await visit('actions', app.button('Duplicate'), 'Back', `Actions for ${LONG_NAME}`);
  await visit('confirm', app.button('Delete routine'), 'Delete');
  await visit('detail', app.button('Next week'), 'Cancel', new RegExp(`^${LONG_NAME} Morning`));
  await visit(
    'editor',
    app.field('First day'),
    'Edit',
    /^Category/,
    app.radio('Every…'),
    /^More options/,
    /^Start and end/,
    /^Cycle /,
    app.toggle('Only on some cycle days'),
  );
  await visit(
    'applies-from',
    app.button('Use this day'),
    /^Applies from/,
    app.radio(/^An earlier/),
  );
  await visit(
    'turns',
    app.button('A day later'),
    'Use this day',
    /Take turns/,
    app.checkbox(/^Hydrating/),
    'Add rest days',
  );
  await visit(
    'step',
    app.checkbox('Monday'),
    'Save turn',
    'Edit Cream',
    app.radio('Custom'),
    app.radio('Chosen days'),
    /^Instead of/,
    /^Products/,
    /^Time of day/,
  );
  await visit(
    'stages',
    app.field('Title of stage 1'),
    'Back',
    /Build up slowly/,
    'Balm',
    /Stage 1: /,
  );
  await visit(
    'share',
    app.button('Copy link'),
    'Back',
    'Back',
    'Discard changes',
    'Share',
    'Create link',
  );
  await app.page.goto(await app.text(/\/s\//).innerText());
  await visit('preview', app.button('Add to my routines'));
  await visit('shelf', app.heading('Shelf'), 'Back', tab('Shelf'));
  await visit('product', app.heading('Used in'), /^Niacinamide/);
  await visit('product-editor', app.field('Brand'), 'Edit');
  await visit('deleted', app.button('Undo'), 'Back', 'Delete', 'Delete product');
  await visit('settings', app.heading('Settings'), tab('Settings'));
  await visit('recently-deleted', app.button(/^Restore Niacinamide/), /^Recently deleted/);
  await visit('cycle', app.button('My period started'), 'Back', /^Cycle/, /^Earlier periods/);
  await visit('earlier-period', app.button('Remove this period'), '15 January 2027');
  await visit('cycle-pause', app.field('Paused from'), 'Cancel', /^Pause/);
  await visit('cycle-lengths', app.toggle('My cycle is irregular'), 'Cancel', /^Period length/);
  for (const name of ['Cancel', 'My period started', 'Another day']) await app.tap(name);
  await app.field('Period start').fill('2026-11-01');
  await visit('cycle-gap', app.button('Yes, enter its date'), 'Log this day');
  await visit('paywall', app.button('Subscribe'), 'Keep the estimate', 'Back', /^Subscription/);
  await visit('password', app.field('Current password'), 'Back', /^Password/);
  await visit('email', app.field('New email'), 'Back', /^Account/);
  await app.field('New email').fill('new@example.com');
  await visit('email-change', app.button('Change email'), 'Send a code there');
  await visit('delete-account', app.button('Delete everything'), 'Back', /^Delete account/);
  await visit('welcome', app.button('Sign in'), 'Cancel', /^Sign out/);
  await app.field('Email').fill(EMAIL);
  await app.tap(/Get a code/);
  await app.enterCode(world, EMAIL);
  await visit('first-code', app.button('Go on without it'), 'Continue');
  await app.page.reload();
  await visit(
    'sign-up',
    app.page.getByRole('alert').first(),
    'Create an account',
    'Create account',
  );
}
