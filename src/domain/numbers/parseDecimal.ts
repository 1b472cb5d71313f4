/** Digits, optionally in space-separated groups of three, with one comma or point. */
const DECIMAL_PATTERN = /^(?:(?:\d+|[1-9]\d{0,2}(?:\s\d{3})+)(?:[.,]\d*)?|[.,]\d+)$/;

/**
 * Parses a non-negative number with a decimal comma or point and an optional trailing "%".
 * Returns null for anything else, including a second separator as in "1.234,5".
 */
export function parseDecimal(text: string): number | null {
  const numberText = text.trim().replace(/%$/, "").trimEnd();
  if (!DECIMAL_PATTERN.test(numberText)) return null;

  const value = Number(numberText.replace(/\s/g, "").replace(",", "."));
  return Number.isFinite(value) ? value : null;
}
