import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
} from "react";
import { AccessibilityInfo } from "react-native";

const TOAST_DURATION_MS = 4_000;
const ACTION_TOAST_DURATION_MS = 8_000;

export interface Toast {
  message: string;
  tone?: "neutral" | "danger";
  action?: { label: string; onPress: () => void };
}

export const CurrentToastContext = createContext<Toast | null>(null);
export const SetToastContext = createContext<((toast: Toast | null) => void) | null>(null);

/** Holds the current toast above the navigator, so that it outlives the screen that showed it. */
export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(
      () => setToast(null),
      toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <SetToastContext value={setToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </SetToastContext>
  );
}
