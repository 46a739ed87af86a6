// Proves that the iOS and Android code bundles, which needs neither platform's SDK.
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { main } from './lib/commands.js';
import { runExpo } from './lib/expo.js';
import { installIfMissing } from './lib/install.js';
import { APP_FOLDER } from './lib/paths.js';

const OUTPUT = join(APP_FOLDER, '.expo/phone-bundles');

// Hermes ships no compiler for Linux on Arm.
const hasCompiler = !(process.platform === 'linux' && process.arch.startsWith('arm'));

await main(async () => {
  await installIfMissing();
  await runExpo('Bundling for iOS and Android', [
    'export',
    '--platform=ios',
    '--platform=android',
    `--output-dir=${OUTPUT}`,
    ...(hasCompiler ? [] : ['--no-bytecode']),
  ]);
  await rm(OUTPUT, { recursive: true });
});
