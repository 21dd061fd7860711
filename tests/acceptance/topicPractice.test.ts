import { screen } from '@testing-library/react-native';

import { answerQuestion, answerQuestions, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { createReviewState } from '../support/testData';

async function startFromQuestionList() {
  await pressButton(/^Fermentation basics/);
  await pressButton(/^Fermentation versus spoilage/);
  await pressButton('Practice this topic');
}

async function startFromProgress() {
  await pressButton('Progress');
  await pressButton(/^Fermentation versus spoilage/);
}

describe.each([
  ['its question list', startFromQuestionList],
  ['Progress', startFromProgress],
])('practicing a topic from %s', (_screenName, startPractice) => {
  const studyData = { reviewStates: [createReviewState('c1-025', { timesWrong: 4 })] };

  it('asks every question of the topic and no other', async () => {
    await renderApp({ studyData });

    await startPractice();
    const askedIds = await answerQuestions(8, 'correct');

    expect(askedIds).toEqual([
      'c1-023',
      'c1-024',
      'c1-025',
      'c1-026',
      'c1-027',
      'c1-028',
      'c1-029',
      'c1-030',
    ]);
    expect(screen.getByLabelText('8 of 8 correct')).toBeOnTheScreen();
  });

  it('logs its answers in mode chapter', async () => {
    const { database } = await renderApp({ studyData });
    await startPractice();

    await answerQuestion('correct');

    expect(database.getRows('AnswerLog')).toMatchObject([{ mode: 'chapter' }]);
  });
});
