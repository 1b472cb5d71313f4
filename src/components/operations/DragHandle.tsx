import GripVerticalIcon from "lucide-react-native/icons/grip-vertical";
import { memo, type ReactElement, useMemo } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { useAppActions } from "../../store/appStoreContext";
import { Icon } from "../common/Icon";
import type { RowDragController } from "./RowDragController";

/** Below the scroll view's own threshold, so that the drag gesture activates first. */
const ACTIVATION_DISTANCE = 2;

interface DragHandleProps {
  studyId: string;
  elementId: string;
  dragController: RowDragController;
}

/** Hidden from screen readers, which use the row's move actions. */
export const DragHandle = memo(function DragHandle({
  studyId,
  elementId,
  dragController,
}: DragHandleProps): ReactElement {
  const { moveElement } = useAppActions();
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(`drag-${elementId}`)
        .runOnJS(true)
        .minDistance(ACTIVATION_DISTANCE)
        .onStart(({ absoluteY }) => dragController.startDrag(elementId, absoluteY))
        .onUpdate(({ absoluteY }) => dragController.moveDrag(elementId, absoluteY))
        .onEnd((_event, isCompleted) => {
          const drag = dragController.endDrag(elementId);
          if (drag && isCompleted && drag.targetIndex !== drag.sourceIndex) {
            moveElement(studyId, elementId, drag.targetIndex);
          }
        }),
    [studyId, elementId, dragController, moveElement],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        aria-hidden
        testID="drag-handle"
        collapsable={false}
        className="w-11 items-center justify-center"
      >
        <Icon icon={GripVerticalIcon} tone="muted" />
      </View>
    </GestureDetector>
  );
});
