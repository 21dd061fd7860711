import { screen } from '@testing-library/react-native';

import type { ReviewState } from '../../src/utils/study/reviewState';
import { answerQuestion, answerQuestions, pressButton, queryButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { getQuestion, listQuestionIds } from '../support/testContent';
import { createReviewState, TODAY } from '../support/testData';

const EMPTY_MESSAGE = 'No weak spots right now. Questions you miss will gather here.';

function createWeakState(questionId: string, overrides: Partial<ReviewState> = {}) {
  return createReviewState(questionId, { timesWrong: 1, repetitions: 0, ...overrides });
}

async function renderWeakSpots(reviewStates: ReviewState[]) {
  const device = await renderApp({ studyData: { reviewStates } });
  await pressButton('Weak spots');
  return device;
}

describe('the list of weak spots', () => {
  it('offers no practice when it is empty', async () => {
    await renderWeakSpots([]);

    expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
    expect(queryButton(/^Practice/)).toBeNull();
  });

  it('holds the questions with timesWrong > 0 and repetitions < 2', async () => {
    await renderWeakSpots([
      createReviewState('c1-001', { timesWrong: 1, repetitions: 0 }),
      createReviewState('c1-002', { timesWrong: 1, repetitions: 1 }),
      createReviewState('c1-003', { timesWrong: 1, repetitions: 2 }),
      createReviewState('c1-004', { timesWrong: 0, repetitions: 1 }),
    ]);

    expect(screen.getByText(/^2 questions/)).toBeOnTheScreen();
    expect(screen.getByText(getQuestion('c1-001').en.stem)).toBeOnTheScreen();
    expect(screen.getByText(getQuestion('c1-002').en.stem)).toBeOnTheScreen();
  });

  it('marks a question that one more correct day clears', async () => {
    await renderWeakSpots([
      createWeakState('c1-001', { repetitions: 1 }),
      createWeakState('c1-002'),
    ]);

    expect(screen.getAllByText('One more correct day clears it')).toHaveLength(1);
  });

  it('hides a question of a locked chapter', async () => {
    await renderWeakSpots([createWeakState('c2-001')]);

    expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  });

  it('gains a question as soon as it is missed', async () => {
    await renderWeakSpots([]);
    await pressButton('Start a set');

    await answerQuestion('wrong');
    await pressButton('Close');

    expect(screen.getByText(getQuestion('c1-001').en.stem)).toBeOnTheScreen();
    expect(screen.getByText('Missed once')).toBeOnTheScreen();
  });

  it('loses a question at its second correct repetition', async () => {
    await renderWeakSpots([createWeakState('c1-001', { repetitions: 1 })]);
    await pressButton('Practice 1 question');

    await answerQuestion('correct');
    await pressButton('Close');

    expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  });
});

describe('a set of weak spots', () => {
  it('asks those not yet answered today first, then the most missed', async () => {
    // 00:30 in Tokyo is still the previous day in UTC.
    const lastAnsweredAt = new Date(`${TODAY}T00:30`).toISOString();
    await renderWeakSpots([
      createWeakState('c1-001', { timesWrong: 4, lastAnsweredAt }),
      createWeakState('c1-002', { timesWrong: 9, lastAnsweredAt }),
      createWeakState('c1-003', { timesWrong: 1 }),
      createWeakState('c1-004', { timesWrong: 3 }),
    ]);

    await pressButton('Practice 4 questions');
    const askedIds = await answerQuestions(4, 'correct');

    expect(askedIds).toEqual(['c1-004', 'c1-003', 'c1-002', 'c1-001']);
  });

  it('holds at most 10 questions', async () => {
    await renderWeakSpots(listQuestionIds(1, 11).map((questionId) => createWeakState(questionId)));

    await pressButton('Practice 10 questions');

    expect(screen.getByText('1/10')).toBeOnTheScreen();
  });

  it('never asks a question of a locked chapter', async () => {
    await renderWeakSpots([
      createWeakState('c1-001'),
      createWeakState('c2-001', { timesWrong: 9 }),
    ]);

    await pressButton(/^Practice/);

    expect(screen.getByText('1/1')).toBeOnTheScreen();
    expect(screen.getByText(getQuestion('c1-001').en.stem)).toBeOnTheScreen();
  });

  it('logs its answers in mode weak_questions', async () => {
    const { database } = await renderWeakSpots([createWeakState('c1-007')]);
    await pressButton('Practice 1 question');

    await answerQuestion('correct');

    expect(database.getRows('AnswerLog')).toMatchObject([
      { questionId: 'c1-007', mode: 'weak_questions' },
    ]);
  });
});
