import {
  getChapterQuestions,
  shuffleChoiceIndexes,
  type Bank,
  type Chapter,
  type PaperId,
  type Question,
} from '../content/bank';
import type { LocalDay } from '../localDay';
import { shuffleArray, type RandomSource } from '../random';
import { isCorrectChoice, type Answer } from '../study/answer';

export const EXAM_TYPES = ['full', 'short'] as const;
export const PASS_PERCENT = 70;

export type ExamType = (typeof EXAM_TYPES)[number];

/** What a candidate can start: a paper, or an exam drawn from the practice questions. */
export type ExamId = PaperId | ExamType;

export const EXAM_FORMATS: Record<ExamType, { questionCount: number; minuteCount: number }> = {
  full: { questionCount: 100, minuteCount: 60 },
  short: { questionCount: 20, minuteCount: 12 },
};

export type ExamItem = {
  questionId: string;
  /** Stored, so that a question looks the same when the candidate returns to it. */
  choiceOrder: number[];
  chosenIndex: number | null;
  /** When `chosenIndex` was chosen. Absent from a blank, and from an answer of version 1. */
  answerTime?: Pick<Answer, 'answeredAt' | 'localDay'>;
  isFlagged: boolean;
};

export type MockExam = {
  type: ExamType;
  /** Null for an exam drawn from the practice questions. A paper's `type` is 'full'. */
  paperId: PaperId | null;
  items: ExamItem[];
  currentIndex: number;
  /** How many of a paper's questions earlier attempts had displayed. 0 for a drawn exam. */
  previouslyViewedCount: number;
};

export type ScoredItem = { questionId: string; chosenIndex: number | null; isCorrect: boolean };

export type ExamResult = {
  type: ExamType;
  paperId: PaperId | null;
  submittedAt: string;
  durationMs: number;
  items: ScoredItem[];
  flaggedQuestionIds: string[];
  /**
   * How many of `items` were not new to the candidate; null in a version 1 result. A paper's first
   * sitting has more than 0 if an abandoned attempt had displayed some of its questions.
   */
  practicedCount: number | null;
};

export type ExamScore = {
  correctCount: number;
  totalCount: number;
  percent: number;
  isPassed: boolean;
};

/** Draws evenly from the chapters of `bank`: their counts differ by at most one. */
export function createMockExam(type: ExamType, bank: Bank, random: RandomSource): MockExam {
  const roundRobinQuestions = shuffleArray(bank.chapters, random)
    .flatMap((chapter) =>
      shuffleArray(getChapterQuestions(bank, chapter.id), random).map((question, roundIndex) => ({
        question,
        roundIndex,
      })),
    )
    .sort((first, second) => first.roundIndex - second.roundIndex)
    .slice(0, EXAM_FORMATS[type].questionCount);
  const items = shuffleArray(roundRobinQuestions, random).map(({ question }) =>
    createExamItem(question, random),
  );
  return { type, paperId: null, items, currentIndex: 0, previouslyViewedCount: 0 };
}

export function createExamItem(question: Question, random: RandomSource): ExamItem {
  return {
    questionId: question.id,
    choiceOrder: shuffleChoiceIndexes(random),
    chosenIndex: null,
    isFlagged: false,
  };
}

export function getExamId({ type, paperId }: MockExam | ExamResult): ExamId {
  return paperId ?? type;
}

export function isPaperId(examId: ExamId): examId is PaperId {
  return typeof examId === 'number';
}

export function isExamLocked(examId: ExamId, unlockAll: boolean): boolean {
  return examId !== 'short' && !unlockAll;
}

export function getTimeLimitMs(type: ExamType): number {
  return EXAM_FORMATS[type].minuteCount * 60_000;
}

export function countBlankItems(exam: MockExam): number {
  return listBlankIndexes(exam).length;
}

export function listBlankIndexes(exam: MockExam): number[] {
  return exam.items.flatMap((item, itemIndex) => (item.chosenIndex === null ? itemIndex : []));
}

/** Returns `answerCountsByDay` plus the answers of `exam`, which are not in the log yet. */
export function addExamAnswerCounts(
  answerCountsByDay: ReadonlyMap<LocalDay, number>,
  exam: MockExam,
): Map<LocalDay, number> {
  const counts = new Map(answerCountsByDay);
  for (const { answerTime } of exam.items) {
    if (answerTime) counts.set(answerTime.localDay, (counts.get(answerTime.localDay) ?? 0) + 1);
  }
  return counts;
}

export function scoreItems(exam: MockExam, bank: Bank): ScoredItem[] {
  return exam.items.flatMap(({ questionId, chosenIndex }) => {
    const question = bank.questionsById.get(questionId);
    return question
      ? { questionId, chosenIndex, isCorrect: isCorrectChoice(question, chosenIndex) }
      : [];
  });
}

export function calculateScore(items: readonly ScoredItem[]): ExamScore {
  const correctCount = items.filter((item) => item.isCorrect).length;
  // Rounded down, so that a score under the pass mark never displays as the pass mark.
  const percent = Math.floor((correctCount * 100) / items.length);
  return { correctCount, totalCount: items.length, percent, isPassed: percent >= PASS_PERCENT };
}

export function countAnswersToPass({ correctCount, totalCount }: ExamScore): number {
  return Math.ceil((totalCount * PASS_PERCENT) / 100) - correctCount;
}

/** Leaves out the chapters that the exam did not draw from. */
export function calculateChapterScores(
  items: readonly ScoredItem[],
  bank: Bank,
): { chapter: Chapter; score: ExamScore }[] {
  return bank.chapters.flatMap((chapter) => {
    const chapterItems = items.filter(
      ({ questionId }) => bank.questionsById.get(questionId)?.chapter === chapter.id,
    );
    return chapterItems.length > 0 ? [{ chapter, score: calculateScore(chapterItems) }] : [];
  });
}

/** An exam stored by an earlier release can name a question that `bank` no longer has. */
export function restrictExamToBank(exam: MockExam, bank: Bank): MockExam | null {
  const items = exam.items.filter(({ questionId }) => bank.questionsById.has(questionId));
  if (items.length === 0) return null;
  return {
    ...exam,
    items,
    currentIndex: Math.min(exam.currentIndex, items.length - 1),
    previouslyViewedCount: Math.min(exam.previouslyViewedCount, items.length),
  };
}

/** Formats as `M:SS`, rounded up so that a countdown shows 0:00 only when it has expired. */
export function formatDuration(durationMs: number): string {
  const secondCount = Math.ceil(durationMs / 1000);
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}
