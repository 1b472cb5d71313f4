import { expect, type Page, test } from "@playwright/test";

import { clickButtons } from "../support/clickButtons";
import { openPreview } from "../support/openPreview";
import { pickVideoFile } from "../support/videoActions";

const JUMP = "Forward 5 seconds";
const READING_ROW = /, Cycle 1, /;

function doubleClickButton(page: Page, name: string): Promise<void> {
  return page.getByRole("button", { name, exact: true }).dblclick();
}

/** Marks one reading, moves the playhead past it and selects it. */
async function adjustFirstReading(page: Page): Promise<void> {
  await openPreview(page, "videoNewSession");
  await pickVideoFile(page, "line3-vamp.mp4");
  await clickButtons(page, "Mark", JUMP, "Mark", JUMP, READING_ROW);
}

test("a double tap on Start does not end the first element", async ({ page }) => {
  await openPreview(page, "liveTimer");
  await doubleClickButton(page, "Start");

  await expect(page.getByRole("button", { name: /^End Pick up and align/ })).toBeVisible();
  expect(await page.getByText(/^Not recorded/).count()).toBe(0);
});

test("a double tap on Done does not press Mark", async ({ page }) => {
  await adjustFirstReading(page);
  await doubleClickButton(page, "Done");

  await expect(page.getByRole("button", { name: READING_ROW })).toHaveCount(1);
});

test("a double tap on a split's Cancel does not press Delete", async ({ page }) => {
  await adjustFirstReading(page);
  await clickButtons(page, "Split");
  await doubleClickButton(page, "Cancel");

  await expect(page.getByRole("button", { name: "Delete" })).toBeVisible();
});

test("a double tap on Keep timing records no reading", async ({ page }) => {
  await openPreview(page, "liveTimer");
  await clickButtons(page, "Start", "Close");
  await doubleClickButton(page, "Keep timing");

  await expect(page.getByText("No readings yet")).toBeVisible();
});

test("a double tap that opens a sheet leaves it open", async ({ page }) => {
  await openPreview(page, "sampleStudies");
  await page.getByRole("button", { name: /Date/ }).dblclick();

  await expect(page.getByRole("heading", { name: "Sort by" })).toBeVisible();
});
