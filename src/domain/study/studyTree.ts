import type { Operation, Reading, Session, Study, WorkElement } from "./studySchemas";

/*
 * A study with its child records. Trees are immutable and share structure: a change replaces only
 * the nodes on its path, so a node's identity is a valid cache key for anything derived from it.
 */

export interface ElementTree {
  element: WorkElement;
  /** In no guaranteed order. */
  readings: readonly Reading[];
}

export interface OperationTree {
  operation: Operation;
  /** Sorted by `element.order`. */
  elementTrees: readonly ElementTree[];
  /** Sorted by `startedAt`, oldest first. */
  sessions: readonly Session[];
}

export interface StudyTree {
  study: Study;
  /** Sorted by `operation.order`. */
  operationTrees: readonly OperationTree[];
}
