import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { Builder } from 'selenium-webdriver';
import { DriverService } from 'selenium-webdriver/remote/index.js';

/** WebKit has no headless mode, so it draws on a screen that exists only in memory. */
async function startScreen(program) {
  const screen = spawn(program, ['-displayfd', '3', '-nolisten', 'tcp'], {
    stdio: ['ignore', 'ignore', 'ignore', 'pipe'],
  });
  process.once('exit', () => screen.kill());
  await once(screen, 'spawn');
  const number = (await text(screen.stdio[3])).trim();
  if (!number) throw new Error('Xvfb did not start.');
  return `:${number}`;
}

/** Starts WebKitGTK, which Puppeteer cannot drive, and resolves to the same controls. */
export async function openWebKit({ driverPath, xvfbPath, viewport }) {
  const service = new DriverService.Builder(driverPath)
    .setLoopback(true)
    .setEnvironment({ ...process.env, DISPLAY: await startScreen(xvfbPath), GDK_BACKEND: 'x11' })
    .build();
  const driver = await new Builder()
    .disableEnvironmentOverrides()
    .usingServer(await service.start())
    .withCapabilities({ browserName: 'MiniBrowser' })
    .build();
  await driver.manage().window().setRect(viewport);
  return {
    goTo: (url) => driver.get(url),
    reload: () => driver.navigate().refresh(),
    // The driver must wait for this: a script sent to a page that is being left is never answered.
    goBack: () => driver.navigate().back(),
    evaluate: (script, ...args) => driver.executeScript(script, ...args),
    click: (xpath) => driver.findElement({ xpath }).click(),
    type: (xpath, keys) => driver.findElement({ xpath }).sendKeys(keys),
    screenshot: () => driver.takeScreenshot(),
    close: () => driver.quit().finally(() => service.kill()),
  };
}
