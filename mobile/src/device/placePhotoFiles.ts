import { hashText } from '@walkday/core';
import { Dirs, FileSystem } from 'react-native-file-access';
import { version } from '../../package.json';
import { ensureFolder, removeIfThere } from './files';

// Not the cache folder, which the system empties just when a traveller with a full phone is offline.
const ROOT = `${Dirs.DocumentDir}/place-photos`;

/** Wikimedia turns away requests that don't say who is asking. */
const HEADERS = { 'User-Agent': `Walkday/${version} (city walking day planner)` };

/** The local uri of a photo, downloaded if need be. Rejects when it can't be had. */
export async function storePhoto(folder: string, url: string): Promise<string> {
  const path = `${ROOT}/${folder}/${hashText(url)}.jpg`;
  if (!(await FileSystem.exists(path))) {
    await ensureFolder(`${ROOT}/${folder}`);
    // Only a whole picture gets the final name, never a cut-off one or a captive portal's page.
    const partial = `${path}.part`;
    const { ok, status, getHeader } = await FileSystem.fetch(url, {
      path: partial,
      headers: HEADERS,
    });
    if (!ok || !getHeader('content-type')?.startsWith('image/')) {
      throw new Error(`No picture came, status ${status}`);
    }
    await FileSystem.mv(partial, path);
  }
  return `file://${path}`;
}

/** Without a folder, removes them all. */
export const removeStoredPhotos = (folder?: string): Promise<void> =>
  removeIfThere(folder ? `${ROOT}/${folder}` : ROOT);
