import { captureState } from "../support/captureState";

captureState("app-loading", "slowLoad");

captureState("app-storage-unreadable", "storageUnreadable", ({ page, t }) =>
  page.getByText(t("appStatus.unreadable.title")).waitFor(),
);

captureState("app-newer-format", "newerFormat", ({ page, t }) =>
  page.getByText(t("appStatus.newerFormat.title")).waitFor(),
);

captureState("app-write-failed", "writeFailed", ({ pressButton, t }) =>
  pressButton(t("appStatus.writeFailure.retry")),
);

captureState("app-records-skipped", "recordsSkipped", ({ page, t }) =>
  page.getByText(t("appStatus.damagedData.message")).waitFor(),
);

captureState("app-records-skipped-discard", "recordsSkipped", ({ pressButton, t }) =>
  pressButton(t("appStatus.damagedData.review")),
);

captureState("app-unexpected-error", "unexpectedError", ({ page, t }) =>
  page.getByText(t("appStatus.unexpectedError.title")).waitFor(),
);

captureState(
  "app-write-failed-in-timer",
  "writeFailedInTimer",
  async ({ page, pressButton, t }) => {
    await pressButton(t("liveTimer.start"));
    // A reading under 50 ms is rejected and writes nothing.
    await page.waitForTimeout(100);
    await pressButton(new RegExp(t("liveTimer.running.label", { name: ".+", cycle: 1 })));
    await page.getByText(t("appStatus.writeFailure.message")).last().waitFor();
  },
);
