import type { Locator, Page } from "@playwright/test";

/** Clicks `button` and answers the file chooser with a file of dev/videos. */
export async function pickVideoFile(page: Page, button: Locator, fileName: string): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await button.click();
  await (await fileChooser).setFiles(`dev/videos/${fileName}`);
}

/** Drags the detail strip by `offsetX` points. A negative offset moves later in the video. */
export async function dragStrip(page: Page, offsetX: number): Promise<void> {
  const strip = page.getByTestId("detailStrip");
  await strip.hover();
  const { x, y, width, height } = await strip.evaluate((node) => node.getBoundingClientRect());
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + offsetX, y + height / 2, { steps: 12 });
  await page.mouse.up();
}
