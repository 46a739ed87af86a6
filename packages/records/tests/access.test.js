import { accessAt, DAY_MS } from '../src/index.js';

const user = { trialStartedAt: new Date(0).toISOString() };
const paidUntilDay = (day) => ({
  productId: 'monthly',
  expiresAt: new Date(day * DAY_MS).toISOString(),
});

test.each([
  [13.99, null, 'trial', 14],
  [14, null, 'expired', 14],
  [20, { ...paidUntilDay(99), productId: null }, 'expired', 14],
  [1, paidUntilDay(31), 'active', 31],
  [31, paidUntilDay(31), 'expired', 31],
  [10, paidUntilDay(5), 'trial', 14],
])('on day %d with %j, access is %s and ends on day %d', (day, entitlement, status, endDay) => {
  expect(accessAt(user, entitlement, day * DAY_MS)).toEqual({ status, endsAt: endDay * DAY_MS });
});
