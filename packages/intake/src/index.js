export { Unreadable } from './errors.js';
export { checkSize } from './files/text.js';
export { readPeriods } from './periods/index.js';
export { readRoutines } from './routines/index.js';
export { readShelf } from './shelf.js';
