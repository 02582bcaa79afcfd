import { useImperativeHandle } from 'react';
import { View } from 'react-native';

// Stands in for @maplibre/maplibre-react-native: views that keep their props for a test to read.

export const setStop = jest.fn(async () => undefined);

export const Map = props => <View {...props} />;

export function Camera({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ setStop }));
  return <View testID="camera" {...props} />;
}

export const GeoJSONSource = ({ id, ...props }) => <View testID={id} {...props} />;

export const Layer = () => null;

export const Images = () => null;

export const OfflineManager = { clearAmbientCache: jest.fn(async () => undefined) };
