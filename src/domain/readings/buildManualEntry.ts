import type { Reading, Session } from "../study/studySchemas";
import type { ElementLocation } from "../study/studyTreeQueries";

export interface ManualEntry {
  session: Session;
  reading: Reading;
}

/**
 * Returns a reading typed by hand and its session: the operation's manual session of the same
 * local day, or a new one. The reading takes the element's next cycle in that session.
 */
export function buildManualEntry(
  { operationTree, elementTree }: ElementLocation,
  durationMs: number,
  date: Date,
  generateId: () => string,
): ManualEntry {
  const timestamp = date.toISOString();
  const sameDaySession = operationTree.sessions.find(
    ({ mode, startedAt }) =>
      mode === "manual" && new Date(startedAt).toDateString() === date.toDateString(),
  );
  const session: Session = {
    id: sameDaySession?.id ?? generateId(),
    operationId: operationTree.operation.id,
    mode: "manual",
    startedAt: sameDaySession?.startedAt ?? timestamp,
    endedAt: timestamp,
    state: "finished",
  };
  const lastCycle = elementTree.readings.reduce(
    (maxCycle, { sessionId, cycle }) =>
      sessionId === session.id ? Math.max(maxCycle, cycle) : maxCycle,
    0,
  );

  return {
    session,
    reading: {
      id: generateId(),
      sessionId: session.id,
      elementId: elementTree.element.id,
      cycle: lastCycle + 1,
      durationMs,
      flagged: false,
      createdAt: timestamp,
    },
  };
}
