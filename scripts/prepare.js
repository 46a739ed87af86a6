// npm runs this after every install in a checkout, and before it packs the project, whether for
// `npm pack` or for an install from git. Only packing needs a build.
import { existsSync, realpathSync } from 'node:fs';
import { join } from 'node:path';
import { binOf, main, runNode, TO_STDERR } from './lib/commands.js';
import { ROOT } from './lib/paths.js';
import { setUp } from './lib/setUp.js';

const command = process.env.npm_command;
const project = process.env.npm_config_local_prefix ?? ROOT;
const isForAnotherProject = realpathSync(project) !== realpathSync(ROOT);

await main(async () => {
  // `npm pack` in a fresh clone has nothing to patch yet: the install in setUp runs this again.
  if (existsSync(join(ROOT, 'node_modules/patch-package'))) {
    await runNode('Patching libraries', [binOf('patch-package'), '--error-on-fail'], TO_STDERR);
  }
  if (['pack', 'publish'].includes(command) || isForAnotherProject) await setUp();
});
