import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { Keyboard } from "react-native";

import { useModals } from "./modal/useModals";
import { useI18n } from "./useI18n";

interface UnsavedChangesPrompt {
  /** Call after saving or deleting, before navigating away. */
  disablePrompt(): void;
}

/** Asks before close, swipe or Android Back leaves an editor that has unsaved changes. */
export function useUnsavedChangesPrompt(hasUnsavedChanges: boolean): UnsavedChangesPrompt {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { showDialog } = useModals();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    const leaveScreen = (): void => navigation.dispatch(data.action);
    if (isDisabledRef.current) return leaveScreen();
    Keyboard.dismiss();
    showDialog({
      title: t("common.unsavedChanges.title"),
      message: t("common.unsavedChanges.message"),
      actions: [
        { label: t("common.unsavedChanges.discard"), variant: "destructive", onPress: leaveScreen },
      ],
      cancelLabel: t("common.unsavedChanges.keepEditing"),
    });
  });

  return {
    disablePrompt: () => {
      isDisabledRef.current = true;
    },
  };
}
