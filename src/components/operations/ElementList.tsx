import { type ReactElement, useLayoutEffect, useState } from "react";
import { View } from "react-native";

import type { ElementResult } from "../../domain/standardTime/resultTypes";
import { useColorTokens } from "../../theme/ThemeScope";
import { useServices } from "../common/useServices";
import { calculateRowOffset, type RowDrag } from "./dragGeometry";
import { ElementRow } from "./ElementRow";
import { RowDragController } from "./RowDragController";
import type { ListScroller } from "./useListScroller";

const DRAGGED_ROW_SHADOW = "0 4px 16px rgba(0, 0, 0, 0.3)";

interface ElementListProps {
  studyId: string;
  elementResults: readonly ElementResult[];
  scroller: ListScroller;
}

/** Rows are displaced by plain styles, so that a drop resets them in the same commit that reorders them. */
export function ElementList({ studyId, elementResults, scroller }: ElementListProps): ReactElement {
  const { haptics } = useServices();
  const { outline } = useColorTokens();
  const [drag, setDrag] = useState<RowDrag | null>(null);
  const [dragController] = useState(
    () =>
      new RowDragController({
        scroller,
        onChange: setDrag,
        onTargetChange: () => haptics.playFeedback("selection"),
      }),
  );
  useLayoutEffect(() => {
    dragController.rowIds = elementResults.map(({ element }) => element.id);
    return () => dragController.cancelDrag();
  }, [dragController, elementResults]);

  return (
    <View className="z-10 bg-inset">
      {elementResults.map((elementResult, index) => {
        const { id } = elementResult.element;
        const isDragged = drag?.sourceIndex === index;
        return (
          <View
            key={id}
            testID={`element-row-${id}`}
            collapsable={false}
            onLayout={({ nativeEvent }) =>
              dragController.rowHeightsById.set(id, nativeEvent.layout.height)
            }
            className="border-t border-border bg-surface"
            style={{
              zIndex: isDragged ? 1 : 0,
              boxShadow: isDragged ? `0 0 0 1px ${outline}, ${DRAGGED_ROW_SHADOW}` : undefined,
              transform: [{ translateY: drag ? calculateRowOffset(drag, index) : 0 }],
            }}
          >
            <ElementRow
              studyId={studyId}
              elementResult={elementResult}
              index={index}
              itemCount={elementResults.length}
              dragController={dragController}
            />
          </View>
        );
      })}
    </View>
  );
}
