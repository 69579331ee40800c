import RNFS, { type ReadDirItem } from 'react-native-fs';

/** The files directly in `directory`; none when it does not exist. */
export async function listFiles(directory: string): Promise<ReadDirItem[]> {
  const entries = (await RNFS.exists(directory)) ? await RNFS.readDir(directory) : [];
  return entries.filter(entry => entry.isFile());
}

/** Succeeds when the file is missing, which includes a concurrent deletion. */
export async function deleteFile(path: string): Promise<void> {
  try {
    await RNFS.unlink(path);
  } catch (error) {
    // Android rejects with no specific code for a missing file.
    if (await RNFS.exists(path)) {
      throw error;
    }
  }
}
