import type { Crop } from '../../model/recap';
import type { PixelSize } from '../photoSize';
import type { Rect } from './cardTypes';

/** Where a whole photo lies, measured from its frame's corner, so as to fill it unstretched. */
export function cropOf(photo: PixelSize & { crop: Crop }, frame: PixelSize): Rect {
  const scale = Math.max(frame.width / photo.width, frame.height / photo.height);
  const [width, height] = [photo.width * scale, photo.height * scale];
  return {
    x: (frame.width - width) * photo.crop.x,
    y: (frame.height - height) * photo.crop.y,
    width,
    height,
  };
}

/** The crop after the photo is dragged this far inside its frame. */
export function shiftCrop(
  photo: PixelSize & { crop: Crop },
  frame: PixelSize,
  drag: { x: number; y: number },
): Crop {
  const whole = cropOf(photo, frame);
  const shifted = (share: number, by: number, hidden: number) =>
    hidden < 1 ? share : Math.min(1, Math.max(0, share - by / hidden));
  return {
    x: shifted(photo.crop.x, drag.x, whole.width - frame.width),
    y: shifted(photo.crop.y, drag.y, whole.height - frame.height),
  };
}
