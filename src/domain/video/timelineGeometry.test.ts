import { buildReading } from "../../../dev/builders";
import {
  buildOverviewRuns,
  findReadingAt,
  getPageSpan,
  listReadingsInSpan,
  listTickPositionsMs,
} from "./timelineGeometry";

const readings = [
  buildReading({ id: "a", elementId: "A", videoStartMs: 1_000, videoEndMs: 3_000 }),
  buildReading({ id: "b", elementId: "B", videoStartMs: 3_000, videoEndMs: 4_000 }),
  buildReading({ id: "c", elementId: "B", videoStartMs: 6_000, videoEndMs: 9_000 }),
];

it.each([
  [999, undefined],
  [1_000, "a"],
  [3_000, "b"],
  [5_000, undefined],
  [9_000, undefined],
])("finds at %d ms the reading %s", (positionMs, expectedId) => {
  expect(findReadingAt(readings, positionMs)?.id).toBe(expectedId);
});

it.each([
  [2_000, 6_500, ["a", "b", "c"]],
  [3_000, 6_000, ["b"]],
  [7_000, 8_000, ["c"]],
  [4_000, 6_000, []],
])("lists the readings that overlap %d to %d ms", (startMs, endMs, expectedIds) => {
  expect(listReadingsInSpan(readings, { startMs, endMs }).map(({ id }) => id)).toEqual(expectedIds);
});

it("leaves a gap between overview runs of one element", () => {
  expect(buildOverviewRuns(readings, 10_000, 100)).toEqual([
    { elementId: "A", left: 10, right: 30 },
    { elementId: "B", left: 30, right: 40 },
    { elementId: "B", left: 60, right: 90 },
  ]);
});

it("limits a page to the video", () => {
  expect(getPageSpan(0, 20_000, 30_000)).toEqual({ startMs: 0, endMs: 30_000 });
});

it("lists the ticks inside a span", () => {
  expect(listTickPositionsMs({ startMs: 4_200, endMs: 15_000 }, 5_000)).toEqual([
    5_000, 10_000, 15_000,
  ]);
});
