const GROUPED_PATTERN = /^[1-9]\d{0,2}([.,'’\s])\d{3}(?:\1\d{3})*$/;
/** At most two zeros follow the separator: three would be a thousands group. */
const UNGROUPED_PATTERN = /^(\d+)(?:[.,]0{0,2})?$/;

/** Parses a count. "1.000", "1,000" and "1 000" are 1000. Returns null for a fraction. */
export function parseWholeNumber(text: string): number | null {
  const numberText = text.trim();
  const digits = GROUPED_PATTERN.test(numberText)
    ? numberText.replace(/\D/g, "")
    : UNGROUPED_PATTERN.exec(numberText)?.[1];
  const value = Number(digits);
  return Number.isSafeInteger(value) ? value : null;
}
