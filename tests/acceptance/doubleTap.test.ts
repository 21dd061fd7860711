import { fireEvent, screen } from '@testing-library/react-native';

import {
  answerQuestion,
  answerQuestions,
  getChoice,
  getDisplayedQuestion,
  pressButton,
  pressButtonTwice,
  queryButton,
} from '../support/interactions';
import { advanceTime, launchApp, renderApp, waitForIdle } from '../support/renderApp';
import {
  createReviewStates,
  getHeading,
  getQuestionCounter,
  renderNewSet,
  renderReviewSet,
} from '../support/studyLoop';
import { createTestDevice } from '../support/testDevice';

async function renderWithWriteLatency(latencyMs: number) {
  const device = await createTestDevice({ studyData: {} });
  const connection = device.database.openConnection();
  const withTransactionAsync = async (task: () => Promise<void>) => {
    await new Promise((resolve) => setTimeout(resolve, latencyMs));
    await connection.withTransactionAsync(task);
  };
  const openDatabase = async () => ({ ...connection, withTransactionAsync });
  await launchApp(device, { services: { openDatabase } });
  return device;
}

describe('two choices tapped 80 ms apart', () => {
  it.each([10, 120])('log only the first when a write takes %d ms', async (latencyMs) => {
    const { database } = await renderWithWriteLatency(latencyMs);
    await pressButton('Start new');
    const [firstChoice, secondChoice] = [getChoice('wrong'), getChoice('correct')];

    fireEvent.press(firstChoice);
    await advanceTime(80);
    fireEvent.press(secondChoice);
    await waitForIdle();

    expect(database.getRows('AnswerLog')).toMatchObject([{ questionId: 'c1-001', correct: 0 }]);
    expect(getHeading('Not quite')).toBeOnTheScreen();
  });
});

describe('a double tap', () => {
  it('on "Next" at 3/10 shows 4/10, unanswered', async () => {
    await renderNewSet();
    await answerQuestions(2, 'correct');
    await answerQuestion('correct');

    await pressButtonTwice('Next');

    expect(getQuestionCounter()).toHaveTextContent('4/10');
    expect(getChoice('correct')).toBeEnabled();
    expect(queryButton('Next')).toBeNull();
  });

  it('on the last "Next" opens one Result', async () => {
    await renderReviewSet(createReviewStates(1, 1));
    await answerQuestion('correct');

    await pressButtonTwice('Next');

    expect(screen.getAllByText('A perfect batch', { includeHiddenElements: true })).toHaveLength(1);
  });

  it('on "Retry missed" opens one Quiz', async () => {
    await renderReviewSet(createReviewStates(1, 1));
    await answerQuestions(2, 'wrong');

    await pressButtonTwice('Retry missed');
    await pressButton('Close');

    expect(getHeading('Kamosu')).toBeOnTheScreen();
  });

  it('on the start of a random set shows the question that the answer is logged for', async () => {
    const { database } = await renderWithWriteLatency(120);
    await pressButton('Random');

    await pressButtonTwice('Start 10 questions');
    const questionId = getDisplayedQuestion().id;
    await answerQuestion('correct');

    expect(database.getRows('AnswerLog')).toMatchObject([{ questionId, correct: 1 }]);
  });

  it('on "Start new" opens one Quiz', async () => {
    await renderApp();

    await pressButtonTwice('Start new');
    await pressButton('Close');

    expect(getHeading('Kamosu')).toBeOnTheScreen();
  });

  it('on "Close" goes back one screen', async () => {
    await renderApp();
    await pressButton(/^Fermentation basics,/);
    await pressButton('Start new');

    await pressButtonTwice('Close');

    expect(getHeading('Fermentation basics')).toBeOnTheScreen();
  });
});
