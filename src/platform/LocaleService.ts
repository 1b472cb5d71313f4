export interface SystemLocale {
  /** BCP 47 tags in the user's order of preference, such as `["pt-BR", "en-US"]`. */
  languageTags: string[];
  /** ISO 3166-1 alpha-2 code. */
  regionCode: string | null;
  decimalSeparator: string | null;
}

export interface LocaleService {
  getSystemLocale(): SystemLocale;
}
