export interface StoreProduct {
  productId: string;
  displayPrice: string;
  priceMicros: number;
}

export interface StorePurchase {
  productId: string;
  state: "purchased" | "pending" | "suspended";
  /** StoreKit only. In the past during a billing grace period. */
  expiresAtMs?: number | null;
  /** Google Play only, until the purchase is acknowledged. */
  unacknowledgedToken?: string | null;
}

/** The interface that modules/store-billing implements in Swift and in Kotlin. */
export interface StoreBillingModule {
  /** Leaves out the ids that the store does not sell. */
  getProducts(productIds: string[]): Promise<StoreProduct[]>;
  /** Reads the store's on-device cache, so it can resolve without a network. */
  getPurchases(): Promise<StorePurchase[]>;
  purchaseProduct(productId: string): Promise<"completed" | "pending" | "cancelled">;
  /** Android only. */
  acknowledgePurchase(purchaseToken: string): Promise<void>;
  synchronizePurchases(): Promise<"completed" | "cancelled">;
  openSubscriptionManagement(): Promise<void>;
  addListener(eventName: "onPurchasesChange", listener: () => void): { remove(): void };
}
