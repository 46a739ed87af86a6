import { updateUser, withUserLocked } from '../db/users.js';
import { Refusal } from '../errors.js';
import { entitlementView } from './views.js';

export const getEntitlement = async ({ server, user }) => entitlementView(server, user);

export async function acceptReceipt({ server, user: { id }, body: receipt }) {
  if (!Object.hasOwn(server.stores, receipt.store)) {
    throw new Refusal(
      403,
      'purchases_unavailable',
      'Purchases through this store are not available here.',
    );
  }
  const { productId, paidUntil } = await server.stores[receipt.store](receipt, server.now());
  const user = await withUserLocked(server.db, id, (trx, held) =>
    paidUntil > (held.paid_until ?? 0)
      ? updateUser(trx, id, {
          product_id: productId,
          paid_until: paidUntil,
          entitlement_updated_at: server.now(),
        })
      : held,
  );
  return entitlementView(server, user);
}
