import { fireEvent, screen } from '@testing-library/react-native';

import { getButton, pressButton } from '../support/interactions';
import { waitForIdle } from '../support/renderApp';
import { getHeading, getStat, renderQuestionView } from '../support/studyLoop';
import { getQuestion } from '../support/testContent';
import { createReviewState, TOMORROW, YESTERDAY } from '../support/testData';

const question = getQuestion('c1-001');
const answerLabel = `${question.en.choices[question.correctIndex]}, correct answer`;

describe('Question View', () => {
  it('shows the stem, the correct answer, the explanation and the terms', async () => {
    await renderQuestionView('c1-001');

    expect(getHeading(question.en.stem)).toBeOnTheScreen();
    expect(screen.getByLabelText(answerLabel)).toBeOnTheScreen();
    expect(screen.getByText(question.en.explanation)).toBeOnTheScreen();
    expect(screen.getByText('発酵 hakkō')).toBeOnTheScreen();
  });

  it('shows the notes on the three wrong choices on request', async () => {
    await renderQuestionView('c1-001');

    await pressButton('Why not the other three?');

    expect(question.en.choiceNotes.filter((note) => note && screen.queryByText(note))).toHaveLength(
      3,
    );
  });

  it('stores nothing when the answer is tapped and the screen is left', async () => {
    const { database } = await renderQuestionView('c1-001');

    fireEvent.press(screen.getByLabelText(answerLabel));
    await waitForIdle();
    await pressButton('Go back');

    expect(database.dumpTables()).toMatchObject({ AnswerLog: [], ReviewState: [], Memo: [] });
  });

  it.each([
    [YESTERDAY, 'Today next review'],
    [TOMORROW, 'Tomorrow next review'],
    ['2027-10-16', 'Oct 16 next review'],
    ['2028-01-05', 'Jan 5, 2028 next review'],
  ])('shows the due date %s as "%s"', async (dueDate, expectedStat) => {
    const reviewStates = [createReviewState('c1-001', { dueDate })];

    await renderQuestionView('c1-001', { studyData: { reviewStates } });

    expect(getStat(expectedStat)).toBeOnTheScreen();
  });

  it('shows how often the question was answered correctly and missed', async () => {
    const reviewStates = [createReviewState('c1-001', { timesCorrect: 4, timesWrong: 2 })];

    await renderQuestionView('c1-001', { studyData: { reviewStates } });

    expect(getStat('4 correct')).toBeOnTheScreen();
    expect(getStat('2 missed')).toBeOnTheScreen();
  });

  it('shows no due date for an unseen question', async () => {
    await renderQuestionView('c1-001');

    expect(screen.getByText(/^Not answered yet/)).toBeOnTheScreen();
    expect(screen.queryByText('next review')).toBeNull();
  });

  it('removes the bookmark with its toggle', async () => {
    const { database } = await renderQuestionView('c1-001');

    await pressButton('Remove bookmark');

    expect(getButton('Add bookmark')).toBeOnTheScreen();
    expect(database.getRows('Bookmark')).toEqual([]);
  });
});
