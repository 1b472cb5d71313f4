import type { Operation, Session } from "./studySchemas";
import type { StudyTree } from "./studyTree";

export interface UnfinishedSession {
  operation: Operation;
  session: Session;
}

export function isResumableSession(session: Session): boolean {
  return session.mode !== "manual" && session.state !== "finished";
}

/** Returns the study's most recently started resumable session. */
export function findUnfinishedSession(studyTree: StudyTree): UnfinishedSession | null {
  let latestUnfinished: UnfinishedSession | null = null;
  for (const { operation, sessions } of studyTree.operationTrees) {
    for (const session of sessions.filter(isResumableSession)) {
      if (!latestUnfinished || session.startedAt >= latestUnfinished.session.startedAt)
        latestUnfinished = { operation, session };
    }
  }
  return latestUnfinished;
}
