import { calculateExamPlan } from './examPlan';
import { createStudySnapshot, freeBank } from '../../../tests/support/fixedBank';
import { listIdRange } from '../../../tests/support/fixedContent';
import { createReviewState, TODAY, YESTERDAY } from '../../../tests/support/testData';
import { listLocalDays, type LocalDay } from '../localDay';
import type { ReviewState } from '../study/reviewState';

/** 13 days after TODAY, which leaves 10 days for new questions. */
const EXAM_DATE = '2027-10-23';

function createSeenStates(questionIds: string[], firstAnsweredDay: LocalDay) {
  return questionIds.map((questionId) => createReviewState(questionId, { firstAnsweredDay }));
}

/** For a free user, who has 50 unlocked questions. */
function getRemainingNewCount(states: ReviewState[], examDate = EXAM_DATE, today = TODAY) {
  const plan = calculateExamPlan(examDate, createStudySnapshot(states, { bank: freeBank, today }));
  if (plan.phase !== 'learning') throw new Error(`phase must be learning, received ${plan.phase}`);
  return plan.remainingNewCount;
}

describe('calculateExamPlan', () => {
  it.each([
    [null, { phase: 'unset' }],
    ['2027-10-23', { phase: 'learning', remainingDayCount: 13, remainingNewCount: 30 }],
    ['2027-10-14', { phase: 'learning', remainingDayCount: 4, remainingNewCount: 300 }],
    ['2027-10-13', { phase: 'finalDays', remainingDayCount: 3 }],
    ['2027-10-11', { phase: 'finalDays', remainingDayCount: 1 }],
    ['2027-10-10', { phase: 'examDay' }],
    ['2027-10-09', { phase: 'past' }],
  ])('on 2027-10-10 with the exam date %s returns %j', (examDate, expectedPlan) => {
    expect(calculateExamPlan(examDate, createStudySnapshot())).toEqual(expectedPlan);
  });
});

describe('remainingNewCount', () => {
  it('ignores locked questions, seen or not', () => {
    expect(getRemainingNewCount(createSeenStates(listIdRange(2, 1, 20), TODAY))).toBe(5);
  });

  it.each([
    [4, 1],
    [1, 4],
    [0, 5],
    [0, 9],
  ])('counts down from 5 to %i after %i new questions today', (expectedCount, seenCount) => {
    const states = createSeenStates(listIdRange(1, 1, seenCount), TODAY);

    expect(getRemainingNewCount(states)).toBe(expectedCount);
  });

  it('does not count down after a review', () => {
    const reviewedState = createReviewState('c1-001', { lastAnsweredAt: `${TODAY}T03:00:00.000Z` });

    expect(getRemainingNewCount([reviewedState])).toBe(5);
  });

  it('is 0 when every unlocked question has been seen', () => {
    expect(getRemainingNewCount(createSeenStates(listIdRange(1, 1, 50), YESTERDAY))).toBe(0);
  });

  it('rises after days without study', () => {
    expect(getRemainingNewCount([], EXAM_DATE, '2027-10-15')).toBe(10);
  });

  it('covers all 50 questions before the last three days when it is met every day', () => {
    const unseenIds = listIdRange(1, 1, 50);
    const states: ReviewState[] = [];
    const dailyCounts: number[] = [];

    for (const today of listLocalDays('2027-10-10', 4)) {
      const newCount = getRemainingNewCount(states, '2027-10-17', today);
      states.push(...createSeenStates(unseenIds.splice(0, newCount), today));
      dailyCounts.push(newCount);
    }

    expect(dailyCounts).toEqual([13, 13, 12, 12]);
  });
});
