import { selectAnswerCountsByDay } from './database/answerLog';
import { selectBookmarks } from './database/bookmarks';
import type { SqlConnection } from './database/connection';
import { selectExamResults } from './database/examResults';
import { selectMemos } from './database/memos';
import { selectMockExam } from './database/mockExam';
import { selectQuestionHistories } from './database/questionHistories';
import { selectReviewStates } from './database/reviewStates';
import { selectStreak } from './database/streak';
import { selectStudySet } from './database/studySet';
import { selectViewedPaperQuestionIds } from './database/viewedPaperQuestions';
import type { Bank } from '../utils/content/bank';
import { restrictExamToBank, type ExamResult, type MockExam } from '../utils/exam/mockExam';
import type { LocalDay } from '../utils/localDay';
import type { Bookmark } from '../utils/study/bookmark';
import type { Memo, MemoDraft } from '../utils/study/memo';
import type { QuestionHistories } from '../utils/study/questionHistory';
import { indexByQuestionId } from '../utils/study/questionMap';
import type { ReviewStates } from '../utils/study/reviewState';
import type { Streak } from '../utils/study/streak';
import { restrictSetToBank, type StudySet } from '../utils/study/studySet';

/** The state of each store that a reset or an import replaces. */
export type StudyState = {
  progress: {
    reviewStates: ReviewStates;
    histories: QuestionHistories;
    streak: Streak | null;
    answerCountsByDay: ReadonlyMap<LocalDay, number>;
  };
  studySet: { studySet: StudySet | null };
  exam: {
    exam: MockExam | null;
    elapsedMs: number;
    results: ExamResult[];
    viewedPaperQuestionIds: string[];
  };
  memos: {
    memos: ReadonlyMap<string, Memo>;
    drafts: ReadonlyMap<string, MemoDraft>;
  };
  bookmarks: { bookmarks: ReadonlyMap<string, Bookmark> };
};

export async function readStudyState(connection: SqlConnection, bank: Bank): Promise<StudyState> {
  const studySet = await selectStudySet(connection);
  const { exam, elapsedMs } = await selectMockExam(connection);
  const histories = await selectQuestionHistories(connection, [...bank.questionsById.keys()]);
  return {
    progress: {
      reviewStates: indexByQuestionId(await selectReviewStates(connection)),
      histories: indexByQuestionId(histories),
      streak: await selectStreak(connection),
      answerCountsByDay: await selectAnswerCountsByDay(connection),
    },
    studySet: { studySet: studySet && restrictSetToBank(studySet, bank) },
    exam: {
      exam: exam && restrictExamToBank(exam, bank),
      elapsedMs,
      results: await selectExamResults(connection),
      viewedPaperQuestionIds: await selectViewedPaperQuestionIds(connection),
    },
    memos: { memos: indexByQuestionId(await selectMemos(connection)), drafts: new Map() },
    bookmarks: { bookmarks: indexByQuestionId(await selectBookmarks(connection)) },
  };
}
