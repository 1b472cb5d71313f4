import PencilIcon from "lucide-react-native/icons/pencil";
import TrashIcon from "lucide-react-native/icons/trash-2";

import type { OperationTree } from "../../domain/study/studyTree";
import { countOperationReadings } from "../../domain/study/studyTreeQueries";
import { useAppActions } from "../../store/appStoreContext";
import type { SheetAction } from "../common/modal/modalRequests";
import { useModals } from "../common/modal/useModals";
import { useI18n } from "../common/useI18n";
import { type ListPosition, listMoveActions } from "./listMoveActions";
import { OperationNameForm } from "./OperationNameForm";

export function useOperationMenuActions(
  operationTree: OperationTree,
  position: ListPosition,
): SheetAction[] {
  const { t } = useI18n();
  const { showSheet, showDialog } = useModals();
  const actions = useAppActions();
  const { id, studyId, name } = operationTree.operation;

  function showRenameSheet(): void {
    showSheet({
      title: t("operations.rename"),
      content: (
        <OperationNameForm
          initialName={name}
          submitLabel={t("common.save")}
          onSubmit={(newName) => actions.updateOperation(studyId, id, { name: newName })}
        />
      ),
    });
  }

  function confirmDeletion(): void {
    const readingCount = countOperationReadings(operationTree);
    showDialog({
      title: t("operations.deletion.title", { name }),
      message:
        readingCount === 0
          ? t("operations.deletion.messageWithoutReadings")
          : t("operations.deletion.message", { count: readingCount }),
      actions: [
        {
          label: t("operations.delete"),
          variant: "destructive",
          onPress: () => actions.deleteOperation(studyId, id),
        },
      ],
    });
  }

  return [
    { label: t("operations.rename"), icon: PencilIcon, onPress: showRenameSheet },
    ...listMoveActions(
      position,
      (targetIndex) => actions.moveOperation(studyId, id, targetIndex),
      t,
    ),
    {
      label: t("operations.delete"),
      icon: TrashIcon,
      isDestructive: true,
      onPress: confirmDeletion,
    },
  ];
}
