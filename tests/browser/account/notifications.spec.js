import { expect, test } from '../support/fixtures.js';
import { withNotifications } from '../support/notifications.js';

const withoutNotifications = (navigatorFields) => (context) =>
  context.addInitScript((fields) => {
    delete window.Notification;
    Object.assign(navigator, fields);
  }, navigatorFields);

async function deniedOnHomeScreen(context) {
  await withNotifications('denied')(context);
  await context.addInitScript(() => {
    const match = window.matchMedia.bind(window);
    window.matchMedia = (query) => match(query === '(display-mode: standalone)' ? 'all' : query);
  });
}

for (const [place, before, advice] of [
  [
    'a tab of Safari on an iPhone',
    withoutNotifications({ standalone: false }),
    'Add to Home Screen',
  ],
  ['an app on the Home Screen', deniedOnHomeScreen, "your device's settings"],
  ['a browser with no notifications', withoutNotifications({}), 'your other devices'],
  ['a browser that was told to block them', withNotifications('denied'), 'the address bar'],
]) {
  test(`a reminder that cannot ring in ${place} says what to do there`, async ({ world }) => {
    const app = await world.signedIn({ before });
    await app.startRoutine('Morning skin', ['Cleanse']);
    await app.toggle('Reminder').click();
    await expect(app.page.getByRole('alert')).toContainText(advice);
  });
}
