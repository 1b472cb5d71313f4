import fc from "fast-check";

import { buildStudyTree } from "../../../dev/builders";
import { formatDecimal } from "../numbers/formatDecimal";
import { formatMinutesPerUnit } from "../numbers/formatMinutesPerUnit";
import { formatOutputPerHour } from "../numbers/formatOutputPerHour";
import { formatTimeInUnit } from "../numbers/formatTimeInUnit";
import { calculateStudyResult } from "./calculateStudyResult";

/* Compares every displayed figure with the same formulas in exact BigInt fractions. */

type Fraction = [numerator: bigint, denominator: bigint];

const scaleFraction = ([n, d]: Fraction, numerator: number, denominator = 1): Fraction => [
  n * BigInt(numerator),
  d * BigInt(denominator),
];
const divideFractions = ([a, b]: Fraction, [c, d]: Fraction): Fraction => [a * d, b * c];
const sumFractions = (fractions: Fraction[]) =>
  fractions.reduce(([a, b], [c, d]) => [a * d + c * b, b * d]);
const roundFraction = ([n, d]: Fraction, decimalCount: number) =>
  (2n * n * 10n ** BigInt(decimalCount) + d) / (2n * d);

/** Adds decimals, up to 3 significant digits, when the rounded digits are below `minDigits`. */
function formatFraction(fraction: Fraction, minDecimalCount: number, minDigits = 1n) {
  let decimalCount = minDecimalCount;
  if (roundFraction(fraction, decimalCount) < minDigits) {
    while (roundFraction(fraction, decimalCount) < 100n) decimalCount += 1;
  }
  const digits = String(roundFraction(fraction, decimalCount)).padStart(decimalCount + 1, "0");
  return `${digits.slice(0, -decimalCount)}.${digits.slice(-decimalCount)}`;
}

const formatExactTime = (seconds: Fraction) => [
  formatFraction(seconds, 2),
  formatFraction(scaleFraction(seconds, 1, 60), 3),
  formatFraction(scaleFraction(seconds, 100, 60), 2),
];
const formatExactMinutes = (seconds: Fraction) =>
  formatFraction(scaleFraction(seconds, 1, 60), 3, 100n);
const formatExactOutput = (seconds: Fraction) =>
  formatFraction(divideFractions([3600n, 1n], seconds), 1);

function calculateExactTimes({ readings, rating, allowance, occurrenceCount, frequencyN }) {
  const totalMs = readings.reduce((sum, durationMs) => sum + durationMs);
  const observed: Fraction = [BigInt(totalMs), BigInt(readings.length * 1000)];
  const normal = scaleFraction(observed, Math.round(rating * 100), 10_000);
  const standard = scaleFraction(normal, 10_000 + Math.round(allowance * 100), 10_000);
  return [observed, normal, standard, scaleFraction(standard, occurrenceCount, frequencyN)];
}

function listExpectedFigures(operations) {
  const totals = operations.map((elements) =>
    sumFractions(elements.map((element) => calculateExactTimes(element)[3])),
  );
  const studyTotal = sumFractions(totals);
  const bottleneck = totals.reduce((left, right) =>
    right[0] * left[1] > left[0] * right[1] ? right : left,
  );
  const balance = scaleFraction(divideFractions(studyTotal, bottleneck), 100, totals.length);
  return {
    study: [
      formatExactMinutes(studyTotal),
      formatExactMinutes(bottleneck),
      formatExactOutput(bottleneck),
      formatFraction(balance, 1),
    ],
    operations: operations.map((elements, index) => {
      const [cyclic] = [...elements].sort(
        (left, right) =>
          left.frequencyN - right.frequencyN || left.occurrenceCount - right.occurrenceCount,
      );
      return [
        formatExactMinutes(totals[index]),
        formatExactOutput(totals[index]),
        formatExactTime(scaleFraction(totals[index], cyclic.frequencyN, cyclic.occurrenceCount)),
        elements.map((element) => calculateExactTimes(element).map(formatExactTime)),
      ];
    }),
  };
}

function listDisplayedFigures(operations) {
  const formatTime = (seconds) =>
    ["s", "min", "cmin"].map((unit) => formatTimeInUnit(seconds, unit, "."));
  const result = calculateStudyResult(
    buildStudyTree({ operations: operations.map((elements) => ({ elements })) }),
  );
  return {
    study: [
      formatMinutesPerUnit(result.minutesPerUnit, "."),
      formatMinutesPerUnit(result.bottleneckMinutes, "."),
      formatOutputPerHour(result.lineOutputPerHour, "."),
      formatDecimal(result.balancePercent, 1, "."),
    ],
    operations: result.operationResults.map((operation) => [
      formatMinutesPerUnit(operation.minutesPerUnit, "."),
      formatOutputPerHour(operation.outputPerHour, "."),
      formatTime(operation.secondsPerCycle),
      operation.elementResults.map((element) =>
        [
          element.observedSeconds,
          element.normalSeconds,
          element.standardSeconds,
          element.secondsPerUnit,
        ].map(formatTime),
      ),
    ]),
  };
}

const generateInteger = (min: number, max: number) => fc.integer({ min, max });
const generateReadings = (durationMs) => fc.array(durationMs, { minLength: 1, maxLength: 8 });

const ELEMENT_ARBITRARIES = {
  "whole seconds and round percentages, where ties are common": fc.record({
    readings: generateReadings(generateInteger(1, 120).map((seconds) => seconds * 1000)),
    rating: generateInteger(10, 30).map((step) => step * 5),
    allowance: generateInteger(0, 30),
    occurrenceCount: generateInteger(1, 2),
    frequencyN: fc.constantFrom(1, 1, 1, 2, 4, 10, 25),
  }),
  "any input within the limits": fc.record({
    readings: generateReadings(
      fc.oneof(generateInteger(50, 60_000), generateInteger(50, 14_400_000)),
    ),
    rating: generateInteger(5_000, 15_000).map((hundredths) => hundredths / 100),
    allowance: generateInteger(0, 10_000).map((hundredths) => hundredths / 100),
    occurrenceCount: generateInteger(1, 100),
    frequencyN: generateInteger(1, 10_000),
  }),
  "the limits themselves": fc.record({
    readings: generateReadings(fc.constantFrom(50, 14_400_000)),
    rating: fc.constantFrom(50, 150),
    allowance: fc.constantFrom(0, 100),
    occurrenceCount: fc.constantFrom(1, 100),
    frequencyN: fc.constantFrom(1, 10_000),
  }),
};

it.each(Object.entries(ELEMENT_ARBITRARIES))("displays the exact digits for %s", (_, element) => {
  const operation = fc.array(element, { minLength: 1, maxLength: 5 });

  fc.assert(
    fc.property(fc.array(operation, { minLength: 2, maxLength: 4 }), (operations) => {
      expect(listDisplayedFigures(operations)).toEqual(listExpectedFigures(operations));
    }),
    { seed: 4, numRuns: 500 },
  );
});
