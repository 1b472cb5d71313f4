import { buildElement, buildReading, buildSession } from "../../../dev/builders";
import { groupReadingsBySession, listNumberedReadings } from "./groupReadingsBySession";

function buildElementTree(...readings) {
  return { element: buildElement(), readings: Object.freeze(readings.map(buildReading)) };
}

function listReadingIds(elementTree) {
  return listNumberedReadings(elementTree, [buildSession()]).map(({ reading }) => reading.id);
}

it("numbers readings across sessions in the order of the sessions", () => {
  const elementTree = buildElementTree(
    { id: "c", sessionId: "later" },
    { id: "b", sessionId: "earlier", cycle: 2, flagged: true },
    { id: "a", sessionId: "earlier", cycle: 1 },
  );
  const sessions = [buildSession({ id: "earlier" }), buildSession({ id: "later" })];

  expect(groupReadingsBySession(elementTree, sessions)).toMatchObject([
    {
      session: { id: "earlier" },
      numberedReadings: [
        { readingNumber: 1, reading: { id: "a" } },
        { readingNumber: 2, reading: { id: "b" } },
      ],
    },
    { session: { id: "later" }, numberedReadings: [{ readingNumber: 3, reading: { id: "c" } }] },
  ]);
});

it("omits a session without a reading of the element", () => {
  expect(groupReadingsBySession(buildElementTree(), [buildSession()])).toEqual([]);
});

it("orders video readings by position, whatever their creation order", () => {
  const elementTree = buildElementTree(
    { id: "a", videoStartMs: 9_000, createdAt: "2027-01-10T08:00:00.000Z" },
    { id: "b", videoStartMs: 2_000, createdAt: "2027-01-10T09:00:00.000Z" },
  );

  expect(listReadingIds(elementTree)).toEqual(["b", "a"]);
});

it("orders the readings of one cycle by creation time", () => {
  const elementTree = buildElementTree(
    { id: "a", createdAt: "2027-01-10T08:00:02.000Z" },
    { id: "b", createdAt: "2027-01-10T08:00:01.000Z" },
  );

  expect(listReadingIds(elementTree)).toEqual(["b", "a"]);
});
