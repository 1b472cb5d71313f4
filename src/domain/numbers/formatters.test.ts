import { formatClock } from "./formatClock";
import { formatDecimal } from "./formatDecimal";
import { formatMinutesPerUnit } from "./formatMinutesPerUnit";
import { formatOutputPerHour } from "./formatOutputPerHour";
import { formatTimeInUnit } from "./formatTimeInUnit";
import { formatTrimmedDecimal } from "./formatTrimmedDecimal";
import { formatWholeSecondClock } from "./formatWholeSecondClock";

describe("formatDecimal", () => {
  it.each([
    [13.915, 2, ".", "13.92"],
    [13.915, 2, ",", "13,92"],
    [0.05, 3, ".", "0.050"],
    [9.999, 2, ".", "10.00"],
    [1234567.5, 0, ",", "1234568"],
    [-0.25, 1, ".", "-0.3"],
    [-0.001, 2, ".", "0.00"],
  ])("formats %d at %d decimals with '%s' as %s", (value, decimalCount, separator, expected) => {
    expect(formatDecimal(value, decimalCount, separator)).toBe(expected);
  });
});

describe("formatTrimmedDecimal", () => {
  it.each([
    [15, "15"],
    [100, "100"],
    [0, "0"],
    [12.5, "12,5"],
    [33.333, "33,33"],
    [99.999, "100"],
  ])("formats %d as %s", (value, expected) => {
    expect(formatTrimmedDecimal(value, 2, ",")).toBe(expected);
  });
});

describe("formatTimeInUnit", () => {
  it.each([
    ["s", "13.92"],
    ["min", "0.232"],
    ["cmin", "23.19"],
  ])("formats 13.915 s in %s as %s", (timeDisplay, expected) => {
    expect(formatTimeInUnit(13.915, timeDisplay, ".")).toBe(expected);
  });

  it.each([
    ["s", "0.00000500"],
    ["min", "0.0000000833"],
    ["cmin", "0.00000833"],
  ])("shows no false zero for 0.05 s every 10,000 units in %s", (timeDisplay, expected) => {
    expect(formatTimeInUnit(0.05 / 10_000, timeDisplay, ".")).toBe(expected);
  });

  it("shows a true zero with the usual decimals", () => {
    expect(formatTimeInUnit(0, "s", ".")).toBe("0.00");
  });
});

describe("formatMinutesPerUnit", () => {
  it.each([
    [0.8, "0.800"],
    [720, "720.000"],
    [0.0232, "0.0232"],
    [0.09996, "0.100"],
    [0.025 / 10_000 / 60, "0.0000000417"],
  ])("formats %d as %s", (minutes, expected) => {
    expect(formatMinutesPerUnit(minutes, ".")).toBe(expected);
  });
});

describe("formatOutputPerHour", () => {
  it.each([
    [120, "120.0"],
    [14.634, "14.6"],
    [1 / 12, "0.1"],
    [1 / 1200, "0.000833"],
  ])("formats %d as %s", (output, expected) => {
    expect(formatOutputPerHour(output, ".")).toBe(expected);
  });
});

describe("formatClock", () => {
  it.each([
    [0, "00:00.00"],
    [5_305, "00:05.31"],
    [59_995, "01:00.00"],
    [3_599_990, "59:59.99"],
    [3_723_450, "1:02:03.45"],
  ])("formats %d ms as %s", (positionMs, expected) => {
    expect(formatClock(positionMs, ".")).toBe(expected);
  });
});

describe("formatWholeSecondClock", () => {
  it.each([
    [392_900, "06:32"],
    [3_600_000, "1:00:00"],
  ])("formats %d ms as %s", (positionMs, expected) => {
    expect(formatWholeSecondClock(positionMs)).toBe(expected);
  });
});
