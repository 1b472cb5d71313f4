import { captureState } from "../support/captureState";

const LONG_PRESS = { delay: 800 };

captureState("study-list-empty", "freshInstall");
captureState("study-list-filled", "sampleStudies");
captureState("study-list-resume-and-missing-photo", "studyListResume");
captureState("study-list-long-names", "studyListLongNames");
captureState("study-list-no-match", "sampleStudies", ({ page }) =>
  page.getByRole("searchbox").fill("welding"),
);
captureState("study-list-sort", "sampleStudies", ({ page, t }) =>
  page.getByRole("button", { name: t("studyList.sort.heading") }).click(),
);
captureState("study-list-action-sheet", "sampleStudies", ({ page }) =>
  page.getByText("Upper stitching").click(LONG_PRESS),
);
captureState("study-list-delete", "sampleStudies", async ({ page, t, pressButton }) => {
  await page.getByText("Upper stitching").click(LONG_PRESS);
  await pressButton(t("studyList.menu.delete"));
});

captureState("study-editor-new", "studyEditorNew");
captureState("study-editor-editing", "studyEditorExisting");
captureState("study-editor-errors", "studyEditorNew", async ({ page, t, pressButton }) => {
  await page.getByLabel(t("studyEditor.product")).fill("Runner ".repeat(20));
  await page.getByLabel(t("studyEditor.defaultRating"), { exact: true }).fill("180");
  await pressButton(t("studyEditor.saveAndContinue"));
});
captureState("study-editor-custom-unit", "studyEditorExisting", async ({ page, t }) => {
  await page.getByRole("radio", { name: t("studyEditor.unit.other") }).click();
  await page.getByLabel(t("studyEditor.notes")).scrollIntoViewIfNeeded();
});
captureState("study-editor-keyboard", "studyEditorExisting", async ({ page, t }) => {
  // A browser shows no keyboard, so the viewport loses a keyboard's height.
  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width, height: height - 280 });
  await page.getByLabel(t("studyEditor.notes")).click();
});
captureState("study-editor-unsaved", "studyEditorNew", async ({ page, t, pressButton }) => {
  await page.getByLabel(t("studyEditor.title"), { exact: true }).fill("Upper stitching");
  await pressButton(t("common.close"));
});
captureState(
  "study-editor-permission-denied",
  "studyEditorPermissionDenied",
  ({ t, pressButton }) => pressButton(t("studyEditor.photo.camera")),
);

captureState("operations-empty", "operationsEmpty");
captureState("operations-filled", "operationsFilled");
captureState("operations-long-names", "operationsLongNames");
captureState("operations-at-limits", "operationsAtLimits", ({ page }) =>
  page.getByText("Element 100", { exact: true }).waitFor(),
);
captureState("operations-locked", "operationsLocked", ({ page, t }) =>
  page.getByText(t("operations.timers.locked")).scrollIntoViewIfNeeded(),
);
captureState("operations-no-elements", "operationsEmpty", async ({ page, t, pressButton }) => {
  await pressButton(t("operations.addOperation"));
  await page.getByLabel(t("operations.name")).fill("Stitch vamp");
  await page.keyboard.press("Enter");
});
captureState("operations-element-error", "operationsSessions", ({ page, t }) =>
  page.getByLabel(t("operations.elements.add")).fill("Trim the thread ".repeat(4)),
);
captureState("operations-dragging", "operationsFilled", async ({ page }) => {
  const handle = page.getByTestId("drag-handle").first();
  await handle.hover();
  const { x, y, height } = await handle.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 20, y + height * 1.8, { steps: 10 });
});
captureState("operations-menu", "operationsFilled", ({ t, pressButton }) =>
  pressButton(t("operations.menu", { name: "Stitch vamp" })),
);
for (const action of ["rename", "delete"] as const) {
  captureState(`operations-${action}`, "operationsFilled", async ({ t, pressButton }) => {
    await pressButton(t("operations.menu", { name: "Stitch vamp" }));
    await pressButton(t(`operations.${action}`));
  });
}
captureState("operations-sessions", "operationsSessions", async ({ page, t, pressButton }) => {
  await pressButton(`${t("operations.sessions.title")}, 2`);
  await page.getByText("VID_2041.mp4").scrollIntoViewIfNeeded();
});
