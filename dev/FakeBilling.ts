import type {
  BillingPlan,
  BillingStatus,
  SubscriptionProduct,
} from "../src/domain/entitlement/subscription";
import type { BillingResult, BillingService } from "../src/platform/BillingService";

const UNREACHABLE_DELAY_MS = 200;

export class FakeBilling implements BillingService {
  /** The store account's plan. An `expiresAt` in the past makes it an expired plan. */
  status: BillingStatus = { plan: "none" };
  /** `refused` and `pending` apply to `purchase` and `restore`; `unreachable` to every request. */
  behavior: "available" | "unreachable" | "refused" | "pending" = "available";
  /** The response time of a request. It is read when the request starts. */
  delayMs = 0;
  products: SubscriptionProduct[] = [
    { plan: "annual", displayPrice: "$79.99", priceMicros: 79_990_000 },
    { plan: "monthly", displayPrice: "$9.99", priceMicros: 9_990_000 },
  ];
  managementOpenCount = 0;

  private readonly statusListeners = new Set<() => void>();

  async getStatus(): Promise<BillingStatus> {
    const statusAtRequest = this.status;
    await this.waitForResponse();
    return statusAtRequest;
  }

  async purchase(plan: BillingPlan): Promise<BillingResult> {
    await this.waitForResponse();
    if (this.behavior === "available") this.status = { plan };
    return this.getResult();
  }

  async restore(): Promise<BillingResult> {
    await this.waitForResponse();
    return this.getResult();
  }

  async getProducts(): Promise<SubscriptionProduct[]> {
    await this.waitForResponse();
    return this.products;
  }

  addStatusListener(listener: () => void): () => void {
    this.statusListeners.add(listener);
    return () => this.statusListeners.delete(listener);
  }

  async openSubscriptionManagement(): Promise<void> {
    await this.waitForResponse();
    this.managementOpenCount += 1;
  }

  /** Simulates a change made outside the app: an approved payment, a renewal or a refund. */
  emitStatusChange(status: BillingStatus): void {
    this.status = status;
    for (const listener of this.statusListeners) listener();
  }

  private getResult(): BillingResult {
    if (this.behavior === "refused") return { outcome: "cancelled" };
    if (this.behavior === "pending") return { outcome: "pending" };
    return { outcome: "completed", status: this.status };
  }

  private async waitForResponse(): Promise<void> {
    const isUnreachable = this.behavior === "unreachable";
    const delayMs = isUnreachable ? Math.max(this.delayMs, UNREACHABLE_DELAY_MS) : this.delayMs;
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (isUnreachable) throw new Error('FakeBilling.behavior is "unreachable"');
  }
}
