import { useMemo, useState } from "react";
import { AccessibilityInfo } from "react-native";

import {
  listNumberedReadings,
  type NumberedReading,
} from "../../domain/readings/groupReadingsBySession";
import { calculateReadingStatistics } from "../../domain/standardTime/calculateReadingStatistics";
import type { ReadingStatistics } from "../../domain/standardTime/resultTypes";
import type { ElementTree } from "../../domain/study/studyTree";
import type { ElementLocation } from "../../domain/study/studyTreeQueries";
import type { I18n } from "../../i18n/createI18n";
import { useI18n } from "../common/useI18n";
import { describeReading } from "../readings/describeReadings";

interface ElementChartModel {
  numberedReadings: NumberedReading[];
  statistics: ReadingStatistics;
  summary: string;
  selection: NumberedReading | undefined;
  selectReading(readingId: string | undefined): void;
  /** Selects the adjacent reading, wrapping at both ends. */
  stepSelection(direction: -1 | 1): void;
}

function describeChart({ element, readings }: ElementTree, { t, formatter }: I18n): string {
  const { meanSeconds, flaggedReadingCount } = calculateReadingStatistics(readings);
  const minMs = readings.reduce((min, { durationMs }) => Math.min(min, durationMs), Infinity);
  const maxMs = readings.reduce((max, { durationMs }) => Math.max(max, durationMs), 0);
  return t("chart.summary", {
    name: element.name,
    readings: t("common.readingCount", { count: readings.length }),
    abnormal: t("chart.abnormalCount", { count: flaggedReadingCount }),
    min: formatter.formatTimeWithUnit(minMs / 1000),
    max: formatter.formatTimeWithUnit(maxMs / 1000),
    mean: formatter.formatTimeWithUnit(meanSeconds),
  });
}

/** The element must have at least one reading. */
export function useElementChart({
  operationTree: { sessions },
  elementTree,
}: ElementLocation): ElementChartModel {
  const i18n = useI18n();
  const [selectedReadingId, selectReading] = useState<string>();
  const numberedReadings = useMemo(
    () => listNumberedReadings(elementTree, sessions),
    [elementTree, sessions],
  );
  const summary = useMemo(() => describeChart(elementTree, i18n), [elementTree, i18n]);
  const statistics = calculateReadingStatistics(elementTree.readings);
  const selectedIndex = numberedReadings.findIndex(
    ({ reading }) => reading.id === selectedReadingId,
  );

  function stepSelection(direction: -1 | 1): void {
    const lastIndex = numberedReadings.length - 1;
    const nextIndex = selectedIndex < lastIndex ? selectedIndex + 1 : 0;
    const previousIndex = selectedIndex > 0 ? selectedIndex - 1 : lastIndex;
    const target = numberedReadings[direction === 1 ? nextIndex : previousIndex];
    if (!target) return;

    const { reading, readingNumber } = target;
    selectReading(reading.id);
    AccessibilityInfo.announceForAccessibility(
      describeReading(reading, readingNumber, statistics.outlierReadingIds.has(reading.id), i18n),
    );
  }

  return {
    numberedReadings,
    statistics,
    summary,
    selection: numberedReadings[selectedIndex],
    selectReading,
    stepSelection,
  };
}
