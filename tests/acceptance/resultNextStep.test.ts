import { screen } from '@testing-library/react-native';

import { answerQuestions, getDisplayedQuestion, pressButton } from '../support/interactions';
import { createReviewStates, getStat, renderNewSet, renderReviewSet } from '../support/studyLoop';
import { TOMORROW } from '../support/testData';

describe('what Result says comes next', () => {
  it('counts the reviews still due today', async () => {
    await renderReviewSet(createReviewStates(1, 23));

    await answerQuestions(20, 'correct');

    expect(getStat('3 due today')).toBeOnTheScreen();
  });

  it('offers the next new questions after the last review', async () => {
    await renderReviewSet(createReviewStates(1, 2));
    await answerQuestions(2, 'correct');

    await pressButton('Start new');

    expect(getDisplayedQuestion().id).toBe('c1-003');
  });

  it('marks the chapter as finished after its last new question', async () => {
    await renderNewSet({
      studyData: { reviewStates: createReviewStates(1, 49, { dueDate: TOMORROW }) },
    });

    await answerQuestions(1, 'correct');

    expect(screen.getByText('Chapter finished')).toBeOnTheScreen();
  });
});
