import type { AnswerMode } from './answer';
import { getMasteryStatus } from './mastery';
import type { QuestionHistories } from './questionHistory';
import { findReviewStates, isDue, type ReviewState, type ReviewStates } from './reviewState';
import {
  getChapterQuestions,
  getReviewableQuestions,
  getTopicQuestions,
  type Bank,
  type Question,
} from '../content/bank';
import { getLessonQuestions } from '../content/lesson';
import { getLocalDay, type LocalDay } from '../localDay';
import { shuffleArray, type RandomSource } from '../random';

export const NEW_SET_SIZE = 10;
export const RANDOM_SET_SIZES = [10, 20, 50] as const;
export const REVIEW_SET_SIZE = 20;
export const WEAK_SET_SIZE = 10;

/** Describes which questions a set is drawn from. */
export type StudySource =
  | { type: 'new'; chapterId: number }
  | { type: 'review'; chapterId?: number }
  | { type: 'chapter'; chapterId: number }
  | { type: 'topic'; chapterId: number; topicId: string }
  | { type: 'lesson'; chapterId: number; lessonId: string }
  | { type: 'random'; chapterIds: number[]; setSize: number }
  | { type: 'bookmarks' }
  | { type: 'weak' };

/** What the study rules read. `bank` holds the unlocked chapters only. */
export type StudySnapshot = {
  bank: Bank;
  reviewStates: ReviewStates;
  histories: QuestionHistories;
  today: LocalDay;
};

export const ANSWER_MODE_BY_SOURCE_TYPE: Record<StudySource['type'], AnswerMode> = {
  new: 'chapter',
  review: 'review',
  chapter: 'chapter',
  topic: 'chapter',
  lesson: 'chapter',
  random: 'random',
  bookmarks: 'bookmarks',
  weak: 'weak_questions',
};

/** Returns the question ids of the next set from `source`. A short pool gives a shorter set. */
export function selectQuestionIds(
  source: StudySource,
  snapshot: StudySnapshot,
  bookmarkedIds: readonly string[],
  random: RandomSource,
): string[] {
  const { bank } = snapshot;
  switch (source.type) {
    case 'new':
      return getUnseenIds(snapshot, source.chapterId).slice(0, NEW_SET_SIZE);
    case 'review':
      return getReviewSetIds(snapshot, source.chapterId);
    case 'chapter':
      return getIds(getChapterQuestions(bank, source.chapterId));
    case 'topic':
      return getIds(getTopicQuestions(bank, source.topicId));
    case 'lesson':
      return getIds(getLessonQuestions(bank, source.lessonId));
    case 'random':
      return shuffleArray(getRandomPoolIds(bank, source.chapterIds), random).slice(
        0,
        source.setSize,
      );
    case 'bookmarks': {
      const pool = bookmarkedIds.filter((questionId) => bank.questionsById.has(questionId));
      return shuffleArray(pool, random);
    }
    case 'weak':
      return getWeakIds(snapshot).slice(0, WEAK_SET_SIZE);
  }
}

export function getRandomPoolIds(bank: Bank, chapterIds: readonly number[]): string[] {
  return getIds(bank.questions.filter(({ chapter }) => chapterIds.includes(chapter)));
}

/**
 * Returns the most recently studied chapter with unseen questions, else the first with some. Only
 * first answers count, so that reviews, which span the chapters, do not change it.
 */
export function findNextChapterId(snapshot: StudySnapshot): number | undefined {
  const getLatestFirstAnswerKey = (chapterId: number): string => {
    const questions = getChapterQuestions(snapshot.bank, chapterId);
    const states = findReviewStates(questions, snapshot.reviewStates);
    return states.map(getFirstAnswerSortKey).sort().at(-1) ?? '';
  };
  return snapshot.bank.chapters
    .filter(({ id }) => getUnseenIds(snapshot, id).length > 0)
    .map(({ id }) => ({ id, sortKey: getLatestFirstAnswerKey(id) }))
    .sort((first, second) => compareIsoDates(second.sortKey, first.sortKey))[0]?.id;
}

/** Once a question is answered on a later day, only the day of its first answer is known. */
function getFirstAnswerSortKey({ firstAnsweredDay, lastAnsweredAt }: ReviewState): string {
  const isTimeKnown = getLocalDay(new Date(lastAnsweredAt)) === firstAnsweredDay;
  return isTimeKnown ? `${firstAnsweredDay} ${lastAnsweredAt}` : firstAnsweredDay;
}

/** Orders the weak questions: those not yet answered today first, then the most missed. */
export function getWeakIds(snapshot: StudySnapshot): string[] {
  const { bank, reviewStates, histories, today } = snapshot;
  const weakIds = findReviewStates(getReviewableQuestions(bank), reviewStates)
    .filter(({ questionId }) => getMasteryStatus(questionId, snapshot) === 'weak')
    .sort((first, second) => second.timesWrong - first.timesWrong)
    .map((state) => state.questionId);
  const isAnsweredToday = (id: string): boolean => histories.get(id)?.lastAnsweredDay === today;
  return [...weakIds.filter((id) => !isAnsweredToday(id)), ...weakIds.filter(isAnsweredToday)];
}

/** Those whose last graded answer was wrong come first, newest first; then by oldest due date. */
export function getReviewSetIds(snapshot: StudySnapshot, chapterId?: number): string[] {
  const dueStates = getDueStates(snapshot, chapterId);
  const missedStates = dueStates
    .filter((state) => state.repetitions === 0)
    .sort(
      (first, second) =>
        compareIsoDates(second.dueDate, first.dueDate) ||
        compareIsoDates(second.lastAnsweredAt, first.lastAnsweredAt),
    );
  const otherStates = dueStates
    .filter((state) => state.repetitions > 0)
    .sort((first, second) => compareIsoDates(first.dueDate, second.dueDate));
  return [...missedStates, ...otherStates]
    .slice(0, REVIEW_SET_SIZE)
    .map((state) => state.questionId);
}

function getDueStates(
  { bank, reviewStates, today }: StudySnapshot,
  chapterId?: number,
): ReviewState[] {
  const questions = getReviewableQuestions(bank, chapterId);
  return findReviewStates(questions, reviewStates).filter((state) => isDue(state, today));
}

export function getUnseenIds({ bank, reviewStates }: StudySnapshot, chapterId: number): string[] {
  return getIds(getChapterQuestions(bank, chapterId)).filter((id) => !reviewStates.has(id));
}

function getIds(questions: readonly Question[]): string[] {
  return questions.map((question) => question.id);
}

function compareIsoDates(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}
