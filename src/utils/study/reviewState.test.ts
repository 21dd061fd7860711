import { createAnswer } from './answer';
import { indexByQuestionId } from './questionMap';
import { calculateReviewState, countQuestions, findEarliestDueDate, isDue } from './reviewState';
import { freeBank } from '../../../tests/support/fixedBank';
import { getQuestion } from '../../../tests/support/testContent';
import { createReviewState, TODAY, TOMORROW, YESTERDAY } from '../../../tests/support/testData';

function createTestAnswer(outcome: 'correct' | 'wrong', localTime = `${TODAY}T08:00`) {
  const chosenIndex = outcome === 'correct' ? 2 : 1;
  return createAnswer(getQuestion('c1-001'), chosenIndex, 'chapter', new Date(localTime));
}

describe('calculateReviewState for an unseen question', () => {
  it('schedules a correct answer for the next local day', () => {
    const state = calculateReviewState(undefined, createTestAnswer('correct'), true);

    expect(state).toEqual({
      questionId: 'c1-001',
      easiness: 2.5,
      repetitions: 1,
      intervalDays: 1,
      dueDate: '2027-10-11',
      lastAnsweredAt: '2027-10-09T23:00:00.000Z',
      timesCorrect: 1,
      timesWrong: 0,
      isFirstAttemptCorrect: true,
      firstAnsweredDay: '2027-10-10',
    });
  });

  it('records a wrong answer as a failed first attempt', () => {
    const state = calculateReviewState(undefined, createTestAnswer('wrong'), true);

    expect(state).toMatchObject({ timesCorrect: 0, timesWrong: 1, isFirstAttemptCorrect: false });
  });

  it.each(['00:30', '23:45'])('schedules %s on a 25-hour day for the next day', (time) => {
    setTimeZone('America/New_York');
    const answer = createTestAnswer('correct', `2027-11-07T${time}`);

    expect(calculateReviewState(undefined, answer, true).dueDate).toBe('2027-11-08');
  });
});

describe('calculateReviewState for the first answer of a later day', () => {
  it('counts the interval from today when the review is overdue', () => {
    const previousState = createReviewState('c1-001', { dueDate: '2027-09-01' });

    const state = calculateReviewState(previousState, createTestAnswer('correct'), true);

    expect(state).toMatchObject({ repetitions: 2, intervalDays: 6, dueDate: '2027-10-16' });
  });

  it('grades an answer given before the due date', () => {
    const schedule = { repetitions: 2, intervalDays: 6, dueDate: '2027-10-15' };
    const previousState = createReviewState('c1-001', schedule);

    const state = calculateReviewState(previousState, createTestAnswer('wrong'), true);

    expect(state).toMatchObject({ easiness: 1.96, repetitions: 0, dueDate: '2027-10-11' });
  });

  it.each([
    ['wrong', true],
    ['correct', false],
  ] as const)('keeps the first attempt after a %s answer', (outcome, isFirstAttemptCorrect) => {
    const previousState = createReviewState('c1-001', { isFirstAttemptCorrect });

    const state = calculateReviewState(previousState, createTestAnswer(outcome), true);

    expect(state).toMatchObject({ isFirstAttemptCorrect, firstAnsweredDay: '2027-10-09' });
  });
});

describe.each([
  ['correct', { timesCorrect: 2, timesWrong: 0 }],
  ['wrong', { timesCorrect: 1, timesWrong: 1 }],
] as const)('calculateReviewState for a %s repeat on the same day', (outcome, expectedCounters) => {
  const schedule = { easiness: 2.5, repetitions: 2, intervalDays: 6, dueDate: '2027-10-16' };
  const previousState = createReviewState('c1-001', schedule);

  it('does not reschedule', () => {
    const state = calculateReviewState(previousState, createTestAnswer(outcome), false);

    expect(state).toMatchObject(schedule);
  });

  it('updates the counters and lastAnsweredAt', () => {
    const state = calculateReviewState(previousState, createTestAnswer(outcome), false);

    expect(state).toMatchObject(expectedCounters);
    expect(state.lastAnsweredAt).toBe('2027-10-09T23:00:00.000Z');
  });
});

describe('isDue', () => {
  it.each([
    [true, YESTERDAY],
    [true, TODAY],
    [false, TOMORROW],
  ])('is %s on 2027-10-10 for the due date %s', (expectedIsDue, dueDate) => {
    expect(isDue(createReviewState('c1-001', { dueDate }), TODAY)).toBe(expectedIsDue);
  });
});

describe('countQuestions', () => {
  it('counts an unseen question as neither seen nor due', () => {
    const states = [
      createReviewState('c1-001'),
      createReviewState('c1-002', { dueDate: TOMORROW }),
    ];

    const counts = countQuestions(freeBank.questions, indexByQuestionId(states), TODAY);

    expect(counts).toEqual({ totalCount: 50, seenCount: 2, dueCount: 1 });
  });

  it.each([
    ['is locked', 'c2-001'],
    ['is missing from the bank', 'c1-999'],
  ])('ignores the state of a question that %s', (_name, questionId) => {
    const reviewStates = indexByQuestionId([createReviewState(questionId)]);

    const counts = countQuestions(freeBank.questions, reviewStates, TODAY);

    expect(counts).toEqual({ totalCount: 50, seenCount: 0, dueCount: 0 });
  });
});

describe('findEarliestDueDate', () => {
  it('returns the earliest date', () => {
    const states = [
      createReviewState('c1-001', { dueDate: '2028-01-02' }),
      createReviewState('c1-002', { dueDate: '2027-11-30' }),
      createReviewState('c1-003', { dueDate: '2027-12-01' }),
    ];

    expect(findEarliestDueDate(states)).toBe('2027-11-30');
  });

  it('returns undefined when no question has been seen', () => {
    expect(findEarliestDueDate([])).toBeUndefined();
  });
});
