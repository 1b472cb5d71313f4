import fc from "fast-check";

import { buildReportFileName } from "./buildReportFileName";

const DATE = new Date(2027, 0, 10, 23, 59);

describe("buildReportFileName", () => {
  it.each([
    ["Upper stitching", "Upper stitching 2027-01-10.pdf"],
    ["Costura 1/2: cano [dir.]", "Costura 1 2 cano dir. 2027-01-10.pdf"],
    ["Piqûre d’empeigne 縫製 👟", "Piqûre d’empeigne 縫製 👟 2027-01-10.pdf"],
    ["../../line\n3 #2 100%", "line 3 2 100 2027-01-10.pdf"],
    ['<>:"/\\|?*', "Centimin 2027-01-10.pdf"],
  ])("names the study %j with the local date", (title, expectedFileName) => {
    expect(buildReportFileName(title, DATE, "pdf")).toBe(expectedFileName);
  });

  it("truncates a long title between code points", () => {
    expect(buildReportFileName("👟".repeat(60), DATE, "xlsx")).toBe(
      `${"👟".repeat(55)} 2027-01-10.xlsx`,
    );
  });

  it("returns a visible name of at most 255 bytes without reserved characters for any title", () => {
    fc.assert(
      fc.property(fc.string({ unit: "binary", maxLength: 120, size: "max" }), (title) => {
        const fileName = buildReportFileName(title, DATE, "xlsx");

        expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
        expect(fileName).not.toMatch(/^[. ]|[\\/:*?"<>|\p{Cc}]/u);
      }),
      { seed: 6 },
    );
  });
});
