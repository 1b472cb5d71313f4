import fc from "fast-check";

import { formatEditableDuration } from "./formatEditableDuration";
import { parseDecimal } from "./parseDecimal";
import { parseDurationMs } from "./parseDurationMs";
import { parseWholeNumber } from "./parseWholeNumber";

describe("parseDecimal", () => {
  it.each(["12.5", "12,5", " 12,5 ", "12,5%", "12,5\u00a0%", "\u202f12.50 % ", "012.5"])(
    "parses %j as 12.5",
    (text) => {
      expect(parseDecimal(text)).toBe(12.5);
    },
  );

  it.each([
    [".5", 0.5],
    ["12,", 12],
    ["0", 0],
    ["1 200,5", 1200.5],
  ])("parses %j as %d", (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it.each(["", " ", ".", "%", "-5", "1.234,5", "1 2", "1e3", "0x10", "12%%", "Infinity", "12 s"])(
    "rejects %j",
    (text) => {
      expect(parseDecimal(text)).toBeNull();
    },
  );
});

describe("parseWholeNumber", () => {
  it.each(["1000", "1.000", "1,000", "1 000", "1\u202f000", "1'000", " 1000 ", "1000,0"])(
    "parses %j as 1000",
    (text) => {
      expect(parseWholeNumber(text)).toBe(1000);
    },
  );

  it.each(["", "2.5", "0.100", "1,0000", "1.000,000", "-1", "ten", "20%", "9".repeat(20)])(
    "rejects %j",
    (text) => {
      expect(parseWholeNumber(text)).toBeNull();
    },
  );
});

describe("parseDurationMs", () => {
  it.each([
    "83.45",
    " 83,45 ",
    "83.45s",
    "83,45\u00a0S",
    "83.45 sec.",
    "83,45 segundos",
    "83450 ms",
    "1:23.45",
    "01:23,45",
    "1:23.45 min",
    "0:01:23.45",
    "1 min 23,45 s",
    "1m23.45s",
    "1'23.45\"",
    "1’23,45’’",
  ])("parses %j as 83,450 ms", (text) => {
    expect(parseDurationMs(text, "s")).toBe(83_450);
  });

  it.each([
    ["s", 500],
    ["min", 30_000],
    ["cmin", 300],
  ])("reads a number without a unit in %s", (timeDisplay, expectedMs) => {
    expect(parseDurationMs(".5", timeDisplay)).toBe(expectedMs);
  });

  it.each([
    ["12 s", 12_000],
    ["0,5 min", 30_000],
    ["50 cmin", 30_000],
    ["4 h", 14_400_000],
    ["1:30", 90_000],
  ])("lets the unit in %j override the time display", (text, expectedMs) => {
    expect(parseDurationMs(text, "cmin")).toBe(expectedMs);
  });

  it("rounds half a millisecond up", () => {
    expect(parseDurationMs("1.0005", "s")).toBe(1_001);
  });

  it.each([
    "",
    "s",
    "-3",
    "1:5",
    "1:60",
    ":30",
    "1:2:3",
    "1.2.3",
    "12%",
    "3 kg",
    "5 s 1 min",
    "1 min 5",
  ])("rejects %j", (text) => {
    expect(parseDurationMs(text, "s")).toBeNull();
  });

  it("returns the stored duration for the text of an untouched field", () => {
    const property = fc.property(
      fc.integer({ min: 50, max: 14_400_000 }),
      fc.constantFrom("s", "min", "cmin"),
      fc.constantFrom(".", ","),
      (durationMs, timeDisplay, separator) => {
        const text = formatEditableDuration(durationMs, timeDisplay, separator);

        expect(parseDurationMs(text, timeDisplay)).toBe(durationMs);
      },
    );

    fc.assert(property, { seed: 1, numRuns: 3_000 });
  });
});
