import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { binOf, Failure, run, TO_STDERR } from './commands.js';
import { readJson, ROOT } from './paths.js';

// npm writes this list last, so an interrupted install has none.
const INSTALLED_LIST = 'node_modules/.package-lock.json';

export function checkNodeVersion() {
  const oldest = readJson('package.json').engines.node.replace('>=', '');
  if (process.versions.node.localeCompare(oldest, 'en', { numeric: true }) < 0) {
    throw new Failure(`This needs Node.js ${oldest} or newer, and found ${process.versions.node}.`);
  }
}

function matchesLockFile() {
  const installed = readJson(INSTALLED_LIST).packages;
  return Object.entries(readJson('package-lock.json').packages).every(
    ([path, { version, optional }]) =>
      !path.includes('node_modules/') ||
      optional ||
      (installed[path]?.version === version && existsSync(join(ROOT, path))),
  );
}

async function installPackages() {
  const isFirst = !existsSync(join(ROOT, INSTALLED_LIST));
  if (!isFirst && matchesLockFile()) return;
  // The flags undo what NODE_ENV or an outer npm command, such as `npm pack --dry-run`, passes down.
  const args = [isFirst ? 'ci' : 'install', '--include=dev', '--no-global', '--no-dry-run'];
  // On Node 20, npm would print five lines for each of some fifty packages that ask for Node 22.
  args.push('--loglevel=error');
  await run('Installing dependencies. The first time takes a few minutes.', 'npm', args, {
    ...TO_STDERR,
    shell: process.platform === 'win32',
  });
}

/** Applies patches/ and writes the app's validators. Either can change without an install. */
export async function finishInstall() {
  const patching = spawnSync(process.execPath, [binOf('patch-package'), '--error-on-fail'], {
    cwd: ROOT,
    encoding: 'utf8',
  });
  if (patching.status !== 0) throw new Failure(patching.stdout + patching.stderr);
  await import('../../packages/validation/build.js');
}

export async function installIfMissing() {
  checkNodeVersion();
  await installPackages();
  await finishInstall();
}
