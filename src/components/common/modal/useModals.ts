import { createContext, useMemo } from "react";

import { useScopedColorScheme } from "../../../theme/ThemeScope";
import { useRequiredContext } from "../useRequiredContext";
import type {
  ActionSheetOptions,
  DialogOptions,
  ModalRequest,
  SheetOptions,
} from "./modalRequests";

export const SetModalContext = createContext<((request: ModalRequest | null) => void) | null>(null);

/** Each `show` function replaces the open modal, and uses the caller's color scheme. */
interface ModalActions {
  showDialog(options: DialogOptions): void;
  showActionSheet(options: ActionSheetOptions): void;
  showSheet(options: SheetOptions): void;
  closeModal(): void;
}

export function useModals(): ModalActions {
  const setRequest = useRequiredContext(SetModalContext, "SetModalContext");
  const colorScheme = useScopedColorScheme();
  return useMemo(
    () => ({
      showDialog: (options) => setRequest({ kind: "dialog", colorScheme, ...options }),
      showActionSheet: (options) => setRequest({ kind: "actionSheet", colorScheme, ...options }),
      showSheet: (options) => setRequest({ kind: "sheet", colorScheme, ...options }),
      closeModal: () => setRequest(null),
    }),
    [setRequest, colorScheme],
  );
}
