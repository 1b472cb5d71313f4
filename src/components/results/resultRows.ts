import type {
  ElementResult,
  OperationResult,
  StudyResult,
} from "../../domain/standardTime/resultTypes";

export interface OperationRow {
  type: "bar" | "operationHeader" | "operationTotals";
  key: string;
  operationResult: OperationResult;
  isBottleneck: boolean;
}

export interface ElementRow {
  type: "element";
  key: string;
  operationResult: OperationResult;
  elementResult: ElementResult;
  elementIndex: number;
}

/** The cards are split into rows, so that the list renders only the visible ones. */
export type ResultRow =
  { type: "barsHeader" | "barsFooter"; key: string } | OperationRow | ElementRow;

export function buildResultRows({ operationResults, bottlenecks }: StudyResult): ResultRow[] {
  function buildOperationRow(
    type: OperationRow["type"],
    operationResult: OperationResult,
  ): OperationRow {
    const key = `${type}:${operationResult.operation.id}`;
    return { type, key, operationResult, isBottleneck: bottlenecks.includes(operationResult) };
  }

  const tableRows = operationResults.flatMap((operationResult): ResultRow[] => [
    buildOperationRow("operationHeader", operationResult),
    ...operationResult.elementResults.map(
      (elementResult, elementIndex): ElementRow => ({
        type: "element",
        key: `element:${elementResult.element.id}`,
        operationResult,
        elementResult,
        elementIndex,
      }),
    ),
    buildOperationRow("operationTotals", operationResult),
  ]);
  if (operationResults.length < 2) return tableRows;

  return [
    { type: "barsHeader", key: "barsHeader" },
    ...operationResults.map((operationResult) => buildOperationRow("bar", operationResult)),
    { type: "barsFooter", key: "barsFooter" },
    ...tableRows,
  ];
}

/** Returns the index of the row that starts the operation's table, or -1. */
export function findOperationRowIndex(rows: readonly ResultRow[], operationId: string): number {
  return rows.findIndex(
    (row) => row.type === "operationHeader" && row.operationResult.operation.id === operationId,
  );
}
