import { findNearestPoint } from "./findNearestPoint";

const points = [
  { x: 10, y: 10 },
  { x: 20, y: 50 },
  { x: 30, y: 10 },
];

it("returns the closest point in both directions", () => {
  expect(findNearestPoint(points, { x: 21, y: 12 }, 44)).toEqual({ x: 30, y: 10 });
});

it("returns undefined when every point is beyond maxDistance", () => {
  expect(findNearestPoint(points, { x: 20, y: 95 }, 44)).toBeUndefined();
});
