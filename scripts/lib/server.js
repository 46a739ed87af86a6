import { Failure } from './commands.js';
import { WEB_FOLDER } from './paths.js';

/** Serves the API and the built web app with the settings in `env`. */
export async function startServer(env, { forPhone } = {}) {
  const { readSettings, serve, StartError } = await import('../../services/api/src/index.js');
  try {
    return await serve({ ...readSettings(env, { forPhone }), webFolder: WEB_FOLDER });
  } catch (error) {
    throw error instanceof StartError ? new Failure(error.message) : error;
  }
}
