import fc from "fast-check";

import { calculateFrameStepPositionMs } from "./frameStep";

it("steps 1/30 s when the frame rate is unknown", () => {
  expect(calculateFrameStepPositionMs(1_000, 3, null)).toBe(1_100);
});

it("rounds up into the target frame when the nearest millisecond precedes it", () => {
  expect(calculateFrameStepPositionMs(0, 2, 60)).toBe(34);
});

it("moves exactly frameCount frames from any origin", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 60_000, max: 7_200_000 }),
      fc.integer({ min: -1_000, max: 1_000 }),
      fc.constantFrom(24, 25, 30, 60, 120),
      (originMs, frameCount, frameRate) => {
        const getFrameIndex = (positionMs) => Math.floor((positionMs * frameRate) / 1000);
        const positionMs = calculateFrameStepPositionMs(originMs, frameCount, frameRate);

        expect(getFrameIndex(positionMs) - getFrameIndex(originMs)).toBe(frameCount);
      },
    ),
    { seed: 3, numRuns: 2_000 },
  );
});
