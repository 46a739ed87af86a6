import { defineConfig } from '@playwright/test';

// `npm test` builds the web app first, and passes the browser that it found in CHROME_PATH.
export default defineConfig({
  testDir: 'tests/browser',
  testMatch: '*.spec.js',
  fullyParallel: true,
  forbidOnly: true,
  // A test that needed its second try is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: { actionTimeout: 10_000, launchOptions: { executablePath: process.env.CHROME_PATH } },
});
