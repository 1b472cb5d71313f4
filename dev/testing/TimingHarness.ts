import type { WorkElement } from "../../src/domain/study/studySchemas";
import { createElementSequence } from "../../src/domain/timing/elementSequence";
import { reduceTimingState } from "../../src/domain/timing/reduceTimingState";
import { getTimingCursor, INITIAL_TIMING_STATE } from "../../src/domain/timing/timingState";
import type {
  TimingAction,
  TimingContext,
  TimingTransition,
} from "../../src/domain/timing/timingTypes";
import { buildElement, SAMPLE_DATE } from "../builders";

const ELEMENT_OVERRIDES: Record<string, Partial<WorkElement>> = {
  P: { frequencyN: 25 },
  X: { excluded: true },
};

/** Each character is an element's id and name. "P" is periodic and "X" is excluded. */
export function buildSequence(
  elementIds: string,
  skipsPeriodicElements = false,
): TimingContext["sequence"] {
  const elements = [...elementIds].map((id, order) =>
    buildElement({ id, name: id, order, ...ELEMENT_OVERRIDES[id] }),
  );
  return createElementSequence(elements, skipsPeriodicElements);
}

/** Runs the timing reducer. The readings that it creates have the ids "r1", "r2" and so on. */
export class TimingHarness {
  state = INITIAL_TIMING_STATE;
  readonly context: Omit<TimingContext, "newReadingId">;
  private createdReadingCount = 0;

  constructor(elementIds: string, context: Partial<TimingContext> = {}) {
    this.context = {
      sessionId: "session",
      sequence: buildSequence(elementIds),
      availableReadingCount: Infinity,
      date: new Date(SAMPLE_DATE),
      ...context,
    };
  }

  /** The running element and its cycle, such as "B2". */
  get runningLabel(): string {
    const cursor = getTimingCursor(this.state, this.context.sequence);
    return cursor ? `${cursor.elementId}${cursor.cycle}` : "";
  }

  /** Each reading's element and cycle, such as "A1 B1 A2". */
  get readingLabels(): string {
    return this.state.readings.map(({ elementId, cycle }) => `${elementId}${cycle}`).join(" ");
  }

  get durationsMs(): number[] {
    return this.state.readings.map(({ durationMs }) => durationMs);
  }

  dispatch(action: TimingAction): TimingTransition {
    const newReadingId = `r${this.createdReadingCount + 1}`;
    const transition = reduceTimingState(this.state, action, { ...this.context, newReadingId });
    if (transition.savedReadings.some(({ id }) => id === newReadingId))
      this.createdReadingCount += 1;
    this.state = transition.state;
    return transition;
  }

  markPositions(...positionsMs: number[]): this {
    for (const positionMs of positionsMs) this.dispatch({ type: "mark", positionMs });
    return this;
  }
}
