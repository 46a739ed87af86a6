import { binOf, runNode } from './commands.js';
import { APP_FOLDER } from './paths.js';

export const runExpo = (label, [command, ...args], { env, ...options } = {}) =>
  runNode(label, [binOf('expo'), command, ...args], {
    cwd: APP_FOLDER,
    // Builds run offline. `start` does not, since Expo Go on an iPhone needs it to name an Expo account.
    env: { ...(command !== 'start' && { EXPO_OFFLINE: '1' }), EXPO_NO_TELEMETRY: '1', ...env },
    ...options,
  });
