import { useNavigation } from "@react-navigation/native";
import TrashIcon from "lucide-react-native/icons/trash-2";
import { memo, type ReactElement } from "react";
import { Keyboard, Pressable, View } from "react-native";

import type { ElementResult } from "../../domain/standardTime/resultTypes";
import { useAppActions } from "../../store/appStoreContext";
import { AppText } from "../common/AppText";
import { Badge } from "../common/Badge";
import { buildAccessibilityActionProps } from "../common/buildAccessibilityActionProps";
import { ElementBadge } from "../common/ElementBadge";
import type { SheetAction } from "../common/modal/modalRequests";
import { useModals } from "../common/modal/useModals";
import { useI18n } from "../common/useI18n";
import { useDeleteElement } from "../elementEditor/useDeleteElement";
import { DragHandle } from "./DragHandle";
import { type ListPosition, listMoveActions } from "./listMoveActions";
import type { RowDragController } from "./RowDragController";

interface ElementRowProps extends ListPosition {
  studyId: string;
  elementResult: ElementResult;
  dragController: RowDragController;
}

export const ElementRow = memo(function ElementRow({
  studyId,
  elementResult,
  dragController,
  ...position
}: ElementRowProps): ReactElement {
  const { t, formatter } = useI18n();
  const navigation = useNavigation();
  const { showActionSheet } = useModals();
  const { moveElement } = useAppActions();
  const deleteElement = useDeleteElement(studyId);
  const { element, readings } = elementResult;
  const factors = t("operations.elements.factors", {
    frequency: formatter.formatFrequency(element),
    rating: formatter.formatPercent(elementResult.ratingPercent),
    allowance: formatter.formatPercent(elementResult.allowancePercent),
  });
  const accessibilityLabelParts = [
    `${position.index + 1}. ${element.name}`,
    factors,
    t("common.readingCount", { count: readings.length }),
    element.excluded && t("operations.elements.excluded"),
  ];
  const menuActions: SheetAction[] = [
    ...listMoveActions(position, (targetIndex) => moveElement(studyId, element.id, targetIndex), t),
    {
      label: t("operations.elements.delete"),
      icon: TrashIcon,
      isDestructive: true,
      onPress: () => deleteElement({ element, readings }),
    },
  ];

  return (
    <View className="flex-row">
      <Pressable
        role="button"
        aria-label={accessibilityLabelParts.filter(Boolean).join(", ")}
        onPress={() => {
          Keyboard.dismiss();
          navigation.navigate("ElementEditor", { studyId, elementId: element.id });
        }}
        onLongPress={() => showActionSheet({ title: element.name, actions: menuActions })}
        {...buildAccessibilityActionProps(menuActions)}
        className="min-h-14 flex-1 flex-row items-center gap-2.5 py-2 pl-3.5 active:opacity-50"
      >
        <ElementBadge elementIndex={position.index} />
        <View className="flex-1 items-start">
          <AppText weight="medium" className="max-w-full">
            {element.name}
          </AppText>
          <AppText variant="caption" tone="muted">
            {factors}
          </AppText>
          {element.excluded && <Badge label={t("operations.elements.excluded")} className="mt-1" />}
        </View>
        <Badge label={`n ${readings.length}`} />
      </Pressable>
      <DragHandle studyId={studyId} elementId={element.id} dragController={dragController} />
    </View>
  );
});
