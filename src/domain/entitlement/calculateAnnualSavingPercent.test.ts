import { calculateAnnualSavingPercent } from "./calculateAnnualSavingPercent";

it.each([
  [79_990_000, 9_990_000, 33],
  [100_000_000, 10_000_000, 16],
  [85_200_000, 10_000_000, 29],
  [120_000_000, 10_000_000, null],
  [130_000_000, 10_000_000, null],
  [10_000_000, 0, null],
])("compares %d micros a year with %d a month: %p", (annualMicros, monthlyMicros, expected) => {
  const products = [
    { plan: "annual", priceMicros: annualMicros },
    { plan: "monthly", priceMicros: monthlyMicros },
  ];

  expect(calculateAnnualSavingPercent(products)).toBe(expected);
});

it("returns null when the store sells only one plan", () => {
  expect(calculateAnnualSavingPercent([{ plan: "annual", priceMicros: 79_990_000 }])).toBeNull();
});
