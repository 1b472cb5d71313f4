import type { Reading, Session } from "./studySchemas";
import type { OperationTree } from "./studyTree";

interface DuplicationOptions {
  /** The study that receives the copies. */
  studyId: string;
  includesReadings: boolean;
  generateId: () => string;
}

function duplicateOperationTree(
  { operation, elementTrees, sessions }: OperationTree,
  { studyId, includesReadings, generateId }: DuplicationOptions,
): OperationTree {
  const operationId = generateId();
  // The copies are finished, so that only the original offers to resume a session.
  const sessionCopiesBySourceId = new Map<string, Session>(
    (includesReadings ? sessions : []).map((session) => [
      session.id,
      { ...session, id: generateId(), operationId, state: "finished" },
    ]),
  );

  function duplicateReadings(readings: readonly Reading[], elementId: string): Reading[] {
    return readings.flatMap((reading) => {
      const session = sessionCopiesBySourceId.get(reading.sessionId);
      return session ? { ...reading, id: generateId(), sessionId: session.id, elementId } : [];
    });
  }

  return {
    operation: { ...operation, id: operationId, studyId },
    elementTrees: elementTrees.map(({ element, readings }) => {
      const elementId = generateId();
      return {
        element: { ...element, id: elementId, operationId },
        readings: duplicateReadings(readings, elementId),
      };
    }),
    sessions: [...sessionCopiesBySourceId.values()],
  };
}

/** Copies the trees under new ids. No copy refers to an original record. */
export function duplicateOperationTrees(
  operationTrees: readonly OperationTree[],
  options: DuplicationOptions,
): OperationTree[] {
  return operationTrees.map((operationTree) => duplicateOperationTree(operationTree, options));
}
