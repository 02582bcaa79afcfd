import { OfflineManager } from '@maplibre/maplibre-react-native';
import FastImage from 'react-native-fast-image';

/** The image view keeps a copy on disk of each picture that it has shown, even of a local file. */
export const clearPhotoCopies = (): Promise<void> => FastImage.clearDiskCache();

/** The tiles that the map has kept show where the traveller has been. */
export const clearTiles = (): Promise<void> => OfflineManager.clearAmbientCache();
