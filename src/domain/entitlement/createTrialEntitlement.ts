import type { Entitlement } from "./entitlementSchema";

export const DAY_MS = 24 * 60 * 60 * 1000;
export const TRIAL_DAY_COUNT = 60;

export function createTrialEntitlement(firstLaunchDate: Date): Entitlement {
  return {
    firstLaunchAt: firstLaunchDate.toISOString(),
    trialEndsAt: new Date(firstLaunchDate.getTime() + TRIAL_DAY_COUNT * DAY_MS).toISOString(),
    activePlan: "none",
    lastVerifiedAt: firstLaunchDate.toISOString(),
  };
}
