// Writes the app's validators as plain code. Compiling them in the app would need `new Function`,
// which the page's Content Security Policy forbids.
import { mkdirSync, writeFileSync } from 'node:fs';
import { _ } from 'ajv';
import standaloneCode from 'ajv/dist/standalone/index.js';
import { createAjv } from './src/ajv.js';
import { SCHEMAS } from './src/schemas.js';

const folder = new URL('generated/', import.meta.url);
mkdirSync(folder, { recursive: true });

function writeValidators(file, schemas) {
  const ajv = createAjv({
    schemas,
    allErrors: true, // A form marks every field that is wrong.
    code: { source: true, formats: _`formats` },
  });
  // CommonJS, because ajv's code calls `require`. That cannot import our formats, so it is given them.
  writeFileSync(
    new URL(file, folder),
    `module.exports = (formats) => { const exports = {}; ${standaloneCode(ajv)}; return exports; };\n`,
  );
}

const { account, ...others } = SCHEMAS;
writeValidators('account.cjs', { account });
writeValidators('validators.cjs', others);
