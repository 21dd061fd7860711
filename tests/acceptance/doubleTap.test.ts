import { screen } from '@testing-library/react-native';

import {
  answerQuestion,
  answerQuestions,
  getButton,
  getChoice,
  pressButton,
} from '../support/interactions';
import { renderExam } from '../support/mockExam';
import { renderApp, restartApp, waitForIdle } from '../support/renderApp';
import { openUnlock } from '../support/serviceInteractions';
import {
  createReviewStates,
  getHeading,
  getQuestionCounter,
  renderNewSet,
  renderReviewSet,
} from '../support/studyLoop';
import { createWriteLatency, tapTwice } from '../support/taps';

const getWrongChoice = () => getChoice('wrong');

describe.each([120, 250])('a double tap %d ms apart', (intervalMs) => {
  it.each(['Start new', "Today's review"])(
    'on "%s" leaves the question unanswered',
    async (name) => {
      const { database } = await renderApp({
        studyData: { reviewStates: createReviewStates(1, 2) },
      });

      await tapTwice(getButton(name), intervalMs, getWrongChoice);

      expect(database.getRows('AnswerLog')).toEqual([]);
    },
  );

  it('on "Resume" leaves the question unanswered', async () => {
    const { database } = await renderNewSet();
    await pressButton('Close');

    await tapTwice(getButton('Resume'), intervalMs, getWrongChoice);

    expect(database.getRows('AnswerLog')).toEqual([]);
  });

  it('on "Next" at 3/10 shows 4/10, unanswered', async () => {
    const { database } = await renderNewSet();
    await answerQuestions(2, 'correct');
    await answerQuestion('correct');

    await tapTwice(getButton('Next'), intervalMs, getWrongChoice);

    expect(getQuestionCounter()).toHaveTextContent('4/10');
    expect(database.getRows('AnswerLog')).toHaveLength(3);
  });

  it('on an answer does not reach the "Next" that appears there', async () => {
    await renderNewSet();

    await tapTwice(getChoice('correct'), intervalMs, () => getButton('Next'));

    expect(getQuestionCounter()).toHaveTextContent('1/10');
  });

  it('on the last "Next" stays on Result', async () => {
    await renderReviewSet(createReviewStates(1, 1));
    await answerQuestion('correct');

    await tapTwice(getButton('Next'), intervalMs, () => getButton('Home'));

    expect(screen.getByLabelText('1 of 1 correct')).toBeOnTheScreen();
  });

  it('on "Close" goes back one screen', async () => {
    await renderApp();
    await pressButton(/^Fermentation basics,/);
    await pressButton('Start new');

    await tapTwice(getButton('Close'), intervalMs, () => getButton('Go back'));

    expect(getHeading('Fermentation basics')).toBeOnTheScreen();
  });

  it('on an exam grid cell keeps the saved answer', async () => {
    await renderExam({ correctCount: 5, currentIndex: 5 });
    await pressButton('All questions');

    await tapTwice(getButton(/^Question 2,/), intervalMs, getWrongChoice);

    expect(getChoice('correct')).toBeChecked();
  });

  it('on the exam\'s "Next" moves one question', async () => {
    await renderExam();

    await tapTwice(getButton('Next'), intervalMs, () => getButton('Next'));

    expect(getQuestionCounter()).toHaveTextContent('2/20');
  });

  it('on "Open chapter" starts no set', async () => {
    const { database } = await renderApp();
    await openUnlock();
    await pressButton(/^Buy/);

    await tapTwice(getButton(/^Open chapter/), intervalMs, () => getButton('All in order'));

    expect(database.getRows('StudySet')).toEqual([]);
  });

  it('on "Reset progress" does not confirm its dialog', async () => {
    const { database } = await renderApp({ studyData: { reviewStates: createReviewStates(1, 1) } });
    await pressButton('Settings');

    await tapTwice(getButton('Reset progress'), intervalMs, () => getButton('Reset'));

    expect(database.getRows('ReviewState')).toHaveLength(1);
  });
});

describe('with writes slower than the double-tap timeout', () => {
  const LATENCY_MS = 400;

  it.each([120, 250])('a tap %d ms after the question appears is ignored', async (delayMs) => {
    const device = await renderApp();
    await restartApp(device, createWriteLatency(device, LATENCY_MS));
    await waitForIdle();

    await tapTwice(getButton('Start new'), LATENCY_MS + delayMs, getWrongChoice);

    expect(device.database.getRows('AnswerLog')).toEqual([]);
  });
});
