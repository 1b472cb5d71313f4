import { buildStudyTree, SAMPLE_DATE } from "../../../dev/builders";
import { findElementLocation } from "../study/studyTreeQueries";
import { buildManualEntry } from "./buildManualEntry";

function buildEntryAfter(session) {
  const studyTree = buildStudyTree({
    operations: [
      {
        sessions: [{ id: "existing", ...session }],
        elements: [{ id: "element", readings: [{ cycle: 1 }, { cycle: 3 }] }],
      },
    ],
  });
  const ids = ["first-id", "second-id"];
  return buildManualEntry(
    findElementLocation(studyTree, "element"),
    4_200,
    new Date(SAMPLE_DATE),
    () => ids.shift(),
  );
}

it("starts a finished manual session beside a timed one", () => {
  expect(buildEntryAfter({ mode: "live" })).toMatchObject({
    session: { id: "first-id", mode: "manual", state: "finished" },
    reading: { id: "second-id", sessionId: "first-id", cycle: 1, durationMs: 4_200 },
  });
});

it("continues the manual session of the same day after its last cycle", () => {
  expect(buildEntryAfter({ mode: "manual" }).reading).toMatchObject({
    sessionId: "existing",
    cycle: 4,
  });
});

it("does not continue the manual session of another day", () => {
  const entry = buildEntryAfter({ mode: "manual", startedAt: "2027-01-08T08:15:00.000Z" });

  expect(entry.session.id).toBe("first-id");
});
