import { expect, test } from "@playwright/test";

import { buildStoredEntries } from "../../dev/buildStoredEntries";
import { SAMPLE_STUDIES } from "../../dev/sampleStudies";
import { openPreview } from "../support/openPreview";

const TRUNCATED_PAGE = '[{"id":"lost","sessionId":';

test("keeps a truncated page in AsyncStorage until the user discards it", async ({ page }) => {
  const warning = page.getByText("Some saved data could not be read.");
  const entries = {
    ...buildStoredEntries({ studyTrees: SAMPLE_STUDIES }),
    readings: TRUNCATED_PAGE,
  };
  await openPreview(page);
  await expect(page.getByText("No studies yet")).toBeVisible();
  await page.evaluate((storedEntries) => {
    for (const [key, value] of Object.entries(storedEntries)) localStorage.setItem(key, value);
  }, entries);

  await page.reload();
  await expect(warning).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem("readings"))).toBe(TRUNCATED_PAGE);

  await page.getByRole("button", { name: "Details" }).click();
  await page.getByRole("button", { name: "Discard damaged data" }).click();
  await expect(page.getByText("Damaged data discarded")).toBeVisible();
  await page.reload();

  await expect(page.getByText("Upper stitching")).toBeVisible();
  await expect(warning).toBeHidden();
});
