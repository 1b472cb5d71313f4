import { buildStudyTree, type ElementSpec } from "../../../dev/builders";
import { DEFAULT_PREFERENCES, LANGUAGES } from "../../domain/preferences/preferencesSchema";
import { calculateStudyResult } from "../../domain/standardTime/calculateStudyResult";
import { createI18n } from "../../i18n/createI18n";
import { calculateColumnWidths } from "./tableColumns";

/** The table's width on a 360 pt screen. */
const SMALL_TABLE_WIDTH = 302;
const TYPICAL_ELEMENT = { readings: Array(12).fill(39_600), rating: 110, frequencyN: 25 };

function calculateWidths(element: ElementSpec, fontScale: number, language = "en") {
  const i18n = createI18n(DEFAULT_PREFERENCES, {
    languageTags: [language],
    regionCode: null,
    decimalSeparator: ".",
  });
  const { operationResults } = calculateStudyResult(
    buildStudyTree({ operations: [{ elements: [element] }] }),
  );
  return calculateColumnWidths(operationResults[0], i18n, SMALL_TABLE_WIDTH, fontScale);
}

it.each(LANGUAGES)("fits typical values in seven columns on a small screen in %s", (language) => {
  expect(calculateWidths(TYPICAL_ELEMENT, 1, language)).toHaveLength(7);
});

it("gives no columns when the values are too wide", () => {
  expect(
    calculateWidths({ readings: [14_400_000], rating: 149.99, frequencyN: 10_000 }, 1),
  ).toBeNull();
});

it("gives no columns when the text size is too large", () => {
  expect(calculateWidths(TYPICAL_ELEMENT, 1.3)).toBeNull();
});
