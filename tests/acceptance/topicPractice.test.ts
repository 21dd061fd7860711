import { screen } from '@testing-library/react-native';

import { createAnswers, replayAnswers } from '../support/answerHistory';
import { listIdRange } from '../support/fixedContent';
import { answerQuestion, answerQuestions, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

async function startFromQuestionList() {
  await pressButton(/^Fermentation basics/);
  await pressButton(/^Topic 1C/);
  await pressButton('Practice this topic');
}

async function startFromProgress() {
  await pressButton('Progress');
  await pressButton('Practice Topic 1C');
}

describe.each([
  ['its question list', startFromQuestionList],
  ['Progress', startFromProgress],
])('practicing a topic from %s', (_screenName, startPractice) => {
  const studyData = replayAnswers(createAnswers(['c1-025'], 'wrong', [-1]));

  it('asks every question of the topic and no other', async () => {
    await renderApp({ studyData });

    await startPractice();
    const askedIds = await answerQuestions(10, 'correct');

    expect(askedIds).toEqual(listIdRange(1, 21, 30));
    expect(screen.getByLabelText('10 of 10 correct')).toBeOnTheScreen();
  });

  it('logs its answers in mode chapter', async () => {
    const { database } = await renderApp({ studyData });
    await startPractice();

    await answerQuestion('correct');

    expect(database.getRows('AnswerLog').slice(1)).toMatchObject([{ mode: 'chapter' }]);
  });
});
