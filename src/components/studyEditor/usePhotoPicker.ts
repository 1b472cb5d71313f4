import { useState } from "react";
import { Keyboard } from "react-native";

import type { PhotoSource } from "../../platform/PhotoService";
import { useServices } from "../common/useServices";

type PhotoError = "cameraDenied" | "galleryDenied" | "pickFailed";

export interface PhotoPicker {
  /** The source whose picker is open or whose photo is being downscaled. */
  activeSource: PhotoSource | null;
  error: PhotoError | null;
  pickPhoto(source: PhotoSource): Promise<void>;
  removePhoto(): void;
}

interface PhotoPickerOptions {
  onOpen(): void;
  /** `photoUri` is empty when the photo is removed. */
  onChange(photoUri: string): void;
}

export function usePhotoPicker({ onOpen, onChange }: PhotoPickerOptions): PhotoPicker {
  const { photos } = useServices();
  const [activeSource, setActiveSource] = useState<PhotoSource | null>(null);
  const [error, setError] = useState<PhotoError | null>(null);

  async function pickPhoto(source: PhotoSource): Promise<void> {
    Keyboard.dismiss();
    setError(null);
    setActiveSource(source);
    onOpen();
    try {
      const result = await photos.pickPhoto(source);
      if (result.status === "picked") onChange(result.photoUri);
      if (result.status === "permissionDenied") setError(`${source}Denied`);
    } catch {
      setError("pickFailed");
    } finally {
      setActiveSource(null);
    }
  }

  return { activeSource, error, pickPhoto, removePhoto: () => onChange("") };
}
