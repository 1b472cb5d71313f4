import { expect, type Page, test } from "@playwright/test";

import sampleJpegs from "../../dev/samplePhotos/jpegs.json";
import { openPreview } from "../support/openPreview";

async function typeLine(page: Page, label: string, text: string): Promise<void> {
  await expect(page.getByLabel(label, { exact: true })).toBeFocused();
  await page.keyboard.type(`${text}\n`);
}

async function startDrag(page: Page, rowIndex: number): Promise<{ x: number; y: number }> {
  const handle = page.getByTestId("drag-handle").nth(rowIndex);
  await handle.hover();
  const { x, y, width, height } = await handle.boundingBox();
  await page.mouse.down();
  return { x: x + width / 2, y: y + height / 2 };
}

test("a fresh install reaches a running timer with three elements in five taps", async ({
  page,
}) => {
  await openPreview(page);
  await page.getByRole("button", { name: "New study" }).click();
  await typeLine(page, "Title", "Upper stitching");
  await page.getByRole("button", { name: "Save and add operations" }).click();
  await page.getByRole("button", { name: "Add operation", exact: true }).click();
  await typeLine(page, "Operation name", "Stitch vamp");
  for (const name of ["Align", "Sew", "Trim"]) await typeLine(page, "Add element", name);
  await page.getByRole("button", { name: "Live timer" }).click();
  await page.getByRole("button", { name: "Start", exact: true }).click();

  await expect(page.getByRole("button", { name: /^End Align/ })).toBeVisible();
  await expect(page.getByText("Element 1 of 3")).toBeVisible();
});

test("a photo from the gallery is on the study's card after a reload", async ({ page }) => {
  await openPreview(page);
  await page.getByRole("button", { name: "New study" }).click();
  await typeLine(page, "Title", "Upper stitching");
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Gallery" }).click();
  await (await fileChooser).setFiles({
    name: "shoe.jpg",
    mimeType: "image/jpeg",
    buffer: Buffer.from(sampleJpegs["photos/sample-shoe.jpg"], "base64"),
  });
  await page.getByRole("button", { name: "Save and add operations" }).click();
  await page.getByText("No operations yet").waitFor();
  await page.reload();

  await expect(page.getByTestId("study-photo").locator("img")).toHaveJSProperty(
    "naturalWidth",
    480,
  );
});

test("dragging an element's handle reorders the operation", async ({ page }) => {
  await openPreview(page, "operationsFilled");
  const { x, y } = await startDrag(page, 0);
  await page.mouse.move(x, y + 120, { steps: 12 });
  await page.mouse.up();

  await expect(page.getByRole("button", { name: /^3\. Pick up and align/ })).toBeVisible();
});

test("holding a dragged element at the edge scrolls the list", async ({ page }) => {
  await openPreview(page, "operationsAtLimits");
  await expect(page.getByText("Operation 180")).toBeInViewport();
  const { x } = await startDrag(page, 0);
  await page.mouse.move(x, 780, { steps: 12 });
  await expect(page.getByText("Element 20", { exact: true })).toBeInViewport();
  await page.mouse.up();

  await expect(
    page.getByRole("button", { name: /^(1[7-9]|[2-9]\d)\. Element 1,/ }),
  ).toBeInViewport();
});
