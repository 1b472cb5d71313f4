import { useFocusEffect } from "@react-navigation/native";
import PlusIcon from "lucide-react-native/icons/plus";
import TableIcon from "lucide-react-native/icons/table-2";
import { type ReactElement, useCallback } from "react";

import { type ElementLocation, findElementLocation } from "../../domain/study/studyTreeQueries";
import type { ScreenProps } from "../../navigation/routeParams";
import { IconButton } from "../common/IconButton";
import { Screen } from "../common/Screen";
import { ScreenHeader } from "../common/ScreenHeader";
import { ScreenScrollView } from "../common/ScreenScrollView";
import { useI18n } from "../common/useI18n";
import { useStudyTree } from "../common/useStudyTree";
import { NoReadingsState } from "./NoReadingsState";
import { ReadingAdvice } from "./ReadingAdvice";
import { ReadingList } from "./ReadingList";
import { useReadingsScreen } from "./useReadingsScreen";

export function ReadingsScreen({ route, navigation }: ScreenProps<"Readings">): ReactElement {
  const studyTree = useStudyTree(route.params.studyId);
  const location = studyTree && findElementLocation(studyTree, route.params.elementId);
  const isElementDeleted = location === undefined;

  // A screen above this one can delete the element. Back then continues to the screen below.
  useFocusEffect(
    useCallback(() => {
      if (isElementDeleted) navigation.goBack();
    }, [isElementDeleted, navigation]),
  );

  return location ? <ElementReadings location={location} /> : <Screen>{null}</Screen>;
}

function ElementReadings({ location }: { location: ElementLocation }): ReactElement {
  const { t } = useI18n();
  const model = useReadingsScreen(location);
  const { operation } = location.operationTree;
  const { element, readings } = location.elementTree;

  return (
    <Screen
      header={
        <ScreenHeader
          title={element.name}
          subtitle={`${operation.name} · ${t("common.readingCount", { count: readings.length })}`}
        >
          <IconButton icon={PlusIcon} label={t("readings.add")} onPress={model.openAddSheet} />
        </ScreenHeader>
      }
    >
      {readings.length === 0 ? (
        <ScreenScrollView>
          <NoReadingsState icon={TableIcon} operation={operation} onAdd={model.openAddSheet} />
        </ScreenScrollView>
      ) : (
        <ReadingList
          groups={model.groups}
          outlierReadingIds={model.statistics.outlierReadingIds}
          header={
            <ReadingAdvice
              statistics={model.statistics}
              outliers={model.outliers}
              onFlag={model.flagReadings}
            />
          }
          addedReadingId={model.addedReadingId}
          onEdit={model.openEditSheet}
          onToggleFlag={model.toggleFlag}
        />
      )}
    </Screen>
  );
}
