import { getTimeLimitMs, type ExamResult, type ScoredItem } from './mockExam';
import type { Bank, Question } from '../content/bank';
import type { Lesson } from '../content/lesson';

export type ResultItem = ScoredItem & {
  question: Question;
  /** The position in the exam, from 1. */
  questionNumber: number;
  isFlagged: boolean;
};

export type LessonRecommendation = { lesson: Lesson; missedCount: number };

const RECOMMENDED_LESSON_COUNT = 3;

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

/** Returns the lessons that teach the most of `missedQuestions`. Ties keep the study order. */
export function recommendLessons(
  missedQuestions: readonly Question[],
  bank: Bank,
): LessonRecommendation[] {
  const missedLessons = missedQuestions.map(
    ({ sectionId }) => bank.sectionsById.get(sectionId)?.lesson,
  );
  return bank.lessons
    .map((lesson) => ({
      lesson,
      missedCount: missedLessons.filter((other) => other === lesson).length,
    }))
    .filter(({ missedCount }) => missedCount > 0)
    .sort((first, second) => second.missedCount - first.missedCount)
    .slice(0, RECOMMENDED_LESSON_COUNT);
}
