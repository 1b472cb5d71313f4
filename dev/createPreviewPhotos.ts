import { launchImageLibraryAsync } from "expo-image-picker";

import { saveDownscaledJpeg } from "../src/platform/native/saveDownscaledJpeg";
import type { PhotoService } from "../src/platform/PhotoService";
import { FakePhotos } from "./FakePhotos";

/** Smaller than on a phone, because localStorage holds about 5 MB. */
const MAX_EDGE_PX = 640;

class PreviewPhotos extends FakePhotos {
  constructor() {
    super();
    for (const [key, value] of Object.entries<string>(localStorage)) {
      if (key.startsWith("photos/")) this.files.set(key, value);
    }
  }

  override async copyPhoto(photoUri: string): Promise<string> {
    const copyUri = await super.copyPhoto(photoUri);
    localStorage.setItem(copyUri, this.files.get(copyUri) ?? "");
    return copyUri;
  }

  override async deletePhoto(photoUri: string): Promise<void> {
    localStorage.removeItem(photoUri);
    await super.deletePhoto(photoUri);
  }

  protected override async readPickedBase64(): Promise<string | null> {
    const asset = (await launchImageLibraryAsync({ mediaTypes: ["images"] })).assets?.[0];
    if (!asset) return null;
    const jpeg = await saveDownscaledJpeg(asset.uri, { maxEdgePx: MAX_EDGE_PX, base64: true });
    return jpeg.base64 ?? null;
  }
}

/** Picks through the browser's file chooser, and keeps saved photos in localStorage. */
export function createPreviewPhotos(): PhotoService {
  return new PreviewPhotos();
}
