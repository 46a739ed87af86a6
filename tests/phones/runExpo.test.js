import { jest } from '@jest/globals';

jest.unstable_mockModule('../../scripts/lib/commands.js', () => ({
  binOf: (name) => name,
  runNode: (_label, _args, { env }) => env,
}));
const { runExpo } = await import('../../scripts/lib/expo.js');

const settingsFor = (command) => runExpo('Running Expo', [command]);

test('a build runs offline', () => {
  expect(settingsFor('export')).toStrictEqual({ EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' });
});

test('the server for phones leaves EXPO_OFFLINE to the person, so that it can sign in', () => {
  expect(settingsFor('start')).toStrictEqual({ EXPO_NO_TELEMETRY: '1' });
});
