import { Failure } from './commands.js';
import { WEB_FOLDER } from './paths.js';

/** Serves the API with the settings in `env`, and the built web app unless it is `forPhone`. */
export async function startServer(env, { forPhone } = {}) {
  const { readSettings, serve, StartError } = await import('../../services/api/src/index.js');
  try {
    return await serve({
      ...readSettings(env, { forPhone }),
      webFolder: forPhone ? undefined : WEB_FOLDER,
    });
  } catch (error) {
    throw error instanceof StartError ? new Failure(error.message) : error;
  }
}
