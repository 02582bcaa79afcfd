import { FileSystem } from 'react-native-file-access';

/** Removes a file, or a folder and all that is in it. */
export async function removeIfThere(path: string): Promise<void> {
  if (await FileSystem.exists(path)) {
    await FileSystem.unlink(path);
  }
}

/** Android refuses to make a folder that is already there. */
export async function ensureFolder(path: string): Promise<void> {
  if (!(await FileSystem.exists(path))) {
    await FileSystem.mkdir(path);
  }
}

const LEAST_FREE_BYTES = 20_000_000;

/** Whether lack of space explains a failure. Each library words that error in its own way. */
export const isOutOfSpace = async (_failure: unknown): Promise<boolean> =>
  (await FileSystem.df()).internal_free < LEAST_FREE_BYTES;
