import { findMatchingSession, matchSessionVideo } from "./videoMatch";

const session = { id: "first", mode: "video", videoLabel: "a.mp4", videoDurationMs: 60_000 };

it.each([
  ["a.mp4", 60_100, "same"],
  ["a.mp4", 59_900, "same"],
  ["b.mp4", 60_000, "renamed"],
  [undefined, 60_000, "renamed"],
  ["a.mp4", 60_101, "different"],
])("classifies %s of %d ms as %s", (videoLabel, videoDurationMs, expectedMatch) => {
  expect(matchSessionVideo(session, { videoLabel, videoDurationMs })).toBe(expectedMatch);
});

it("matches no live session", () => {
  const video = { videoLabel: undefined, videoDurationMs: 50 };

  expect(findMatchingSession([{ id: "live", mode: "live" }], video)).toBeUndefined();
});

it("prefers the latest session with the same label to a later renamed one", () => {
  const sessions = [
    session,
    { ...session, id: "second" },
    { ...session, id: "renamed", videoLabel: "b.mp4" },
  ];

  expect(findMatchingSession(sessions, session)?.id).toBe("second");
});
