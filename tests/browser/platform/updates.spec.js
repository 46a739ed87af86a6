import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { EMAIL, expect, test as base } from '../support/fixtures.js';

const test = base.extend({
  async webFolder({ webFolder }, provide, testInfo) {
    const copy = testInfo.outputPath('web');
    await cp(webFolder, copy, { recursive: true, filter: (path) => !/\.(br|gz)$/.test(path) });
    await provide(copy);
  },
});

const rewrite = async (file, change) => writeFile(file, change(await readFile(file, 'utf8')));

test('Welcome is kept for offline use, and a new build is there at the next start', async ({
  world,
  webFolder,
}) => {
  await world.createAccount();
  const app = await world.openBrowser({ serviceWorkers: 'allow' });
  const { page } = app;
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
  await page.reload();
  await expect(app.button('Sign in')).toBeVisible();
  await page.context().setOffline(false);
  await app.signIn(EMAIL);

  await rewrite(join(webFolder, 'index.html'), (html) => html.replace('<title>', '<title>New '));
  await rewrite(join(webFolder, 'sw.js'), (code) => code.replaceAll('revision:"', 'revision:"2'));
  await expect(async () => {
    await page.reload();
    await expect(page).toHaveTitle(/^New /, { timeout: 3000 });
  }).toPass({ timeout: 30_000 });
  await expect(app.button('Create routine')).toBeVisible();
});
