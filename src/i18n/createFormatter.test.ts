import { DEFAULT_PREFERENCES } from "../domain/preferences/preferencesSchema";
import { createI18n } from "./createI18n";

function buildFormatter(preferences = {}) {
  const systemLocale = { languageTags: ["en-GB"], regionCode: "GB", decimalSeparator: "." };
  return createI18n({ ...DEFAULT_PREFERENCES, ...preferences }, systemLocale).formatter;
}

describe("createFormatter", () => {
  it("formats a time in the chosen unit and decimal format", () => {
    expect(
      buildFormatter({ timeDisplay: "cmin", decimalSeparator: "," }).formatTimeWithUnit(15),
    ).toBe("25,00 cmin");
  });

  it("formats a missing time as a dash without a unit", () => {
    expect(buildFormatter().formatTimeWithUnit(null)).toBe("—");
  });

  it("translates a preset unit", () => {
    expect(buildFormatter({ language: "it" }).formatMinutesPerUnitLabel("pairs")).toBe(
      "min per paio",
    );
  });

  it("leaves a custom unit as typed", () => {
    expect(buildFormatter({ language: "fr" }).formatOutputLabel("Boxes")).toBe("Boxes par heure");
  });

  it("formats a date in the chosen language", () => {
    expect(buildFormatter({ language: "fr" }).formatDate("2027-01-10T10:30:00.000Z")).toBe(
      "10 janv. 2027",
    );
  });
});
