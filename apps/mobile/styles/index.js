export * from './browser';
export * from './layout';
export * from './theme';
export * from './typography';
