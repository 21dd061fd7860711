import * as v from 'valibot';

import { backupSchemaV1, type BackupV1 } from './backupSchemaV1';
import { examResultSchemaV2, questionIdsSchema, upgradeExamResultV1 } from './examResultSchema';
import type { StudyData } from '../study/studyData';

export type Backup = StudyData & { createdAt: string };

const answerEntriesV1 = backupSchemaV1.entries.answerLog.item.entries;

const answerSchemaV2 = v.pipe(
  v.object({ ...answerEntriesV1, chosenIndex: v.nullable(answerEntriesV1.chosenIndex) }),
  v.forward(
    v.check(({ chosenIndex, correct }) => chosenIndex !== null || !correct),
    ['chosenIndex'],
  ),
);

const backupSchemaV2 = v.object({
  ...backupSchemaV1.entries,
  answerLog: v.array(answerSchemaV2),
  examResults: v.array(examResultSchemaV2),
  viewedPaperQuestionIds: questionIdsSchema,
});

/** Entry N - 1 validates a file of `formatVersion` N, and upgrades it to the latest version. */
export const BACKUP_SCHEMAS: readonly v.GenericSchema<unknown, Backup>[] = [
  v.pipe(backupSchemaV1, v.transform(upgradeBackupV1)),
  backupSchemaV2,
];

function upgradeBackupV1(backup: BackupV1): Backup {
  return {
    ...backup,
    examResults: backup.examResults.map(upgradeExamResultV1),
    viewedPaperQuestionIds: [],
  };
}
