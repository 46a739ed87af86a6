import { installIfMissing } from './install.js';
import { buildWebIfStale } from './webBuild.js';

export async function setUp() {
  await installIfMissing();
  await buildWebIfStale();
}
