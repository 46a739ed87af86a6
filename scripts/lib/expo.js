import { binOf, runNode } from './commands.js';
import { APP_FOLDER } from './paths.js';

export const runExpo = (label, [command, ...args], { env, ...options } = {}) =>
  runNode(label, [binOf('expo'), command, ...args], {
    cwd: APP_FOLDER,
    // Builds need no network. Offline, `start` names no Expo account, and an iPhone refuses it.
    env: { ...(command !== 'start' && { EXPO_OFFLINE: '1' }), EXPO_NO_TELEMETRY: '1', ...env },
    ...options,
  });
