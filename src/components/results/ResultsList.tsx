import { FlashList, type ListRenderItemInfo } from "@shopify/flash-list";
import { clsx } from "clsx";
import CalculatorIcon from "lucide-react-native/icons/calculator";
import { type ReactElement, useCallback } from "react";
import { View } from "react-native";

import type { StudyResult } from "../../domain/standardTime/resultTypes";
import type { Study } from "../../domain/study/studySchemas";
import { DamagedDataBanner } from "../appStatus/DamagedDataBanner";
import { Card } from "../common/Card";
import { ListRow } from "../common/ListRow";
import { SectionTitle } from "../common/SectionTitle";
import { useI18n } from "../common/useI18n";
import { CARD_ROW_CLASSES } from "./cardRowClasses";
import { ElementResultRow } from "./ElementResultRow";
import { OperationBar } from "./OperationBar";
import { OperationHeader } from "./OperationHeader";
import { OperationTotals } from "./OperationTotals";
import type { ResultRow } from "./resultRows";
import { StudySummary } from "./StudySummary";
import { useColumnWidths } from "./useColumnWidths";
import type { ResultsNavigation } from "./useResultsNavigation";
import type { ResultsScroll } from "./useResultsScroll";

const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: 24 };

interface ResultsListProps {
  study: Study;
  studyResult: StudyResult;
  rows: readonly ResultRow[];
  scroll: ResultsScroll;
  navigation: ResultsNavigation;
}

export function ResultsList({
  study,
  studyResult,
  rows,
  scroll: { listKey, listProps, scrollToOperation },
  navigation,
}: ResultsListProps): ReactElement {
  const { t, formatter } = useI18n();
  const getColumnWidths = useColumnWidths();
  const { unit } = study;
  const { bottleneckMinutes } = studyResult;
  const barsTitle = t("results.minutesPerUnit", { unit: formatter.formatUnit(unit, 1) });

  const renderRow = useCallback(
    ({ item: row }: ListRenderItemInfo<ResultRow>): ReactElement => {
      switch (row.type) {
        case "barsHeader":
          return (
            <View className={CARD_ROW_CLASSES.first}>
              <SectionTitle title={barsTitle} className="px-3 pb-0.5 pt-3" />
            </View>
          );
        case "bar":
          return (
            <OperationBar
              row={row}
              unit={unit}
              bottleneckMinutes={bottleneckMinutes}
              onPress={scrollToOperation}
            />
          );
        case "barsFooter":
          return <View className={clsx(CARD_ROW_CLASSES.last, "h-4 border-t-0")} />;
        case "operationHeader":
          return <OperationHeader row={row} columnWidths={getColumnWidths(row.operationResult)} />;
        case "element":
          return (
            <ElementResultRow
              row={row}
              unit={unit}
              columnWidths={getColumnWidths(row.operationResult)}
              onPress={navigation.openReadings}
            />
          );
        case "operationTotals":
          return (
            <OperationTotals
              operationResult={row.operationResult}
              unit={unit}
              onOpenOperation={navigation.openOperations}
            />
          );
      }
    },
    [barsTitle, unit, bottleneckMinutes, getColumnWidths, scrollToOperation, navigation],
  );

  return (
    <FlashList
      key={listKey}
      {...listProps}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      contentContainerStyle={CONTENT_STYLE}
      ListHeaderComponent={
        <View className="gap-3 pt-1">
          <DamagedDataBanner />
          <StudySummary
            study={study}
            studyResult={studyResult}
            onPressBottleneck={scrollToOperation}
          />
        </View>
      }
      ListFooterComponent={
        <Card className="mt-3">
          <ListRow
            icon={CalculatorIcon}
            label={t("calculationHelp.title")}
            onPress={navigation.openHelp}
          />
        </Card>
      }
    />
  );
}
