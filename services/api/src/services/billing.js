// A server sells through the stores in its `stores` option: `{ [name]: verifyReceipt }`, where
// `verifyReceipt(receipt, now)` resolves to `{ productId, paidFrom?, paidUntil }` or throws a Refusal.
// With `paidFrom`, the time between the two is added to what the person has left.
import { DAY_MS, LOCAL_PLANS } from '@selfcare/records';
import { Refusal } from '../errors.js';

/** Believes the receipt, since the local Billing charges nothing. */
async function verifyLocalReceipt({ planId, purchasedAt }, now) {
  const plan = LOCAL_PLANS.find(({ id }) => id === planId);
  if (!plan) {
    const planIds = LOCAL_PLANS.map(({ id }) => id).join(', ');
    throw new Refusal(400, 'invalid_request', `Plan must be one of ${planIds}.`);
  }
  const paidFrom = Math.min(Date.parse(purchasedAt), now);
  return { productId: plan.id, paidFrom, paidUntil: paidFrom + plan.days * DAY_MS };
}

export const LOCAL_STORES = { local: verifyLocalReceipt };
