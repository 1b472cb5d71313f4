import { buildElement, buildStudyTree, type ElementSpec } from "../../dev/builders";
import { DEFAULT_PREFERENCES } from "../domain/preferences/preferencesSchema";
import { calculateReadingStatistics } from "../domain/standardTime/calculateReadingStatistics";
import { calculateStudyResult } from "../domain/standardTime/calculateStudyResult";
import { createI18n } from "./createI18n";
import { describeFrequency } from "./describeFrequency";
import {
  describeCycleSize,
  describeElementMarks,
  describeIncompleteOperation,
  describeSampleSize,
} from "./describeResults";

const i18n = createI18n(DEFAULT_PREFERENCES, {
  languageTags: ["en"],
  regionCode: null,
  decimalSeparator: ".",
});
const STABLE_READINGS = [10_000, 10_100, 9_900, 10_000, 10_000];
const SCATTERED_READINGS = [10_000, 8_000, 12_000, 10_000, 7_000];

function calculateOperation(...elements: ElementSpec[]) {
  return calculateStudyResult(buildStudyTree({ operations: [{ elements }] })).operationResults[0];
}

it.each([
  ["enough readings", { readings: STABLE_READINGS }, []],
  ["no readings", {}, ["No readings"]],
  ["only flagged readings", { readings: [{ flagged: true }] }, ["All abnormal"]],
  ["4 readings", { readings: STABLE_READINGS.slice(1) }, ["Few readings"]],
  ["scattered readings", { readings: SCATTERED_READINGS }, ["±25.7%"]],
  ["an outlier", { readings: [...Array(30).fill(10_000), 13_000] }, ["1 possible outlier"]],
  ["no readings, excluded", { excluded: true }, ["Excluded"]],
])("marks an element with %s", (_, element, expectedLabels) => {
  const marks = describeElementMarks(calculateOperation(element).elementResults[0], i18n);

  expect(marks.map(({ label }) => label)).toEqual(expectedLabels);
});

it.each([
  [[96_000, 96_010, 95_990, 96_000, 96_000], "±0.00915%"],
  [Array(7).fill(12_100), "±0.0%"],
])("shows a precision of zero only for identical readings: %j", (readings, expectedPrecision) => {
  const [result] = calculateOperation({ readings }).elementResults;

  expect(describeSampleSize(calculateReadingStatistics(result.readings), i18n).detail).toBe(
    `The mean is within ${expectedPrecision} at 95% confidence.`,
  );
});

it.each([
  [STABLE_READINGS, "Enough readings"],
  [SCATTERED_READINGS, "Time about 128 more readings to reach ±5%"],
  [[10_000], "Too few readings to judge"],
])("advises on the sample %j", (readings, expectedTitle) => {
  const [result] = calculateOperation({ readings }).elementResults;

  expect(describeSampleSize(calculateReadingStatistics(result.readings), i18n).title).toBe(
    expectedTitle,
  );
});

it.each([
  [[], "This operation has no elements yet."],
  [[{ excluded: true }], "Every element is excluded, so there is nothing to add up."],
  [[{ name: "Trim" }, { readings: [500] }, { name: "Fold" }], "No valid readings for: Trim, Fold."],
  [[{ readings: [500] }], null],
])("explains the totals of the elements %j", (elements, expectedMessage) => {
  expect(describeIncompleteOperation(calculateOperation(...elements), i18n)).toBe(expectedMessage);
});

it.each([
  [{}, null],
  [{ frequencyN: 2 }, "1 cycle = 2 pairs"],
  [{ occurrenceCount: 2 }, "1 cycle = 0.5 pairs"],
])("states the cycle size for %j", (element, expectedText) => {
  expect(describeCycleSize(calculateOperation(element), "pairs", i18n)).toBe(expectedText);
});

it.each([
  [{}, "Once per pair"],
  [{ frequencyN: 25 }, "Once every 25 pairs"],
  [{ occurrenceCount: 2 }, "2 times per pair"],
  [{ occurrenceCount: 3, frequencyN: 10 }, "3 times every 10 pairs"],
])("describes the frequency %j", (element, expectedText) => {
  expect(describeFrequency(buildElement(element), "pairs", i18n)).toBe(expectedText);
});
