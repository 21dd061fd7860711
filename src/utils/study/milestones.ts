import { getCurrentStreak, type StreakHistory } from './streak';
import type { StudySet } from './studySet';
import { getUnseenIds, type StudySnapshot } from './studySource';
import { findChapter, type Bank, type Chapter, type Question } from '../content/bank';
import type { LocalDay } from '../localDay';

export const STREAK_MILESTONES = [3, 7, 14, 30, 100] as const;

export type StreakMilestone = (typeof STREAK_MILESTONES)[number];

/** Returns the chapter of `question` if it is that chapter's only unseen practice question. */
export function findChapterIdFinishedBy(
  question: Question,
  snapshot: StudySnapshot,
): number | undefined {
  if (question.paperId || snapshot.reviewStates.has(question.id)) return undefined;
  const chapterId = question.chapter;
  return getUnseenIds(snapshot, chapterId).length === 1 ? chapterId : undefined;
}

/** Returns the milestone that the streak rose to between `previous` and `next`. */
export function findReachedStreakMilestone(
  previous: StreakHistory,
  next: StreakHistory,
  today: LocalDay,
): StreakMilestone | undefined {
  if (previous.answerCountsByDay.has(today)) return undefined;
  const streak = getCurrentStreak(next, today);
  return STREAK_MILESTONES.find(
    (milestone) => milestone === streak && milestone > getCurrentStreak(previous, today),
  );
}

/** Returns the last chapter that an answer of the set finished. */
export function findFinishedChapter({ answers }: StudySet, bank: Bank): Chapter | undefined {
  const chapterId = answers.flatMap((answer) => answer.finishedChapterId ?? []).at(-1);
  return chapterId === undefined ? undefined : findChapter(bank, chapterId);
}

/** A set resumed on a later day can hold a milestone that is no longer the streak. */
export function findStreakMilestone(
  { answers }: StudySet,
  currentStreak: number,
): StreakMilestone | undefined {
  return answers.find((answer) => answer.streakMilestone === currentStreak)?.streakMilestone;
}
