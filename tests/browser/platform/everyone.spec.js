import { axeViolations } from '../support/axe.js';
import { busyAccount, dayTour } from '../support/dayTour.js';
import { EMAIL, expect, test } from '../support/fixtures.js';
import { routine } from '../support/records.js';
import { accountWithPast, recordTour } from '../support/recordTour.js';
import { sideTour } from '../support/sideTour.js';
import { fullAccount, tour } from '../support/tour.js';

/** Text that runs past the side of the screen or of its own control, outside a sideways scroller. */
function overflowingText() {
  const found = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const { parentElement: element, data } = texts.currentNode;
    if (!element.checkVisibility() || !/\w/.test(data)) continue;
    // Word by word, since a space at the end of a line hangs over its edge.
    const words = [...data.matchAll(/\S+/g)].map(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(texts.currentNode, index);
      range.setEnd(texts.currentNode, index + word.length);
      return range.getBoundingClientRect();
    });
    const control = element.closest('button, [role=radio], [role=checkbox], [role=tab]');
    let isInScroller = false;
    for (let at = element; at; at = at.parentElement)
      isInScroller ||= getComputedStyle(at).overflowX === 'auto';
    const frames = [control, !isInScroller && document.body].filter(Boolean);
    const overflows = frames
      .map((frame) => frame.getBoundingClientRect())
      .some(({ left, right }) =>
        words.some((word) => word.left < left - 1 || word.right > right + 1),
      );
    if (overflows) found.push(data);
  }
  return found;
}

const TOURS = {
  async 'a full account'(world, options, look) {
    const app = await world.signedIn({ changes: fullAccount(), ...options });
    await tour(world, app, (screen) => look(app.page, screen));
  },
  async 'a busy day'(world, options, look) {
    const app = await world.signedIn({ changes: busyAccount(), ...options });
    await dayTour(app, (screen) => look(app.page, screen));
  },
  async 'a record of months'(world, options, look) {
    const app = await world.signedIn({ changes: accountWithPast(), ...options });
    await recordTour(app, (screen) => look(app.page, screen));
  },
  async 'a new account and its troubles'(world, options, look) {
    const app = await world.openBrowser(options);
    await sideTour(world, app, (screen) => look(app.page, screen));
  },
};

const doubleText = (context) =>
  context.addInitScript(() =>
    addEventListener('DOMContentLoaded', () => (document.documentElement.style.fontSize = '200%')),
  );

for (const [name, visitAll] of Object.entries(TOURS)) {
  for (const colorScheme of ['light', 'dark']) {
    test(`${name}: no axe violation at WCAG 2.2 AA, ${colorScheme}`, async ({
      world,
    }, testInfo) => {
      await visitAll(world, { colorScheme }, async (page, screen) => {
        await page.screenshot({ path: testInfo.outputPath(`${screen}.png`) });
        expect.soft(await axeViolations(page), screen).toEqual([]);
      });
    });
  }

  test(`${name}: nothing is cut off at 320 px with double text size`, async ({
    world,
  }, testInfo) => {
    const options = {
      viewport: { width: 320, height: 640 },
      before: doubleText,
    };
    await visitAll(world, options, async (page, screen) => {
      await page.screenshot({ path: testInfo.outputPath(`${screen}.png`) });
      expect.soft(await page.evaluate(overflowingText), screen).toEqual([]);
    });
  });
}

test('the axe check reports text with too little contrast', async ({ world }) => {
  const app = await world.openBrowser();
  await app.field('Email').fill(EMAIL);
  await app.field('Email').evaluate((field) => (field.style.color = 'silver'));
  expect(await axeViolations(app.page)).toEqual([expect.stringMatching(/^color-contrast: <input/)]);
});

test('in a high-contrast mode, what is checked or chosen looks unlike what is not', async ({
  world,
}) => {
  const app = await world.signedIn({ changes: routine('Skin', ['A']), forcedColors: 'active' });
  await expect(app.step('A').getByText(/./)).toHaveCSS('color', 'rgba(0, 0, 0, 0)');
  await app.tap('New routine');
  for (const control of [app.radio('Evening'), app.toggle('Active')]) {
    const before = await control.screenshot();
    await control.click();
    await control.blur();
    expect(before.equals(await control.screenshot())).toBe(false);
  }
});

test('above an open keyboard, a field, its whole text and its error are in view', async ({
  world,
}) => {
  await world.createAccount();
  const app = await world.openBrowser({ viewport: { width: 390, height: 400 } });
  await app.field('Email').fill(EMAIL);
  await app.field('Password').pressSequentially('not the password\n');
  await expect(app.text('do not match')).toBeInViewport({ ratio: 1 });
  await expect(app.field('Password')).toBeInViewport({ ratio: 1 });

  await app.signIn(EMAIL);
  await app.startRoutine('Skin', [...'ABCDEFGH']);
  const entry = app.field('Add a step');
  await entry.pressSequentially('Press the night cream in with warm hands, then wait');
  await expect(entry).toBeInViewport({ ratio: 1 });
  expect(await entry.evaluate((field) => field.scrollHeight - field.clientHeight)).toBe(0);
});
