import type { I18n } from "../../i18n/createI18n";
import { escapeMarkup, joinMarkup } from "../markup";
import type { ReportOperation } from "../reportModel";

/**
 * WebKit does not repeat `thead` on a new page. A longer table is therefore split into several
 * tables, each with its header, that no page break cuts.
 */
export const MAX_TABLE_ROW_COUNT = 12;

/** Returns an element whose only child is `text`, escaped. */
export function renderText(tagName: string, text: string, className?: string): string {
  return `<${tagName}${className ? ` class="${className}"` : ""}>${escapeMarkup(text)}</${tagName}>`;
}

export function renderBadge(label: string, tone: "neutral" | "warning" | "danger"): string {
  return ` ${renderText("span", label, `badge ${tone}`)}`;
}

export function renderWarning(message: string | null): string {
  return message === null ? "" : renderText("p", message, "notice warning");
}

export function renderOperationBadges(
  { isBottleneck, result }: ReportOperation,
  { t }: I18n,
): string {
  return (
    (isBottleneck ? renderBadge(t("results.bottleneck"), "danger") : "") +
    (result.isIncomplete ? renderBadge(t("common.incomplete"), "warning") : "")
  );
}

/** Puts `headingHtml` into the first block, so that a page never ends with a heading. */
export function prependHeading(headingHtml: string, blocks: readonly string[]): string[] {
  return blocks.map((block, index) => (index === 0 ? headingHtml + block : block));
}

/** A page break can fall between blocks, but not inside one. */
export function renderBlocks(blocks: readonly string[]): string {
  return joinMarkup(blocks, (block) => `<div class="block">${block}</div>`);
}
