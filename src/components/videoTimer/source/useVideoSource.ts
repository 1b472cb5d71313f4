import { useEffect, useRef, useState } from "react";

import type { PlaybackFailure } from "../../../domain/video/playbackFailure";
import type { PickedVideo } from "../../../platform/VideoPickerService";
import { useServices } from "../../common/useServices";
import { PlaybackController } from "../playback/PlaybackController";

export type VideoProblem = PlaybackFailure | "permissionDenied";

export interface OpenVideo extends PickedVideo {
  pickId: string;
  playback: PlaybackController;
}

interface VideoSource {
  video: OpenVideo | null;
  problem: VideoProblem | null;
  pickVideo: () => Promise<void>;
}

/** Owns the picked video's player, and leaves no copy of the video behind. */
export function useVideoSource(): VideoSource {
  const { videoPicker, videoPlayback, clock, idGenerator } = useServices();
  const [video, setVideo] = useState<OpenVideo | null>(null);
  const [problem, setProblem] = useState<VideoProblem | null>(null);
  const isPickingRef = useRef(false);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      videoPicker.deleteCachedVideos();
    };
  }, [videoPicker]);

  useEffect(() => () => video?.playback.release(), [video]);

  function openVideo(pickedVideo: PickedVideo): void {
    const playback = new PlaybackController(videoPlayback.createPlayer(), clock);
    playback.store.subscribe(({ failure }) => failure && setProblem(failure));
    playback.loadVideo(pickedVideo.uri);
    setProblem(null);
    setVideo({ ...pickedVideo, playback, pickId: idGenerator.generateId() });
  }

  async function pickVideo(): Promise<void> {
    if (isPickingRef.current) return;
    isPickingRef.current = true;
    const result = await videoPicker.pickVideo().catch(() => null);
    isPickingRef.current = false;

    // An unpatched picker can still be copying after the user has left the screen.
    if (!isMountedRef.current) await videoPicker.deleteCachedVideos();
    else if (result === null) setProblem("unreadable");
    else if (result.status === "permissionDenied") setProblem("permissionDenied");
    else if (result.status === "picked") openVideo(result.video);
  }

  return { video, problem, pickVideo };
}
