// The tests that need React Native, once as iOS and once as Android. Run from the repository's root.
const ES_MODULE_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs',
  'immer',
  'react-redux',
  'uuid',
  'p-limit',
  'yocto-queue',
];

const projectFor = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  testMatch: ['<rootDir>/tests/phone/**/*.test.js'],
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
  // The preset's own entry, and a plugin that does what Metro does for the app's `import()`.
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        // As for a phone. With no engine named, Babel also rewrites classes and async functions.
        caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
        plugins: ['@babel/plugin-transform-dynamic-import'],
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/phone/support/setUp.js'],
  fakeTimers: { enableGlobally: true },
  clearMocks: true,
});

module.exports = { projects: ['ios', 'android'].map(projectFor), testTimeout: 120_000 };
