import { ACCOUNT_LIMITS } from '../accountLimits.js';
import { limitReached } from '../errors.js';

export const purchasesOf = (db, userId) =>
  db('purchases').where({ user_id: userId }).orderBy('paid_from');

/**
 * Adds a purchase, unless it is there already. Resolves to when all of the account's purchases end,
 * each one starting no sooner than the one before it ends.
 */
export async function addPurchase(trx, userId, { productId, purchasedAt, paidFrom, paidUntil }) {
  await trx('purchases')
    .insert({
      user_id: userId,
      product_id: productId,
      purchased_at: purchasedAt,
      paid_from: paidFrom ?? paidUntil,
      paid_until: paidUntil,
    })
    .onConflict(['user_id', 'product_id', 'purchased_at'])
    .ignore();
  const purchases = await purchasesOf(trx, userId);
  if (purchases.length > ACCOUNT_LIMITS.purchases)
    throw limitReached(`An account holds at most ${ACCOUNT_LIMITS.purchases} purchases.`);
  return purchases.reduce(
    (end, { paid_from, paid_until }) => Math.max(end, paid_from) + paid_until - paid_from,
    -Infinity,
  );
}
