import { act, screen } from "@testing-library/react-native";

import { buildEntitlement } from "../../../dev/buildEntitlement";
import { buildStudyTree } from "../../../dev/builders";
import {
  buildLiveTimerRoutes,
  startLiveTimer,
  timeElements,
  touchButton,
} from "../../../dev/testing/liveTimerActions";
import { readStoredRecords } from "../../../dev/testing/readStoredRecords";
import { relaunchApp, renderApp } from "../../../dev/testing/renderApp";
import { pressButton } from "../../../dev/testing/userActions";

const DAMAGED_DATA_MESSAGE =
  "Some saved data could not be read. Studies or readings may be missing.";
const WRITE_FAILURE_MESSAGE = "Changes not saved. Keep the app open and free up space.";
const TRUNCATED_PAGE = '[{"id":"lost","sessionId":"study-op';

function renderWithFault(injectFault, routes = []) {
  const operations = [{ id: "operation", elements: [{ name: "A", readings: [10_000] }] }];
  return renderApp({
    studyTrees: [buildStudyTree({ operations })],
    entitlement: buildEntitlement(18),
    routes,
    configureServices: ({ keyValueStorage }) => injectFault(keyValueStorage),
  });
}

describe("launch", () => {
  it("shows the loading state, and no empty list, until the read ends", async () => {
    let releaseReads = () => {};
    const readGate = new Promise((resolve) => {
      releaseReads = resolve;
    });
    await renderWithFault((storage) => {
      const getItem = storage.getItem.bind(storage);
      storage.getItem = (key) => readGate.then(() => getItem(key));
    });
    expect(screen.getByText("Opening your studies…")).toBeOnTheScreen();
    expect(screen.queryByText("No studies yet")).toBeNull();

    await act(async () => releaseReads());

    expect(await screen.findByText("Upper stitching")).toBeOnTheScreen();
  });

  it("reports unreadable storage, and not a fresh install", async () => {
    const { keyValueStorage } = await renderWithFault((storage) => {
      storage.isUnreadable = true;
    });

    await pressButton("Try again");

    expect(
      await screen.findByRole("heading", { name: "Your studies could not be opened" }),
    ).toBeOnTheScreen();
    expect(screen.queryByText("No studies yet")).toBeNull();
    expect(keyValueStorage.writtenKeyLists).toEqual([]);
  });

  it("opens the studies with the original trial when a retry succeeds", async () => {
    const { keyValueStorage } = await renderWithFault((storage) => {
      storage.isUnreadable = true;
    });
    keyValueStorage.isUnreadable = false;

    await pressButton("Try again");

    expect(await screen.findByText("Upper stitching")).toBeOnTheScreen();
    expect(screen.getByText(/42 days left/)).toBeOnTheScreen();
  });

  it("asks for an update, and writes nothing, when the format is newer", async () => {
    const { keyValueStorage } = await renderWithFault((storage) =>
      storage.entries.set("formatVersion", "2"),
    );

    expect(screen.getByRole("heading", { name: "Update Centimin" })).toBeOnTheScreen();
    expect(keyValueStorage.writtenKeyLists).toEqual([]);
  });
});

describe("a truncated readings page", () => {
  function renderWithTruncatedPage(routes) {
    return renderWithFault((storage) => storage.entries.set("readings", TRUNCATED_PAGE), routes);
  }

  it.each(["Tabs", "Results", "Export"])("is reported on %s", async (name) => {
    await renderWithTruncatedPage([{ name, params: { studyId: "study" } }]);

    expect(await screen.findByText(DAMAGED_DATA_MESSAGE)).toBeOnTheScreen();
  });

  it("is still stored and reported after a reading is recorded", async () => {
    const services = await renderWithTruncatedPage(buildLiveTimerRoutes());
    await touchButton("Start");
    await timeElements(services, 4_000);

    await relaunchApp(services);

    const { entries } = services.keyValueStorage;
    expect(entries.get("readings")).toBe(TRUNCATED_PAGE);
    expect(JSON.parse(entries.get("readings:1"))).toMatchObject([{ durationMs: 4_000 }]);
    expect(screen.getByText(DAMAGED_DATA_MESSAGE)).toBeOnTheScreen();
  });

  it("stays stored when the user keeps it", async () => {
    const { keyValueStorage } = await renderWithTruncatedPage();

    await pressButton("Details");
    await pressButton("Keep it");

    expect(keyValueStorage.entries.get("readings")).toBe(TRUNCATED_PAGE);
    expect(screen.getByText(DAMAGED_DATA_MESSAGE)).toBeOnTheScreen();
  });

  it("is overwritten when the user confirms the discard", async () => {
    const { keyValueStorage } = await renderWithTruncatedPage();

    await pressButton("Details");
    await pressButton("Discard damaged data");

    expect(await screen.findByText("Damaged data discarded")).toBeOnTheScreen();
    expect(screen.queryByText(DAMAGED_DATA_MESSAGE)).toBeNull();
    expect(screen.getByText("Upper stitching")).toBeOnTheScreen();
    expect(keyValueStorage.entries.get("readings")).toBe("[]");
  });
});

async function timeOnFullDisk() {
  const services = await startLiveTimer(3_000);
  services.keyValueStorage.isDiskFull = true;
  await timeElements(services, 4_000);
  return services;
}

describe("a full disk", () => {
  it("keeps the banner, and says so, when a retry fails", async () => {
    await timeOnFullDisk();

    await pressButton("Retry");

    expect(
      await screen.findByText("Still not saved. The phone’s storage may be full."),
    ).toBeOnTheScreen();
    expect(screen.getByText(WRITE_FAILURE_MESSAGE)).toBeOnTheScreen();
  });

  it("stores the readings taken meanwhile when a retry succeeds", async () => {
    const services = await timeOnFullDisk();
    await timeElements(services, 5_000);
    services.keyValueStorage.isDiskFull = false;

    await pressButton("Retry");

    expect(await screen.findByText("All changes saved")).toBeOnTheScreen();
    expect(screen.queryByText(WRITE_FAILURE_MESSAGE)).toBeNull();
    expect(
      (await readStoredRecords(services, "readings")).map(({ durationMs }) => durationMs),
    ).toEqual([3_000, 4_000, 5_000]);
  });
});

describe("a render error", () => {
  beforeEach(() => jest.spyOn(console, "error").mockImplementation(() => {}));
  afterEach(() => jest.mocked(console.error).mockRestore());

  /** Pausing remounts the running clock, which reads the monotonic time as it renders. */
  async function crashLiveTimer({ clock }) {
    const getMonotonicMs = jest.spyOn(clock, "getMonotonicMs").mockImplementation(() => {
      throw new Error("Injected render error");
    });
    await touchButton("Pause");
    getMonotonicMs.mockRestore();
  }

  it("offers Restart, which returns to the app with every stored reading", async () => {
    const services = await startLiveTimer(3_000, 4_000);
    await crashLiveTimer(services);
    expect(screen.getByRole("heading", { name: "Something went wrong" })).toBeOnTheScreen();

    await pressButton("Restart");

    expect(screen.queryByText("Something went wrong")).toBeNull();
    expect(
      (await readStoredRecords(services, "readings")).map(({ durationMs }) => durationMs),
    ).toEqual([3_000, 4_000]);
  });

  it("keeps an unwritten reading across Restart", async () => {
    const services = await timeOnFullDisk();
    await crashLiveTimer(services);
    expect(screen.getByText(/Your latest changes are not saved yet/)).toBeOnTheScreen();

    await pressButton("Restart");
    services.keyValueStorage.isDiskFull = false;
    await pressButton("Retry");

    expect(
      (await readStoredRecords(services, "readings")).map(({ durationMs }) => durationMs),
    ).toEqual([3_000, 4_000]);
  });
});
