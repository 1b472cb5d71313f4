import { clsx } from "clsx";
import PauseIcon from "lucide-react-native/icons/pause";
import PlayIcon from "lucide-react-native/icons/play";
import RotateCcwIcon from "lucide-react-native/icons/rotate-ccw";
import type { ReactElement } from "react";
import { View } from "react-native";

import {
  advanceCursor,
  getElementName,
  type SequenceCursor,
} from "../../domain/timing/elementSequence";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { Icon } from "../common/Icon";
import { useI18n } from "../common/useI18n";
import { TouchDownPressable } from "../timer/TouchDownPressable";
import { ElementReadout } from "./ElementReadout";
import type { LiveTimer } from "./useLiveTimer";

const PANEL_CLASSES = "flex-1 rounded-[28px]";
const IDLE_PANEL_CLASSES = `${PANEL_CLASSES} border border-border bg-surface`;

interface TimingPanelProps {
  liveTimer: LiveTimer;
  cursor: SequenceCursor;
}

function StartPanel({ liveTimer, cursor }: TimingPanelProps): ReactElement {
  const { t } = useI18n();
  const isRestored = liveTimer.status === "restored";
  const label = t(isRestored ? "liveTimer.resume" : "liveTimer.start");
  return (
    <View className={clsx(IDLE_PANEL_CLASSES, "px-5 py-4")}>
      <ElementReadout liveTimer={liveTimer} cursor={cursor} />
      <AppText variant="secondary" tone="muted" maxFontSizeMultiplier={1.3} className="text-center">
        {t(isRestored ? "liveTimer.restored.hint" : "liveTimer.ready.hint")}
      </AppText>
      <TouchDownPressable
        aria-label={label}
        className="mt-2.5 h-[20%] min-h-14 flex-row items-center justify-center gap-2.5 rounded-card bg-accent active:opacity-70"
        onTouchDown={liveTimer.startTiming}
      >
        <Icon icon={PlayIcon} size={22} tone="onAccent" isFilled />
        <AppText variant="figure" tone="onAccent">
          {label}
        </AppText>
      </TouchDownPressable>
    </View>
  );
}

function RunningPanel({ liveTimer, cursor }: TimingPanelProps): ReactElement {
  const { t } = useI18n();
  const { sequence, state } = liveTimer.timer;
  const nextElementName = getElementName(sequence, advanceCursor(sequence, cursor).elementId);

  return (
    <TouchDownPressable
      aria-label={t("liveTimer.running.label", {
        name: getElementName(sequence, cursor.elementId),
        cycle: cursor.cycle,
      })}
      className={clsx(
        PANEL_CLASSES,
        "px-5 py-4 active:opacity-80",
        state.interval.isFlagged ? "bg-danger" : "bg-accent",
      )}
      onTouchDown={liveTimer.endElement}
    >
      <ElementReadout liveTimer={liveTimer} cursor={cursor} />
      <AppText variant="heading" tone="onAccent" numberOfLines={1} className="text-center">
        {t("liveTimer.running.hint")}
      </AppText>
      <AppText variant="secondary" tone="onAccent" numberOfLines={1} className="text-center">
        {t("liveTimer.running.next", { name: nextElementName })}
      </AppText>
    </TouchDownPressable>
  );
}

/** Handles a touch, so that a tap while paused plays the rejection haptic. */
function PausedPanel({ liveTimer, cursor }: TimingPanelProps): ReactElement {
  const { t } = useI18n();
  return (
    <View className={IDLE_PANEL_CLASSES}>
      <TouchDownPressable
        aria-label={t("liveTimer.paused.status")}
        className="flex-1 px-5 pt-4 active:opacity-80"
        onTouchDown={liveTimer.endElement}
      >
        <ElementReadout liveTimer={liveTimer} cursor={cursor} />
        <View className="flex-row items-center justify-center gap-1.5">
          <Icon icon={PauseIcon} size={16} tone="warning" isFilled />
          <AppText variant="heading" tone="warning">
            {t("liveTimer.paused.status")}
          </AppText>
        </View>
      </TouchDownPressable>
      <Button
        label={t("liveTimer.restartElement")}
        icon={RotateCcwIcon}
        variant="secondary"
        size="compact"
        className="mb-4 mt-2.5 self-center"
        onPress={liveTimer.restartElement}
      />
    </View>
  );
}

const PANELS_BY_STATUS = {
  ready: StartPanel,
  restored: StartPanel,
  running: RunningPanel,
  paused: PausedPanel,
};

export function TimingPanel(props: TimingPanelProps): ReactElement {
  const Panel = PANELS_BY_STATUS[props.liveTimer.status];
  return <Panel {...props} />;
}
