import type { Entitlement } from "./entitlementSchema";
import type { BillingStatus } from "./subscription";

/** Returns the entitlement after a successful store check. An expired plan is stored as "none". */
export function applySubscriptionStatus(
  { firstLaunchAt, trialEndsAt }: Entitlement,
  { plan, expiresAt }: BillingStatus,
  currentDate: Date,
): Entitlement {
  const commonFields = { firstLaunchAt, trialEndsAt, lastVerifiedAt: currentDate.toISOString() };
  const isExpired = expiresAt !== undefined && Date.parse(expiresAt) <= currentDate.getTime();
  return plan === "none" || isExpired
    ? { ...commonFields, activePlan: "none" }
    : { ...commonFields, activePlan: plan, expiresAt };
}
