import type { I18n } from "../../i18n/createI18n";
import { escapeMarkup, joinMarkup } from "../markup";
import type { ReportOperation } from "../reportModel";
import { splitIntoChunks } from "../splitIntoChunks";
import { MAX_TABLE_ROW_COUNT, prependHeading, renderText } from "./htmlFragments";

const CYCLES_PER_TABLE = 12;

/** One element's readings in one session. */
interface GridRow {
  nameHtml: string;
  cellHtmlByCycle: Map<number, string>;
}

function groupRowsBySession(
  { elements }: ReportOperation,
  { formatter }: I18n,
): Map<string, GridRow[]> {
  const rowsBySessionId = new Map<string, GridRow[]>();
  for (const { result, numberedReadings } of elements) {
    const nameHtml = renderText("td", result.element.name);
    const cellsBySessionId = new Map<string, GridRow["cellHtmlByCycle"]>();
    for (const { reading } of numberedReadings) {
      const cells = cellsBySessionId.get(reading.sessionId) ?? new Map<number, string>();
      const time = formatter.formatTime(reading.durationMs / 1000);
      const html = reading.flagged ? `<b>×${time}</b>` : time;
      // An element can have several readings in one cycle.
      const earlierHtml = cells.get(reading.cycle);
      cells.set(reading.cycle, earlierHtml ? `${earlierHtml}<br>${html}` : html);
      cellsBySessionId.set(reading.sessionId, cells);
    }
    for (const [sessionId, cellHtmlByCycle] of cellsBySessionId) {
      const rows = rowsBySessionId.get(sessionId) ?? [];
      rows.push({ nameHtml, cellHtmlByCycle });
      rowsBySessionId.set(sessionId, rows);
    }
  }
  return rowsBySessionId;
}

function renderTable(
  rows: readonly GridRow[],
  cycles: readonly number[],
  cornerHtml: string,
): string {
  // Empty columns keep a short table aligned with the full ones.
  const paddingCount = CYCLES_PER_TABLE - cycles.length;
  const header = `${cornerHtml}${joinMarkup(cycles, (cycle) => `<th>${cycle}</th>`)}${"<th></th>".repeat(paddingCount)}`;
  const body = joinMarkup(rows, ({ nameHtml, cellHtmlByCycle }) => {
    const cells = joinMarkup(cycles, (cycle) => `<td>${cellHtmlByCycle.get(cycle) ?? ""}</td>`);
    return `<tr>${nameHtml}${cells}${"<td></td>".repeat(paddingCount)}</tr>`;
  });
  return `<table class="readings"><thead><tr>${header}</tr></thead><tbody>${body}</tbody></table>`;
}

function renderSessionTables(rows: readonly GridRow[], cornerHtml: string): string[] {
  const cycles = [...new Set(rows.flatMap(({ cellHtmlByCycle }) => [...cellHtmlByCycle.keys()]))];
  cycles.sort((left, right) => left - right);
  return splitIntoChunks(cycles, CYCLES_PER_TABLE).flatMap((tableCycles) => {
    const timedRows = rows.filter((row) =>
      tableCycles.some((cycle) => row.cellHtmlByCycle.has(cycle)),
    );
    return splitIntoChunks(timedRows, MAX_TABLE_ROW_COUNT).map((tableRows) =>
      renderTable(tableRows, tableCycles, cornerHtml),
    );
  });
}

/** Returns the blocks of an operation's readings: per session, a row per element and a column per cycle. */
export function renderReadingGrids(operation: ReportOperation, i18n: I18n): string[] {
  const rowsBySessionId = groupRowsBySession(operation, i18n);
  // The operation's name identifies a table that starts a page.
  const cornerHtml = renderText("th", operation.result.operation.name);
  const title = escapeMarkup(
    i18n.t("report.readingsByCycle", { timeUnit: i18n.formatter.timeDisplay }),
  );
  return [...operation.sessionTitlesById].flatMap(([sessionId, sessionTitle]) =>
    prependHeading(
      `<h3>${title} ${renderText("span", `· ${sessionTitle}`)}</h3>`,
      renderSessionTables(rowsBySessionId.get(sessionId) ?? [], cornerHtml),
    ),
  );
}
