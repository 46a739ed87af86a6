import { networkOf } from '../src/services/network.js';

test.each([
  ['192.0.2.1', '::ffff:192.0.2.1', true],
  ['2001:db8:0:1::1', '2001:0DB8:0:1:ffff::2', true],
  ['fe80::1%eth0', 'fe80::2', true],
  ['not an address', undefined, true],
  ['192.0.2.1', '192.0.2.2', false],
  ['2001:db8:0:1::1', '2001:db8:0:2::1', false],
])('%s and %s count as one network address: %s', (one, other, isSame) => {
  expect(networkOf({ ip: one }) === networkOf({ ip: other })).toBe(isSame);
});
