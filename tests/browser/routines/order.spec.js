import { EMAIL, expect, test } from '../support/fixtures.js';
import { routine } from '../support/records.js';

const middleOf = async (control) => {
  const { x, y, width, height } = await control.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
};

test('one drag by finger takes the twelfth step to the top, scrolling as it goes', async ({
  world,
}) => {
  const titles = Array.from({ length: 12 }, (_, i) => `Step ${i + 1}`);
  const app = await world.signedIn({
    changes: routine('Long', titles),
    viewport: { width: 375, height: 667 },
    hasTouch: true,
  });
  await app.openEditor('Long');
  await app.button('Move Step 12').scrollIntoViewIfNeeded();
  await expect(app.button('Move Step 1')).not.toBeInViewport();

  const device = await app.page.context().newCDPSession(app.page);
  const touch = (type, ...touchPoints) =>
    device.send('Input.dispatchTouchEvent', { type, touchPoints });
  const { x, y } = await middleOf(app.button('Move Step 12'));
  await touch('touchStart', { x, y });
  for (let at = y; at > 60; at -= 20) await touch('touchMove', { x, y: at });
  await expect(app.button('Move Step 1')).toBeInViewport({ ratio: 1 });
  await expect
    .poll(
      async () =>
        (await middleOf(app.button('Move Step 12'))).y <
        (await middleOf(app.button('Move Step 1'))).y,
    )
    .toBe(true);
  await touch('touchEnd');
  await app.saveRoutine();
  await app.expectDay('2027-03-01', ['Step 12', ...titles.slice(0, -1)]);
});

test('routines are put in order across categories, by mouse and by keys, until the trial ends', async ({
  world,
}) => {
  const at = (reminderTime) => ({ reminderEnabled: true, reminderTime });
  const app = await world.signedIn({
    changes: [
      ...routine('Face', ['Cleanse'], at('07:00')),
      ...routine('Pills', ['Iron'], { category: 'medications', ...at('08:00') }),
      ...routine('Run', ['Jog'], { category: 'exercise' }),
    ],
  });
  await app.expectSteps(['Cleanse', 'Iron', 'Jog']);
  await app.tab('Routines');
  await app.tap('Change the order');
  await app.button('Move Run').hover();
  const { x, y } = await middleOf(app.button('Move Face'));
  await app.page.mouse.down();
  await app.page.mouse.move(x, y - 10, { steps: 10 });
  await app.page.mouse.up();
  await expect(app.page.getByText('Run is now 1 of 3')).toBeAttached();

  await app.button('Move Face').press('End');
  await expect(app.page.getByText('Face is now 3 of 3')).toBeAttached();
  await expect(app.button('Move Face')).toBeFocused();
  await app.sync();
  await app.tap('Back');
  await app.tab('Today');
  await app.expectSteps(['Jog', 'Iron', 'Cleanse']);

  const other = await world.openBrowser();
  await other.signIn(EMAIL);
  await other.expectSteps(['Jog', 'Iron', 'Cleanse']);
  await other.expectDay('2027-02-20', ['Jog', 'Iron', 'Cleanse']);

  await world.travelTo('2027-03-16T09:00:00Z');
  await other.page.goto('/routines');
  await other.tap('Change the order');
  await expect(other.button('Subscribe')).toBeVisible();
});
