import { clsx } from "clsx";
import FlagIcon from "lucide-react-native/icons/flag";
import { type ReactElement, useEffect, useEffectEvent } from "react";
import { BackHandler, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { getElementIndex, getElementName } from "../../../domain/timing/elementSequence";
import { canSplitReading } from "../../../domain/video/adjustment";
import { AppText } from "../../common/AppText";
import { Button } from "../../common/Button";
import { ElementBadge } from "../../common/ElementBadge";
import { SwitchRow } from "../../common/SwitchRow";
import { useI18n } from "../../common/useI18n";
import { MarkControls } from "./MarkControls";
import { SplitControls } from "./SplitControls";
import { type AdjustmentContext, useReadingEdits } from "./useReadingEdits";

interface AdjustingPanelProps extends AdjustmentContext {
  isLandscape: boolean;
  isCompact: boolean;
}

/** Replaces the marking controls, so that the video and the timeline stay usable. */
export function AdjustingPanel({
  isLandscape,
  isCompact,
  ...context
}: AdjustingPanelProps): ReactElement {
  const { t, formatter } = useI18n();
  const insets = useSafeAreaInsets();
  const edits = useReadingEdits(context);
  const { timer, selection, adjustment } = context;
  const { mark } = adjustment;
  const reading = selection.previewReadings[adjustment.readingIndex] ?? adjustment.reading;
  const footerButtonSize = isCompact ? "compact" : "regular";

  const handleBackPress = useEffectEvent(() => {
    selection.clearSelection();
    return true;
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", handleBackPress);
    return () => subscription.remove();
  }, []);

  return (
    <View
      className={clsx("shrink grow rounded-t-3xl bg-surface", isLandscape && "mx-2 mt-2")}
      style={{ marginBottom: -insets.bottom, paddingBottom: insets.bottom }}
    >
      <View
        className={clsx(
          "flex-row items-center gap-2.5 px-4",
          isCompact ? "pb-1.5 pt-2.5" : "pb-3 pt-4",
        )}
      >
        <ElementBadge elementIndex={getElementIndex(timer.sequence, reading.elementId)} />
        <View className="flex-1">
          <AppText role="heading" variant="heading" numberOfLines={1}>
            {getElementName(timer.sequence, reading.elementId)}
          </AppText>
          <AppText variant="caption" tone="muted">
            {t("videoTimer.reading.cycle", { cycle: reading.cycle })}
          </AppText>
        </View>
        <AppText variant="figure" isTabular>
          {formatter.formatTimeWithUnit(reading.durationMs / 1000)}
        </AppText>
      </View>
      <ScrollView
        contentContainerClassName={clsx("px-4", isCompact ? "gap-1.5 pb-0.5" : "gap-3 pb-1")}
        alwaysBounceVertical={false}
        persistentScrollbar
      >
        {mark ? (
          <>
            <MarkControls {...context} reading={reading} mark={mark} isCompact={isCompact} />
            <View className="flex-row gap-2">
              <Button
                label={t("videoTimer.adjusting.element")}
                variant="secondary"
                size="compact"
                className="flex-auto"
                onPress={edits.showElementSheet}
              />
              <Button
                label={t("videoTimer.adjusting.split")}
                variant="secondary"
                size="compact"
                className="flex-auto"
                disabled={!canSplitReading(reading)}
                onPress={() => selection.selectTarget(reading, "split")}
              />
              <Button
                label={t("videoTimer.adjusting.merge")}
                variant="secondary"
                size="compact"
                className="flex-auto"
                onPress={edits.showMergeSheet}
              />
            </View>
            <SwitchRow
              label={t("videoTimer.adjusting.abnormal")}
              icon={FlagIcon}
              className="-mx-4"
              isOn={reading.flagged}
              onToggle={edits.toggleFlag}
            />
          </>
        ) : (
          <SplitControls {...context} isCompact={isCompact} />
        )}
      </ScrollView>
      <View className="flex-row gap-2 px-4 pb-2 pt-1.5">
        {mark ? (
          <>
            <Button
              label={t("common.delete")}
              variant="danger"
              size={footerButtonSize}
              onPress={edits.deleteReading}
            />
            <Button
              label={t("common.done")}
              size={footerButtonSize}
              className="flex-1"
              onPress={selection.clearSelection}
            />
          </>
        ) : (
          <>
            <Button
              label={t("common.cancel")}
              variant="secondary"
              size={footerButtonSize}
              onPress={() => selection.selectTarget(reading, "end")}
            />
            <Button
              label={t("videoTimer.split.confirm")}
              variant="accent"
              size={footerButtonSize}
              className="flex-1"
              onPress={edits.splitAtPlayhead}
            />
          </>
        )}
      </View>
    </View>
  );
}
