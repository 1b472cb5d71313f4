import { type RefObject, useEffect, useMemo, useRef } from "react";
import type { FlatList, FlatListProps, View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { useReducedMotion } from "react-native-reanimated";

import type { OperationTree } from "../../domain/study/studyTree";
import type { Viewport } from "./dragGeometry";

/** Lets a newly expanded or mounted card be measured before the list scrolls to it. */
const LAYOUT_DELAY_MS = 80;
/** Keeps the previous card visible. */
const SCROLL_TOP_MARGIN = 80;

export interface ListScroller {
  listRef: RefObject<FlatList<OperationTree> | null>;
  viewportRef: RefObject<View | null>;
  listProps: Pick<FlatListProps<OperationTree>, "onScroll" | "onScrollToIndexFailed">;
  getScrollOffset(): number;
  scrollBy(distanceY: number): void;
  measureViewport(onMeasure: (viewport: Viewport) => void): void;
  scrollToIndex(index: number): void;
  scrollToFocusedInput(): void;
}

/** Scrolls the operation list on behalf of its cards. The result is stable across renders. */
export function useListScroller(): ListScroller {
  const listRef = useRef<FlatList<OperationTree>>(null);
  const viewportRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);
  const scrollTimeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isReducedMotion = useReducedMotion();
  useEffect(() => () => clearTimeout(scrollTimeoutRef.current), []);

  return useMemo(() => {
    function scrollToIndex(index: number): void {
      clearTimeout(scrollTimeoutRef.current);
      scrollTimeoutRef.current = setTimeout(() => {
        const list = listRef.current;
        if (!list || index >= (list.props.data?.length ?? 0)) return;
        list.scrollToIndex({ index, viewOffset: SCROLL_TOP_MARGIN, animated: !isReducedMotion });
      }, LAYOUT_DELAY_MS);
    }

    return {
      listRef,
      viewportRef,
      scrollToIndex,
      listProps: {
        onScroll({ nativeEvent }) {
          scrollOffsetRef.current = nativeEvent.contentOffset.y;
        },
        // The card is not mounted yet. Each attempt mounts more cards.
        onScrollToIndexFailed({ index, averageItemLength }) {
          listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
          scrollToIndex(index);
        },
      },
      getScrollOffset: () => scrollOffsetRef.current,
      scrollBy(distanceY) {
        const offset = Math.max(0, scrollOffsetRef.current + distanceY);
        listRef.current?.scrollToOffset({ offset, animated: false });
      },
      measureViewport(onMeasure) {
        viewportRef.current?.measureInWindow((_x, top, _width, height) =>
          onMeasure({ top, bottom: top + height }),
        );
      },
      scrollToFocusedInput() {
        const scrollView = listRef.current?.getNativeScrollRef();
        (scrollView as KeyboardAwareScrollViewRef | null)?.assureFocusedInputVisible();
      },
    };
  }, [isReducedMotion]);
}
