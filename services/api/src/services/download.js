import { Readable } from 'node:stream';
import { ACCOUNT_LIMITS } from '../accountLimits.js';
import { requireLiveSession } from '../db/sessions.js';
import { Refusal } from '../errors.js';
import { letOthersIn } from '../letOthersIn.js';

const underWay = new Set();

// Otherwise a reader could hold a download open, be signed out, and read on at a later date.
async function* whileSignedIn({ server, session }, pieces) {
  for await (const piece of pieces) {
    await requireLiveSession(server.db, session);
    yield piece;
    await letOthersIn();
  }
}

/** A stream of an account's data. Each holds a page in memory, so only a few run at once. */
export function startDownload(request, pieces) {
  const { exportsAtOnce } = ACCOUNT_LIMITS;
  if ([...underWay].filter(({ user }) => user.id === request.user.id).length >= exportsAtOnce) {
    const message = `An account can run ${exportsAtOnce} exports at once. Try again when one has finished.`;
    throw new Refusal(429, 'too_many_attempts', message, { 'retry-after': 10 });
  }
  underWay.add(request);
  const stream = Readable.from(whileSignedIn(request, pieces), { objectMode: false });
  return stream.once('close', () => underWay.delete(request));
}
