import type { PixelSize } from '@walkday/core';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** A card is drawn one pixel of its export to one of the screen, so the capture is never stretched. */
export const pointsPerCardPixel = (): number => 1 / PixelRatio.get();

/** A phone's fonts are in the app. */
export const fontsReady = (): Promise<void> => Promise.resolve();

/** Returns a temporary JPEG of exactly this size. It is drawn afresh, so it has no photo's EXIF. */
export function captureCard(card: View, { width, height }: PixelSize): Promise<string> {
  // iOS takes the size in points and multiplies it by the screen's density. Android takes pixels.
  const unit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  return captureRef(card, {
    format: 'jpg',
    quality: 0.9,
    result: 'tmpfile',
    width: width / unit,
    height: height / unit,
  });
}
