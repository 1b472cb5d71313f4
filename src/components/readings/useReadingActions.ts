import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useMemo } from "react";

import { buildManualEntry } from "../../domain/readings/buildManualEntry";
import type { NumberedReading } from "../../domain/readings/groupReadingsBySession";
import type { Reading, WorkElement } from "../../domain/study/studySchemas";
import { type ElementLocation, listSessionReadings } from "../../domain/study/studyTreeQueries";
import { requireElementLocation } from "../../domain/study/studyTreeUpdates";
import { useAppStore } from "../../store/appStoreContext";
import { useToast } from "../common/toast/useToast";
import { useI18n } from "../common/useI18n";
import { useServices } from "../common/useServices";

export type ReadingFields = Pick<Reading, "durationMs" | "elementId" | "flagged">;

interface ReadingActions {
  /** Returns the elements of the operation that holds `elementId`, that element included. */
  listSiblingElements(elementId: string): WorkElement[];
  toggleFlag(reading: Reading): void;
  flagReadings(readings: Reading[]): void;
  updateReading(reading: Reading, fields: ReadingFields): void;
  deleteReading(numberedReading: NumberedReading): void;
  addReading(elementId: string, durationMs: number): Reading;
}

/** The changes to a study's readings. They read the store when called, so their identity is stable. */
export function useReadingActions(studyId: string): ReadingActions {
  const store = useAppStore();
  const { clock, haptics, idGenerator } = useServices();
  const { t } = useI18n();
  const { showToast, hideToast } = useToast();

  // Undo restores a snapshot, so it must not outlive this screen or a later edit.
  useFocusEffect(useCallback(() => hideToast, [hideToast]));

  return useMemo(() => {
    const { changeReadings, deleteSession, saveSession } = store.actions;

    function getElementLocation(elementId: string): ElementLocation {
      const studyTree = store.getState().studyTreesById.get(studyId);
      if (!studyTree) throw new RangeError(`studyId ${studyId} is not in the store`);
      return requireElementLocation(studyTree, elementId);
    }

    function saveReadings(savedReadings: Reading[]): void {
      changeReadings(studyId, { savedReadings });
    }

    function showUndoToast(message: string, undoChange: () => void): void {
      showToast({ message, action: { label: t("common.undo"), onPress: undoChange } });
    }

    return {
      listSiblingElements: (elementId) =>
        getElementLocation(elementId).operationTree.elementTrees.map(({ element }) => element),

      toggleFlag(reading) {
        haptics.playFeedback("selection");
        saveReadings([{ ...reading, flagged: !reading.flagged }]);
      },

      flagReadings(readings) {
        saveReadings(readings.map((reading) => ({ ...reading, flagged: true })));
        showUndoToast(t("readings.outliers.flagged", { count: readings.length }), () =>
          saveReadings(readings),
        );
      },

      updateReading(reading, fields) {
        const isMoved = fields.elementId !== reading.elementId;
        const isEdited =
          fields.durationMs !== reading.durationMs || fields.flagged !== reading.flagged;
        if (!isMoved && !isEdited) return;

        saveReadings([{ ...reading, ...fields }]);
        if (!isMoved) return hideToast();
        const { name } = getElementLocation(fields.elementId).elementTree.element;
        showUndoToast(t("readings.moved", { name }), () => saveReadings([reading]));
      },

      deleteReading({ reading, readingNumber }) {
        const { operationTree, elementTree } = getElementLocation(reading.elementId);
        // On a repeated press, the one reading left in the session would be another reading.
        if (!elementTree.readings.some(({ id }) => id === reading.id)) return;
        const isLastOfSession = listSessionReadings(operationTree, reading.sessionId).length === 1;
        const emptiedSession = isLastOfSession
          ? operationTree.sessions.find(({ id }) => id === reading.sessionId)
          : undefined;

        if (emptiedSession) deleteSession(studyId, emptiedSession.id);
        else changeReadings(studyId, { deletedReadings: [reading] });
        showUndoToast(t("readings.deleted", { number: readingNumber }), () => {
          if (emptiedSession) saveSession(studyId, emptiedSession);
          saveReadings([reading]);
        });
      },

      addReading(elementId, durationMs) {
        const { session, reading } = buildManualEntry(
          getElementLocation(elementId),
          durationMs,
          clock.getDate(),
          () => idGenerator.generateId(),
        );
        hideToast();
        saveSession(studyId, session);
        saveReadings([reading]);
        return reading;
      },
    };
  }, [store, studyId, clock, haptics, idGenerator, t, showToast, hideToast]);
}
