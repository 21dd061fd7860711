import { screen } from '@testing-library/react-native';

import {
  answerQuestion,
  answerQuestions,
  getButton,
  getChoice,
  getDisplayedQuestion,
  pressButton,
  queryButton,
} from '../support/interactions';
import { renderExam, resumeExam, submitExam } from '../support/mockExam';
import { advanceTime, renderApp, restartApp, setAppState } from '../support/renderApp';
import { TOMORROW } from '../support/testData';

function listChoiceLabels() {
  return screen.getAllByRole('radio').map((choice) => choice.props.accessibilityLabel);
}

describe('a mock exam after a restart', () => {
  it('keeps its position, answers and flags', async () => {
    const device = await renderExam();
    await answerQuestions(2, 'correct');
    await answerQuestion('wrong');
    await pressButton('Flag to check later');

    await restartApp(device);
    await resumeExam();

    expect(getDisplayedQuestion().id).toBe('c1-003');
    expect(getChoice('wrong')).toBeChecked();
    await pressButton('All questions');
    expect(screen.getByText('3 answered · 17 blank · 1 flagged')).toBeOnTheScreen();
  });

  it('keeps the order of the choices', async () => {
    const device = await renderApp();
    await pressButton('Mock exam');
    await pressButton('Start exam');
    const expectedLabels = listChoiceLabels();

    await restartApp(device);
    await resumeExam();

    expect(expectedLabels).toEqual(expect.arrayContaining(getDisplayedQuestion().en.choices));
    expect(listChoiceLabels()).toEqual(expectedLabels);
  });

  it('keeps the elapsed time when the app is killed in the foreground', async () => {
    const device = await renderExam();
    await advanceTime(120_000);

    await restartApp(device);
    await resumeExam();

    expect(screen.getByText('10:00 left')).toBeOnTheScreen();
  });

  it('keeps the elapsed time when the app is killed right after an answer', async () => {
    const device = await renderExam({ elapsedMs: 120_000 });
    await answerQuestion('correct');

    await restartApp(device);

    expect(getButton(/^Resume mock exam/)).toHaveTextContent(/10:00 left/);
  });

  it('keeps the exact time left when the app is killed in the background for a day', async () => {
    const device = await renderExam();
    await advanceTime(13_000);
    await setAppState('background');

    jest.setSystemTime(new Date(`${TOMORROW}T09:00`));
    await restartApp(device);

    expect(getButton(/^Resume mock exam/)).toHaveTextContent(/11:47 left/);
  });

  it('cannot be resumed once it is submitted', async () => {
    const device = await renderExam({ correctCount: 20 });
    await submitExam();

    await restartApp(device);

    expect(screen.getByLabelText('20 answers')).toBeOnTheScreen();
    expect(queryButton(/^Resume mock exam/)).toBeNull();
  });
});

describe('a mock exam and an unfinished study set', () => {
  it('keeps the exam when a set is started', async () => {
    const device = await renderExam({ correctCount: 4, currentIndex: 3 });
    await pressButton('Close');

    await pressButton('Start new');
    await answerQuestions(1, 'correct');
    await restartApp(device);
    await resumeExam();

    expect(screen.getByText('4/20')).toBeOnTheScreen();
    expect(getChoice('correct')).toBeChecked();
  });

  it('keeps the set when an exam is started and submitted', async () => {
    const device = await renderApp();
    await pressButton('Start new');
    await answerQuestions(2, 'correct');
    await pressButton('Close');

    await pressButton('Mock exam');
    await pressButton('Start exam');
    await submitExam();
    await pressButton('Submit anyway');
    await restartApp(device);
    await pressButton(/^Resume/);

    expect(screen.getByText('3/10')).toBeOnTheScreen();
    expect(getDisplayedQuestion().id).toBe('c1-003');
  });
});
