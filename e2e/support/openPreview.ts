import type { Page } from "@playwright/test";

/** Opens the preview in `scenario`, or as a fresh install on the browser's storage. */
export async function openPreview(page: Page, scenario?: string): Promise<void> {
  // A dev server's hot reload would restart the app in the middle of a test.
  await page.routeWebSocket(/\/(hot|message)$/, () => {});
  await page.goto(scenario ? `/?scenario=${scenario}` : "/");
  await page.locator("#root [role]").first().waitFor({ state: "attached" });
}
