import { createVideoPlayer, VideoView } from "expo-video";

import type { VideoPlaybackService, VideoPlayer } from "../VideoPlaybackService";

const TIME_UPDATE_INTERVAL_SECONDS = 1 / 30;
/** Android truncates `seconds * 1000`, which would turn 1.001 s into 1,000 ms. */
const SEEK_BIAS_MS = 0.1;
const SURFACE_STYLE = { position: "absolute", width: "100%", height: "100%" } as const;

function convertSecondsToMs(seconds: number): number {
  return Number.isFinite(seconds) ? Math.round(seconds * 1000) : 0;
}

function createPlayer(): VideoPlayer {
  const player = createVideoPlayer(null);
  player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SECONDS;

  return {
    surface: (
      <VideoView
        player={player}
        style={SURFACE_STYLE}
        contentFit="contain"
        surfaceType="textureView"
        nativeControls={false}
        allowsVideoFrameAnalysis={false}
        playsInline
      />
    ),
    loadVideo: (uri) => player.replaceAsync(uri),
    getMetadata() {
      const [track] = player.availableVideoTracks;
      return {
        durationMs: convertSecondsToMs(player.duration),
        frameRate: track?.frameRate || null,
        isSupported: track?.isSupported ?? true,
      };
    },
    getPositionMs: () => convertSecondsToMs(player.currentTime),
    seekTo(positionMs) {
      player.currentTime = (positionMs + SEEK_BIAS_MS) / 1000;
    },
    play: () => player.play(),
    pause: () => player.pause(),
    setPlaybackRate(playbackRate) {
      player.playbackRate = playbackRate;
    },
    setScrubbing(isScrubbing) {
      player.scrubbingModeOptions = { scrubbingModeEnabled: isScrubbing };
    },
    setMuted(isMuted) {
      player.muted = isMuted;
    },
    addListener(listener) {
      player.addListener("statusChange", ({ status }) =>
        listener({ type: "statusChange", status }),
      );
      player.addListener("sourceLoad", () => listener({ type: "sourceLoad" }));
      player.addListener("playingChange", ({ isPlaying }) =>
        listener({ type: "playingChange", isPlaying }),
      );
      player.addListener("timeUpdate", ({ currentTime }) =>
        listener({ type: "timeUpdate", positionMs: convertSecondsToMs(currentTime) }),
      );
      player.addListener("playToEnd", () => listener({ type: "playToEnd" }));
    },
    release() {
      player.timeUpdateEventInterval = 0;
      player.release();
    },
  };
}

export function createNativeVideoPlayback(): VideoPlaybackService {
  return { createPlayer };
}
