// Part of a released format. The log is most of a file, so its rows skip valibot's object schema.

import * as v from 'valibot';

import { isLocalDay, isQuestionId, isTimestamp } from './valuePredicatesV1';

const MODES = ['chapter', 'review', 'random', 'bookmarks', 'exam', 'weak_questions'] as const;

type AnswerRow<ChosenIndex> = {
  questionId: string;
  chosenIndex: ChosenIndex;
  correct: boolean;
  answeredAt: string;
  localDay: string;
  mode: (typeof MODES)[number];
};

type ChosenIndexPredicate<ChosenIndex> = (value: unknown, correct: unknown) => value is ChosenIndex;

export function createAnswerLogSchema<ChosenIndex>(
  isChosenIndex: ChosenIndexPredicate<ChosenIndex>,
): v.GenericSchema<unknown, AnswerRow<ChosenIndex>[]> {
  return v.pipe(
    v.custom<unknown[]>(Array.isArray),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      const answers: AnswerRow<ChosenIndex>[] = [];
      for (const row of dataset.value) {
        const result = parseAnswer(row, isChosenIndex);
        if (Array.isArray(result)) {
          addIssue({ path: [createPathItem(answers.length), ...result.map(createPathItem)] });
          return NEVER;
        }
        answers.push(result);
      }
      return answers;
    }),
  );
}

/** Returns the known keys of `row`, or the path from `row` to its first invalid value. */
function parseAnswer<ChosenIndex>(
  row: unknown,
  isChosenIndex: ChosenIndexPredicate<ChosenIndex>,
): AnswerRow<ChosenIndex> | string[] {
  if (typeof row !== 'object' || row === null) return [];
  const { questionId, chosenIndex, correct, answeredAt, localDay, mode } = row as Record<
    string,
    unknown
  >;
  if (!isQuestionId(questionId)) return ['questionId'];
  if (!isChosenIndex(chosenIndex, correct)) return ['chosenIndex'];
  if (typeof correct !== 'boolean') return ['correct'];
  if (!isTimestamp(answeredAt)) return ['answeredAt'];
  if (!isLocalDay(localDay)) return ['localDay'];
  if (!isMode(mode)) return ['mode'];
  return { questionId, chosenIndex, correct, answeredAt, localDay, mode };
}

function isMode(value: unknown): value is (typeof MODES)[number] {
  return (MODES as readonly unknown[]).includes(value);
}

function createPathItem(key: string | number): v.IssuePathItem {
  return { type: 'unknown', origin: 'value', input: undefined, key, value: undefined };
}
