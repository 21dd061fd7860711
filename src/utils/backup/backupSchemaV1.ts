// A released format. Its limits are literals, so that no change to the app's rules can alter it.

import { isExists } from 'date-fns/isExists';
import * as v from 'valibot';

export type BackupV1 = v.InferOutput<typeof backupSchemaV1>;

const SHORTEST_MONTH_LENGTH = 28;

const questionIdSchema = v.pipe(v.string(), v.regex(/^[\w.-]{1,64}$/));
const countSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const choiceIndexSchema = v.pipe(countSchema, v.maxValue(3));
const localDaySchema = v.pipe(v.string(), v.isoDate(), v.check(startsWithCalendarDate));
const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((text) => startsWithCalendarDate(text) && !Number.isNaN(Date.parse(text))),
);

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

const answerSchema = v.object({
  questionId: questionIdSchema,
  chosenIndex: choiceIndexSchema,
  correct: v.boolean(),
  answeredAt: timestampSchema,
  localDay: localDaySchema,
  mode: v.picklist(['chapter', 'review', 'random', 'bookmarks', 'exam', 'weak_questions']),
});

const memoSchema = v.object({
  questionId: questionIdSchema,
  text: v.pipe(
    v.string(),
    v.transform((text) => text.replaceAll('\0', '').trim()),
    v.nonEmpty(),
    v.check((text) => Array.from(text).length <= 1000),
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
  answerLog: v.array(answerSchema),
});

function createUniqueRowsSchema<Row extends { questionId: string }>(
  rowSchema: v.GenericSchema<unknown, Row>,
): v.GenericSchema<unknown, Row[]> {
  return v.pipe(
    v.array(rowSchema),
    v.check((rows) => new Set(rows.map((row) => row.questionId)).size === rows.length),
  );
}

/** The ISO patterns accept any day up to 31 in any month. */
function startsWithCalendarDate(text: string): boolean {
  const day = Number(text.slice(8, 10));
  if (day <= SHORTEST_MONTH_LENGTH) return true;
  return isExists(Number(text.slice(0, 4)), Number(text.slice(5, 7)) - 1, day);
}
