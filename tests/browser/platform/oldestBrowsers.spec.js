import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from '@playwright/test';
import esCheck from 'es-check';
import { ROOT, WEB_FOLDER } from '../../../scripts/lib/paths.js';

// ESLint sees only our source. This reads the build, with every library in it.
async function faultsIn(files) {
  const { errors } = await esCheck.runChecks([
    {
      files,
      checkBrowser: true,
      checkFeatures: true,
      browserslistPath: join(ROOT, '.browserslistrc'),
    },
  ]);
  return errors.map(({ file, err }) => `${file}: ${err.message}`);
}

test('the built scripts use no JavaScript that the oldest supported browsers lack', async () => {
  const scripts = readdirSync(WEB_FOLDER, { recursive: true })
    .filter((name) => name.endsWith('.js'))
    .map((name) => join(WEB_FOLDER, name));
  expect(scripts).not.toEqual([]);
  expect(await faultsIn(scripts)).toEqual([]);
});

for (const tooNew of ['{ using file = open(); }', 'Promise.withResolvers();']) {
  test(`the check of the build refuses "${tooNew}"`, async () => {
    const script = test.info().outputPath('script.js');
    writeFileSync(script, tooNew);
    expect(await faultsIn([script])).toEqual([expect.stringMatching(/Unexpected|Unsupported/)]);
  });
}
