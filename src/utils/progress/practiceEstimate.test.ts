import { calculatePracticeEstimate } from './practiceEstimate';
import {
  bankWithPapers,
  createStudySnapshot,
  freeBank,
  fullBank,
} from '../../../tests/support/fixedBank';
import { listIdRange, listPaperQuestionIds } from '../../../tests/support/fixedContent';
import { createHistory, createReviewState, TODAY } from '../../../tests/support/testData';
import type { QuestionHistory } from '../study/questionHistory';
import { indexByQuestionId } from '../study/questionMap';
import type { ReviewState } from '../study/reviewState';

type SeenQuestion = ReviewState & QuestionHistory;

const ALL_IDS = fullBank.questions.map(({ id }) => id);
const ALWAYS_WRONG = { repetitions: 0, isFirstAttemptCorrect: false, isLastAnswerCorrect: false };

/** By default each was answered correctly today. */
function createSeen(questionIds: string[], overrides: Partial<SeenQuestion> = {}): SeenQuestion[] {
  return questionIds.map((id) => ({
    ...createReviewState(id),
    ...createHistory(id, { lastAnsweredDay: TODAY }),
    ...overrides,
  }));
}

function listFirstTenIds(chapterIds: number[]) {
  return chapterIds.flatMap((chapterId) => listIdRange(chapterId, 1, 10));
}

function getEstimate(seenQuestions: SeenQuestion[], bank = bankWithPapers) {
  const histories = indexByQuestionId(seenQuestions);
  return calculatePracticeEstimate(
    createStudySnapshot(seenQuestions, { bank, histories }),
    bankWithPapers,
  );
}

describe('calculatePracticeEstimate without 10 seen questions in every chapter', () => {
  it('lists each short chapter with its remaining count, paper questions excluded', () => {
    const seenIds = [
      ...listFirstTenIds([1, 2, 4, 5]),
      ...listIdRange(3, 1, 9),
      ...listPaperQuestionIds(1),
    ];

    expect(getEstimate(createSeen(seenIds))).toMatchObject({
      shortfalls: [
        { chapter: { id: 3 }, remainingCount: 1 },
        { chapter: { id: 6 }, remainingCount: 10 },
      ],
    });
  });

  it('counts no question of a locked chapter as seen', () => {
    expect(getEstimate(createSeen(ALL_IDS), freeBank)).toHaveProperty('shortfalls.length', 5);
  });
});

describe('calculatePracticeEstimate with every question seen', () => {
  it.each<[number, string, Partial<SeenQuestion>]>([
    [25, 'a miss and its correct repeat', { repetitions: 0 }],
    [25, 'an ungraded miss', { repetitions: 3, isLastAnswerCorrect: false }],
    [75, '7 days, at a 1-day interval', { lastAnsweredDay: '2027-10-03', studiedDayCount: 30 }],
    [
      75,
      '14 days, at a 6-day interval and 2 studied days',
      { lastAnsweredDay: '2027-09-26', intervalDays: 6, studiedDayCount: 2 },
    ],
    [
      89,
      '14 days, at a 6-day interval and 30 studied days',
      { lastAnsweredDay: '2027-09-26', intervalDays: 6, studiedDayCount: 30 },
    ],
  ])('is %i%% ± 10 after %s', (expectedPercent, _name, overrides) => {
    expect(getEstimate(createSeen(ALL_IDS, overrides))).toEqual({
      status: 'estimated',
      lowPercent: expectedPercent - 10,
      highPercent: expectedPercent + 10,
    });
  });

  it.each([TODAY, '2027-10-17'])(
    'stays within 100%% when all were correct on %s',
    (lastAnsweredDay) => {
      const estimate = getEstimate(createSeen(ALL_IDS, { lastAnsweredDay }));

      expect(estimate).toMatchObject({ lowPercent: 90, highPercent: 100 });
    },
  );

  it("ignores a paper's misses", () => {
    const paperMisses = createSeen(listPaperQuestionIds(1), ALWAYS_WRONG);

    expect(getEstimate([...createSeen(ALL_IDS), ...paperMisses])).toMatchObject({ lowPercent: 90 });
  });
});

describe('calculatePracticeEstimate with 10 seen questions in every chapter', () => {
  it("gives an unseen question its own chapter's first-attempt rate, at least 0.25", () => {
    const estimate = getEstimate([
      ...createSeen(listFirstTenIds([1, 2, 3])),
      ...createSeen(listFirstTenIds([4, 5, 6]), ALWAYS_WRONG),
    ]);

    // (3 × (10 + 40 × 11 / 12) + 3 × 50 × 0.25) / 300 = 0.59
    expect(estimate).toMatchObject({ lowPercent: 49, highPercent: 69 });
  });
});
