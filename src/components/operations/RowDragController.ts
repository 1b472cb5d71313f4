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
  /** Called when a row is lifted, and each time it passes another row. */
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
  private active: ActiveDrag | null = null;
  private frameId = 0;

  constructor(private readonly options: RowDragOptions) {}

  startDrag(rowId: string, pointerY: number): void {
    if (this.active) return;
    const { scroller, onChange, onTargetChange } = this.options;
    const rowHeights = this.rowIds.map((id) => this.rowHeightsById.get(id) ?? 0);
    const active: ActiveDrag = {
      drag: calculateRowDrag(rowHeights, this.rowIds.indexOf(rowId), 0),
      rowHeights,
      pointerY,
      startPointerY: pointerY,
      startScrollOffset: scroller.getScrollOffset(),
    };
    this.active = active;
    scroller.measureViewport((viewport) => {
      active.viewport = viewport;
    });
    onChange(active.drag);
    onTargetChange();
    this.scheduleAutoScroll();
  }

  moveDrag(rowId: string, pointerY: number): void {
    const active = this.getActiveDrag(rowId);
    if (!active) return;
    active.pointerY = pointerY;
    this.publishDrag(active);
  }

  /** Returns the final drag, or null when `rowId` was not being dragged. */
  endDrag(rowId: string): RowDrag | null {
    const active = this.getActiveDrag(rowId);
    if (!active) return null;
    this.cancelDrag();
    return active.drag;
  }

  cancelDrag(): void {
    cancelAnimationFrame(this.frameId);
    this.active = null;
    this.options.onChange(null);
  }

  /** A second finger on another row's handle does not affect the drag. */
  private getActiveDrag(rowId: string): ActiveDrag | null {
    return this.active && this.rowIds[this.active.drag.sourceIndex] === rowId ? this.active : null;
  }

  private publishDrag(active: ActiveDrag): void {
    const scrollDistance = this.options.scroller.getScrollOffset() - active.startScrollOffset;
    const distanceY = active.pointerY - active.startPointerY + scrollDistance;
    const previousDrag = active.drag;
    active.drag = calculateRowDrag(active.rowHeights, previousDrag.sourceIndex, distanceY);
    if (active.drag.offsetY !== previousDrag.offsetY) this.options.onChange(active.drag);
    if (active.drag.targetIndex !== previousDrag.targetIndex) this.options.onTargetChange();
  }

  private scheduleAutoScroll(): void {
    this.frameId = requestAnimationFrame(() => {
      const { active } = this;
      if (!active) return;
      const step = active.viewport ? calculateAutoScrollStep(active.pointerY, active.viewport) : 0;
      const { sourceIndex, offsetY } = active.drag;
      const canMove =
        calculateRowDrag(active.rowHeights, sourceIndex, offsetY + step).offsetY !== offsetY;
      if (canMove) this.options.scroller.scrollBy(step);
      this.publishDrag(active);
      this.scheduleAutoScroll();
    });
  }
}
