import type {
  Operation,
  Reading,
  Session,
  Study,
  WorkElement,
} from "../src/domain/study/studySchemas";
import type { ElementTree, OperationTree, StudyTree } from "../src/domain/study/studyTree";

/** The date of every built record, and the initial date of `FakeClock`. */
export const SAMPLE_DATE = "2027-01-10T08:15:00.000Z";

export interface ElementSpec extends Partial<WorkElement> {
  /** One reading per entry: a duration in milliseconds, or the fields to override. */
  readings?: (number | Partial<Reading>)[];
}

export interface OperationSpec extends Partial<Operation> {
  elements?: ElementSpec[];
  /** Defaults to one finished live session when there are readings. Readings go to the first. */
  sessions?: Partial<Session>[];
}

export interface StudySpec extends Partial<Study> {
  operations?: OperationSpec[];
}

export function buildReading(overrides: Partial<Reading> = {}): Reading {
  return {
    id: "reading",
    sessionId: "session",
    elementId: "element",
    cycle: 1,
    durationMs: 10_000,
    flagged: false,
    createdAt: SAMPLE_DATE,
    ...overrides,
  };
}

export function buildElement(overrides: Partial<WorkElement> = {}): WorkElement {
  return {
    id: "element",
    operationId: "operation",
    name: "Element",
    order: 0,
    frequencyN: 1,
    excluded: false,
    ...overrides,
  };
}

export function buildSession(overrides: Partial<Session> = {}): Session {
  return {
    id: "session",
    operationId: "operation",
    mode: "live",
    startedAt: SAMPLE_DATE,
    state: "finished",
    ...overrides,
  };
}

function buildStudy(overrides: Partial<Study> = {}): Study {
  return {
    id: "study",
    title: "Upper stitching",
    unit: "pairs",
    defaultRating: 100,
    defaultAllowance: 15,
    createdAt: SAMPLE_DATE,
    updatedAt: SAMPLE_DATE,
    ...overrides,
  };
}

function buildElementTree(
  { readings = [], ...overrides }: ElementSpec,
  sessionId: string,
): ElementTree {
  const element = buildElement(overrides);
  return {
    element,
    readings: readings.map((reading, index) =>
      buildReading({
        id: `${element.id}-reading-${index + 1}`,
        sessionId,
        elementId: element.id,
        cycle: index + 1,
        ...(typeof reading === "number" ? { durationMs: reading } : reading),
      }),
    ),
  };
}

function buildOperationTree(
  { elements = [], sessions, ...overrides }: OperationSpec,
  study: Study,
  order: number,
): OperationTree {
  const operation = {
    id: `${study.id}-operation-${order + 1}`,
    studyId: study.id,
    name: `Operation ${order + 1}`,
    order,
    ...overrides,
  };
  const operationId = operation.id;
  const hasReadings = elements.some(({ readings }) => readings?.length);
  const builtSessions = (sessions ?? (hasReadings ? [{}] : [])).map((session, index) =>
    buildSession({ id: `${operationId}-session-${index + 1}`, operationId, ...session }),
  );
  const elementTrees = elements.map((element, index) =>
    buildElementTree(
      {
        id: `${operationId}-element-${index + 1}`,
        operationId,
        name: `Element ${index + 1}`,
        order: index,
        ...element,
      },
      builtSessions[0]?.id ?? "",
    ),
  );
  return { operation, elementTrees, sessions: builtSessions };
}

/** Default ids follow the path: "study", "study-operation-1", "study-operation-1-element-2". */
export function buildStudyTree({ operations = [], ...overrides }: StudySpec = {}): StudyTree {
  const study = buildStudy(overrides);
  return {
    study,
    operationTrees: operations.map((operation, index) =>
      buildOperationTree(operation, study, index),
    ),
  };
}
