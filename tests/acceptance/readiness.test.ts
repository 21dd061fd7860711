import { screen } from '@testing-library/react-native';

import type { ReviewState } from '../../src/utils/study/reviewState';
import { answerQuestion, pressButton } from '../support/interactions';
import { renderApp, resumeAppAt } from '../support/renderApp';
import { getTestBank, listQuestionIds } from '../support/testContent';
import { createReviewState, TODAY } from '../support/testData';

const ALL_QUESTION_IDS = getTestBank().questions.map((question) => question.id);
const CORRECT_TODAY = { lastAnsweredAt: new Date(`${TODAY}T08:00`).toISOString() };
const ALWAYS_WRONG = {
  repetitions: 0,
  timesCorrect: 0,
  timesWrong: 1,
  isFirstAttemptCorrect: false,
};

function createStudyData(questionIds: string[], overrides: Partial<ReviewState> = {}) {
  return {
    reviewStates: questionIds.map((questionId) => createReviewState(questionId, overrides)),
  };
}

describe('readiness below 50 seen questions', () => {
  it.each([
    { seenCount: 0, expectedText: '50 more questions' },
    { seenCount: 49, expectedText: '1 more question' },
  ])('says "$expectedText" at $seenCount seen', async ({ seenCount, expectedText }) => {
    await renderApp({ studyData: createStudyData(listQuestionIds(1, seenCount)) });

    await pressButton('Progress');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Estimated score/)).toBeNull();
  });
});

describe('readiness from 50 seen questions', () => {
  it('appears with the 50th question, at 25% when every answer was wrong', async () => {
    await renderApp({ studyData: createStudyData(listQuestionIds(1, 49), ALWAYS_WRONG) });
    await pressButton('Start new');

    await answerQuestion('wrong');
    await pressButton('Close');
    await pressButton('Progress');

    expect(screen.getByLabelText('Estimated score 25%')).toBeOnTheScreen();
    expect(screen.getByText('Likely 15–35%')).toBeOnTheScreen();
  });

  it('estimates the unseen questions from the first attempts', async () => {
    const reviewStates = listQuestionIds(1, 50).map((questionId, index) =>
      createReviewState(questionId, { ...CORRECT_TODAY, isFirstAttemptCorrect: index < 25 }),
    );
    await renderApp({ ownedProductId: 'unlock_all', studyData: { reviewStates } });

    await pressButton('Progress');

    // (50 × 1 + 250 × 26 / 52) / 300 = 0.583
    expect(screen.getByLabelText('Estimated score 58%')).toBeOnTheScreen();
  });

  it('is described as a score on the questions of the app, not as a chance of passing', async () => {
    await renderApp({ studyData: createStudyData(listQuestionIds(1, 50)) });

    await pressButton('Progress');

    expect(screen.getByText(/^Estimated score, on this app's questions/)).toBeOnTheScreen();
    expect(screen.queryByText(/chance|probability|odds/i)).toBeNull();
  });
});

describe('readiness with every question answered correctly today', () => {
  beforeEach(async () => {
    const studyData = createStudyData(ALL_QUESTION_IDS, CORRECT_TODAY);
    await renderApp({ ownedProductId: 'unlock_all', studyData });
    await pressButton('Progress');
  });

  it('keeps its range within 100%', () => {
    expect(screen.getByLabelText('Estimated score 100%')).toBeOnTheScreen();
    expect(screen.getByText('Likely 90–100%')).toBeOnTheScreen();
  });

  it('falls to 50% after 28 days without an answer', async () => {
    await resumeAppAt('2027-11-07T09:00');

    // 0.25 + 0.75 / (1 + 28 / (14 × 1)) = 0.5
    expect(screen.getByLabelText('Estimated score 50%')).toBeOnTheScreen();
  });
});
