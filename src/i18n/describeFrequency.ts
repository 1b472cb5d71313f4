import type { WorkElement } from "../domain/study/studySchemas";
import type { I18n } from "./createI18n";

/** Returns "Once every 25 pairs" or "2 times per pair". */
export function describeFrequency(
  { frequencyN, occurrenceCount = 1 }: Pick<WorkElement, "frequencyN" | "occurrenceCount">,
  unit: string,
  { t, formatter }: I18n,
): string {
  return t("elementEditor.frequencyInterval", {
    count: frequencyN,
    times: t("elementEditor.times", { count: occurrenceCount }),
    units: formatter.formatUnit(unit, frequencyN),
  });
}
