import { expect } from '@playwright/test';

export const PASSWORD = 'correct horse battery';

const SHORT_DAYS = {
  Mon: 'Monday',
  Tue: 'Tuesday',
  Wed: 'Wednesday',
  Thu: 'Thursday',
  Fri: 'Friday',
  Sat: 'Saturday',
  Sun: 'Sunday',
};

/** Works the app as a person would, by roles and names. */
export function screensOf(page) {
  const named = (role) => (name) => page.getByRole(role, { name, exact: typeof name === 'string' });
  const app = {
    page,
    button: named('button'),
    radio: named('radio'),
    checkbox: named('checkbox'),
    toggle: named('switch'),
    heading: named('heading'),
    field: (label) =>
      page.getByLabel(label, { exact: true }).and(page.locator('input:visible, textarea:visible')),
    text: (text) => page.getByText(text).filter({ visible: true }),
    step: (title) => page.getByRole('checkbox', { name: `${title}, ` }),
    tap: (name) => app.button(name).click(),
    tab: (name) => named('tab')(name).click(),

    async signIn(email, password = PASSWORD) {
      await app.field('Email').fill(email);
      await app.field('Password').fill(password);
      await app.tap('Sign in');
      await expect(app.field('Password')).toBeHidden();
    },

    /** Has the app sync now, and waits for the reply. */
    sync: () =>
      Promise.all([
        page.waitForResponse('**/sync'),
        page.evaluate(() => window.dispatchEvent(new Event('online'))),
      ]),

    /** Types the code that `world` has just sent to `email`, as someone might paste it. */
    async enterCode(world, email, label = 'Code') {
      await app.field(label).waitFor();
      await app.field(label).fill(world.codeFor(email).replace(/^.../, ' $& '));
    },

    /** Has the server answer the app's next sync with a 401. */
    async endSession() {
      await page.route('**/sync', (route) =>
        route.continue({
          headers: { ...route.request().headers(), authorization: 'Bearer ended' },
        }),
      );
      await app.sync();
      await app.button('Sign in').waitFor();
      await page.unroute('**/sync');
    },

    /** Makes the app fail to draw what the button `name` unfolds. */
    async crashOn(name) {
      await page.evaluate(() => {
        const { createElement } = document;
        document.createElement = (tag) =>
          Object.assign(createElement.call(document, tag), {
            setAttribute(attribute, value) {
              if (value === 'radiogroup') throw new Error('A fault.');
              Element.prototype.setAttribute.call(this, attribute, value);
            },
          });
      });
      await app.tap(name);
      await app.heading('Something went wrong').waitFor();
      await page.evaluate(() => delete document.createElement);
    },

    async signUp(email, name = '') {
      await app.tap('Create an account');
      await app.field('Name (optional)').fill(name);
      await app.field('Email').fill(email);
      await app.field('Password').fill(PASSWORD);
      await app.tap('Create account');
      await expect(app.field('Password')).toBeHidden();
    },

    /** Where there are steps to add, Today's + offers them first. */
    async newRoutine() {
      await app.button('New routine').or(app.button('Add to today')).waitFor();
      if (await app.button('Add to today').isVisible()) await app.tap('Add to today');
      await app.tap('New routine');
    },

    /** Opens the editor and types a name and steps. It is left open. */
    async startRoutine(name, titles) {
      await app.newRoutine();
      await app.field('Name').fill(name);
      await app.field('Add a step').pressSequentially(titles.map((title) => `${title}\n`).join(''));
    },

    async chooseWeekdays(...days) {
      await app.radio('Chosen days').click();
      for (const day of days) await app.checkbox(SHORT_DAYS[day]).click();
    },

    async editStep(title, change) {
      await app.tap(`Edit ${title}`);
      await change();
      await app.tap('Done');
    },

    async setDates(start, end) {
      await app.tap(/^Start and end dates/);
      if (start) await app.field('Start date').fill(start);
      if (end) await app.field('End date').fill(end);
    },

    /** Saves the open editor, and goes back from Routine Detail to the tabs. */
    async saveRoutine() {
      await app.tap('Save routine');
      await expect(app.button('Duplicate')).toBeVisible();
      await app.tap('Back');
    },

    async openRoutine(name) {
      await app.tab('Routines');
      await page
        .getByRole('button', { name: new RegExp(`^${name} (Morning|Afternoon|Evening)`) })
        .click();
    },

    async openEditor(name) {
      await app.openRoutine(name);
      await app.tap('Edit');
    },

    async trackCycle(lastStart) {
      await app.tab('Settings');
      await app.tap(/^Cycle/);
      await app.toggle('Track my cycle').click();
      await app.field('Last period start').fill(lastStart);
      await app.tap('Save');
    },

    /** The titles of the steps on show, with a tick before those that are checked. */
    listed: () =>
      page
        .getByRole('checkbox')
        .evaluateAll((boxes) =>
          boxes.map(
            ({ ariaLabel, ariaChecked }) =>
              `${ariaChecked === 'true' ? '✓ ' : ''}${ariaLabel.split(', ')[0]}`,
          ),
        ),

    expectSteps: (titles) => expect.poll(app.listed).toEqual(titles),

    /** Opens a date by its address, and checks its steps. */
    async expectDay(date, titles) {
      await page.goto(`/calendar/${date}`);
      if (titles.length === 0) await expect(app.text('Nothing planned on this day')).toBeVisible();
      await app.expectSteps(titles);
    },
  };
  return app;
}
