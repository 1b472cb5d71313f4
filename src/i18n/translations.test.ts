import { PLACEHOLDER_PATTERN } from "./createTranslator";
import { TRANSLATIONS } from "./translations";

function flattenMessages(node, keyPrefix = "") {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[keyPrefix + key, value]]
      : flattenMessages(value, `${keyPrefix}${key}.`),
  );
}

function listKeys(language) {
  return flattenMessages(TRANSLATIONS[language])
    .map(([key]) => key)
    .sort();
}

function mapPlaceholdersByKey(language) {
  return Object.fromEntries(
    flattenMessages(TRANSLATIONS[language]).map(([key, message]) => [
      key,
      [...new Set(message.match(PLACEHOLDER_PATTERN))].sort(),
    ]),
  );
}

describe.each(["es", "pt", "fr", "it"])("the %s translations", (language) => {
  it("have the same keys as English", () => {
    expect(listKeys(language)).toEqual(listKeys("en"));
  });

  it("have the same placeholders as English", () => {
    expect(mapPlaceholdersByKey(language)).toEqual(mapPlaceholdersByKey("en"));
  });

  it("have no empty message", () => {
    expect(
      flattenMessages(TRANSLATIONS[language]).filter(([, message]) => !message.trim()),
    ).toEqual([]);
  });
});
