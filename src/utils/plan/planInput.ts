import type { Bank } from '../content/bank';
import type { ExamResult } from '../exam/mockExam';
import type { LocalDay } from '../localDay';
import type { StudySnapshot } from '../study/studySource';

export type PlanInput = {
  snapshot: StudySnapshot;
  /** Includes locked chapters. */
  fullBank: Bank;
  unlockAll: boolean;
  examDate: LocalDay | null;
  examResults: readonly ExamResult[];
  answerCountsByDay: ReadonlyMap<LocalDay, number>;
};

/** Returns `today` if nothing was answered before it. */
export function getFirstStudyDay({ reviewStates, today }: StudySnapshot): LocalDay {
  let firstDay = today;
  reviewStates.forEach(({ firstAnsweredDay }) => {
    if (firstAnsweredDay < firstDay) firstDay = firstAnsweredDay;
  });
  return firstDay;
}
