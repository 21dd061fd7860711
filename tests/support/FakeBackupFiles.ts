import type { BackupFiles, PickedFile } from '../../src/state/services/backupFiles';

export class FakeBackupFiles implements BackupFiles {
  readonly sharedFiles: { fileName: string; fileText: string }[] = [];
  /** The result of `pickFile`. Null means that the picker was cancelled. */
  pickedFile: PickedFile | null = null;

  async shareFile(fileName: string, fileText: string) {
    this.sharedFiles.push({ fileName, fileText });
  }

  async pickFile() {
    return this.pickedFile;
  }

  setPickedText(fileText: string) {
    const fileBytes = Buffer.from(fileText);
    this.pickedFile = { byteCount: fileBytes.length, readBytes: async () => fileBytes };
  }
}
