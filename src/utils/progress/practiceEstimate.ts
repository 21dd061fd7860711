import { getChapterQuestions, type Bank, type Chapter, type Question } from '../content/bank';
import { countDaysBetween, type LocalDay } from '../localDay';
import { convertToPercent, sumNumbers } from '../math';
import type { QuestionHistory } from '../study/questionHistory';
import { findReviewStates, type ReviewState } from '../study/reviewState';
import type { StudySnapshot } from '../study/studySource';

export const MIN_SEEN_COUNT_PER_CHAPTER = 10;
const GUESS_PROBABILITY = 0.25;
/** Recall above a guess halves after this many review intervals. */
const HALF_LIFE_INTERVAL_COUNT = 14;
const MARGIN_PERCENT = 10;

type ChapterShortfall = { chapter: Chapter; remainingCount: number };

export type PracticeEstimate =
  | { status: 'insufficientData'; shortfalls: ChapterShortfall[] }
  | { status: 'estimated'; lowPercent: number; highPercent: number };

/** Estimates the score on the practice questions of `fullBank`. A locked chapter has none seen. */
export function calculatePracticeEstimate(
  snapshot: StudySnapshot,
  fullBank: Bank,
): PracticeEstimate {
  const { bank, reviewStates } = snapshot;
  const chapterEntries = fullBank.chapters.map((chapter) => {
    const questions = getChapterQuestions(bank, chapter.id);
    const seenCount = findReviewStates(questions, reviewStates).length;
    return { chapter, questions, remainingCount: MIN_SEEN_COUNT_PER_CHAPTER - seenCount };
  });
  const shortfalls = chapterEntries.filter(({ remainingCount }) => remainingCount > 0);
  if (shortfalls.length > 0) return { status: 'insufficientData', shortfalls };

  const correctCount = sumNumbers(
    chapterEntries.map(({ questions }) => estimateCorrectCount(questions, snapshot)),
  );
  const percent = convertToPercent(correctCount / fullBank.questions.length);
  return {
    status: 'estimated',
    lowPercent: percent - MARGIN_PERCENT,
    highPercent: Math.min(100, percent + MARGIN_PERCENT),
  };
}

function estimateCorrectCount(
  chapterQuestions: readonly Question[],
  { reviewStates, histories, today }: StudySnapshot,
): number {
  const unseenProbability = estimateUnseenProbability(
    findReviewStates(chapterQuestions, reviewStates),
  );
  return sumNumbers(
    chapterQuestions.map(({ id }) => {
      const state = reviewStates.get(id);
      const history = histories.get(id);
      return state && history ? estimateSeenProbability(state, history, today) : unseenProbability;
    }),
  );
}

function estimateSeenProbability(
  { repetitions, intervalDays }: ReviewState,
  { isLastAnswerCorrect, lastAnsweredDay, studiedDayCount }: QuestionHistory,
  today: LocalDay,
): number {
  if (repetitions === 0 || !isLastAnswerCorrect) return GUESS_PROBABILITY;
  const daysSinceAnswer = Math.max(0, countDaysBetween(lastAnsweredDay, today));
  // Early answers inflate intervalDays: six consecutive days give 238.
  const halfLifeDays = HALF_LIFE_INTERVAL_COUNT * Math.min(intervalDays, studiedDayCount);
  return GUESS_PROBABILITY + (1 - GUESS_PROBABILITY) / (1 + daysSinceAnswer / halfLifeDays);
}

function estimateUnseenProbability(states: readonly ReviewState[]): number {
  const firstAttemptCorrectCount = states.filter((state) => state.isFirstAttemptCorrect).length;
  return Math.max(GUESS_PROBABILITY, (firstAttemptCorrectCount + 1) / (states.length + 2));
}
