import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const APP_FOLDER = join(ROOT, 'apps/mobile');
export const WEB_FOLDER = join(APP_FOLDER, 'dist');

export const readJson = (...path) => JSON.parse(readFileSync(join(ROOT, ...path), 'utf8'));
