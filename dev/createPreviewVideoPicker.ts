import { createNativeVideoPicker } from "../src/platform/native/createNativeVideoPicker";
import type { VideoPickerService } from "../src/platform/VideoPickerService";

/** expo-image-picker opens the browser's file chooser and makes no copy, so there is no cache. */
export function createPreviewVideoPicker(): VideoPickerService {
  return { ...createNativeVideoPicker(), deleteCachedVideos: () => Promise.resolve() };
}
