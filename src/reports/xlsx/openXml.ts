import { joinMarkup } from "../markup";

/** The files of a workbook's zip archive, keyed by path. */
export type ArchiveParts = Record<string, Uint8Array>;

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';

const SCHEMAS_URL = "http://schemas.openxmlformats.org";
const RELATIONSHIPS_URL = `${SCHEMAS_URL}/officeDocument/2006/relationships`;

export const DRAWING_NAMESPACES = [
  `xmlns:a="${SCHEMAS_URL}/drawingml/2006/main"`,
  `xmlns:c="${SCHEMAS_URL}/drawingml/2006/chart"`,
  `xmlns:r="${RELATIONSHIPS_URL}"`,
].join(" ");

export interface Relationship {
  type: "drawing" | "chart" | "image";
  target: string;
}

/** `relationships[i]` gets the id `rId{i + 1}`. */
export function renderRelationshipsXml(relationships: readonly Relationship[]): string {
  const entries = joinMarkup(
    relationships,
    ({ type, target }, index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIPS_URL}/${type}" Target="${target}"/>`,
  );
  return `${XML_DECLARATION}<Relationships xmlns="${SCHEMAS_URL}/package/2006/relationships">${entries}</Relationships>`;
}
