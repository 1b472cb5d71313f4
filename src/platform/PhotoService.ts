export type PhotoSource = "camera" | "gallery";

export type PhotoPickResult =
  { status: "picked"; photoUri: string } | { status: "canceled" } | { status: "permissionDenied" };

/**
 * Study photos and the study editor's draft. Every `photoUri` is relative to the document directory.
 * A picked photo belongs to the draft until `copyPhoto` makes a permanent file of it.
 */
export interface PhotoService {
  /** Opens the camera or the gallery, and adds the result to the draft as a downscaled JPEG. */
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
  /** Adds to the draft the photo that was picked while Android had killed the app, if any. */
  importPendingPhoto(): Promise<string | null>;
  /** Returns the `photoUri` of a new permanent file. Rejects when the source file is missing. */
  copyPhoto(photoUri: string): Promise<string>;
  /** Resolves when the file is already missing. */
  deletePhoto(photoUri: string): Promise<void>;
  /** Returns the JPEG's bytes in base64, or null when the file is missing. */
  readPhotoBase64(photoUri: string): Promise<string | null>;
  /** Returns an absolute URI for `<Image>`. */
  resolvePhotoUri(photoUri: string): string;

  /** Synchronous, because the app can be suspended right after the call. */
  writeDraft(draftJson: string): void;
  readDraft(): string | null;
  /** Deletes the draft and its photos. */
  deleteDraft(): void;
}
