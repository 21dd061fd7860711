import { countMastery, getMasteryStatus } from './mastery';
import type { QuestionHistory } from './questionHistory';
import { indexByQuestionId } from './questionMap';
import { createStudySnapshot, freeBank } from '../../../tests/support/fixedBank';
import { createHistory, createReviewState, TODAY, TOMORROW } from '../../../tests/support/testData';

/** A null `dueDate` leaves the question without a review state. */
function getStatus(overrides: Partial<QuestionHistory>, dueDate: string | null = TOMORROW) {
  const states = dueDate ? [createReviewState('c1-001', { dueDate })] : [];
  const histories = indexByQuestionId([createHistory('c1-001', overrides)]);
  return getMasteryStatus('c1-001', createStudySnapshot(states, { histories }));
}

describe('getMasteryStatus', () => {
  it('is unseen without an answer', () => {
    expect(getMasteryStatus('c1-001', createStudySnapshot())).toBe('unseen');
  });

  it.each([
    ['weak', 2],
    ['weak', 1],
    ['known', 0],
  ])('is %s while a miss requires %i correct days', (expectedStatus, remainingCorrectDayCount) => {
    expect(getStatus({ remainingCorrectDayCount })).toBe(expectedStatus);
  });

  it.each([
    ['known', 18, '2027-09-22'],
    ['weak', 19, '2027-09-21'],
  ])('is %s %i days after six studied days', (expectedStatus, _dayCount, lastAnsweredDay) => {
    expect(getStatus({ lastAnsweredDay, studiedDayCount: 6 })).toBe(expectedStatus);
  });

  it.each([
    ['is due', TODAY],
    ['has no review state', null],
  ])('is not stale when the question %s', (_name, dueDate) => {
    expect(getStatus({ lastAnsweredDay: '2027-01-01' }, dueDate)).toBe('known');
  });
});

describe('countMastery', () => {
  it('counts each status among the given questions only', () => {
    const histories = indexByQuestionId([
      createHistory('c1-001'),
      createHistory('c1-002'),
      createHistory('c1-003', { remainingCorrectDayCount: 1 }),
      createHistory('c2-001'),
    ]);

    const counts = countMastery(freeBank.questions, createStudySnapshot([], { histories }));

    expect(counts).toMatchObject({ knownCount: 2, weakCount: 1, unseenCount: 47, totalCount: 50 });
  });
});
