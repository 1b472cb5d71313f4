import { captureState } from "../support/captureState";

captureState("app-loading", "slowLoad");

captureState("app-storage-unreadable", "storageUnreadable", ({ page, t }) =>
  page.getByText(t("appStatus.unreadable.title")).waitFor(),
);

captureState("app-newer-format", "newerFormat", ({ page, t }) =>
  page.getByText(t("appStatus.newerFormat.title")).waitFor(),
);

captureState("app-write-failed", "writeFailed", ({ pressButton, t }) =>
  pressButton(t("common.retry")),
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
