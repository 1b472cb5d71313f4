import { fireEventAsync, screen } from "@testing-library/react-native";

import { buildStudyTree, type ElementSpec } from "../../../dev/builders";
import { pressButtonTwice } from "../../../dev/testing/pressButtonTwice";
import { relaunchApp, renderApp } from "../../../dev/testing/renderApp";
import { fillField, pressButton } from "../../../dev/testing/userActions";

const RESULTS_ROUTE = { name: "Results", params: { studyId: "study" } };
const EDITOR_ROUTE = { name: "ElementEditor", params: { studyId: "study", elementId: "a" } };

function renderEditor(overrides: ElementSpec = {}) {
  const elements = [
    { id: "a", name: "A", readings: [10_000, 12_000], ...overrides },
    { name: "B", readings: [6_000], allowance: 0 },
  ];
  return renderApp({
    studyTrees: [buildStudyTree({ operations: [{ elements }] })],
    routes: [RESULTS_ROUTE, EDITOR_ROUTE],
  });
}

function queryResultRow(name: RegExp) {
  return screen.queryByRole("button", { name });
}

describe("the calculation", () => {
  it("acceptance check 4: gives observed 11.00, normal 12.10 and standard 13.92", async () => {
    await renderEditor();

    await fillField("Rating", "110");
    await fillField("Allowance", "15");
    await pressButton("Save");

    expect(
      queryResultRow(
        /^A, .*Observed 11\.00 s, Rating 110%, Normal 12\.10 s, Frequency 1\/1, Allowance 15%, Standard 13\.92 s$/,
      ),
    ).toBeOnTheScreen();
  });

  it("acceptance check 5: gives 1.39 s per unit at a frequency of 10", async () => {
    await renderEditor({ rating: 110 });

    await fillField("Frequency", "10");
    expect(screen.getByLabelText("Per pair, ÷ 10: 1.39 s")).toBeOnTheScreen();
    await pressButton("Save");

    expect(screen.getByText("1.39 s/pair")).toBeOnTheScreen();
  });

  it("shows each step for the typed values before they are saved", async () => {
    await renderEditor();

    await fillField("Rating", "110");

    expect(screen.getByLabelText("Observed, mean of 2 readings: 11.00 s")).toBeOnTheScreen();
    expect(screen.getByLabelText("Normal, × 110% rating: 12.10 s")).toBeOnTheScreen();
    expect(screen.getByLabelText("Standard, + 15% allowance: 13.92 s")).toBeOnTheScreen();
  });

  it("multiplies by the repetitions", async () => {
    await renderEditor({ allowance: 0 });

    await pressButton("Increase Repetitions");

    expect(screen.getByText("2 times per pair")).toBeOnTheScreen();
    expect(screen.getByLabelText("Per pair, × 2 ÷ 1: 22.00 s")).toBeOnTheScreen();
  });

  it("shows no value for a step whose field is invalid", async () => {
    await renderEditor();

    await fillField("Frequency", "0");

    expect(screen.getByLabelText("Standard, + 15% allowance: 12.65 s")).toBeOnTheScreen();
    expect(screen.getByLabelText("Per pair, check the fields above: —")).toBeOnTheScreen();
  });

  it("shows the normal time while only the allowance is invalid", async () => {
    await renderEditor();

    await fillField("Allowance", "101");

    expect(screen.getByLabelText("Normal, × 100% rating: 11.00 s")).toBeOnTheScreen();
    expect(screen.getByLabelText("Standard, check the fields above: —")).toBeOnTheScreen();
  });

  it("leaves an excluded element out of the totals", async () => {
    await renderEditor();

    await fireEventAsync.press(screen.getByRole("switch", { name: "Exclude from cycle" }));
    await pressButton("Save");

    expect(screen.getByLabelText("Per pair: 0.100 min")).toBeOnTheScreen();
  });
});

describe("inherited values", () => {
  it("steps from the study's default", async () => {
    await renderEditor();

    await pressButton("Increase Rating");

    expect(screen.getByLabelText("Rating")).toHaveDisplayValue("105");
  });

  it("returns to the study's default, also after a relaunch", async () => {
    const services = await renderEditor({ rating: 120 });

    await pressButton("Rating: Use study default (100%)");
    await pressButton("Save");
    await relaunchApp(services, [EDITOR_ROUTE]);

    expect(screen.getAllByText("Study default")).toHaveLength(2);
  });

  it("stores an allowance of 0 as the element's own", async () => {
    const services = await renderEditor();

    await fillField("Allowance", "0");
    await pressButton("Save");
    await relaunchApp(services, [EDITOR_ROUTE]);

    expect(screen.getByLabelText("Standard, + 0% allowance: 11.00 s")).toBeOnTheScreen();
  });
});

describe("input", () => {
  it.each([
    ["Allowance", " 12,5 % ", /Allowance 12\.5%/],
    ["Frequency", "1.000", /Frequency 1\/1000/],
    ["Name", "  Trim thread ", /^Trim thread,/],
  ])("accepts %s typed as %j", async (label, text, expectedRow) => {
    await renderEditor();

    await fillField(label, text);
    await pressButton("Save");

    expect(queryResultRow(expectedRow)).toBeOnTheScreen();
  });

  it.each([
    ["Name", " ", "Fill in this field."],
    ["Name", "x".repeat(61), "Use at most 60 characters. This has 61."],
    ["Frequency", "10001", "Enter a whole number from 1 to 10000."],
    ["Repetitions", "1,5", "Enter a whole number from 1 to 100."],
    ["Rating", "49", "Enter a number from 50 to 150, with up to two decimals."],
    ["Allowance", "abc", "Enter a number from 0 to 100, with up to two decimals."],
  ])("rejects %s typed as %j and keeps the text", async (label, text, expectedMessage) => {
    await renderEditor();

    await fillField(label, text);
    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  });
});

describe("leaving", () => {
  it("closes only the editor for a double tap on Save", async () => {
    await renderEditor();
    await fillField("Rating", "110");

    await pressButtonTwice("Save");

    expect(queryResultRow(/^A, .*Rating 110%/)).toBeOnTheScreen();
  });

  it("closes without a prompt when nothing changed", async () => {
    await renderEditor();

    await pressButton("Close");

    expect(screen.queryByText("Edit element")).not.toBeOnTheScreen();
  });

  it("keeps the typed values when the prompt is declined", async () => {
    await renderEditor();

    await fillField("Rating", "120");
    await pressButton("Close");
    await pressButton("Keep editing");

    expect(screen.getByLabelText("Rating")).toHaveDisplayValue("120");
  });

  it("saves nothing when the changes are discarded", async () => {
    await renderEditor();

    await fillField("Rating", "120");
    await pressButton("Close");
    await pressButton("Discard changes");

    expect(queryResultRow(/^A, .*Rating 100%/)).toBeOnTheScreen();
  });

  it("keeps unsaved values during a visit to the readings", async () => {
    await renderEditor();

    await fillField("Rating", "120");
    await pressButton("Readings, 2");
    await pressButton("Back");

    expect(screen.getByLabelText("Rating")).toHaveDisplayValue("120");
  });
});

describe("deleting", () => {
  it("names the reading count", async () => {
    await renderEditor();

    await pressButton("Delete");

    expect(
      screen.getByText("Its 2 readings are deleted too. This cannot be undone."),
    ).toBeOnTheScreen();
  });

  it("removes the element and closes, even with unsaved changes", async () => {
    await renderEditor();

    await fillField("Rating", "120");
    await pressButton("Delete");
    await pressButton("Delete element");

    expect(queryResultRow(/^B, /)).toBeOnTheScreen();
    expect(queryResultRow(/^A, /)).not.toBeOnTheScreen();
  });
});
