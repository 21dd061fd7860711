import {
  getTimeLimitMs,
  scoreItems,
  type ExamResult,
  type MockExam,
  type ScoredItem,
} from './mockExam';
import type { Bank, Question } from '../content/bank';
import { createAnswer, type Answer } from '../study/answer';
import type { ReviewStates } from '../study/reviewState';

export type ResultItem = ScoredItem & {
  question: Question;
  /** The position in the exam, from 1. */
  questionNumber: number;
  isFlagged: boolean;
};

export function scoreExam(
  exam: MockExam,
  bank: Bank,
  reviewStates: ReviewStates,
  durationMs: number,
  now: Date,
): ExamResult {
  const { type, paperId, items } = exam;
  return {
    type,
    paperId,
    submittedAt: now.toISOString(),
    durationMs,
    items: scoreItems(exam, bank),
    flaggedQuestionIds: items.flatMap((item) => (item.isFlagged ? item.questionId : [])),
    practicedCount: paperId
      ? exam.previouslyViewedCount
      : items.filter((item) => reviewStates.has(item.questionId)).length,
  };
}

/** Skips the blanks. An item is dated `now` if its `answerTime` is absent or in the future. */
export function listExamAnswers(exam: MockExam, bank: Bank, now: Date): Answer[] {
  return exam.items.flatMap(({ questionId, chosenIndex, answerTime }) => {
    const question = bank.questionsById.get(questionId);
    if (!question || chosenIndex === null) return [];
    const answer = createAnswer(question, chosenIndex, 'exam', now);
    return answerTime && answerTime.answeredAt <= answer.answeredAt
      ? { ...answer, ...answerTime }
      : answer;
  });
}

export function isTimedOut({ type, durationMs }: ExamResult): boolean {
  return durationMs >= getTimeLimitMs(type);
}

/** Skips each question that `bank` lacks. */
export function listResultItems(result: ExamResult, bank: Bank): ResultItem[] {
  const flaggedIds = new Set(result.flaggedQuestionIds);
  return result.items.flatMap((item, itemIndex) => {
    const question = bank.questionsById.get(item.questionId);
    if (!question) return [];
    return {
      ...item,
      question,
      questionNumber: itemIndex + 1,
      isFlagged: flaggedIds.has(question.id),
    };
  });
}

export function listMissedThenFlagged(items: readonly ResultItem[]): ResultItem[] {
  return [
    ...items.filter((item) => !item.isCorrect),
    ...items.filter((item) => item.isCorrect && item.isFlagged),
  ];
}
