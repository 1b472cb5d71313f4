import type { Page } from "@playwright/test";

import { clickButtons } from "./clickButtons";

/** Clicks the button named `buttonName` and answers the file chooser with a file of dev/videos. */
export async function pickVideoFile(
  page: Page,
  fileName: string,
  buttonName = "Pick video",
): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await clickButtons(page, buttonName);
  await (await fileChooser).setFiles(`dev/videos/${fileName}`);
}

/** Resolves when the video is paused on a decoded frame. */
export async function waitForSeek(page: Page): Promise<void> {
  await page.waitForFunction(() => {
    const video = document.querySelector("video");
    return video?.paused && !video.seeking && video.readyState >= video.HAVE_CURRENT_DATA;
  });
}

/** Drags the detail strip by `offsetX` points. A negative offset moves later in the video. */
export async function dragStrip(page: Page, offsetX: number): Promise<void> {
  const strip = page.getByTestId("detailStrip");
  await strip.hover();
  const { x, y, width, height } = await strip.evaluate((node) => node.getBoundingClientRect());
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + offsetX, y + height / 2, { steps: 12 });
  await page.mouse.up();
  await waitForSeek(page);
}
