import type { Language, Preferences } from "../domain/preferences/preferencesSchema";
import type { SystemLocale } from "../platform/LocaleService";
import { createFormatter, type Formatter } from "./createFormatter";
import { createTranslator, type Translate } from "./createTranslator";
import { resolveLocale } from "./resolveLocale";

export interface I18n {
  language: Language;
  t: Translate;
  formatter: Formatter;
}

export function createI18n(preferences: Preferences, systemLocale: SystemLocale): I18n {
  const locale = resolveLocale(preferences, systemLocale);
  const t = createTranslator(locale.language);
  return {
    language: locale.language,
    t,
    formatter: createFormatter(locale, preferences.timeDisplay, t),
  };
}
