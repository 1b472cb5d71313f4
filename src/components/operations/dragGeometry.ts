export interface RowDrag {
  sourceIndex: number;
  targetIndex: number;
  /** The dragged row's distance from its resting position. */
  offsetY: number;
  rowHeight: number;
}

/** The visible part of the list, in window coordinates. */
export interface Viewport {
  top: number;
  bottom: number;
}

const AUTO_SCROLL_EDGE_HEIGHT = 72;
const MAX_AUTO_SCROLL_STEP = 14;

function sumHeights(rowHeights: readonly number[]): number {
  return rowHeights.reduce((total, height) => total + height, 0);
}

/** Clamps the dragged row to the list. It passes a neighbor once it covers half of that row. */
export function calculateRowDrag(
  rowHeights: readonly number[],
  sourceIndex: number,
  distanceY: number,
): RowDrag {
  const direction = distanceY < 0 ? -1 : 1;
  const neighborHeights =
    direction < 0 ? rowHeights.slice(0, sourceIndex).reverse() : rowHeights.slice(sourceIndex + 1);
  const distance = Math.min(Math.abs(distanceY), sumHeights(neighborHeights));

  let targetIndex = sourceIndex;
  let passedHeight = 0;
  for (const height of neighborHeights) {
    if (distance <= passedHeight + height / 2) break;
    passedHeight += height;
    targetIndex += direction;
  }
  const rowHeight = rowHeights[sourceIndex] ?? 0;
  return { sourceIndex, targetIndex, offsetY: distance * direction, rowHeight };
}

/** Returns how far the row at `index` is displaced during `drag`. */
export function calculateRowOffset(drag: RowDrag, index: number): number {
  if (index === drag.sourceIndex) return drag.offsetY;
  if (index > drag.sourceIndex && index <= drag.targetIndex) return -drag.rowHeight;
  if (index < drag.sourceIndex && index >= drag.targetIndex) return drag.rowHeight;
  return 0;
}

/** Returns the scroll distance for one frame, which grows as `pointerY` nears a viewport edge. */
export function calculateAutoScrollStep(pointerY: number, viewport: Viewport): number {
  const topOverlap = Math.max(0, viewport.top + AUTO_SCROLL_EDGE_HEIGHT - pointerY);
  const bottomOverlap = Math.max(0, pointerY - (viewport.bottom - AUTO_SCROLL_EDGE_HEIGHT));
  const edgeRatio = (bottomOverlap - topOverlap) / AUTO_SCROLL_EDGE_HEIGHT;
  return Math.max(-1, Math.min(1, edgeRatio)) * MAX_AUTO_SCROLL_STEP;
}
