import { expect, test } from "@playwright/test";

import { buildStudyTree } from "../../dev/builders";
import { buildStoredEntries } from "../../dev/buildStoredEntries";
import { clickButtons } from "../support/clickButtons";
import { openPreview } from "../support/openPreview";
import { dragStrip, pickVideoFile, waitForSeek } from "../support/videoActions";

/** Decodes the 12 binary columns that dev/videos/generateVideos.sh draws, once no seek is in flight. */
async function readDisplayedFrameIndex(page) {
  await waitForSeek(page);
  return page.evaluate(async () => {
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    const context = new OffscreenCanvas(192, 112).getContext("2d");
    context.drawImage(document.querySelector("video"), 0, 0);
    let frameIndex = 0;
    for (let bitIndex = 0; bitIndex < 12; bitIndex++) {
      const [red] = context.getImageData(bitIndex * 16 + 8, 80, 1, 1).data;
      if (red > 127) frameIndex += 2 ** bitIndex;
    }
    return frameIndex;
  });
}

async function playAndPause(page, speed, footageSeconds) {
  await clickButtons(page, /^Playback speed/, speed);
  const startSeconds = await page.locator("video").evaluate((video) => video.currentTime);
  // Pausing from inside the page keeps a slow test runner from reaching the end of the video.
  await Promise.all([
    page.evaluate(async (endSeconds) => {
      while (document.querySelector("video").currentTime < endSeconds)
        await new Promise(requestAnimationFrame);
      document.querySelector("[aria-label=Pause]").click();
    }, startSeconds + footageSeconds),
    clickButtons(page, "Play"),
  ]);
}

function readStoredMarksMs(page) {
  return page.evaluate(() =>
    JSON.parse(localStorage.getItem("readings") ?? "[]").map(({ videoEndMs }) => videoEndMs),
  );
}

for (const frameRate of [24, 30, 60]) {
  test(`a mark is within one frame of the displayed frame at ${frameRate} fps`, async ({
    page,
  }) => {
    const studyTree = buildStudyTree({ operations: [{ elements: [{ name: "Stitch" }] }] });
    await page.addInitScript(
      (entries) => Object.assign(localStorage, entries),
      buildStoredEntries({ studyTrees: [studyTree] }),
    );
    await openPreview(page);
    await clickButtons(page, /Upper stitching/, "Time from a video");
    await pickVideoFile(page, `frames-${frameRate}fps.mp4`);
    await clickButtons(page, "Mark");

    const movements = [
      () => clickButtons(page, "Next frame", "Next frame"),
      () => playAndPause(page, "0.25×", 0.3),
      () => clickButtons(page, "Forward 5 seconds", "Forward 5 seconds", "Back 5 seconds"),
      () => clickButtons(page, ...Array(5).fill("Next frame"), "Previous frame"),
      () => dragStrip(page, -37),
      () => playAndPause(page, "4×", 2),
      () => page.getByRole("slider").click({ position: { x: 340, y: 22 } }),
    ];
    const displayedFrameIndexes = [];
    for (const movePlayhead of movements) {
      await movePlayhead();
      displayedFrameIndexes.push(await readDisplayedFrameIndex(page));
      await clickButtons(page, "Mark");
    }

    await expect.poll(() => readStoredMarksMs(page)).toHaveLength(movements.length);
    const frameErrors = (await readStoredMarksMs(page)).map(
      (markMs, index) => Math.floor((markMs * frameRate) / 1000) - displayedFrameIndexes[index],
    );
    console.log(`${frameRate} fps: error in frames per mark: ${frameErrors.join(", ")}`);
    expect(Math.max(...frameErrors.map(Math.abs))).toBeLessThanOrEqual(1);
  });
}
