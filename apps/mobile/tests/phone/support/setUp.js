// Stand-ins for the native side of each library. The app's own code is never mocked.
import { format } from 'node:util';
import { nativeModules as notificationModules, notifications } from './notifications';
import { nativeModule as ExpoSQLite, sqlite } from './sqlite';
import { nativeModules as systemModules, system } from './system';
import { nativeModules as taskModules, tasks } from './tasks';

// Where Expo's libraries look for their native halves.
Object.assign(
  globalThis.expo.modules,
  { ExpoSQLite },
  notificationModules,
  systemModules,
  taskModules,
);
beforeEach(() => {
  notifications.reset();
  notifications.stopApp();
  system.reset();
  tasks.reset();
});
afterAll(() => sqlite.reset());

// The preset poses as Expo Go. These tests are of the app as it ships.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-linking', () => require('./links').library);
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), useFonts: () => [true] }));
jest.mock('expo-localization', () => {
  const { system: settings } = require('./system');
  return { getCalendars: () => [{ firstWeekday: 2, uses24hourClock: settings.uses24hourClock }] };
});
// In development, expo-sqlite connects to the inspector in Expo's CLI.
jest.mock('expo/devtools', () => ({
  getDevToolsPluginClientAsync: async () => ({ addMessageListener() {} }),
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({
  open: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({
  open: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker/src/materialdatepicker.android', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/materialtimepicker.android', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// What React Native warns of in a test, it would show on a phone: so a warning fails the test.
const warnings = [];
function collectWarnings() {
  for (const level of ['warn', 'error'])
    jest.spyOn(console, level).mockImplementation((...parts) => warnings.push(format(...parts)));
}

// Now too, because a library can warn while it is imported.
collectWarnings();
beforeEach(collectWarnings);
afterEach(() => expect(warnings.splice(0)).toEqual([]));
