import { binOf, runNode } from './commands.js';
import { APP_FOLDER } from './paths.js';

export const runExpo = (label, args, { env, ...options } = {}) =>
  runNode(label, [binOf('expo'), ...args], {
    cwd: APP_FOLDER,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    ...options,
  });
