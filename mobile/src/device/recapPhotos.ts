import ImageEditor from '@react-native-community/image-editor';
import { scaledToKeep, type PixelSize } from '@walkday/core';
import { Dirs, FileSystem } from 'react-native-file-access';
import { ensureFolder, removeIfThere } from './files';
import type { PickedPhoto } from './photoPicker';

/** Stored paths are relative to this, which iOS moves with each update of the app. */
const root = () => `${Dirs.DocumentDir}/recap-photos`;

export const fingerprintOf = (photo: PickedPhoto): Promise<string> =>
  FileSystem.hash(photo.uri, 'SHA-256');

/** Keeps a scaled-down copy at `<folder>/<name>`. Rejects if the original is not a picture. */
export async function keepPhoto(photo: PickedPhoto, path: string): Promise<PixelSize> {
  if (photo.width <= 0 || photo.height <= 0) {
    throw new Error('The file is not a picture');
  }
  // Android decodes a large photo at a fraction of its size, and throws if a crop that reaches the
  // very edge is then rounded past it.
  const shrink = Math.floor(photo.width / scaledToKeep(photo).width);
  const edge = shrink > 1 ? shrink : 0;
  const size = { width: photo.width - 2 * edge, height: photo.height - 2 * edge };
  const displaySize = scaledToKeep(size);
  const scaled = await ImageEditor.cropImage(photo.uri, {
    offset: { x: edge, y: edge },
    size,
    displaySize,
    format: 'jpeg',
    quality: 0.88,
  });
  try {
    await ensureFolder(`${root()}/${path.slice(0, path.lastIndexOf('/'))}`);
    await FileSystem.mv(scaled.uri, `${root()}/${path}`);
  } finally {
    await removeIfThere(scaled.uri);
  }
  return displaySize;
}

/** A uri to show it by. Null if the file has gone. */
export async function keptPhotoUri(path: string): Promise<string | null> {
  return (await FileSystem.exists(`${root()}/${path}`)) ? `file://${root()}/${path}` : null;
}

/** Takes one photo's path, or a trip's folder. */
export const deleteKeptPhotos = (path: string): Promise<void> => removeIfThere(`${root()}/${path}`);

export const deleteAllRecapPhotos = (): Promise<void> => removeIfThere(root());
