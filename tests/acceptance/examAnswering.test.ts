import { screen } from '@testing-library/react-native';

import {
  answerQuestion,
  getButton,
  getChoice,
  getDisplayedQuestion,
  pressButton,
  queryButton,
} from '../support/interactions';
import { renderExam } from '../support/mockExam';

describe('answering in a mock exam', () => {
  it.each(['correct', 'wrong'] as const)('gives no feedback on a %s answer', async (outcome) => {
    await renderExam();

    await answerQuestion(outcome);

    expect(getChoice(outcome)).toBeChecked();
    expect(screen.queryByText(/^(Correct|Not quite)$/)).toBeNull();
    expect(screen.queryByLabelText(/correct answer|incorrect/)).toBeNull();
    expect(screen.queryByText(getDisplayedQuestion().en.explanation)).toBeNull();
  });

  it('records no progress before submission', async () => {
    const { database } = await renderExam();

    await answerQuestion('correct');
    await pressButton('Next');

    expect(database.dumpTables()).toMatchObject({ AnswerLog: [], ReviewState: [], Streak: [] });
  });

  it('lets an earlier answer be changed', async () => {
    await renderExam({ wrongCount: 1, currentIndex: 1 });

    await pressButton('Previous');
    await answerQuestion('correct');

    expect(getDisplayedQuestion().id).toBe('c1-001');
    expect(getChoice('correct')).toBeChecked();
    expect(getChoice('wrong')).not.toBeChecked();
  });

  it('lets a question be left blank', async () => {
    await renderExam();

    await pressButton('Next');

    expect(getDisplayedQuestion().id).toBe('c1-002');
    expect(screen.getByText('2/20')).toBeOnTheScreen();
  });

  it('disables "Back" on the first question', async () => {
    await renderExam();

    expect(getButton('Previous')).toBeDisabled();
  });

  it('replaces "Next" with "Submit" on the last question', async () => {
    await renderExam({ currentIndex: 18 });

    await pressButton('Next');

    expect(getButton('Submit')).toBeOnTheScreen();
    expect(queryButton('Next')).toBeNull();
  });
});

describe('flagging in a mock exam', () => {
  it('marks the question in the grid and keeps its answer', async () => {
    await renderExam({ correctCount: 2, currentIndex: 1 });

    await pressButton('Flag to check later');
    await pressButton('All questions');

    expect(getButton('Question 2, answered, flagged')).toBeOnTheScreen();
    expect(screen.getByText('2 answered · 18 blank · 1 flagged')).toBeOnTheScreen();
  });

  it('lets a flag be removed', async () => {
    await renderExam();
    await pressButton('Flag to check later');

    await pressButton('Remove flag');
    await pressButton('All questions');

    expect(screen.getByText('0 answered · 20 blank · 0 flagged')).toBeOnTheScreen();
  });
});

describe('the grid of a mock exam', () => {
  it('distinguishes answered from blank, but not correct from wrong', async () => {
    await renderExam({ correctCount: 1, wrongCount: 1 });

    await pressButton('All questions');

    expect(getButton('Question 1, answered')).toBeOnTheScreen();
    expect(getButton('Question 2, answered')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /^Question \d+, blank$/ })).toHaveLength(18);
  });

  it('jumps to the selected question and closes', async () => {
    await renderExam();
    await pressButton('All questions');

    await pressButton('Question 14, blank');

    expect(getDisplayedQuestion().id).toBe('c1-014');
    expect(screen.getByText('14/20')).toBeOnTheScreen();
    expect(queryButton('Submit exam')).toBeNull();
  });
});
