export const SUBSCRIPTION_PLANS = ["annual", "monthly"] as const;

export type BillingPlan = (typeof SUBSCRIPTION_PLANS)[number];

export interface BillingStatus {
  plan: BillingPlan | "none";
  /** ISO 8601 in UTC. Absent when the store gives no date, as Google Play never does. */
  expiresAt?: string;
}

export interface SubscriptionProduct {
  plan: BillingPlan;
  /** The price of one period, formatted by the store in its own currency and locale. */
  displayPrice: string;
  /** The same price in millionths of the currency unit. */
  priceMicros: number;
}
