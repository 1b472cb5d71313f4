import type { ReactElement } from "react";
import { View } from "react-native";

import type { ScreenProps, TimerParams } from "../../navigation/routeParams";
import { ThemeScope } from "../../theme/ThemeScope";
import { DoubleTapGuard } from "../common/DoubleTapGuard";
import { Screen } from "../common/Screen";
import { useI18n } from "../common/useI18n";
import { PeriodicSwitch } from "../timer/PeriodicSwitch";
import { TimerElementChips } from "../timer/TimerElementChips";
import { TimerHeader } from "../timer/TimerHeader";
import { BackgroundBanner } from "./BackgroundBanner";
import { LastReadingCard } from "./LastReadingCard";
import { LiveControls } from "./LiveControls";
import { NoElementsState } from "./NoElementsState";
import { TimingPanel } from "./TimingPanel";
import { useLiveTimer } from "./useLiveTimer";

function LiveTimerContent(params: TimerParams): ReactElement {
  const { t } = useI18n();
  const liveTimer = useLiveTimer(params);
  const { timer, status } = liveTimer;
  return (
    <Screen
      toastPlacement="top"
      header={
        <TimerHeader
          title={timer.operationName}
          subtitle={t("liveTimer.title")}
          onFinish={status === "ready" ? undefined : timer.finishSession}
        />
      }
    >
      {timer.cursor ? (
        <>
          <TimerElementChips timer={timer} contentClassName="px-4 pt-1" />
          <View className="flex-1 gap-3 px-4 py-3">
            {status === "running" && <BackgroundBanner timer={timer} />}
            <TimingPanel liveTimer={liveTimer} cursor={timer.cursor} />
            {status === "ready" ? (
              <PeriodicSwitch timer={timer} />
            ) : (
              <LastReadingCard timer={timer} />
            )}
            <LiveControls liveTimer={liveTimer} />
          </View>
        </>
      ) : (
        <NoElementsState timer={timer} />
      )}
      <DoubleTapGuard key={timer.state.interval.startMs === null ? "idle" : "started"} />
    </Screen>
  );
}

export function LiveTimerScreen({ route }: ScreenProps<"LiveTimer">): ReactElement {
  return (
    <ThemeScope colorScheme="dark" className="flex-1">
      <LiveTimerContent {...route.params} />
    </ThemeScope>
  );
}
