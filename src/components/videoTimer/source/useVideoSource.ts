import { useEffect, useRef, useState } from "react";

import type { PlaybackFailure } from "../../../domain/video/playbackFailure";
import type { PickedVideo } from "../../../platform/VideoPickerService";
import { useServices } from "../../common/useServices";
import { PlaybackController } from "../playback/PlaybackController";

export type VideoSourceError = PlaybackFailure | "permissionDenied";

export interface OpenVideo extends PickedVideo {
  pickId: string;
  playback: PlaybackController;
}

interface VideoSource {
  video: OpenVideo | null;
  sourceError: VideoSourceError | null;
  pickVideo: () => Promise<void>;
}

/** Owns the picked video's player, and deletes any cached copy of the video on unmount. */
export function useVideoSource(): VideoSource {
  const { videoPicker, videoPlayback, clock, idGenerator } = useServices();
  const [video, setVideo] = useState<OpenVideo | null>(null);
  const [sourceError, setSourceError] = useState<VideoSourceError | null>(null);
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
    playback.store.subscribe(({ failure }) => failure && setSourceError(failure));
    playback.loadVideo(pickedVideo.uri);
    setSourceError(null);
    setVideo({ ...pickedVideo, playback, pickId: idGenerator.generateId() });
  }

  async function pickVideo(): Promise<void> {
    if (isPickingRef.current) return;
    isPickingRef.current = true;
    const result = await videoPicker.pickVideo().catch(() => null);
    isPickingRef.current = false;

    // An unpatched picker can still be copying after the user has left the screen.
    if (!isMountedRef.current) await videoPicker.deleteCachedVideos();
    else if (result === null) setSourceError("unreadable");
    else if (result.status === "permissionDenied") setSourceError("permissionDenied");
    else if (result.status === "picked") openVideo(result.video);
  }

  return { video, sourceError, pickVideo };
}
