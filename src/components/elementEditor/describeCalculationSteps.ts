import type { ElementResult } from "../../domain/standardTime/resultTypes";
import type { I18n } from "../../i18n/createI18n";

export interface CalculationStep {
  label: string;
  formula: string;
  seconds: number | null;
}

/** Which of the form's fields hold valid values. A step that needs an invalid one has no value. */
interface FieldValidity {
  hasValidRating: boolean;
  hasValidAllowance: boolean;
  hasValidFrequency: boolean;
}

function describePerUnitFormula({ element }: ElementResult, { t }: I18n): string {
  const { occurrenceCount = 1, frequencyN, excluded } = element;
  const formula = occurrenceCount > 1 ? `× ${occurrenceCount} ÷ ${frequencyN}` : `÷ ${frequencyN}`;
  return excluded ? t("elementEditor.steps.excluded", { formula }) : formula;
}

export function describeCalculationSteps(
  result: ElementResult,
  unit: string,
  { hasValidRating, hasValidAllowance, hasValidFrequency }: FieldValidity,
  i18n: I18n,
): CalculationStep[] {
  const { t, formatter } = i18n;
  const steps = [
    {
      label: t("results.columns.observed"),
      formula:
        result.validReadingCount === 0
          ? t("elementEditor.steps.untimed")
          : t("elementEditor.steps.mean", { count: result.validReadingCount }),
      seconds: result.observedSeconds,
      hasValidInput: true,
    },
    {
      label: t("results.columns.normal"),
      formula: t("elementEditor.steps.rating", {
        percent: formatter.formatPercent(result.ratingPercent),
      }),
      seconds: result.normalSeconds,
      hasValidInput: hasValidRating,
    },
    {
      label: t("results.columns.standard"),
      formula: t("elementEditor.steps.allowance", {
        percent: formatter.formatPercent(result.allowancePercent),
      }),
      seconds: result.standardSeconds,
      hasValidInput: hasValidRating && hasValidAllowance,
    },
    {
      label: t("results.perUnit", { unit: formatter.formatUnit(unit, 1) }),
      formula: describePerUnitFormula(result, i18n),
      seconds: result.secondsPerUnit,
      hasValidInput: hasValidRating && hasValidAllowance && hasValidFrequency,
    },
  ];
  return steps.map(({ hasValidInput, ...step }) =>
    hasValidInput ? step : { ...step, formula: t("elementEditor.steps.invalid"), seconds: null },
  );
}
