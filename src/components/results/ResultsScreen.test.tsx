import { screen } from "@testing-library/react-native";

import { buildStudyTree, type OperationSpec } from "../../../dev/builders";
import { renderApp } from "../../../dev/testing/renderApp";
import { pressButton } from "../../../dev/testing/userActions";
import { DEFAULT_PREFERENCES } from "../../domain/preferences/preferencesSchema";

const OPERATION_X = { name: "X", elements: [{ name: "Cut", readings: [30_000] }] };
const OPERATION_Y = { name: "Y", elements: [{ name: "Sew", readings: [48_000] }] };

function renderResults(operations: OperationSpec[], options = {}) {
  return renderApp({
    studyTrees: [buildStudyTree({ defaultAllowance: 0, operations })],
    routes: [{ name: "Results", params: { studyId: "study" } }],
    ...options,
  });
}

function getButton(name: string | RegExp) {
  return screen.getByRole("button", { name });
}

describe("the summary", () => {
  it("acceptance check 6: marks Y as the bottleneck with 0.8 min, and X makes 120.0 per hour", async () => {
    await renderResults([OPERATION_X, OPERATION_Y]);

    expect(getButton("Bottleneck: Y")).toBeOnTheScreen();
    expect(screen.getByLabelText("0.800 min per pair")).toBeOnTheScreen();
    expect(getButton("X, 0.500 min per pair, 120.0 pairs per hour")).toBeOnTheScreen();
  });

  it("shows the line's output, standard time and balance", async () => {
    await renderResults([OPERATION_X, OPERATION_Y]);

    expect(screen.getByLabelText("Line output: 75.0 pairs per hour")).toBeOnTheScreen();
    expect(screen.getByLabelText("Standard time: 1.300 min per pair")).toBeOnTheScreen();
    expect(screen.getByLabelText("Balance: 81.3% 2 operations")).toBeOnTheScreen();
  });

  it("shows a single operation as the bottleneck, without line figures", async () => {
    await renderResults([OPERATION_X]);

    expect(getButton("Bottleneck: X")).toBeOnTheScreen();
    expect(screen.queryByText(/Line output|Balance/)).not.toBeOnTheScreen();
  });

  it("lists every tied operation", async () => {
    await renderResults([OPERATION_Y, OPERATION_X, { ...OPERATION_Y, name: "Z" }]);

    expect(getButton("Bottleneck · 2 tied: Y, Z")).toBeOnTheScreen();
  });

  it("says that its figures are partial when an operation is incomplete", async () => {
    await renderResults([OPERATION_X, { name: "Y" }]);

    expect(
      screen.getByText("1 operation is incomplete, so these figures are partial."),
    ).toBeOnTheScreen();
  });
});

describe("an operation's table", () => {
  it("shows partial totals and names the untimed element", async () => {
    await renderResults([{ elements: [{ readings: [30_000] }, { name: "Trim" }] }]);

    expect(screen.getByLabelText("Per pair: 0.500 min")).toBeOnTheScreen();
    expect(screen.getByText("Incomplete")).toBeOnTheScreen();
    expect(screen.getByText("No valid readings for: Trim.")).toBeOnTheScreen();
  });

  it.each([
    ["every reading is flagged", { readings: [{ flagged: true }] }],
    ["every element is excluded", { readings: [10_000], excluded: true }],
  ])("shows dashes when %s", async (_, element) => {
    await renderResults([{ elements: [element] }, {}]);

    expect(screen.getAllByLabelText("Output: — pairs per hour")).toHaveLength(2);
    expect(screen.queryByText(/NaN|Infinity/)).not.toBeOnTheScreen();
  });

  it("marks an excluded element and keeps its figures", async () => {
    await renderResults([
      { elements: [{ readings: [30_000] }, { name: "Deburr", readings: [9_000], excluded: true }] },
    ]);

    expect(getButton(/^Deburr, Excluded, .*Standard 9\.00 s$/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Per cycle: 30.00 s")).toBeOnTheScreen();
  });

  it("states the cycle size when a cycle is not one unit", async () => {
    await renderResults([{ elements: [{ readings: [30_000], frequencyN: 2 }] }]);

    expect(screen.getByText("1 cycle = 2 pairs")).toBeOnTheScreen();
  });

  it("follows the time display, but keeps the total per unit in minutes", async () => {
    await renderResults([OPERATION_X], {
      preferences: { ...DEFAULT_PREFERENCES, timeDisplay: "cmin", decimalSeparator: "," },
    });

    expect(getButton(/^Cut, .*Standard 50,00 cmin$/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Per pair: 0,500 min")).toBeOnTheScreen();
  });

  it("is not rendered far below the visible rows of 200 operations", async () => {
    await renderResults(
      Array.from({ length: 200 }, () => ({ elements: [{ readings: [30_000] }] })),
    );

    expect(getButton(/^Operation 1, Bottleneck, /)).toBeOnTheScreen();
    expect(screen.queryByRole("heading", { name: "Operation 200" })).not.toBeOnTheScreen();
  });
});

describe("with nothing timed", () => {
  it("leads to the operations when there is no element", async () => {
    await renderResults([]);

    await pressButton("Set up operations");

    expect(screen.queryByText("Nothing timed yet")).not.toBeOnTheScreen();
  });

  it("opens the live timer on the first operation that has elements", async () => {
    await renderResults([{ name: "Empty" }, { name: "Pack", elements: [{ name: "Close box" }] }]);

    await pressButton("Time it live");

    expect(screen.getByRole("heading", { name: "Pack" })).toBeOnTheScreen();
  });
});

it("warns that data may be missing when a stored page is damaged", async () => {
  await renderResults([OPERATION_X], {
    configureServices: ({ keyValueStorage }) => keyValueStorage.multiSet([["readings", "[{"]]),
  });

  expect(screen.getByText(/may be missing/)).toBeOnTheScreen();
});

it.each([
  [/^Cut, /, "Cut"],
  ["Edit study", "Edit study"],
  ["Chart", "Chart"],
  ["Export", "Export"],
  ["How times are calculated", "Standard time"],
])("opens a screen from the button %s", async (buttonName, expectedHeading) => {
  await renderResults([OPERATION_X]);

  await pressButton(buttonName);

  expect(screen.getByRole("heading", { name: expectedHeading })).toBeOnTheScreen();
});
