import { unzipSync } from "fflate";

import { buildStudyTree } from "../../../dev/builders";
import { FakePhotos } from "../../../dev/FakePhotos";
import {
  buildSampleReportModel,
  LONG_LINE_STUDY,
  SPECIAL_NAMES_STUDY,
} from "../../../dev/reportFixtures";
import { SAMPLE_STUDIES } from "../../../dev/sampleStudies";
import { readWorkbook } from "../../../dev/testing/readWorkbook";
import { writeWorkbook } from "./writeWorkbook";

const [UPPER_STITCHING] = SAMPLE_STUDIES;

function exportWorkbook(studyTree, options?) {
  return readWorkbook(writeWorkbook(buildSampleReportModel(studyTree, options)));
}

function buildOneElementStudy(element) {
  return buildStudyTree({ operations: [{ elements: [element] }] });
}

function findField(workbook, label) {
  return workbook.getRows(workbook.visibleSheetNames[0]).find((row) => row[0] === label)?.[2];
}

describe("sheets", () => {
  it.each([
    [{}, ["Summary", "Elements", "Readings", "Charts"]],
    [{ readings: false }, ["Summary", "Elements", "Charts"]],
    [{ chart: false }, ["Summary", "Elements", "Readings"]],
    [{ summary: false }, ["Study", "Readings", "Charts"]],
    [{ summary: false, readings: false, chart: false }, ["Study"]],
  ])("with sections %j are %j", (sections, expectedSheetNames) => {
    expect(exportWorkbook(UPPER_STITCHING, { sections }).visibleSheetNames).toEqual(
      expectedSheetNames,
    );
  });

  it("have translated names, which the formulas use", () => {
    const workbook = exportWorkbook(UPPER_STITCHING, { preferences: { language: "fr" } });

    expect(workbook.getSheet("Éléments").F2.f).toContain("'Relevés'!$G:$G");
  });

  it.each([1, 2, 3, 4])("freeze the header of sheet %i", (sheetNumber) => {
    expect(
      exportWorkbook(UPPER_STITCHING).getPartXml(`xl/worksheets/sheet${sheetNumber}.xml`),
    ).toContain('<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>');
  });

  it("give a header cell the dark fill, also in a later export with other styles", () => {
    exportWorkbook(LONG_LINE_STUDY, { hasDamagedData: true });
    const workbook = exportWorkbook(UPPER_STITCHING);
    const styles = workbook.getPartXml("xl/styles.xml");

    const [, styleIndex] = workbook
      .getPartXml("xl/worksheets/sheet3.xml")
      .match(/<c r="B1" s="(\d+)"/);
    const [, fillId] = [...styles.split("<cellXfs")[1].matchAll(/fillId="(\d+)"/g)][styleIndex];
    expect(styles.match(/<fill>.*?<\/fill>/g)[fillId]).toContain('rgb="ff1c1917"');
  });
});

describe("Summary", () => {
  it.each([
    ["Product", "Runner 240"],
    ["Timed", "10 Jan 2027"],
    ["Bottleneck", "Stitch vamp"],
    ["Bottleneck (min per pair)", "0.674"],
    ["Line output (pairs per hour)", "89.1"],
    ["Standard time (min per pair)", "1.995"],
    ["Balance", "74.0%"],
  ])("shows %s as %s", (label, expectedText) => {
    expect(findField(exportWorkbook(UPPER_STITCHING), label)).toBe(expectedText);
  });

  it("lists every tied bottleneck", () => {
    const operations = ["X", "Y"].map((name) => ({ name, elements: [{ readings: [30_000] }] }));

    expect(findField(exportWorkbook(buildStudyTree({ operations })), "Bottleneck")).toBe("X, Y");
  });

  it.each([
    "Some stored records could not be read, so readings may be missing from this report.",
    "An operation is incomplete, so these figures are partial.",
    "Incomplete",
    "The lasting machine was serviced the week before.",
    "Standard = normal × (1 + allowance).",
  ])("says %j", (expectedText) => {
    const rows = exportWorkbook(LONG_LINE_STUDY, { hasDamagedData: true }).getRows("Summary");

    expect(rows.flat()).toContain(expectedText);
  });
});

describe("Elements", () => {
  it("shows readings of 10 s and 12 s at rating 110 and allowance 15 as 11.00, 12.10 and 13.92", () => {
    const { F2, H2, J2 } = exportWorkbook(SPECIAL_NAMES_STUDY).getSheet("Elements");

    expect([F2, H2, J2]).toMatchObject([
      { t: "n", v: 11, w: "11.00" },
      { t: "n", v: 12.1, w: "12.10" },
      { t: "n", v: 13.915, w: "13.92" },
    ]);
  });

  it("keeps names with wildcards and operators as text, each with its own mean", () => {
    const rows = exportWorkbook(SPECIAL_NAMES_STUDY).getRows("Elements").slice(1);

    expect(rows.map((row) => [row[3], row[5]])).toEqual([
      ["Cut*", "11.00"],
      ["cut sole", "2.50"],
      ["Cut sole", "4.50"],
      [">5", "6.50"],
      ["=1+1", "8.50"],
      ["<b>x</b>", "14.50"],
    ]);
  });

  it("writes no formula for a name that starts with an equals sign", () => {
    expect(exportWorkbook(SPECIAL_NAMES_STUDY).getSheet("Elements").D6.f).toBeUndefined();
  });

  it("encodes a name that looks like a character escape, and drops an unpaired surrogate", () => {
    const workbook = exportWorkbook(buildOneElementStudy({ name: "a_x0041_\uD83D" }));

    expect(workbook.getPartXml("xl/worksheets/sheet2.xml")).toContain("<v>a_x005F_x0041_</v>");
  });

  it("follows the study's default only where the element has no value of its own", () => {
    const { G2, I2 } = exportWorkbook(buildOneElementStudy({ allowance: 0 })).getSheet("Elements");

    expect([G2.f, I2.f, I2.v]).toEqual(["'Summary'!$C$6", undefined, 0]);
  });

  it("holds observed times as values and still calculates the rest without the readings section", () => {
    const { F2, H2 } = exportWorkbook(SPECIAL_NAMES_STUDY, {
      sections: { readings: false },
    }).getSheet("Elements");

    expect([F2.v, F2.f, H2.f]).toEqual([11, undefined, expect.stringContaining("F2*G2/100")]);
  });

  it.each([
    ["min", "0.232"],
    ["cmin", "23.19"],
  ])("shows times in %s", (timeDisplay, expectedText) => {
    expect(
      exportWorkbook(SPECIAL_NAMES_STUDY, { preferences: { timeDisplay } }).getSheet("Elements").J2
        .w,
    ).toBe(expectedText);
  });

  it("shows a dash and a mark for an element without readings", () => {
    const [, row] = exportWorkbook(buildOneElementStudy({})).getRows("Elements");

    expect([row[5], row[9], row[14]]).toEqual(["—", "—", "No readings"]);
  });

  it("marks an excluded element", () => {
    const [, row] = exportWorkbook(
      buildOneElementStudy({ excluded: true, readings: [1_000] }),
    ).getRows("Elements");

    expect(row.slice(13)).toEqual(["1", "Excluded, Few readings"]);
  });
});

describe("Readings", () => {
  it("stores a reading unrounded, with its flag", () => {
    const workbook = exportWorkbook(
      buildOneElementStudy({ readings: [{ durationMs: 12_345, flagged: true }] }),
    );

    expect(workbook.getSheet("Readings")).toMatchObject({
      G2: { v: 12.345, z: "0.00" },
      H2: { v: 1 },
    });
  });
});

describe("drawings", () => {
  it("include one scatter chart per timed element", () => {
    const { partPaths } = exportWorkbook(UPPER_STITCHING);

    expect(partPaths.filter((path) => path.startsWith("xl/charts/"))).toHaveLength(12);
  });

  it("plot valid readings, flagged readings and the mean from the element's own rows", () => {
    const elements = [
      { readings: [1_000] },
      { readings: [10_000, { durationMs: 30_000, flagged: true }, 12_000] },
    ];
    const chartXml = exportWorkbook(buildStudyTree({ operations: [{ elements }] })).getPartXml(
      "xl/charts/chart4_2.xml",
    );

    const ranges = [...chartXml.matchAll(/<c:f>'Readings'!(.*?)<\/c:f>(.*?)<\/c:numRef>/g)].map(
      ([, range, cache]) => [
        range,
        ...[...cache.matchAll(/<c:v>(.*?)</g)].map(([, value]) => Number(value)),
      ],
    );
    expect(ranges).toEqual([
      ["$I$3:$I$5", 1, -1, 3],
      ["$G$3:$G$5", 10, 30, 12],
      ["$J$3:$J$5", -1, 2, -1],
      ["$G$3:$G$5", 10, 30, 12],
      ["$K$3:$L$3", 0, 4],
      ["$M$3:$N$3", 11, 11],
    ]);
  });

  it("start the y axis at zero when the times are identical", () => {
    const workbook = exportWorkbook(buildOneElementStudy({ readings: [9_100, 9_100] }));

    expect(workbook.getPartXml("xl/charts/chart4_1.xml")).toContain(
      '<c:axId val="2"/><c:scaling><c:min val="0"/>',
    );
  });

  it("embed the photo's bytes", () => {
    const parts = unzipSync(writeWorkbook(buildSampleReportModel(UPPER_STITCHING)));

    expect(Buffer.from(parts["xl/media/image1_1.jpeg"]).toString("base64")).toBe(
      new FakePhotos().files.get("photos/sample-shoe.jpg"),
    );
  });

  it.each([
    ["the section is off", { sections: { photo: false } }],
    ["the file is not a JPEG", { photoBase64: btoa("truncated file contents") }],
  ])("omit the photo when %s", (_reason, options) => {
    expect(exportWorkbook(UPPER_STITCHING, options).partPaths).not.toContain(
      "xl/media/image1_1.jpeg",
    );
  });
});
