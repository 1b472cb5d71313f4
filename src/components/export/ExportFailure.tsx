import TriangleAlertIcon from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "../common/AppText";
import { Banner } from "../common/Banner";
import { useAnnouncement } from "../common/useAnnouncement";
import { useI18n } from "../common/useI18n";
import type { ExportStep } from "./useReportExport";

/** Android reports ENOSPC. iOS says that the volume "is out of space" or lacks "enough space". */
const DISK_FULL_PATTERN = /ENOSPC|(no|enough|out of) space/i;

interface ExportFailureProps {
  step: ExportStep;
  errorMessage: string;
}

export function ExportFailure({ step, errorMessage }: ExportFailureProps): ReactElement {
  const { t } = useI18n();
  const isDiskFull = DISK_FULL_PATTERN.test(errorMessage);
  const message = t(`export.failures.${isDiskFull ? "diskFull" : step}`);
  useAnnouncement(message);
  return (
    <View role="alert" className="gap-1.5">
      <Banner tone="danger" icon={TriangleAlertIcon} message={message} />
      {!isDiskFull && (
        <AppText variant="caption" tone="muted" numberOfLines={3} className="px-1">
          {t("export.failureDetail", { detail: errorMessage })}
        </AppText>
      )}
    </View>
  );
}
