import { readFile } from "node:fs/promises";

import { expect, type Page, test } from "@playwright/test";
import { extractText, getDocumentProxy } from "unpdf";

import { readWorkbook } from "../../dev/testing/readWorkbook";
import { WEBKIT_PRINT_SCALE } from "../../src/reports/html/renderReportCss";
import { openPreview } from "../support/openPreview";

async function downloadReport(page: Page, scenario: string, format: "PDF" | "Excel") {
  await openPreview(page, scenario);
  await page.getByRole("radio", { name: format }).click();
  const downloadEvent = page.waitForEvent("download");
  await page.getByRole("button", { name: /Create and share|Créer et partager/ }).click();
  const download = await downloadEvent;
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** Prints the exported HTML while offline, and reads the PDF back. */
async function printReport(page: Page, scenario: string, scale = 1) {
  const { bytes } = await downloadReport(page, scenario, "PDF");
  await page.context().setOffline(true);
  const printPage = await page.context().newPage();
  await printPage.setContent(bytes.toString());
  const pdf = await getDocumentProxy(
    new Uint8Array(await printPage.pdf({ preferCSSPageSize: true, scale })),
  );
  const { text } = await extractText(pdf);
  const [, , , heightPt] = (await pdf.getPage(1)).view;
  return { pageTexts: text.map((pageText) => pageText.replace(/\s+/g, " ")), heightPt };
}

test("the PDF's first page gives the study's figures on A4", async ({ page }) => {
  const { pageTexts, heightPt } = await printReport(page, "export");

  expect(heightPt).toBeCloseTo(842, -1);
  expect(pageTexts[0]).toContain("Bottleneck: Stitch vamp 0.674 min per pair");
  expect(pageTexts[0]).toContain("Line output 89.1 pairs per hour");
  expect(pageTexts[0]).toContain("Stitch vamp seam 11 21.65 110% 23.82 1/1 15% 27.39 27.39");
  expect(pageTexts[0]).toContain("Normal = observed × rating.");
});

test("the PDF shows 13.92 and the names as typed", async ({ page }) => {
  const text = (await printReport(page, "exportSpecialNames")).pageTexts.join(" ");

  expect(text).toContain("11.00 110% 12.10 1/1 15% 13.92");
  for (const name of ["Costura 1/2: cano [dir.]", "Cut*", "cut sole", ">5", "=1+1", "<b>x</b>"]) {
    expect(text).toContain(name);
  }
});

test("no page break cuts a table or a chart of a 25-operation PDF", async ({ page }) => {
  const { pageTexts } = await printReport(page, "exportLongLine");

  expect(pageTexts.length).toBeGreaterThan(10);
  for (const text of pageTexts.slice(1)) {
    const countMatches = (pattern: RegExp) => text.match(pattern)?.length ?? 0;
    expect(countMatches(/Element n Observed/g)).toBe(countMatches(/ per cycle/g));
    expect(countMatches(/Seconds/g)).toBe(countMatches(/\bReading\b/g));
  }
});

test.describe("in Canadian French", () => {
  test.use({ locale: "fr-CA" });

  test("25 operations fit on the first Letter page at WebKit's scale", async ({ page }) => {
    const { pageTexts, heightPt } = await printReport(page, "exportLongLine", WEBKIT_PRINT_SCALE);

    expect(heightPt).toBeCloseTo(792, -1);
    expect(pageTexts[0]).toContain("Inspect and box 91,1/h 0,659 min");
    expect(pageTexts[0]).toContain("Centimin");
  });
});

test("the workbook is written without Node's Buffer, and keeps emoji", async ({ page }) => {
  const { fileName, bytes } = await downloadReport(page, "exportSpecialNames", "Excel");
  const workbook = readWorkbook(bytes);

  expect(fileName).toMatch(/^Costura 1 2 cano & 👟 \d{4}-\d\d-\d\d\.xlsx$/);
  expect(workbook.getSheet("Summary").A1.v).toBe("Costura 1/2: <cano> & 👟");
  expect(workbook.getSheet("Elements").J2.w).toBe("13.92");
});
