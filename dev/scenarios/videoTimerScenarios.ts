import type { Session } from "../../src/domain/study/studySchemas";
import { buildStudyTree, type ElementSpec } from "../builders";
import { buildMarkedElements } from "../buildMarkedElements";
import { FakeVideoPicker } from "../FakeVideoPicker";
import { FakeVideoPlayback } from "../FakeVideoPlayback";
import type { FakeVideoFile } from "../FakeVideoPlayer";
import type { Scenario } from "../Scenario";

/** The label and duration of dev/videos/line3-vamp.mp4. */
const SAMPLE_SESSION: Partial<Session> = {
  id: "session",
  mode: "video",
  videoLabel: "line3-vamp.mp4",
  videoDurationMs: 126_000,
};
const ELEMENT_NAMES = ["Pick up and align", "Stitch vamp seam", "Trim thread", "Place in tray"];
const LONG_NAMES = ELEMENT_NAMES.map((name) =>
  `${name}, checking the edge against the paper template`.padEnd(60, ".").slice(0, 60),
);
/** Where the elements of the sample video's first cycles end. */
const MARKS_MS = [
  2_000, 4_210, 10_270, 11_730, 14_180, 16_630, 22_770, 24_160, 25_760, 28_450, 34_400, 36_020,
  38_300, 40_310,
];

function buildScenario(elements: ElementSpec[], session?: Partial<Session>): ReturnType<Scenario> {
  return {
    studyTrees: [
      buildStudyTree({
        operations: [
          { id: "vamp", name: "Stitch vamp", elements, sessions: session ? [session] : [] },
        ],
      }),
    ],
    routes: [
      {
        name: "VideoTimer",
        params: { studyId: "study", operationId: "vamp", sessionId: session?.id },
      },
    ],
  };
}

function buildNewSessionScenario(): ReturnType<Scenario> {
  return buildScenario(buildMarkedElements(ELEMENT_NAMES, []));
}

function buildFakeVideoServices(
  videoFile: Partial<FakeVideoFile>,
): ReturnType<Scenario>["services"] {
  const videoPlayback = new FakeVideoPlayback();
  Object.assign(videoPlayback.videoFile, videoFile);
  return { videoPicker: new FakeVideoPicker(), videoPlayback };
}

export const videoTimerScenarios: Record<string, Scenario> = {
  videoNewSession: buildNewSessionScenario,
  videoNoElements: () => buildScenario([]),
  videoPeriodicElement: () =>
    buildScenario([
      ...buildMarkedElements(ELEMENT_NAMES, []),
      { name: "Change bobbin", frequencyN: 25 },
    ]),
  videoReopened: () => buildScenario(buildMarkedElements(ELEMENT_NAMES, MARKS_MS), SAMPLE_SESSION),
  videoLongNames: () => buildScenario(buildMarkedElements(LONG_NAMES, MARKS_MS), SAMPLE_SESSION),
  videoRenamed: () =>
    buildScenario(buildMarkedElements(ELEMENT_NAMES, MARKS_MS), {
      ...SAMPLE_SESSION,
      videoLabel: "IMG_0412.MOV",
    }),
  videoPermissionDenied: () => ({
    ...buildNewSessionScenario(),
    services: {
      videoPicker: Object.assign(new FakeVideoPicker(), { outcome: "permissionDenied" }),
    },
  }),
  videoLoading: () => ({
    ...buildNewSessionScenario(),
    services: buildFakeVideoServices({ statusAfterLoad: "loading" }),
  }),
  /** 2,000 readings in a two-hour video, on the fake player. */
  videoTwoHours: () => {
    const marksMs = Array.from(
      { length: 2_001 },
      (_, index) => index * 3_500 + (index % 2) * 1_200,
    );
    return {
      ...buildScenario(buildMarkedElements(ELEMENT_NAMES, marksMs), {
        ...SAMPLE_SESSION,
        videoDurationMs: 7_200_000,
      }),
      services: buildFakeVideoServices({ durationMs: 7_200_000 }),
    };
  },
};
