import type { VideoPlaybackService, VideoPlayer } from "../src/platform/VideoPlaybackService";
import { type FakeVideoFile, FakeVideoPlayer } from "./FakeVideoPlayer";

export class FakeVideoPlayback implements VideoPlaybackService {
  /** The file that the next player loads, whatever its URI. */
  videoFile: FakeVideoFile = { durationMs: 392_000, frameRate: 30, isSupported: true };
  readonly players: FakeVideoPlayer[] = [];

  createPlayer(): VideoPlayer {
    const player = new FakeVideoPlayer(this.videoFile);
    this.players.push(player);
    return player;
  }

  getLatestPlayer(): FakeVideoPlayer {
    const player = this.players.at(-1);
    if (!player) throw new Error("createPlayer has not been called");
    return player;
  }
}
