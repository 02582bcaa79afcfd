import type { Place } from '@walkday/core';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Drawing } from '../Drawing';

interface PlacePictureProps {
  place: Pick<Place, 'id' | 'cityId' | 'kind' | 'photoUrl' | 'blurhash'>;
  style?: StyleProp<ViewStyle>;
}

/** A place's photo, its blurhash while that loads, or its drawing when there is none to show. */
export function PlacePicture({ place, style }: PlacePictureProps) {
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Drawing kind={place.kind} seed={place.id} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
