import { I18n } from "i18n-js";

import type { Language } from "../domain/preferences/preferencesSchema";
import { TRANSLATIONS, type TranslationKey } from "./translations";

export type Translate = (key: TranslationKey, values?: Record<string, string | number>) => string;

export const PLACEHOLDER_PATTERN = /%\{(\w+)\}/g;

export function createTranslator(language: Language): Translate {
  const i18n = new I18n({ [language]: TRANSLATIONS[language] }, { locale: language });
  // French is the only one of the five languages in which 0 takes the singular.
  i18n.pluralization.register("fr", (_i18n, count) => [count < 2 ? "one" : "other"]);
  // The default interpolation rescans inserted values, so it would alter a name containing "%{count}".
  i18n.interpolate = (_i18n, message, values) =>
    message.replace(PLACEHOLDER_PATTERN, (_placeholder, name: string) => String(values[name]));
  return (key, values) => i18n.t(key, values);
}
