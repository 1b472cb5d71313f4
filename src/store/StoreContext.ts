import type { StoreApi } from "zustand/vanilla";

import type { StudyTree } from "../domain/study/studyTree";
import type { Services } from "../platform/Services";
import type { Database } from "../storage/openDatabase";
import { WriteQueue } from "../storage/WriteQueue";
import type { AppState } from "./appStoreTypes";

export type StoreServices = Pick<Services, "keyValueStorage" | "clock" | "idGenerator" | "photos">;

/** What the actions share: the state, the database behind it, and the services. */
export class StoreContext {
  readonly store: StoreApi<AppState>;
  readonly services: StoreServices;
  readonly writeQueue: WriteQueue;
  loadedDatabase: Database | null = null;

  constructor(store: StoreApi<AppState>, services: StoreServices) {
    this.store = store;
    this.services = services;
    this.writeQueue = new WriteQueue(services.keyValueStorage, (isWritten) => {
      const hasWriteFailure = !isWritten;
      if (store.getState().hasWriteFailure !== hasWriteFailure) store.setState({ hasWriteFailure });
    });
  }

  get database(): Database {
    if (this.loadedDatabase) return this.loadedDatabase;
    throw new Error(`loadStatus must be ready, received ${this.store.getState().loadStatus}`);
  }

  getTimestamp(): string {
    return this.services.clock.getDate().toISOString();
  }

  findStudyTree(studyId: string): StudyTree | undefined {
    return this.store.getState().studyTreesById.get(studyId);
  }

  requireStudyTree(studyId: string): StudyTree {
    const studyTree = this.findStudyTree(studyId);
    if (studyTree) return studyTree;
    throw new RangeError(`studyId ${studyId} is not in the store`);
  }

  /** Updates the state only. */
  publishStudyTree(studyTree: StudyTree): void {
    const studyTreesById = new Map(this.store.getState().studyTreesById);
    this.store.setState({ studyTreesById: studyTreesById.set(studyTree.study.id, studyTree) });
  }

  /** Advances and saves the study's `updatedAt`, and updates the state. */
  commitStudyTree(studyTree: StudyTree): void {
    const study = { ...studyTree.study, updatedAt: this.getTimestamp() };
    this.database.studies.saveRecords([study]);
    this.publishStudyTree({ ...studyTree, study });
  }
}
