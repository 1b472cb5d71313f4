import { Directory, Paths } from "expo-file-system";
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from "expo-image-picker";
import { Platform } from "react-native";

import type { VideoPickerService, VideoPickResult } from "../VideoPickerService";

const PICKER_CACHE_DIRECTORY_NAME = "ImagePicker";
const VIDEO_EXTENSION_PATTERN = /\.(3g2|3gp|avi|m4v|mkv|mov|mp4|mpe?g|qt|webm)$/i;

async function pickVideo(): Promise<VideoPickResult> {
  // A ph:// URI is readable only with library permission. Android's picker needs none.
  if (Platform.OS === "ios" && !(await requestMediaLibraryPermissionsAsync()).granted) {
    return { status: "permissionDenied" };
  }
  const asset = (await launchImageLibraryAsync({ mediaTypes: ["videos"] })).assets?.[0];
  if (!asset) return { status: "canceled" };
  const { uri, fileName = null, width, height } = asset;
  return { status: "picked", video: { uri, fileName, isPortrait: height > width } };
}

async function deleteCachedVideos(): Promise<void> {
  const cacheDirectory = new Directory(Paths.cache, PICKER_CACHE_DIRECTORY_NAME);
  if (!cacheDirectory.exists) return;
  // The directory can also hold a camera photo that the study editor has yet to recover.
  for (const entry of cacheDirectory.list()) {
    if (VIDEO_EXTENSION_PATTERN.test(entry.name)) entry.delete();
  }
}

export function createNativeVideoPicker(): VideoPickerService {
  return { pickVideo, deleteCachedVideos };
}
