import { moveItem } from "../domain/study/moveItem";
import { assertAtMost, assertNameLength, assertValidRecord } from "../domain/study/studyAssertions";
import { MAX_OPERATIONS_PER_STUDY } from "../domain/study/studyLimits";
import { type Operation, operationSchema } from "../domain/study/studySchemas";
import { findOperationTree } from "../domain/study/studyTreeQueries";
import { replaceOperationTree, requireOperationTree } from "../domain/study/studyTreeUpdates";
import type { OperationActions } from "./appStoreTypes";
import { deleteChildRecords } from "./childRecords";
import type { StoreContext } from "./StoreContext";

export function createOperationActions(context: StoreContext): OperationActions {
  function saveOperation(operation: Operation): void {
    assertValidRecord(operationSchema, operation);
    context.database.operations.saveRecords([operation]);
  }

  return {
    addOperation(studyId, name) {
      const { study, operationTrees } = context.requireStudyTree(studyId);
      assertAtMost("operation count", operationTrees.length + 1, MAX_OPERATIONS_PER_STUDY);
      assertNameLength(name);
      const order = (operationTrees[operationTrees.length - 1]?.operation.order ?? -1) + 1;
      const operation = { id: context.services.idGenerator.generateId(), studyId, name, order };
      saveOperation(operation);
      context.commitStudyTree({
        study,
        operationTrees: [...operationTrees, { operation, elementTrees: [], sessions: [] }],
      });
      return operation;
    },

    updateOperation(studyId, operationId, fields) {
      const studyTree = context.requireStudyTree(studyId);
      const operationTree = requireOperationTree(studyTree, operationId);
      assertNameLength(fields.name);
      const operation = { ...operationTree.operation, ...fields };
      saveOperation(operation);
      context.commitStudyTree(replaceOperationTree(studyTree, { ...operationTree, operation }));
    },

    moveOperation(studyId, operationId, targetIndex) {
      const studyTree = context.requireStudyTree(studyId);
      const sourceIndex = studyTree.operationTrees.indexOf(
        requireOperationTree(studyTree, operationId),
      );
      const operationTrees = moveItem(studyTree.operationTrees, sourceIndex, targetIndex).map(
        (operationTree, order) => {
          if (operationTree.operation.order === order) return operationTree;
          const operation = { ...operationTree.operation, order };
          saveOperation(operation);
          return { ...operationTree, operation };
        },
      );
      context.commitStudyTree({ ...studyTree, operationTrees });
    },

    deleteOperation(studyId, operationId) {
      const studyTree = context.requireStudyTree(studyId);
      const deletedTree = findOperationTree(studyTree, operationId);
      if (!deletedTree) return;
      deleteChildRecords(context.database, [deletedTree]);
      context.commitStudyTree({
        ...studyTree,
        operationTrees: studyTree.operationTrees.filter((tree) => tree !== deletedTree),
      });
    },
  };
}
