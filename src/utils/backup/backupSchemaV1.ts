// A released format. Its limits are literals, so that no change to the app's rules can alter it.

import * as v from 'valibot';

import { createAnswerLogSchema } from './answerLogSchemaV1';
import { isChoiceIndex, isCount, isLocalDay, isQuestionId, isTimestamp } from './valuePredicatesV1';

export type BackupV1 = v.InferOutput<typeof backupSchemaV1>;

const questionIdSchema = v.custom<string>(isQuestionId);
const countSchema = v.custom<number>(isCount);
const choiceIndexSchema = v.custom<number>(isChoiceIndex);
const localDaySchema = v.custom<string>(isLocalDay);
const timestampSchema = v.custom<string>(isTimestamp);

const reviewStateSchema = v.object({
  questionId: questionIdSchema,
  // Neither grade raises easiness, so its initial value is also its maximum.
  easiness: v.pipe(v.number(), v.minValue(1.3), v.maxValue(2.5)),
  repetitions: countSchema,
  intervalDays: v.pipe(countSchema, v.minValue(1), v.maxValue(36_500)),
  dueDate: localDaySchema,
  lastAnsweredAt: timestampSchema,
  timesCorrect: countSchema,
  timesWrong: countSchema,
  isFirstAttemptCorrect: v.boolean(),
  firstAnsweredDay: localDaySchema,
});

const memoSchema = v.object({
  questionId: questionIdSchema,
  text: v.pipe(
    v.string(),
    v.transform((text) => text.replaceAll('\0', '').trim()),
    v.nonEmpty(),
    v.check((text) => text.length <= 1000 || Array.from(text).length <= 1000),
  ),
  updatedAt: timestampSchema,
});

const bookmarkSchema = v.object({ questionId: questionIdSchema, createdAt: timestampSchema });

const streakSchema = v.pipe(
  v.object({ current: countSchema, longest: countSchema, lastStudyDay: localDaySchema }),
  v.forward(
    v.check((streak) => streak.longest >= streak.current),
    ['longest'],
  ),
);

const scoredItemSchema = v.object({
  questionId: questionIdSchema,
  chosenIndex: v.nullable(choiceIndexSchema),
  isCorrect: v.boolean(),
});

const examResultSchema = v.object({
  type: v.picklist(['full', 'short']),
  submittedAt: timestampSchema,
  durationMs: v.pipe(countSchema, v.maxValue(3_600_000)),
  items: v.pipe(createUniqueRowsSchema(scoredItemSchema), v.nonEmpty()),
});

/** Drops unknown keys, so nothing else in a file can reach the database. */
export const backupSchemaV1 = v.object({
  createdAt: timestampSchema,
  examDate: v.nullable(localDaySchema),
  streak: v.nullable(streakSchema),
  reviewStates: createUniqueRowsSchema(reviewStateSchema),
  memos: createUniqueRowsSchema(memoSchema),
  bookmarks: createUniqueRowsSchema(bookmarkSchema),
  examResults: v.array(examResultSchema),
  answerLog: createAnswerLogSchema(isChoiceIndex),
});

function createUniqueRowsSchema<Row extends { questionId: string }>(
  rowSchema: v.GenericSchema<unknown, Row>,
): v.GenericSchema<unknown, Row[]> {
  return v.pipe(
    v.array(rowSchema),
    v.check((rows) => new Set(rows.map((row) => row.questionId)).size === rows.length),
  );
}
