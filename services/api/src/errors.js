/** A refusal that the caller is told about: `code` is for programs and `message` for people. */
export class Refusal extends Error {
  constructor(status, code, message, headers = {}) {
    super(message);
    Object.assign(this, { status, code, headers });
  }
}

export const unauthorized = () => new Refusal(401, 'unauthorized', 'Please sign in again.');

/** Still `unauthorized`, so that a client that does not know of `reason` signs out all the same. */
export const accountDeleted = () =>
  Object.assign(new Refusal(401, 'unauthorized', 'This account has been deleted.'), {
    reason: 'account_deleted',
  });

export const limitReached = (message) => new Refusal(409, 'limit_reached', message);

export const notFound = (message = 'There is nothing at this address.') =>
  new Refusal(404, 'not_found', message);

export function tooManyAttempts(waitMs) {
  const minutes = Math.ceil(waitMs / 60_000);
  const wait = minutes > 90 ? `${Math.ceil(minutes / 60)} hours` : `${minutes} min`;
  return new Refusal(429, 'too_many_attempts', `Too many attempts. Try again in ${wait}.`, {
    'retry-after': Math.ceil(waitMs / 1000),
  });
}

/** One message for a list of `{ field, message }`, short however long the list is. */
export const describeProblems = (problems) =>
  [...new Set(problems.slice(0, 5).map(({ message }) => message))].join(' ');
