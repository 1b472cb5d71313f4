import type { VideoPickerService, VideoPickResult } from "../src/platform/VideoPickerService";

/** Behaves as the unpatched picker in Expo Go, the worst case: every pick leaves a cached copy. */
export class FakeVideoPicker implements VideoPickerService {
  outcome: VideoPickResult["status"] | "failed" = "picked";
  fileName: string | null = "line3-vamp.mp4";
  cachedVideoUris: string[] = [];

  async pickVideo(): Promise<VideoPickResult> {
    if (this.outcome === "failed") throw new Error("Failed to read picked video");
    if (this.outcome !== "picked") return { status: this.outcome };
    const uri = `file:///cache/ImagePicker/${this.cachedVideoUris.length}.mp4`;
    this.cachedVideoUris.push(uri);
    return { status: "picked", video: { uri, fileName: this.fileName, isPortrait: false } };
  }

  async deleteCachedVideos(): Promise<void> {
    this.cachedVideoUris = [];
  }
}
