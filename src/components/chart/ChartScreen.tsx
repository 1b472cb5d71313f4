import ChartScatterIcon from "lucide-react-native/icons/chart-scatter";
import ChevronsUpDownIcon from "lucide-react-native/icons/chevrons-up-down";
import TableIcon from "lucide-react-native/icons/table-2";
import type { ReactElement } from "react";

import type { ScreenProps } from "../../navigation/routeParams";
import { Button } from "../common/Button";
import { ElementChips } from "../common/ElementChips";
import { EmptyState } from "../common/EmptyState";
import { Screen } from "../common/Screen";
import { ScreenHeader } from "../common/ScreenHeader";
import { ScreenScrollView } from "../common/ScreenScrollView";
import { useI18n } from "../common/useI18n";
import { NoReadingsState } from "../readings/NoReadingsState";
import { useAddReadingSheet } from "../readings/useAddReadingSheet";
import { ElementChart } from "./ElementChart";
import { useChartScreen } from "./useChartScreen";

export function ChartScreen({ route, navigation }: ScreenProps<"Chart">): ReactElement {
  const { studyId } = route.params;
  const { t } = useI18n();
  const { location, canChangeOperation, selectElement, openOperationPicker } = useChartScreen(
    route.params,
  );
  const openAddSheet = useAddReadingSheet(studyId);

  if (!location) {
    return (
      <Screen header={<ScreenHeader title={t("chart.title")} />}>
        <ScreenScrollView>
          <EmptyState
            icon={ChartScatterIcon}
            title={t("chart.noElements.title")}
            message={t("chart.noElements.message")}
          >
            <Button
              label={t("chart.noElements.action")}
              onPress={() => navigation.navigate("Operations", { studyId }, { pop: true })}
            />
          </EmptyState>
        </ScreenScrollView>
      </Screen>
    );
  }

  const { operation, elementTrees } = location.operationTree;
  const elementId = location.elementTree.element.id;
  return (
    <Screen
      header={
        <ScreenHeader title={t("chart.title")} subtitle={operation.name}>
          {canChangeOperation && (
            <Button
              label={t("chart.operation")}
              aria-label={t("chart.chooseOperation")}
              icon={ChevronsUpDownIcon}
              variant="plain"
              size="compact"
              onPress={openOperationPicker}
            />
          )}
        </ScreenHeader>
      }
    >
      <ElementChips
        key={operation.id}
        elements={elementTrees.map(({ element }) => element)}
        selectedElementId={elementId}
        onSelect={selectElement}
        contentClassName="px-4 pb-2"
      />
      <ScreenScrollView>
        {location.elementTree.readings.length === 0 ? (
          <NoReadingsState
            icon={ChartScatterIcon}
            operation={operation}
            onAdd={() => openAddSheet(elementId)}
          />
        ) : (
          <>
            <ElementChart location={location} />
            <Button
              label={t("chart.reviewReadings")}
              icon={TableIcon}
              variant="secondary"
              onPress={() => navigation.navigate("Readings", { studyId, elementId })}
            />
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
