// npm runs this before it packs the project, whether for `npm pack` or for an install from git, and
// also after every plain install in a checkout, which needs no build.
import { realpathSync } from 'node:fs';
import { main } from './lib/commands.js';
import { ROOT } from './lib/paths.js';
import { setUp } from './lib/setUp.js';

const command = process.env.npm_command;
const project = process.env.npm_config_local_prefix ?? ROOT;
const isForAnotherProject = realpathSync(project) !== realpathSync(ROOT);

if (['pack', 'publish'].includes(command) || isForAnotherProject) await main(setUp);
