export function moveItem<Item>(
  items: readonly Item[],
  sourceIndex: number,
  targetIndex: number,
): Item[] {
  if (!Number.isInteger(targetIndex) || targetIndex < 0 || targetIndex >= items.length) {
    throw new RangeError(
      `targetIndex must be an integer from 0 to ${items.length - 1}, received ${targetIndex}`,
    );
  }
  const movedItems = [...items];
  movedItems.splice(targetIndex, 0, ...movedItems.splice(sourceIndex, 1));
  return movedItems;
}
