import { useCallback, useMemo, useState } from "react";

import {
  groupReadingsBySession,
  type NumberedReading,
  type SessionReadings,
} from "../../domain/readings/groupReadingsBySession";
import { calculateReadingStatistics } from "../../domain/standardTime/calculateReadingStatistics";
import type { ReadingStatistics } from "../../domain/standardTime/resultTypes";
import type { Reading } from "../../domain/study/studySchemas";
import type { ElementLocation } from "../../domain/study/studyTreeQueries";
import { useModals } from "../common/modal/useModals";
import { useI18n } from "../common/useI18n";
import { EditReadingForm } from "./EditReadingForm";
import { useAddReadingSheet } from "./useAddReadingSheet";
import { useReadingActions } from "./useReadingActions";

interface ReadingsScreenModel {
  groups: SessionReadings[];
  statistics: ReadingStatistics;
  outliers: NumberedReading[];
  addedReadingId: string | undefined;
  openAddSheet(): void;
  openEditSheet(numberedReading: NumberedReading): void;
  toggleFlag(reading: Reading): void;
  flagReadings(readings: Reading[]): void;
}

export function useReadingsScreen({
  operationTree,
  elementTree,
}: ElementLocation): ReadingsScreenModel {
  const { t } = useI18n();
  const { showSheet } = useModals();
  const { operation, sessions } = operationTree;
  const { toggleFlag, flagReadings, updateReading, deleteReading, listSiblingElements } =
    useReadingActions(operation.studyId);
  const [addedReadingId, setAddedReadingId] = useState<string>();
  const openAddSheet = useAddReadingSheet(operation.studyId, setAddedReadingId);

  const statistics = calculateReadingStatistics(elementTree.readings);
  const groups = useMemo(
    () => groupReadingsBySession(elementTree, sessions),
    [elementTree, sessions],
  );
  const outliers = useMemo(
    () =>
      groups.flatMap(({ numberedReadings }) =>
        numberedReadings.filter(({ reading }) => statistics.outlierReadingIds.has(reading.id)),
      ),
    [groups, statistics],
  );

  // A stable identity lets a change to one reading re-render only its row.
  const openEditSheet = useCallback(
    ({ reading, readingNumber }: NumberedReading) =>
      showSheet({
        title: t("readings.reading", { number: readingNumber }),
        content: (
          <EditReadingForm
            reading={reading}
            elements={listSiblingElements(reading.elementId)}
            onSave={(fields) => updateReading(reading, fields)}
            onDelete={() => deleteReading({ reading, readingNumber })}
          />
        ),
      }),
    [t, showSheet, listSiblingElements, updateReading, deleteReading],
  );

  return {
    groups,
    statistics,
    outliers,
    addedReadingId,
    openAddSheet: () => openAddSheet(elementTree.element.id),
    openEditSheet,
    toggleFlag,
    flagReadings,
  };
}
