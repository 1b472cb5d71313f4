import type {
  BillingPlan,
  BillingStatus,
  SubscriptionProduct,
} from "../domain/entitlement/subscription";

export type BillingResult =
  /** After a restore that found nothing, `status.plan` is "none". */
  | { outcome: "completed"; status: BillingStatus }
  /** The store awaits a payment or an approval, and calls the status listeners when it arrives. */
  | { outcome: "pending" }
  | { outcome: "cancelled" };

/** Every asynchronous method rejects when the store cannot be reached. */
export interface BillingService {
  getStatus(): Promise<BillingStatus>;
  purchase(plan: BillingPlan): Promise<BillingResult>;
  /** Can prompt for the store account's password: call it only from a Restore button. */
  restore(): Promise<BillingResult>;
  /** Resolves to at least one product, the annual plan first. */
  getProducts(): Promise<SubscriptionProduct[]>;
  /** Calls `listener` when `getStatus` may have a new result. Returns the unsubscribe function. */
  addStatusListener(listener: () => void): () => void;
  /** Opens the store's page for changing or cancelling a subscription. */
  openSubscriptionManagement(): Promise<void>;
}
