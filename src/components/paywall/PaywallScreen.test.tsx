import { act, fireEventAsync, screen } from "@testing-library/react-native";

import { buildEntitlement } from "../../../dev/buildEntitlement";
import { pressButtonTwice } from "../../../dev/testing/pressButtonTwice";
import { relaunchApp, renderApp } from "../../../dev/testing/renderApp";
import { pressButton } from "../../../dev/testing/userActions";

const LOCKED_BANNER = "Trial ended – timing locked";

function renderPaywall(billingFields = {}, entitlement = buildEntitlement(61)) {
  return renderApp({
    entitlement,
    routes: [{ name: "Paywall", params: {} }],
    configureServices: ({ billing }) => Object.assign(billing, billingFields),
  });
}

async function advanceTimers(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function startSlowPurchase(delayMs) {
  const services = await renderPaywall();
  services.billing.delayMs = delayMs;
  await pressButton("Subscribe");
  return services;
}

describe("prices", () => {
  it("shows the store's prices as the store formats them, with the annual saving", async () => {
    await renderPaywall({
      products: [
        { plan: "annual", displayPrice: "R$ 450,00", priceMicros: 450_000_000 },
        { plan: "monthly", displayPrice: "R$ 50,00", priceMicros: 50_000_000 },
      ],
    });

    expect(screen.getByRole("radio", { checked: true })).toHaveTextContent(
      "AnnualSave 25%R$ 450,00 / year",
    );
    expect(screen.getByRole("radio", { checked: false })).toHaveTextContent(
      "MonthlyR$ 50,00 / month",
    );
  });

  it("states the renewal price of the selected plan", async () => {
    await renderPaywall();

    await fireEventAsync.press(screen.getByRole("radio", { name: /Monthly/ }));

    expect(
      screen.getByText("Renews automatically at $9.99 a month until you cancel."),
    ).toBeOnTheScreen();
  });

  it("shows a spinner with Cancel, and no price, while the prices load", async () => {
    await renderPaywall({ delayMs: 5_000 });

    expect(screen.getByRole("button", { name: "Loading prices…" })).toBeBusy();
    expect(screen.getByRole("button", { name: "Cancel" })).toBeEnabled();
    expect(screen.queryByText(/\$/)).toBeNull();
  });

  it("shows prices that arrive after the timeout", async () => {
    await renderPaywall({ delayMs: 20_000 });
    await advanceTimers(15_000);
    expect(screen.getByRole("button", { name: "Try again" })).toBeOnTheScreen();

    await advanceTimers(5_000);

    expect(screen.getByRole("button", { name: "Subscribe" })).toBeEnabled();
    expect(screen.queryByText(/taking too long/)).toBeNull();
  });

  it("loads the prices on a retry after the store was unreachable", async () => {
    const { billing } = await renderPaywall({ behavior: "unreachable" });
    expect(await screen.findByText(/Try again later/)).toBeOnTheScreen();

    billing.behavior = "available";
    await pressButton("Try again");

    expect(screen.getAllByRole("radio")).toHaveLength(2);
  });

  it("says that a plan bought during the trial is billed at once", async () => {
    await renderPaywall({}, buildEntitlement(18));

    expect(
      screen.getByText(
        "42 days left in your free trial. A plan is billed from the day you subscribe.",
      ),
    ).toBeOnTheScreen();
  });
});

describe("a purchase", () => {
  it("buys the selected plan and removes the lock", async () => {
    await renderPaywall();

    await fireEventAsync.press(screen.getByRole("radio", { name: /Monthly/ }));
    await pressButton("Subscribe");
    expect(screen.getByText(/^Your monthly plan includes/)).toBeOnTheScreen();
    await pressButton("Done");

    expect(screen.getByText("No studies yet")).toBeOnTheScreen();
    expect(screen.queryByText(LOCKED_BANNER)).toBeNull();
  });

  it("sends one request for a double tap", async () => {
    const { billing } = await renderPaywall();
    const purchaseSpy = jest.spyOn(billing, "purchase");

    await pressButtonTwice("Subscribe");

    expect(purchaseSpy).toHaveBeenCalledTimes(1);
  });

  it("stays active after a relaunch without a network", async () => {
    const services = await renderPaywall();
    await pressButton("Subscribe");

    services.billing.behavior = "unreachable";
    await relaunchApp(services);
    await advanceTimers(1_000);

    expect(screen.getByText("No studies yet")).toBeOnTheScreen();
    expect(screen.queryByText(LOCKED_BANNER)).toBeNull();
  });

  it("changes nothing when the store refuses", async () => {
    const { keyValueStorage } = await renderPaywall({ behavior: "refused" });
    const expectedEntries = keyValueStorage.copyEntries();

    await pressButton("Subscribe");

    expect(screen.getByRole("button", { name: "Subscribe" })).toBeEnabled();
    expect(keyValueStorage.copyEntries()).toEqual(expectedEntries);
  });

  it("says to try again later, and keeps the entitlement, when the store is unreachable", async () => {
    const { billing, keyValueStorage } = await renderPaywall();
    const expectedEntries = keyValueStorage.copyEntries();

    billing.behavior = "unreachable";
    await pressButton("Subscribe");

    expect(
      await screen.findByText("The store is not available. Try again later."),
    ).toBeOnTheScreen();
    expect(keyValueStorage.copyEntries()).toEqual(expectedEntries);
  });

  it("grants nothing and blocks a second purchase while the payment is pending", async () => {
    await renderPaywall({ behavior: "pending" });

    await pressButton("Subscribe");

    expect(screen.getByText(/Your payment is pending/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Subscribe" })).toBeDisabled();
  });

  it("unlocks when the store approves a pending payment", async () => {
    const { billing } = await renderPaywall({ behavior: "pending" });
    await pressButton("Subscribe");

    await act(async () => billing.emitStatusChange({ plan: "annual" }));

    expect(screen.getByRole("heading", { name: "You’re subscribed" })).toBeOnTheScreen();
  });
});

describe("a slow purchase", () => {
  it("times out at 15 s and not before", async () => {
    await startSlowPurchase(60_000);

    await advanceTimers(14_999);
    expect(screen.getByRole("button", { name: "Waiting for the store…" })).toBeBusy();
    await advanceTimers(1);

    expect(screen.getByText(/The store is taking too long/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Subscribe" })).toBeEnabled();
  });

  it("unlocks when it completes after the timeout", async () => {
    await startSlowPurchase(20_000);
    await advanceTimers(15_000);

    await advanceTimers(5_000);

    expect(screen.getByRole("heading", { name: "You’re subscribed" })).toBeOnTheScreen();
  });

  it("clears the timeout notice when the user then dismisses the store's sheet", async () => {
    const { billing } = await startSlowPurchase(20_000);
    await advanceTimers(15_000);

    billing.behavior = "refused";
    await advanceTimers(5_000);

    expect(screen.queryByText(/taking too long/)).toBeNull();
  });

  it("stops waiting on Cancel, with no timeout notice later", async () => {
    await startSlowPurchase(60_000);

    await pressButton("Cancel");
    await advanceTimers(15_000);

    expect(screen.getByRole("button", { name: "Subscribe" })).toBeEnabled();
    expect(screen.queryByText(/taking too long/)).toBeNull();
  });

  it("unlocks when it completes after Cancel and after the Paywall has closed", async () => {
    await startSlowPurchase(10_000);
    await pressButton("Cancel");
    await pressButton("Close");
    expect(screen.getByText(LOCKED_BANNER)).toBeOnTheScreen();

    await advanceTimers(10_000);

    expect(screen.queryByText(LOCKED_BANNER)).toBeNull();
  });
});

describe("a restore", () => {
  it("shows its progress in place of the pressed button, where Cancel would take a double tap", async () => {
    const { billing } = await renderPaywall();
    billing.delayMs = 5_000;

    await pressButton("Restore purchases");

    const [, firstButton, secondButton] = screen.getAllByRole("button");
    expect(firstButton).toHaveAccessibleName("Cancel");
    expect(secondButton).toHaveAccessibleName("Restoring…");
  });

  it("unlocks when the store account has a plan", async () => {
    const { billing } = await renderPaywall();

    billing.status = { plan: "annual" };
    await pressButton("Restore purchases");

    expect(screen.getByText(/^Your annual plan includes/)).toBeOnTheScreen();
  });

  it.each([
    ["no plan", { plan: "none" }],
    ["an expired plan", { plan: "monthly", expiresAt: "2027-01-01T00:00:00.000Z" }],
  ])("finds nothing when the store account has %s", async (_description, status) => {
    await renderPaywall({ status });

    await pressButton("Restore purchases");

    expect(screen.getByText(/Nothing to restore/)).toBeOnTheScreen();
  });
});

it("keeps a purchase when a slower launch check then reports no plan", async () => {
  const { billing } = await renderApp({
    entitlement: buildEntitlement(61),
    configureServices: (services) => Object.assign(services.billing, { delayMs: 10_000 }),
  });
  billing.delayMs = 0;
  await pressButton("See plans");
  await pressButton("Subscribe");

  await advanceTimers(10_000);

  expect(screen.getByRole("heading", { name: "You’re subscribed" })).toBeOnTheScreen();
});

it.each(["Terms of use", "Privacy"])("links to %s", async (name) => {
  await renderPaywall();

  await fireEventAsync.press(screen.getByRole("link", { name }));

  expect(screen.getByRole("heading", { name })).toBeOnTheScreen();
});
