import type { ElementResult, OperationResult } from "../../domain/standardTime/resultTypes";
import type { Formatter } from "../../i18n/createFormatter";
import type { I18n } from "../../i18n/createI18n";
import type { TranslationKey } from "../../i18n/translations";

interface TableColumn {
  labelKey: TranslationKey;
  /** The label without abbreviation, for screen readers. */
  spokenLabelKey: TranslationKey;
  formatValue(result: ElementResult, formatter: Formatter): string;
  isTime?: boolean;
  isEmphasized?: boolean;
}

export const TABLE_COLUMNS: readonly TableColumn[] = [
  {
    labelKey: "results.columns.count",
    spokenLabelKey: "elementEditor.readings",
    formatValue: (result) => String(result.validReadingCount),
  },
  {
    labelKey: "results.observedAbbreviation",
    spokenLabelKey: "results.columns.observed",
    formatValue: (result, formatter) => formatter.formatTime(result.observedSeconds),
    isTime: true,
  },
  {
    labelKey: "results.columns.rating",
    spokenLabelKey: "elementEditor.rating",
    formatValue: (result, formatter) => formatter.formatPercent(result.ratingPercent),
  },
  {
    labelKey: "results.columns.normal",
    spokenLabelKey: "results.columns.normal",
    formatValue: (result, formatter) => formatter.formatTime(result.normalSeconds),
    isTime: true,
  },
  {
    labelKey: "results.columns.frequency",
    spokenLabelKey: "elementEditor.frequency",
    formatValue: (result, formatter) => formatter.formatFrequency(result.element),
  },
  {
    labelKey: "results.columns.allowance",
    spokenLabelKey: "elementEditor.allowance",
    formatValue: (result, formatter) => formatter.formatPercent(result.allowancePercent),
  },
  {
    labelKey: "results.columns.standard",
    spokenLabelKey: "results.columns.standard",
    formatValue: (result, formatter) => formatter.formatTime(result.standardSeconds),
    isTime: true,
    isEmphasized: true,
  },
];

const LABEL_FONT_SIZE = 12;
const VALUE_FONT_SIZE = 13;
const MIN_COLUMN_GAP = 4;

/** Returns an estimate of the text's width in Inter, as a multiple of the font size. */
function estimateEmWidth(text: string): number {
  let emWidth = 0;
  for (const character of text) {
    if (".,/iltr".includes(character)) emWidth += 0.34;
    else if ("%—mwM".includes(character)) emWidth += 1;
    else emWidth += "0123456789".includes(character) ? 0.65 : 0.61;
  }
  return emWidth;
}

/**
 * Returns the width that each column needs for its label and the operation's widest value, or
 * null when the columns do not fit side by side in `availableWidth`.
 */
export function calculateColumnWidths(
  { elementResults }: OperationResult,
  { t, formatter }: I18n,
  availableWidth: number,
  fontScale: number,
): number[] | null {
  const columnWidths = TABLE_COLUMNS.map(({ labelKey, formatValue }) => {
    const valueWidths = elementResults.map(
      (result) => estimateEmWidth(formatValue(result, formatter)) * VALUE_FONT_SIZE,
    );
    return fontScale * Math.max(estimateEmWidth(t(labelKey)) * LABEL_FONT_SIZE, ...valueWidths);
  });
  const totalWidth = columnWidths.reduce((sum, width) => sum + MIN_COLUMN_GAP + width);
  return totalWidth <= availableWidth ? columnWidths : null;
}
