import type { ChartPosition } from "./markerPaths";

/** Returns the point closest to `position`, or undefined when none is within `maxDistance`. */
export function findNearestPoint<Point extends ChartPosition>(
  points: readonly Point[],
  position: ChartPosition,
  maxDistance: number,
): Point | undefined {
  let nearestPoint: Point | undefined;
  let nearestSquaredDistance = maxDistance ** 2;
  for (const point of points) {
    const squaredDistance = (point.x - position.x) ** 2 + (point.y - position.y) ** 2;
    if (squaredDistance <= nearestSquaredDistance) {
      nearestPoint = point;
      nearestSquaredDistance = squaredDistance;
    }
  }
  return nearestPoint;
}
