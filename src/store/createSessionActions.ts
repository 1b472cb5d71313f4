import { assertAtMost, assertValidRecord } from "../domain/study/studyAssertions";
import { MAX_READINGS_PER_STUDY } from "../domain/study/studyLimits";
import { compareSessionsByStart } from "../domain/study/studyRecords";
import { type Reading, readingSchema, sessionSchema } from "../domain/study/studySchemas";
import type { StudyTree } from "../domain/study/studyTree";
import { countStudyReadings, listSessionReadings } from "../domain/study/studyTreeQueries";
import {
  replaceOperationTree,
  replaceReadings,
  requireOperationTree,
} from "../domain/study/studyTreeUpdates";
import type { SessionActions } from "./appStoreTypes";
import type { StoreContext } from "./StoreContext";

/** Readings advance `updatedAt` at most this often, so most taps write a single page. */
const UPDATED_AT_INTERVAL_MS = 5 * 60_000;

export function createSessionActions(context: StoreContext): SessionActions {
  function assertValidReading(reading: Reading): void {
    assertValidRecord(readingSchema, reading);
    if (!context.database.sessions.findRecord(reading.sessionId)) {
      throw new RangeError(`sessionId ${reading.sessionId} of reading ${reading.id} is not saved`);
    }
  }

  function isRecentlyUpdated({ study }: StudyTree): boolean {
    const ageMs = context.services.clock.getDate().getTime() - Date.parse(study.updatedAt);
    return Math.abs(ageMs) < UPDATED_AT_INTERVAL_MS;
  }

  return {
    saveSession(studyId, session) {
      const studyTree = context.requireStudyTree(studyId);
      const operationTree = requireOperationTree(studyTree, session.operationId);
      assertValidRecord(sessionSchema, session);
      const sessions = [...operationTree.sessions];
      const sessionIndex = sessions.findIndex(({ id }) => id === session.id);
      if (sessionIndex >= 0) sessions[sessionIndex] = session;
      else sessions.push(session);
      sessions.sort(compareSessionsByStart);
      context.database.sessions.saveRecords([session]);
      context.commitStudyTree(replaceOperationTree(studyTree, { ...operationTree, sessions }));
    },

    deleteSession(studyId, sessionId) {
      const studyTree = context.requireStudyTree(studyId);
      const session = context.database.sessions.findRecord(sessionId);
      if (!session) return;
      const operationTree = requireOperationTree(studyTree, session.operationId);
      const readings = listSessionReadings(operationTree, sessionId);
      const sessions = operationTree.sessions.filter(({ id }) => id !== sessionId);
      context.database.sessions.deleteRecords([session]);
      context.database.readings.deleteRecords(readings);
      context.commitStudyTree(
        replaceReadings(
          replaceOperationTree(studyTree, { ...operationTree, sessions }),
          readings,
          [],
        ),
      );
    },

    changeReadings(studyId, { savedReadings = [], deletedReadings = [] }) {
      const { readings } = context.database;
      const studyTree = context.requireStudyTree(studyId);
      for (const reading of savedReadings) assertValidReading(reading);

      const changedIds = new Set([...savedReadings, ...deletedReadings].map(({ id }) => id));
      const previousReadings = [...changedIds].flatMap((id) => readings.findRecord(id) ?? []);
      if (savedReadings.length === 0 && previousReadings.length === 0) return;
      const updatedTree = replaceReadings(studyTree, previousReadings, savedReadings);
      if (savedReadings.length > previousReadings.length) {
        assertAtMost("reading count", countStudyReadings(updatedTree), MAX_READINGS_PER_STUDY);
      }

      readings.deleteRecords(deletedReadings);
      readings.saveRecords(savedReadings);
      if (isRecentlyUpdated(studyTree)) context.publishStudyTree(updatedTree);
      else context.commitStudyTree(updatedTree);
    },
  };
}
