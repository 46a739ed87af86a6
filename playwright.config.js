import { defineConfig } from '@playwright/test';

// `npm run test:browser` builds the web app first, and names the browser in CHROME_PATH.
export default defineConfig({
  testDir: 'tests/browser',
  testMatch: '**/*.spec.js',
  fullyParallel: true,
  // A test waits for its page and the page for the test, so together they fill about one core.
  workers: '100%',
  forbidOnly: true,
  // A test that needed its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: { actionTimeout: 10_000, launchOptions: { executablePath: process.env.CHROME_PATH } },
});
