import { createTrialEntitlement, DAY_MS } from "../src/domain/entitlement/createTrialEntitlement";
import type { Entitlement } from "../src/domain/entitlement/entitlementSchema";
import { SAMPLE_DATE } from "./builders";

/** Returns the entitlement of an installation made `elapsedDayCount` days ago. Scenarios pass `Date.now()`. */
export function buildEntitlement(
  elapsedDayCount: number,
  currentTimeMs = Date.parse(SAMPLE_DATE),
): Entitlement {
  return createTrialEntitlement(new Date(currentTimeMs - elapsedDayCount * DAY_MS));
}
