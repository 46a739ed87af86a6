import { setImmediate } from 'node:timers/promises';

/**
 * A pause in a long job, in which other people's requests are answered. Awaiting SQLite is no such
 * pause, since it answers at once.
 */
export async function letOthersIn() {
  // Twice, because the first can come before Node has looked for new requests.
  await setImmediate();
  await setImmediate();
}
