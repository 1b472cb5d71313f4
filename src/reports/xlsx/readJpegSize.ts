interface ImageSize {
  width: number;
  height: number;
}

/** The start-of-frame markers of baseline, extended and progressive JPEG. */
const START_OF_FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];
const FRAME_HEADER_BYTE_COUNT = 9;

/** Returns the size in pixels, or null when `bytes` holds no JPEG frame header. */
export function readJpegSize(bytes: Uint8Array): ImageSize | null {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  // Each segment after the start-of-image marker is a marker and a length that counts itself.
  let offset = 2;
  while (offset + FRAME_HEADER_BYTE_COUNT <= bytes.length) {
    if (START_OF_FRAME_MARKERS.includes(view.getUint16(offset))) {
      return { height: view.getUint16(offset + 5), width: view.getUint16(offset + 7) };
    }
    offset += 2 + view.getUint16(offset + 2);
  }
  return null;
}
