import { flattenOperationTrees } from "../domain/study/studyRecords";
import type { OperationTree } from "../domain/study/studyTree";
import type { Database } from "../storage/openDatabase";

export function saveChildRecords(
  database: Database,
  operationTrees: readonly OperationTree[],
): void {
  const records = flattenOperationTrees(operationTrees);
  database.operations.saveRecords(records.operations);
  database.elements.saveRecords(records.elements);
  database.sessions.saveRecords(records.sessions);
  database.readings.saveRecords(records.readings);
}

export function deleteChildRecords(
  database: Database,
  operationTrees: readonly OperationTree[],
): void {
  const records = flattenOperationTrees(operationTrees);
  database.operations.deleteRecords(records.operations);
  database.elements.deleteRecords(records.elements);
  database.sessions.deleteRecords(records.sessions);
  database.readings.deleteRecords(records.readings);
}
