import { createQuestionEntry, listPaperQuestionIds } from './fixedContent';
import { YESTERDAY } from './testData';
import type { PaperId } from '../../src/utils/content/bank';
import type { ExamResult, ScoredItem } from '../../src/utils/exam/mockExam';

/** By default a short exam of one correct answer, submitted YESTERDAY. */
export function createExamResult(overrides: Partial<ExamResult> = {}): ExamResult {
  return {
    type: 'short',
    paperId: null,
    submittedAt: new Date(`${YESTERDAY}T12:00`).toISOString(),
    durationMs: 300_000,
    items: createScoredItems(['c1-001'], 1),
    flaggedQuestionIds: [],
    practicedCount: 0,
    ...overrides,
  };
}

/** A sitting of a paper of the fixed content, with its first `correctCount` questions correct. */
export function createPaperResult(
  paperId: PaperId,
  correctCount: number,
  overrides: Partial<ExamResult> = {},
) {
  const items = createScoredItems(listPaperQuestionIds(paperId), correctCount);
  return createExamResult({ type: 'full', paperId, items, ...overrides });
}

/** The first `correctCount` items are correct, and the rest are wrong. */
function createScoredItems(questionIds: string[], correctCount: number): ScoredItem[] {
  return questionIds.map((questionId, itemIndex) => {
    const { correctIndex } = createQuestionEntry(questionId);
    const isCorrect = itemIndex < correctCount;
    return { questionId, chosenIndex: (correctIndex + (isCorrect ? 0 : 1)) % 4, isCorrect };
  });
}
