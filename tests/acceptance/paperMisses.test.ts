import { fireEvent, screen } from '@testing-library/react-native';

import { answerQuestions, getButton, pressButton } from '../support/interactions';
import { renderExam, submitExam } from '../support/mockExam';
import { advanceTime, resumeAppAt } from '../support/renderApp';
import {
  enableReminder,
  getNextNotification,
  revokePurchase,
} from '../support/serviceInteractions';
import { TOMORROW } from '../support/testData';

const MISSED_IDS = ['p1-c6-15', 'p1-c6-16'];

/** Ends on the result. */
async function submitPaperWithTwoMisses() {
  const device = await renderExam({
    paperId: 1,
    correctCount: 98,
    wrongCount: 2,
    ownedProductId: 'unlock_all',
  });
  await submitExam();
  return device;
}

async function openHomeOnNextDay() {
  const device = await submitPaperWithTwoMisses();
  await pressButton('Home');
  await resumeAppAt(`${TOMORROW}T09:00`);
  return device;
}

describe('submitting a paper', () => {
  it('logs every answer, and creates a review state for each wrong one only', async () => {
    const { database } = await submitPaperWithTwoMisses();

    expect(database.getRows('AnswerLog')).toHaveLength(100);
    expect(database.getRows('ReviewState').map((row) => row.questionId)).toEqual(MISSED_IDS);
  });

  it('leaves Home at 0/300, and each chapter at 0/50', async () => {
    await openHomeOnNextDay();

    expect(screen.getByLabelText(/^0\/300/)).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/ 0 of 50 answered/)).toHaveLength(6);
  });
});

describe('retrying a blank of a paper', () => {
  it('does not count it as a question reached', async () => {
    await renderExam({ paperId: 1, correctCount: 99, ownedProductId: 'unlock_all' });
    await submitExam();
    await pressButton('Submit anyway');
    await pressButton('Retry missed');

    await answerQuestions(1, 'correct');

    expect(screen.getByLabelText('0/300 reached')).toBeOnTheScreen();
  });
});

describe('the misses of a paper', () => {
  it('are due on the next day, in total and in their chapter', async () => {
    await openHomeOnNextDay();

    expect(screen.getByLabelText('2 due today')).toBeOnTheScreen();
    expect(getButton(/^Nutrition and health.* 2 due/)).toBeOnTheScreen();
  });

  it('come back as the review set', async () => {
    await openHomeOnNextDay();

    await pressButton(/^Today.s review/);

    expect((await answerQuestions(2, 'correct')).sort()).toEqual(MISSED_IDS);
  });

  it('are rescheduled by a correct review', async () => {
    const { database } = await openHomeOnNextDay();
    await pressButton(/^Today.s review/);

    await answerQuestions(2, 'correct');

    expect(database.getRows('ReviewState')).toMatchObject([{ repetitions: 1 }, { repetitions: 1 }]);
  });

  it('count in the reminder', async () => {
    const device = await openHomeOnNextDay();

    await enableReminder();

    expect(getNextNotification(device)?.text).toBe('2 reviews due today');
  });

  it('are listed in Weak spots', async () => {
    await openHomeOnNextDay();

    await pressButton('Weak spots');

    expect(screen.getAllByText(/^Stem p1-/)).toHaveLength(2);
  });

  it("are counted apart from the chapters' weak questions on Progress", async () => {
    await openHomeOnNextDay();

    await pressButton('Progress');

    expect(screen.getByText('0 weak')).toBeOnTheScreen();
    expect(screen.getByText('Plus 2 weak spots from exam papers')).toBeOnTheScreen();
  });

  it('can be bookmarked', async () => {
    await submitPaperWithTwoMisses();
    await pressButton(/^Question 100/);
    await pressButton(/bookmark/i);
    await pressButton('Go back');
    await pressButton('Home');

    await pressButton('Bookmarks');

    expect(screen.getByText('Stem p1-c6-16')).toBeOnTheScreen();
  });

  it('can be given a memo', async () => {
    const { database } = await submitPaperWithTwoMisses();
    await pressButton(/^Question 100/);

    fireEvent.changeText(screen.getByLabelText(/memo/i), 'Check the table');
    await advanceTime(2000);

    expect(database.getRows('Memo')).toMatchObject([
      { questionId: 'p1-c6-16', text: 'Check the table' },
    ]);
  });

  it('are not due after a relock', async () => {
    await revokePurchase(await openHomeOnNextDay(), 'unlock_all');

    expect(screen.getByLabelText('0 due today')).toBeOnTheScreen();
  });
});
