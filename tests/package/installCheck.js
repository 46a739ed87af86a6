// Sets the product up as its users do, on a data folder of release 1.0.0, and checks that it serves
// the app, the API of this release, and the old account:
//
//   node tests/package/installCheck.js start | pack | git
//
// This takes minutes, so `.ci/run` calls it and `npm test` does not. `start` works in a fresh clone,
// so nothing from node_modules is imported up front.
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { run, say } from '../../scripts/lib/commands.js';
import { readJson, ROOT } from '../../scripts/lib/paths.js';
import { startProcess } from '../../services/api/tests/support/processes.js';
import { readSampleFile } from '../upgrade/readSampleFile.js';

const { name, version, devDependencies } = readJson('package.json');
const { packages } = readJson('package-lock.json');

const NOT_FOR_HOSTS = [
  'expo',
  'react',
  ...Object.keys(devDependencies).filter((tool) => packages[`node_modules/${tool}`].dev),
];

// npm needs these to reach its registry. The server must not see others, such as DATABASE_URL.
const NPM_SETTING = /^(home|tmpdir|cc|cxx|python|npm_config_.*|node_.*|.*_proxy)$/i;

async function checkWebApp(baseUrl) {
  const read = async (path, options) => (await fetch(`${baseUrl}/${path}`, options)).text();
  const page = await read('today', { headers: { accept: 'text/html' } });
  const script = await fetch(baseUrl + /<script src="([^"]+)"/.exec(page)[1], { method: 'HEAD' });
  assert.match(script.headers.get('content-type'), /javascript/);
  assert.match(script.headers.get('content-encoding'), /br|gzip/);

  // The service worker lists every file of the build, so this finds any that packing left out.
  const files = [...(await read('sw.js')).matchAll(/url:"([^"]+)"/g)].map(([, path]) => path);
  assert.ok(
    files.some((path) => path.endsWith('.ttf')),
    'The build has its fonts',
  );
  for (const path of files)
    assert.equal((await fetch(`${baseUrl}/${path}`, { method: 'HEAD' })).status, 200, path);

  const scripts = await Promise.all(
    files.filter((path) => path.endsWith('.js')).map((path) => read(path)),
  );
  const withModal = scripts.find((code) => code.includes('onModalWillShow'));
  assert.ok(!withModal.includes('this.interactionHandle'), 'react-native-modal is patched');
}

async function checkApi(baseUrl) {
  const { signUp } = await import('../../services/api/tests/support/people.js');
  assert.deepEqual(await (await signUp({ baseUrl })).pull(), []);
  assert.equal((await (await fetch(`${baseUrl}/openapi.json`)).json()).info.version, version);
}

async function checkOldAccount(baseUrl) {
  const { ADA } = await import('../../apps/mobile/tests/store/support/device.js');
  const { deviceOn } = await import('../../services/api/tests/support/people.js');
  const { token } = await deviceOn({ baseUrl }).login(ADA);
  const [before, after] = [
    JSON.parse(readSampleFile('1.0.0', 'export.json')),
    await deviceOn({ baseUrl }, token).exportAccount(),
  ];
  const namesIn = ({ records }) =>
    [...records.routine, ...records.product]
      .flatMap(({ name, deletedAt }) => (deletedAt ? [] : name))
      .sort();
  assert.deepEqual(namesIn(after), namesIn(before));
  assert.ok(after.records.edit.length > 0, 'Its past has been converted to edits');
}

/** Resolves to the installed command. */
async function install(source, project) {
  await writeFile(join(project, 'package.json'), '{}');
  await run(`Installing ${source}`, 'npm', ['install', '--no-audit', '--no-fund', source], {
    cwd: project,
    // Metro's cache is in the temporary folder, so with this one a build starts from nothing.
    env: { TMPDIR: project },
  });
  for (const unwanted of NOT_FOR_HOSTS) {
    assert.ok(!existsSync(join(project, 'node_modules', unwanted)), `${unwanted} is not installed`);
  }
  return [join(project, 'node_modules/.bin', name)];
}

/** Each resolves to the command that starts the server. */
const WAYS = {
  // With sh between npm and the server, the signal to stop would not reach the server.
  start: () => ['npm', 'start', `--prefix=${ROOT}`, '--script-shell=bash'],
  async pack(folder) {
    await run('Packing', 'npm', ['pack', '--loglevel=warn', `--pack-destination=${folder}`]);
    return install(join(folder, `${name}-${version}.tgz`), folder);
  },
  // This installs the last commit.
  git: (folder) => install(`git+${pathToFileURL(join(ROOT, '.git'))}`, folder),
};

const way = process.argv[2];
assert.ok(Object.hasOwn(WAYS, way), `Name one of: ${Object.keys(WAYS).join(', ')}`);

const folder = await mkdtemp(join(tmpdir(), 'planner-install-'));
let server;
try {
  const command = await WAYS[way](folder);
  const settings = Object.entries(process.env).filter(([key]) => NPM_SETTING.test(key));
  const DATA_DIR = join(folder, 'data');
  await mkdir(DATA_DIR);
  await writeFile(join(DATA_DIR, 'planner.sqlite'), readSampleFile('1.0.0', 'server.sqlite'));
  say(`Running ${command.join(' ')}`);
  server = await startProcess({ ...Object.fromEntries(settings), DATA_DIR }, command);
  await checkWebApp(server.baseUrl);
  await checkApi(server.baseUrl);
  await checkOldAccount(server.baseUrl);
  say(`It serves ${version} on a 1.0.0 data folder, on Node ${process.versions.node}.`);
} finally {
  await server?.stop();
  await rm(folder, { recursive: true });
}
