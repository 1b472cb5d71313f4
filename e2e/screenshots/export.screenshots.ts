import { captureState } from "../support/captureState";

captureState("export-ready", "export");

captureState("export-no-section", "export", async ({ page, t }) => {
  await page.getByRole("radio", { name: t("export.formats.xlsx.label") }).click();
  for (const sectionSwitch of await page.getByRole("switch").all()) await sectionSwitch.click();
});

captureState("export-no-photo", "exportNothingTimed");

for (const [name, scenario] of [
  ["export-generating", "exportStalled"],
  ["export-disk-full", "exportDiskFull"],
  ["export-failed", "exportFailed"],
]) {
  captureState(name, scenario, ({ t, pressButton }) => pressButton(t("export.createAndShare")));
}
