import type { StoreApi } from "zustand/vanilla";

import type { Entitlement } from "../domain/entitlement/entitlementSchema";
import type { Preferences } from "../domain/preferences/preferencesSchema";
import type { Operation, Reading, Session, Study, WorkElement } from "../domain/study/studySchemas";
import type { StudyTree } from "../domain/study/studyTree";

export type StudyFields = Omit<Study, "id" | "createdAt" | "updatedAt">;
export type OperationFields = Omit<Operation, "id" | "studyId" | "order">;
export type ElementFields = Omit<WorkElement, "id" | "operationId" | "order">;

export interface ReadingChanges {
  /** Readings to insert, or to replace by id. A replacement may have another `elementId`. */
  savedReadings?: readonly Reading[];
  deletedReadings?: readonly Reading[];
}

export interface AppState {
  loadStatus: "loading" | "ready" | "unreadable" | "newerFormat";
  /** True from a failed flush until a flush succeeds. */
  hasWriteFailure: boolean;
  /** True while an invalid record or an unreadable page is stored. */
  hasDamagedData: boolean;
  studyTreesById: ReadonlyMap<string, StudyTree>;
  preferences: Preferences;
  entitlement: Entitlement;
}

export interface LoadActions {
  /** Never rejects: `loadStatus` reports the outcome. Does nothing once `loadStatus` is "ready". */
  loadStoredData(): Promise<void>;
  /**
   * Resolves to true when every change so far is written, or to false when the write failed.
   * After a failure, it retries the write.
   */
  waitForFlush(): Promise<boolean>;
  /** Overwrites the invalid records and unreadable pages. Resolves to false when that fails. */
  discardDamagedData(): Promise<boolean>;
}

export interface StudyActions {
  createStudy(fields: StudyFields): Study;
  /** Replaces every field. Deletes the previous photo file when `photoUri` changes. */
  updateStudy(studyId: string, fields: StudyFields): void;
  duplicateStudy(
    studyId: string,
    options: { title: string; includesReadings: boolean },
  ): Promise<Study>;
  deleteStudy(studyId: string): Promise<void>;
}

export interface OperationActions {
  addOperation(studyId: string, name: string): Operation;
  updateOperation(studyId: string, operationId: string, fields: Partial<OperationFields>): void;
  moveOperation(studyId: string, operationId: string, targetIndex: number): void;
  deleteOperation(studyId: string, operationId: string): void;
}

export interface ElementActions {
  addElement(studyId: string, operationId: string, fields: ElementFields): WorkElement;
  /** Replaces every field, so an absent `rating` inherits again. */
  updateElement(studyId: string, elementId: string, fields: ElementFields): void;
  moveElement(studyId: string, elementId: string, targetIndex: number): void;
  /** Deletes the element, its readings, and each session that had no other readings. */
  deleteElement(studyId: string, elementId: string): void;
}

export interface SessionActions {
  /** Inserts the session, or replaces it by id. */
  saveSession(studyId: string, session: Session): void;
  /** Deletes the session and its readings. */
  deleteSession(studyId: string, sessionId: string): void;
  /** Each reading's session must be saved first. */
  changeReadings(studyId: string, changes: ReadingChanges): void;
}

/**
 * An action updates the state synchronously and schedules the write; `waitForFlush` reports the
 * outcome. An unknown id or a value outside its limit throws a RangeError and changes nothing.
 * Deleting an absent record does nothing, so a repeated press is harmless.
 */
export interface AppActions
  extends LoadActions,
    StudyActions,
    OperationActions,
    ElementActions,
    SessionActions {
  updatePreferences(preferences: Partial<Preferences>): void;
  saveEntitlement(entitlement: Entitlement): void;
}

export interface AppStore extends StoreApi<AppState> {
  actions: AppActions;
}
