import {
  calculateChapterScores,
  calculateScore,
  countBlankItems,
  createMockExam,
  formatDuration,
  getTimeLimitMs,
  isExamLocked,
  restrictExamToBank,
  scoreItems,
  type ExamType,
  type MockExam,
} from './mockExam';
import { createSeededRandom } from '../../../dev/seededRandom';
import { freeBank, fullBank } from '../../../tests/support/fixedBank';
import { createBank } from '../content/bank';

function drawQuestionIds(type: ExamType, bank = fullBank, random = createSeededRandom(7)) {
  return createMockExam(type, bank, random).items.map((item) => item.questionId);
}

function countByChapter(questionIds: string[]) {
  return fullBank.chapters.map(
    (chapter) => questionIds.filter((id) => id.startsWith(`c${chapter.id}-`)).length,
  );
}

/** Index 0 is the correct choice, and null is a blank. */
function createAnsweredExam(chosenIndexById: Record<string, number | null>): MockExam {
  const items = Object.entries(chosenIndexById).map(([questionId, chosenIndex]) => ({
    questionId,
    chosenIndex,
    choiceOrder: [3, 2, 1, 0],
    isFlagged: false,
  }));
  return { type: 'short', paperId: null, items, currentIndex: 0, previouslyViewedCount: 0 };
}

describe('createMockExam', () => {
  it.each([
    ['full', [16, 16, 17, 17, 17, 17]],
    ['short', [3, 3, 3, 3, 4, 4]],
  ] as const)('draws a %s exam with the chapter counts %j', (type, expectedCounts) => {
    expect(countByChapter(drawQuestionIds(type)).sort()).toEqual(expectedCounts);
  });

  it('draws the short exam of a free user from chapter 1 only', () => {
    expect(countByChapter(drawQuestionIds('short', freeBank))).toEqual([20, 0, 0, 0, 0, 0]);
  });

  it('draws no question twice', () => {
    expect(new Set(drawQuestionIds('full')).size).toBe(100);
  });

  it('fills the exam from other chapters when one has too few valid questions', () => {
    const bank = createBank({ ...fullBank, questions: fullBank.questions.slice(0, 255) });

    expect(countByChapter(drawQuestionIds('full', bank))).toEqual([19, 19, 19, 19, 19, 5]);
  });

  it('can draw every question of the bank', () => {
    const random = createSeededRandom(7);

    const idsByExam = Array.from({ length: 40 }, () => drawQuestionIds('full', fullBank, random));

    expect(new Set(idsByExam.flat()).size).toBe(300);
  });

  it('starts at the first item, with nothing answered or flagged', () => {
    const exam = createMockExam('short', fullBank, createSeededRandom(7));

    expect(exam.currentIndex).toBe(0);
    expect(exam.items).toMatchObject(new Array(20).fill({ chosenIndex: null, isFlagged: false }));
  });

  it('shuffles the choices of each item separately', () => {
    const exam = createMockExam('full', fullBank, createSeededRandom(7));

    const correctPositions = exam.items.map((item) => item.choiceOrder.indexOf(0));
    expect(new Set(correctPositions)).toEqual(new Set([0, 1, 2, 3]));
  });
});

describe('isExamLocked', () => {
  it.each([
    [true, 'full', false],
    [false, 'full', true],
    [false, 'short', false],
  ] as const)('is %s for a %s exam when unlockAll is %s', (expectedIsLocked, type, unlockAll) => {
    expect(isExamLocked(type, unlockAll)).toBe(expectedIsLocked);
  });
});

describe('getTimeLimitMs', () => {
  it('allows 60 minutes for a full exam and 12 for a short one', () => {
    expect([getTimeLimitMs('full'), getTimeLimitMs('short')]).toEqual([3_600_000, 720_000]);
  });
});

describe('countBlankItems', () => {
  it('counts null, but not index 0, as a blank', () => {
    const exam = createAnsweredExam({ 'c1-001': 0, 'c1-002': null, 'c1-003': null });

    expect(countBlankItems(exam)).toBe(2);
  });
});

describe('scoreItems', () => {
  it.each([
    ['the keyed choice as correct, at any shuffled position', 2, true],
    ['another choice as wrong', 3, false],
    ['a blank as wrong', null, false],
  ])('scores %s', (_name, chosenIndex, isCorrect) => {
    const items = scoreItems(createAnsweredExam({ 'c1-001': chosenIndex }), fullBank);

    expect(items).toEqual([{ questionId: 'c1-001', chosenIndex, isCorrect }]);
  });
});

describe('calculateScore', () => {
  it.each([
    { correctCount: 70, totalCount: 100, percent: 70, isPassed: true },
    { correctCount: 69, totalCount: 100, percent: 69, isPassed: false },
    { correctCount: 14, totalCount: 20, percent: 70, isPassed: true },
    { correctCount: 13, totalCount: 20, percent: 65, isPassed: false },
    { correctCount: 0, totalCount: 20, percent: 0, isPassed: false },
    // 69.7% must not round up to the pass mark.
    { correctCount: 69, totalCount: 99, percent: 69, isPassed: false },
    // 0.58 × 100 is 57.99999999999999 in floating point.
    { correctCount: 58, totalCount: 100, percent: 58, isPassed: false },
  ])('scores $correctCount of $totalCount as $percent, isPassed $isPassed', (expectedScore) => {
    const items = fullBank.questions.slice(0, expectedScore.totalCount).map(({ id }, index) => {
      const isCorrect = index < expectedScore.correctCount;
      return { questionId: id, chosenIndex: isCorrect ? 0 : 1, isCorrect };
    });

    expect(calculateScore(items)).toEqual(expectedScore);
  });
});

describe('calculateChapterScores', () => {
  it('scores only the chapters that the exam drew from, in chapter order', () => {
    const exam = createAnsweredExam({ 'c4-001': 2, 'c1-001': 2, 'c4-002': null });

    const chapterScores = calculateChapterScores(scoreItems(exam, fullBank), fullBank);

    expect(chapterScores).toMatchObject([
      { chapter: { id: 1 }, score: { correctCount: 1, totalCount: 1 } },
      { chapter: { id: 4 }, score: { correctCount: 1, totalCount: 2 } },
    ]);
  });
});

describe('restrictExamToBank', () => {
  const storedExam = createAnsweredExam({ 'c1-001': 2, 'c1-002': null, 'c1-999': 1 });

  it('removes a missing question and keeps the other answers', () => {
    expect(restrictExamToBank(storedExam, fullBank)?.items).toMatchObject([
      { questionId: 'c1-001', chosenIndex: 2 },
      { questionId: 'c1-002', chosenIndex: null },
    ]);
  });

  it('clamps currentIndex to the last remaining item', () => {
    expect(restrictExamToBank({ ...storedExam, currentIndex: 2 }, fullBank)?.currentIndex).toBe(1);
  });

  it('returns null when no question remains', () => {
    expect(restrictExamToBank(createAnsweredExam({ 'c2-001': 0 }), freeBank)).toBeNull();
  });
});

describe('formatDuration', () => {
  it.each([
    [0, '0:00'],
    [1, '0:01'],
    [59_001, '1:00'],
    [65_000, '1:05'],
    [3_600_000, '60:00'],
  ])('formats %i ms as %s', (durationMs, expectedText) => {
    expect(formatDuration(durationMs)).toBe(expectedText);
  });
});
