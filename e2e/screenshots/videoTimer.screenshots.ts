import { captureState } from "../support/captureState";
import { dragStrip, pickVideoFile, waitForSeek } from "../support/videoActions";

function pickVideo({ page, t }, fileName = "line3-vamp.mp4") {
  return pickVideoFile(page, fileName, t("videoTimer.pick.button"));
}

async function openVideo(context, fileName = undefined) {
  await pickVideo(context, fileName);
  await context.page.getByTestId("detailStrip").waitFor();
}

async function pressButtons({ t, pressButton }, ...keys) {
  for (const key of keys) await pressButton(t(`videoTimer.${key}`));
}

async function openWhileMarking(context) {
  await openVideo(context);
  await dragStrip(context.page, -40);
}

async function openWhileAdjusting(context) {
  await openVideo(context);
  await context.pressButton(/^Trim thread.*00:34/);
  await waitForSeek(context.page);
}

function rotateToLandscape({ page }) {
  const { width, height } = page.viewportSize();
  return page.setViewportSize({ width: height, height: width });
}

captureState("video-no-video", "videoNewSession");
captureState("video-reopening", "videoReopened");
captureState("video-permission-denied", "videoPermissionDenied", (context) =>
  pressButtons(context, "pick.button"),
);
captureState("video-loading", "videoLoading", (context) => pressButtons(context, "pick.button"));
captureState("video-cannot-play", "videoNewSession", async (context) => {
  await pickVideo(context, "damaged.mp4");
  await context.page.getByText(context.t("videoTimer.problems.playbackTitle")).waitFor();
});
captureState("video-renamed", "videoRenamed", async (context) => {
  await pickVideo(context);
  await context.page.getByText(context.t("videoTimer.match.renamed.title")).waitFor();
});
captureState("video-different", "videoReopened", async (context) => {
  await pickVideo(context, "portrait.mp4");
  await context.page.getByText(context.t("videoTimer.match.different.title")).waitFor();
});
captureState("video-no-elements", "videoNoElements", openVideo);
captureState("video-before-first-mark", "videoPeriodicElement", openVideo);
captureState("video-marking", "videoReopened", openWhileMarking);
captureState("video-long-names", "videoLongNames", openWhileMarking);
captureState("video-two-hours", "videoTwoHours", (context) =>
  pressButtons(context, "pick.button", "transport.jumpForward"),
);
captureState("video-mark-rejected", "videoReopened", async (context) => {
  await openVideo(context);
  await pressButtons(context, "transport.jumpBack", "marking.mark");
});
captureState("video-portrait-footage", "videoNewSession", async (context) => {
  await openVideo(context, "portrait.mp4");
  await pressButtons(context, "marking.mark", "transport.jumpForward", "marking.mark");
  await dragStrip(context.page, -40);
});
captureState("video-end", "videoNewSession", async (context) => {
  await openVideo(context, "portrait.mp4");
  await pressButtons(context, "marking.mark", ...Array(6).fill("transport.jumpForward"));
});
captureState("video-adjusting", "videoReopened", openWhileAdjusting);
captureState("video-adjusting-long-names", "videoLongNames", openWhileAdjusting);
captureState("video-splitting", "videoReopened", async (context) => {
  await openWhileAdjusting(context);
  await pressButtons(context, "adjusting.split");
});
captureState("video-merging", "videoReopened", async (context) => {
  await openWhileAdjusting(context);
  await pressButtons(context, "adjusting.merge");
});
captureState("video-relabel-offer", "videoReopened", async (context) => {
  await openWhileAdjusting(context);
  await pressButtons(context, "adjusting.split", "split.confirm");
});
captureState("video-leave-prompt", "videoReopened", async (context) => {
  await openWhileMarking(context);
  await pressButtons(context, "marking.mark");
  await context.pressButton(context.t("common.close"));
});
captureState("video-landscape", "videoReopened", async (context) => {
  await openWhileMarking(context);
  await rotateToLandscape(context);
});
captureState("video-landscape-adjusting", "videoReopened", async (context) => {
  await openWhileAdjusting(context);
  await rotateToLandscape(context);
});
