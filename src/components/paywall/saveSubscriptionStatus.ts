import { applySubscriptionStatus } from "../../domain/entitlement/applySubscriptionStatus";
import type { Entitlement } from "../../domain/entitlement/entitlementSchema";
import type { BillingStatus } from "../../domain/entitlement/subscription";
import type { AppStore } from "../../store/appStoreTypes";

interface StatusResponse {
  status: BillingStatus;
  responseDate: Date;
  /** The cached entitlement at the time the request was sent. */
  entitlementAtRequest: Entitlement;
}

/** A slow response without a plan never revokes a plan that was saved while it was in flight. */
export function saveSubscriptionStatus(
  store: AppStore,
  { status, responseDate, entitlementAtRequest }: StatusResponse,
): void {
  const { entitlement } = store.getState();
  const verifiedEntitlement = applySubscriptionStatus(entitlement, status, responseDate);
  const isRevocable = entitlement.activePlan !== "none" && entitlement === entitlementAtRequest;
  if (verifiedEntitlement.activePlan !== "none" || isRevocable) {
    store.actions.saveEntitlement(verifiedEntitlement);
  }
}
