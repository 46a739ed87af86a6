import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { readFile, rename, rm, writeFile } from 'node:fs/promises';
import { basename, join, relative } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { say, TO_STDERR } from './commands.js';
import { runExpo } from './expo.js';
import { APP_FOLDER, ROOT, WEB_FOLDER } from './paths.js';

const SOURCES = [
  'apps/mobile',
  'packages',
  'patches',
  'package-lock.json',
  'scripts/lib/webBuild.js',
];
const NOT_SOURCE = /^(\..*|node_modules|dist|tests|android|ios)$/;
const FINGERPRINT_FILE = '.fingerprint';
const COMPRESSIBLE = /\.(js|css|html|json|svg|ttf|ico)$/;
const COMPRESSORS = { br: promisify(brotliCompress), gz: promisify(gzip) };

function filesIn(path, isSkipped = () => false) {
  if (!statSync(path).isDirectory()) return [path];
  const names = readdirSync(path).filter((name) => !isSkipped(name));
  return names.sort().flatMap((name) => filesIn(join(path, name), isSkipped));
}

function fingerprintOfSources() {
  const hash = createHash('sha256');
  for (const source of SOURCES) {
    for (const file of filesIn(join(ROOT, source), (name) => NOT_SOURCE.test(name))) {
      hash.update(relative(ROOT, file)).update(readFileSync(file));
    }
  }
  return hash.digest('hex');
}

async function addServiceWorker(folder) {
  const { generateSW } = await import('workbox-build');
  // With no runtime caching, nothing that the API answers is ever kept.
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*'],
    globIgnores: [], // The default skips "node_modules", which is in the paths of Expo's fonts.
    maximumFileSizeToCacheInBytes: 20_000_000,
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(health|openapi\.json)$/],
    importScripts: ['/notification-click.js'],
    swDest: join(folder, 'sw.js'),
    mode: 'production',
    inlineWorkboxRuntime: true,
    sourcemap: false,
    clientsClaim: true,
    skipWaiting: true,
    cleanupOutdatedCaches: true,
  });
  for (const warning of warnings) console.error(warning);
}

const precompress = (folder) =>
  Promise.all(
    filesIn(folder)
      .filter((file) => COMPRESSIBLE.test(file))
      .flatMap((file) =>
        Object.entries(COMPRESSORS).map(async ([extension, compress]) =>
          writeFile(`${file}.${extension}`, await compress(await readFile(file))),
        ),
      ),
  );

export async function buildWebIfStale() {
  const fingerprint = fingerprintOfSources();
  const builtFrom = join(WEB_FOLDER, FINGERPRINT_FILE);
  if (existsSync(builtFrom) && readFileSync(builtFrom, 'utf8') === fingerprint) return;

  // Built aside and moved in, so that a failed build leaves the last good one.
  const draft = join(APP_FOLDER, '.expo', `${basename(WEB_FOLDER)}-${process.pid}`);
  try {
    await runExpo('Building the web app', ['export', '--platform', 'web', '--output-dir', draft], {
      ...TO_STDERR,
      // The web app calls the server that it came from.
      env: { EXPO_PUBLIC_API_URL: undefined, EXPO_NO_DOTENV: '1' },
    });
    say('Adding the offline cache and compressing');
    await rm(join(draft, 'metadata.json'), { force: true });
    await addServiceWorker(draft);
    await precompress(draft);
    await writeFile(join(draft, FINGERPRINT_FILE), fingerprint);
    await rm(WEB_FOLDER, { recursive: true, force: true });
    await rename(draft, WEB_FOLDER);
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
}
