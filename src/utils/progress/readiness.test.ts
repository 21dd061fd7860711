import { calculateReadiness } from './readiness';
import { createStudySnapshot, freeBank, fullBank } from '../../../tests/support/fixedBank';
import { createReviewState } from '../../../tests/support/testData';
import type { ReviewState } from '../study/reviewState';

const BANK_SIZE = 300;
const ALWAYS_WRONG = { repetitions: 0, timesCorrect: 0, isFirstAttemptCorrect: false };
const CORRECT_TODAY = { lastAnsweredAt: '2027-10-10T03:00:00.000Z' };

function createSeenStates(seenCount: number, overrides: Partial<ReviewState> = {}) {
  return fullBank.questions.slice(0, seenCount).map(({ id }) => createReviewState(id, overrides));
}

function getReadiness(states: ReviewState[], bank = fullBank) {
  return calculateReadiness(createStudySnapshot(states, { bank }), BANK_SIZE);
}

describe('calculateReadiness below 50 seen questions', () => {
  it.each([
    [50, 0],
    [1, 49],
  ])('reports %i remaining after %i', (remainingCount, seenCount) => {
    const readiness = getReadiness(createSeenStates(seenCount));

    expect(readiness).toEqual({ status: 'insufficientData', remainingCount });
  });

  it('does not count a question that is missing from the bank as seen', () => {
    const states = [...createSeenStates(49), createReviewState('c1-999')];

    expect(getReadiness(states).status).toBe('insufficientData');
  });
});

describe('calculateReadiness with every question seen', () => {
  it('is 25%, from 15 to 35, when every answer was wrong', () => {
    const readiness = getReadiness(createSeenStates(300, ALWAYS_WRONG));

    expect(readiness).toEqual({
      status: 'estimated',
      percent: 25,
      lowPercent: 15,
      highPercent: 35,
    });
  });

  it('uses the last graded answer, not the lifetime share correct', () => {
    const states = createSeenStates(300, { repetitions: 0, timesCorrect: 9, timesWrong: 1 });

    expect(getReadiness(states)).toMatchObject({ percent: 25 });
  });

  it('clamps the range to 100', () => {
    const readiness = getReadiness(createSeenStates(300, CORRECT_TODAY));

    expect(readiness).toMatchObject({ percent: 100, lowPercent: 90, highPercent: 100 });
  });

  it.each([
    [100, 'today at 00:01', '2027-10-10T00:01', 1],
    [95, 'yesterday at 23:59', '2027-10-09T23:59', 1],
    [75, '7 days ago with a 1-day interval', '2027-10-03T12:00', 1],
    [94, '7 days ago with a 6-day interval', '2027-10-03T12:00', 6],
    [50, '28 days ago with a 1-day interval', '2027-09-12T12:00', 1],
    [100, 'on a future day, before a clock correction', '2027-10-17T12:00', 1],
  ])('is %i%% when all were correct %s', (expectedPercent, _name, localTime, intervalDays) => {
    const lastAnsweredAt = new Date(localTime).toISOString();

    const readiness = getReadiness(createSeenStates(300, { lastAnsweredAt, intervalDays }));

    expect(readiness).toMatchObject({ percent: expectedPercent });
  });
});

describe('calculateReadiness with 50 seen questions', () => {
  it.each([
    // (50 × 0.25 + 250 × 51 / 52) / 300
    [86, 50],
    // (50 × 0.25 + 250 × 26 / 52) / 300
    [46, 25],
    // 1 / 52 is raised to 0.25.
    [25, 0],
  ])('is %i%% when %i first attempts were correct', (expectedPercent, correctCount) => {
    const states = createSeenStates(50, { repetitions: 0 }).map((state, index) => ({
      ...state,
      isFirstAttemptCorrect: index < correctCount,
    }));

    expect(getReadiness(states)).toMatchObject({ percent: expectedPercent });
  });

  it('averages over the whole bank for a free user, with locked questions as unseen', () => {
    const states = createSeenStates(50, { ...CORRECT_TODAY, isFirstAttemptCorrect: false });

    // (50 × 1 + 250 × 0.25) / 300
    expect(getReadiness(states, freeBank)).toMatchObject({ percent: 38 });
  });
});
