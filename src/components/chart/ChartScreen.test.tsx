import { fireEventAsync, screen } from "@testing-library/react-native";

import { buildStudyTree } from "../../../dev/builders";
import { renderApp } from "../../../dev/testing/renderApp";
import { renderElementScreen } from "../../../dev/testing/renderElementScreen";
import { pressButton } from "../../../dev/testing/userActions";
import { DEFAULT_PREFERENCES } from "../../domain/preferences/preferencesSchema";

const getChart = () => screen.getByRole("img", { name: /^Scatter chart/ });

async function layOutChart() {
  await fireEventAsync(getChart(), "layout", { nativeEvent: { layout: { width: 320 } } });
}

async function renderChart(readings, options) {
  await renderElementScreen("Chart", readings, options);
  await layOutChart();
}

function renderStudyChart(operations) {
  return renderApp({
    studyTrees: [buildStudyTree({ operations })],
    routes: [{ name: "Chart", params: { studyId: "study" } }],
  });
}

/** Returns the center of each marker in a series' path. */
function listMarkers(testID) {
  const matches = screen.getByTestId(testID).props.d.matchAll(/M([\d.]+) ([\d.]+)/g);
  return [...matches].map(([, x, y]) => ({ x: Number(x), y: Number(y) }));
}

async function tapChart({ x, y }) {
  await fireEventAsync(getChart(), "responderRelease", {
    nativeEvent: { locationX: x, locationY: y },
  });
}

it("acceptance check 8: a flagged reading leaves the mean and is drawn as a cross", async () => {
  await renderChart([10_000, 30_000, 12_000]);
  await pressButton("Review readings");

  await fireEventAsync.press(screen.getByRole("checkbox", { name: "Flag reading 2 as abnormal" }));
  await pressButton("Back");

  expect(screen.getByLabelText("Mean: 11.00 s")).toBeOnTheScreen();
  expect(listMarkers("valid-readings")).toHaveLength(2);
  expect(screen.getByTestId("flagged-readings").props.d).toMatch(
    /^M[\d. ]+m-5 -5l10 10m0 -10l-10 10$/,
  );
});

it("describes the chart to a screen reader", async () => {
  await renderChart([10_000, { durationMs: 30_000, flagged: true }, 12_000]);

  expect(getChart()).toHaveAccessibleName(
    "Scatter chart of Trim thread: 3 readings, 1 abnormal. Shortest 10.00 s, longest 30.00 s, mean 11.00 s.",
  );
});

describe("selecting a point", () => {
  it("shows the reading nearest to a tap", async () => {
    await renderChart([10_000, 30_000, 12_000]);
    const { x, y } = listMarkers("valid-readings")[1];

    await tapChart({ x: x + 15, y: y + 15 });

    expect(screen.getByLabelText("Reading 2, 30.00 s, Cycle 2")).toBeOnTheScreen();
  });

  it("flags the selected reading and keeps it selected", async () => {
    await renderChart([10_000, 30_000, 12_000]);
    await tapChart(listMarkers("valid-readings")[1]);

    await fireEventAsync.press(screen.getByRole("checkbox"));

    expect(screen.getByLabelText("Reading 2, 30.00 s, Cycle 2, Abnormal")).toBeOnTheScreen();
    expect(screen.getByLabelText("Mean: 11.00 s")).toBeOnTheScreen();
  });

  it("clears the selection on a tap away from every point", async () => {
    await renderChart([10_000]);
    await tapChart(listMarkers("valid-readings")[0]);

    await tapChart({ x: 0, y: 0 });

    expect(screen.getByText("Tap a point to see or flag it.")).toBeOnTheScreen();
  });

  it.each([
    [["Next reading"], 1],
    [["Previous reading"], 3],
    [["Next reading", "Next reading", "Previous reading"], 1],
    [["Previous reading", "Next reading"], 1],
    [["Next reading", "Previous reading"], 3],
  ])("steps with %j to reading %d", async (buttonNames, expectedNumber) => {
    await renderChart([10_000, 30_000, 12_000]);

    for (const name of buttonNames) await pressButton(name);

    expect(screen.getByRole("checkbox")).toHaveAccessibleName(
      `Flag reading ${expectedNumber} as abnormal`,
    );
  });
});

describe("statistics", () => {
  it("shows no deviation for one reading", async () => {
    await renderChart([10_000]);

    expect(screen.getByLabelText("Std. deviation: — s")).toBeOnTheScreen();
  });

  it("shows a deviation of zero for identical readings", async () => {
    await renderChart(Array(7).fill(12_100));

    expect(screen.getByLabelText("Std. deviation: 0.00 s")).toBeOnTheScreen();
  });

  it("shows no mean when every reading is flagged", async () => {
    await renderChart([{ flagged: true }, { flagged: true }]);

    expect(screen.getByLabelText("Mean: — s")).toBeOnTheScreen();
    expect(listMarkers("flagged-readings")).toHaveLength(2);
  });

  it("follows the time display and the decimal format", async () => {
    await renderChart([10_000, 12_000], {
      preferences: { ...DEFAULT_PREFERENCES, timeDisplay: "cmin", decimalSeparator: "," },
    });

    expect(screen.getByLabelText("Mean: 18,33 cmin")).toBeOnTheScreen();
  });

  it("draws 2,000 readings as one path", async () => {
    await renderChart(Array(2_000).fill(5_000));

    expect(listMarkers("valid-readings")).toHaveLength(2_000);
  });
});

describe("choosing the element", () => {
  const operations = [
    { name: "Skive edges", elements: [{ name: "Feed" }, { name: "Skive", readings: [4_000] }] },
    { name: "Set eyelets", elements: [{ name: "Punch", readings: [8_000] }] },
  ];

  it("starts on the first element with readings", async () => {
    await renderStudyChart(operations);

    expect(getChart()).toHaveAccessibleName(/^Scatter chart of Skive:/);
  });

  it("offers the timers for an element without readings", async () => {
    await renderStudyChart(operations);

    await pressButton("Feed");

    expect(screen.getByRole("heading", { name: "No readings yet" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Video timer" })).toBeOnTheScreen();
  });

  it("switches to an element of another operation", async () => {
    await renderStudyChart(operations);

    await pressButton("Choose an operation");
    await pressButton("Set eyelets");

    expect(screen.getByLabelText("Mean: 8.00 s")).toBeOnTheScreen();
  });

  it("says what to do in a study without elements", async () => {
    await renderStudyChart([]);

    expect(screen.getByRole("button", { name: "Go to operations" })).toBeOnTheScreen();
  });
});
