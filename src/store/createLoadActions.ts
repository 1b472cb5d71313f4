import { createTrialEntitlement } from "../domain/entitlement/createTrialEntitlement";
import { estimateEntitlement } from "../domain/entitlement/estimateEntitlement";
import { DEFAULT_PREFERENCES } from "../domain/preferences/preferencesSchema";
import { assembleStudyTrees } from "../domain/study/studyRecords";
import type { Session } from "../domain/study/studySchemas";
import { type Database, openDatabase } from "../storage/openDatabase";
import { COLLECTION_NAMES } from "../storage/storageFormat";
import type { AppState, LoadActions } from "./appStoreTypes";
import type { StoreContext } from "./StoreContext";

function pauseRunningSession(session: Session): Session {
  return session.state === "running" ? { ...session, state: "paused" } : session;
}

function buildLoadedState(database: Database): Omit<AppState, "hasWriteFailure"> {
  const studies = database.studies.listRecords();
  const studyTrees = assembleStudyTrees({
    studies,
    operations: database.operations.listRecords(),
    elements: database.elements.listRecords(),
    sessions: database.sessions.listRecords().map(pauseRunningSession),
    readings: database.readings.listRecords(),
  });
  return {
    loadStatus: "ready",
    hasDamagedData: Object.values(database).some(({ isDamaged }) => isDamaged),
    studyTreesById: new Map(studyTrees.map((studyTree) => [studyTree.study.id, studyTree])),
    preferences: database.preferences.value ?? DEFAULT_PREFERENCES,
    entitlement: database.entitlement.value ?? estimateEntitlement(studies),
  };
}

function containsAllRecords(database: Database, previousDatabase: Database): boolean {
  return COLLECTION_NAMES.every((name) => {
    const recordIds = new Set(database[name].listRecords().map(({ id }) => id));
    return previousDatabase[name].listRecords().every(({ id }) => recordIds.has(id));
  });
}

export function createLoadActions(context: StoreContext): LoadActions {
  const { services, store, writeQueue } = context;

  /** Resolves to null when the read fails. */
  function readDatabase(): Promise<Database | "newerFormat" | null> {
    return openDatabase(services.keyValueStorage, writeQueue, () =>
      createTrialEntitlement(services.clock.getDate()),
    ).catch(() => null);
  }

  function publishDatabase(database: Database): void {
    context.loadedDatabase = database;
    store.setState(buildLoadedState(database));
  }

  /** Resolves to false, and keeps the state, when a write fails or the read is incomplete. */
  async function reloadDatabase(): Promise<boolean> {
    if (!(await writeQueue.flush())) return false;
    const previousState = store.getState();
    const database = await readDatabase();
    if (database === null || database === "newerFormat") return false;
    // A change made during the read may be missing from its result.
    if (store.getState() !== previousState) return reloadDatabase();
    // A page that loaded at launch and fails now holds valid records, which a discard would erase.
    if (!containsAllRecords(database, context.database)) return false;

    if (database.preferences.isDamaged) database.preferences.saveValue(previousState.preferences);
    if (database.entitlement.isDamaged) database.entitlement.saveValue(previousState.entitlement);
    publishDatabase(database);
    return true;
  }

  return {
    async loadStoredData() {
      if (context.loadedDatabase) return;
      store.setState({ loadStatus: "loading" });
      const result = await readDatabase();
      // A concurrent call finished first, and its state may already have changed.
      if (context.loadedDatabase) return;
      if (result === null) store.setState({ loadStatus: "unreadable" });
      else if (result === "newerFormat") store.setState({ loadStatus: "newerFormat" });
      else publishDatabase(result);
    },

    waitForFlush: () => writeQueue.flush(),

    async discardDamagedData() {
      // The failure at launch may have been transient, so only what fails again is discarded.
      if (!(await reloadDatabase())) return false;
      const { database } = context;
      const { preferences, entitlement } = store.getState();
      for (const name of COLLECTION_NAMES) database[name].discardDamagedData();
      database.preferences.replaceDamagedValue(preferences);
      database.entitlement.replaceDamagedValue(entitlement);
      writeQueue.runAfterWrite(() => store.setState({ hasDamagedData: false }));
      return writeQueue.flush();
    },
  };
}
