/*
 * Has LibreOffice recalculate exported workbooks, some with edited cells, and compares the text
 * that it displays with the text that the app displays. Requires `soffice` on PATH.
 */
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { pathToFileURL } from "node:url";

import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";

import { MISSING_VALUE } from "../src/i18n/createFormatter";
import type { ReportModel } from "../src/reports/reportModel";
import { writeWorkbook } from "../src/reports/workbook/writeWorkbook";
import { type CellEdit, WORKBOOK_CASES } from "./workbookCheck/workbookCases";

/** Tab-separated UTF-8, cells as displayed, one file per sheet. */
const CSV_FILTER = "csv:Text - txt - csv (StarCalc):9,34,76,1,,1033,false,true,true,false,false,-1";

/** Applies `edits`, and removes every cached result so that LibreOffice has to calculate it. */
function prepareWorkbook(bytes: Uint8Array, edits: readonly CellEdit[]): Uint8Array {
  const parts = unzipSync(bytes);
  for (const [partPath, partBytes] of Object.entries(parts)) {
    const sheetNumber = Number(/worksheets\/sheet(\d+)\.xml$/.exec(partPath)?.[1]);
    if (!sheetNumber) continue;
    let xml = strFromU8(partBytes).replace(/<\/f><v[ >].*?<\/v>/g, "</f>");
    for (const { address, value } of edits.filter((edit) => edit.sheetNumber === sheetNumber)) {
      xml = xml.replace(new RegExp(`(<c r="${address}"[^>]*>).*?</c>`), `$1<v>${value}</v></c>`);
    }
    parts[partPath] = strToU8(xml);
  }
  return zipSync(parts);
}

function readRows(csvPath: string): string[][] {
  return readFileSync(csvPath, "utf8")
    .trimEnd()
    .split(/\r?\n/)
    .map((line) => line.split("\t"));
}

function assertElementsSheet(
  rows: string[][],
  { operations, i18n: { formatter } }: ReportModel,
): void {
  assert.deepEqual(
    rows.slice(1).map((row) => [3, 4, 5, 7, 9, 12].map((columnIndex) => row[columnIndex])),
    operations
      .flatMap(({ result }) => result.elementResults)
      .map((result) => [
        result.element.name,
        String(result.validReadingCount),
        ...[
          result.observedSeconds,
          result.normalSeconds,
          result.standardSeconds,
          result.secondsPerUnit,
        ].map(formatter.formatTime),
      ]),
  );
}

function assertSummarySheet(
  rows: string[][],
  { operations, result, i18n: { t, formatter } }: ReportModel,
): void {
  const figuresIndex = rows.findIndex(([label]) => label === t("results.bottleneck"));
  const headerIndex = rows.findIndex(([label]) => label === t("report.columns.number"));
  assert.deepEqual(
    rows.slice(figuresIndex, headerIndex).map((row) => row[2]),
    [
      result.bottlenecks.map(({ operation }) => operation.name).join(", ") || MISSING_VALUE,
      formatter.formatMinutesPerUnit(result.bottleneckMinutes),
      formatter.formatOutputPerHour(result.bottlenecks[0]?.outputPerHour ?? null),
      formatter.formatMinutesPerUnit(result.minutesPerUnit),
      ...(operations.length > 1 ? [formatter.formatPercent(result.balancePercent, 1)] : []),
      result.isIncomplete && operations.length > 0 ? t("report.partialFigures") : "",
    ],
  );
  assert.deepEqual(
    rows
      .slice(headerIndex + 1, headerIndex + 1 + operations.length)
      .map((row) => [1, 2, 3, 5, 6].map((columnIndex) => row[columnIndex])),
    operations.map(({ result: operationResult, isBottleneck }) => [
      operationResult.operation.name,
      formatter.formatMinutesPerUnit(operationResult.minutesPerUnit),
      formatter.formatOutputPerHour(operationResult.outputPerHour),
      formatter.formatTime(operationResult.secondsPerCycle),
      [
        isBottleneck && t("results.bottleneck"),
        operationResult.isIncomplete && t("common.incomplete"),
      ]
        .filter(Boolean)
        .join(", "),
    ]),
  );
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), "centimin-workbooks-"));
try {
  const workbookPaths = WORKBOOK_CASES.map(({ exportedModel, edits }, index) => {
    const workbookPath = path.join(outputDirectory, `${index}.xlsx`);
    writeFileSync(workbookPath, prepareWorkbook(writeWorkbook(exportedModel), edits));
    return workbookPath;
  });
  // A new profile has the default settings, and does not hand the job to a running LibreOffice.
  const profileOption = `-env:UserInstallation=${pathToFileURL(path.join(outputDirectory, "profile"))}`;
  execFileSync(
    "soffice",
    [
      profileOption,
      "--headless",
      "--convert-to",
      CSV_FILTER,
      "--outdir",
      outputDirectory,
      ...workbookPaths,
    ],
    {
      env: { ...process.env, LC_ALL: "C.UTF-8" },
      stdio: ["ignore", "ignore", "inherit"],
    },
  );

  WORKBOOK_CASES.forEach(({ name, expectedModel }, index) => {
    const readSheet = (sheet: "summary" | "elements"): string[][] =>
      readRows(
        path.join(
          outputDirectory,
          `${index}-${expectedModel.i18n.t(`report.sheets.${sheet}`)}.csv`,
        ),
      );
    console.log(`Checking: ${name}`);
    assertElementsSheet(readSheet("elements"), expectedModel);
    assertSummarySheet(readSheet("summary"), expectedModel);
  });
  console.log(`All ${WORKBOOK_CASES.length} recalculated workbooks equal the app's results.`);
} finally {
  rmSync(outputDirectory, { recursive: true });
}
