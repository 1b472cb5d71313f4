import { act, fireEventAsync, screen } from "@testing-library/react-native";
import { TextInput } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { buildEntitlement } from "../../../dev/buildEntitlement";
import { buildStudyTree } from "../../../dev/builders";
import {
  listButtonLabels,
  performAccessibilityAction,
} from "../../../dev/testing/accessibilityActions";
import { advanceTimers, touchButton } from "../../../dev/testing/liveTimerActions";
import { readStoredRecords } from "../../../dev/testing/readStoredRecords";
import { relaunchApp, renderApp } from "../../../dev/testing/renderApp";
import { fillField, pressButton } from "../../../dev/testing/userActions";

const ROUTES = [{ name: "Operations", params: { studyId: "study" } }];
const STITCH = {
  name: "Stitch",
  elements: [
    { id: "align", name: "Align", readings: [4_000, 5_000] },
    { id: "sew", name: "Sew", frequencyN: 25, rating: 110, allowance: 0, readings: [9_000] },
    { id: "trim", name: "Trim" },
  ],
};
const PACK = { name: "Pack", elements: [{ name: "Fold" }] };

function renderOperations(operations = [STITCH, PACK], options = {}) {
  return renderApp({ studyTrees: [buildStudyTree({ operations })], routes: ROUTES, ...options });
}

function listNames(pattern) {
  return listButtonLabels(pattern).map((label) => label.split(", ")[0]);
}

const listElementNames = () => listNames(/^\d+\. /);
const listOperationNames = () => listNames(/, \d+ elements?/);

function getLastFocusedLabel() {
  return TextInput.prototype.focus.mock.contexts.at(-1)?.props["aria-label"];
}

async function submitField(label, text) {
  await fillField(label, text);
  await fireEventAsync(screen.getByLabelText(label), "submitEditing");
}

async function dragElement(elementId, distanceY, finalState = State.END) {
  for (const row of screen.getAllByTestId(/^element-row-/)) {
    await fireEventAsync(row, "layout", { nativeEvent: { layout: { height: 60 } } });
  }
  await act(async () =>
    fireGestureHandler(getByGestureTestId(`drag-${elementId}`), [
      { state: State.BEGAN, absoluteY: 300 },
      { state: State.ACTIVE, absoluteY: 300 },
      { state: State.ACTIVE, absoluteY: 300 + distanceY },
      { state: finalState, absoluteY: 300 + distanceY },
    ]),
  );
}

it("takes a fresh install to a running timer with three elements in at most six taps", async () => {
  await renderApp();
  await pressButton("New study");
  expect(screen.getByLabelText("Title")).toHaveProp("autoFocus", true);
  await fillField("Title", "Upper stitching");
  await pressButton("Save and add operations");
  await pressButton("Add operation");
  await advanceTimers(200);
  expect(getLastFocusedLabel()).toBe("Operation name");
  await submitField("Operation name", "Stitch vamp");
  await fireEventAsync(screen.getByLabelText("Add element"), "focus");
  for (const name of ["Align", "Sew", "Trim"]) await submitField("Add element", name);
  await pressButton("Live timer");
  await touchButton("Start");

  expect(screen.getByText("Element 1 of 3")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /^End Align/ })).toBeOnTheScreen();
});

describe("operations", () => {
  it("expands one at a time", async () => {
    await renderOperations();
    await pressButton(/^Pack/);

    expect(listElementNames()).toEqual(["1. Fold"]);
  });

  it("expands the one that the route names", async () => {
    const params = { studyId: "study", operationId: "study-operation-2" };
    await renderOperations([STITCH, PACK], { routes: [{ name: "Operations", params }] });

    expect(listElementNames()).toEqual(["1. Fold"]);
  });

  it("renames one", async () => {
    await renderOperations();
    await pressButton("Options for Stitch");
    await pressButton("Rename operation");
    await submitField("Operation name", " Costura 1/2: cano [dir.] ");

    expect(listOperationNames()).toEqual(["Costura 1/2: cano [dir.]", "Pack"]);
  });

  it("rejects a name over the limit and keeps the text", async () => {
    await renderOperations();
    await pressButton("Add operation");
    await submitField("Operation name", "a".repeat(61));

    expect(screen.getByText("Use at most 60 characters. This has 61.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Operation name")).toHaveDisplayValue("a".repeat(61));
  });

  it("names the limit instead of adding operation 201", async () => {
    await renderOperations(Array.from({ length: 200 }, () => ({})));
    await pressButton("Add operation");

    expect(screen.getByText("A study can have up to 200 operations.")).toBeOnTheScreen();
  });

  it("reorders them from the menu", async () => {
    await renderOperations();
    await pressButton("Options for Stitch");
    await pressButton("Move down");

    expect(listOperationNames()).toEqual(["Pack", "Stitch"]);
  });

  it("deletes one after naming its reading count", async () => {
    await renderOperations();
    await performAccessibilityAction(/^Stitch/, "Delete operation");
    expect(screen.getByText(/Its elements and 3 readings are deleted/)).toBeOnTheScreen();
    await pressButton("Delete operation");

    expect(listOperationNames()).toEqual(["Pack"]);
  });

  it("navigates to Results", async () => {
    await renderOperations();
    await pressButton("See results");

    expect(screen.getByRole("heading", { name: "Upper stitching" })).toBeOnTheScreen();
  });
});

describe("elements", () => {
  it("shows the frequency, the inherited or own factors, and the reading count", async () => {
    await renderOperations();

    expect(listButtonLabels(/^[12]\. /).map((label) => label.replace(/\s/g, " "))).toEqual([
      "1. Align, 1/1 · Rating 100% · Allow. 15%, 2 readings",
      "2. Sew, 1/25 · Rating 110% · Allow. 0%, 1 reading",
    ]);
  });

  it("opens the Element editor from a row", async () => {
    await renderOperations();
    await pressButton(/^2\. Sew/);

    expect(screen.getByDisplayValue("Sew")).toBeOnTheScreen();
  });

  it("adds one on return and clears the field for the next", async () => {
    await renderOperations([PACK]);
    await submitField("Add element", " Tape ");

    expect(listElementNames()).toEqual(["1. Fold", "2. Tape"]);
    expect(screen.getByLabelText("Add element")).toHaveDisplayValue("");
  });

  it.each(["Live timer", "Back"])("adds a typed name when the user presses %s", async (label) => {
    const services = await renderOperations([PACK]);
    await fillField("Add element", "Tape");
    await pressButton(label);

    expect(await readStoredRecords(services, "elements")).toMatchObject([
      { name: "Fold" },
      { name: "Tape" },
    ]);
  });

  it.each([
    [1, "a".repeat(61), "Use at most 60 characters. This has 61."],
    [100, "Tape", "An operation can have up to 100 elements."],
  ])("keeps the text past a limit, with %i elements", async (elementCount, name, message) => {
    await renderOperations([{ elements: Array.from({ length: elementCount }, () => ({})) }]);
    await submitField("Add element", name);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(name)).toBeOnTheScreen();
  });

  it("stores the order that a drag gives", async () => {
    const services = await renderOperations();
    await dragElement("align", 100);
    await relaunchApp(services, ROUTES);

    expect(listElementNames()).toEqual(["1. Sew", "2. Trim", "3. Align"]);
  });

  it("keeps the order when the system cancels a drag", async () => {
    await renderOperations();
    await dragElement("align", 100, State.CANCELLED);

    expect(listElementNames()).toEqual(["1. Align", "2. Sew", "3. Trim"]);
  });

  it.each([
    ["Move up", ["1. Sew", "2. Align", "3. Trim"]],
    ["Move down", ["1. Align", "2. Trim", "3. Sew"]],
  ])("offers %s to screen readers", async (actionLabel, expectedNames) => {
    await renderOperations();
    await performAccessibilityAction(/^2\. Sew/, actionLabel);

    expect(listElementNames()).toEqual(expectedNames);
  });

  it("deletes one from its long-press menu", async () => {
    await renderOperations();
    await fireEventAsync(screen.getByText("Align"), "longPress");
    await pressButton("Delete element");
    await pressButton("Delete element");

    expect(listElementNames()).toEqual(["1. Sew", "2. Trim"]);
  });
});

describe("timers and sessions", () => {
  const VIDEO_SESSION = { mode: "video", videoLabel: "line3.mp4", videoDurationMs: 60_000 };

  it("explains the lock and navigates to the Paywall", async () => {
    await renderOperations([STITCH], { entitlement: buildEntitlement(61) });
    expect(screen.getByText(/Timing needs a subscription/)).toBeOnTheScreen();
    await pressButton("Video timer");

    expect(screen.getByText("Keep timing")).toBeOnTheScreen();
  });

  it("opens on the operation that has a session to resume", async () => {
    await renderOperations([PACK, { ...STITCH, sessions: [{ state: "paused" }] }]);
    await pressButton(/^Resume/);

    expect(screen.getByText(/Your readings were kept/)).toBeOnTheScreen();
  });

  it("reopens a finished video session", async () => {
    await renderOperations([{ ...STITCH, sessions: [VIDEO_SESSION] }]);
    await pressButton("Sessions, 1");
    expect(screen.getByText("Video · 3 readings")).toBeOnTheScreen();
    await pressButton(/^Reopen/);

    expect(screen.getByRole("button", { name: /^Pick/ })).toBeOnTheScreen();
    expect(screen.getAllByText(/line3\.mp4/)).not.toEqual([]);
  });

  it("deletes a session with its readings after naming their count", async () => {
    const services = await renderOperations();
    await pressButton("Sessions, 1");
    await pressButton(/^Delete session, /);
    expect(screen.getByText(/^3 readings are deleted with it/)).toBeOnTheScreen();
    await pressButton("Delete session");

    expect(await readStoredRecords(services, "readings")).toEqual([]);
  });

  it("lists ten sessions at a time", async () => {
    await renderOperations([{ ...STITCH, sessions: Array.from({ length: 12 }, () => ({})) }]);
    await pressButton("Sessions, 12");
    expect(listButtonLabels(/^Delete session/)).toHaveLength(10);
    await pressButton("Show older sessions");

    expect(listButtonLabels(/^Delete session/)).toHaveLength(12);
  });
});
