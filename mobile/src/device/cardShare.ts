import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';
import { ensureFolder, removeIfThere } from './files';

export interface SharedCard {
  /** From `captureCard`. Sharing uses it up. */
  uri: string;
  fileName: string;
  title: string;
  message: string;
}

/** Android captures to the external cache, but can share only from the internal one. */
const folder = () => `${Dirs.CacheDir}/shared-cards`;

export const clearSharedCards = (): Promise<void> => removeIfThere(folder());

/** `saved` is the browser's outcome: a download. */
export async function shareCard(card: SharedCard): Promise<'shared' | 'saved' | 'cancelled'> {
  const { uri, fileName, title, message } = card;
  let isStillNeeded = false;
  try {
    await clearSharedCards();
    await ensureFolder(folder());
    await FileSystem.mv(uri, `${folder()}/${fileName}`);
    const { success } = await Share.open({
      url: `file://${folder()}/${fileName}`,
      type: 'image/jpeg',
      title,
      subject: title,
      message,
      failOnCancel: false,
    });
    // Android answers when an app is chosen, before that app reads the file. The next share or
    // launch removes it.
    isStillNeeded = success && Platform.OS === 'android';
    return success ? 'shared' : 'cancelled';
  } finally {
    await removeIfThere(uri);
    if (!isStillNeeded) {
      await clearSharedCards();
    }
  }
}
