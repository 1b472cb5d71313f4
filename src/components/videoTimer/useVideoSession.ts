import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";

import type { VideoIdentity } from "../../domain/video/videoMatch";
import type { TimerParams } from "../../navigation/routeParams";
import { type TimerSession, useTimerSession } from "../timer/useTimerSession";
import type { PlaybackController } from "./playback/PlaybackController";

/** Opens the session at its last mark. */
export function useVideoSession(
  params: TimerParams,
  identity: VideoIdentity,
  playback: PlaybackController,
): TimerSession {
  const navigation = useNavigation();
  const timer = useTimerSession({
    ...params,
    ...identity,
    mode: "video",
    getPositionMs: () => playback.readPositionMs(),
  });
  const [initialPositionMs] = useState(timer.state.interval.startMs ?? 0);

  useEffect(() => playback.pauseAt(initialPositionMs), [playback, initialPositionMs]);

  // Playback must not continue while the leave prompt is open.
  useEffect(
    () => navigation.addListener("beforeRemove", () => playback.pause()),
    [navigation, playback],
  );

  return timer;
}
