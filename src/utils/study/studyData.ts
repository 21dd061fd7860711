import type { Answer } from './answer';
import type { Bookmark } from './bookmark';
import type { Memo } from './memo';
import type { ReviewState } from './reviewState';
import type { Streak } from './streak';
import type { ExamResult } from '../exam/mockExam';
import type { LocalDay } from '../localDay';

/** What a backup holds and an import replaces. Entitlements are never part of it. */
export type StudyData = {
  examDate: LocalDay | null;
  streak: Streak | null;
  reviewStates: ReviewState[];
  memos: Memo[];
  bookmarks: Bookmark[];
  examResults: ExamResult[];
  /** Outlives an abandoned attempt, so that its paper is not reported as unopened. */
  viewedPaperQuestionIds: string[];
  answerLog: Answer[];
};

export const EMPTY_STUDY_DATA: StudyData = {
  examDate: null,
  streak: null,
  reviewStates: [],
  memos: [],
  bookmarks: [],
  examResults: [],
  viewedPaperQuestionIds: [],
  answerLog: [],
};
