import { act, fireEvent, fireEventAsync, screen } from "@testing-library/react-native";

import { buildStudyTree } from "../../../dev/builders";
import {
  advanceTimers,
  buildLiveTimerRoutes,
  leaveTimer,
  renderLiveTimer,
  startLiveTimer,
  timeElements,
  touchButton,
} from "../../../dev/testing/liveTimerActions";
import { readStoredRecords } from "../../../dev/testing/readStoredRecords";
import { renderApp } from "../../../dev/testing/renderApp";
import { fillField, pressButton } from "../../../dev/testing/userActions";

const RESTORED_OPERATION = {
  sessions: [{ id: "session", state: "paused" }],
  elements: [{ name: "A", readings: Array(20).fill(1_000) }],
};

function queryTimer() {
  return screen.queryByText("Live timer");
}

it("keeps its operation when a second Resume is pressed during the transition", async () => {
  const studyTrees = ["Skive", "Stitch"].map((name) =>
    buildStudyTree({
      id: name,
      operations: [{ name, sessions: [{ state: "paused" }], elements: [{ readings: [1_000] }] }],
    }),
  );
  await renderApp({ studyTrees });
  const secondButton = screen.getByRole("button", { name: "Resume, Stitch" });
  await pressButton("Resume, Skive");
  await fireEventAsync.press(secondButton);

  expect(screen.getByRole("heading", { name: "Skive" })).toBeOnTheScreen();
});

describe("Finish", () => {
  it("keeps the finished reading and says that the unfinished element was not counted", async () => {
    const services = await startLiveTimer(5_000);
    services.clock.advanceTime(3_000);
    await pressButton("Finish");

    expect(await readStoredRecords(services, "readings")).toMatchObject([{ durationMs: 5_000 }]);
    expect(
      screen.getByText("1 reading saved. “B” was unfinished and was not counted."),
    ).toBeOnTheScreen();
  });

  it("finishes the session and replaces the timer with Results", async () => {
    const services = await startLiveTimer(5_000, 1_000);
    await pressButton("Finish");

    expect(await readStoredRecords(services, "sessions")).toMatchObject([
      { state: "finished", endedAt: "2027-01-10T08:15:06.000Z" },
    ]);
    expect(queryTimer()).toBeNull();
    expect(screen.getByRole("button", { name: "Export" })).toBeOnTheScreen();
  });

  it.each([
    ["Results", []],
    ["Readings", [{ name: "Readings", params: { studyId: "study", elementId: "A" } }]],
  ])("pushes no second Results for a timer opened from %s", async (_routeName, detailRoutes) => {
    const resultsRoute = { name: "Results", params: { studyId: "study" } };
    await renderApp({
      studyTrees: [buildStudyTree({ operations: [{ id: "operation", elements: [{ id: "A" }] }] })],
      routes: [resultsRoute, ...detailRoutes, ...buildLiveTimerRoutes()],
    });
    await touchButton("Start");
    await pressButton("Finish");
    await pressButton("Back");

    expect(screen.getByRole("tab", { name: "Studies" })).toBeOnTheScreen();
  });

  it("says saved only after a 500 ms write ends", async () => {
    const services = await startLiveTimer();
    services.keyValueStorage.writeDelayMs = 500;
    await timeElements(services, 5_000);
    await pressButton("Finish");

    await advanceTimers(499);
    expect(screen.queryByText(/saved/i)).toBeNull();

    await advanceTimers(501);
    expect(screen.getByText("1 reading saved.")).toBeOnTheScreen();
    expect(await readStoredRecords(services, "sessions")).toMatchObject([{ state: "finished" }]);
  });

  it("does not say saved when the write fails", async () => {
    const services = await startLiveTimer();
    services.keyValueStorage.isDiskFull = true;
    await timeElements(services, 5_000);
    await pressButton("Finish");

    expect(screen.queryByText(/reading saved/)).toBeNull();
    expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
  });

  it("keeps no session without readings", async () => {
    const services = await startLiveTimer(5_000);
    await pressButton("Undo");
    await pressButton("Finish");

    expect(await readStoredRecords(services, "sessions")).toEqual([]);
    expect(screen.getByText(/^No readings were taken/)).toBeOnTheScreen();
  });
});

describe("leaving", () => {
  it("asks nothing before timing starts", async () => {
    await renderLiveTimer();
    await pressButton("Close");

    expect(queryTimer()).toBeNull();
  });

  it("finishes the session on Save readings", async () => {
    const services = await startLiveTimer(1_000, 2_000);
    await leaveTimer("Save readings");

    expect(await readStoredRecords(services, "sessions")).toMatchObject([{ state: "finished" }]);
    expect(screen.getByText("2 readings saved.")).toBeOnTheScreen();
  });

  it("deletes a new session and its readings on Discard", async () => {
    const services = await startLiveTimer(1_000, 2_000);
    await leaveTimer("Discard 2 readings");

    expect([
      ...(await readStoredRecords(services, "sessions")),
      ...(await readStoredRecords(services, "readings")),
    ]).toEqual([]);
    expect(queryTimer()).toBeNull();
  });

  it("reverts only what changed in a resumed session on Discard", async () => {
    const services = await renderLiveTimer(RESTORED_OPERATION, "session");
    const storedRecords = [
      await readStoredRecords(services, "sessions"),
      await readStoredRecords(services, "readings"),
    ];
    await pressButton("Flag last reading as abnormal");
    await touchButton("Resume");
    await timeElements(services, 2_000, 3_000);
    await leaveTimer("Discard 3 changes");

    expect([
      await readStoredRecords(services, "sessions"),
      await readStoredRecords(services, "readings"),
    ]).toEqual(storedRecords);
    expect(await readStoredRecords(services, "readings")).toHaveLength(20);
  });

  it("keeps the clock running behind the prompt", async () => {
    const services = await startLiveTimer(1_000);
    await pressButton("Close");
    services.clock.advanceTime(4_000);
    await pressButton("Keep timing");
    await timeElements(services, 1_000);

    expect((await readStoredRecords(services, "readings"))[1].durationMs).toBe(5_000);
  });
});

describe("adding an element", () => {
  it("makes an operation without elements ready to time", async () => {
    const services = await renderLiveTimer({ elements: [] });
    await pressButton("Add element");
    await fillField("Element name", "Pick up");
    await pressButton("Add and enter next");
    await fillField("Element name", " Stitch ");
    await pressButton("Add");
    await touchButton("Start");
    await timeElements(services, 1_000);

    expect(screen.getByRole("button", { name: "End Stitch, cycle 1" })).toBeOnTheScreen();
  });

  it("times a periodic element at once, then returns to the element that was due", async () => {
    const services = await startLiveTimer(1_000);
    await pressButton("Add element");
    await fillField("Element name", "Change bobbin");
    await fillField("Frequency", "25");
    await pressButton("Add and time it now");
    expect(screen.getByRole("button", { name: "End Change bobbin, cycle 1" })).toBeOnTheScreen();

    await timeElements(services, 9_000);

    expect(screen.getByRole("button", { name: "End B, cycle 1" })).toBeOnTheScreen();
  });

  it("adds one element on a double press", async () => {
    const services = await renderLiveTimer();
    await pressButton("Add element");
    await fillField("Element name", "C");
    const addButton = screen.getByRole("button", { name: "Add" });
    await act(async () => {
      fireEvent.press(addButton);
      fireEvent.press(addButton);
    });

    expect(await readStoredRecords(services, "elements")).toHaveLength(3);
  });

  it("names the frequency's range and keeps what was typed", async () => {
    await renderLiveTimer();
    await pressButton("Add element");
    await fillField("Element name", "Change bobbin");
    await fillField("Frequency", "0");
    await pressButton("Add");

    expect(screen.getByText("Enter a whole number from 1 to 10000.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Element name")).toHaveDisplayValue("Change bobbin");
  });

  it("names the limit of 100 elements", async () => {
    await renderLiveTimer({ elements: Array(100).fill({}) });
    await fireEventAsync.press(screen.getByLabelText("Add element"));

    expect(screen.getByText("An operation can have up to 100 elements.")).toBeOnTheScreen();
  });
});

describe("periodic switch", () => {
  async function enablePeriodicSwitch() {
    const services = await renderLiveTimer({
      elements: [{ name: "A" }, { name: "P", frequencyN: 25 }],
    });
    await fireEventAsync.press(screen.getByRole("switch", { name: "Pass over periodic elements" }));
    return services;
  }

  it("omits periodic elements from the sequence", async () => {
    const services = await enablePeriodicSwitch();
    await touchButton("Start");
    await timeElements(services, 1_000);

    expect(screen.getByRole("button", { name: "End A, cycle 2" })).toBeOnTheScreen();
  });

  it("is stored with the operation", async () => {
    const services = await enablePeriodicSwitch();

    expect(await readStoredRecords(services, "operations")).toMatchObject([
      { skipsPeriodicElements: true },
    ]);
  });

  it("is absent when no element is periodic", async () => {
    await renderLiveTimer();

    expect(screen.queryByRole("switch")).toBeNull();
  });
});

describe("the tap area", () => {
  function buildTouchEvent(pageX) {
    const measure = (callback) => callback(0, 0, 100, 100, 0, 0);
    return {
      persist() {},
      currentTarget: { measure },
      nativeEvent: { pageX, pageY: 50, timestamp: 0 },
    };
  }

  it("records once when a touch leaves, re-enters and ends", async () => {
    const services = await startLiveTimer();
    const { props } = screen.getByRole("button", { name: "End A, cycle 1" });
    const touchEvents = [
      ["onResponderGrant", 50],
      ["onResponderMove", 900],
      ["onResponderMove", 50],
      ["onResponderRelease", 50],
    ];

    for (const [handlerName, pageX] of touchEvents) {
      services.clock.advanceTime(1_000);
      await act(async () => props[handlerName](buildTouchEvent(pageX)));
    }

    expect(await readStoredRecords(services, "readings")).toMatchObject([{ durationMs: 1_000 }]);
  });
});
