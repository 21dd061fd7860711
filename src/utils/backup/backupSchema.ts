import * as v from 'valibot';

import { backupSchemaV1, type BackupV1 } from './backupSchemaV1';
import type { StudyData } from '../study/studyData';

export type Backup = StudyData & { createdAt: string };

const backupSchemaV2 = v.object(backupSchemaV1.entries);

/** Entry N - 1 validates a file of `formatVersion` N, and upgrades it to the latest version. */
export const BACKUP_SCHEMAS: readonly v.GenericSchema<unknown, Backup>[] = [
  v.pipe(backupSchemaV1, v.transform(upgradeBackupV1)),
  backupSchemaV2,
];

function upgradeBackupV1(backup: BackupV1): Backup {
  return backup;
}
