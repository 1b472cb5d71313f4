import {
  calculateAutoScrollStep,
  calculateRowDrag,
  type RowDrag,
  type Viewport,
} from "./dragGeometry";
import type { ListScroller } from "./useListScroller";

interface RowDragOptions {
  scroller: ListScroller;
  /** Receives null when the drag ends. */
  onChange(drag: RowDrag | null): void;
  /** Called when a drag starts, and each time it passes another row. */
  onTargetChange(): void;
}

interface ActiveDrag {
  drag: RowDrag;
  rowHeights: number[];
  startPointerY: number;
  startScrollOffset: number;
  pointerY: number;
  viewport?: Viewport;
}

/** Tracks the drag of one row, and scrolls the list while the pointer is near its edge. */
export class RowDragController {
  /** The rows in display order. */
  rowIds: readonly string[] = [];
  readonly rowHeightsById = new Map<string, number>();
  private activeDrag: ActiveDrag | null = null;
  private frameId = 0;

  constructor(private readonly options: RowDragOptions) {}

  startDrag(rowId: string, pointerY: number): void {
    if (this.activeDrag) return;
    const { scroller, onChange, onTargetChange } = this.options;
    const rowHeights = this.rowIds.map((id) => this.rowHeightsById.get(id) ?? 0);
    const activeDrag: ActiveDrag = {
      drag: calculateRowDrag(rowHeights, this.rowIds.indexOf(rowId), 0),
      rowHeights,
      pointerY,
      startPointerY: pointerY,
      startScrollOffset: scroller.getScrollOffset(),
    };
    this.activeDrag = activeDrag;
    scroller.measureViewport((viewport) => {
      activeDrag.viewport = viewport;
    });
    onChange(activeDrag.drag);
    onTargetChange();
    this.scheduleAutoScroll();
  }

  moveDrag(rowId: string, pointerY: number): void {
    const activeDrag = this.getActiveDrag(rowId);
    if (!activeDrag) return;
    activeDrag.pointerY = pointerY;
    this.publishDrag(activeDrag);
  }

  /** Returns the final drag, or null when `rowId` was not being dragged. */
  endDrag(rowId: string): RowDrag | null {
    const activeDrag = this.getActiveDrag(rowId);
    if (!activeDrag) return null;
    this.cancelDrag();
    return activeDrag.drag;
  }

  cancelDrag(): void {
    cancelAnimationFrame(this.frameId);
    this.activeDrag = null;
    this.options.onChange(null);
  }

  /** A second touch on another row's handle does not affect the drag. */
  private getActiveDrag(rowId: string): ActiveDrag | null {
    return this.activeDrag && this.rowIds[this.activeDrag.drag.sourceIndex] === rowId
      ? this.activeDrag
      : null;
  }

  private publishDrag(activeDrag: ActiveDrag): void {
    const scrollDistance = this.options.scroller.getScrollOffset() - activeDrag.startScrollOffset;
    const distanceY = activeDrag.pointerY - activeDrag.startPointerY + scrollDistance;
    const previousDrag = activeDrag.drag;
    activeDrag.drag = calculateRowDrag(activeDrag.rowHeights, previousDrag.sourceIndex, distanceY);
    if (activeDrag.drag.offsetY !== previousDrag.offsetY) this.options.onChange(activeDrag.drag);
    if (activeDrag.drag.targetIndex !== previousDrag.targetIndex) this.options.onTargetChange();
  }

  private scheduleAutoScroll(): void {
    this.frameId = requestAnimationFrame(() => {
      const { activeDrag } = this;
      if (!activeDrag) return;
      const step = activeDrag.viewport
        ? calculateAutoScrollStep(activeDrag.pointerY, activeDrag.viewport)
        : 0;
      const { sourceIndex, offsetY } = activeDrag.drag;
      const canMove =
        calculateRowDrag(activeDrag.rowHeights, sourceIndex, offsetY + step).offsetY !== offsetY;
      if (canMove) this.options.scroller.scrollBy(step);
      this.publishDrag(activeDrag);
      this.scheduleAutoScroll();
    });
  }
}
