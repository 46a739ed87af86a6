// The scripts run before anything is installed, so they import only Node's own modules up front.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { readJson, ROOT } from './paths.js';

/** A failure whose message says all that the person needs. */
export class Failure extends Error {}

// Progress goes to stderr, because `npm pack` prints its result on stdout.
export const say = (message) => console.error(`\n▸ ${message}`);

export async function run(label, command, args, { env, ...options } = {}) {
  say(label);
  const child = spawn(command, args, {
    cwd: ROOT,
    stdio: 'inherit',
    env: { ...process.env, ...env },
    ...options,
  });
  const [status] = await once(child, 'exit');
  if (status !== 0) throw new Failure(`Failed: ${label}`);
}

export const TO_STDERR = { stdio: ['ignore', process.stderr, process.stderr] };

/** The script behind an installed package's command, to run with Node on any system. */
export function binOf(packageName, command = packageName) {
  const { bin } = readJson('node_modules', packageName, 'package.json');
  return join(ROOT, 'node_modules', packageName, bin[command] ?? bin);
}

export const runNode = (label, args, options) => run(label, process.execPath, args, options);

/** Runs a script's work, and ends a Failure with its message instead of a stack trace. */
export async function main(work) {
  try {
    await work();
  } catch (error) {
    if (!(error instanceof Failure)) throw error;
    console.error(`\n${error.message}`);
    process.exitCode = 1;
  }
}
