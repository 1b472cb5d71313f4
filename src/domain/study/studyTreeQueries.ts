import type { Reading } from "./studySchemas";
import type { ElementTree, OperationTree, StudyTree } from "./studyTree";

export interface ElementLocation {
  operationTree: OperationTree;
  elementTree: ElementTree;
  elementIndex: number;
}

export function findOperationTree(
  studyTree: StudyTree,
  operationId: string,
): OperationTree | undefined {
  return studyTree.operationTrees.find(({ operation }) => operation.id === operationId);
}

export function findElementLocation(
  studyTree: StudyTree,
  elementId: string,
): ElementLocation | undefined {
  for (const operationTree of studyTree.operationTrees) {
    const elementIndex = operationTree.elementTrees.findIndex(
      ({ element }) => element.id === elementId,
    );
    const elementTree = operationTree.elementTrees[elementIndex];
    if (elementTree) return { operationTree, elementTree, elementIndex };
  }
  return undefined;
}

/** Returns the session's readings in no guaranteed order. */
export function listSessionReadings(operationTree: OperationTree, sessionId: string): Reading[] {
  return operationTree.elementTrees.flatMap(({ readings }) =>
    readings.filter((reading) => reading.sessionId === sessionId),
  );
}

export function countOperationReadings(operationTree: OperationTree): number {
  return operationTree.elementTrees.reduce((count, { readings }) => count + readings.length, 0);
}

export function countStudyReadings(studyTree: StudyTree): number {
  return studyTree.operationTrees.reduce(
    (count, operationTree) => count + countOperationReadings(operationTree),
    0,
  );
}
