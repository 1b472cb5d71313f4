import type { StudyTree } from "../../src/domain/study/studyTree";
import { buildEntitlement } from "../buildEntitlement";
import { buildStudyTree } from "../builders";
import { FakePhotos } from "../FakePhotos";
import type { InitialRoute, Scenario } from "../Scenario";
import { SAMPLE_STUDIES } from "../sampleStudies";

const OPERATIONS_ROUTE: InitialRoute = { name: "Operations", params: { studyId: "study" } };
const VAMP_ROUTE: InitialRoute = {
  name: "Operations",
  params: { studyId: "upper", operationId: "vamp" },
};

const STUDY_WITH_SESSIONS = buildStudyTree({
  title: "Sole bonding",
  product: "Derby 2041",
  photoUri: "photos/deleted.jpg",
  updatedAt: "2027-01-10T11:00:00.000Z",
  operations: [
    {
      name: "Cement sole",
      elements: [
        { name: "Brush cement", readings: [14_200, 13_800, 14_900] },
        { name: "Dry under lamp", excluded: true, readings: [60_400] },
        { name: "Press", readings: [8_100, 8_400, { sessionId: "paused", durationMs: 8_250 }] },
      ],
      sessions: [
        { mode: "video", videoLabel: "VID_2041.mp4", startedAt: "2027-01-08T09:40:00.000Z" },
        { id: "paused", state: "paused", startedAt: "2027-01-10T10:50:00.000Z" },
      ],
    },
  ],
});

const LONG_NAME = "Posicionar o contraforte e costurar a gáspea no forro interno";

const STUDY_WITH_LONG_NAMES = buildStudyTree({
  title: `${LONG_NAME}, segundo turno da linha de calçados de segurança`,
  product: LONG_NAME,
  station: LONG_NAME,
  unit: "caixas de 12 pares",
  defaultAllowance: 33.33,
  updatedAt: "2027-01-10T11:00:00.000Z",
  operations: [1, 2].map(() => ({
    name: LONG_NAME.slice(0, 60),
    sessions: [{ mode: "video", videoLabel: `${LONG_NAME}.mp4`, state: "paused" }],
    elements: [
      { name: LONG_NAME.slice(0, 60), readings: [9_000_000] },
      { name: "W".repeat(60), frequencyN: 10_000, occurrenceCount: 100 },
    ],
  })),
});

function buildStudyAtLimits(): StudyTree {
  return buildStudyTree({
    operations: Array.from({ length: 200 }, (_operation, index) => ({
      elements: Array.from({ length: index === 179 ? 100 : 3 }, () => ({ readings: [4_000] })),
    })),
  });
}

export const studyScenarios: Record<string, Scenario> = {
  studyListResume: () => ({ studyTrees: [STUDY_WITH_SESSIONS, ...SAMPLE_STUDIES] }),
  studyListLongNames: () => ({ studyTrees: [STUDY_WITH_LONG_NAMES, ...SAMPLE_STUDIES] }),
  studyEditorNew: () => ({ routes: [{ name: "StudyEditor", params: {} }] }),
  studyEditorExisting: () => ({
    studyTrees: SAMPLE_STUDIES,
    routes: [{ name: "StudyEditor", params: { studyId: "upper" } }],
  }),
  studyEditorPermissionDenied: () => {
    const photos = new FakePhotos();
    photos.pickOutcome = "permissionDenied";
    return { services: { photos }, routes: [{ name: "StudyEditor", params: {} }] };
  },
  operationsEmpty: () => ({ studyTrees: [buildStudyTree()], routes: [OPERATIONS_ROUTE] }),
  operationsFilled: () => ({ studyTrees: SAMPLE_STUDIES, routes: [VAMP_ROUTE] }),
  operationsSessions: () => ({ studyTrees: [STUDY_WITH_SESSIONS], routes: [OPERATIONS_ROUTE] }),
  operationsLongNames: () => ({ studyTrees: [STUDY_WITH_LONG_NAMES], routes: [OPERATIONS_ROUTE] }),
  operationsLocked: () => ({
    studyTrees: [STUDY_WITH_SESSIONS],
    entitlement: buildEntitlement(61, Date.now()),
    routes: [OPERATIONS_ROUTE],
  }),
  operationsAtLimits: () => ({
    studyTrees: [buildStudyAtLimits()],
    routes: [
      { name: "Operations", params: { studyId: "study", operationId: "study-operation-180" } },
    ],
  }),
};
