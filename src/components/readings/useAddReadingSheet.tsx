import { useNavigation } from "@react-navigation/native";

import { MAX_READINGS_PER_STUDY } from "../../domain/study/studyLimits";
import { countStudyReadings } from "../../domain/study/studyTreeQueries";
import { useAppStore } from "../../store/appStoreContext";
import { useModals } from "../common/modal/useModals";
import { useToast } from "../common/toast/useToast";
import { useI18n } from "../common/useI18n";
import { useTimingAccess } from "../paywall/useTimingAccess";
import { AddReadingForm } from "./AddReadingForm";
import { useReadingActions } from "./useReadingActions";

/** Returns the function that opens the form for typed readings, or the Paywall when timing is locked. */
export function useAddReadingSheet(
  studyId: string,
  onAdded?: (readingId: string) => void,
): (elementId: string) => void {
  const { t } = useI18n();
  const store = useAppStore();
  const navigation = useNavigation();
  const { isLocked } = useTimingAccess();
  const { showSheet } = useModals();
  const { showToast } = useToast();
  const { addReading } = useReadingActions(studyId);
  const limitMessage = t("readings.limit", { max: MAX_READINGS_PER_STUDY });

  function isAtReadingLimit(): boolean {
    const studyTree = store.getState().studyTreesById.get(studyId);
    return studyTree !== undefined && countStudyReadings(studyTree) >= MAX_READINGS_PER_STUDY;
  }

  return (elementId) => {
    if (isLocked) return navigation.navigate("Paywall", {});
    if (isAtReadingLimit()) return showToast({ message: limitMessage, tone: "danger" });

    function handleAdd(durationMs: number): string | null {
      if (isAtReadingLimit()) return limitMessage;
      const { id } = addReading(elementId, durationMs);
      onAdded?.(id);
      return null;
    }
    showSheet({ title: t("readings.add"), content: <AddReadingForm onAdd={handleAdd} /> });
  };
}
