import LockIcon from "lucide-react-native/icons/lock";
import TimerIcon from "lucide-react-native/icons/timer";
import VideoIcon from "lucide-react-native/icons/video";
import type { ReactElement } from "react";
import { Keyboard, View } from "react-native";

import type { Operation } from "../../domain/study/studySchemas";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { useI18n } from "../common/useI18n";
import { useOpenTimer } from "../paywall/useOpenTimer";
import { useTimingAccess } from "../paywall/useTimingAccess";

const TIMERS = [
  { mode: "live", icon: TimerIcon },
  { mode: "video", icon: VideoIcon },
] as const;

interface OpenTimerButtonsProps {
  operation: Operation;
  /** Returns false to keep the timer from opening. */
  onBeforeOpen: () => boolean;
}

export function OpenTimerButtons({ operation, onBeforeOpen }: OpenTimerButtonsProps): ReactElement {
  const { t } = useI18n();
  const openTimer = useOpenTimer();
  const { isLocked } = useTimingAccess();

  return (
    <View className="gap-2 border-t border-border p-3">
      <View className="flex-row flex-wrap gap-2">
        {TIMERS.map(({ mode, icon }) => (
          <Button
            key={mode}
            variant={isLocked ? "secondary" : "accent"}
            icon={isLocked ? LockIcon : icon}
            label={t(`operations.timers.${mode}`)}
            className="grow"
            onPress={() => {
              if (!onBeforeOpen()) return;
              Keyboard.dismiss();
              openTimer({ studyId: operation.studyId, operationId: operation.id, mode });
            }}
          />
        ))}
      </View>
      {isLocked && (
        <AppText variant="caption" tone="muted" className="text-center">
          {t("operations.timers.locked")}
        </AppText>
      )}
    </View>
  );
}
