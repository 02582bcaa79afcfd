import type { CardLayout, PixelSize } from '@walkday/core';
import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { pointsPerCardPixel } from '../../../device/cardCapture';
import { colors, shadows } from '../../../theme';
import { RecapCard } from './RecapCard';
import type { CardPhotos } from './useCardPhotos';

interface CardPreviewProps {
  label: string;
  layout: CardLayout;
  photos: CardPhotos;
  /** The most room that it may take, in points. */
  room: PixelSize;
  cardView: Ref<View>;
}

/** The card at its export size, shrunk to fit from outside, so what is seen is what is captured. */
export function CardPreview({ label, layout, photos, room, cardView }: CardPreviewProps) {
  const scale = pointsPerCardPixel();
  const fit = Math.min(room.width / layout.width, room.height / layout.height);
  const shrunk = {
    width: layout.width * scale,
    height: layout.height * scale,
    left: (layout.width * (fit - scale)) / 2,
    top: (layout.height * (fit - scale)) / 2,
    transform: [{ scale: fit / scale }],
  };
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.print, { width: layout.width * fit, height: layout.height * fit }]}>
      <View style={styles.window}>
        <View style={[styles.shrunk, shrunk]}>
          <RecapCard ref={cardView} layout={layout} photos={photos} scale={scale} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  print: { alignSelf: 'center', backgroundColor: colors.card, ...shadows.floating },
  window: { flex: 1, overflow: 'hidden', pointerEvents: 'none' },
  shrunk: { position: 'absolute' },
});
