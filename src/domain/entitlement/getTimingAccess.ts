import { DAY_MS, TRIAL_DAY_COUNT } from "./createTrialEntitlement";
import type { Entitlement } from "./entitlementSchema";
import type { BillingPlan } from "./subscription";

const MAX_UNVERIFIED_DAY_COUNT = 30;

export type TimingAccess =
  | { kind: "subscribed"; isLocked: false; plan: BillingPlan; paidUntil?: string }
  | { kind: "trial"; isLocked: false; remainingDayCount: number }
  /** `unverified`: a plan is cached, but only a successful store check can reactivate it. */
  | { kind: "trialEnded" | "unverified"; isLocked: true };

export function getTimingAccess(entitlement: Entitlement, currentDate: Date): TimingAccess {
  const { activePlan, expiresAt, lastVerifiedAt, trialEndsAt } = entitlement;
  const currentTimeMs = currentDate.getTime();

  if (activePlan !== "none") {
    if (expiresAt !== undefined && Date.parse(expiresAt) > currentTimeMs) {
      return { kind: "subscribed", isLocked: false, plan: activePlan, paidUntil: expiresAt };
    }
    if (currentTimeMs - Date.parse(lastVerifiedAt) <= MAX_UNVERIFIED_DAY_COUNT * DAY_MS) {
      return { kind: "subscribed", isLocked: false, plan: activePlan };
    }
  }

  const remainingMs = Date.parse(trialEndsAt) - currentTimeMs;
  if (remainingMs > 0) {
    // The device date can be earlier than the first launch.
    const remainingDayCount = Math.min(Math.ceil(remainingMs / DAY_MS), TRIAL_DAY_COUNT);
    return { kind: "trial", isLocked: false, remainingDayCount };
  }
  return { kind: activePlan === "none" ? "trialEnded" : "unverified", isLocked: true };
}
