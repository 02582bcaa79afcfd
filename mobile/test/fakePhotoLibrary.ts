import { createHash } from 'node:crypto';
import ImageEditor from '@react-native-community/image-editor';
import { Dirs, FileSystem } from 'react-native-file-access';
import { launchImageLibrary } from 'react-native-image-picker';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';

const files: Map<string, string> = FileSystem.filesystem;
const pathOf = (uri: string) => uri.replace('file://', '');
const under = (path: string) =>
  [...files.keys()].filter(file => `${file}/`.startsWith(`${pathOf(path)}/`));

export const filesIn = (folder: keyof typeof Dirs) => under(Dirs[folder]);

let serial = 0;
function temporaryFile(prefix: string, content: string) {
  const path = `${Dirs.CacheDir}/${prefix}${serial++}.jpg`;
  files.set(path, content);
  return `file://${path}`;
}

/** Gives the file library's mock folders and `file://` uris, and has the photo libraries use it. */
export function resetPhoneFiles() {
  files.clear();
  Object.assign(FileSystem, {
    mkdir: jest.fn(async path => path),
    df: jest.fn(async () => ({ internal_free: 5e9, internal_total: 64e9 })),
    exists: jest.fn(async path => under(path).length > 0),
    ls: jest.fn(async path => under(path).map(file => file.slice(path.length + 1))),
    unlink: jest.fn(async path => under(path).forEach(file => files.delete(file))),
    hash: jest.fn(async uri =>
      createHash('sha256')
        .update(files.get(pathOf(uri)))
        .digest('hex'),
    ),
    mv: jest.fn(async (from, to) => {
      files.set(to, files.get(pathOf(from)));
      files.delete(pathOf(from));
    }),
  });
  launchImageLibrary.mockReset();
  ImageEditor.cropImage.mockReset().mockImplementation(async (uri, { displaySize }) => {
    const content = files.get(pathOf(uri));
    if (content === 'truncated') {
      throw new Error(`Cannot decode bitmap: ${uri}`);
    }
    return { uri: temporaryFile('ReactNative_cropped_image_', `small ${content}`), ...displaySize };
  });
  captureRef.mockReset().mockImplementation(async () => temporaryFile('snapshot', 'card'));
  Share.open.mockReset().mockResolvedValue({ success: true, message: 'OK' });
}

/** What the traveller picks next. Each is a temporary copy, as the picker makes. */
export function willPick(...photos: { content: string }[]) {
  launchImageLibrary.mockImplementationOnce(async () => ({
    assets: photos.map(({ content, ...asset }) => ({
      uri: temporaryFile('rn_image_picker_lib_temp_', content),
      fileName: `${content}.jpg`,
      width: 4032,
      height: 3024,
      ...asset,
    })),
  }));
}

/** An update of the app on iOS keeps its files, in a folder with a new name. */
export function moveDocumentsFolder() {
  const moved = `/mock/Documents${serial++}`;
  for (const path of filesIn('DocumentDir')) {
    files.set(path.replace(Dirs.DocumentDir, moved), files.get(path));
    files.delete(path);
  }
  Dirs.DocumentDir = moved;
}
