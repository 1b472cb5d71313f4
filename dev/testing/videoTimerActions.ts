import { act, fireEventAsync, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { listSessionReadings } from "../../src/domain/study/studyTreeQueries";
import { getVideoSpan } from "../../src/domain/timing/videoSpan";
import { createAppStore } from "../../src/store/createAppStore";
import { buildStudyTree } from "../builders";
import { buildMarkedElements } from "../buildMarkedElements";
import type { FakeServices } from "../createFakeServices";
import type { InitialRoute } from "../Scenario";
import { touchButton } from "./liveTimerActions";
import { renderApp } from "./renderApp";
import { pressButton } from "./userActions";

/** With the default 392 s of video, one point of the overview scrubber is one second. */
const TIMELINE_WIDTH = 392;

interface VideoTimerOptions {
  elementNames?: string[];
  /** The marks of a stored session of the fake video. */
  marksMs?: number[];
  videoDurationMs?: number;
  /** Whether the timer opens on that session. Defaults to true when there is one. */
  isReopened?: boolean;
  configureServices?: (services: FakeServices) => void;
}

export function buildVideoTimerRoute(sessionId?: string): InitialRoute {
  return { name: "VideoTimer", params: { studyId: "study", operationId: "operation", sessionId } };
}

export function renderVideoTimer({
  elementNames = ["A", "B", "C"],
  marksMs = [],
  videoDurationMs = 392_000,
  isReopened = marksMs.length > 0,
  configureServices,
}: VideoTimerOptions = {}): Promise<FakeServices> {
  const session = {
    id: "session",
    mode: "video",
    videoLabel: "line3-vamp.mp4",
    videoDurationMs,
  } as const;
  const operation = {
    id: "operation",
    elements: buildMarkedElements(elementNames, marksMs),
    sessions: marksMs.length > 0 ? [session] : [],
  };
  return renderApp({
    studyTrees: [buildStudyTree({ operations: [operation] })],
    routes: [buildVideoTimerRoute(isReopened ? session.id : undefined)],
    configureServices(services) {
      services.videoPlayback.videoFile.durationMs = videoDurationMs;
      configureServices?.(services);
    },
  });
}

/** Renders the timer, picks the fake video and lays out the timeline. */
export async function openVideoTimer(options?: VideoTimerOptions): Promise<FakeServices> {
  const services = await renderVideoTimer(options);
  await pressButton("Pick video");
  await fireEventAsync(await screen.findByTestId("timeline"), "layout", {
    nativeEvent: { layout: { width: TIMELINE_WIDTH } },
  });
  await completeSeek(services);
  return services;
}

export function completeSeek({ videoPlayback }: FakeServices): Promise<void> {
  return act(async () => videoPlayback.getLatestPlayer().completeSeek());
}

export function advanceTime(
  { clock, videoPlayback }: FakeServices,
  elapsedMs: number,
): Promise<void> {
  return act(async () => {
    clock.advanceTime(elapsedMs);
    videoPlayback.getLatestPlayer().advanceTime(elapsedMs);
  });
}

export function performGesture(
  testId: "overviewScrub" | "stripDrag" | "stripTap",
  values: { x?: number; translationX?: number },
): Promise<void> {
  const states = [State.BEGAN, State.ACTIVE, State.END];
  return act(async () =>
    fireGestureHandler(
      getByGestureTestId(testId),
      states.map((state) => ({ state, ...values })),
    ),
  );
}

/** Scrubs to each position in turn and marks it. */
export async function markPositions(...positionsMs: number[]): Promise<void> {
  for (const positionMs of positionsMs) {
    await performGesture("overviewScrub", { x: positionMs / 1000 });
    await touchButton("Mark");
  }
}

/** Reads the storage as a relaunch would. Returns each session's readings as "A 2000-7000". */
export async function loadStoredSessions(services: FakeServices): Promise<string[][]> {
  const store = createAppStore(services);
  await store.actions.loadStoredData();
  const operationTree = store.getState().studyTreesById.get("study")?.operationTrees[0];
  if (!operationTree) throw new Error('The storage has no operation in the study "study"');

  const namesById = new Map(
    operationTree.elementTrees.map(({ element }) => [element.id, element.name]),
  );
  return operationTree.sessions.map(({ id }) =>
    listSessionReadings(operationTree, id)
      .map((reading) => ({ ...reading, ...getVideoSpan(reading) }))
      .sort((first, second) => first.startMs - second.startMs)
      .map(
        ({ elementId, startMs, endMs, flagged }) =>
          `${namesById.get(elementId)} ${startMs}-${endMs}${flagged ? " flagged" : ""}`,
      ),
  );
}
