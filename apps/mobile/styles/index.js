export * from './layout';
export * from './theme';
export * from './typography';
