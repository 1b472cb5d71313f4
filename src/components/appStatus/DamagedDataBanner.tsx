import TriangleAlertIcon from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";

import { useAppActions, useAppState } from "../../store/appStoreContext";
import { Banner } from "../common/Banner";
import { useModals } from "../common/modal/useModals";
import { useToast } from "../common/toast/useToast";
import { useI18n } from "../common/useI18n";

export function DamagedDataBanner({ className }: { className?: string }): ReactElement | null {
  const { t } = useI18n();
  const { discardDamagedData } = useAppActions();
  const { showDialog } = useModals();
  const { showToast } = useToast();
  const hasDamagedData = useAppState((state) => state.hasDamagedData);
  if (!hasDamagedData) return null;

  async function discardAndReport(): Promise<void> {
    showToast(
      (await discardDamagedData())
        ? { message: t("appStatus.damagedData.discarded") }
        : { message: t("appStatus.damagedData.discardFailed"), tone: "danger" },
    );
  }

  function confirmDiscard(): void {
    showDialog({
      title: t("appStatus.damagedData.dialogTitle"),
      message: t("appStatus.damagedData.dialogMessage"),
      actions: [
        {
          label: t("appStatus.damagedData.discard"),
          variant: "destructive",
          onPress: discardAndReport,
        },
      ],
      cancelLabel: t("appStatus.damagedData.keep"),
    });
  }

  return (
    <Banner
      tone="danger"
      icon={TriangleAlertIcon}
      message={t("appStatus.damagedData.message")}
      action={{ label: t("appStatus.damagedData.review"), onPress: confirmDiscard }}
      className={className}
    />
  );
}
