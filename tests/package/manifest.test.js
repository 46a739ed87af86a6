import { spawnSync } from 'node:child_process';
import { createStandIn } from '@selfcare/api/stand-in';
import { readJson, ROOT } from '../../scripts/lib/paths.js';

const { name, version, bin, dependencies } = readJson('package.json');

const runCommand = (option) =>
  spawnSync(process.execPath, [bin[name], option], { cwd: ROOT, encoding: 'utf8' });

// npm installs no workspace of a package, so the package repeats what its server needs.
test("the package's dependencies are exactly the server's", () => {
  expect(dependencies).toEqual(readJson('services/api/package.json').dependencies);
});

test("every workspace, and the API's description, has the package's version", async () => {
  const folders = Object.values(readJson('package-lock.json').packages)
    .filter(({ link }) => link)
    .map(({ resolved }) => resolved);
  const api = await createStandIn();
  const { info } = (await api.server.inject('/openapi.json')).json();
  await api.close();
  const manifests = folders.map((folder) => readJson(folder, 'package.json'));
  expect(folders).toContain('apps/mobile');
  for (const each of [info, ...manifests]) expect(each).toMatchObject({ version });
});

test('the command answers --version and --help, and names an unknown option', () => {
  expect(runCommand('--version')).toMatchObject({ status: 0, stdout: `${version}\n` });
  expect(runCommand('--help')).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('DATA_DIR'),
  });
  expect(runCommand('--port')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Unknown option "--port"'),
  });
});
