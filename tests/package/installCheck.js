// Installs the package outside the checkout, from `npm pack` and from a git URL (the last commit),
// and uses its command. It takes minutes, so `.ci/run` calls it and `npm test` does not.
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { run, say } from '../../scripts/lib/commands.js';
import { readJson, ROOT } from '../../scripts/lib/paths.js';
import { signUp } from '../../services/api/tests/support/people.js';
import { startProcess } from '../../services/api/tests/support/processes.js';

const { name, version } = readJson('package.json');

async function checkWebApp(baseUrl) {
  const page = await (await fetch(`${baseUrl}/today`, { headers: { accept: 'text/html' } })).text();
  const script = await fetch(baseUrl + /<script src="([^"]+)"/.exec(page)[1], { method: 'HEAD' });
  assert.match(script.headers.get('content-type'), /javascript/);
  assert.match(script.headers.get('content-encoding'), /br|gzip/);

  // The service worker lists every file of the build, so this finds any that packing left out.
  const worker = await (await fetch(`${baseUrl}/sw.js`)).text();
  const files = [...worker.matchAll(/url:"([^"]+)"/g)].map(([, path]) => path);
  assert.ok(
    files.some((path) => path.endsWith('.ttf')),
    'The build has its fonts',
  );
  for (const path of files)
    assert.equal((await fetch(`${baseUrl}/${path}`, { method: 'HEAD' })).status, 200, path);
}

async function checkInstall(source, project) {
  await mkdir(project);
  await writeFile(join(project, 'package.json'), '{}');
  await run(`Installing ${source}`, 'npm', ['install', '--no-audit', '--no-fund', source], {
    cwd: project,
  });
  for (const unwanted of ['expo', 'react', 'jest']) {
    assert.ok(!existsSync(join(project, 'node_modules', unwanted)), `${unwanted} is not installed`);
  }

  const server = await startProcess({ DATA_DIR: join(project, 'data') }, [
    join(project, 'node_modules/.bin', name),
  ]);
  try {
    await checkWebApp(server.baseUrl);
    assert.deepEqual(await (await signUp({ baseUrl: server.baseUrl })).pull(), []);
  } finally {
    await server.stop();
  }
}

const folder = await mkdtemp(join(tmpdir(), 'planner-install-'));
try {
  await run('Packing', 'npm', ['pack', '--loglevel=warn', `--pack-destination=${folder}`]);
  await checkInstall(join(folder, `${name}-${version}.tgz`), join(folder, 'from-pack'));
  await checkInstall(`git+${pathToFileURL(join(ROOT, '.git'))}`, join(folder, 'from-git'));
  say('Both installs serve the app.');
} finally {
  await rm(folder, { recursive: true });
}
