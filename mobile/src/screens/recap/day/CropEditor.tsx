import { cropOf, shiftCrop, type Crop, type PixelSize, type RecapPhoto } from '@walkday/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { Photo } from '../../../device/Photo';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { colors, radii, spacing } from '../../../theme';
import { boxAt } from '../card/boxAt';

const HEIGHT = 220;
/** How much of the hidden part one press brings into view. */
const NUDGE = 0.25;

const SIDES = {
  x: [
    { side: 'left', icon: 'chevron-left', by: -NUDGE },
    { side: 'right', icon: 'chevron-right', by: NUDGE },
  ],
  y: [
    { side: 'top', icon: 'chevron-up', by: -NUDGE },
    { side: 'bottom', icon: 'chevron-down', by: NUDGE },
  ],
} as const;

interface CropEditorProps {
  photo: RecapPhoto;
  uri: string;
  /** The shape that the card gives it, if it is on the card. */
  shape: PixelSize | null;
  onChange: (crop: Crop) => void;
}

/** The photo as the card frames it, to be dragged or nudged. */
export function CropEditor({ photo, uri, shape, onChange }: CropEditorProps) {
  const { t } = useTranslation();
  const [room, onLayout] = useLayoutSize();
  const [drag, setDrag] = useState({ x: 0, y: 0 });
  const { width, height } = shape ?? photo;
  const fit = Math.min((room?.width ?? HEIGHT) / width, HEIGHT / height);
  const frame = { width: width * fit, height: height * fit };
  const whole = cropOf({ ...photo, crop: shiftCrop(photo, frame, drag) }, frame);
  const hidden = { x: whole.width - frame.width, y: whole.height - frame.height };
  const axis = hidden.x > hidden.y ? 'x' : 'y';
  const canShift = hidden[axis] >= 2;

  const pan = Gesture.Pan()
    .withTestId('crop')
    .enabled(canShift)
    .runOnJS(true)
    .minDistance(1)
    .onUpdate(({ translationX: x, translationY: y }) => setDrag({ x, y }))
    .onEnd(({ translationX: x, translationY: y }) => onChange(shiftCrop(photo, frame, { x, y })))
    .onFinalize(() => setDrag({ x: 0, y: 0 }));

  const [before, after] = SIDES[axis].map(({ side, icon, by }) => (
    <IconButton
      key={side}
      icon={icon}
      label={t(`recap.photo.showMore.${side}`)}
      disabled={photo.crop[axis] === (by < 0 ? 0 : 1)}
      onPress={() => onChange(shiftCrop(photo, frame, { x: 0, y: 0, [axis]: -by * hidden[axis] }))}
    />
  ));
  const hint = !shape ? 'notOnCard' : canShift ? 'dragHint' : 'wholeShown';
  return (
    <View onLayout={onLayout}>
      <View style={styles.stage}>
        <GestureDetector gesture={pan}>
          <View testID="crop-frame" collapsable={false} style={[styles.frame, frame]}>
            <View style={boxAt(whole, 1)}>
              <Photo uri={uri} />
            </View>
          </View>
        </GestureDetector>
      </View>
      <View style={styles.nudges}>
        {canShift && before}
        <Text variant="caption" color="muted" style={styles.hint}>
          {t(`recap.photo.${hint}`)}
        </Text>
        {canShift && after}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { height: HEIGHT, alignItems: 'center', justifyContent: 'center' },
  frame: { overflow: 'hidden', borderRadius: radii.sm, backgroundColor: colors.sunken },
  nudges: { flexDirection: 'row', alignItems: 'center', minHeight: 44, marginTop: spacing.xs },
  hint: { flex: 1, textAlign: 'center' },
});
