import type { LocaleService, SystemLocale } from "../src/platform/LocaleService";

export class FakeLocale implements LocaleService {
  systemLocale: SystemLocale = { languageTags: ["en-GB"], regionCode: "GB", decimalSeparator: "." };

  getSystemLocale(): SystemLocale {
    return this.systemLocale;
  }
}
