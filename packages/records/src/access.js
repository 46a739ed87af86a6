import { DAY_MS } from './limits.js';

export const TRIAL_DAYS = 14;

/**
 * What a person may do at `now` (ms): `status` is active, trial or expired, and `endsAt` (ms) is
 * when access ends or ended.
 */
export function accessAt({ trialStartedAt }, entitlement, now) {
  const trialEndsAt = Date.parse(trialStartedAt) + TRIAL_DAYS * DAY_MS;
  const paidUntil = entitlement?.productId ? Date.parse(entitlement.expiresAt) : 0;
  const endsAt = Math.max(trialEndsAt, paidUntil);
  if (now < paidUntil) return { status: 'active', endsAt };
  return { status: now < trialEndsAt ? 'trial' : 'expired', endsAt };
}

/** The plans of the local Billing, which charges nothing. */
export const LOCAL_PLANS = [
  { id: 'monthly', title: 'Monthly', days: 30 },
  { id: 'yearly', title: 'Yearly', days: 365 },
];
