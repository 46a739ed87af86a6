// How rows appear in replies.
import { accessAt } from '@selfcare/records';
import { storesFor } from '../services/localRun.js';

export const iso = (instant) => (instant == null ? null : new Date(instant).toISOString());

export const userView = (user) => ({
  id: user.id,
  email: user.email,
  emailConfirmed: user.email_proven_at !== null,
  hasPassword: user.password_hash !== null,
  displayName: user.display_name,
  createdAt: iso(user.created_at),
  trialStartedAt: iso(user.trial_started_at),
  timezone: user.timezone,
});

export function entitlementView(request, user) {
  const purchase = { productId: user.product_id, expiresAt: iso(user.paid_until) };
  const { status, endsAt } = accessAt(userView(user), purchase, request.server.now());
  return {
    status,
    expiresAt: purchase.expiresAt ?? iso(endsAt),
    productId: purchase.productId,
    updatedAt: iso(user.entitlement_updated_at),
    purchasesAvailable: Object.keys(storesFor(request)).length > 0,
  };
}

export const accountView = (request, user) => ({
  user: userView(user),
  entitlement: entitlementView(request, user),
});

export const signedInView = (request, user, token) => ({
  token,
  ...accountView(request, user),
  serverTime: iso(request.server.now()),
});
