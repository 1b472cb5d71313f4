import { getLocales } from "expo-localization";

import type { LocaleService } from "../LocaleService";

export function createNativeLocale(): LocaleService {
  return {
    getSystemLocale() {
      const locales = getLocales();
      const [{ regionCode, decimalSeparator }] = locales;
      return {
        languageTags: locales.map(({ languageTag }) => languageTag),
        regionCode,
        decimalSeparator,
      };
    },
  };
}
