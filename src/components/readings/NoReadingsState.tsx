import PencilIcon from "lucide-react-native/icons/pencil";
import TimerIcon from "lucide-react-native/icons/timer";
import VideoIcon from "lucide-react-native/icons/video";
import type { ReactElement } from "react";

import type { Operation } from "../../domain/study/studySchemas";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";
import type { IconComponent } from "../common/Icon";
import { useI18n } from "../common/useI18n";
import { useOpenTimer } from "../paywall/useOpenTimer";

interface NoReadingsStateProps {
  icon: IconComponent;
  operation: Operation;
  onAdd: () => void;
}

/** Offers the three ways to get an element's first reading. */
export function NoReadingsState({ icon, operation, onAdd }: NoReadingsStateProps): ReactElement {
  const { t } = useI18n();
  const openTimer = useOpenTimer();
  const timerParams = { studyId: operation.studyId, operationId: operation.id };
  return (
    <EmptyState icon={icon} title={t("readings.empty.title")} message={t("readings.empty.message")}>
      <Button
        label={t("readings.empty.liveTimer")}
        icon={TimerIcon}
        variant="accent"
        className="min-w-60"
        onPress={() => openTimer({ ...timerParams, mode: "live" })}
      />
      <Button
        label={t("readings.empty.videoTimer")}
        icon={VideoIcon}
        variant="secondary"
        onPress={() => openTimer({ ...timerParams, mode: "video" })}
      />
      <Button
        label={t("readings.empty.add")}
        icon={PencilIcon}
        variant="secondary"
        onPress={onAdd}
      />
    </EmptyState>
  );
}
