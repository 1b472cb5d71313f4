import { moveItem } from "../domain/study/moveItem";
import { assertAtMost, assertNameLength, assertValidRecord } from "../domain/study/studyAssertions";
import { MAX_ELEMENTS_PER_OPERATION } from "../domain/study/studyLimits";
import { elementSchema, type WorkElement } from "../domain/study/studySchemas";
import { findElementLocation } from "../domain/study/studyTreeQueries";
import {
  replaceOperationTree,
  requireElementLocation,
  requireOperationTree,
  updateElementTree,
} from "../domain/study/studyTreeUpdates";
import type { ElementActions } from "./appStoreTypes";
import type { StoreContext } from "./StoreContext";

export function createElementActions(context: StoreContext): ElementActions {
  function saveElement(element: WorkElement): void {
    assertValidRecord(elementSchema, element);
    context.database.elements.saveRecords([element]);
  }

  return {
    addElement(studyId, operationId, fields) {
      const studyTree = context.requireStudyTree(studyId);
      const operationTree = requireOperationTree(studyTree, operationId);
      const { elementTrees } = operationTree;
      assertAtMost("element count", elementTrees.length + 1, MAX_ELEMENTS_PER_OPERATION);
      assertNameLength(fields.name);
      const order = (elementTrees[elementTrees.length - 1]?.element.order ?? -1) + 1;
      const id = context.services.idGenerator.generateId();
      const element = { ...fields, id, operationId, order };
      saveElement(element);
      context.commitStudyTree(
        replaceOperationTree(studyTree, {
          ...operationTree,
          elementTrees: [...elementTrees, { element, readings: [] }],
        }),
      );
      return element;
    },

    updateElement(studyId, elementId, fields) {
      const studyTree = context.requireStudyTree(studyId);
      const { elementTree } = requireElementLocation(studyTree, elementId);
      assertNameLength(fields.name);
      const { operationId, order } = elementTree.element;
      const element = { ...fields, id: elementId, operationId, order };
      saveElement(element);
      context.commitStudyTree(
        updateElementTree(studyTree, elementId, ({ readings }) => ({ element, readings })),
      );
    },

    moveElement(studyId, elementId, targetIndex) {
      const studyTree = context.requireStudyTree(studyId);
      const { operationTree, elementIndex } = requireElementLocation(studyTree, elementId);
      const elementTrees = moveItem(operationTree.elementTrees, elementIndex, targetIndex).map(
        (elementTree, order) => {
          if (elementTree.element.order === order) return elementTree;
          const element = { ...elementTree.element, order };
          saveElement(element);
          return { ...elementTree, element };
        },
      );
      context.commitStudyTree(replaceOperationTree(studyTree, { ...operationTree, elementTrees }));
    },

    deleteElement(studyId, elementId) {
      const studyTree = context.requireStudyTree(studyId);
      const location = findElementLocation(studyTree, elementId);
      if (!location) return;
      const { operationTree, elementTree } = location;
      const elementTrees = operationTree.elementTrees.filter((tree) => tree !== elementTree);

      const emptiedSessionIds = new Set(elementTree.readings.map(({ sessionId }) => sessionId));
      for (const { readings } of elementTrees) {
        for (const { sessionId } of readings) emptiedSessionIds.delete(sessionId);
      }
      const { sessions } = operationTree;

      context.database.elements.deleteRecords([elementTree.element]);
      context.database.sessions.deleteRecords(
        sessions.filter(({ id }) => emptiedSessionIds.has(id)),
      );
      context.database.readings.deleteRecords(elementTree.readings);
      context.commitStudyTree(
        replaceOperationTree(studyTree, {
          ...operationTree,
          elementTrees,
          sessions: sessions.filter(({ id }) => !emptiedSessionIds.has(id)),
        }),
      );
    },
  };
}
