import type { Reading } from "../../src/domain/study/studySchemas";
import type { OperationTree } from "../../src/domain/study/studyTree";
import { countStudyReadings } from "../../src/domain/study/studyTreeQueries";
import type { AppActions } from "../../src/store/appStoreTypes";
import { buildReading, buildSession } from "../builders";
import type { SeededRandom } from "../SeededRandom";
import { listStudyTrees, type StoreHarness } from "./storeHarness";

const STUDY_FIELDS = { title: "Study", unit: "parts", defaultRating: 100, defaultAllowance: 15 };
const ELEMENT_FIELDS = { name: "Element", frequencyN: 1, excluded: false };
const MAX_STUDY_COUNT = 4;

interface ActionTarget {
  actions: AppActions;
  random: SeededRandom;
  studyId: string;
  operationTree: OperationTree;
}

function recordReadings(
  { actions, random, studyId, operationTree }: ActionTarget,
  count: number,
): void {
  const { operation, sessions, elementTrees } = operationTree;
  const session =
    sessions.length > 0 && random.drawBoolean(0.7)
      ? random.drawItem(sessions)
      : buildSession({ id: random.generateId(), operationId: operation.id, state: "paused" });
  actions.saveSession(studyId, session);
  const savedReadings = Array.from({ length: count }, () =>
    buildReading({
      id: random.generateId(),
      sessionId: session.id,
      elementId: random.drawItem(elementTrees).element.id,
      durationMs: random.drawInteger(50, 60_000),
    }),
  );
  actions.changeReadings(studyId, { savedReadings });
}

function editReading(
  { actions, random, studyId, operationTree }: ActionTarget,
  reading: Reading,
): void {
  const elementId = random.drawItem(operationTree.elementTrees).element.id;
  const deletion = { deletedReadings: [reading] };
  const changeLists = [
    [{ savedReadings: [{ ...reading, flagged: !reading.flagged }] }],
    [{ savedReadings: [{ ...reading, elementId }] }],
    [deletion],
    [deletion, { savedReadings: [reading] }],
  ];
  for (const changes of random.drawItem(changeLists)) actions.changeReadings(studyId, changes);
}

function performOperationAction(target: ActionTarget): void {
  const { actions, random, studyId, operationTree } = target;
  const { operation, elementTrees, sessions } = operationTree;
  const percentile = random.drawInteger(1, 100);
  if (elementTrees.length === 0 || percentile <= 10) {
    actions.addElement(studyId, operation.id, ELEMENT_FIELDS);
    return;
  }
  const { element, readings } = random.drawItem(elementTrees);
  if (percentile <= 13) actions.deleteOperation(studyId, operation.id);
  else if (percentile <= 17) actions.deleteElement(studyId, element.id);
  else if (percentile <= 22) actions.moveElement(studyId, element.id, 0);
  else if (percentile <= 26) actions.moveOperation(studyId, operation.id, 0);
  else if (percentile <= 30 && sessions[0]) actions.deleteSession(studyId, sessions[0].id);
  else if (percentile <= 55 && readings[0]) editReading(target, random.drawItem(readings));
  else recordReadings(target, percentile <= 70 ? random.drawInteger(20, 220) : 1);
}

interface PerformedAction {
  /** The only study that the action may change. */
  studyId: string;
  /** True when a kill must leave that study either as it was before or as it is after. */
  isAtomic: boolean;
}

/** Performs one action that a user could. */
export async function performRandomAction(
  store: StoreHarness,
  random: SeededRandom,
): Promise<PerformedAction> {
  const { actions } = store;
  const studyTrees = listStudyTrees(store);
  const percentile = random.drawInteger(1, 100);
  const canAddStudy = studyTrees.length < MAX_STUDY_COUNT;
  if (studyTrees.length === 0 || (canAddStudy && percentile <= 4)) {
    return { studyId: actions.createStudy(STUDY_FIELDS).id, isAtomic: true };
  }

  const studyTree = random.drawItem(studyTrees);
  const studyId = studyTree.study.id;
  if (canAddStudy && percentile <= 12 && countStudyReadings(studyTree) > 0) {
    const copy = await actions.duplicateStudy(studyId, { title: "Copy", includesReadings: true });
    return { studyId: copy.id, isAtomic: true };
  }
  if (percentile > 95) {
    await actions.deleteStudy(studyId);
    return { studyId, isAtomic: true };
  }
  if (studyTree.operationTrees.length === 0 || percentile > 91) {
    actions.addOperation(studyId, "Operation");
  } else {
    const operationTree = random.drawItem(studyTree.operationTrees);
    performOperationAction({ actions, random, studyId, operationTree });
  }
  return { studyId, isAtomic: false };
}
