import type { FlashListProps, FlashListRef } from "@shopify/flash-list";
import { type RefObject, useCallback, useRef, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { findOperationRowIndex, type ResultRow } from "./resultRows";

/** Further than this, a jump is not animated, because the list would render every row between. */
const MAX_ANIMATED_ROW_INDEX = 30;
/** The offset, in list heights, beyond which the header offers a way back to the summary. */
const DISTANT_OFFSET_RATIO = 2;

export interface ResultsScroll {
  /** Changes when the list must start again from the summary. */
  listKey: string;
  listProps: Pick<FlashListProps<ResultRow>, "onLoad" | "onScroll"> & {
    ref: RefObject<FlashListRef<ResultRow> | null>;
  };
  isFarFromSummary: boolean;
  scrollToOperation(operationId: string): void;
  scrollToSummary(): void;
}

export function useResultsScroll(
  rows: readonly ResultRow[],
  initialOperationId: string | undefined,
): ResultsScroll {
  const listRef = useRef<FlashListRef<ResultRow>>(null);
  const isReducedMotion = useReducedMotion();
  const [isFarFromSummary, setIsFarFromSummary] = useState(false);
  const [resetCount, setResetCount] = useState(0);

  const scrollToOperation = useCallback(
    (operationId: string, canAnimate = !isReducedMotion) => {
      const index = findOperationRowIndex(rows, operationId);
      if (index < 0) return;
      listRef.current?.scrollToIndex({
        index,
        animated: canAnimate && index <= MAX_ANIMATED_ROW_INDEX,
      });
    },
    [rows, isReducedMotion],
  );

  // Remounts the list, because its anchoring can undo part of a long scroll to the top.
  function scrollToSummary(): void {
    setResetCount(resetCount + 1);
    setIsFarFromSummary(false);
  }

  return {
    // The list anchors its first row, so bars inserted above it would move the summary out of view.
    listKey: `${resetCount}:${rows[0]?.key}`,
    listProps: {
      ref: listRef,
      onLoad: () => {
        if (initialOperationId && resetCount === 0) scrollToOperation(initialOperationId, false);
      },
      onScroll: ({ nativeEvent: { contentOffset, layoutMeasurement } }) =>
        setIsFarFromSummary(contentOffset.y > DISTANT_OFFSET_RATIO * layoutMeasurement.height),
    },
    isFarFromSummary,
    scrollToOperation,
    scrollToSummary,
  };
}
