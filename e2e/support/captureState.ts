import { type Page, test } from "@playwright/test";

import { DEFAULT_PREFERENCES } from "../../src/domain/preferences/preferencesSchema";
import { createI18n } from "../../src/i18n/createI18n";
import type { Translate } from "../../src/i18n/createTranslator";
import { clickButtons } from "./clickButtons";
import { emulateTextScale } from "./emulateTextScale";
import { openPreview } from "./openPreview";

const ANIMATION_DURATION_MS = 400;

export interface CaptureContext {
  page: Page;
  /** Translates into the variant's language. */
  t: Translate;
  /** Clicks the topmost button named `name`. */
  pressButton(name: string | RegExp): Promise<void>;
}

/** Declares a screenshot of `scenario` after `performSteps`, saved as screenshots/<variant>/<name>.png. */
export function captureState(
  name: string,
  scenario: string,
  performSteps?: (context: CaptureContext) => Promise<unknown>,
): void {
  test(name, async ({ page, locale }, { project }) => {
    const { t } = createI18n(DEFAULT_PREFERENCES, {
      languageTags: [locale ?? "en"],
      regionCode: null,
      decimalSeparator: null,
    });
    if (project.metadata.textScale !== 1) await emulateTextScale(page, project.metadata.textScale);
    await openPreview(page, scenario);
    await performSteps?.({
      page,
      t,
      pressButton: (buttonName) => clickButtons(page, buttonName),
    });
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: `screenshots/${project.name}/${name}.png` });
  });
}
