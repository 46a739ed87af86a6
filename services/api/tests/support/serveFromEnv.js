import { readSettings, serve } from '../../src/index.js';

await serve(readSettings(process.env));
