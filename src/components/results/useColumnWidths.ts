import { useMemo } from "react";
import { useWindowDimensions } from "react-native";

import { memoizeByIdentity } from "../../domain/standardTime/memoizeByIdentity";
import type { OperationResult } from "../../domain/standardTime/resultTypes";
import { MAX_FONT_SCALE } from "../common/AppText";
import { useI18n } from "../common/useI18n";
import { calculateColumnWidths } from "./tableColumns";

const MAX_CONTENT_WIDTH = 768;
/** The screen's margins, plus the card's borders and padding. */
const HORIZONTAL_INSET = 2 * (16 + 1 + 12);

/** Returns a function that gives an operation's column widths, computed when it first renders. */
export function useColumnWidths(): (operationResult: OperationResult) => number[] | null {
  const i18n = useI18n();
  const { width, fontScale } = useWindowDimensions();
  return useMemo(() => {
    const availableWidth = Math.min(width, MAX_CONTENT_WIDTH) - HORIZONTAL_INSET;
    const textScale = Math.min(fontScale, MAX_FONT_SCALE);
    return memoizeByIdentity((operationResult: OperationResult) =>
      calculateColumnWidths(operationResult, i18n, availableWidth, textScale),
    );
  }, [i18n, width, fontScale]);
}
