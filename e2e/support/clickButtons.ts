import type { Page } from "@playwright/test";

/** Clicks the topmost button of each name, in order. */
export async function clickButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await page.getByRole("button", { name, exact: true }).last().click();
}
