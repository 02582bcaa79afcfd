import type { CardLayout, Rect } from '@walkday/core';
import { memo, useId, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect as SvgRect, Stop } from 'react-native-svg';
import { SketchDrawing } from '../../../components/RouteSketch';
import { boxAt } from './boxAt';
import { CARD_INKS } from './cardInks';
import { CardLine } from './CardLine';
import { CardTile } from './CardTile';
import { MapGround } from './MapGround';
import { photoKeyOf, type CardPhotos } from './useCardPhotos';

/** Eased, so that the fade has no visible edge, and dark enough by halfway to carry the date. */
const FADE_OPACITIES = [0, 0.06, 0.22, 0.46, 0.7, 0.84, 0.93, 0.98, 1];

function Fade({ frame, color, scale }: { frame: Rect; color: string; scale: number }) {
  const id = useId().replace(/\W/g, '');
  const box = boxAt(frame, scale);
  return (
    <View style={box}>
      <Svg width={box.width} height={box.height}>
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
            {FADE_OPACITIES.map((opacity, index) => (
              <Stop
                key={index}
                offset={index / (FADE_OPACITIES.length - 1)}
                stopColor={color}
                stopOpacity={opacity}
              />
            ))}
          </LinearGradient>
        </Defs>
        <SvgRect width={box.width} height={box.height} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

interface RecapCardProps {
  layout: CardLayout;
  photos: CardPhotos;
  /** Points for each pixel of the export. */
  scale: number;
  ref: Ref<View>;
}

/** Draws a layout and decides nothing. This very view is what gets captured. */
export const RecapCard = memo(function RecapCardView({
  layout,
  photos,
  scale,
  ref,
}: RecapCardProps) {
  const { width, height, pictures, fade, map, texts, rules } = layout;
  const inks = CARD_INKS[layout.ground];
  const paper = { width: width * scale, height: height * scale, backgroundColor: inks.ground };
  return (
    <View
      ref={ref}
      testID="recap-card"
      aria-hidden
      collapsable={false}
      style={[styles.card, paper]}>
      <MapGround map={map} scale={scale} />
      {pictures.map(placed => (
        <CardTile key={photoKeyOf(placed.picture)} placed={placed} photos={photos} scale={scale} />
      ))}
      {fade && <Fade frame={fade} color={inks.ground} scale={scale} />}
      <View style={boxAt(map.frame, scale)}>
        <SketchDrawing sketch={map.sketch} scale={scale} inks={inks.sketch} />
      </View>
      {rules.map((rule, index) => (
        <View key={index} style={[boxAt(rule, scale), { backgroundColor: inks.rule }]} />
      ))}
      {texts.map((line, index) => (
        <CardLine key={index} line={line} color={inks[line.ink]} scale={scale} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ card: { overflow: 'hidden' } });
