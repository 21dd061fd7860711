import { screen } from '@testing-library/react-native';
import { Modal, ScrollView } from 'react-native';

import {
  answerQuestion,
  answerQuestions,
  getButton,
  getChoice,
  getDisplayedQuestion,
  pressButton,
  queryButton,
} from '../support/interactions';
import { findAncestor, reportLayout } from '../support/layout';
import { renderExam, submitExam } from '../support/mockExam';
import { advanceTime, waitForIdle } from '../support/renderApp';
import { DISTANT_POINT, tapControl } from '../support/taps';

const ROW_HEIGHT = 52;
const VIEWPORT_HEIGHT = 3 * ROW_HEIGHT;
const OWNED_PAPER = { paperId: 1, ownedProductId: 'unlock_all' } as const;

/** Lays the grid out, and returns the index of the row that it centers. A row has five cells. */
async function getCenteredRowIndex() {
  const grid = findAncestor(getButton(/^Question 1,/), ScrollView)!;
  await reportLayout(grid, 0, VIEWPORT_HEIGHT);
  const [{ y }] = jest.mocked(grid.instance.scrollTo).mock.lastCall;
  return Math.floor((y + VIEWPORT_HEIGHT / 2) / ROW_HEIGHT);
}

describe('opening the grid', () => {
  it('centers the current question', async () => {
    await renderExam({ ...OWNED_PAPER, correctCount: 20, currentIndex: 72 });

    await pressButton('All questions');

    expect(await getCenteredRowIndex()).toBe(14);
  });

  it('centers the first blank when submitting', async () => {
    await renderExam({ ...OWNED_PAPER, correctCount: 61, currentIndex: 99 });

    await pressButton('Submit');

    expect(await getCenteredRowIndex()).toBe(12);
  });

  it('centers a flag that precedes the first blank when submitting', async () => {
    await renderExam({ ...OWNED_PAPER, correctCount: 61, currentIndex: 33 });
    await pressButton('Flag to check later');
    await pressButton('Next');
    await pressButton('Next');

    await submitExam();

    expect(await getCenteredRowIndex()).toBe(6);
  });

  it('leaves the timer running, with no modal over it', async () => {
    await renderExam();
    await pressButton('All questions');

    await advanceTime(30_000);

    expect(screen.getByText(/^11:2\d left$/)).toBeOnTheScreen();
    expect(findAncestor(getButton('Question 1, blank'), Modal)).toBeUndefined();
  });
});

describe('the open grid', () => {
  it('returns to the question on going back', async () => {
    await renderExam({ currentIndex: 4 });
    await pressButton('All questions');

    await pressButton('Go back');

    expect(getDisplayedQuestion().id).toBe('c1-005');
  });

  it('warns of no blanks if "Submit" was pressed while the last answer was being saved', async () => {
    await renderExam({ correctCount: 19, currentIndex: 19 });

    tapControl(getChoice('correct'), DISTANT_POINT);
    tapControl(getButton('Submit'));
    await waitForIdle();

    expect(queryButton('Answer now')).toBeNull();
    expect(getButton('Submit exam')).toBeOnTheScreen();
  });

  it('gives way to the result when time runs out', async () => {
    await renderExam({ elapsedMs: 710_000 });
    await pressButton('All questions');

    await advanceTime(11_000);
    await waitForIdle();

    expect(screen.getByLabelText('0 of 20 correct')).toBeOnTheScreen();
  });
});

describe('"Answer now" with questions 16, 18 and 19 blank', () => {
  beforeEach(async () => {
    await renderExam({ correctCount: 15, currentIndex: 16 });
    await answerQuestions(1, 'correct');
    await pressButton('Next');
    await pressButton('Next');
    await answerQuestion('correct');
    await pressButton('Submit');
    await pressButton('Answer now');
  });

  it('skips the answered questions', async () => {
    await answerQuestion('correct');

    await pressButton('Next blank');

    expect(getDisplayedQuestion().id).toBe('c1-018');
  });

  it('returns to the blank just answered on "Back"', async () => {
    await answerQuestion('correct');
    await pressButton('Next blank');

    await pressButton('Previous');

    expect(getDisplayedQuestion().id).toBe('c1-016');
  });

  it('offers "Submit" on the last blank', async () => {
    await pressButton('Next blank');
    await pressButton('Next blank');

    expect(getDisplayedQuestion().id).toBe('c1-019');
    expect(getButton('Submit')).toBeOnTheScreen();
  });

  it('ends when a cell of the grid is selected', async () => {
    await pressButton('All questions');
    await pressButton('Question 3, answered');

    await pressButton('Next');

    expect(getDisplayedQuestion().id).toBe('c1-004');
  });
});
