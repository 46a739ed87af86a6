export { changesToUndo, planImport } from './plan.js';
export { readExport } from './read.js';
