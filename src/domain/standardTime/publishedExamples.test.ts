import { buildStudyTree, type ElementSpec, type StudySpec } from "../../../dev/builders";
import { formatDecimal } from "../numbers/formatDecimal";
import { formatMinutesPerUnit } from "../numbers/formatMinutesPerUnit";
import { formatOutputPerHour } from "../numbers/formatOutputPerHour";
import { formatTimeInUnit } from "../numbers/formatTimeInUnit";
import { calculateReadingStatistics } from "./calculateReadingStatistics";
import { calculateStudyResult } from "./calculateStudyResult";

/* Worked examples from public course and trade pages. Each test names its source. */

function calculateOperation(study: StudySpec, elements: ElementSpec[]) {
  return calculateStudyResult(buildStudyTree({ ...study, operations: [{ elements }] }))
    .operationResults[0];
}

// coursehero.com/file/24703606
it("prorates an element that occurs every 10 units", () => {
  const operation = calculateOperation({ defaultAllowance: 14 }, [
    { readings: [208_200] },
    { readings: [222_000], frequencyN: 10 },
  ]);

  expect(formatMinutesPerUnit(operation.minutesPerUnit, ".")).toBe("4.378");
});

// indextestingapp.uonbi.ac.ke/preguntia/14003372
it("rates the mean of five readings and adds the allowance", () => {
  const operation = calculateOperation({ defaultRating: 120, defaultAllowance: 20 }, [
    { readings: [27_000, 19_000, 20_000, 21_000, 13_000] },
  ]);
  const [element] = operation.elementResults;

  expect(formatTimeInUnit(element.observedSeconds, "s", ".")).toBe("20.00");
  expect(formatTimeInUnit(element.normalSeconds, "s", ".")).toBe("24.00");
  expect(formatTimeInUnit(element.standardSeconds, "s", ".")).toBe("28.80");
  expect(formatOutputPerHour(operation.outputPerHour, ".")).toBe("125.0");
});

// noorbutex.blogspot.com/2015/01
it("shortens the time of an operator rated below 100", () => {
  const [element] = calculateOperation({ defaultRating: 80, defaultAllowance: 30 }, [
    { readings: [36_000] },
  ]).elementResults;

  expect(formatTimeInUnit(element.normalSeconds, "min", ".")).toBe("0.480");
  expect(formatTimeInUnit(element.standardSeconds, "min", ".")).toBe("0.624");
});

// expertsmind.com, question 30136653
it("applies an allowance with two decimals", () => {
  const operation = calculateOperation({ defaultRating: 120, defaultAllowance: 33.33 }, [
    { readings: [300_000] },
  ]);

  expect(formatMinutesPerUnit(operation.minutesPerUnit, ".")).toBe("8.000");
  expect(formatOutputPerHour(operation.outputPerHour, ".")).toBe("7.5");
});

// scribd.com/doc/7351507
it("finds the bottleneck, output and balance of a seven-operation line", () => {
  const durationsMs = [132_000, 204_000, 246_000, 162_000, 102_000, 198_000, 156_000];
  const operations = durationsMs.map((durationMs) => ({ elements: [{ readings: [durationMs] }] }));

  const result = calculateStudyResult(buildStudyTree({ defaultAllowance: 0, operations }));

  expect(result.bottlenecks.map(({ operation }) => operation.name)).toEqual(["Operation 3"]);
  expect(formatMinutesPerUnit(result.bottleneckMinutes, ".")).toBe("4.100");
  expect(formatOutputPerHour(result.lineOutputPerHour, ".")).toBe("14.6");
  expect(formatDecimal(result.balancePercent, 1, ".")).toBe("69.7");
});

// scribd.com/document/423724695
it("gives the precision of five readings with Student's t", () => {
  const [{ readings }] = calculateOperation({}, [
    { readings: [10_000, 8_000, 12_000, 10_000, 7_000] },
  ]).elementResults;

  expect(formatDecimal(calculateReadingStatistics(readings).precisionPercent, 1, ".")).toBe("25.7");
});
