import type { OperationTree } from "../../domain/study/studyTree";
import { findOperationTree } from "../../domain/study/studyTreeQueries";
import type { TimerParams } from "../../navigation/routeParams";
import type { AppState } from "../../store/appStoreTypes";

export function selectOperationTree(
  state: AppState,
  { studyId, operationId }: TimerParams,
): OperationTree | undefined {
  const studyTree = state.studyTreesById.get(studyId);
  return studyTree && findOperationTree(studyTree, operationId);
}
