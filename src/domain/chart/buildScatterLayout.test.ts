import fc from "fast-check";

import { buildReading } from "../../../dev/builders";
import { buildScatterLayout } from "./buildScatterLayout";

function buildLayout(readings, options = {}) {
  return buildScatterLayout({
    numberedReadings: readings.map((fields, index) => ({
      reading: buildReading(typeof fields === "number" ? { durationMs: fields } : fields),
      readingNumber: index + 1,
    })),
    meanSeconds: null,
    timeDisplay: "s",
    separator: ".",
    width: 320,
    height: 240,
    fontSize: 12,
    ...options,
  });
}

const listLabels = (ticks) => ticks.map(({ label }) => label);

it("returns null without readings", () => {
  expect(buildLayout([])).toBeNull();
});

it.each([
  ["s", ["20", "22", "24", "26", "28", "30"]],
  ["min", ["0,30", "0,35", "0,40", "0,45", "0,50"]],
  ["cmin", ["30", "35", "40", "45", "50"]],
])("chooses round ticks in %s", (timeDisplay, expectedLabels) => {
  const layout = buildLayout([20_800, 28_900], { timeDisplay, separator: "," });

  expect(listLabels(layout.yTicks)).toEqual(expectedLabels);
});

it("starts no lower than zero", () => {
  expect(buildLayout([50, 14_400_000]).yTicks[0].label).toBe("0");
});

it("centers a single reading on the mean line", () => {
  const layout = buildLayout([10_000], { meanSeconds: 10 });

  expect(layout.plot).toEqual({ left: 39, right: 316, top: 12, bottom: 218 });
  expect(layout.points).toMatchObject([{ x: 177.5, y: 115 }]);
  expect(layout.meanY).toBe(115);
});

it("gives identical readings an axis around their value", () => {
  const layout = buildLayout([10_000, 10_000, 10_000]);

  expect(listLabels(layout.yTicks)).toEqual(["9.0", "9.5", "10.0", "10.5", "11.0"]);
});

it("draws a flagged reading as a cross and the others as dots", () => {
  const layout = buildLayout([10_000, { durationMs: 10_000, flagged: true }]);

  expect(layout.dotPath).toBe("M108.3 115h.01");
  expect(layout.crossPath).toBe("M246.8 115m-5 -5l10 10m0 -10l-10 10");
});

it("has no mean line without a mean", () => {
  expect(buildLayout([{ flagged: true }]).meanY).toBeNull();
});

it("labels every reading while the labels fit", () => {
  expect(buildLayout(Array(12).fill(5_000)).xTicks).toHaveLength(12);
});

it("uses fewer labels and smaller dots for 2,000 readings", () => {
  const layout = buildLayout(Array(2_000).fill(5_000));

  expect(listLabels(layout.xTicks)).toEqual(["500", "1000", "1500", "2000"]);
  expect(layout.dotDiameter).toBe(3);
});

it("keeps every point inside the plot and every tick label distinct", () => {
  const property = fc.property(
    fc.array(fc.integer({ min: 50, max: 14_400_000 }), { minLength: 1, maxLength: 30 }),
    fc.constantFrom("s", "min", "cmin"),
    (durationsMs, timeDisplay) => {
      const { plot, points, xTicks, yTicks } = buildLayout(durationsMs, { timeDisplay });
      const isInsidePlot = ({ x, y }) =>
        x >= plot.left && x <= plot.right && y >= plot.top && y <= plot.bottom;

      expect(points.every(isInsidePlot)).toBe(true);
      expect(new Set(listLabels(yTicks)).size).toBe(yTicks.length);
      expect(xTicks.length).toBeGreaterThan(0);
    },
  );

  fc.assert(property, { seed: 1, numRuns: 500 });
});
