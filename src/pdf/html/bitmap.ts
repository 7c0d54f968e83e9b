export type Rgb = readonly number[];

const FILE_HEADER_BYTES = 14;
const INFO_HEADER_BYTES = 40;
const PIXEL_OFFSET = FILE_HEADER_BYTES + INFO_HEADER_BYTES;

/** Encodes a square 24-bit BMP in base64. `size` must be a multiple of 4, so that rows need no padding. */
export function encodeBitmap(size: number, getPixel: (column: number, row: number) => Rgb): string {
  const bytes = new Uint8Array(PIXEL_OFFSET + size * size * 3);
  const header = new DataView(bytes.buffer);
  header.setUint16(0, 0x4d42, true); // "BM"
  header.setUint32(2, bytes.length, true);
  header.setUint32(10, PIXEL_OFFSET, true);
  header.setUint32(14, INFO_HEADER_BYTES, true);
  header.setInt32(18, size, true);
  header.setInt32(22, -size, true); // A negative height orders the rows from the top.
  header.setUint16(26, 1, true); // Color planes
  header.setUint16(28, 24, true); // Bits per pixel

  for (let index = 0; index < size * size; index++) {
    const [red, green, blue] = getPixel(index % size, Math.floor(index / size));
    bytes.set([blue, green, red], PIXEL_OFFSET + index * 3);
  }
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""));
}
