import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { buildEntitlement } from "../../../dev/buildEntitlement";
import { buildStudyTree } from "../../../dev/builders";
import { FakeKeyValueStorage } from "../../../dev/FakeKeyValueStorage";
import { relaunchApp, renderApp } from "../../../dev/testing/renderApp";
import { pressButton } from "../../../dev/testing/userActions";
import { DAY_MS } from "../../domain/entitlement/createTrialEntitlement";

const LOCKED_BANNER = "Trial ended – timing locked";
const UNVERIFIED_BANNER = "Subscription not confirmed – timing locked";
const ELEMENT_PARAMS = { studyId: "study", elementId: "study-operation-1-element-1" };
const OPERATIONS_ROUTE = {
  name: "Operations",
  params: { studyId: "study", operationId: "study-operation-1" },
};
const RESULTS_ROUTE = { name: "Results", params: { studyId: "study" } };
const READINGS_ROUTE = { name: "Readings", params: ELEMENT_PARAMS };
const CHART_ROUTE = { name: "Chart", params: ELEMENT_PARAMS };

function buildTimedStudy(session = {}, reading = {}) {
  return buildStudyTree({
    operations: [{ sessions: [session], elements: [{ readings: [reading] }] }],
  });
}

const UNTIMED_STUDY = buildStudyTree({ operations: [{ elements: [{}] }] });
const PAUSED_STUDY = buildTimedStudy({ state: "paused" });
const VIDEO_STUDY = buildTimedStudy(
  { mode: "video", videoLabel: "line3.mp4", videoDurationMs: 60_000 },
  { videoStartMs: 0, videoEndMs: 10_000 },
);

function renderFreshInstall() {
  return renderApp({
    configureServices: (services) =>
      Object.assign(services, { keyValueStorage: new FakeKeyValueStorage() }),
  });
}

function renderLockedApp(studyTree, route) {
  return renderApp({
    entitlement: buildEntitlement(61),
    studyTrees: [studyTree],
    routes: route && [route],
  });
}

async function returnToForeground({ clock, system }, elapsedMs = 0) {
  await act(async () => {
    system.setForeground(false);
    clock.shiftDate(elapsedMs);
    system.setForeground(true);
    await jest.advanceTimersByTimeAsync(1_000);
  });
}

function queryPaywall() {
  return screen.queryByRole("heading", { name: "Keep timing" });
}

describe("the trial", () => {
  it("acceptance check 1: a fresh install shows the empty state and 60 days left", async () => {
    await renderFreshInstall();

    expect(screen.getByText("No studies yet")).toBeOnTheScreen();
    expect(screen.getByText("Free trial: 60 days left")).toBeOnTheScreen();
  });

  it("counts from the first launch across relaunches", async () => {
    const services = await renderFreshInstall();

    services.clock.shiftDate(59 * DAY_MS);
    await relaunchApp(services);

    expect(screen.getByText("Free trial: 1 day left")).toBeOnTheScreen();
  });

  it("ends while the app is in the background", async () => {
    const services = await renderApp({ entitlement: buildEntitlement(59) });

    await returnToForeground(services, DAY_MS);

    expect(screen.getByText(LOCKED_BANNER)).toBeOnTheScreen();
  });

  it("acceptance check 9: after 61 days Live timer opens the Paywall, and PDF export still works", async () => {
    const { clock, reportFiles } = await renderApp({
      entitlement: buildEntitlement(0),
      studyTrees: [buildTimedStudy()],
      routes: [OPERATIONS_ROUTE],
    });
    clock.shiftDate(61 * DAY_MS);

    await pressButton("Live timer");
    expect(queryPaywall()).toBeOnTheScreen();

    await pressButton("Close");
    await pressButton("See results");
    await pressButton("Export");
    // The handler awaits timers, so an awaited press would never settle on fake timers.
    fireEvent.press(screen.getByRole("button", { name: "Create and share" }));
    await waitFor(() => expect(reportFiles.sharedFiles).toMatchObject([{ format: "pdf" }]));
  });

  it("does not interrupt a timer on screen when it ends", async () => {
    const services = await renderApp({
      entitlement: buildEntitlement(59),
      studyTrees: [UNTIMED_STUDY],
      routes: [OPERATIONS_ROUTE],
    });
    await pressButton("Live timer");

    await returnToForeground(services, 2 * DAY_MS);

    expect(screen.getByRole("button", { name: "Start" })).toBeEnabled();
  });
});

describe("when timing is locked", () => {
  it.each([
    ["Operations", "Live timer", UNTIMED_STUDY, OPERATIONS_ROUTE],
    ["Operations", "Video timer", UNTIMED_STUDY, OPERATIONS_ROUTE],
    ["Operations", /^Resume/, PAUSED_STUDY, OPERATIONS_ROUTE],
    ["the study list", /^Resume/, PAUSED_STUDY, undefined],
    ["Results", "Time it live", UNTIMED_STUDY, RESULTS_ROUTE],
    ["Results", "Time from a video", UNTIMED_STUDY, RESULTS_ROUTE],
    ["Readings", "Live timer", UNTIMED_STUDY, READINGS_ROUTE],
    ["Readings", "Video timer", UNTIMED_STUDY, READINGS_ROUTE],
    ["Readings", "Add a reading by hand", buildTimedStudy(), READINGS_ROUTE],
    ["Chart", "Live timer", UNTIMED_STUDY, CHART_ROUTE],
    ["Chart", "Video timer", UNTIMED_STUDY, CHART_ROUTE],
    ["Chart", "Add by hand", UNTIMED_STUDY, CHART_ROUTE],
  ])("in %s, %p opens the Paywall", async (_screenName, buttonName, studyTree, route) => {
    await renderLockedApp(studyTree, route);

    await pressButton(buttonName);

    expect(queryPaywall()).toBeOnTheScreen();
  });

  it("a purchase continues to the live timer that was requested", async () => {
    await renderLockedApp(UNTIMED_STUDY, OPERATIONS_ROUTE);
    await pressButton("Live timer");

    await pressButton("Subscribe");

    expect(screen.getByRole("button", { name: "Start" })).toBeOnTheScreen();
    expect(screen.getByText("You’re subscribed")).toBeOnTheScreen();
  });

  it("reopening a video session opens the Paywall, and a restore continues to that session", async () => {
    const { billing } = await renderLockedApp(VIDEO_STUDY, OPERATIONS_ROUTE);
    await pressButton(/^Sessions/);
    await pressButton(/^Reopen/);
    expect(queryPaywall()).toBeOnTheScreen();

    billing.status = { plan: "annual" };
    await pressButton("Restore purchases");

    expect(screen.getByText(/This session was timed from line3\.mp4/)).toBeOnTheScreen();
  });

  it("a late purchase opens no timer after the Paywall has closed", async () => {
    const { billing } = await renderLockedApp(UNTIMED_STUDY, OPERATIONS_ROUTE);
    await pressButton("Live timer");
    await pressButton("Close");

    await act(async () => billing.emitStatusChange({ plan: "annual" }));

    expect(screen.getByRole("heading", { name: "Operations" })).toBeOnTheScreen();
  });
});

describe("the store check", () => {
  function renderSubscribedApp() {
    return renderApp({
      entitlement: buildEntitlement(61),
      configureServices: ({ billing }) => Object.assign(billing, { status: { plan: "monthly" } }),
    });
  }

  it("finds an existing plan at launch, and hides the banner", async () => {
    await renderSubscribedApp();

    expect(screen.getByText("No studies yet")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "See plans" })).toBeNull();
  });

  it("locks timing when it returns an expired plan", async () => {
    const services = await renderSubscribedApp();

    services.billing.status = { plan: "monthly", expiresAt: "2027-01-11T00:00:00.000Z" };
    await returnToForeground(services, DAY_MS);

    expect(screen.getByText(LOCKED_BANNER)).toBeOnTheScreen();
  });

  it("locks timing when the store reports a refund", async () => {
    const { billing } = await renderSubscribedApp();

    await act(async () => billing.emitStatusChange({ plan: "none" }));

    expect(screen.getByText(LOCKED_BANNER)).toBeOnTheScreen();
  });

  it("can fail for 30 days before timing locks", async () => {
    const services = await renderSubscribedApp();
    services.billing.behavior = "unreachable";

    await returnToForeground(services, 30 * DAY_MS);
    expect(screen.queryByText(UNVERIFIED_BANNER)).toBeNull();
    await returnToForeground(services, 1);

    expect(screen.getByText(UNVERIFIED_BANNER)).toBeOnTheScreen();
  });

  it("reactivates an unverified plan when it succeeds again", async () => {
    const services = await renderSubscribedApp();
    services.billing.behavior = "unreachable";
    await returnToForeground(services, 31 * DAY_MS);

    services.billing.behavior = "available";
    await returnToForeground(services);

    expect(screen.queryByText(/timing locked/)).toBeNull();
  });
});
