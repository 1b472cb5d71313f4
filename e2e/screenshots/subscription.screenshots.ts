import { type CaptureContext, captureState } from "../support/captureState";

type CaptureSteps = (context: CaptureContext) => Promise<unknown>;

const SLOW_RESPONSE_MS = 20_000;
const BILLING_TIMEOUT_MS = 15_000;

function capturePaywall(state: string, scenario: string, performSteps?: CaptureSteps): void {
  captureState(`paywall-${state}`, scenario, async (context) => {
    await context.page.clock.install();
    await context.pressButton(context.t("paywall.banner.seePlans"));
    await performSteps?.(context);
  });
}

function captureSettings(state: string, scenario: string, performSteps?: CaptureSteps): void {
  captureState(`settings-${state}`, scenario, async (context) => {
    await context.page.getByRole("tab", { name: context.t("common.tabs.settings") }).click();
    await performSteps?.(context);
  });
}

const purchaseFromSlowStore: CaptureSteps = async ({ page, t, pressButton }) => {
  await page.getByText(t("paywall.activities.loadingPrices")).waitFor();
  await page.clock.runFor(SLOW_RESPONSE_MS);
  await pressButton(t("paywall.subscribe"));
};
const pressSubscribe: CaptureSteps = ({ t, pressButton }) => pressButton(t("paywall.subscribe"));
const pressRestore: CaptureSteps = ({ t, pressButton }) => pressButton(t("paywall.restore"));

capturePaywall("loading-prices", "billingSlow");
capturePaywall("ready", "trialEnded");
capturePaywall("during-trial", "trialRunning");
capturePaywall("purchasing", "billingSlow", purchaseFromSlowStore);
capturePaywall("timed-out", "billingSlow", async (context) => {
  await purchaseFromSlowStore(context);
  await context.page.clock.runFor(BILLING_TIMEOUT_MS);
});
capturePaywall("pending", "billingPending", pressSubscribe);
capturePaywall("unreachable", "billingUnreachable");
capturePaywall("unverified", "subscriptionUnverified");
capturePaywall("nothing-to-restore", "trialEnded", pressRestore);
capturePaywall("success", "trialEnded", pressSubscribe);

captureSettings("trial", "trialRunning");
captureSettings("subscribed", "subscribed");
captureSettings("ended", "trialEnded");
captureSettings("restoring", "billingSlow", pressRestore);
captureSettings("nothing-to-restore", "trialEnded", pressRestore);
captureSettings("language-picker", "trialRunning", ({ t, pressButton }) =>
  pressButton(`${t("settings.language")}, ${t("settings.system")}`),
);
captureSettings("privacy", "trialRunning", ({ t, pressButton }) =>
  pressButton(t("legal.privacy.title")),
);
captureSettings("terms", "trialRunning", ({ t, pressButton }) =>
  pressButton(t("legal.terms.title")),
);

captureState("study-list-trial-ended", "trialEnded");
captureState("study-list-subscribed", "subscribed");
