import { createTranslator } from "./createTranslator";

describe("createTranslator", () => {
  it.each([
    ["en", 0, "0 readings"],
    ["en", 1, "1 reading"],
    ["es", 2, "2 lecturas"],
    ["fr", 0, "0 relevé"],
    ["fr", 2, "2 relevés"],
    ["it", 1, "1 rilevazione"],
  ])("selects the plural form in %s for a count of %i", (language, count, expected) => {
    expect(createTranslator(language)("common.readingCount", { count })).toBe(expected);
  });

  it("inserts a value that looks like a placeholder unchanged", () => {
    const message = createTranslator("en")("common.validation.wholeNumberRange", {
      min: "%{max} $&",
      max: 9,
    });

    expect(message).toBe("Enter a whole number from %{max} $& to 9.");
  });
});
