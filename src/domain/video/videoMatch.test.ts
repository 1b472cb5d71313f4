import { buildSession } from "../../../dev/builders";
import { chooseSession } from "./videoMatch";

const video = { videoLabel: "a.mp4", videoDurationMs: 60_000 };
const session = buildSession({ id: "first", mode: "video", ...video });

it.each([
  ["a.mp4", 60_100, "open"],
  ["a.mp4", 59_900, "open"],
  ["b.mp4", 60_000, "renamed"],
  [undefined, 60_000, "renamed"],
  ["a.mp4", 60_101, "different"],
])("reopening with %s of %d ms gives %s", (videoLabel, videoDurationMs, expectedKind) => {
  expect(chooseSession([session], "first", { videoLabel, videoDurationMs })).toEqual({
    kind: expectedKind,
    session,
  });
});

it("starts a new session when no session matches", () => {
  const sessions = [buildSession({ mode: "live" }), { ...session, videoDurationMs: 90_000 }];

  expect(chooseSession(sessions, undefined, video)).toEqual({ kind: "open" });
});

it("offers the latest session with the same label before a later renamed one", () => {
  const sessions = [
    session,
    { ...session, id: "second" },
    { ...session, id: "renamed", videoLabel: "b.mp4" },
  ];

  expect(chooseSession(sessions, undefined, video)).toMatchObject({
    kind: "same",
    session: { id: "second" },
  });
});

it("offers the video's own session when another session was requested", () => {
  const sessions = [session, { ...session, id: "requested", videoDurationMs: 90_000 }];

  expect(chooseSession(sessions, "requested", video)).toEqual({ kind: "same", session });
});
