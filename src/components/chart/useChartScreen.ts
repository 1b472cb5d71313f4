import { useState } from "react";

import type { ElementTree, OperationTree } from "../../domain/study/studyTree";
import {
  countOperationReadings,
  type ElementLocation,
  findElementLocation,
} from "../../domain/study/studyTreeQueries";
import type { StackParamList } from "../../navigation/routeParams";
import { useModals } from "../common/modal/useModals";
import { useI18n } from "../common/useI18n";
import { useStudyTree } from "../common/useStudyTree";

interface ChartScreenModel {
  /** Undefined when the study has no element. */
  location: ElementLocation | undefined;
  canChangeOperation: boolean;
  selectElement(elementId: string): void;
  openOperationPicker(): void;
}

/** Returns the id of the first element with readings, or else of the first element. */
function findDefaultElementId(operationTrees: readonly OperationTree[]): string | undefined {
  const elementTrees: ElementTree[] = operationTrees.flatMap((tree) => tree.elementTrees);
  return (elementTrees.find(({ readings }) => readings.length > 0) ?? elementTrees[0])?.element.id;
}

export function useChartScreen(params: StackParamList["Chart"]): ChartScreenModel {
  const { t } = useI18n();
  const { showActionSheet } = useModals();
  const studyTree = useStudyTree(params.studyId);
  const operationTrees =
    studyTree?.operationTrees.filter(({ elementTrees }) => elementTrees.length > 0) ?? [];
  const [selectedElementId, selectElement] = useState(
    () => params.elementId ?? findDefaultElementId(operationTrees),
  );

  function findLocation(elementId: string | undefined): ElementLocation | undefined {
    return studyTree && elementId ? findElementLocation(studyTree, elementId) : undefined;
  }
  // A screen above this one can delete the selected element, or add the study's first.
  const location =
    findLocation(selectedElementId) ?? findLocation(findDefaultElementId(operationTrees));

  function openOperationPicker(): void {
    showActionSheet({
      title: t("chart.chooseOperation"),
      actions: operationTrees.map((operationTree) => ({
        label: operationTree.operation.name,
        hint: t("common.readingCount", { count: countOperationReadings(operationTree) }),
        isSelected: operationTree === location?.operationTree,
        onPress: () => selectElement(findDefaultElementId([operationTree])),
      })),
    });
  }

  return {
    location,
    canChangeOperation: operationTrees.length > 1,
    selectElement,
    openOperationPicker,
  };
}
