import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ROOT } from '../../scripts/lib/paths.js';

const TEXT_FILES = ['.ci/run', 'README.md', 'package.json', 'scripts/start.js'];
const PICTURE = 'docs/pictures/today.png';

let folder;
const checkedOut = (path) => readFileSync(join(folder, 'checkout', path));

// In a repository of its own, since a downloaded copy of the project is in none.
beforeAll(() => {
  folder = mkdtempSync(join(tmpdir(), 'planner-checkout-'));
  for (const path of ['.gitattributes', PICTURE, ...TEXT_FILES])
    cpSync(join(ROOT, path), join(folder, path));
  const git = (...args) =>
    execFileSync('git', ['-c', 'core.autocrlf=true', ...args], {
      cwd: folder,
      env: { PATH: process.env.PATH },
      stdio: 'pipe',
    });
  git('init');
  git('add', '.');
  git('checkout-index', '--all', '--prefix=checkout/');
});

afterAll(() => rmSync(folder, { recursive: true }));

describe('a checkout with core.autocrlf=true, as on Windows', () => {
  test.each(TEXT_FILES)('has LF in %s', (path) => {
    expect(new Set(String(checkedOut(path)).match(/\r?\n/g))).toEqual(new Set(['\n']));
  });

  test('leaves a picture as it is', () => {
    expect(checkedOut(PICTURE).equals(readFileSync(join(ROOT, PICTURE)))).toBe(true);
  });
});
