import type { ExamResult } from './mockExam';
import { PAPER_IDS, type PaperId } from '../content/bank';

export type PaperResult = ExamResult & { paperId: PaperId };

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

function isPaperResult(result: ExamResult): result is PaperResult {
  return result.paperId !== null;
}
