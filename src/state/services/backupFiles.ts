export type PickedFile = { byteCount: number; readText: () => Promise<string> };

export interface BackupFiles {
  shareFile(fileName: string, fileText: string): Promise<void>;
  /** Resolves to null when the user closes the picker. */
  pickFile(): Promise<PickedFile | null>;
}
