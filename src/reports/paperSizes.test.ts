import { getPaperSize } from "./paperSizes";

describe("getPaperSize", () => {
  it.each([
    ["US", "letter"],
    ["MX", "letter"],
    ["BR", "a4"],
    [null, "a4"],
  ])("maps region %s to %s", (regionCode, expectedPaperSize) => {
    expect(getPaperSize(regionCode)).toBe(expectedPaperSize);
  });
});
