import { useIsFocused } from "@react-navigation/native";
import { clsx } from "clsx";
import CircleAlertIcon from "lucide-react-native/icons/circle-alert";
import { type ReactElement, useContext } from "react";
import { Pressable, View } from "react-native";

import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { CurrentToastContext } from "./ToastProvider";
import { useToast } from "./useToast";

export function ToastView({ className }: { className: string }): ReactElement | null {
  const toast = useContext(CurrentToastContext);
  const { hideToast } = useToast();
  const isFocused = useIsFocused();
  if (!toast || !isFocused) return null;

  const { message, tone, action } = toast;
  return (
    <View
      className={clsx(
        "absolute left-4 right-4 min-h-12 flex-row items-center gap-2.5 rounded-button px-4",
        tone === "danger" ? "bg-danger" : "bg-text",
        !action && "pointer-events-none",
        className,
      )}
      style={{ boxShadow: "0 6px 20px rgba(0, 0, 0, 0.25)" }}
    >
      {tone === "danger" && <Icon icon={CircleAlertIcon} size={18} tone="inverse" />}
      <AppText role="alert" weight="medium" tone="inverse" className="flex-1 py-3">
        {message}
      </AppText>
      {action && (
        <Pressable
          role="button"
          className="min-h-11 min-w-11 max-w-[40%] justify-center active:opacity-60"
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <AppText weight="bold" tone="inverse" className="text-right underline">
            {action.label}
          </AppText>
        </Pressable>
      )}
    </View>
  );
}
