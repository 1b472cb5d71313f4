import type { PhotoPickResult, PhotoService, PhotoSource } from "../src/platform/PhotoService";
import sampleJpegs from "./samplePhotos/jpegs.json";

const DRAFT_PREFIX = "draft/";

export class FakePhotos implements PhotoService {
  /** Base64 JPEG content by `photoUri`. */
  readonly files = new Map<string, string>(Object.entries(sampleJpegs));
  pickOutcome: PhotoPickResult["status"] | "failed" = "picked";
  /** True simulates a photo that was taken while Android had killed the app. */
  hasPendingPhoto = false;
  /** True makes `copyPhoto` reject. */
  isDiskFull = false;
  private draftJson: string | null = null;

  async pickPhoto(source: PhotoSource): Promise<PhotoPickResult> {
    if (this.pickOutcome === "failed") throw new Error(`source "${source}" is unavailable`);
    if (this.pickOutcome !== "picked") return { status: this.pickOutcome };
    const base64 = await this.readPickedBase64(source);
    if (base64 === null) return { status: "canceled" };
    return { status: "picked", photoUri: this.addFile(DRAFT_PREFIX, base64) };
  }

  async importPendingPhoto(): Promise<string | null> {
    if (!this.hasPendingPhoto) return null;
    this.hasPendingPhoto = false;
    return this.addFile(DRAFT_PREFIX, sampleJpegs["photos/sample-shoe.jpg"]);
  }

  async copyPhoto(photoUri: string): Promise<string> {
    const base64 = this.files.get(photoUri);
    if (base64 === undefined) throw new Error(`photoUri "${photoUri}" does not exist`);
    if (this.isDiskFull) throw new Error(`No disk space to copy photoUri "${photoUri}"`);
    return this.addFile("photos/", base64);
  }

  async deletePhoto(photoUri: string): Promise<void> {
    this.files.delete(photoUri);
  }

  async readPhotoBase64(photoUri: string): Promise<string | null> {
    return this.files.get(photoUri) ?? null;
  }

  resolvePhotoUri(photoUri: string): string {
    return `data:image/jpeg;base64,${this.files.get(photoUri) ?? ""}`;
  }

  writeDraft(draftJson: string): void {
    this.draftJson = draftJson;
  }

  readDraft(): string | null {
    return this.draftJson;
  }

  deleteDraft(): void {
    this.draftJson = null;
    for (const photoUri of this.files.keys()) {
      if (photoUri.startsWith(DRAFT_PREFIX)) this.files.delete(photoUri);
    }
  }

  /** Lists the files that the app created and has not deleted. */
  listCreatedPhotoUris(): string[] {
    return [...this.files.keys()].filter((photoUri) => !(photoUri in sampleJpegs));
  }

  protected async readPickedBase64(source: PhotoSource): Promise<string | null> {
    return sampleJpegs[source === "camera" ? "photos/sample-shoe.jpg" : "photos/sample-shirt.jpg"];
  }

  private addFile(prefix: string, base64: string): string {
    const photoUri = `${prefix}${Math.random().toString(36).slice(2)}.jpg`;
    this.files.set(photoUri, base64);
    return photoUri;
  }
}
