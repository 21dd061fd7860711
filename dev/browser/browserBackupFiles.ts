import type { BackupFiles } from '../../src/state/services/backupFiles';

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
        resolve(file ? { byteCount: file.size, readText: () => file.text() } : null);
      });
      input.click();
    });
  },
};
