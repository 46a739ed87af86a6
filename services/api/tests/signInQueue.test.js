import { setImmediate as nextTurn } from 'node:timers/promises';
import { SIGN_IN_QUEUE } from '../src/accountLimits.js';
import { createSignInQueue } from '../src/services/signInQueue.js';
import { times } from './support/records.js';

test('a crowd from one address has a bounded line, and another address does not wait behind it', async () => {
  const { atOnce, fromOneNetwork } = SIGN_IN_QUEUE;
  const queue = createSignInQueue();
  const served = [];
  const join = (network) => queue(network, () => nextTurn(served.push(network)));

  const crowd = times(fromOneNetwork, () => join('crowd'));
  await expect(join('crowd')).rejects.toMatchObject({ status: 429 });
  await Promise.all([...crowd, join('mia')]);
  expect(served.indexOf('mia')).toBe(atOnce);
  await join('crowd');
  expect(served).toHaveLength(fromOneNetwork + 2);
});
