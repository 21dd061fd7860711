import { fireEvent, screen } from '@testing-library/react-native';

import { createExamResult } from '../support/examResults';
import { listIdRange } from '../support/fixedContent';
import { getButton, pressButton, pressRadio } from '../support/interactions';
import { renderExam, submitExam } from '../support/mockExam';
import { advanceTime, renderApp, waitForIdle } from '../support/renderApp';
import { listQuestionIds } from '../support/testContent';
import { createReviewState } from '../support/testData';

function listQuestionNumbers() {
  return screen
    .queryAllByText(/^Question \d+ · /)
    .map((chip) => Number(/\d+/.exec(chip.props.children)![0]));
}

describe('what a result says of a drawn exam', () => {
  it('counts the questions that had been practiced before it', async () => {
    const reviewStates = ['c1-001', 'c1-002', 'c1-050'].map((id) => createReviewState(id));
    await renderExam({ correctCount: 20, studyData: { reviewStates } });

    await submitExam();

    expect(screen.getByText('2 of 20 practiced before')).toBeOnTheScreen();
  });

  it('gives no count for a version 1 result', async () => {
    await renderApp({ studyData: { examResults: [createExamResult({ practicedCount: null })] } });
    await pressButton('Mock exam');

    await pressButton(/^Short exam/);

    expect(screen.getByText('You passed')).toBeOnTheScreen();
    expect(screen.queryByText(/practiced|new to you|First score/)).toBeNull();
  });

  it('says that time ran out, and how many questions were blank', async () => {
    await renderExam({ correctCount: 17, elapsedMs: 715_000 });

    await advanceTime(6000);
    await waitForIdle();

    expect(screen.getByText('Time ran out')).toBeOnTheScreen();
    expect(screen.getByText('3 questions were still blank.')).toBeOnTheScreen();
  });

  it('does not say so of a submission in the last minute', async () => {
    await renderExam({ correctCount: 20, elapsedMs: 700_000 });

    await submitExam();

    expect(screen.getByText('You passed')).toBeOnTheScreen();
    expect(screen.queryByText('Time ran out')).toBeNull();
  });
});

describe('the answers of a result with question 2 flagged, and 4 and 5 missed', () => {
  beforeEach(async () => {
    const questionIds = listQuestionIds(1, 5);
    await renderExam({ questionIds, correctCount: 3, wrongCount: 2, currentIndex: 1 });
    await pressButton('Flag to check later');
    await submitExam();
  });

  it('list the misses, then the flagged question', () => {
    expect(listQuestionNumbers()).toEqual([4, 5, 2]);
    expect(getButton(/^Question 2 · Correct/)).toHaveTextContent(/Flagged/);
  });

  it('list every question in exam order on "All"', async () => {
    await pressRadio('All (5)');

    expect(listQuestionNumbers()).toEqual([1, 2, 3, 4, 5]);
  });
});

describe('the lessons of a result', () => {
  it('are the three that teach the most misses', async () => {
    const missedIds = ['c1-001', 'c1-011', 'c1-012', 'c1-021', ...listIdRange(1, 41, 43)];
    const questionIds = [...listIdRange(1, 31, 35), ...missedIds];
    await renderExam({ questionIds, correctCount: 5, wrongCount: 7 });

    await submitExam();

    const rows = screen.getAllByRole('button', { name: /^Lesson/ });
    expect(rows).toHaveLength(3);
    expect(rows[0]).toHaveTextContent(/Lesson 1-5Teaches 3 questions/);
    expect(rows[1]).toHaveTextContent(/Lesson 1-2Teaches 2 questions/);
    expect(rows[2]).toHaveTextContent(/Lesson 1-1Teaches 1 question /);
  });

  it('lead with the weaker chapter in a tie, and open on a press', async () => {
    const questionIds = ['c1-001', 'c3-011', 'c3-021'];
    await renderExam({ questionIds, wrongCount: 3, ownedProductId: 'unlock_all' });
    await submitExam();

    fireEvent.press(screen.getAllByRole('button', { name: /^Lesson/ })[0]!);
    await waitForIdle();

    expect(screen.getByText('Introduction 3-2')).toBeOnTheScreen();
  });

  it('are absent after a perfect score', async () => {
    await renderExam({ correctCount: 20 });

    await submitExam();

    expect(screen.getByText('By chapter')).toBeOnTheScreen();
    expect(screen.queryByText('Win back the most points')).toBeNull();
  });
});
