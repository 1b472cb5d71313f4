import fc from "fast-check";

import { buildReading } from "../../../dev/builders";
import { calculateReadingStatistics } from "./calculateReadingStatistics";
import { getCriticalT } from "./getCriticalT";

/** Each reading's id is its duration. */
function calculateStatistics(durationsMs: number[], flaggedDurationsMs: number[] = []) {
  return calculateReadingStatistics([
    ...durationsMs.map((durationMs) => buildReading({ id: String(durationMs), durationMs })),
    ...flaggedDurationsMs.map((durationMs) => buildReading({ durationMs, flagged: true })),
  ]);
}

function listOutlierIds(durationsMs: number[], flaggedDurationsMs?: number[]) {
  return [...calculateStatistics(durationsMs, flaggedDurationsMs).outlierReadingIds];
}

describe("the sample", () => {
  it("is empty when every reading is flagged", () => {
    expect(calculateStatistics([], [10_000])).toMatchObject({
      sampleStatus: "empty",
      flaggedReadingCount: 1,
      meanSeconds: null,
    });
  });

  it("has no deviation or precision with one reading", () => {
    expect(calculateStatistics([10_000])).toMatchObject({
      meanSeconds: 10,
      standardDeviationSeconds: null,
      precisionPercent: null,
    });
  });

  it("uses the sample standard deviation of the valid readings", () => {
    expect(calculateStatistics([8_000, 10_000, 12_000], [90_000]).standardDeviationSeconds).toBe(2);
  });

  it("is too small to judge with 4 valid readings", () => {
    expect(calculateStatistics([5_000, 9_000, 10_000, 20_000], [10_000])).toMatchObject({
      sampleStatus: "tooFew",
      missingReadingCount: 0,
    });
  });

  it("is enough with 5 identical readings", () => {
    expect(calculateStatistics(Array(5).fill(10_100))).toMatchObject({
      sampleStatus: "enough",
      precisionPercent: 0,
    });
  });

  it("needs 128 more readings after 10, 8, 12, 10 and 7 s", () => {
    // (2.7764 × 1.9494 ÷ (0.05 × 9.4))² = 132.6
    expect(calculateStatistics([10_000, 8_000, 12_000, 10_000, 7_000])).toMatchObject({
      sampleStatus: "imprecise",
      missingReadingCount: 128,
    });
  });

  it.each([
    [402, "enough", 0],
    [403, "imprecise", 1],
  ])(
    "with a deviation of %i ms around 10 s is %s",
    (deviationMs, sampleStatus, missingReadingCount) => {
      const durationsMs = [-1, -1, 0, 1, 1].map((sign) => 10_000 + sign * deviationMs);

      expect(calculateStatistics(durationsMs)).toMatchObject({ sampleStatus, missingReadingCount });
    },
  );
});

describe("suggested outliers", () => {
  it("lie on either side of the median", () => {
    expect(listOutlierIds([2_000, 9_900, 10_000, 10_100, 10_200, 30_000])).toEqual([
      "2000",
      "30000",
    ]);
  });

  it("still count in the mean", () => {
    expect(calculateStatistics([10_000, 10_000, 10_000, 10_000, 60_000]).meanSeconds).toBe(20);
  });

  it("need 5 valid readings", () => {
    expect(listOutlierIds([10_000, 10_000, 10_000, 60_000], [10_000])).toEqual([]);
  });

  it("never include a flagged reading", () => {
    expect(listOutlierIds(Array(5).fill(10_000), [60_000])).toEqual([]);
  });

  it("must exceed 25 % of the median, even when the MAD is 0", () => {
    expect(listOutlierIds([...Array(5).fill(10_000), 12_500, 12_501])).toEqual(["12501"]);
  });

  it("must exceed 3.5 · MAD ÷ 0.6745", () => {
    // The median is 10,000 ms and the MAD is 1,349 ms, so the limit is exactly 7,000 ms.
    expect(listOutlierIds([8_651, 8_651, 8_651, 10_000, 11_349, 17_000, 17_001])).toEqual([
      "17001",
    ]);
  });

  it("agree with the definition computed by two plain sorts", () => {
    function calculateMedian(values: number[]) {
      const sorted = [...values].sort((left, right) => left - right);
      return (sorted[Math.ceil(sorted.length / 2) - 1] + sorted[Math.floor(sorted.length / 2)]) / 2;
    }
    const duration = fc.oneof(
      { arbitrary: fc.integer({ min: 8_000, max: 12_000 }), weight: 3 },
      { arbitrary: fc.integer({ min: 50, max: 30_000 }), weight: 1 },
    );

    fc.assert(
      fc.property(fc.uniqueArray(duration, { minLength: 5, maxLength: 20 }), (durationsMs) => {
        const median = calculateMedian(durationsMs);
        const mad = calculateMedian(durationsMs.map((value) => Math.abs(value - median)));
        const limit = Math.max((3.5 * mad) / 0.6745, 0.25 * median);
        const expected = durationsMs.filter((value) => Math.abs(value - median) > limit);

        expect(listOutlierIds(durationsMs)).toEqual(expected.map(String));
      }),
      { seed: 4, numRuns: 1_000 },
    );
  });
});

describe("getCriticalT", () => {
  /** P(|T| ≤ t), by the finite series that exists for whole degrees of freedom. */
  function calculateCoverage(t: number, degreesOfFreedom: number) {
    const angle = Math.atan(t / Math.sqrt(degreesOfFreedom));
    const isOdd = degreesOfFreedom % 2 === 1;
    let term = isOdd ? Math.cos(angle) : 1;
    let sum = 0;
    for (let power = isOdd ? 1 : 0; power <= degreesOfFreedom - 2; power += 2) {
      sum += term;
      term *= ((power + 1) / (power + 2)) * Math.cos(angle) ** 2;
    }
    return isOdd ? (2 / Math.PI) * (angle + Math.sin(angle) * sum) : Math.sin(angle) * sum;
  }

  it("covers 95 % of the distribution at every sample size", () => {
    const degrees = [...Array.from({ length: 200 }, (_, index) => index + 1), 1_000, 19_999];
    const errors = degrees.map((degree) =>
      Math.abs(calculateCoverage(getCriticalT(degree), degree) - 0.95),
    );

    expect(Math.max(...errors)).toBeLessThan(1e-8);
  });
});
