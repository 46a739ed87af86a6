// npm runs this after every install in a checkout, and before it packs the project, whether for
// `npm pack` or for an install from git. Only packing needs a build.
import { existsSync, realpathSync } from 'node:fs';
import { join } from 'node:path';
import { main } from './lib/commands.js';
import { finishInstall } from './lib/install.js';
import { ROOT } from './lib/paths.js';
import { setUp } from './lib/setUp.js';

const command = process.env.npm_command;
const project = process.env.npm_config_local_prefix ?? ROOT;
const isForAnotherProject = realpathSync(project) !== realpathSync(ROOT);
const hasDevTools = existsSync(join(ROOT, 'node_modules/patch-package'));

await main(async () => {
  if (['pack', 'publish'].includes(command) || isForAnotherProject) await setUp();
  else if (hasDevTools) await finishInstall();
});
