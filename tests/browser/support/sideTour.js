import { expect } from '@playwright/test';
import { EMAIL } from './fixtures.js';
import { damageRow } from './storage.js';
import { visitor } from './tour.js';

/** Makes the server turn down each change, as one with stricter rules would. */
const spoilChanges = (route) => {
  const body = route.request().postDataJSON();
  for (const { record } of body.changes) record.unknownField = true;
  return route.continue({ postData: JSON.stringify(body) });
};

/** Runs in the page, and lasts until it is loaded again. */
function breakStorage(method) {
  IDBObjectStore.prototype[method] = () => {
    throw new DOMException('The disk is busy.', 'UnknownError');
  };
}

/** From Welcome, visits what a new person sees and what shows when things go wrong. */
export async function sideTour(world, app, look) {
  const { page } = app;
  const { visit, tab } = visitor(app, look);
  page.on('dialog', (dialog) => dialog.accept());

  await visit('privacy', app.heading('Who can see it'), 'Privacy policy');
  await page.goto('/s/unknown/add');
  await visit('welcome-shared', app.text('To add this routine'));
  await app.field('Email').fill(EMAIL);
  await visit('code', app.field('Code'), /Get a code/);
  await app.field('Code').fill(world.codeFor(EMAIL));
  await visit('link-gone', app.text('no longer available'), 'Continue');
  await visit('empty-today', app.button('Create routine'), 'Back');
  await visit('new-password', page.getByRole('alert'), 'Set a password', 'Save password');
  await visit('empty-calendar', app.text('Nothing planned on'), 'Back', tab('Calendar'));
  await visit('empty-shelf', app.button('Add product'), tab('Shelf'));
  await visit('display-name', app.field('Display name'), tab('Settings'), /^Display name/);
  await visit('cycle-off', app.toggle('Track my cycle'), 'Cancel', /^Cycle/);
  await visit('cycle-start', app.field('Last period start'), app.toggle('Track my cycle'));
  await app.field('Last period start').fill('2027-02-20');
  await visit('cycle-lengths', page.getByRole('dialog'), 'Save', /^Average cycle length/);
  await visit('last-period', app.button('Remove this period'), 'Cancel', /^Last period start/);
  await visit('empty-routines', app.button('Create routine'), 'Cancel', 'Back', tab('Routines'));
  await visit('new-routine', app.button('Skin cycling'), 'Create routine');
  await visit('reminder', app.field('Reminder time'), 'Skin cycling', app.toggle('Reminder'));
  await app.crashOn(/^Category/);
  await visit('crash', app.button('Go back'));

  await page.goto('/today');
  await visit('left-draft', app.button('Continue editing'));
  for (const name of ['Continue editing', 'Save routine', 'Share', 'Create link'])
    await app.tap(name);
  await expect(app.button('Copy link')).toBeVisible();
  await page.goto('/import');
  await visit('imports', app.heading('Bring it in'));
  await visit('import-export', app.button('Choose a file'), /^An export/);
  await visit('import-products', app.button('Choose a file'), 'Back', /^Products/);
  await visit('import-periods', app.button('Choose a file'), 'Back', /^Periods/);
  await app.field('Or paste the first days').fill('3 Sep 2026\n1 Oct 2026\nHeavy');
  await visit('import-preview', app.button('Add 2 periods'), 'Read this');
  await page.goto('/edit/routine');
  await app.field('Add a step').fill('PM: balm\nMask 1-2x a week\nAny advice?\n\nToodle pip');
  await visit('paste-steps', app.button('Twice a week'));
  await app.button('Not a step').scrollIntoViewIfNeeded();
  await visit('may-be-no-step', app.button('Not a step'));
  await visit('pasted-step', app.button('Leave this step out'), 'Not a step', /^Balm/);
  await page.goto('/import/routine');
  await visit('paste-routine', app.field('Your routine'));
  await page.goto('/settings/links');
  await visit('links', app.button('Revoke'));

  await page.route('**/sync', spoilChanges);
  await page.goto('/routines');
  await visit('set-aside', app.button('Send them again'), app.toggle('Skin cycling'), /See why/);
  await page.unroute('**/sync');
  await visit('nothing-set-aside', app.text('Nothing is set aside'), 'Send them again');

  await page.context().setOffline(true);
  await visit('offline', app.heading("You're offline"), 'Back', tab('Settings'), /^Shared links/);
  await page.evaluate(breakStorage, 'put');
  await visit(
    'write-failed',
    page.getByRole('alert'),
    'Back',
    tab('Routines'),
    app.toggle('Skin cycling'),
  );
  // The device could not store that change, so it lasts only if the server gets it.
  await page.context().setOffline(false);
  // The first request after that can still fail as offline.
  await expect(app.sync).toPass();
  await page.reload();
  await expect(app.heading('Routines')).toBeVisible();

  const otherTab = await page.context().newPage();
  await otherTab.goto('/today');
  await otherTab.getByRole('button', { name: 'Use here' }).click();
  await visit('other-tab', app.button('Use here'));
  await page.evaluate(breakStorage, 'get');
  await visit('load-failed', app.heading("Your data couldn't be opened"), 'Use here');
  await otherTab.close();

  await world.travelTo('2027-03-20T09:00:00Z');
  await page.goto('/today');
  await visit('trial-ended', app.text('Your reminders have stopped'));
  await page.goto('/settings/deleted');
  await visit('nothing-deleted', app.text('Nothing was deleted'));
  await damageRow(app, '/record/step/');
  await page.goto('/routines/unknown');
  await visit('damaged', app.button('Fetch my data again'), 'Save a copy');
  await app.tap('Fetch my data again');
  await visit('missing', app.heading('No such routine'));
  await app.endSession();
  await visit('signed-out', app.button('Remove it from this device'));

  await app.signUp('bo@example.com');
  await visit('confirm-offer', app.text('You signed up as'));
  const elsewhere = await world.clientOf('bo@example.com');
  await elsewhere.deleteAccount();
  await page.reload();
  await visit('account-deleted', app.button('OK'));
}
