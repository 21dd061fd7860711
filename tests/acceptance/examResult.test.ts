import { screen } from '@testing-library/react-native';

import {
  answerQuestions,
  getButton,
  getDisplayedQuestion,
  getWrongIndex,
  pressButton,
} from '../support/interactions';
import { renderExam, submitExam } from '../support/mockExam';
import { advanceTime, restartApp } from '../support/renderApp';
import { revokePurchase } from '../support/serviceInteractions';
import { getQuestion } from '../support/testContent';

function listMissRows() {
  return screen.queryAllByRole('button', { name: /^Question \d+ · Missed/ });
}

describe('the result of a mock exam', () => {
  it('is a pass at exactly 70%', async () => {
    await renderExam({ correctCount: 14, wrongCount: 6 });

    await submitExam();

    expect(screen.getByRole('heading', { name: 'You passed' })).toBeOnTheScreen();
    expect(screen.getByLabelText('70% your score')).toBeOnTheScreen();
  });

  it('gives the correct answer in the row of a miss', async () => {
    await renderExam({ questionIds: ['c1-034'], wrongCount: 1 });

    await submitExam();

    expect(listMissRows()[0]).toHaveTextContent(/Answer: Choice c1-034\/3/);
  });

  it('starts a set of the misses on "Retry missed"', async () => {
    await renderExam({ correctCount: 18, wrongCount: 2 });
    await submitExam();

    await pressButton('Retry missed');

    expect(await answerQuestions(2, 'correct')).toEqual(['c1-019', 'c1-020']);
  });

  it('is not a pass one answer below 70%', async () => {
    await renderExam({ correctCount: 13, wrongCount: 7 });

    await submitExam();

    expect(screen.getByRole('heading', { name: 'Not a pass yet' })).toBeOnTheScreen();
    expect(screen.getByLabelText('65% your score')).toBeOnTheScreen();
    expect(screen.getByText('1 more correct answer would have passed')).toBeOnTheScreen();
  });

  it('shows the time taken, including the time before a resume', async () => {
    await renderExam({ correctCount: 20, currentIndex: 19, elapsedMs: 180_000 });
    await advanceTime(25_000);

    await pressButton('Submit');

    expect(screen.getByLabelText('3:25 time taken')).toBeOnTheScreen();
  });

  it('shows the score of each chapter that the exam drew from', async () => {
    const questionIds = ['c5-001', 'c1-001', 'c1-002', 'c1-003', 'c5-002', 'c3-001'];
    await renderExam({ questionIds, correctCount: 3, wrongCount: 3, ownedProductId: 'unlock_all' });

    await submitExam();

    expect(screen.root).toHaveTextContent(
      [
        'By chapter',
        'Fermentation basics',
        '2/3',
        'Regional Japan',
        '0/1',
        'History',
        '1/2',
        'Your answers',
      ].join(''),
      { exact: false },
    );
  });

  it('lists each wrong answer with its choice, and each blank', async () => {
    const wrongQuestion = getQuestion('c1-019');
    const wrongChoice = wrongQuestion.en.choices[getWrongIndex(wrongQuestion)];
    await renderExam({ correctCount: 18, wrongCount: 1 });

    await submitExam();
    await pressButton('Submit anyway');

    const rows = listMissRows();
    expect(rows).toHaveLength(2);
    expect(rows[0]).toHaveTextContent(`${wrongQuestion.en.stem}You chose: ${wrongChoice}`, {
      exact: false,
    });
    expect(rows[1]).toHaveTextContent(`${getQuestion('c1-020').en.stem}Left blank`, {
      exact: false,
    });
  });

  it('links a miss to Question View', async () => {
    await renderExam({ correctCount: 19, wrongCount: 1 });
    await submitExam();

    await pressButton(/You chose/);

    expect(getDisplayedQuestion().id).toBe('c1-020');
    expect(screen.getByText(getQuestion('c1-020').en.explanation)).toBeOnTheScreen();
  });

  it.each([
    { ownedProductId: 'unlock_all', expectedAdCount: 1 },
    { ownedProductId: 'unlock_all_no_ads', expectedAdCount: 0 },
  ] as const)(
    'has an ad count of $expectedAdCount with $ownedProductId',
    async ({ ownedProductId, expectedAdCount }) => {
      await renderExam({ correctCount: 20, ownedProductId });

      await submitExam();

      expect(getButton('Home')).toBeOnTheScreen();
      expect(screen.queryAllByText('Ad placeholder')).toHaveLength(expectedAdCount);
    },
  );

  it('opens again from the past results after a restart', async () => {
    const device = await renderExam({ correctCount: 17, wrongCount: 3 });
    await submitExam();
    await restartApp(device);

    await pressButton('Mock exam');
    await pressButton(/Passed · 85%/);

    expect(screen.getByLabelText('17 of 20 correct')).toBeOnTheScreen();
    expect(listMissRows()).toHaveLength(3);
  });
});

describe('a mock exam after a relock', () => {
  it('hides the locked misses of its past result', async () => {
    const device = await renderExam({
      questionIds: ['c2-001', 'c1-001'],
      wrongCount: 2,
      ownedProductId: 'unlock_all',
    });
    await submitExam();

    await revokePurchase(device, 'unlock_all');
    await pressButton('Mock exam');
    await pressButton(/^Short exam/);

    expect(screen.getByText(getQuestion('c1-001').en.stem)).toBeOnTheScreen();
    expect(screen.queryByText(getQuestion('c2-001').en.stem)).toBeNull();
  });
});
