// Drives one journey through the built web app in Chromium, Firefox and WebKit, or in those named:
//   npm run build && node tests/journey/run.js [chromium] [firefox] [webkit]
import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buildServer } from '@selfcare/api';
import { ROOT, WEB_FOLDER } from '../../scripts/lib/paths.js';
import { BROWSERS } from './browsers.js';
import { journey } from './journey.js';

const RESULTS = join(ROOT, 'test-results');
const TIME_LIMIT_MS = 240_000;

function stop(message) {
  console.error(message);
  process.exit(1);
}

async function savePicture(browser, name) {
  await mkdir(RESULTS, { recursive: true });
  const path = join(RESULTS, `journey-${name}.png`);
  await writeFile(path, await browser.screenshot(), 'base64');
  console.error(`The last screen of ${name} is in ${path}`);
}

async function runIn(name) {
  const server = await buildServer({ webFolder: WEB_FOLDER });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  const browser = await BROWSERS[name]();
  try {
    await journey(browser, url);
  } catch (error) {
    await savePicture(browser, name).catch(console.error);
    throw error;
  } finally {
    await browser.close();
    await server.close();
  }
}

const known = Object.keys(BROWSERS);
const names = process.argv.length > 2 ? process.argv.slice(2) : known;
const unknown = names.find((name) => !known.includes(name));
if (unknown) stop(`There is no browser "${unknown}". Choose from ${known.join(', ')}.`);
if (!existsSync(WEB_FOLDER)) stop('The web app is not built. Run `npm run build` first.');

setTimeout(() => stop('A browser stopped answering.'), TIME_LIMIT_MS);
await Promise.all(
  names.map((name) =>
    runIn(name).then(
      () => console.log(`✓ ${name}`),
      (error) => {
        console.error(`✗ ${name}: ${error.stack}`);
        process.exitCode = 1;
      },
    ),
  ),
);
process.exit();
