import pLimit from 'p-limit';
import { SIGN_IN_QUEUE } from '../accountLimits.js';
import { Refusal } from '../errors.js';

const { atOnce, fromOneNetwork } = SIGN_IN_QUEUE;

const tooManyWaiting = () =>
  new Refusal(
    429,
    'too_many_attempts',
    `At most ${fromOneNetwork} sign-ins from one network can wait at once. Try again in a moment.`,
    { 'retry-after': 5 },
  );

/**
 * Makes `(network, work)`, which checks a few passwords or codes at a time. Each network address has a
 * line of its own before the common one, so a crowd from one address holds up nobody else.
 */
export function createSignInQueue() {
  const commonLine = pLimit(atOnce);
  const lines = new Map();

  return async (network, work) => {
    const line = lines.get(network) ?? { join: pLimit(atOnce), length: 0 };
    if (line.length >= fromOneNetwork) throw tooManyWaiting();
    lines.set(network, line);
    line.length += 1;
    try {
      return await line.join(() => commonLine(work));
    } finally {
      line.length -= 1;
      if (line.length === 0) lines.delete(network);
    }
  };
}
