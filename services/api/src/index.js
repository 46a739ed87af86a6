export { buildServer } from './server.js';
export { serve } from './serve.js';
export { readSettings, StartError } from './settings.js';
