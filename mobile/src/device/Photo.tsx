import { StyleSheet } from 'react-native';
import FastImage from 'react-native-fast-image';

export interface PhotoProps {
  uri: string;
  onLoad?: () => void;
  onError?: () => void;
}

/** Covers its parent. */
export function Photo({ uri, onLoad, onError }: PhotoProps) {
  return (
    <FastImage
      source={{ uri }}
      resizeMode="cover"
      style={StyleSheet.absoluteFill}
      onLoad={onLoad}
      onError={onError}
    />
  );
}
