// Stand-ins for the native side of each library. The app's own code is never mocked.
import { format } from 'node:util';
import { nativeModule as ExpoSQLite, sqlite } from './sqlite';

// Where Expo's libraries look for their native halves.
Object.assign(globalThis.expo.modules, { ExpoSQLite });
afterAll(() => sqlite.reset());

jest.mock('expo-notifications', () => require('./notifications').library);
jest.mock('expo-linking', () => require('./links').library);
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), useFonts: () => [true] }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ firstWeekday: 2 }] }));
// In development, expo-sqlite connects to the inspector in Expo's CLI.
jest.mock('expo/devtools', () => ({
  getDevToolsPluginClientAsync: async () => ({ addMessageListener() {} }),
}));
jest.mock('@react-native-community/datetimepicker/src/picker.android', () => ({
  date: { open: jest.fn() },
  time: { open: jest.fn() },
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
beforeEach(() => {
  for (const level of ['warn', 'error'])
    jest.spyOn(console, level).mockImplementation((...parts) => warnings.push(format(...parts)));
});

// react-native-modal still uses it, and React Native 0.86 still has it.
const isNews = (warning) => !warning.startsWith('InteractionManager has been deprecated');
afterEach(() => expect(warnings.splice(0).filter(isNews)).toEqual([]));
