import FlagIcon from "lucide-react-native/icons/flag";
import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import { calculateObservedTime } from "../../domain/standardTime/calculateObservedTime";
import {
  getElementIndex,
  getElementName,
  type SequenceCursor,
} from "../../domain/timing/elementSequence";
import { useAppState } from "../../store/appStoreContext";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { useI18n } from "../common/useI18n";
import { selectOperationTree } from "../timer/selectOperationTree";
import { RunningClock } from "./RunningClock";
import type { LiveTimer } from "./useLiveTimer";

/** The screen's and the panel's horizontal padding, on both sides. */
const HORIZONTAL_INSET = 72;
const MIN_REGULAR_WINDOW_HEIGHT = 720;
const MAX_SHORT_NAME_LENGTH = 20;

const METRICS = {
  regular: {
    clockFontSize: 96,
    shortNameVariant: "title",
    longNameVariant: "figure",
    nameLineCount: 3,
  },
  compact: {
    clockFontSize: 54,
    shortNameVariant: "figure",
    longNameVariant: "heading",
    nameLineCount: 2,
  },
} as const;

interface ElementReadoutProps {
  liveTimer: LiveTimer;
  cursor: SequenceCursor;
}

/** The cycle, name, clock and mean of the running element. */
export function ElementReadout({ liveTimer, cursor }: ElementReadoutProps): ReactElement {
  const { t, formatter } = useI18n();
  const { width, height, fontScale } = useWindowDimensions();
  const { timer, status, stopwatch } = liveTimer;
  const { sequence, state } = timer;
  const elementIndex = getElementIndex(sequence, cursor.elementId);
  const name = getElementName(sequence, cursor.elementId);
  const meanSeconds = useAppState((appState) => {
    const elementTree = selectOperationTree(appState, timer)?.elementTrees[elementIndex];
    return elementTree ? calculateObservedTime(elementTree.readings).observedSeconds : null;
  });
  const isCompact = height / fontScale < MIN_REGULAR_WINDOW_HEIGHT;
  const metrics = isCompact ? METRICS.compact : METRICS.regular;
  const isStarted = state.interval.startMs !== null;
  const tone = status === "running" ? "onAccent" : "text";
  const secondaryTone = status === "running" ? "onAccent" : "muted";

  return (
    <>
      <View className="flex-row justify-between gap-3">
        <AppText weight="semibold" tone={secondaryTone} isTabular>
          {t("liveTimer.cycle", { cycle: cursor.cycle })}
        </AppText>
        <AppText
          weight="semibold"
          tone={secondaryTone}
          isTabular
          numberOfLines={1}
          className="shrink"
        >
          {t("liveTimer.elementPosition", {
            number: elementIndex + 1,
            total: sequence.elements.length,
          })}
        </AppText>
      </View>
      <View className="flex-1 items-center justify-center overflow-hidden">
        <AppText
          variant={
            name.length > MAX_SHORT_NAME_LENGTH ? metrics.longNameVariant : metrics.shortNameVariant
          }
          weight="bold"
          tone={tone}
          numberOfLines={metrics.nameLineCount}
          maxFontSizeMultiplier={1.3}
          className="text-center"
        >
          {name}
        </AppText>
        {(isStarted || !isCompact) && (
          <RunningClock
            stopwatch={stopwatch}
            startMs={state.interval.startMs}
            tone={secondaryTone}
            maxWidth={width - HORIZONTAL_INSET}
            maxFontSize={metrics.clockFontSize}
          />
        )}
        {state.interval.isFlagged ? (
          <View className="flex-row items-center gap-1.5 rounded-full bg-dangerSurface px-3 py-0.5">
            <Icon icon={FlagIcon} size={14} isFilled />
            <AppText variant="secondary" weight="semibold" className="shrink">
              {t("liveTimer.flagged")}
            </AppText>
          </View>
        ) : (
          isStarted && (
            <AppText weight="medium" tone={secondaryTone} isTabular className="min-h-5">
              {meanSeconds !== null &&
                t("liveTimer.mean", { time: formatter.formatTimeWithUnit(meanSeconds) })}
            </AppText>
          )
        )}
      </View>
    </>
  );
}
