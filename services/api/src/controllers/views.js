// How rows appear in replies.
import { accessAt } from '@selfcare/records';

export const iso = (instant) => (instant == null ? null : new Date(instant).toISOString());

export const userView = (user) => ({
  id: user.id,
  email: user.email,
  displayName: user.display_name,
  createdAt: iso(user.created_at),
  trialStartedAt: iso(user.trial_started_at),
  timezone: user.timezone,
});

export function entitlementView({ now, stores }, user) {
  const purchase = { productId: user.product_id, expiresAt: iso(user.paid_until) };
  const { status, endsAt } = accessAt(userView(user), purchase, now());
  return {
    status,
    expiresAt: purchase.expiresAt ?? iso(endsAt),
    productId: purchase.productId,
    updatedAt: iso(user.entitlement_updated_at),
    purchasesAvailable: Object.keys(stores).length > 0,
  };
}

export const accountView = (server, user) => ({
  user: userView(user),
  entitlement: entitlementView(server, user),
});
