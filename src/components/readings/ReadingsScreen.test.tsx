import { fireEventAsync, screen } from "@testing-library/react-native";

import { buildEntitlement } from "../../../dev/buildEntitlement";
import { listReadingRowLabels } from "../../../dev/testing/listReadingRowLabels";
import { pressButtonTwice } from "../../../dev/testing/pressButtonTwice";
import { readStoredRecords } from "../../../dev/testing/readStoredRecords";
import { renderElementScreen } from "../../../dev/testing/renderElementScreen";
import { fillField, pressButton } from "../../../dev/testing/userActions";
import { DEFAULT_PREFERENCES } from "../../domain/preferences/preferencesSchema";

const VIDEO_SESSION = {
  mode: "video",
  videoLabel: "line3.mp4",
  startedAt: "2027-01-09T12:00:00.000Z",
};
const VIDEO_READING = { durationMs: 3_120, videoStartMs: 34_150, videoEndMs: 37_270 };
const STABLE_READINGS = [10_000, 10_100, 9_900, 10_050, 9_950];

const renderReadings = (readings, options) => renderElementScreen("Readings", readings, options);

async function toggleFlag(readingNumber) {
  await fireEventAsync.press(
    screen.getByRole("checkbox", { name: `Flag reading ${readingNumber} as abnormal` }),
  );
}

async function listFlaggedIds(services) {
  const readings = await readStoredRecords(services, "readings");
  return readings.filter(({ flagged }) => flagged).map(({ id }) => id);
}

describe("list", () => {
  it("groups readings by session and numbers them throughout", async () => {
    await renderReadings([VIDEO_READING, { durationMs: 3_350, sessionId: "live", cycle: 1 }], {
      sessions: [VIDEO_SESSION, { id: "live" }],
    });

    expect(screen.getByRole("heading", { name: /^line3\.mp4 · .*2027$/ })).toBeOnTheScreen();
    expect(screen.getByRole("heading", { name: /^Live · / })).toBeOnTheScreen();
    expect(listReadingRowLabels()).toEqual([
      "Reading 1, 3.12 s, 00:34.15 – 00:37.27",
      "Reading 2, 3.35 s, Cycle 1",
    ]);
  });

  it("mounts only the first rows of 2,000 readings", async () => {
    await renderReadings(Array(2_000).fill(5_000));

    expect(screen.getByText("Stitch vamp · 2000 readings")).toBeOnTheScreen();
    expect(listReadingRowLabels().length).toBeLessThan(50);
  });

  it("opens the Live timer from an element without readings", async () => {
    await renderReadings([]);

    await pressButton("Live timer");

    expect(await screen.findByRole("button", { name: /^Start/ })).toBeOnTheScreen();
  });

  it.each([
    [[10_000, 12_000], "Too few readings to judge"],
    [[10_000, 8_000, 12_000, 10_000, 7_000], "Time about 128 more readings to reach ±5%"],
    [STABLE_READINGS, "Enough readings"],
  ])("advises on the sample %j", async (readings, expectedAdvice) => {
    await renderReadings(readings);

    expect(screen.getByText(expectedAdvice)).toBeOnTheScreen();
  });
});

describe("flagging", () => {
  it("flags only the second of 25 readings after a scroll", async () => {
    const services = await renderReadings(Array(25).fill(5_000));
    await fireEventAsync.scroll(screen.getByText("Enough readings"), {
      nativeEvent: {
        contentOffset: { y: 600 },
        contentSize: { height: 1_500, width: 390 },
        layoutMeasurement: { height: 700, width: 390 },
      },
    });

    await toggleFlag(2);

    expect(screen.getByRole("checkbox", { checked: true })).toHaveAccessibleName(
      "Flag reading 2 as abnormal",
    );
    expect(await listFlaggedIds(services)).toEqual(["trim-reading-2"]);
  });

  it("removes a flag", async () => {
    await renderReadings([{ durationMs: 5_000, flagged: true }]);

    await toggleFlag(1);

    expect(listReadingRowLabels()).toEqual(["Reading 1, 5.00 s, Cycle 1"]);
  });

  it("suggests an outlier without flagging it", async () => {
    const services = await renderReadings([...STABLE_READINGS, 25_000]);

    expect(screen.getByText("Reading 6 is far from the others.")).toBeOnTheScreen();
    expect(listReadingRowLabels()).toContain("Reading 6, 25.00 s, Cycle 6, Possible outlier");
    expect(await listFlaggedIds(services)).toEqual([]);
  });

  it("flags the suggested outliers with one tap", async () => {
    const services = await renderReadings([2_000, ...STABLE_READINGS, 25_000]);

    await pressButton("Flag all");

    expect(await listFlaggedIds(services)).toEqual(["trim-reading-1", "trim-reading-7"]);
  });

  it("undoes the flagging of an outlier", async () => {
    const services = await renderReadings([...STABLE_READINGS, 25_000]);
    await pressButton("Flag it");

    await pressButton("Undo");

    expect(await listFlaggedIds(services)).toEqual([]);
  });
});

describe("editing", () => {
  it.each(["s", "min", "cmin"])(
    "keeps 12,345 ms when saved untouched in %s",
    async (timeDisplay) => {
      const services = await renderReadings([12_345], {
        preferences: { ...DEFAULT_PREFERENCES, timeDisplay },
      });
      services.clock.shiftDate(60_000);

      await pressButton(/^Reading 1,/);
      await pressButton("Save");

      expect(await readStoredRecords(services, "readings")).toMatchObject([{ durationMs: 12_345 }]);
      expect(await readStoredRecords(services, "studies")).toMatchObject([
        { updatedAt: "2027-01-10T08:15:00.000Z" },
      ]);
    },
  );

  it("keeps 12,345 ms when only the flag changes", async () => {
    const services = await renderReadings([12_345]);

    await pressButton(/^Reading 1,/);
    await fireEventAsync.press(screen.getByRole("switch", { name: "Abnormal" }));
    await pressButton("Save");

    expect(await readStoredRecords(services, "readings")).toMatchObject([
      { durationMs: 12_345, flagged: true },
    ]);
  });

  it("keeps a video reading's positions and marks its typed duration as edited", async () => {
    await renderReadings([VIDEO_READING], { sessions: [VIDEO_SESSION] });

    await pressButton(/^Reading 1,/);
    await fillField("Time (s)", " 2,5 s");
    await pressButton("Save");

    expect(listReadingRowLabels()).toEqual(["Reading 1, 2.50 s, 00:34.15 – 00:37.27, Edited"]);
  });

  it.each(["", "abc", "0.04", "4:00:01"])("rejects %j and names the range", async (text) => {
    const services = await renderReadings([5_000]);

    await pressButton(/^Reading 1,/);
    await fillField("Time (s)", text);
    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent("Enter a time from 0.05 s to 4 h.");
    expect(await readStoredRecords(services, "readings")).toMatchObject([{ durationMs: 5_000 }]);
  });

  it("moves a reading to another element", async () => {
    const services = await renderReadings([5_000]);

    await pressButton(/^Reading 1,/);
    await pressButton("Place in tray");
    await pressButton("Save");

    expect(screen.getByText("Moved to Place in tray")).toBeOnTheScreen();
    expect(await readStoredRecords(services, "readings")).toMatchObject([{ elementId: "place" }]);
  });

  it("hides an Undo that would revert a later edit", async () => {
    await renderReadings([...STABLE_READINGS, 25_000]);
    await pressButton("Flag it");

    await pressButton(/^Reading 6,/);
    await fillField("Time (s)", "24");
    await pressButton("Save");

    expect(screen.queryByRole("button", { name: "Undo" })).toBeNull();
  });

  it("stays available after the trial", async () => {
    await renderReadings([5_000], { entitlement: buildEntitlement(61) });

    await pressButton(/^Reading 1,/);
    await fillField("Time (s)", "1:23.45");
    await pressButton("Save");

    expect(listReadingRowLabels()).toEqual(["Reading 1, 83.45 s, Cycle 1"]);
  });
});

describe("deleting", () => {
  async function deleteReading(readingNumber) {
    await pressButton(new RegExp(`^Reading ${readingNumber},`));
    await pressButton("Delete");
  }

  it("removes the reading and renumbers the rest", async () => {
    await renderReadings([1_000, 2_000, 3_000]);

    await deleteReading(2);

    expect(listReadingRowLabels()).toEqual([
      "Reading 1, 1.00 s, Cycle 1",
      "Reading 2, 3.00 s, Cycle 3",
    ]);
  });

  it("restores the reading with its number on Undo", async () => {
    await renderReadings([1_000, 2_000, 3_000]);
    await deleteReading(2);

    await pressButton("Undo");

    expect(listReadingRowLabels()).toContain("Reading 2, 2.00 s, Cycle 2");
  });

  it("keeps the session's other reading for a double tap", async () => {
    const services = await renderReadings([1_000, 2_000]);
    await pressButton(/^Reading 1,/);

    await pressButtonTwice("Delete");

    expect(await readStoredRecords(services, "readings")).toMatchObject([{ durationMs: 2_000 }]);
  });

  it("deletes a session with its last reading", async () => {
    const services = await renderReadings([1_000]);

    await deleteReading(1);

    expect(screen.getByRole("heading", { name: "No readings yet" })).toBeOnTheScreen();
    expect(await readStoredRecords(services, "sessions")).toEqual([]);
  });

  it("restores the deleted session on Undo", async () => {
    const services = await renderReadings([VIDEO_READING], { sessions: [VIDEO_SESSION] });
    await deleteReading(1);

    await pressButton("Undo");

    expect(await readStoredRecords(services, "sessions")).toMatchObject([VIDEO_SESSION]);
    expect(await readStoredRecords(services, "readings")).toMatchObject([VIDEO_READING]);
  });

  it("keeps a session that still has a reading of another element", async () => {
    const services = await renderReadings([1_000, { durationMs: 2_000, elementId: "place" }]);

    await deleteReading(1);

    expect(await readStoredRecords(services, "readings")).toMatchObject([{ durationMs: 2_000 }]);
    expect(await readStoredRecords(services, "sessions")).toHaveLength(1);
  });
});

it("is skipped on the way back when a screen above it has deleted its element", async () => {
  const elementParams = { studyId: "study", elementId: "trim" };
  await renderReadings([5_000], {
    routes: [
      { name: "Results", params: { studyId: "study" } },
      { name: "Readings", params: elementParams },
      { name: "ElementEditor", params: elementParams },
    ],
  });

  await pressButton("Delete");
  await pressButton("Delete element");

  expect(screen.getByRole("heading", { name: "Nothing timed yet" })).toBeOnTheScreen();
});
