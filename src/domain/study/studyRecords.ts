import type { Operation, Reading, Session, Study, WorkElement } from "./studySchemas";
import type { OperationTree, StudyTree } from "./studyTree";

export interface ChildRecords {
  operations: readonly Operation[];
  elements: readonly WorkElement[];
  sessions: readonly Session[];
  readings: readonly Reading[];
}

/** The flat form of study trees: one list per stored collection. */
export interface StudyRecords extends ChildRecords {
  studies: readonly Study[];
}

export function flattenOperationTrees(operationTrees: readonly OperationTree[]): ChildRecords {
  const elementTrees = operationTrees.flatMap((operationTree) => operationTree.elementTrees);
  return {
    operations: operationTrees.map(({ operation }) => operation),
    elements: elementTrees.map(({ element }) => element),
    sessions: operationTrees.flatMap(({ sessions }) => sessions),
    readings: elementTrees.flatMap(({ readings }) => readings),
  };
}

export function compareSessionsByStart(first: Session, second: Session): number {
  return Date.parse(first.startedAt) - Date.parse(second.startedAt);
}

function compareByOrder(first: { order: number }, second: { order: number }): number {
  return first.order - second.order;
}

/** Links records to their parents. A record whose parent is missing is omitted. */
export function assembleStudyTrees(records: StudyRecords): StudyTree[] {
  const operationTreesByStudyId = new Map<string, OperationTree[]>();
  const studyTrees = records.studies.map((study) => {
    const operationTrees: OperationTree[] = [];
    operationTreesByStudyId.set(study.id, operationTrees);
    return { study, operationTrees };
  });

  const childrenByOperationId = new Map<
    string,
    { elementTrees: { element: WorkElement; readings: Reading[] }[]; sessions: Session[] }
  >();
  for (const operation of [...records.operations].sort(compareByOrder)) {
    const children = { elementTrees: [], sessions: [] };
    childrenByOperationId.set(operation.id, children);
    operationTreesByStudyId.get(operation.studyId)?.push({ operation, ...children });
  }

  const readingsByElementId = new Map<string, Reading[]>();
  for (const element of [...records.elements].sort(compareByOrder)) {
    const readings: Reading[] = [];
    readingsByElementId.set(element.id, readings);
    childrenByOperationId.get(element.operationId)?.elementTrees.push({ element, readings });
  }

  const sessionIds = new Set<string>();
  for (const session of records.sessions) {
    sessionIds.add(session.id);
    childrenByOperationId.get(session.operationId)?.sessions.push(session);
  }
  for (const { sessions } of childrenByOperationId.values()) sessions.sort(compareSessionsByStart);

  records.readings.forEach((reading) => {
    if (sessionIds.has(reading.sessionId))
      readingsByElementId.get(reading.elementId)?.push(reading);
  });
  return studyTrees;
}
