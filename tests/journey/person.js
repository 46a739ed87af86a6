import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';

const PATIENCE_MS = 30_000;
const RETRY_MS = 50;

async function eventually(attempt) {
  const deadline = Date.now() + PATIENCE_MS;
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(RETRY_MS);
    }
  }
}

/** Runs in the page. */
function countVisible(xpath) {
  const found = document.evaluate(xpath, document, null, XPathResult.ORDERED_NODE_SNAPSHOT_TYPE);
  return Array.from({ length: found.snapshotLength }, (_, i) => found.snapshotItem(i)).filter(
    (each) => each.getClientRects().length > 0 && getComputedStyle(each).visibility === 'visible',
  ).length;
}

const IN_FRONT = 'not(ancestor::*[@aria-hidden="true"])';

/** The XPath of a control on the screen in front, such as `control('tab', 'Calendar')`. */
export const control = (role, name) =>
  `//*[@role="${role}"][@aria-label="${name}" or .//text()="${name}"][${IN_FRONT}]`;

/** Works a browser as a person would, waiting for each control to appear. */
export function personAt(browser) {
  const sees = (xpath, count = 1) =>
    eventually(async () => {
      const seen = await browser.evaluate(countVisible, xpath);
      assert.equal(seen, count, `Expected ${count} of ${xpath}, and saw ${seen}.`);
    });

  async function taps(xpath) {
    await sees(xpath);
    await browser.click(xpath);
  }

  async function types(label, text) {
    const field = `//*[self::input or self::textarea][@aria-label="${label}"][${IN_FRONT}]`;
    await sees(field);
    await browser.type(field, text);
  }

  return { sees, taps, types };
}
