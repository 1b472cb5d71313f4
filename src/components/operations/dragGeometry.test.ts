import { calculateAutoScrollStep, calculateRowDrag, calculateRowOffset } from "./dragGeometry";

const ROW_HEIGHTS = [60, 80, 60, 100];

describe("calculateRowDrag", () => {
  it.each([
    [0, 40, 0],
    [0, 41, 1],
    [0, 111, 2],
    [3, -30, 3],
    [3, -31, 2],
    [3, -171, 0],
  ])("drags index %i by %i points to index %i", (sourceIndex, distanceY, expectedIndex) => {
    expect(calculateRowDrag(ROW_HEIGHTS, sourceIndex, distanceY).targetIndex).toBe(expectedIndex);
  });

  it("stops the row at the end of the list", () => {
    expect(calculateRowDrag(ROW_HEIGHTS, 1, 900)).toMatchObject({ targetIndex: 3, offsetY: 160 });
  });

  it("stops the row at the start of the list", () => {
    expect(calculateRowDrag(ROW_HEIGHTS, 1, -900)).toMatchObject({ targetIndex: 0, offsetY: -60 });
  });
});

describe("calculateRowOffset", () => {
  it.each([
    [50, [0, 50, -80, 0]],
    [-50, [80, -50, 0, 0]],
  ])("displaces only the rows that a drag of %i points passes", (distanceY, expectedOffsets) => {
    const drag = calculateRowDrag(ROW_HEIGHTS, 1, distanceY);

    expect([0, 1, 2, 3].map((index) => calculateRowOffset(drag, index))).toEqual(expectedOffsets);
  });
});

describe("calculateAutoScrollStep", () => {
  it.each([
    [0, -14],
    [136, -7],
    [400, 0],
    [664, 7],
    [800, 14],
  ])("scrolls a pointer at %i by %i points", (pointerY, expectedStep) => {
    expect(calculateAutoScrollStep(pointerY, { top: 100, bottom: 700 })).toBe(expectedStep);
  });
});
