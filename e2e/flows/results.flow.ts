import { expect, test } from "@playwright/test";

import { openPreview } from "../support/openPreview";

/* Scroll positions need real layout, which the screen tests do not have. */

test("opens at the requested operation among 200, and returns to the summary", async ({ page }) => {
  await openPreview(page, "resultsLongLineAtOperation");

  await expect(page.getByRole("heading", { name: "Operation 180" })).toBeInViewport();
  await page.getByRole("button", { name: "Back to the summary" }).click();

  await expect(page.getByText("Line output")).toBeInViewport();
});

test("scrolls to an operation's table when its bar is pressed", async ({ page }) => {
  await openPreview(page, "results");

  await page.getByRole("button", { name: /^Set eyelets, / }).click();

  await expect(page.getByRole("heading", { name: "Set eyelets" })).toBeInViewport();
});

test("shows the timed operation when a timer returns to an open Results screen", async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 480 });
  await openPreview(page, "resultsIncomplete");
  const operationHeading = page.getByRole("heading", { name: "Stitch vamp" });
  await expect(page.getByText("Line output")).toBeInViewport();
  await expect(operationHeading).not.toBeInViewport();

  for (const name of ["Chart", "Trim thread", "Live timer", /^Start/, "Finish"]) {
    await page.getByRole("button", { name }).click();
  }

  await expect(page.getByRole("button", { name: "Export" })).toBeVisible();
  await expect(operationHeading).toBeInViewport();
});

test("keeps the largest values inside a 360 pt screen", async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 2_000 });
  await openPreview(page, "resultsExtremes");

  for (const value of ["14400.00", "149.99%", "21598.56", "100/1", "99.99%", "43194.96"]) {
    await expect(page.getByText(value, { exact: true }).first()).toBeInViewport({ ratio: 1 });
  }
});
