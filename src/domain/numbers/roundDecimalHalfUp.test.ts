import fc from "fast-check";

import { roundDecimalHalfUp, scaleToInteger } from "./roundDecimalHalfUp";

it.each([
  [13.915, 2, 13.92],
  [11 * 1.1 * 1.15, 2, 13.92],
  [1.005, 2, 1.01],
  [1.00499999, 2, 1],
  [2.5, 0, 3],
  [-1.005, 2, -1.01],
  [-0.001, 2, 0],
])("rounds %d at %d decimals to %d", (value, decimalCount, expected) => {
  expect(roundDecimalHalfUp(value, decimalCount)).toBe(expected);
});

it("agrees with integer arithmetic on products of a duration, a rating and an allowance", () => {
  const property = fc.property(
    fc.integer({ min: 1, max: 14_400 }),
    fc.integer({ min: 50, max: 150 }),
    fc.integer({ min: 0, max: 100 }),
    (seconds, rating, allowance) => {
      const expectedHundredths = Math.floor((seconds * rating * (100 + allowance) + 50) / 100);

      expect(scaleToInteger(seconds * (rating / 100) * (1 + allowance / 100), 2)).toBe(
        expectedHundredths,
      );
    },
  );

  fc.assert(property, { seed: 1, numRuns: 5_000 });
});
