import { captureState } from "../support/captureState";

const buildRowPattern = (t, number) => new RegExp(`^${t("readings.reading", { number })},`);

captureState("readings", "readings");
captureState("readings-empty", "readingsEmpty");
captureState("readings-flagged-and-outlier", "readingsMarked");
captureState("readings-editing", "readingsMarked", ({ t, pressButton }) =>
  pressButton(buildRowPattern(t, 2)),
);
captureState("readings-deleted", "readings", async ({ t, pressButton }) => {
  await pressButton(buildRowPattern(t, 4));
  await pressButton(t("common.delete"));
});
captureState("readings-add-error", "readings", async ({ page, t, pressButton }) => {
  await pressButton(t("readings.add"));
  await page.getByRole("textbox").fill("3,2");
  await pressButton(t("readings.form.addAnother"));
  await page.getByRole("textbox").fill("0");
  await pressButton(t("readings.form.add"));
});
captureState("readings-added-to-2000", "readingsLarge", async ({ page, t, pressButton }) => {
  await pressButton(t("readings.add"));
  await page.getByRole("textbox").fill("10.5");
  await pressButton(t("readings.form.add"));
  await page.getByRole("button", { name: buildRowPattern(t, 2001) }).waitFor();
});

captureState("chart", "chart");
captureState("chart-no-elements", "chartNoElements");
captureState("chart-no-readings", "chartEmpty");
captureState("chart-one-reading", "chartOneReading");
captureState("chart-identical-readings", "chartIdentical");
captureState("chart-2000-readings", "chartLarge");
captureState("chart-operation-picker", "chart", ({ t, pressButton }) =>
  pressButton(t("chart.chooseOperation")),
);
captureState("chart-point-selected", "chartMarked", ({ page }) =>
  page.getByRole("img", { name: /Trim/ }).click({ position: { x: 165, y: 100 } }),
);
captureState("chart-statistics", "chartLarge", ({ page, t }) =>
  page.getByRole("button", { name: t("chart.reviewReadings") }).scrollIntoViewIfNeeded(),
);
