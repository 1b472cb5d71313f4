import { DEFAULT_PREFERENCES } from "../domain/preferences/preferencesSchema";
import { resolveLocale } from "./resolveLocale";

function resolveWith(languageTags, preferences = {}) {
  return resolveLocale(
    { ...DEFAULT_PREFERENCES, ...preferences },
    { languageTags, regionCode: null, decimalSeparator: "," },
  );
}

describe("resolveLocale", () => {
  it.each([
    ["pt-BR", "pt"],
    ["pt-PT", "pt"],
    ["es-MX", "es"],
    ["fr-CA", "fr"],
    ["it", "it"],
    ["de-DE", "en"],
  ])("resolves the system tag %s to %s", (languageTag, expectedLanguage) => {
    expect(resolveWith([languageTag]).language).toBe(expectedLanguage);
  });

  it("takes the first supported language in the system's list", () => {
    expect(resolveWith(["de-CH", "it-CH", "fr-CH"]).language).toBe("it");
  });

  it("prefers the chosen language to the system's", () => {
    expect(resolveWith(["en-US"], { language: "fr" }).languageTag).toBe("fr");
  });

  it("follows the system's decimal separator by default", () => {
    expect(resolveWith(["en-ZA"]).decimalSeparator).toBe(",");
  });

  it("prefers the chosen decimal separator to the system's", () => {
    expect(resolveWith(["fr-FR"], { decimalSeparator: "." }).decimalSeparator).toBe(".");
  });
});
