import { expect, type Locator, type Page, test } from "@playwright/test";

import { openPreview } from "../support/openPreview";
import { clickButtons } from "../support/videoActions";

/** Taps twice at the control's position, whatever lies there after the first tap. */
async function tapTwice(page: Page, control: Locator): Promise<void> {
  await control.hover();
  await page.mouse.down();
  await page.mouse.up();
  await page.mouse.down();
  await page.mouse.up();
}

test("a double tap that opens a sheet leaves it open", async ({ page }) => {
  await openPreview(page, "sampleStudies");

  await tapTwice(page, page.getByRole("button", { name: /Date/ }));

  await expect(page.getByRole("heading", { name: "Sort by" })).toBeVisible();
});

test("a double tap on Keep timing records no reading", async ({ page }) => {
  await openPreview(page, "operationsFilled");
  await clickButtons(page, "Live timer", "Start", "Close");

  await tapTwice(page, page.getByRole("button", { name: "Keep timing" }));

  await expect(page.getByText("No readings yet")).toBeVisible();
});
