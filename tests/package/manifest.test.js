import { spawnSync } from 'node:child_process';
import { readJson, ROOT } from '../../scripts/lib/paths.js';

const { name, version, bin, dependencies } = readJson('package.json');

const runCommand = (option) =>
  spawnSync(process.execPath, [bin[name], option], { cwd: ROOT, encoding: 'utf8' });

// npm installs no workspace of a package, so the package repeats what its server needs.
test("the package's dependencies are exactly the server's", () => {
  expect(dependencies).toEqual(readJson('services/api/package.json').dependencies);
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
