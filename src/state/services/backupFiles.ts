export type PickedFile = { byteCount: number; readBytes: () => Promise<Uint8Array> };

export interface BackupFiles {
  shareFile(fileName: string, fileText: string): Promise<void>;
  /** Writes to a directory that the user picks. Absent where the share sheet offers that. */
  saveFile?(fileName: string, fileText: string): Promise<'saved' | 'cancelled'>;
  /** Resolves to null when the user closes the picker. */
  pickFile(): Promise<PickedFile | null>;
}
