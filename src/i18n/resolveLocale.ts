import {
  type DecimalSeparator,
  LANGUAGES,
  type Language,
  type Preferences,
} from "../domain/preferences/preferencesSchema";
import type { SystemLocale } from "../platform/LocaleService";

export interface ResolvedLocale {
  language: Language;
  /** The system's regional tag for `language` when it has one, such as "pt-PT". */
  languageTag: string;
  decimalSeparator: DecimalSeparator;
}

function findLanguage(languageTag: string): Language | undefined {
  const [languageCode] = languageTag.split("-");
  return LANGUAGES.find((language) => language === languageCode);
}

export function resolveLocale(
  preferences: Preferences,
  systemLocale: SystemLocale,
): ResolvedLocale {
  const systemLanguage = systemLocale.languageTags.map(findLanguage).find(Boolean) ?? "en";
  const systemSeparator = systemLocale.decimalSeparator === "," ? "," : ".";
  const language = preferences.language === "system" ? systemLanguage : preferences.language;
  return {
    language,
    languageTag:
      systemLocale.languageTags.find((tag) => findLanguage(tag) === language) ?? language,
    decimalSeparator:
      preferences.decimalSeparator === "system" ? systemSeparator : preferences.decimalSeparator,
  };
}
