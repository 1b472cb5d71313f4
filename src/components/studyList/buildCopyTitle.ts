import { MAX_STUDY_TEXT_LENGTH } from "../../domain/study/studyLimits";
import type { Translate } from "../../i18n/createTranslator";

/** Returns a title that is not in `existingTitles`, shortened as needed to fit the length limit. */
export function buildCopyTitle(
  title: string,
  existingTitles: ReadonlySet<string>,
  t: Translate,
): string {
  for (let number = 1; ; number += 1) {
    const suffix = ` ${t(number === 1 ? "studyList.copySuffix" : "studyList.numberedCopySuffix", { number })}`;
    const truncatedTitle = [...title].slice(0, MAX_STUDY_TEXT_LENGTH - suffix.length).join("");
    const copyTitle = truncatedTitle.trimEnd() + suffix;
    if (!existingTitles.has(copyTitle)) return copyTitle;
  }
}
