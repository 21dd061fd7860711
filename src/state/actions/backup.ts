import { replaceStudyData } from './studyData';
import { reportFailure, showToast } from './toast';
import {
  getBackupFileName,
  MAX_BACKUP_BYTES,
  parseBackup,
  serializeBackup,
  type ParseResult,
} from '../../utils/backup/backupFile';
import type { Backup } from '../../utils/backup/backupSchema';
import type { ProgressListener } from '../../utils/backup/progressListener';
import { getLocalDay } from '../../utils/localDay';
import { readStudyData } from '../database/studyData';
import type { Stores } from '../stores';

export async function exportBackup(stores: Stores, onProgress: ProgressListener): Promise<void> {
  const { backupFiles, clock } = stores.services;
  const now = clock.getNow();
  try {
    const studyData = await stores.database.runReads((connection) =>
      readStudyData(connection, onProgress),
    );
    const fileText = serializeBackup({ createdAt: now.toISOString(), ...studyData });
    await backupFiles.shareFile(getBackupFileName(getLocalDay(now)), fileText);
  } catch (error) {
    reportFailure(stores, error, stores.i18n.t('backup.exportFailed'));
  }
}

/** Picks and validates a file without changing any data. Resolves to null if none was picked. */
export async function pickBackup(stores: Stores): Promise<ParseResult | null> {
  try {
    const file = await stores.services.backupFiles.pickFile();
    if (!file) return null;
    if (file.byteCount > MAX_BACKUP_BYTES) return { status: 'invalid', cause: 'tooLarge' };
    return parseBackup(await file.readText());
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
