// Attempts are counted in the database, where every process sees them. docs/accounts.md has the rules.
import { FOR_AN_EMAIL, FROM_A_NETWORK } from '../accountLimits.js';
import { countAttempt, deleteAttempts, uncountAttempt } from '../db/attempts.js';
import { digest } from '../db/digest.js';
import { isKnownDevice } from '../db/knownDevices.js';
import { tooManyAttempts } from '../errors.js';
import { deviceKeyOf, networkOf } from './network.js';

/** Counts an attempt on every counter, or refuses it. Resolves to a function that takes it back. */
async function spendAttempt({ db, now }, counters) {
  const spent = [];
  async function takeBack() {
    for (const { counter, endsAt } of spent) await uncountAttempt(db, counter, endsAt);
  }
  for (const counter of counters) {
    const { isCounted, endsAt } = await countAttempt(db, counter, now());
    if (!isCounted) {
      await takeBack();
      throw tooManyAttempts(endsAt - now());
    }
    spent.push({ counter, endsAt });
  }
  return takeBack;
}

const networkCounter = (request, limit) => ({ ...limit, subject: networkOf(request) });

export const limitNetwork = (request, limit) =>
  spendAttempt(request.server, [networkCounter(request, limit)]);

/** The session or the device that a request comes from, if it has signed in with this email. */
async function knownSourceOf(request, email) {
  if (request.user?.email === email) return request.session.token_hash;
  const deviceKey = deviceKeyOf(request);
  return deviceKey && (await isKnownDevice(request.server.db, email, deviceKey)) && deviceKey;
}

/** Known devices and strangers are counted apart, so that strangers cannot use up the owner's tries. */
function emailCounters(request, email, knownSource, { kind, fromOne, inAll, windowMs }) {
  const group = `${kind} ${knownSource ? 'known' : 'strangers'}`;
  const source = digest(`${email} ${knownSource || networkOf(request)}`);
  return [
    { subject: email, kind: `${group} ${source}`, most: fromOne, windowMs },
    { subject: email, kind: group, most: inAll, windowMs },
  ];
}

export const resetKnownDeviceLimits = (db, email) => deleteAttempts(db, email, '% known%');

export const resetPasswordLimits = (db, email) =>
  deleteAttempts(db, email, `${FOR_AN_EMAIL.passwords.kind} %`);

/**
 * Runs `guess()`, which resolves to something falsy if the password or code is wrong. A guess is
 * counted before it is checked, so that many at once cannot pass the limit. A right one is then
 * taken off the count. Only a few are checked at a time, so right ones never fill a counter.
 */
export const limitGuess = (request, email, limit, guess) =>
  request.server.queueSignIn(networkOf(request), async () => {
    const knownSource = await knownSourceOf(request, email);
    const takeBack = await spendAttempt(request.server, [
      ...(knownSource ? [] : [networkCounter(request, FROM_A_NETWORK.guesses)]),
      ...emailCounters(request, email, knownSource, limit),
    ]);
    const outcome = await guess();
    if (outcome) await takeBack();
    return outcome;
  });

/** Runs `send()`. An email that could not be sent does not count towards its address's limit. */
export async function limitEmail(request, email, send) {
  await limitNetwork(request, FROM_A_NETWORK.codeRequests);
  const takeBack = await spendAttempt(request.server, [
    networkCounter(request, FROM_A_NETWORK.emails),
    ...emailCounters(request, email, await knownSourceOf(request, email), FOR_AN_EMAIL.emails),
  ]);
  await send().catch(async (error) => {
    await takeBack();
    throw error;
  });
}
