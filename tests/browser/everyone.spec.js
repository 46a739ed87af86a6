import AxeBuilder from '@axe-core/playwright';
import { EMAIL, expect, test } from './support/fixtures.js';
import { PASSWORD } from './support/screens.js';
import { sideTour } from './support/sideTour.js';
import { fullAccount, tour } from './support/tour.js';

const WCAG = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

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
    await tour(app, (screen) => look(app.page, screen));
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
        const { violations } = await new AxeBuilder({ page }).withTags(WCAG).analyze();
        const found = violations.flatMap(({ id, nodes }) =>
          nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
        );
        expect.soft(found, screen).toEqual([]);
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

test('signing in, building a routine, checking and deleting work by keyboard alone', async ({
  world,
}) => {
  await world.createAccount();
  const app = await world.openBrowser({ reducedMotion: 'no-preference' });
  const { keyboard } = app.page;
  async function press(control, key) {
    await control.waitFor();
    for (
      let tabs = 0;
      tabs < 80 && !(await control.evaluate((node) => node === document.activeElement));
      tabs += 1
    ) {
      await keyboard.press('Tab');
    }
    await expect(control).toBeFocused();
    await (['Space', 'Enter'].includes(key) ? keyboard.press(key) : keyboard.type(key));
  }

  await press(app.field('Email'), EMAIL);
  await press(app.field('Password'), `${PASSWORD}\n`);
  await press(app.button('Create routine'), 'Enter');
  await press(app.field('Name'), 'Keys');
  await press(app.field('Add a step'), 'One\nTwo\n');
  await press(app.button('Move Two up'), 'Space');
  await press(app.radio('Weekdays'), 'Space');
  await press(app.checkbox('Monday'), 'Space');
  await press(app.button('Save routine'), 'Enter');
  await press(app.button('Back'), 'Enter');
  await press(app.step('One'), 'Space');
  await app.expectSteps(['Two', '✓ One']);
  await press(app.page.getByRole('tab', { name: 'Routines' }), 'Space');
  await press(app.toggle('Keys'), 'Space');
  await expect(app.text('Switched off')).toBeVisible();
  await press(app.button('Actions for Keys'), 'Enter');
  await app.button('Duplicate').waitFor();
  await keyboard.press('Escape');
  await expect(app.button('Actions for Keys')).toBeFocused();
  await keyboard.press('Enter');
  await press(app.button('Delete'), 'Enter');
  await press(app.button('Delete routine'), 'Enter');
  await expect(app.heading('No routines yet')).toBeVisible();
});
