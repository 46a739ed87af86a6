import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { binOf, Failure, runNode } from './commands.js';

const COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome-stable',
  'google-chrome',
  'chrome',
];

function usualPlaces(commands, { PATH = '', PROGRAMFILES, LOCALAPPDATA }) {
  return [
    ...commands.flatMap((name) => PATH.split(delimiter).map((folder) => join(folder, name))),
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
    '/Applications/Chromium.app/Contents/MacOS/Chromium',
    ...[PROGRAMFILES, LOCALAPPDATA]
      .filter(Boolean)
      .map((folder) => join(folder, 'Google/Chrome/Application/chrome.exe')),
  ];
}

/**
 * Resolves to the path of Chrome or Chromium, installing Playwright's if there is none. `preferred`
 * lists commands to look for first.
 */
export async function findBrowser({ preferred = [] } = {}) {
  const CHROME_PATH = process.env.CHROME_PATH;
  if (CHROME_PATH) {
    if (!existsSync(CHROME_PATH))
      throw new Failure(`CHROME_PATH is ${CHROME_PATH}, which does not exist.`);
    return CHROME_PATH;
  }
  const { chromium } = await import('@playwright/test');
  const places = usualPlaces([...preferred, ...COMMANDS], process.env);
  const found = [...places, chromium.executablePath()].find(existsSync);
  if (found) return found;

  const install = [binOf('@playwright/test', 'playwright'), 'install', '--no-shell', 'chromium'];
  await runNode('Installing Chromium', install).catch(() => {
    throw new Failure(
      'No browser could be installed. Install Chrome or Chromium, or set CHROME_PATH.',
    );
  });
  return chromium.executablePath();
}
