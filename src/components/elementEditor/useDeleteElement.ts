import type { ElementTree } from "../../domain/study/studyTree";
import { useAppActions } from "../../store/appStoreContext";
import { useModals } from "../common/modal/useModals";
import { useI18n } from "../common/useI18n";

type DeleteElement = (elementTree: ElementTree, onDeleted?: () => void) => void;

/** Returns a function that deletes an element after a confirmation that names its reading count. */
export function useDeleteElement(studyId: string): DeleteElement {
  const { t } = useI18n();
  const { showDialog } = useModals();
  const { deleteElement } = useAppActions();

  return ({ element, readings }, onDeleted) =>
    showDialog({
      title: t("elementEditor.delete.title", { name: element.name }),
      message:
        readings.length === 0
          ? t("elementEditor.delete.noReadings")
          : t("elementEditor.delete.readings", { count: readings.length }),
      actions: [
        {
          label: t("elementEditor.delete.confirm"),
          variant: "destructive",
          onPress: () => {
            deleteElement(studyId, element.id);
            onDeleted?.();
          },
        },
      ],
    });
}
