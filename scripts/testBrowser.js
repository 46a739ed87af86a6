import { findBrowser } from './lib/browser.js';
import { binOf, main, runNode } from './lib/commands.js';
import { setUp } from './lib/setUp.js';

await main(async () => {
  await setUp();
  // The headless shell is quicker: it draws no browser window around each test.
  const CHROME_PATH = await findBrowser({ preferred: ['chromium-headless-shell'] });
  const args = [binOf('@playwright/test', 'playwright'), 'test', ...process.argv.slice(2)];
  await runNode(`Browser tests in ${CHROME_PATH}`, args, { env: { CHROME_PATH } });
});
