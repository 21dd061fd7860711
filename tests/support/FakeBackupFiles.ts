import type { BackupFiles, PickedFile } from '../../src/state/services/backupFiles';

export class FakeBackupFiles implements BackupFiles {
  readonly sharedFiles: { fileName: string; fileText: string }[] = [];
  /** What the picker returns. Null is a closed picker. */
  pickedFile: PickedFile | null = null;

  async shareFile(fileName: string, fileText: string) {
    this.sharedFiles.push({ fileName, fileText });
  }

  async pickFile() {
    return this.pickedFile;
  }

  setPickedText(fileText: string) {
    this.pickedFile = { byteCount: Buffer.byteLength(fileText), readText: async () => fileText };
  }
}
