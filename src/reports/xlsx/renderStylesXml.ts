import { escapeMarkup } from "../markup";
import { REPORT_COLORS } from "../reportColors";
import { XML_DECLARATION } from "./openXml";

interface CellStyle {
  fontSizePt?: number;
  isBold?: boolean;
  color?: string;
  fill?: string;
  hasBorder?: boolean;
  horizontal?: "left" | "right";
  vertical?: "top";
  isSingleLine?: boolean;
}

const HEADER: CellStyle = { isBold: true, color: "ffffff", fill: REPORT_COLORS.text };
const TEXT: CellStyle = { hasBorder: true, horizontal: "left" };
const NUMBER: CellStyle = { hasBorder: true, horizontal: "right", isSingleLine: true };

const CELL_STYLES = {
  title: { fontSizePt: 18, isBold: true, horizontal: "left" },
  heading: { fontSizePt: 12, isBold: true, horizontal: "left" },
  label: { color: REPORT_COLORS.muted, horizontal: "left" },
  value: { isBold: true, horizontal: "left" },
  inputValue: { isBold: true, color: "1d4ed8", horizontal: "left" },
  figure: { fontSizePt: 14, isBold: true, horizontal: "left" },
  paragraph: { horizontal: "left", vertical: "top" },
  warning: {
    color: REPORT_COLORS.warning,
    fill: REPORT_COLORS.warningBackground,
    horizontal: "left",
  },
  warningText: { color: REPORT_COLORS.warning, horizontal: "left" },
  textHeader: { ...HEADER, horizontal: "left" },
  numberHeader: { ...HEADER, horizontal: "right" },
  text: TEXT,
  remark: { ...TEXT, color: REPORT_COLORS.warning },
  number: NUMBER,
  result: { ...NUMBER, isBold: true },
  // Blue for an editable input is the spreadsheet convention.
  input: { ...NUMBER, color: "1d4ed8" },
} satisfies Record<string, CellStyle>;

export type CellStyleName = keyof typeof CELL_STYLES;

export interface CellFormat {
  style: CellStyleName;
  numberFormat?: string;
}

const FIRST_CUSTOM_NUMBER_FORMAT_ID = 164;
/** Excel reserves fills 0 and 1. */
const RESERVED_FILLS = [
  '<fill><patternFill patternType="none"/></fill>',
  '<fill><patternFill patternType="gray125"/></fill>',
];

function renderFont({ isBold, fontSizePt = 10, color = REPORT_COLORS.text }: CellStyle): string {
  return `<font>${isBold ? "<b/>" : ""}<sz val="${fontSizePt}"/><color rgb="ff${color}"/><name val="Arial"/></font>`;
}

function renderFill({ fill = "ffffff" }: CellStyle): string {
  return `<fill><patternFill patternType="solid"><fgColor rgb="ff${fill}"/></patternFill></fill>`;
}

function renderCellXf({ style: styleName, numberFormat }: CellFormat, index: number): string {
  const style: CellStyle = CELL_STYLES[styleName];
  const numberFormatId = numberFormat ? FIRST_CUSTOM_NUMBER_FORMAT_ID + index : 0;
  const fillId = style.fill ? RESERVED_FILLS.length + index : 0;
  return (
    `<xf numFmtId="${numberFormatId}" fontId="${index + 1}" fillId="${fillId}" borderId="${style.hasBorder ? 1 : 0}" xfId="0"` +
    ' applyNumberFormat="1" applyFont="1" applyFill="1" applyBorder="1" applyAlignment="1">' +
    `<alignment horizontal="${style.horizontal}" vertical="${style.vertical ?? "center"}" wrapText="${style.isSingleLine ? 0 : 1}" indent="${style.horizontal === "left" ? 1 : 0}"/></xf>`
  );
}

function renderList(tagName: string, items: readonly string[]): string {
  return items.length ? `<${tagName} count="${items.length}">${items.join("")}</${tagName}>` : "";
}

/** Returns a style part in which `cellFormats[i]` has the style index `i + 1`. */
export function renderStylesXml(cellFormats: readonly CellFormat[]): string {
  const styles = cellFormats.map(({ style }) => CELL_STYLES[style]);
  const numberFormats = cellFormats.flatMap(({ numberFormat }, index) =>
    numberFormat
      ? `<numFmt numFmtId="${FIRST_CUSTOM_NUMBER_FORMAT_ID + index}" formatCode="${escapeMarkup(numberFormat)}"/>`
      : [],
  );
  const defaultXf = '<xf numFmtId="0" fontId="0" fillId="0" borderId="0"/>';
  return [
    XML_DECLARATION,
    '<styleSheet xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main">',
    renderList("numFmts", numberFormats),
    renderList("fonts", [renderFont({}), ...styles.map(renderFont)]),
    renderList("fills", [...RESERVED_FILLS, ...styles.map(renderFill)]),
    renderList("borders", [
      "<border/>",
      `<border><left/><right/><top/><bottom style="thin"><color rgb="ff${REPORT_COLORS.border}"/></bottom></border>`,
    ]),
    renderList("cellStyleXfs", [defaultXf]),
    renderList("cellXfs", [defaultXf, ...cellFormats.map(renderCellXf)]),
    renderList("cellStyles", ['<cellStyle name="Normal" xfId="0" builtinId="0"/>']),
    // The differential format of `Sheet.highlight`.
    renderList("dxfs", [
      `<dxf><font><b/><color rgb="ff${REPORT_COLORS.danger}"/></font><fill><patternFill><bgColor rgb="ff${REPORT_COLORS.dangerBackground}"/></patternFill></fill></dxf>`,
    ]),
    "</styleSheet>",
  ].join("");
}
