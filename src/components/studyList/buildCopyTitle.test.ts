import { createTranslator } from "../../i18n/createTranslator";
import { buildCopyTitle } from "./buildCopyTitle";

const t = createTranslator("en");

it("numbers a copy whose title is taken", () => {
  const existingTitles = new Set(["Lasting (copy)", "Lasting (copy 2)"]);

  expect(buildCopyTitle("Lasting", existingTitles, t)).toBe("Lasting (copy 3)");
});

it("shortens a title at the limit without splitting a character", () => {
  expect(buildCopyTitle("👟".repeat(120), new Set(), t)).toBe(`${"👟".repeat(113)} (copy)`);
});
