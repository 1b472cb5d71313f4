import type { Reading } from "./studySchemas";
import type { ElementTree, OperationTree, StudyTree } from "./studyTree";
import { type ElementLocation, findElementLocation, findOperationTree } from "./studyTreeQueries";

export function requireOperationTree(studyTree: StudyTree, operationId: string): OperationTree {
  const operationTree = findOperationTree(studyTree, operationId);
  if (operationTree) return operationTree;
  throw new RangeError(`operationId ${operationId} is not in study ${studyTree.study.id}`);
}

export function requireElementLocation(studyTree: StudyTree, elementId: string): ElementLocation {
  const location = findElementLocation(studyTree, elementId);
  if (location) return location;
  throw new RangeError(`elementId ${elementId} is not in study ${studyTree.study.id}`);
}

export function replaceOperationTree(studyTree: StudyTree, replacement: OperationTree): StudyTree {
  return {
    ...studyTree,
    operationTrees: studyTree.operationTrees.map((operationTree) =>
      operationTree.operation.id === replacement.operation.id ? replacement : operationTree,
    ),
  };
}

export function updateElementTree(
  studyTree: StudyTree,
  elementId: string,
  getReplacement: (elementTree: ElementTree) => ElementTree,
): StudyTree {
  const { operationTree, elementTree, elementIndex } = requireElementLocation(studyTree, elementId);
  const elementTrees = [...operationTree.elementTrees];
  elementTrees[elementIndex] = getReplacement(elementTree);
  return replaceOperationTree(studyTree, { ...operationTree, elementTrees });
}

/**
 * Removes `previousReadings`, which are in the tree, and adds `nextReadings`. A reading that is in
 * both lists under the same element keeps its index.
 */
export function replaceReadings(
  studyTree: StudyTree,
  previousReadings: readonly Reading[],
  nextReadings: readonly Reading[],
): StudyTree {
  const previousIds = new Set(previousReadings.map(({ id }) => id));
  const elementIds = new Set(
    [...previousReadings, ...nextReadings].map(({ elementId }) => elementId),
  );

  function getUpdatedElementTree({ element, readings }: ElementTree): ElementTree {
    const pendingReadingsById = new Map(
      nextReadings
        .filter(({ elementId }) => elementId === element.id)
        .map((reading) => [reading.id, reading]),
    );
    // A tap only appends, so it skips the scan of the element's readings.
    const keptReadings =
      previousIds.size === 0
        ? readings
        : readings.flatMap((reading) => {
            if (!previousIds.has(reading.id)) return reading;
            const replacement = pendingReadingsById.get(reading.id);
            pendingReadingsById.delete(reading.id);
            return replacement ?? [];
          });
    return { element, readings: keptReadings.concat([...pendingReadingsById.values()]) };
  }

  return [...elementIds].reduce(
    (tree, elementId) => updateElementTree(tree, elementId, getUpdatedElementTree),
    studyTree,
  );
}
