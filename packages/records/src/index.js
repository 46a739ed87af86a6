export * from './access.js';
export * from './blueprint.js';
export * from './choices.js';
export * from './identity.js';
export * from './limits.js';
export * from './merge.js';
export * from './tidy.js';
