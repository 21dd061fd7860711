import { replaceStudyData } from './studyData';
import { reportFailure, showToast } from './toast';
import {
  decodeBackup,
  exceedsSizeLimit,
  getBackupFileName,
  MAX_BACKUP_BYTES,
  MAX_BACKUP_MEGABYTES,
  serializeBackup,
  type ParseResult,
} from '../../utils/backup/backupFile';
import type { Backup } from '../../utils/backup/backupSchema';
import type { ProgressListener } from '../../utils/backup/progressListener';
import { getLocalDay } from '../../utils/localDay';
import { readStudyData } from '../database/studyData';
import type { BackupFiles } from '../services/backupFiles';
import type { Stores } from '../stores';

export type BackupDestination = 'shareSheet' | 'directory';

export async function exportBackup(
  stores: Stores,
  destination: BackupDestination,
  onProgress: ProgressListener,
): Promise<void> {
  const { t } = stores.i18n;
  const { backupFiles, clock } = stores.services;
  const now = clock.getNow();
  try {
    const studyData = await stores.database.runReads((connection) =>
      readStudyData(connection, onProgress),
    );
    const fileText = serializeBackup({ createdAt: now.toISOString(), ...studyData });
    const fileName = getBackupFileName(getLocalDay(now));
    if (exceedsSizeLimit(fileText)) {
      const text = t('backup.exportTooLarge', { maxMegabytes: MAX_BACKUP_MEGABYTES });
      showToast(stores, { tone: 'error', text });
    } else if (destination === 'shareSheet') {
      await backupFiles.shareFile(fileName, fileText);
    } else if ((await backupFiles.saveFile?.(fileName, fileText)) === 'saved') {
      showToast(stores, { tone: 'success', text: t('backup.saved') });
    }
  } catch (error) {
    reportFailure(stores, error, t('backup.exportFailed'));
  }
}

/** Picks and validates a file without changing any data. Resolves to null if none was picked. */
export async function pickBackup(backupFiles: BackupFiles): Promise<ParseResult | null> {
  try {
    const file = await backupFiles.pickFile();
    if (!file) return null;
    if (file.byteCount > MAX_BACKUP_BYTES) return { status: 'invalid', cause: 'tooLarge' };
    return decodeBackup(await file.readBytes());
  } catch (error) {
    console.error(error);
    return { status: 'invalid', cause: 'unreadable' };
  }
}

export async function importBackup(
  stores: Stores,
  backup: Backup,
  onProgress: ProgressListener,
): Promise<void> {
  if ((await replaceStudyData(stores, backup, onProgress)) === 'changed') {
    showToast(stores, { tone: 'success', text: stores.i18n.t('backup.imported') });
  }
}
