import sharp from 'sharp';

/** Small enough that JPEG noise and smoothing vanish, and large enough to tell two crops apart. */
const SIDE = 32;

export async function thumbnailOf(image: Buffer | string, box?): Promise<Buffer> {
  const whole = sharp(image);
  const part = box
    ? whole.extract({
        left: Math.ceil(box.x),
        top: Math.ceil(box.y),
        width: Math.floor(box.width) - 1,
        height: Math.floor(box.height) - 1,
      })
    : whole;
  return part.resize(SIDE, SIDE, { fit: 'fill' }).removeAlpha().raw().toBuffer();
}

/** The mean difference of two thumbnails, from 0 to 255. */
export const differenceOf = (one: Buffer, other: Buffer): number =>
  one.reduce((sum, value, index) => sum + Math.abs(value - other[index]), 0) / one.length;

/** The same part of each box: clear of rounded corners, a caption and a cover's fade. */
export const heartOf = ({ x, y, width, height }) => ({
  x: x + width * 0.2,
  y: y + height * 0.15,
  width: width * 0.6,
  height: height * 0.45,
});
