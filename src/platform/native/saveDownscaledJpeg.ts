import { ImageManipulator, type ImageResult, SaveFormat } from "expo-image-manipulator";

const JPEG_QUALITY = 0.8;

/** Writes a JPEG whose longer edge is at most `maxEdgePx` to the cache. The caller owns the file. */
export async function saveDownscaledJpeg(
  sourceUri: string,
  options: { maxEdgePx: number; base64?: boolean },
): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    // The rendered size has the EXIF rotation applied, which the picker's size may lack.
    let image = await context.renderAsync();
    const { width, height } = image;
    if (Math.max(width, height) > options.maxEdgePx) {
      image.release();
      context.resize(
        width >= height ? { width: options.maxEdgePx } : { height: options.maxEdgePx },
      );
      image = await context.renderAsync();
    }
    return await image
      .saveAsync({
        format: SaveFormat.JPEG,
        compress: JPEG_QUALITY,
        base64: options.base64 ?? false,
      })
      .finally(() => image.release());
  } finally {
    context.release();
  }
}
