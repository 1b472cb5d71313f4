import { useIsFocused } from "@react-navigation/native";
import SaveOffIcon from "lucide-react-native/icons/save-off";
import { type ReactElement, useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import { useAppActions, useAppState } from "../../store/appStoreContext";
import { Banner } from "../common/Banner";
import { useToast } from "../common/toast/useToast";
import { useI18n } from "../common/useI18n";

export function WriteFailureBanner(): ReactElement | null {
  const hasWriteFailure = useAppState((state) => state.hasWriteFailure);
  return hasWriteFailure ? <RetryBanner /> : null;
}

function RetryBanner(): ReactElement {
  const { t } = useI18n();
  const { waitForFlush } = useAppActions();
  const { showToast } = useToast();
  const isFocused = useIsFocused();
  const message = t("appStatus.writeFailure.message");

  useEffect(() => {
    if (isFocused) AccessibilityInfo.announceForAccessibility(message);
  }, [isFocused, message]);

  async function retryWrite(): Promise<void> {
    showToast(
      (await waitForFlush())
        ? { message: t("appStatus.writeFailure.saved") }
        : { message: t("appStatus.writeFailure.retryFailed"), tone: "danger" },
    );
  }

  return (
    <Banner
      tone="danger"
      icon={SaveOffIcon}
      message={message}
      action={{ label: t("appStatus.writeFailure.retry"), onPress: retryWrite }}
      className="mx-4 mb-2"
    />
  );
}
