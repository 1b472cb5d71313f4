import { strToU8 } from "fflate";

import { joinMarkup } from "../markup";
import {
  type ArchiveParts,
  DRAWING_NAMESPACES,
  type Relationship,
  renderRelationshipsXml,
  XML_DECLARATION,
} from "./openXml";
import { renderChartXml } from "./renderChartXml";
import type { Drawing } from "./sheetTypes";

const EMU_PER_POINT = 12_700;

function renderAnchor({ kind, frame }: Drawing, index: number): string {
  const extent = `cx="${Math.round(frame.widthPt * EMU_PER_POINT)}" cy="${Math.round(frame.heightPt * EMU_PER_POINT)}"`;
  const transform = `<a:off x="0" y="0"/><a:ext ${extent}/>`;
  const properties = `<xdr:cNvPr id="${index + 2}" name="${kind} ${index + 1}"/>`;
  const relationshipId = `rId${index + 1}`;
  const shape =
    kind === "chart"
      ? `<xdr:graphicFrame><xdr:nvGraphicFramePr>${properties}<xdr:cNvGraphicFramePr/></xdr:nvGraphicFramePr><xdr:xfrm>${transform}</xdr:xfrm>` +
        `<a:graphic><a:graphicData uri="http://schemas.openxmlformats.org/drawingml/2006/chart"><c:chart r:id="${relationshipId}"/></a:graphicData></a:graphic></xdr:graphicFrame>`
      : `<xdr:pic><xdr:nvPicPr>${properties}<xdr:cNvPicPr/></xdr:nvPicPr><xdr:blipFill><a:blip r:embed="${relationshipId}"/><a:stretch><a:fillRect/></a:stretch></xdr:blipFill>` +
        `<xdr:spPr><a:xfrm>${transform}</a:xfrm><a:prstGeom prst="rect"><a:avLst/></a:prstGeom></xdr:spPr></xdr:pic>`;
  return (
    `<xdr:oneCellAnchor><xdr:from><xdr:col>${frame.columnIndex}</xdr:col><xdr:colOff>0</xdr:colOff><xdr:row>${frame.rowIndex}</xdr:row><xdr:rowOff>0</xdr:rowOff></xdr:from>` +
    `<xdr:ext ${extent}/>${shape}<xdr:clientData/></xdr:oneCellAnchor>`
  );
}

function renderContentType(path: string, subtype: string): string {
  return `<Override PartName="/xl/${path}" ContentType="application/vnd.openxmlformats-officedocument.${subtype}+xml"/>`;
}

/** Adds a sheet's charts and pictures to `parts`. Returns their entries for `[Content_Types].xml`. */
export function addDrawingParts(
  parts: ArchiveParts,
  sheetNumber: number,
  drawings: readonly Drawing[],
): string {
  const drawingPath = `drawings/drawing${sheetNumber}.xml`;
  let contentTypes = renderContentType(drawingPath, "drawing");

  const relationships = drawings.map((drawing, index): Relationship => {
    if (drawing.kind === "jpeg") {
      // xlsx already declares the content type of the .jpeg extension.
      const imagePath = `media/image${sheetNumber}_${index + 1}.jpeg`;
      parts[`xl/${imagePath}`] = drawing.bytes;
      return { type: "image", target: `../${imagePath}` };
    }
    const chartPath = `charts/chart${sheetNumber}_${index + 1}.xml`;
    parts[`xl/${chartPath}`] = strToU8(renderChartXml(drawing.chart));
    contentTypes += renderContentType(chartPath, "drawingml.chart");
    return { type: "chart", target: `../${chartPath}` };
  });

  parts[`xl/${drawingPath}`] = strToU8(
    `${XML_DECLARATION}<xdr:wsDr xmlns:xdr="http://schemas.openxmlformats.org/drawingml/2006/spreadsheetDrawing" ${DRAWING_NAMESPACES}>${joinMarkup(drawings, renderAnchor)}</xdr:wsDr>`,
  );
  parts[`xl/drawings/_rels/drawing${sheetNumber}.xml.rels`] = strToU8(
    renderRelationshipsXml(relationships),
  );
  parts[`xl/worksheets/_rels/sheet${sheetNumber}.xml.rels`] = strToU8(
    renderRelationshipsXml([{ type: "drawing", target: `../${drawingPath}` }]),
  );
  return contentTypes;
}
