import { Readable } from 'node:stream';
import pLimit from 'p-limit';
import { ACCOUNT_LIMITS } from '../accountLimits.js';
import { requireLiveSession } from '../db/sessions.js';
import { Refusal } from '../errors.js';
import { letOthersIn } from '../letOthersIn.js';

const underWay = new Set();

// For all downloads together. Each query of another person's request waits for every page that is
// being worked on, and on PostgreSQL those would otherwise be many.
const onePageAtATime = pLimit(1);

const oneAtATime = (pieces) => ({
  [Symbol.asyncIterator]: () => ({ next: () => onePageAtATime(() => pieces.next()) }),
});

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
  const stream = Readable.from(whileSignedIn(request, oneAtATime(pieces)), { objectMode: false });
  return stream.once('close', () => underWay.delete(request));
}
