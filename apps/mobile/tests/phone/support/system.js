// The native halves of Expo's smaller libraries. Their own JavaScript runs on top.
import { Platform } from 'react-native';
import { refuse } from './refuse';

const IMPACT_STYLES = ['light', 'medium', 'heavy', 'soft', 'rigid'];

/** The phone's settings, and what the app has left with it. */
export const system = {
  reset: () =>
    Object.assign(system, {
      uses24hourClock: false,
      isKeychainLocked: false,
      keychain: new Map(),
      impacts: [],
      wakeLocks: new Set(),
      /** Each shared file, as `{ uri, text, mimeType }`, when the share sheet opened. */
      sharedFiles: [],
      /** The HTML of each print dialog that opened. */
      printed: [],
      cancelsPrinting: false,
    }),
};
system.reset();

function keychain() {
  if (system.isKeychainLocked) throw new Error('User interaction is not allowed.');
  return system.keychain;
}

let isSharing = false;

async function share(uri, { mimeType }) {
  if (isSharing && Platform.OS === 'android') refuse('Another share request is being processed.');
  if (!uri?.startsWith('file:')) refuse('Only local file URLs are supported.');
  const file = new (require('expo-file-system').File)(uri);
  if (!file.exists) refuse('The file cannot be read.');
  isSharing = true;
  system.sharedFiles.push({ uri, text: await file.text(), mimeType });
  isSharing = false;
}

async function print({ html }) {
  system.printed.push(html);
  // Android resolves as soon as its dialog opens.
  if (system.cancelsPrinting && Platform.OS === 'ios') {
    throw Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' });
  }
}

/** The file holds the HTML, in place of a PDF of it. */
async function printToFileAsync({ html }) {
  const { File, Paths } = require('expo-file-system');
  const file = new File(Paths.cache, 'random-name.pdf');
  file.create();
  await file.write(html);
  return { uri: file.uri, numberOfPages: 1 };
}

export const nativeModules = {
  ExpoPrint: { print, printToFileAsync },
  ExpoSecureStore: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getValueWithKeyAsync: async (key) => keychain().get(key)?.value ?? null,
    setValueWithKeyAsync: async (value, key, options) => keychain().set(key, { value, ...options }),
    deleteValueWithKeyAsync: async (key) => keychain().delete(key),
  },
  ExpoKeepAwake: {
    activate: async (tag) => system.wakeLocks.add(tag),
    deactivate: async (tag) => system.wakeLocks.delete(tag),
  },
  ExpoSharing: { shareAsync: share },
  ExpoHaptics: {
    async impactAsync(style) {
      if (!IMPACT_STYLES.includes(style)) refuse(`${style} is no impact style.`);
      system.impacts.push(style);
    },
  },
};
