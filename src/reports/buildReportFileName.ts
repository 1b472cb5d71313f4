import type { ReportFormat } from "../platform/ReportFileService";
import { removeInvalidCharacters } from "./markup";

/** At 4 UTF-8 bytes each, with the date and extension, this stays under the 255-byte limit. */
const MAX_TITLE_CODE_POINT_COUNT = 55;

/** Reserved by Windows, by the phones' file systems or in a `file:` URI, and bidirectional controls. */
const RESERVED_CHARACTER_PATTERN = /[\\/:*?"<>|#%[\]{}^`\u007F-\u009F\u202A-\u202E\u2066-\u2069]/g;

function formatLocalIsoDate(date: Date): string {
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map((part) => String(part).padStart(2, "0"))
    .join("-");
}

/** Returns a name such as `Upper stitching 2027-01-10.pdf`, valid on iOS, Android and Windows. */
export function buildReportFileName(title: string, date: Date, format: ReportFormat): string {
  const safeTitle = removeInvalidCharacters(title)
    .replace(RESERVED_CHARACTER_PATTERN, " ")
    .replace(/\s+/g, " ")
    // A leading dot hides the file.
    .replace(/^[. ]+/, "");
  const shortTitle = [...safeTitle].slice(0, MAX_TITLE_CODE_POINT_COUNT).join("").trim();
  return `${shortTitle || "Centimin"} ${formatLocalIsoDate(date)}.${format}`;
}
