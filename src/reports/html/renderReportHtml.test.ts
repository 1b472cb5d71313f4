import { buildStudyTree } from "../../../dev/builders";
import {
  buildSampleReportModel,
  LONG_LINE_STUDY,
  SPECIAL_NAMES_STUDY,
} from "../../../dev/reportFixtures";
import { SAMPLE_STUDIES } from "../../../dev/sampleStudies";
import { renderReportHtml } from "./renderReportHtml";

const [UPPER_STITCHING] = SAMPLE_STUDIES;

function renderHtml(studyTree, options?) {
  return renderReportHtml(buildSampleReportModel(studyTree, options));
}

function renderOperationHtml(operation) {
  return renderHtml(buildStudyTree({ operations: [{ name: "Sew", ...operation }] }));
}

function extractText(html) {
  return html
    .replace(/^.*<body>/s, "")
    .replace(/<[^>]+>/g, " ")
    .replace(/\s+/g, " ")
    .trim();
}

function listTables(html, className) {
  return (
    html.match(new RegExp(`<table class="${className}">.*?</table>`, "g"))?.map(extractText) ?? []
  );
}

describe("figures", () => {
  it.each([
    "Product Runner 240 Workstation or line Line 3 Unit pairs Timed 10 Jan 2027",
    "Bottleneck: Stitch vamp 0.674 min per pair",
    "Line output 89.1 pairs per hour",
    "Standard time 1.995 min per pair",
    "Balance 74.0% 4 operations",
    "Skive edges 137.0/h 0.438 min",
    "Change bobbin Few readings 2 39.60 100% 39.60 1/25 15% 45.54 1.82",
    "Trim thread ±6.4%",
    "Post-bed machine, 8 stitches per inch.",
    "Standard = normal × (1 + allowance).",
  ])("include %j", (expectedText) => {
    expect(extractText(renderHtml(UPPER_STITCHING))).toContain(expectedText);
  });

  it.each([
    [{}, "Cut* Few readings 2 11.00 110% 12.10 1/1 15% 13.92 13.92"],
    [
      { language: "fr", decimalSeparator: "," },
      "Cut* Peu de relevés 2 11,00 110% 12,10 1/1 15% 13,92",
    ],
    [{ timeDisplay: "cmin" }, "Cut* Few readings 2 18.33 110% 20.17 1/1 15% 23.19"],
  ])("follow the preferences %j", (preferences, expectedText) => {
    expect(extractText(renderHtml(SPECIAL_NAMES_STUDY, { preferences }))).toContain(expectedText);
  });

  it("give the cycle's size for an element done twice per pair", () => {
    const html = renderOperationHtml({
      elements: [{ occurrenceCount: 2, allowance: 0, readings: [20_000] }],
    });

    expect(extractText(html)).toContain(
      "0.667 min per pair · 90.0 pairs per hour · 20.00 s per cycle (1 cycle = 0.5 pairs)",
    );
  });

  it("omit line output and balance for one operation", () => {
    expect(extractText(renderHtml(SPECIAL_NAMES_STUDY))).not.toMatch(/Line output|Balance/);
  });

  it("are dashes when nothing is timed", () => {
    const html = renderHtml(buildStudyTree({ operations: [{ elements: [{}] }, {}] }));

    expect(extractText(html)).toContain("Bottleneck — min per pair Line output — pairs per hour");
    expect(html).not.toMatch(/NaN|Infinity|undefined|null/);
  });
});

describe("marks", () => {
  it.each([
    "Timed 8 Jan 2027 – 10 Jan 2027",
    "2 operations are incomplete, so these figures are partial.",
    "No valid readings for: Sharpen the knife.",
    "Wait for the cart Excluded Few readings 1 9.10 100% 9.10 1/1 15% 10.47 (10.47)",
    "1 possible outlier",
    "Some stored records could not be read",
  ])("include %j", (expectedText) => {
    expect(extractText(renderHtml(LONG_LINE_STUDY, { hasDamagedData: true }))).toContain(
      expectedText,
    );
  });

  it("do not warn of damaged data when there is none", () => {
    expect(renderHtml(LONG_LINE_STUDY)).not.toContain("could not be read");
  });
});

describe("reading grids", () => {
  it("hold one session each, and mark a flagged reading", () => {
    const html = renderOperationHtml({
      sessions: [{ id: "first" }, { id: "second" }],
      elements: [
        { name: "A", readings: [1_000, { durationMs: 2_000, flagged: true }] },
        { name: "B", readings: [3_000, { durationMs: 4_000, sessionId: "second", cycle: 1 }] },
      ],
    });

    expect(listTables(html, "readings")).toEqual(["Sew 1 2 A 1.00 ×2.00 B 3.00", "Sew 1 B 4.00"]);
  });

  it("keep both readings of an element that occurs twice in a cycle", () => {
    const html = renderOperationHtml({
      elements: [{ readings: [1_000, { durationMs: 2_000, cycle: 1 }] }],
    });

    expect(html).toContain("<td>1.00<br>2.00</td>");
  });

  it("continue in a new table after 12 cycles", () => {
    const html = renderOperationHtml({
      elements: [{ name: "A", readings: Array(14).fill(1_000) }],
    });

    expect(listTables(html, "readings")[1]).toBe("Sew 13 14 A 1.00 1.00");
  });
});

describe("the document", () => {
  it("repeats the header of a table of 40 elements every 12 rows", () => {
    const tables = listTables(renderOperationHtml({ elements: Array(40).fill({}) }), "elements");

    expect(tables.map((text) => text.slice(0, 20))).toEqual(Array(4).fill("Element n Observed s"));
  });

  it.each([
    ["summary", '<table class="elements">'],
    ["readings", '<table class="readings">'],
    ["chart", '<svg class="chart"'],
    ["photo", "<img"],
  ])("has the %s section only when it is chosen", (section, markup) => {
    expect(renderHtml(UPPER_STITCHING)).toContain(markup);
    expect(renderHtml(UPPER_STITCHING, { sections: { [section]: false } })).not.toContain(markup);
  });

  it("keeps markup in any user text from becoming an element", () => {
    const text = "<i>";
    const operation = {
      name: text,
      sessions: [{ mode: "video", videoLabel: text }],
      elements: [
        { name: text, frequencyN: 2, readings: [1_000] },
        { name: text, frequencyN: 2 },
      ],
    };
    const studyTree = buildStudyTree({
      title: text,
      product: text,
      station: text,
      unit: text,
      notes: text,
      operations: [operation, operation],
    });

    expect(renderHtml(studyTree)).not.toContain(text);
  });

  it("references no external resource", () => {
    expect(renderHtml(UPPER_STITCHING)).not.toMatch(
      /https?:|url\(|@import|<link|<script|src="(?!data:)/,
    );
  });

  it.each([
    ["FR", "size: 595pt 842pt"],
    ["US", "size: 612pt 792pt"],
  ])("uses the paper of region %s", (regionCode, expectedRule) => {
    expect(renderHtml(UPPER_STITCHING, { regionCode })).toContain(expectedRule);
  });
});
