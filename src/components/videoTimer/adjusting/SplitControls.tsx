import type { ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { clampPositionMs, getVideoSpan } from "../../../domain/timing/videoSpan";
import { AppText } from "../../common/AppText";
import { useI18n } from "../../common/useI18n";
import { FrameControls } from "./FrameControls";
import type { AdjustmentContext } from "./useReadingEdits";

function SplitPreview({ playback, adjustment }: AdjustmentContext): ReactElement[] {
  const { t, formatter } = useI18n();
  const { startMs, endMs } = getVideoSpan(adjustment.reading);
  const splitMs = useStore(playback.store, (state) =>
    clampPositionMs(state.positionMs, { min: startMs, max: endMs }),
  );
  const parts = [
    { name: "firstPart", durationMs: splitMs - startMs },
    { name: "secondPart", durationMs: endMs - splitMs },
  ] as const;

  return parts.map(({ name, durationMs }) => (
    <View key={name} className="flex-1 items-center rounded-input border border-border py-1.5">
      <AppText variant="caption" tone="muted">
        {t(`videoTimer.split.${name}`)}
      </AppText>
      <AppText variant="heading" isTabular>
        {formatter.formatTimeWithUnit(durationMs / 1000)}
      </AppText>
    </View>
  ));
}

export function SplitControls(props: AdjustmentContext & { isCompact: boolean }): ReactElement {
  const { t } = useI18n();
  return (
    <>
      <AppText variant="secondary" tone="muted">
        {t("videoTimer.split.hint")}
      </AppText>
      <View className="flex-row gap-2">
        <SplitPreview {...props} />
      </View>
      <FrameControls {...props} />
    </>
  );
}
