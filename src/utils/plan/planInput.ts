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

/** True from the day after the exam until the user answers a question again. */
export function isIdleAfterExam({ snapshot, examDate, answerCountsByDay }: PlanInput): boolean {
  if (examDate === null || examDate >= snapshot.today) return false;
  return [...answerCountsByDay.keys()].every((day) => day <= examDate);
}
