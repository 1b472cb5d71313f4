import {
  type BillingPlan,
  type BillingStatus,
  SUBSCRIPTION_PLANS,
  type SubscriptionProduct,
} from "../../domain/entitlement/subscription";
import type { BillingResult, BillingService } from "../BillingService";
import type { StoreBillingModule, StorePurchase } from "./StoreBillingModule";

const PRODUCT_IDS_BY_PLAN: Record<BillingPlan, string> = {
  annual: "app.centimin.annual",
  monthly: "app.centimin.monthly",
};
const PRODUCT_IDS = Object.values(PRODUCT_IDS_BY_PLAN);

function findActiveStatus(
  purchases: readonly StorePurchase[],
  currentTimeMs: number,
): BillingStatus | null {
  for (const plan of SUBSCRIPTION_PLANS) {
    const purchase = purchases.find(
      ({ productId, state }) => productId === PRODUCT_IDS_BY_PLAN[plan] && state === "purchased",
    );
    if (!purchase) continue;
    // A listed purchase with a past date is in its grace period, and must not count as expired.
    return purchase.expiresAtMs && purchase.expiresAtMs > currentTimeMs
      ? { plan, expiresAt: new Date(purchase.expiresAtMs).toISOString() }
      : { plan };
  }
  return null;
}

/** Holds the billing decisions, so that the Swift and Kotlin code only relays the store's data. */
export function createStoreBilling(
  storeModule: StoreBillingModule,
  getCurrentTimeMs: () => number,
): BillingService {
  async function getProducts(): Promise<SubscriptionProduct[]> {
    const storeProducts = await storeModule.getProducts(PRODUCT_IDS);
    const products = SUBSCRIPTION_PLANS.flatMap((plan) =>
      storeProducts
        .filter(({ productId }) => productId === PRODUCT_IDS_BY_PLAN[plan])
        .map(({ displayPrice, priceMicros }) => ({ plan, displayPrice, priceMicros })),
    );
    if (products.length === 0) {
      throw new Error(`The store returned no product for productIds ${PRODUCT_IDS.join(", ")}`);
    }
    return products;
  }

  /** Google Play refunds a purchase that is not acknowledged within 3 days. */
  function acknowledgePurchases(purchases: readonly StorePurchase[]): void {
    for (const { state, unacknowledgedToken } of purchases) {
      if (state !== "purchased" || !unacknowledgedToken) continue;
      // A failure must not withhold a paid plan. The next check retries.
      storeModule.acknowledgePurchase(unacknowledgedToken).catch(() => undefined);
    }
  }

  async function checkPurchases(): Promise<Exclude<BillingResult, { outcome: "cancelled" }>> {
    const purchases = await storeModule.getPurchases();
    acknowledgePurchases(purchases);

    const status = findActiveStatus(purchases, getCurrentTimeMs());
    if (status) return { outcome: "completed", status };

    // Offline, the store's cache drops a subscription whose renewal it has not seen. The product
    // request then rejects, so that "none" is reported only by a store that can be reached.
    await getProducts();
    return purchases.some(({ state }) => state === "pending")
      ? { outcome: "pending" }
      : { outcome: "completed", status: { plan: "none" } };
  }

  return {
    getProducts,

    async getStatus() {
      const result = await checkPurchases();
      return result.outcome === "completed" ? result.status : { plan: "none" };
    },

    async purchase(plan) {
      const outcome = await storeModule.purchaseProduct(PRODUCT_IDS_BY_PLAN[plan]);
      if (outcome !== "completed") return { outcome };

      const result = await checkPurchases();
      // The store can list a purchase some time after it confirms it.
      const isListed = result.outcome === "completed" && result.status.plan !== "none";
      return isListed ? result : { outcome: "pending" };
    },

    async restore() {
      const outcome = await storeModule.synchronizePurchases();
      return outcome === "completed" ? checkPurchases() : { outcome };
    },

    addStatusListener(listener) {
      const subscription = storeModule.addListener("onPurchasesChange", listener);
      return () => subscription.remove();
    },

    openSubscriptionManagement: () => storeModule.openSubscriptionManagement(),
  };
}
