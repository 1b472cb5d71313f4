import { clsx } from "clsx";
import TriangleAlertIcon from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";

import type { StudyResult } from "../../domain/standardTime/resultTypes";
import type { Study } from "../../domain/study/studySchemas";
import { describeIncompleteStudy } from "../../i18n/describeResults";
import { ThemeScope } from "../../theme/ThemeScope";
import { AppText } from "../common/AppText";
import { Banner } from "../common/Banner";
import { CARD_CLASSES } from "../common/Card";
import { Divider } from "../common/Divider";
import { Figure } from "../common/Figure";
import { useI18n } from "../common/useI18n";
import { StudyPhoto } from "../studyList/StudyPhoto";

/** Longer texts take the next smaller size. */
const MAX_LARGE_MINUTES_LENGTH = 7;
const MAX_LARGE_NAMES_LENGTH = 60;

interface StudySummaryProps {
  study: Study;
  studyResult: StudyResult;
  onPressBottleneck: (operationId: string) => void;
}

function BottleneckNames({
  studyResult: { bottlenecks },
  onPressBottleneck,
}: Omit<StudySummaryProps, "study">): ReactElement {
  const { t } = useI18n();
  const [firstBottleneck] = bottlenecks;
  const title =
    bottlenecks.length > 1
      ? t("results.bottleneckTie", { count: bottlenecks.length })
      : t("results.bottleneck");
  const names = bottlenecks.map(({ operation }) => operation.name).join(", ");
  return (
    <Pressable
      role="button"
      aria-label={names ? `${title}: ${names}` : title}
      accessibilityHint={t("results.hints.bar")}
      disabled={!firstBottleneck}
      onPress={firstBottleneck && (() => onPressBottleneck(firstBottleneck.operation.id))}
      className="min-h-11 flex-1 gap-0.5 active:opacity-60"
    >
      <AppText
        variant="caption"
        weight="semibold"
        tone="danger"
        className="uppercase tracking-[0.5px]"
      >
        {title}
      </AppText>
      <AppText
        variant={names.length > MAX_LARGE_NAMES_LENGTH ? "body" : "subtitle"}
        weight="semibold"
      >
        {names}
      </AppText>
    </Pressable>
  );
}

function LineFigures({
  study: { unit },
  studyResult,
}: Omit<StudySummaryProps, "onPressBottleneck">): ReactElement {
  const { t, formatter } = useI18n();
  return (
    <>
      <Divider />
      <View className="flex-row flex-wrap gap-x-2 gap-y-2">
        <Figure
          label={t("results.lineOutput")}
          value={formatter.formatOutputPerHour(studyResult.lineOutputPerHour)}
          caption={formatter.formatOutputLabel(unit)}
        />
        <Figure
          label={t("results.standardTime")}
          value={formatter.formatMinutesPerUnit(studyResult.minutesPerUnit)}
          caption={formatter.formatMinutesPerUnitLabel(unit)}
        />
        <Figure
          label={t("results.balance")}
          value={formatter.formatPercent(studyResult.balancePercent, 1)}
          caption={t("results.operationCount", { count: studyResult.operationResults.length })}
        />
      </View>
      <AppText variant="caption" tone="muted">
        {t("results.stationAssumption")}
      </AppText>
    </>
  );
}

/** The study's headline figures, on a card that is dark in both themes. */
export function StudySummary({
  study,
  studyResult,
  onPressBottleneck,
}: StudySummaryProps): ReactElement {
  const i18n = useI18n();
  const minutes = i18n.formatter.formatMinutesPerUnit(studyResult.bottleneckMinutes);
  const minutesLabel = i18n.formatter.formatMinutesPerUnitLabel(study.unit);
  const incompleteMessage = describeIncompleteStudy(studyResult, i18n);
  return (
    <ThemeScope colorScheme="dark">
      <View className={clsx(CARD_CLASSES, "gap-3 p-4")}>
        <View>
          <View className="flex-row gap-3">
            <BottleneckNames studyResult={studyResult} onPressBottleneck={onPressBottleneck} />
            {study.photoUri && <StudyPhoto photoUri={study.photoUri} size={48} />}
          </View>
          <View
            accessible
            aria-label={`${minutes} ${minutesLabel}`}
            className="mt-1 flex-row flex-wrap items-baseline gap-x-2"
          >
            <AppText
              variant={minutes.length > MAX_LARGE_MINUTES_LENGTH ? "title" : "display"}
              maxFontSizeMultiplier={1.3}
              isTabular
            >
              {minutes}
            </AppText>
            <AppText tone="muted">{minutesLabel}</AppText>
          </View>
        </View>
        {studyResult.operationResults.length > 1 && (
          <LineFigures study={study} studyResult={studyResult} />
        )}
        {incompleteMessage && <Banner icon={TriangleAlertIcon} message={incompleteMessage} />}
      </View>
    </ThemeScope>
  );
}
