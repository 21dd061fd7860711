import * as v from 'valibot';

import { backupSchemaV1, type BackupV1 } from './backupSchemaV1';
import { isQuestionId } from './valuePredicatesV1';
import type { ExamResult } from '../exam/mockExam';

export const questionIdsSchema = v.array(v.custom<string>(isQuestionId));

export const examResultSchemaV2: v.GenericSchema<unknown, ExamResult> = v.pipe(
  v.object({
    ...backupSchemaV1.entries.examResults.item.entries,
    paperId: v.nullable(v.picklist([1, 2, 3])),
    flaggedQuestionIds: questionIdsSchema,
    practicedCount: v.nullable(v.pipe(v.number(), v.safeInteger(), v.minValue(0))),
  }),
  v.forward(
    v.check(({ paperId, type }) => paperId === null || type === 'full'),
    ['paperId'],
  ),
  v.forward(
    v.check(({ practicedCount, items }) => (practicedCount ?? 0) <= items.length),
    ['practicedCount'],
  ),
);

export function upgradeExamResultV1(result: BackupV1['examResults'][number]): ExamResult {
  return { ...result, paperId: null, flaggedQuestionIds: [], practicedCount: null };
}
