// Apart from samples.js, because the install check needs it before anything is installed.
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

export const readSampleFile = (release, name) =>
  gunzipSync(readFileSync(new URL(`${release}/${name}.gz`, import.meta.url)));
