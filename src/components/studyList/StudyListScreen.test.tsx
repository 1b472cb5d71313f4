import { fireEventAsync, screen } from "@testing-library/react-native";

import { buildEntitlement } from "../../../dev/buildEntitlement";
import { buildStudyTree } from "../../../dev/builders";
import { SAMPLE_STUDIES } from "../../../dev/sampleStudies";
import {
  listButtonLabels,
  performAccessibilityAction,
} from "../../../dev/testing/accessibilityActions";
import { timeElements, touchButton } from "../../../dev/testing/liveTimerActions";
import { readStoredRecords } from "../../../dev/testing/readStoredRecords";
import { relaunchApp, renderApp } from "../../../dev/testing/renderApp";
import { fillField, pressButton } from "../../../dev/testing/userActions";

const PHOTO_URI = "photos/sample-shoe.jpg";
const TIMED_STUDY = buildStudyTree({
  product: "Runner 240",
  photoUri: PHOTO_URI,
  defaultAllowance: 0,
  operations: [{ elements: [{ readings: [29_000, 31_000] }] }],
});
const INTERRUPTED_STUDY = buildStudyTree({
  operations: [
    { name: "Skive", sessions: [{ state: "paused", startedAt: "2027-01-09T08:00:00.000Z" }] },
    { name: "Stitch", sessions: [{ state: "running" }], elements: [{ readings: [5_000] }] },
  ],
});

function listCardTitles() {
  return listButtonLabels(/ 20\d\d, /).map((label) => label.split(", ")[0]);
}

async function chooseMenuAction(title, actionLabel) {
  await fireEventAsync(screen.getByText(title), "longPress");
  await pressButton(actionLabel);
}

describe("cards", () => {
  it("shows the title, product, date, unit and standard time", async () => {
    await renderApp({ studyTrees: [TIMED_STUDY] });

    expect(listButtonLabels(/^Upper/)).toEqual([
      "Upper stitching, Runner 240, 10 Jan 2027, 0.500 min per pair",
    ]);
  });

  it("shows a dash and Incomplete for a study without readings", async () => {
    await renderApp({ studyTrees: [buildStudyTree()] });

    expect(screen.getByText("—")).toBeOnTheScreen();
    expect(screen.getByText("Incomplete")).toBeOnTheScreen();
  });

  it("shows a placeholder when the photo file is missing", async () => {
    await renderApp({ studyTrees: [buildStudyTree({ photoUri: "photos/deleted.jpg" })] });
    await fireEventAsync(screen.getByTestId("study-photo"), "error");

    expect(screen.getByLabelText("The photo is missing")).toBeOnTheScreen();
  });

  it("opens Results on a press", async () => {
    await renderApp({ studyTrees: [TIMED_STUDY] });
    await pressButton(/^Upper stitching/);

    expect(screen.getByRole("heading", { name: "Upper stitching" })).toBeOnTheScreen();
  });

  it("mounts only the first cards of 1,000 studies", async () => {
    await renderApp({
      studyTrees: Array.from({ length: 1_000 }, (_, index) => buildStudyTree({ id: `${index}` })),
    });

    expect(screen.getAllByText("Upper stitching").length).toBeLessThan(50);
  });
});

describe("search and sort", () => {
  it("lists the latest change first", async () => {
    await renderApp({ studyTrees: [...SAMPLE_STUDIES].reverse() });

    expect(listCardTitles()).toEqual([
      "Upper stitching",
      "Collar attach",
      "Bracket bending",
      "Final packing",
    ]);
  });

  it("sorts by title on request", async () => {
    await renderApp({ studyTrees: SAMPLE_STUDIES });
    await pressButton("Sort by: Date");
    await pressButton("Title");

    expect(listCardTitles()).toEqual([
      "Bracket bending",
      "Collar attach",
      "Final packing",
      "Upper stitching",
    ]);
  });

  it("filters by the typed text", async () => {
    await renderApp({ studyTrees: SAMPLE_STUDIES });
    await fillField("Search studies", "RÚNNER");

    expect(listCardTitles()).toEqual(["Upper stitching", "Final packing"]);
  });

  it("says when no study matches", async () => {
    await renderApp({ studyTrees: SAMPLE_STUDIES });
    await fillField("Search studies", "welding");

    expect(screen.getByText("No matching studies")).toBeOnTheScreen();
  });

  it("lists every study again when the search is cleared", async () => {
    await renderApp({ studyTrees: SAMPLE_STUDIES });
    await fillField("Search studies", "welding");
    await pressButton("Clear search");

    expect(listCardTitles()).toHaveLength(4);
  });
});

describe("deletion", () => {
  it("acceptance check 12: removes the study, its records and its photo, and shows the empty state", async () => {
    const services = await renderApp({ studyTrees: [TIMED_STUDY] });
    await chooseMenuAction("Upper stitching", "Delete study");
    await pressButton("Delete study");

    expect(screen.getByText("No studies yet")).toBeOnTheScreen();
    for (const collection of ["studies", "operations", "elements", "sessions", "readings"]) {
      expect(await readStoredRecords(services, collection)).toEqual([]);
    }
    expect(services.photos.files.has(PHOTO_URI)).toBe(false);
  });

  it("names the reading count when a screen reader asks for it", async () => {
    await renderApp({ studyTrees: [TIMED_STUDY] });
    await performAccessibilityAction(/^Upper stitching/, "Delete study");

    expect(screen.getByText(/including 2 readings/)).toBeOnTheScreen();
  });

  it("keeps the study when the confirmation is canceled", async () => {
    await renderApp({ studyTrees: [TIMED_STUDY] });
    await chooseMenuAction("Upper stitching", "Delete study");
    await pressButton("Cancel");

    expect(listCardTitles()).toEqual(["Upper stitching"]);
  });
});

describe("duplication", () => {
  it("keeps a duplicate's readings and photo after its original is deleted", async () => {
    const services = await renderApp({ studyTrees: [TIMED_STUDY] });
    await chooseMenuAction("Upper stitching", "Duplicate with readings");
    await chooseMenuAction("Upper stitching", "Delete study");
    await pressButton("Delete study");
    const [copy] = await readStoredRecords(services, "studies");
    await relaunchApp(services);

    expect(listButtonLabels(/^Upper/)).toEqual([
      "Upper stitching (copy), Runner 240, 10 Jan 2027, 0.500 min per pair",
    ]);
    expect(services.photos.files.has(copy.photoUri)).toBe(true);
  });

  it("omits the readings on request", async () => {
    await renderApp({ studyTrees: [TIMED_STUDY] });
    await chooseMenuAction("Upper stitching", "Duplicate without readings");

    expect(listButtonLabels(/\(copy\)/)).toEqual([
      "Upper stitching (copy), Runner 240, 10 Jan 2027, Incomplete",
    ]);
  });

  it("hides the toast's Edit action when another screen opens", async () => {
    await renderApp({ studyTrees: [TIMED_STUDY] });
    await chooseMenuAction("Upper stitching", "Duplicate with readings");
    await screen.findByRole("button", { name: "Edit" });
    await pressButton("New study");

    expect(screen.queryByRole("button", { name: "Edit" })).toBeNull();
  });

  it("duplicates a study whose title is at the length limit", async () => {
    await renderApp({ studyTrees: [buildStudyTree({ title: "a".repeat(120) })] });
    await chooseMenuAction("a".repeat(120), "Duplicate with readings");

    expect(screen.getByText(`${"a".repeat(113)} (copy)`)).toBeOnTheScreen();
  });
});

describe("an unfinished session", () => {
  it("resumes the latest one", async () => {
    await renderApp({ studyTrees: [INTERRUPTED_STUDY] });
    await pressButton("Resume, Stitch");

    expect(screen.getByText(/Your readings were kept/)).toBeOnTheScreen();
  });

  it("navigates to the Paywall when timing is locked", async () => {
    await renderApp({ studyTrees: [INTERRUPTED_STUDY], entitlement: buildEntitlement(61) });
    await pressButton("Resume, Stitch");

    expect(screen.getByText("Keep timing")).toBeOnTheScreen();
  });

  it("does not re-render the list below the timer on a tap", async () => {
    const services = await renderApp({ studyTrees: [INTERRUPTED_STUDY] });
    await pressButton("Resume, Stitch");
    await touchButton("Resume");
    await timeElements(services, 55_000);

    expect(await readStoredRecords(services, "readings")).toHaveLength(2);
    expect(screen.getByText("0.0958", { includeHiddenElements: true })).toBeOnTheScreen();
  });
});
