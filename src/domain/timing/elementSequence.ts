import { findPeriodicElementIds } from "../standardTime/findPeriodicElementIds";
import type { Reading, WorkElement } from "../study/studySchemas";

export interface ElementSequence {
  /** Every element of the operation, in order. */
  elements: readonly WorkElement[];
  indexById: ReadonlyMap<string, number>;
  periodicElementIds: ReadonlySet<string>;
  skipsPeriodicElements: boolean;
}

export interface SequenceCursor {
  elementId: string;
  cycle: number;
  /** The element that was due when a periodic or excluded element was selected instead. */
  dueElementId?: string;
}

export function createElementSequence(
  elements: readonly WorkElement[],
  skipsPeriodicElements: boolean,
): ElementSequence {
  return {
    elements,
    indexById: new Map(elements.map(({ id }, index) => [id, index])),
    periodicElementIds: findPeriodicElementIds(elements),
    skipsPeriodicElements,
  };
}

export function getElementIndex(sequence: ElementSequence, elementId: string): number {
  const index = sequence.indexById.get(elementId);
  if (index === undefined) throw new RangeError(`elementId ${elementId} is not in the sequence`);
  return index;
}

export function getElementName(sequence: ElementSequence, elementId: string): string {
  return sequence.elements[getElementIndex(sequence, elementId)]?.name ?? "";
}

function isInSequence(sequence: ElementSequence, element: WorkElement): boolean {
  return !(sequence.skipsPeriodicElements && sequence.periodicElementIds.has(element.id));
}

function isPeriodicOrExcluded(sequence: ElementSequence, elementId: string): boolean {
  const element = sequence.elements[getElementIndex(sequence, elementId)];
  return sequence.periodicElementIds.has(elementId) || element?.excluded === true;
}

/** Returns null when the operation has no elements. */
export function getFirstCursor(sequence: ElementSequence): SequenceCursor | null {
  const element = sequence.elements.find((candidate) => isInSequence(sequence, candidate));
  return element ? { elementId: element.id, cycle: 1 } : null;
}

export function advanceCursor(sequence: ElementSequence, cursor: SequenceCursor): SequenceCursor {
  if (cursor.dueElementId) return { elementId: cursor.dueElementId, cycle: cursor.cycle };

  const index = getElementIndex(sequence, cursor.elementId);
  const nextElement = sequence.elements.find(
    (element, elementIndex) => elementIndex > index && isInSequence(sequence, element),
  );
  if (nextElement) return { elementId: nextElement.id, cycle: cursor.cycle };
  return { ...(getFirstCursor(sequence) ?? cursor), cycle: cursor.cycle + 1 };
}

/** Makes `elementId` the running element within the cursor's cycle. */
export function moveCursor(
  sequence: ElementSequence,
  cursor: SequenceCursor,
  elementId: string,
): SequenceCursor {
  const dueElementId = cursor.dueElementId ?? cursor.elementId;
  return elementId !== dueElementId && isPeriodicOrExcluded(sequence, elementId)
    ? { elementId, cycle: cursor.cycle, dueElementId }
    : { elementId, cycle: cursor.cycle };
}

/**
 * Makes `elementId` the running element. A regular element at or before the last one timed
 * wraps the sequence, so that it is not timed twice in one cycle.
 */
export function selectCursorElement(
  sequence: ElementSequence,
  cursor: SequenceCursor,
  elementId: string,
  readings: readonly Reading[],
): SequenceCursor {
  const movedCursor = moveCursor(sequence, cursor, elementId);
  const lastReading = readings.at(-1);
  if (!lastReading || isPeriodicOrExcluded(sequence, elementId)) return movedCursor;

  const index = getElementIndex(sequence, elementId);
  const isWrap = readings.some(
    (reading) =>
      reading.cycle === lastReading.cycle &&
      !isPeriodicOrExcluded(sequence, reading.elementId) &&
      getElementIndex(sequence, reading.elementId) >= index,
  );
  return { elementId, cycle: lastReading.cycle + (isWrap ? 1 : 0) };
}

/** Returns the cursor that is due after `readings`, or null when the operation has no elements. */
export function getCursorAfterReadings(
  sequence: ElementSequence,
  readings: readonly Reading[],
): SequenceCursor | null {
  const firstCursor = getFirstCursor(sequence);
  if (!firstCursor) return null;
  return readings.reduce(
    (cursor, { elementId, cycle }) =>
      advanceCursor(sequence, { ...moveCursor(sequence, cursor, elementId), cycle }),
    firstCursor,
  );
}
