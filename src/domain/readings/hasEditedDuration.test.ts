import { buildReading } from "../../../dev/builders";
import { hasEditedDuration } from "./hasEditedDuration";

it.each([
  ["a live reading", { durationMs: 4_000 }, false],
  ["a video reading as marked", { durationMs: 5_000, videoStartMs: 0, videoEndMs: 5_000 }, false],
  ["a typed video duration", { durationMs: 4_000, videoStartMs: 0, videoEndMs: 5_000 }, true],
])("classifies %s", (_description, fields, expected) => {
  expect(hasEditedDuration(buildReading(fields))).toBe(expected);
});
