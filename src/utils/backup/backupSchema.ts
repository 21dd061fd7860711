import * as v from 'valibot';

import { createAnswerLogSchema } from './answerLogSchemaV1';
import { backupSchemaV1, type BackupV1 } from './backupSchemaV1';
import { examResultSchemaV2, questionIdsSchema, upgradeExamResultV1 } from './examResultSchema';
import { isChoiceIndex } from './valuePredicatesV1';
import type { StudyData } from '../study/studyData';

export type Backup = StudyData & { createdAt: string };

const backupSchemaV2 = v.object({
  ...backupSchemaV1.entries,
  answerLog: createAnswerLogSchema(isChosenIndexV2),
  examResults: v.array(examResultSchemaV2),
  viewedPaperQuestionIds: questionIdsSchema,
});

/** Entry N - 1 validates a file of `formatVersion` N, and upgrades it to the latest version. */
export const BACKUP_SCHEMAS: readonly v.GenericSchema<unknown, Backup>[] = [
  v.pipe(backupSchemaV1, v.transform(upgradeBackupV1)),
  backupSchemaV2,
];

/** An answer with no choice cannot be correct. */
function isChosenIndexV2(value: unknown, correct: unknown): value is number | null {
  return value === null ? correct !== true : isChoiceIndex(value);
}

function upgradeBackupV1(backup: BackupV1): Backup {
  return {
    ...backup,
    examResults: backup.examResults.map(upgradeExamResultV1),
    viewedPaperQuestionIds: [],
  };
}
