import { escapeMarkup, joinMarkup } from "../markup";
import { REPORT_COLORS } from "../reportColors";
import { DRAWING_NAMESPACES, XML_DECLARATION } from "./openXml";
import type { CellRange, ScatterChart, ScatterSeries } from "./sheetTypes";

const NO_LINE = "<a:ln><a:noFill/></a:ln>";
const GRID_LINE = `<c:spPr><a:ln w="9525">${renderFill(REPORT_COLORS.border)}</a:ln></c:spPr>`;
const LABEL_TEXT = `<c:txPr><a:bodyPr/><a:lstStyle/><a:p><a:pPr><a:defRPr sz="800">${renderFill(REPORT_COLORS.muted)}</a:defRPr></a:pPr></a:p></c:txPr>`;

const SERIES_APPEARANCES: Record<ScatterSeries["kind"], string> = {
  valid: `<c:spPr>${NO_LINE}</c:spPr><c:marker><c:symbol val="circle"/><c:size val="5"/><c:spPr>${renderFill(REPORT_COLORS.point)}${NO_LINE}</c:spPr></c:marker>`,
  flagged: `<c:spPr>${NO_LINE}</c:spPr><c:marker><c:symbol val="x"/><c:size val="8"/><c:spPr><a:noFill/><a:ln w="19050">${renderFill(REPORT_COLORS.danger)}</a:ln></c:spPr></c:marker>`,
  mean: `<c:spPr><a:ln w="12700">${renderFill(REPORT_COLORS.text)}<a:prstDash val="dash"/></a:ln></c:spPr><c:marker><c:symbol val="none"/></c:marker>`,
};

function renderFill(color: string): string {
  return `<a:solidFill><a:srgbClr val="${color}"/></a:solidFill>`;
}

function renderTitle(text: string, fontAttributes: string): string {
  return `<c:title><c:tx><c:rich><a:bodyPr/><a:p><a:r><a:rPr ${fontAttributes}/><a:t>${escapeMarkup(text)}</a:t></a:r></a:p></c:rich></c:tx><c:overlay val="0"/></c:title>`;
}

function renderRange({ reference, cachedValues }: CellRange): string {
  const points = joinMarkup(
    cachedValues,
    (value, index) => `<c:pt idx="${index}"><c:v>${value}</c:v></c:pt>`,
  );
  return `<c:numRef><c:f>${escapeMarkup(reference)}</c:f><c:numCache><c:ptCount val="${cachedValues.length}"/>${points}</c:numCache></c:numRef>`;
}

function renderSeries({ kind, name, x, y }: ScatterSeries, index: number): string {
  return (
    `<c:ser><c:idx val="${index}"/><c:order val="${index}"/><c:tx><c:v>${escapeMarkup(name)}</c:v></c:tx>` +
    `${SERIES_APPEARANCES[kind]}<c:xVal>${renderRange(x)}</c:xVal><c:yVal>${renderRange(y)}</c:yVal><c:smooth val="0"/></c:ser>`
  );
}

function renderAxisLabels(title: string): string {
  return (
    `${renderTitle(title, 'sz="800" b="0"')}<c:numFmt formatCode="General" sourceLinked="0"/>` +
    `<c:majorTickMark val="none"/><c:minorTickMark val="none"/><c:tickLblPos val="low"/>${GRID_LINE}${LABEL_TEXT}`
  );
}

export function renderChartXml(chart: ScatterChart): string {
  return [
    XML_DECLARATION,
    `<c:chartSpace ${DRAWING_NAMESPACES}><c:roundedCorners val="0"/><c:chart>`,
    renderTitle(chart.title, 'sz="1000" b="1"'),
    '<c:autoTitleDeleted val="0"/><c:plotArea>',
    '<c:scatterChart><c:scatterStyle val="lineMarker"/><c:varyColors val="0"/>',
    joinMarkup(chart.series, renderSeries),
    '<c:axId val="1"/><c:axId val="2"/></c:scatterChart>',
    `<c:valAx><c:axId val="1"/><c:scaling><c:max val="${chart.xAxisMax}"/><c:min val="0"/></c:scaling><c:delete val="0"/><c:axPos val="b"/>`,
    renderAxisLabels(chart.xAxisTitle),
    `<c:crossAx val="2"/><c:crosses val="min"/><c:crossBetween val="midCat"/><c:majorUnit val="${chart.xAxisStep}"/></c:valAx>`,
    `<c:valAx><c:axId val="2"/><c:scaling>${chart.isYAxisFromZero ? '<c:min val="0"/>' : ""}</c:scaling><c:delete val="0"/><c:axPos val="l"/><c:majorGridlines>${GRID_LINE}</c:majorGridlines>`,
    renderAxisLabels(chart.yAxisTitle),
    '<c:crossAx val="1"/><c:crosses val="min"/><c:crossBetween val="midCat"/></c:valAx>',
    `</c:plotArea><c:legend><c:legendPos val="b"/><c:overlay val="0"/>${LABEL_TEXT}</c:legend>`,
    '<c:plotVisOnly val="0"/><c:dispBlanksAs val="gap"/></c:chart>',
    `<c:spPr>${renderFill("ffffff")}<a:ln>${renderFill(REPORT_COLORS.border)}</a:ln></c:spPr></c:chartSpace>`,
  ].join("");
}
