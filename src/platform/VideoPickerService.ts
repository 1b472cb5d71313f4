export interface PickedVideo {
  /** Valid only while the app runs, because Android's grant does not persist. Never store it. */
  uri: string;
  fileName: string | null;
  isPortrait: boolean;
}

export type VideoPickResult =
  | { status: "picked"; video: PickedVideo }
  | { status: "canceled" }
  | { status: "permissionDenied" };

export interface VideoPickerService {
  /** Opens the gallery, restricted to videos. */
  pickVideo(): Promise<VideoPickResult>;
  /** Deletes the video copies that an unpatched picker leaves in the cache. Photos are kept. */
  deleteCachedVideos(): Promise<void>;
}
