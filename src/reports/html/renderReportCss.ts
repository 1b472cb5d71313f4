import type { PageLayout } from "../../platform/ReportFileService";
import { REPORT_COLORS } from "../reportColors";

/** WebKit prints a CSS pixel at 0.8 pt, and Chromium at 0.75 pt. */
export const WEBKIT_PRINT_SCALE = 0.8 / 0.75;
const FOOTER_HEIGHT_PT = 62;

export function renderReportCss({ widthPt, heightPt, marginPt }: PageLayout): string {
  const colorVariables = Object.entries(REPORT_COLORS)
    .map(([name, color]) => `--${name}: #${color};`)
    .join(" ");
  return `
@page {
  size: ${widthPt}pt ${heightPt}pt;
  margin: ${marginPt}pt;
  @bottom-right { content: counter(page) " / " counter(pages); font: 7.5pt sans-serif; color: #${REPORT_COLORS.muted}; }
}
:root { ${colorVariables} }
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  font: 9pt/1.3 -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif;
  font-variant-numeric: tabular-nums;
  font-variant-ligatures: none;
  color: var(--text);
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: none;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
h1 { font-size: 23pt; line-height: 1.15; letter-spacing: -0.4pt; margin-top: 2pt; }
h1.long { font-size: 15pt; letter-spacing: 0; }
h2 { font-size: 12.5pt; padding: 16pt 0 4pt; }
h3 { font-size: 9pt; padding: 12pt 0 2pt; }
h3 span, .muted, dt { font-weight: normal; color: var(--muted); }
.block { break-inside: avoid; page-break-inside: avoid; }
.overview { min-height: ${Math.floor((heightPt - 2 * marginPt) / WEBKIT_PRINT_SCALE) - FOOTER_HEIGHT_PT}pt; }
/* This margin fills the first page, and wastes little when long notes overflow it. */
.overview + .block { margin-bottom: 70pt; }
.notes { white-space: pre-wrap; }

.badge { display: inline-block; padding: 1pt 5pt; border-radius: 8pt; font-size: 7pt; font-weight: 600; vertical-align: 1pt; white-space: nowrap; }
h2 .badge { font-size: 8pt; padding: 2pt 6pt; margin-left: 3pt; vertical-align: 2pt; }
.notice { margin-top: 6pt; padding: 4pt 9pt; border-radius: 6pt; font-size: 8.5pt; font-weight: 600; }
.neutral { color: var(--muted); background: var(--inset); }
.warning { color: var(--warning); background: var(--warningBackground); }
.danger { color: var(--danger); background: var(--dangerBackground); }

header { display: flex; align-items: flex-start; }
header > div { flex: 1; }
header img { max-width: 120pt; max-height: 80pt; margin-left: 16pt; border-radius: 8pt; }
header img.large { max-width: 240pt; max-height: 200pt; }
.eyebrow { font-size: 8.5pt; font-weight: 600; letter-spacing: 0.3pt; text-transform: uppercase; color: var(--muted); }
dl { display: flex; flex-wrap: wrap; margin-top: 3pt; }
dl > div { margin: 6pt 18pt 0 0; }
dt { font-size: 8pt; }
dd { font-weight: 600; }

.figures { display: flex; align-items: flex-end; margin-top: 14pt; padding: 10pt 0 10pt 12pt; border: 0.75pt solid var(--border); border-radius: 11pt; background: var(--surface); font-size: 8.5pt; }
.figures > div { flex: 1; padding-right: 10pt; }
.figures b { display: block; font-size: 18pt; line-height: 1.2; }
.figures > div:first-child { flex: 1.5; }
.figures > div:first-child b { color: var(--danger); }

.operation { display: flex; flex-wrap: wrap; align-items: center; padding: 3.5pt 0; white-space: nowrap; }
.operation .label { flex: 1; display: flex; align-items: center; min-width: 0; }
.operation .name { overflow: hidden; text-overflow: ellipsis; }
.operation .badge { margin-left: 4pt; }
.operation .muted, .operation b { min-width: 50pt; padding-left: 6pt; text-align: right; }
.track { order: 1; width: 100%; height: 6pt; margin-top: 3pt; border-radius: 3pt; background: var(--inset); }
.track div { min-width: 2pt; height: 100%; border-radius: 3pt; background: var(--bar); }
.bottleneck .name { font-weight: 700; }
.bottleneck .track div { background: var(--danger); }
.compact .operation { flex-wrap: nowrap; height: 13.5pt; padding: 0; font-size: 8.5pt; }
.compact .track { order: 0; width: 28%; margin: 0 0 0 8pt; }

table { width: 100%; margin-top: 2pt; border-collapse: collapse; }
th, td { padding: 4pt 0 4pt 9pt; border-bottom: 0.75pt solid var(--border); text-align: right; white-space: nowrap; }
th { font-size: 7.5pt; font-weight: 600; color: var(--muted); vertical-align: bottom; }
th:first-child, td:first-child { padding-left: 0; text-align: left; white-space: normal; }
.elements th { width: 7%; white-space: normal; overflow-wrap: normal; }
.elements th:nth-child(3), .elements th:nth-child(5), .elements th:nth-child(8) { width: 11%; }
.elements th:first-child, .readings th:first-child { width: auto; }
.elements th:nth-child(2) { width: 4%; }
.elements td:last-child, .total td { font-weight: 700; }
.excluded td { color: var(--muted); }
.excluded td:last-child { font-weight: normal; }
.readings { margin-top: 4pt; font-size: 7.5pt; }
.readings th, .readings td { padding: 1.5pt 2pt; }
.readings th { width: 31pt; background: var(--inset); }
.readings b { padding: 0 1pt; border: 0.75pt solid; border-radius: 2pt; color: var(--danger); }

.charts { display: flex; align-items: flex-end; padding-top: 9pt; }
figure { flex: 1; }
figure + figure { margin-left: 14pt; }
figcaption { margin-bottom: 1pt; font-size: 7.5pt; }
figcaption b { display: block; font-size: 8.5pt; }
svg.chart { display: block; width: 100%; fill: var(--muted); }

footer { display: flex; align-items: center; margin-top: 14pt; padding-top: 7pt; border-top: 0.75pt solid var(--border); font-size: 7.5pt; color: var(--muted); }
footer p { flex: 1; }
footer svg { width: 13pt; height: 13pt; margin: 0 5pt 0 24pt; }
.legend { font-size: 7.5pt; color: var(--muted); }
`;
}
