import { act, fireEventAsync, screen } from "@testing-library/react-native";

import { buildEntitlement } from "../../../dev/buildEntitlement";
import { buildStudyTree } from "../../../dev/builders";
import { relaunchApp, renderApp } from "../../../dev/testing/renderApp";
import { pressButton } from "../../../dev/testing/userActions";

const STUDY_TREE = buildStudyTree({
  defaultRating: 110,
  operations: [{ elements: [{ readings: [10_000, 12_000] }] }],
});

async function pressTab(name) {
  await fireEventAsync.press(screen.getByRole("tab", { name }));
}

async function renderSettings(options = {}) {
  const services = await renderApp(options);
  await pressTab("Settings");
  return services;
}

function renderSubscribedSettings(status) {
  return renderSettings({ configureServices: ({ billing }) => Object.assign(billing, { status }) });
}

async function selectPortuguese() {
  await pressButton("Language, System");
  await pressButton("Português");
}

describe("display", () => {
  it("acceptance check 11: switching to Portuguese changes the labels and not the study data", async () => {
    const { keyValueStorage } = await renderSettings({ studyTrees: [STUDY_TREE] });
    const expectedEntries = {
      ...keyValueStorage.copyEntries(),
      preferences: expect.stringContaining('"language":"pt"'),
    };

    await selectPortuguese();

    expect(screen.getByRole("heading", { name: "Ajustes" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Restaurar compras" })).toBeOnTheScreen();
    await pressTab("Estudos");
    expect(screen.getByText("Teste grátis: restam 60 dias")).toBeOnTheScreen();
    expect(screen.getByText("min por par")).toBeOnTheScreen();
    expect(screen.getByText("Upper stitching")).toBeOnTheScreen();
    expect(keyValueStorage.copyEntries()).toEqual(expectedEntries);
  });

  it("keeps the language after a relaunch", async () => {
    const services = await renderSettings();
    await selectPortuguese();

    await relaunchApp(services);

    expect(screen.getByRole("tab", { name: "Ajustes" })).toBeOnTheScreen();
  });

  it("returns to the system's language", async () => {
    await renderSettings();
    await selectPortuguese();

    await pressButton("Idioma, Português");
    await pressButton("Sistema");

    expect(screen.getByRole("heading", { name: "Settings" })).toBeOnTheScreen();
  });

  it("applies the decimal format at once", async () => {
    await renderSettings({ studyTrees: [STUDY_TREE] });

    await fireEventAsync.press(screen.getByRole("radio", { name: "13,92" }));
    await pressTab("Studies");

    expect(screen.getByText("0,232")).toBeOnTheScreen();
  });

  it("shows results in the selected time display", async () => {
    await renderSettings({ studyTrees: [STUDY_TREE] });

    await fireEventAsync.press(screen.getByRole("radio", { name: "Centiminutes" }));
    await pressTab("Studies");
    await pressButton(/Upper stitching/);

    expect(screen.getByText("18.33")).toBeOnTheScreen();
  });
});

describe("subscription", () => {
  it.each([
    [18, "Free trial, 42 days left"],
    [59, "Free trial, 1 day left"],
    [60, "Trial ended"],
  ])("after %d days shows %p, which opens the Paywall", async (elapsedDayCount, rowName) => {
    await renderSettings({ entitlement: buildEntitlement(elapsedDayCount) });

    await pressButton(rowName);

    expect(screen.getByRole("heading", { name: "Keep timing" })).toBeOnTheScreen();
  });

  it("shows the plan and the date that it is paid until", async () => {
    await renderSubscribedSettings({ plan: "annual", expiresAt: "2028-01-10T12:00:00.000Z" });

    expect(screen.getByText("Annual plan")).toBeOnTheScreen();
    expect(screen.getByText(/^Paid until .*2028$/)).toBeOnTheScreen();
  });

  it("shows no date when the store gives none", async () => {
    await renderSubscribedSettings({ plan: "monthly" });

    expect(screen.getByText("Monthly plan")).toBeOnTheScreen();
    expect(screen.queryByText(/Paid until/)).toBeNull();
  });

  it("opens the store's subscription page", async () => {
    const { billing } = await renderSubscribedSettings({ plan: "monthly" });

    await pressButton("Manage subscription");

    expect(billing.managementOpenCount).toBe(1);
  });

  it("says so when the store's subscription page cannot be opened", async () => {
    const { billing } = await renderSubscribedSettings({ plan: "monthly" });

    billing.behavior = "unreachable";
    await pressButton("Manage subscription");

    expect(await screen.findByText(/Try again later/)).toBeOnTheScreen();
  });
});

describe("restore", () => {
  it("shows progress with Cancel, then the restored plan", async () => {
    const { billing } = await renderSettings({ entitlement: buildEntitlement(61) });
    Object.assign(billing, { status: { plan: "annual" }, delayMs: 3_000 });

    await pressButton("Restore purchases");
    expect(screen.getByText("Restoring…")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Cancel" })).toBeOnTheScreen();
    await act(() => jest.advanceTimersByTimeAsync(3_000));

    expect(screen.getByText("Your subscription is restored.")).toBeOnTheScreen();
    expect(screen.getByText("Annual plan")).toBeOnTheScreen();
  });

  it("keeps the cached plan when the store is unreachable", async () => {
    const { billing } = await renderSubscribedSettings({ plan: "annual" });

    billing.behavior = "unreachable";
    await pressButton("Restore purchases");

    expect(await screen.findByText(/Try again later/)).toBeOnTheScreen();
    expect(screen.getByText("Annual plan")).toBeOnTheScreen();
  });

  it("hides the pending notice when the store approves the payment", async () => {
    const { billing } = await renderSettings();
    billing.behavior = "pending";
    await pressButton("Restore purchases");
    expect(screen.getByText(/Your payment is pending/)).toBeOnTheScreen();

    await act(async () => billing.emitStatusChange({ plan: "annual" }));

    expect(screen.queryByText(/Your payment is pending/)).toBeNull();
  });
});

describe("about", () => {
  it.each([
    ["Privacy", /Deleting the app deletes all your studies/],
    ["Terms of use", /The plan renews automatically/],
    ["How times are calculated", /^Observed time$/],
  ])("opens %s", async (rowName, expectedText) => {
    await renderSettings();

    await pressButton(rowName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("shows the app's version", async () => {
    await renderSettings();

    expect(screen.getByText("Centimin 1.0.0")).toBeOnTheScreen();
  });
});
