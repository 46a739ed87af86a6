import { expect, test } from '../support/fixtures.js';
import { routine } from '../support/records.js';
import { screensOf } from '../support/screens.js';

// Chromium loads the page anew on Back, so these send Safari's event. tests/journey has the real one.
const comeBack = (app) =>
  app.page.evaluate(() =>
    window.dispatchEvent(new PageTransitionEvent('pageshow', { persisted: true })),
  );

test('a page that Back restores opens where it was left', async ({ world }) => {
  const app = await world.signedIn({ changes: routine('Skin', ['A']) });
  await app.tab('Calendar');
  await app.tap(/^Tuesday 2 March/);
  await expect(app.page).toHaveURL('/calendar/2027-03-02');
  const drawnBefore = await app.heading('Calendar').elementHandle();
  await comeBack(app);
  await drawnBefore.waitForElementState('hidden');
  await expect(app.heading('Tuesday 2 March')).toBeVisible();
});

test("a page that Back restores waits for the live tab, then shows that tab's work", async ({
  world,
}) => {
  const first = await world.signedIn({ changes: routine('Skin', ['A']) });
  await first.page.context().route('**/sync', (route) => route.abort());
  const second = screensOf(await first.page.context().newPage());
  await second.page.goto('/today');
  await second.tap('Use here');
  await expect(first.heading('Open in another tab')).toBeVisible();

  await comeBack(first);
  await second.step('A').click();
  await second.expectSteps(['✓ A']);
  await expect(first.heading('Open in another tab')).toBeVisible();
  await second.page.close();
  await first.expectSteps(['✓ A']);
});
