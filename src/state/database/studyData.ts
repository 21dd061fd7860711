import { replaceAnswerLog, selectAnswerLog } from './answerLog';
import { replaceBookmarks, selectBookmarks } from './bookmarks';
import type { SqlConnection } from './connection';
import { replaceExamResults, selectExamResults } from './examResults';
import { replaceMemos, selectMemos } from './memos';
import { replaceMockExam } from './mockExam';
import { replaceReviewStates, selectReviewStates } from './reviewStates';
import { replaceSettings, selectSettings } from './settings';
import { replaceStreak, selectStreak } from './streak';
import { replaceStudySet } from './studySet';
import { replaceViewedPaperQuestions, selectViewedPaperQuestionIds } from './viewedPaperQuestions';
import type { ProgressListener } from '../../utils/backup/progressListener';
import type { StudyData } from '../../utils/study/studyData';

export async function readStudyData(
  connection: SqlConnection,
  onProgress?: ProgressListener,
): Promise<StudyData> {
  return {
    examDate: (await selectSettings(connection)).examDate,
    streak: await selectStreak(connection),
    reviewStates: await selectReviewStates(connection),
    memos: await selectMemos(connection),
    bookmarks: await selectBookmarks(connection),
    examResults: await selectExamResults(connection),
    viewedPaperQuestionIds: await selectViewedPaperQuestionIds(connection),
    answerLog: await selectAnswerLog(connection, onProgress),
  };
}

/** Replaces all study data, and discards the unfinished set and exam. Needs a transaction. */
export async function writeStudyData(
  connection: SqlConnection,
  studyData: StudyData,
  onProgress?: ProgressListener,
): Promise<void> {
  const settings = await selectSettings(connection);
  await replaceSettings(connection, { ...settings, examDate: studyData.examDate });
  await replaceStudySet(connection, null);
  await replaceMockExam(connection, null);
  await replaceStreak(connection, studyData.streak);
  await replaceReviewStates(connection, studyData.reviewStates);
  await replaceMemos(connection, studyData.memos);
  await replaceBookmarks(connection, studyData.bookmarks);
  await replaceExamResults(connection, studyData.examResults);
  await replaceViewedPaperQuestions(connection, studyData.viewedPaperQuestionIds);
  await replaceAnswerLog(connection, studyData.answerLog, onProgress);
}
