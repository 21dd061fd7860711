import { countBlankItems, type MockExam } from './mockExam';

/** Why the grid is open: the candidate asked for it, or a submission needs confirmation. */
export type OverviewStep = 'browse' | 'confirmFlags' | 'confirmBlanks';

/** Returns the step that a submit request shows after `step`, or null if it can go ahead. */
export function getNextOverviewStep(
  exam: MockExam,
  step: OverviewStep | null,
): OverviewStep | null {
  if (step === 'confirmBlanks') return null;
  if (countBlankItems(exam) > 0) return 'confirmBlanks';
  return step === null && exam.items.some((item) => item.isFlagged) ? 'confirmFlags' : null;
}

/** The answer to the last blank can commit after `step` was chosen. */
export function resolveOverviewStep(exam: MockExam, step: OverviewStep): OverviewStep {
  return step === 'confirmBlanks' && countBlankItems(exam) === 0 ? 'browse' : step;
}

/** Returns the index of the item that the grid opens at. */
export function getOverviewIndex(exam: MockExam, step: OverviewStep): number {
  return step === 'browse'
    ? exam.currentIndex
    : exam.items.findIndex((item) => item.isFlagged || item.chosenIndex === null);
}
