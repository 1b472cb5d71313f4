import type { Page } from "@playwright/test";

import { captureState } from "../support/captureState";

async function scrollDown(page: Page, distance: number): Promise<void> {
  await page.mouse.move(100, 300);
  await page.mouse.wheel(0, distance);
}

captureState("results-summary", "results");
captureState("results-table", "resultsAtOperation");
captureState("results-one-operation", "resultsOneOperation");
captureState("results-untimed", "resultsUntimed");
captureState("results-no-operations", "resultsNoOperations");
captureState("results-incomplete", "resultsIncomplete");
captureState("results-incomplete-table", "resultsIncomplete", ({ page }) => scrollDown(page, 480));
captureState("results-tie", "resultsTie");
captureState("results-excluded", "resultsExcluded");
captureState("results-200-operations", "resultsLongLine");
captureState("results-operation-180", "resultsLongLineAtOperation", ({ page }) =>
  page.getByRole("heading", { name: "Operation 180" }).waitFor(),
);
captureState("results-extremes", "resultsExtremes");
captureState("results-extremes-table", "resultsExtremes", ({ page }) => scrollDown(page, 600));

captureState("element-editor-inherited", "elementEditor");
captureState("element-editor-steps", "elementEditor", ({ page }) => scrollDown(page, 2_000));
captureState("element-editor-overridden", "elementEditorExtremes");
captureState("element-editor-untimed", "elementEditorUntimed", ({ page }) =>
  scrollDown(page, 2_000),
);
captureState("element-editor-errors", "elementEditor", async ({ page, t }) => {
  await page.getByRole("textbox", { name: t("elementEditor.name") }).fill("");
  await page.getByRole("textbox", { name: t("elementEditor.frequency") }).fill("0");
  await page.getByRole("textbox", { name: t("elementEditor.rating") }).fill("200");
});
captureState("element-editor-unsaved", "elementEditor", async ({ page, t, pressButton }) => {
  await page.getByRole("switch").click();
  await pressButton(t("common.close"));
});
captureState("element-editor-delete", "elementEditor", ({ t, pressButton }) =>
  pressButton(t("common.delete")),
);

captureState("calculation-help", "calculationHelp");
captureState("calculation-help-end", "calculationHelp", ({ page }) => scrollDown(page, 5_000));
