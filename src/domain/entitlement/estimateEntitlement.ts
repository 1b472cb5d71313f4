import type { Study } from "../study/studySchemas";
import { createTrialEntitlement } from "./createTrialEntitlement";
import type { Entitlement } from "./entitlementSchema";

/**
 * Returns the fallback for an entitlement that is not loaded. The trial counts from the oldest
 * study, the only other evidence of the first launch; with no study it has ended.
 */
export function estimateEntitlement(studies: readonly Study[]): Entitlement {
  const creationTimesMs = studies.map(({ createdAt }) => Date.parse(createdAt));
  return createTrialEntitlement(new Date(studies.length > 0 ? Math.min(...creationTimesMs) : 0));
}
