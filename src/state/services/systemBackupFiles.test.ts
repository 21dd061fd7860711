import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { systemBackupFiles } from './systemBackupFiles';

// jest-expo backs expo-file-system with an in-memory file system.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE_NAME = 'kamosu-backup-2027-10-10.json';

function getLastSharedFile() {
  const [fileUri] = jest.mocked(shareAsync).mock.lastCall!;
  return new File(fileUri);
}

/** The asset has no `size`, which is optional in the picker's result. */
function setPickedText(fileText: string) {
  const file = new File(Paths.cache, 'picked.json');
  file.write(fileText);
  const assets = [{ uri: file.uri, name: file.name, lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
}

describe('shareFile', () => {
  it('opens the share sheet with a named JSON file in the cache directory', async () => {
    await systemBackupFiles.shareFile(FILE_NAME, '{}');

    expect(shareAsync).toHaveBeenCalledWith(`${Paths.cache.uri}kamosu-backup-2027-10-10.json`, {
      mimeType: 'application/json',
      UTI: 'public.json',
    });
  });

  it('writes the text before the share sheet opens', async () => {
    let sharedText = '';
    jest.mocked(shareAsync).mockImplementationOnce(async (fileUri) => {
      sharedText = new File(fileUri).textSync();
    });

    await systemBackupFiles.shareFile(FILE_NAME, '{"text":"麹 🍶"}');

    expect(sharedText).toBe('{"text":"麹 🍶"}');
  });

  it('overwrites an earlier file of the same name', async () => {
    await systemBackupFiles.shareFile(FILE_NAME, '{"text":"first and longer"}');

    await systemBackupFiles.shareFile(FILE_NAME, '{"text":"second"}');

    expect(await getLastSharedFile().text()).toBe('{"text":"second"}');
  });

  it('rejects when the share sheet fails', async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error('shareAsync failed'));

    await expect(systemBackupFiles.shareFile(FILE_NAME, '{}')).rejects.toThrow('shareAsync failed');
  });
});

describe('pickFile', () => {
  it('resolves to null when the picker is cancelled', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await systemBackupFiles.pickFile()).toBeNull();
  });

  it('reports the size in bytes without reading the file', async () => {
    setPickedText('麹🍶');
    const readBytesSpy = jest.spyOn(File.prototype, 'bytes');

    const pickedFile = await systemBackupFiles.pickFile();

    expect(pickedFile?.byteCount).toBe(7);
    expect(readBytesSpy).not.toHaveBeenCalled();
  });
});
