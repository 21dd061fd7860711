import { screen, within } from '@testing-library/react-native';

import { createBackupText } from '../support/backupData';
import {
  answerQuestion,
  answerQuestions,
  getButton,
  getDisplayedQuestion,
  pressButton,
  queryButton,
} from '../support/interactions';
import { restartApp } from '../support/renderApp';
import {
  createReviewStates,
  getHeading,
  getListedQuestionIds,
  getQuestionCounter,
  renderNewSet,
  renderReviewSet,
} from '../support/studyLoop';

function getChoiceLabels() {
  return within(screen.getByLabelText('Choices'))
    .getAllByRole('button')
    .map((choice) => choice.props.accessibilityLabel);
}

describe('closing Quiz', () => {
  it('returns to Home without a confirmation, and offers "Resume"', async () => {
    await renderNewSet();
    await answerQuestions(2, 'correct');

    await pressButton('Close');

    expect(getButton('Resume')).toHaveTextContent(/Fermentation basics\s*3\/10/);
  });

  it('on the last feedback resumes there, and then shows Result', async () => {
    await renderReviewSet(createReviewStates(1, 1));
    await answerQuestion('correct');
    await pressButton('Close');

    await pressButton('Resume');
    await pressButton('Next');

    expect(screen.getByLabelText('1 of 1 correct')).toBeOnTheScreen();
  });
});

describe('killing the app during a set', () => {
  it('keeps 5 answers with one miss, and resumes at 6/11', async () => {
    const device = await renderNewSet();
    await answerQuestions(1, 'wrong');
    await answerQuestions(4, 'correct');

    await restartApp(device);
    await pressButton('Resume');

    expect(device.database.getRows('AnswerLog')).toHaveLength(5);
    expect(getQuestionCounter()).toHaveTextContent('6/11');
    expect(getDisplayedQuestion().id).toBe('c1-006');
  });

  it('resumes at the feedback that was on screen, in the same choice order', async () => {
    const device = await renderNewSet();
    await answerQuestions(3, 'correct');
    await answerQuestion('wrong');
    const expectedLabels = getChoiceLabels();

    await restartApp(device);
    await pressButton('Resume');

    expect(getQuestionCounter()).toHaveTextContent('4/11');
    expect(getHeading('Not quite')).toBeOnTheScreen();
    expect(getChoiceLabels()).toEqual(expectedLabels);
  });

  it('keeps a retry from claiming a first try on Result', async () => {
    const device = await renderReviewSet(createReviewStates(1, 1));
    await answerQuestions(2, 'wrong');
    await pressButton('Retry missed');

    await restartApp(device);
    await pressButton('Resume');
    await answerQuestions(1, 'correct');

    expect(screen.getByText('Every answer right this time')).toBeOnTheScreen();
  });

  it('counts a miss from before the restart on Result', async () => {
    const device = await renderReviewSet(createReviewStates(1, 2));
    await answerQuestions(1, 'wrong');

    await restartApp(device);
    await pressButton('Resume');
    await answerQuestions(2, 'correct');

    expect(screen.getByText('1/2')).toBeOnTheScreen();
    expect(getListedQuestionIds()).toEqual(['c1-001']);
  });

  it("keeps the set's mode", async () => {
    const device = await renderReviewSet(createReviewStates(1, 2));

    await restartApp(device);
    await pressButton('Resume');
    await answerQuestion('correct');

    expect(device.database.getRows('AnswerLog')).toMatchObject([{ mode: 'review' }]);
  });
});

describe('"Resume"', () => {
  it('opens the newest set, which replaced the unfinished one', async () => {
    const device = await renderReviewSet(createReviewStates(1, 3));
    await answerQuestions(1, 'correct');
    await pressButton('Close');
    await pressButton('Start new');
    await pressButton('Start the new set');
    await restartApp(device);

    await pressButton('Resume');

    expect(getQuestionCounter()).toHaveTextContent('1/10');
    expect(getDisplayedQuestion().id).toBe('c1-004');
  });

  it('is offered while only the repeat of a miss remains', async () => {
    await renderReviewSet(createReviewStates(1, 1));
    await answerQuestions(1, 'wrong');

    await pressButton('Close');

    expect(getButton('Resume')).toHaveTextContent(/2\/2/);
  });

  it('is not offered for a finished set', async () => {
    await renderReviewSet(createReviewStates(1, 1));
    await answerQuestions(1, 'correct');

    await pressButton('Home');

    expect(getButton("Today's review")).toBeOnTheScreen();
    expect(queryButton('Resume')).toBeNull();
  });

  it('is not offered after an import, which discards the unfinished set', async () => {
    const { backupFiles, database } = await renderNewSet();
    backupFiles.setPickedText(createBackupText());

    for (const label of ['Close', 'Settings', 'Load a backup', 'Replace', 'Go back']) {
      await pressButton(label);
    }

    expect(queryButton('Resume')).toBeNull();
    expect(database.getRows('StudySet')).toEqual([]);
  });
});
