import type { BackupFiles, PickedFile } from '../../src/state/services/backupFiles';

/** A download stands in for the share sheet, and a file input for the document picker. */
export const browserBackupFiles: BackupFiles = {
  async shareFile(fileName, fileText) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([fileText], { type: 'application/json' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  pickFile() {
    return new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(file ? createPickedFile(file) : null);
      });
      input.click();
    });
  },
};

/** Also offers Android's second destination, as another download. */
export const browserBackupFilesWithDirectory: BackupFiles = {
  ...browserBackupFiles,
  async saveFile(fileName, fileText) {
    await browserBackupFiles.shareFile(fileName, fileText);
    return 'saved';
  },
};

function createPickedFile(file: File): PickedFile {
  return { byteCount: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) };
}
