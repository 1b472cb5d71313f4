import { type Page, test } from "@playwright/test";

import { DEFAULT_PREFERENCES } from "../../src/domain/preferences/preferencesSchema";
import { createI18n } from "../../src/i18n/createI18n";
import type { Translate } from "../../src/i18n/createTranslator";
import { openPreview } from "./openPreview";

const ANIMATION_DURATION_MS = 400;

interface CaptureContext {
  page: Page;
  /** Translates into the variant's language. */
  t: Translate;
  /** Clicks the topmost button named `name`. */
  pressButton(name: string | RegExp): Promise<void>;
}

/** Imitates the system's text size, which a browser does not apply. */
async function scaleText(page: Page, textScale: number): Promise<void> {
  await page.evaluate((scale) => {
    const textNodes = [...document.querySelectorAll<HTMLElement>("[dir=auto], input, textarea")];
    const textSizes = textNodes.map((node) => {
      const { fontSize, lineHeight } = getComputedStyle(node);
      return {
        node,
        fontSize: Number.parseFloat(fontSize),
        lineHeight: Number.parseFloat(lineHeight),
      };
    });
    for (const { node, fontSize, lineHeight } of textSizes) {
      node.style.fontSize = `${fontSize * scale}px`;
      node.style.lineHeight = `${lineHeight * scale}px`;
    }
  }, textScale);
}

/** Declares a screenshot of `scenario` after `performSteps`, saved as screenshots/<variant>/<name>.png. */
export function captureState(
  name: string,
  scenario: string,
  performSteps?: (context: CaptureContext) => Promise<unknown>,
): void {
  test(name, async ({ page, locale = "en" }, { project }) => {
    const { t } = createI18n(DEFAULT_PREFERENCES, {
      languageTags: [locale],
      regionCode: null,
      decimalSeparator: null,
    });
    await openPreview(page, scenario);
    await performSteps?.({
      page,
      t,
      pressButton: (buttonName) =>
        page.getByRole("button", { name: buttonName, exact: true }).last().click(),
    });
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    if (project.metadata.textScale !== 1) await scaleText(page, project.metadata.textScale);
    await page.screenshot({ path: `screenshots/${project.name}/${name}.png` });
  });
}
