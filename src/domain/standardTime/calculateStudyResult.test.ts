import { buildStudyTree, type ElementSpec } from "../../../dev/builders";
import { launchStoreWithStudies, listStudyTrees } from "../../../dev/testing/storeHarness";
import { formatMinutesPerUnit } from "../numbers/formatMinutesPerUnit";
import { calculateStudyResult } from "./calculateStudyResult";

function buildLine(id: string, operations: ElementSpec[][]) {
  return buildStudyTree({
    id,
    defaultAllowance: 0,
    operations: operations.map((elements) => ({ elements })),
  });
}

function calculateLine(...operations: ElementSpec[][]) {
  return calculateStudyResult(buildLine("study", operations));
}

function listBottleneckNames({ bottlenecks }) {
  return bottlenecks.map(({ operation }) => operation.name);
}

describe("the line", () => {
  it("sums its operations and runs at the bottleneck's output", () => {
    expect(calculateLine([{ readings: [30_000] }], [{ readings: [60_000] }])).toMatchObject({
      minutesPerUnit: 1.5,
      bottleneckMinutes: 1,
      lineOutputPerHour: 60,
      balancePercent: 75,
      isIncomplete: false,
    });
  });

  it("has a bottleneck but no line output or balance with one operation", () => {
    const result = calculateLine([{ readings: [30_000] }]);

    expect(listBottleneckNames(result)).toEqual(["Operation 1"]);
    expect(result).toMatchObject({ lineOutputPerHour: null, balancePercent: null });
  });

  it("is incomplete, with partial figures, when one operation is untimed", () => {
    expect(calculateLine([{ readings: [30_000] }], [{}])).toMatchObject({
      minutesPerUnit: 0.5,
      bottleneckMinutes: 0.5,
      isIncomplete: true,
    });
  });

  it.each([
    ["no operation", []],
    ["no reading", [[{}], [{}]]],
  ])("has no figures with %s", (_, operations) => {
    expect(calculateLine(...operations)).toMatchObject({
      minutesPerUnit: null,
      bottlenecks: [],
      bottleneckMinutes: null,
      lineOutputPerHour: null,
      balancePercent: null,
      isIncomplete: true,
    });
  });

  it("rounds a tie up after summing 200 operations", () => {
    // 200 × 2.565 s × 1.15 = 9.8325 min, which a plain sum gives as 9.832499999999948.
    const operations = Array.from({ length: 200 }, () => [{ readings: [2_565], allowance: 15 }]);

    expect(formatMinutesPerUnit(calculateLine(...operations).minutesPerUnit, ".")).toBe("9.833");
  });
});

describe("bottleneck ties", () => {
  it("include equal times whose floating-point sums differ", () => {
    const result = calculateLine([{ readings: [100] }, { readings: [200] }], [{ readings: [300] }]);

    expect(listBottleneckNames(result)).toEqual(["Operation 1", "Operation 2"]);
  });

  it("exclude different times that display alike", () => {
    const result = calculateLine([{ readings: [48_000] }], [{ readings: [48_001] }]);

    expect(listBottleneckNames(result)).toEqual(["Operation 2"]);
  });
});

describe("after a change in the store", () => {
  const operations = [[{ readings: [30_000] }], [{ readings: [60_000] }]];

  async function calculateAroundChange(applyChange) {
    const store = await launchStoreWithStudies(
      buildLine("changed", operations),
      buildLine("other", operations),
    );
    const before = listStudyTrees(store).map(calculateStudyResult);
    applyChange(store.actions, listStudyTrees(store)[0]);
    return { before, after: listStudyTrees(store).map(calculateStudyResult) };
  }

  function editFirstReading(actions, { operationTrees }) {
    const [reading] = operationTrees[0].elementTrees[0].readings;
    actions.changeReadings("changed", { savedReadings: [{ ...reading, durationMs: 90_000 }] });
  }

  it("recomputes only the study of an edited reading", async () => {
    const { before, after } = await calculateAroundChange(editFirstReading);

    expect(after[0].minutesPerUnit).toBe(2.5);
    expect(after[1]).toBe(before[1]);
  });

  it("reuses the results of that study's other operations", async () => {
    const { before, after } = await calculateAroundChange(editFirstReading);

    expect(after[0].operationResults[1]).toBe(before[0].operationResults[1]);
  });

  it.each([
    [{ defaultRating: 120 }, "1.800"],
    [{ defaultAllowance: 10 }, "1.650"],
  ])("follows the study's new default %j", async (defaults, expectedMinutes) => {
    const { after } = await calculateAroundChange((actions, { study }) =>
      actions.updateStudy("changed", { ...study, ...defaults }),
    );

    expect(formatMinutesPerUnit(after[0].minutesPerUnit, ".")).toBe(expectedMinutes);
  });
});
