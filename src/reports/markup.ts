const ENTITIES: Record<string, string> = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;" };

/** Matches everything outside the `Char` production of XML 1.0, unpaired surrogates included. */
const INVALID_CHARACTER_PATTERN = /[^\t\n\r -\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

/** Removes the characters that make an XML parser reject the whole document. */
export function removeInvalidCharacters(text: string): string {
  return text.replace(INVALID_CHARACTER_PATTERN, "");
}

/** Escapes `text` for an HTML or XML text node, or a double-quoted attribute. */
export function escapeMarkup(text: string): string {
  return removeInvalidCharacters(text).replace(
    /[&<>"]/g,
    (character) => ENTITIES[character] ?? character,
  );
}

export function joinMarkup<Item>(
  items: readonly Item[],
  renderItem: (item: Item, index: number) => string,
): string {
  return items.map(renderItem).join("");
}
