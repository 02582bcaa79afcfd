import { decode, isBlurhashValid } from 'blurhash';

/** A multiple of four, so that rows need no padding. The image view smooths it as it enlarges it. */
const SIDE = 12;
const HEADER_BYTES = 54;

const littleEndian = (value: number, bytes: number) =>
  Array.from({ length: bytes }, (_, index) => (value >> (8 * index)) & 0xff);

/** A blurhash as a BMP, the one format that every image view reads and that needs no encoder. */
export function blurhashUri(blurhash: string): string | null {
  if (!isBlurhashValid(blurhash).result) {
    return null;
  }
  const pixels = decode(blurhash, SIDE, SIDE);
  const bytes = [
    ...littleEndian(0x4d42, 2),
    ...[HEADER_BYTES + SIDE * SIDE * 3, 0, HEADER_BYTES, 40, SIDE, SIDE].flatMap(field =>
      littleEndian(field, 4),
    ),
    ...littleEndian(1, 2),
    ...littleEndian(24, 2),
    ...new Array<number>(24).fill(0),
  ];
  // Rows run from the bottom up, and colours from blue to red.
  for (let row = SIDE - 1; row >= 0; row--) {
    for (let pixel = row * SIDE; pixel < (row + 1) * SIDE; pixel++) {
      bytes.push(...pixels.slice(pixel * 4, pixel * 4 + 3).reverse());
    }
  }
  return `data:image/bmp;base64,${btoa(String.fromCharCode(...bytes))}`;
}
