export interface PixelSize {
  width: number;
  height: number;
}

/** Enough for a photo lying either way to fill the cover of a story card. */
const LONGEST_KEPT_SIDE = 1920;

/** The size at which a picked photo is kept. It is never enlarged. */
export function scaledToKeep({ width, height }: PixelSize): PixelSize {
  const scale = Math.min(1, LONGEST_KEPT_SIDE / Math.max(width, height));
  const side = (length: number) => Math.max(1, Math.round(length * scale));
  return { width: side(width), height: side(height) };
}
