import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { BackupFiles } from './backupFiles';

const MIME_TYPE = 'application/json';

export const systemBackupFiles: BackupFiles = {
  async shareFile(fileName, fileText) {
    // The file stays in the cache: on Android the receiver may read it after shareAsync resolves.
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(fileText);
    await shareAsync(file.uri, { mimeType: MIME_TYPE, UTI: 'public.json' });
  },

  // Android's share sheet may have no target that saves to the phone.
  saveFile: Platform.OS === 'android' ? saveToPickedDirectory : undefined,

  async pickFile() {
    // No type filter: mail and cloud apps report JSON under several MIME types.
    // Android reads the original file. On iOS only a copy in the cache is readable.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: Platform.OS === 'ios' });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { byteCount: file.size, readBytes: () => file.bytes() };
  },
};

async function saveToPickedDirectory(
  fileName: string,
  fileText: string,
): Promise<'saved' | 'cancelled'> {
  const directory = await Directory.pickDirectoryAsync().catch((error: { code?: string }) => {
    if (error.code !== 'ERR_PICKER_CANCELLED') throw error;
  });
  if (!directory) return 'cancelled';
  // Android numbers a name that is taken, so no earlier backup is overwritten.
  const file = directory.createFile(fileName, MIME_TYPE);
  try {
    file.write(fileText);
  } catch (error) {
    file.delete();
    throw error;
  }
  return 'saved';
}
