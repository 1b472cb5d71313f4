/** Letters that Unicode normalization does not decompose. */
const LIGATURE_EXPANSIONS: Record<string, string> = { œ: "oe", æ: "ae", ß: "ss" };

/** Removes case, accents, typographic apostrophes and surplus whitespace. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .replace(/[œæß]/g, (letter) => LIGATURE_EXPANSIONS[letter] ?? letter)
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, " ")
    .trim();
}
