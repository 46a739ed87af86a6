import { Refusal } from '../errors.js';

export async function checkHealth({ server, log }) {
  try {
    await server.db.raw('select 1');
  } catch (err) {
    log.error({ err }, 'The database did not answer');
    throw new Refusal(503, 'database_unavailable', 'The database does not answer.');
  }
  return { status: 'ok' };
}
