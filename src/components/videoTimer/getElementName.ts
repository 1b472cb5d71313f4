import { type ElementSequence, getElementIndex } from "../../domain/timing/elementSequence";

export function getElementName(sequence: ElementSequence, elementId: string): string {
  return sequence.elements[getElementIndex(sequence, elementId)]?.name ?? "";
}
