import { commitChange, type CommitResult } from './commitChange';
import { showToast } from './toast';
import type { ProgressListener } from '../../utils/backup/progressListener';
import { EMPTY_STUDY_DATA, type StudyData } from '../../utils/study/studyData';
import { writeStudyData } from '../database/studyData';
import type { Stores } from '../stores';
import { readStudyState } from '../studyState';

/** Keeps the entitlements and the settings, the exam date included. */
export async function resetProgress(stores: Stores): Promise<void> {
  const { examDate } = stores.settings.getState();
  const commitResult = await replaceStudyData(stores, { ...EMPTY_STUDY_DATA, examDate });
  if (commitResult === 'failed') return;
  showToast(stores, { tone: 'success', text: stores.i18n.t('reset.done') });
}

/** Replaces all study data in one transaction, and discards the unfinished set and exam. */
export function replaceStudyData(
  stores: Stores,
  studyData: StudyData,
  onProgress?: ProgressListener,
): Promise<CommitResult> {
  return commitChange(stores, async (connection) => {
    await writeStudyData(connection, studyData, onProgress);
    const studyState = await readStudyState(connection, stores.bank);

    return () => {
      stores.settings.setState({ examDate: studyData.examDate });
      stores.progress.setState(studyState.progress);
      stores.studySet.setState(studyState.studySet);
      stores.exam.setState(studyState.exam);
      stores.memos.setState(studyState.memos);
      stores.bookmarks.setState(studyState.bookmarks);
    };
  });
}
