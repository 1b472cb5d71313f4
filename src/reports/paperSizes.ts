import type { PageLayout } from "../platform/ReportFileService";

export type PaperSize = "a4" | "letter";

export const PAGE_LAYOUTS: Record<PaperSize, PageLayout> = {
  a4: { widthPt: 595, heightPt: 842, marginPt: 38 },
  letter: { widthPt: 612, heightPt: 792, marginPt: 38 },
};

/** The regions whose `paperSize` is US-Letter in Unicode CLDR. */
const LETTER_REGION_CODES = new Set("BZ CA CL CO CR GT MX NI PA PH PR SV US VE".split(" "));

export function getPaperSize(regionCode: string | null): PaperSize {
  return regionCode !== null && LETTER_REGION_CODES.has(regionCode) ? "letter" : "a4";
}
