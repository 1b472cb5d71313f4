import type { Reading } from "../src/domain/study/studySchemas";
import type { ElementSpec } from "./builders";

/** Assigns the readings between consecutive `marksMs` to the named elements in turn. */
export function buildMarkedElements(names: string[], marksMs: number[]): ElementSpec[] {
  const readings = marksMs.slice(1).map((videoEndMs, index): Partial<Reading> => {
    const videoStartMs = marksMs[index] ?? 0;
    return { videoStartMs, videoEndMs, durationMs: videoEndMs - videoStartMs };
  });
  return names.map((name, elementIndex) => ({
    name,
    readings: readings.filter((_, index) => index % names.length === elementIndex),
  }));
}
