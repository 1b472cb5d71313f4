import { duplicateOperationTrees } from "../domain/study/duplicateOperationTrees";
import { assertValidStudy } from "../domain/study/studyAssertions";
import type { Study } from "../domain/study/studySchemas";
import type { StudyActions, StudyFields } from "./appStoreTypes";
import { deleteChildRecords, saveChildRecords } from "./childRecords";
import type { StoreContext } from "./StoreContext";

export function createStudyActions(context: StoreContext): StudyActions {
  const { services, store, writeQueue } = context;

  function buildNewStudy(fields: StudyFields): Study {
    const timestamp = context.getTimestamp();
    const id = services.idGenerator.generateId();
    const study = { ...fields, id, createdAt: timestamp, updatedAt: timestamp };
    assertValidStudy(study);
    return study;
  }

  /** The file is kept while a stored record refers to it. A failure leaves only an unused file. */
  function deletePhotoAfterWrite(photoUri: string | undefined): void {
    if (photoUri === undefined) return;
    writeQueue.runAfterWrite(() => services.photos.deletePhoto(photoUri).catch(() => undefined));
  }

  return {
    createStudy(fields) {
      const study = buildNewStudy(fields);
      context.database.studies.saveRecords([study]);
      context.publishStudyTree({ study, operationTrees: [] });
      return study;
    },

    updateStudy(studyId, fields) {
      const studyTree = context.requireStudyTree(studyId);
      const { createdAt, updatedAt, photoUri } = studyTree.study;
      const study = { ...fields, id: studyId, createdAt, updatedAt };
      assertValidStudy(study);
      context.commitStudyTree({ ...studyTree, study });
      if (photoUri !== study.photoUri) deletePhotoAfterWrite(photoUri);
    },

    async duplicateStudy(studyId, { title, includesReadings }) {
      const source = context.requireStudyTree(studyId);
      const study = buildNewStudy({ ...source.study, title });
      // A missing photo file does not prevent the duplication.
      study.photoUri &&= await services.photos.copyPhoto(study.photoUri).catch(() => undefined);
      const operationTrees = duplicateOperationTrees(source.operationTrees, {
        studyId: study.id,
        includesReadings,
        generateId: () => services.idGenerator.generateId(),
      });

      // The study record is written last, so an interrupted duplication leaves no partial study.
      saveChildRecords(context.database, operationTrees);
      writeQueue.runAfterWrite(() => {
        const currentTree = context.findStudyTree(study.id);
        if (currentTree) context.database.studies.saveRecords([currentTree.study]);
      });
      context.publishStudyTree({ study, operationTrees });
      await writeQueue.flush();
      return study;
    },

    async deleteStudy(studyId) {
      const studyTree = context.findStudyTree(studyId);
      if (!studyTree) return;
      const { study, operationTrees } = studyTree;

      // The study record is deleted first, so an interrupted deletion leaves no partial study.
      context.database.studies.deleteRecords([study]);
      writeQueue.runAfterWrite(() => {
        deleteChildRecords(context.database, operationTrees);
        deletePhotoAfterWrite(study.photoUri);
      });
      const studyTreesById = new Map(store.getState().studyTreesById);
      studyTreesById.delete(studyId);
      store.setState({ studyTreesById });
      await writeQueue.flush();
    },
  };
}
