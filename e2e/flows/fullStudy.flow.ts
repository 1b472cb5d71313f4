import { expect, type Page, test } from "@playwright/test";

import { clickButtons } from "../support/clickButtons";
import { openPreview } from "../support/openPreview";
import { pickVideoFile } from "../support/videoActions";

const JUMP = "Forward 5 seconds";

/** Goes from the empty list through both timers to both reports. */
async function performFullStudy(page: Page): Promise<void> {
  await clickButtons(page, "New study");
  await page.keyboard.type("Upper stitching");
  await clickButtons(page, "Save and add operations", "Add operation");
  await page.getByRole("textbox", { name: "Operation name" }).fill("Stitch vamp");
  await page.keyboard.press("Enter");
  await page.getByRole("textbox", { name: "Add element" }).fill("Align");
  await page.keyboard.press("Enter");

  await clickButtons(page, "Live timer", "Start");
  await page.waitForTimeout(100);
  await clickButtons(page, /^End Align/, "Finish", "Operations", "Video timer");
  await pickVideoFile(page, "line3-vamp.mp4");
  await clickButtons(page, "Mark", JUMP, "Mark", "Finish", "Chart", "Back", "Export");

  for (const format of ["PDF", "Excel"]) {
    await page.getByRole("radio", { name: format }).click();
    const download = page.waitForEvent("download");
    await clickButtons(page, "Create and share");
    await download;
  }
}

test("a full study requests nothing but the app's own files", async ({ page, baseURL }) => {
  const requestUrls: string[] = [];
  page.on("request", (request) => requestUrls.push(request.url()));

  await openPreview(page);
  await performFullStudy(page);

  const ownUrlPattern = new RegExp(
    `^(blob:|data:|${baseURL}/($|_expo/|assets/|favicon|index.ts.bundle))`,
  );
  expect(requestUrls.filter((url) => !ownUrlPattern.test(url))).toEqual([]);
});

test("a full study prints no warning or error", async ({ page }) => {
  const messages: string[] = [];
  page.on("pageerror", (error) => messages.push(error.message));
  page.on("console", (message) => {
    if (["warning", "error"].includes(message.type())) messages.push(message.text());
  });

  await openPreview(page);
  await performFullStudy(page);

  expect(messages).toEqual([]);
});
