import { useMemo } from "react";

import { useRequiredContext } from "../useRequiredContext";
import { SetToastContext, type Toast } from "./ToastProvider";

interface ToastActions {
  /** Replaces the current toast. One without an action lets touches pass through it. */
  showToast(toast: Toast): void;
  hideToast(): void;
}

export function useToast(): ToastActions {
  const setToast = useRequiredContext(SetToastContext, "SetToastContext");
  return useMemo(() => ({ showToast: setToast, hideToast: () => setToast(null) }), [setToast]);
}
