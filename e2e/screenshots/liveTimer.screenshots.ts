import { type CaptureContext, captureState } from "../support/captureState";

const ELEMENT_DURATION_MS = 600;

async function timeFirstElement({ page, t, pressButton }: CaptureContext): Promise<void> {
  await pressButton(t("liveTimer.start"));
  await page.waitForTimeout(ELEMENT_DURATION_MS);
  await page.getByRole("timer").click();
}

captureState("live-ready", "liveTimer");

captureState("live-no-elements", "liveTimerNoElements");

captureState("live-add-element", "liveTimerNoElements", async ({ page, t, pressButton }) => {
  await pressButton(t("timer.addElement.title"));
  await page.getByLabel(t("timer.addElement.name")).fill("Pick up and align");
  await pressButton(t("timer.addElement.addAndContinue"));
});

captureState("live-running", "liveTimer", timeFirstElement);

captureState("live-long-names", "liveTimerLongNames", timeFirstElement);

captureState("live-flagged", "liveTimer", async (context) => {
  await timeFirstElement(context);
  await context.pressButton(context.t("liveTimer.lastReading.flag"));
  await context.pressButton(context.t("timer.flag"));
});

captureState("live-paused", "liveTimerLongNames", async (context) => {
  await timeFirstElement(context);
  await context.pressButton(context.t("liveTimer.pause"));
});

captureState("live-restored", "liveTimerRestored");

captureState("live-background", "liveTimerBackground", async (context) => {
  await timeFirstElement(context);
  await context.page.getByText("02:05").first().waitFor();
});

captureState("live-rejected", "liveTimerRejected", timeFirstElement);

captureState("live-leave-prompt", "liveTimer", async (context) => {
  await timeFirstElement(context);
  await context.pressButton(context.t("common.close"));
});

captureState("live-finished", "liveTimer", async (context) => {
  await timeFirstElement(context);
  await context.page.waitForTimeout(ELEMENT_DURATION_MS);
  await context.pressButton(context.t("timer.finish"));
});
