// The tests that run under plain Node, as ES modules. apps/mobile has its own for components.
export default {
  transform: {},
  testTimeout: 60_000,
  testMatch: [
    '<rootDir>/packages/*/tests/**/*.test.js',
    '<rootDir>/services/*/tests/**/*.test.js',
    '<rootDir>/apps/mobile/tests/{store,text,forms}/**/*.test.js',
    '<rootDir>/tests/**/*.test.js',
  ],
  modulePathIgnorePatterns: ['/dist/'],
};
