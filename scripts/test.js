import { findBrowser } from './lib/browser.js';
import { binOf, main, runNode, say } from './lib/commands.js';
import { installIfMissing } from './lib/install.js';
import { buildWebIfStale } from './lib/webBuild.js';

await main(async () => {
  await installIfMissing();
  await runNode('Lint', [binOf('eslint'), '--max-warnings=0', '.']);
  await runNode('Format check', [binOf('prettier'), '--check', '.']);

  const databases = process.env.TEST_DATABASE_URL ? 'SQLite and PostgreSQL' : 'SQLite';
  await runNode(`Unit tests, and API tests on ${databases}`, [
    '--experimental-vm-modules',
    '--disable-warning=ExperimentalWarning',
    binOf('jest'),
  ]);
  await runNode('Component tests', [binOf('jest'), '--config', 'apps/mobile/jest.config.cjs']);

  await buildWebIfStale();
  await runNode('Browser tests', [binOf('@playwright/test', 'playwright'), 'test'], {
    env: { CHROME_PATH: await findBrowser() },
  });
  say('All checks passed.');
});
