import { createStoreBilling } from "./createStoreBilling";

const MONTHLY_PURCHASE = { productId: "app.centimin.monthly", state: "purchased" };
const ANNUAL_PURCHASE = { productId: "app.centimin.annual", state: "purchased" };

function createBilling(purchases = [], methodOverrides = {}) {
  const storeModule = {
    getProducts: async () => [
      { productId: "app.centimin.monthly", displayPrice: "R$ 49,90", priceMicros: 49_900_000 },
      { productId: "app.centimin.annual", displayPrice: "R$ 399,90", priceMicros: 399_900_000 },
    ],
    getPurchases: async () => purchases,
    purchaseProduct: jest.fn(async () => "completed"),
    acknowledgePurchase: jest.fn(async () => undefined),
    synchronizePurchases: jest.fn(async () => "completed"),
    ...methodOverrides,
  };
  const billing = createStoreBilling(storeModule, () => Date.parse("2027-06-01T00:00:00.000Z"));
  return { billing, storeModule };
}

async function rejectWithNetworkError() {
  throw new Error("Network error");
}

describe("getProducts", () => {
  it("returns the store's prices, the annual plan first", async () => {
    expect(await createBilling().billing.getProducts()).toEqual([
      { plan: "annual", displayPrice: "R$ 399,90", priceMicros: 399_900_000 },
      { plan: "monthly", displayPrice: "R$ 49,90", priceMicros: 49_900_000 },
    ]);
  });

  it("rejects when the store sells neither product", async () => {
    const { billing } = createBilling([], { getProducts: async () => [] });

    await expect(billing.getProducts()).rejects.toThrow("app.centimin.annual");
  });
});

describe("getStatus", () => {
  it.each([
    ["no purchase", [], { plan: "none" }],
    ["a purchase without a date", [MONTHLY_PURCHASE], { plan: "monthly" }],
    [
      "a purchase with a future date",
      [{ ...ANNUAL_PURCHASE, expiresAtMs: Date.parse("2028-01-01T00:00:00.000Z") }],
      { plan: "annual", expiresAt: "2028-01-01T00:00:00.000Z" },
    ],
    [
      "a purchase in its grace period",
      [{ ...MONTHLY_PURCHASE, expiresAtMs: Date.parse("2027-05-30T00:00:00.000Z") }],
      { plan: "monthly" },
    ],
    ["both plans", [MONTHLY_PURCHASE, ANNUAL_PURCHASE], { plan: "annual" }],
    ["a pending purchase", [{ ...MONTHLY_PURCHASE, state: "pending" }], { plan: "none" }],
    ["a suspended purchase", [{ ...MONTHLY_PURCHASE, state: "suspended" }], { plan: "none" }],
    ["an unknown product", [{ ...MONTHLY_PURCHASE, productId: "other" }], { plan: "none" }],
  ])("reports the plan for %s", async (_description, purchases, expectedStatus) => {
    expect(await createBilling(purchases).billing.getStatus()).toEqual(expectedStatus);
  });

  it("rejects when the store's cache is empty and the store is unreachable", async () => {
    const { billing } = createBilling([], { getProducts: rejectWithNetworkError });

    await expect(billing.getStatus()).rejects.toThrow("Network error");
  });

  it("reports a cached purchase without a network", async () => {
    const { billing } = createBilling([MONTHLY_PURCHASE], { getProducts: rejectWithNetworkError });

    expect(await billing.getStatus()).toEqual({ plan: "monthly" });
  });

  it("never triggers the store's sign-in prompt", async () => {
    const { billing, storeModule } = createBilling();

    await billing.getStatus();

    expect(storeModule.synchronizePurchases).not.toHaveBeenCalled();
  });

  it("acknowledges only a paid purchase that is still unacknowledged", async () => {
    const { billing, storeModule } = createBilling([
      { ...MONTHLY_PURCHASE, unacknowledgedToken: "paid" },
      { ...ANNUAL_PURCHASE, state: "pending", unacknowledgedToken: "unpaid" },
      { ...ANNUAL_PURCHASE, unacknowledgedToken: null },
    ]);

    await billing.getStatus();

    expect(storeModule.acknowledgePurchase.mock.calls).toEqual([["paid"]]);
  });

  it("grants a paid plan when its acknowledgement fails", async () => {
    const { billing } = createBilling([{ ...MONTHLY_PURCHASE, unacknowledgedToken: "paid" }], {
      acknowledgePurchase: rejectWithNetworkError,
    });

    expect(await billing.getStatus()).toEqual({ plan: "monthly" });
  });
});

describe("purchase", () => {
  it("buys the plan's product and returns the new status", async () => {
    const { billing, storeModule } = createBilling([ANNUAL_PURCHASE]);

    const result = await billing.purchase("annual");

    expect(storeModule.purchaseProduct).toHaveBeenCalledWith("app.centimin.annual");
    expect(result).toEqual({ outcome: "completed", status: { plan: "annual" } });
  });

  it.each(["pending", "cancelled"])("returns the store's %s outcome", async (outcome) => {
    const { billing } = createBilling([], { purchaseProduct: async () => outcome });

    expect(await billing.purchase("monthly")).toEqual({ outcome });
  });

  it.each([
    ["as pending", [{ ...MONTHLY_PURCHASE, state: "pending" }]],
    ["nowhere yet", []],
  ])("is pending when the store lists the purchase %s", async (_description, purchases) => {
    const { billing } = createBilling(purchases);

    expect(await billing.purchase("monthly")).toEqual({ outcome: "pending" });
  });
});

describe("restore", () => {
  it.each([
    ["a plan", [MONTHLY_PURCHASE], { outcome: "completed", status: { plan: "monthly" } }],
    ["nothing", [], { outcome: "completed", status: { plan: "none" } }],
    ["a pending payment", [{ ...MONTHLY_PURCHASE, state: "pending" }], { outcome: "pending" }],
  ])("reports that it found %s", async (_description, purchases, expectedResult) => {
    expect(await createBilling(purchases).billing.restore()).toEqual(expectedResult);
  });

  it("is cancelled when the user dismisses the sign-in prompt", async () => {
    const { billing } = createBilling([], { synchronizePurchases: async () => "cancelled" });

    expect(await billing.restore()).toEqual({ outcome: "cancelled" });
  });
});

it("calls a status listener on a store update until it unsubscribes", () => {
  const nativeListeners = new Set();
  const { billing } = createBilling([], {
    addListener(_eventName, listener) {
      nativeListeners.add(listener);
      return { remove: () => nativeListeners.delete(listener) };
    },
  });
  const listener = jest.fn();

  const unsubscribe = billing.addStatusListener(listener);
  for (const nativeListener of nativeListeners) nativeListener();
  unsubscribe();

  expect(listener).toHaveBeenCalledTimes(1);
  expect(nativeListeners.size).toBe(0);
});
