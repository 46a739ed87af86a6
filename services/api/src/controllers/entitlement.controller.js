import { addPurchase } from '../db/purchases.js';
import { updateUser, withUserLocked } from '../db/users.js';
import { Refusal } from '../errors.js';
import { storesFor } from '../services/localRun.js';
import { entitlementView } from './views.js';

export const getEntitlement = async (request) => entitlementView(request, request.user);

export async function acceptReceipt(request) {
  const { server, body: receipt } = request;
  const stores = storesFor(request);
  if (!Object.hasOwn(stores, receipt.store)) {
    throw new Refusal(
      403,
      'purchases_unavailable',
      'Purchases through this store are not available here.',
    );
  }
  const purchase = {
    purchasedAt: Date.parse(receipt.purchasedAt),
    ...(await stores[receipt.store](receipt, server.now())),
  };
  const user = await withUserLocked(server.db, request.user.id, async (trx, held) => {
    const paidUntil = await addPurchase(trx, held.id, purchase);
    if (paidUntil <= (held.paid_until ?? 0)) return held;
    return updateUser(trx, held.id, {
      product_id: purchase.productId,
      paid_until: paidUntil,
      entitlement_updated_at: server.now(),
    });
  });
  return entitlementView(request, user);
}
