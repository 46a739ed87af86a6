import { Refusal } from '../errors.js';

export async function checkHealth({ server, log }) {
  try {
    await server.health.check();
  } catch (err) {
    log.error({ err }, 'The database did not take a write');
    throw new Refusal(503, 'database_unavailable', 'The database is unreachable or full.');
  }
  return { status: 'ok' };
}
