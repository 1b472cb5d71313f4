import { expect, test } from "@playwright/test";

import { clickButtons } from "../support/clickButtons";
import { openPreview } from "../support/openPreview";
import { pickVideoFile } from "../support/videoActions";

const JUMP = "Forward 5 seconds";

test("a video marked in an empty app gives the standard time after a reload", async ({ page }) => {
  await openPreview(page);
  await clickButtons(page, "New study");
  await page.getByRole("textbox", { name: "Title" }).fill("Upper stitching");
  await clickButtons(page, "Save and add operations", "Add operation");
  await page.getByRole("textbox", { name: "Operation name" }).fill("Stitch vamp");
  await clickButtons(page, "Add");
  for (const elementName of ["Align", "Stitch"]) {
    await page.getByRole("textbox", { name: "Add element" }).fill(elementName);
    await page.keyboard.press("Enter");
    await expect(page.getByText(elementName, { exact: true })).toBeVisible();
  }

  await clickButtons(page, "Video timer");
  await pickVideoFile(page, "line3-vamp.mp4");
  await expect(page.getByText("line3-vamp.mp4 · 02:06")).toBeVisible();
  // Align takes 5 s twice, and Stitch 10 s and then 15 s.
  await clickButtons(page, JUMP, "Mark", JUMP, "Mark", JUMP, JUMP, "Mark");
  await clickButtons(page, JUMP, "Mark", JUMP, JUMP, JUMP, "Mark");
  await expect(page.getByText("Cycle 2 · 00:25.00 – 00:40.00")).toBeVisible();
  await clickButtons(page, "Finish");
  await expect(page.getByText("4 readings saved.")).toBeVisible();

  await page.reload();
  await clickButtons(page, /Upper stitching/);

  // (5 s + 12.5 s) × 1.15 = 20.125 s, which is 0.335 min and 178.9 per hour.
  await expect(page.getByRole("button", { name: /Align.*5\.75/ })).toBeVisible();
  await expect(page.getByRole("button", { name: /Stitch.*14\.38/ })).toBeVisible();
  for (const figure of [/20\.13/, /0\.335/, /178\.9/]) {
    await expect(page.getByText(figure).last()).toBeVisible();
  }
});
