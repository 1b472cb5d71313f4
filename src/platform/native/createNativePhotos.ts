import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import {
  getPendingResultAsync,
  type ImagePickerOptions,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";

import type { PhotoService } from "../PhotoService";
import { saveDownscaledJpeg } from "./saveDownscaledJpeg";

const PHOTO_DIRECTORY = "photos";
const DRAFT_DIRECTORY = "draft";
const DRAFT_PATH = `${DRAFT_DIRECTORY}/study.json`;
const MAX_EDGE_PX = 1_600;
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ["images"], quality: 1 };

function getDocumentFile(relativePath: string): File {
  return new File(Paths.document, relativePath);
}

function createDirectory(directoryName: string): void {
  new Directory(Paths.document, directoryName).create({ idempotent: true });
}

function createPhotoUri(directoryName: string): string {
  createDirectory(directoryName);
  return `${directoryName}/${randomUUID()}.jpg`;
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

async function importDraftPhoto(pickedUri: string): Promise<string> {
  try {
    const jpeg = await saveDownscaledJpeg(pickedUri, { maxEdgePx: MAX_EDGE_PX });
    const photoUri = createPhotoUri(DRAFT_DIRECTORY);
    await new File(jpeg.uri).move(getDocumentFile(photoUri));
    return photoUri;
  } finally {
    // Only the picker's copy in the cache is the app's to delete, never a file of the gallery.
    if (pickedUri.startsWith(Paths.cache.uri)) deleteIfPresent(new File(pickedUri));
  }
}

export function createNativePhotos(): PhotoService {
  return {
    async pickPhoto(source) {
      // The system photo pickers run outside the app and need no permission.
      if (source === "camera" && !(await requestCameraPermissionsAsync()).granted) {
        return { status: "permissionDenied" };
      }
      const launchPicker = source === "camera" ? launchCameraAsync : launchImageLibraryAsync;
      const asset = (await launchPicker(PICKER_OPTIONS)).assets?.[0];
      if (!asset) return { status: "canceled" };
      return { status: "picked", photoUri: await importDraftPhoto(asset.uri) };
    },

    async importPendingPhoto() {
      const result = await getPendingResultAsync();
      const asset = result && "assets" in result ? result.assets?.[0] : undefined;
      return asset?.type === "image" ? importDraftPhoto(asset.uri) : null;
    },

    async copyPhoto(photoUri) {
      const copyUri = createPhotoUri(PHOTO_DIRECTORY);
      await getDocumentFile(photoUri).copy(getDocumentFile(copyUri));
      return copyUri;
    },

    async deletePhoto(photoUri) {
      deleteIfPresent(getDocumentFile(photoUri));
    },

    async readPhotoBase64(photoUri) {
      const file = getDocumentFile(photoUri);
      return file.exists ? file.base64() : null;
    },

    resolvePhotoUri: (photoUri) => Paths.join(Paths.document, photoUri),

    writeDraft(draftJson) {
      createDirectory(DRAFT_DIRECTORY);
      getDocumentFile(DRAFT_PATH).write(draftJson);
    },

    readDraft() {
      const file = getDocumentFile(DRAFT_PATH);
      return file.exists ? file.textSync() : null;
    },

    deleteDraft: () => deleteIfPresent(new Directory(Paths.document, DRAFT_DIRECTORY)),
  };
}
