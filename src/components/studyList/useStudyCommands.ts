import { useNavigation } from "@react-navigation/native";
import CopyIcon from "lucide-react-native/icons/copy";
import CopyPlusIcon from "lucide-react-native/icons/copy-plus";
import ListOrderedIcon from "lucide-react-native/icons/list-ordered";
import PencilIcon from "lucide-react-native/icons/pencil";
import TrashIcon from "lucide-react-native/icons/trash-2";
import { useEffect, useMemo } from "react";
import { Keyboard } from "react-native";

import type { Study } from "../../domain/study/studySchemas";
import type { StudyTree } from "../../domain/study/studyTree";
import { countStudyReadings } from "../../domain/study/studyTreeQueries";
import { useAppStore } from "../../store/appStoreContext";
import type { SheetAction } from "../common/modal/modalRequests";
import { useModals } from "../common/modal/useModals";
import { useToast } from "../common/toast/useToast";
import { useI18n } from "../common/useI18n";
import { useServices } from "../common/useServices";
import { buildCopyTitle } from "./buildCopyTitle";

export interface StudyCommands {
  openResults(studyId: string): void;
  listMenuActions(studyTree: StudyTree): SheetAction[];
  showMenu(studyTree: StudyTree): void;
}

/** The result is stable across renders, so that typing a search does not re-render the cards. */
export function useStudyCommands(): StudyCommands {
  const { t } = useI18n();
  const navigation = useNavigation();
  const store = useAppStore();
  const { haptics } = useServices();
  const { showActionSheet, showDialog } = useModals();
  const { showToast, hideToast } = useToast();

  // Inside another study's editor, the Edit action of the duplication toast would replace its params.
  useEffect(() => navigation.addListener("blur", hideToast), [navigation, hideToast]);

  return useMemo(() => {
    async function duplicateStudy(source: Study, includesReadings: boolean): Promise<void> {
      const studyTrees = [...store.getState().studyTreesById.values()];
      const existingTitles = new Set(studyTrees.map(({ study }) => study.title));
      const title = buildCopyTitle(source.title, existingTitles, t);
      const copy = await store.actions.duplicateStudy(source.id, { title, includesReadings });
      if (store.getState().hasWriteFailure) return;
      showToast({
        message: t("studyList.duplicated"),
        action: {
          label: t("common.edit"),
          onPress: () => navigation.navigate("StudyEditor", { studyId: copy.id }),
        },
      });
    }

    function confirmDeletion({ id, title }: Study, readingCount: number): void {
      showDialog({
        title: t("studyList.deletion.title", { title }),
        message:
          readingCount === 0
            ? t("studyList.deletion.messageWithoutReadings")
            : t("studyList.deletion.message", { count: readingCount }),
        actions: [
          {
            label: t("studyList.menu.delete"),
            variant: "destructive",
            onPress: () => {
              // The toast of a duplication may still offer to edit this study.
              hideToast();
              void store.actions.deleteStudy(id);
            },
          },
        ],
      });
    }

    function listMenuActions(studyTree: StudyTree): SheetAction[] {
      const { study } = studyTree;
      const readingCount = countStudyReadings(studyTree);
      return [
        {
          label: t("studyList.menu.edit"),
          icon: PencilIcon,
          onPress: () => navigation.navigate("StudyEditor", { studyId: study.id }),
        },
        {
          label: t("studyList.menu.operations"),
          icon: ListOrderedIcon,
          onPress: () => navigation.navigate("Operations", { studyId: study.id }),
        },
        {
          label: t("studyList.menu.duplicateWithReadings"),
          hint: t("common.readingCount", { count: readingCount }),
          icon: CopyIcon,
          onPress: () => void duplicateStudy(study, true),
        },
        {
          label: t("studyList.menu.duplicateWithoutReadings"),
          hint: t("studyList.menu.duplicateWithoutReadingsHint"),
          icon: CopyPlusIcon,
          onPress: () => void duplicateStudy(study, false),
        },
        {
          label: t("studyList.menu.delete"),
          icon: TrashIcon,
          isDestructive: true,
          onPress: () => confirmDeletion(study, readingCount),
        },
      ];
    }

    return {
      listMenuActions,
      openResults(studyId) {
        Keyboard.dismiss();
        navigation.navigate("Results", { studyId });
      },
      showMenu(studyTree) {
        Keyboard.dismiss();
        haptics.playFeedback("selection");
        showActionSheet({ title: studyTree.study.title, actions: listMenuActions(studyTree) });
      },
    };
  }, [t, navigation, store, haptics, showActionSheet, showDialog, showToast, hideToast]);
}
