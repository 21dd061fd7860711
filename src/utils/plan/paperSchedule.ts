import { FINAL_DAY_COUNT } from './newQuestionPace';
import { getFirstStudyDay, type PlanInput } from './planInput';
import type { PaperId } from '../content/bank';
import type { ExamResult } from '../exam/mockExam';
import { listFirstSittings, listUnsatPaperIds } from '../exam/papers';
import { addLocalDays, countDaysBetween, getLocalDay, type LocalDay } from '../localDay';

/** Keeps the papers near a distant exam, when most chapters have been studied. */
const MAX_INTERVAL_DAYS = 7;
/** A later paper would leave no day to review its misses. */
const MIN_DAYS_BEFORE_EXAM = 2;

/** An overdue paper was scheduled before today, and its `day` is the next possible one. */
export type PlannedPaper = { paperId: PaperId; day: LocalDay; isOverdue: boolean };

type Sitting = { paperId: PaperId; day: LocalDay };

/**
 * Spaces the unsat papers evenly from the latest first sitting, else the first study day, to the
 * first of the final days. Neither end is today, so a planned day stays fixed until it has passed.
 */
export function schedulePapers(input: PlanInput): PlannedPaper[] {
  const { snapshot, unlockAll, examDate, examResults } = input;
  if (!examDate || !unlockAll) return [];
  const { today } = snapshot;
  const paperIds = listUnsatPaperIds(examResults);
  const startDay = findLatestSitting(examResults)?.day ?? getFirstStudyDay(snapshot);

  // Offsets are in days from today. A startDay in the future comes from a wrong clock.
  const startOffset = Math.min(0, countDaysBetween(today, startDay));
  const examOffset = countDaysBetween(today, examDate);
  const lastOffset = examOffset - FINAL_DAY_COUNT;
  const intervalCount = paperIds.length - 1;
  const scheduledOffset =
    lastOffset - intervalCount * calculateInterval(lastOffset - startOffset, paperIds.length);
  const firstOffset = Math.max(scheduledOffset, startOffset + 1, 0);
  const intervalDays = calculateInterval(lastOffset - firstOffset, intervalCount);

  return paperIds.flatMap((paperId, paperIndex) => {
    const offset = firstOffset + paperIndex * intervalDays;
    if (offset > examOffset - MIN_DAYS_BEFORE_EXAM) return [];
    const isOverdue = paperIndex === 0 && scheduledOffset < 0;
    return { paperId, day: addLocalDays(today, offset), isOverdue };
  });
}

/** Ignores retakes. */
export function findLatestSitting(examResults: readonly ExamResult[]): Sitting | undefined {
  const result = listFirstSittings(examResults).at(-1);
  return result && { paperId: result.paperId, day: getLocalDay(new Date(result.submittedAt)) };
}

function calculateInterval(dayCount: number, intervalCount: number): number {
  const intervalDays = Math.floor(dayCount / Math.max(1, intervalCount));
  return Math.max(1, Math.min(MAX_INTERVAL_DAYS, intervalDays));
}
