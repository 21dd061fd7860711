import { createExamItem, isPaperId, type ExamId, type ExamResult, type MockExam } from './mockExam';
import {
  findQuestions,
  getPaperQuestions,
  PAPER_IDS,
  type Bank,
  type PaperId,
} from '../content/bank';
import type { RandomSource } from '../random';

export type PaperResult = ExamResult & { paperId: PaperId };

/** A paper keeps its question order. Its choices are shuffled at each sitting. */
export function createPaperExam(
  paperId: PaperId,
  bank: Bank,
  viewedQuestionIds: readonly string[],
  random: RandomSource,
): MockExam {
  return {
    type: 'full',
    paperId,
    items: getPaperQuestions(bank, paperId).map((question) => createExamItem(question, random)),
    currentIndex: 0,
    previouslyViewedCount: countViewedQuestions(paperId, bank, viewedQuestionIds),
  };
}

export function countViewedQuestions(
  paperId: PaperId,
  bank: Bank,
  viewedQuestionIds: readonly string[],
): number {
  return findQuestions(bank, viewedQuestionIds).filter((question) => question.paperId === paperId)
    .length;
}

/** Returns the first result of each submitted paper, in the order of submission. */
export function listFirstSittings(results: readonly ExamResult[]): PaperResult[] {
  return results.filter(isPaperResult).filter((result) => !isRetake(result, results));
}

export function findFirstSitting(
  results: readonly ExamResult[],
  paperId: PaperId,
): PaperResult | undefined {
  return results.find((result): result is PaperResult => result.paperId === paperId);
}

export function listSubmittedPaperIds(results: readonly ExamResult[]): PaperId[] {
  return PAPER_IDS.filter((paperId) => findFirstSitting(results, paperId));
}

/** Includes a paper that was started but never submitted. */
export function listUnsatPaperIds(results: readonly ExamResult[]): PaperId[] {
  return PAPER_IDS.filter((paperId) => !findFirstSitting(results, paperId));
}

/** `result` must be an element of `results`. */
export function isRetake(result: ExamResult, results: readonly ExamResult[]): boolean {
  return result.paperId !== null && findFirstSitting(results, result.paperId) !== result;
}

/** Returns `preferredId` unless it is locked or a submitted paper, else the next exam worth sitting. */
export function chooseExamId(
  preferredId: ExamId | null,
  results: readonly ExamResult[],
  unlockAll: boolean,
): ExamId {
  if (!unlockAll) return 'short';
  const unsatPaperIds = listUnsatPaperIds(results);
  if (preferredId && (!isPaperId(preferredId) || unsatPaperIds.includes(preferredId)))
    return preferredId;
  return unsatPaperIds[0] ?? 'full';
}

function isPaperResult(result: ExamResult): result is PaperResult {
  return result.paperId !== null;
}
