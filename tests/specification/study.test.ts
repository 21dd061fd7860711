import { screen } from '@testing-library/react-native';

import { bundledContent } from '../../src/state/services/bundledContent';
import {
  answerQuestion,
  answerQuestions,
  getButton,
  getDisplayedQuestion,
  pressButton,
  queryButton,
} from '../support/interactions';
import { renderApp, restartApp, setFontScale } from '../support/renderApp';
import {
  answerNewQuestion,
  getListedQuestionIds,
  getMemoField,
  getStat,
  openFirstQuestionFromHome,
  pressQuestionRow,
  renderAnsweredQuestion,
  renderBookmarks,
  renderNewSet,
  renderQuestionView,
  renderReviewSet,
  renderWithStreak,
  typeMemo,
} from '../support/studyLoop';
import { swipeRow } from '../support/swipe';
import { setTestContent } from '../support/testContent';
import { createMemo, createReviewState, TOMORROW, YESTERDAY } from '../support/testData';

setTestContent(bundledContent);

const SECOND_REPETITION = { repetitions: 2, intervalDays: 6 };

describe('acceptance check 1: fresh install', () => {
  it('shows an empty record', async () => {
    await renderApp();

    expect(getStat('0 day streak')).toBeOnTheScreen();
    expect(getStat('0 due today')).toBeOnTheScreen();
    expect(getStat('0 answers')).toBeOnTheScreen();
    expect(getStat('0/300 reached')).toBeOnTheScreen();
  });

  it('shows chapter 1 as open and chapters 2 to 6 as locked', async () => {
    await renderApp();

    expect(
      getButton('Fermentation basics, 0 of 50 answered, 0 known, 0 weak, 0 due'),
    ).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /, locked$/ })).toHaveLength(5);
  });
});

describe('acceptance check 2: correct answer scheduling', () => {
  it('gives a new question one repetition, due tomorrow, at easiness 2.5', async () => {
    const { database } = await renderNewSet();

    await answerQuestion('correct');

    expect(database.getRows('ReviewState')).toMatchObject([
      { questionId: 'c1-001', repetitions: 1, intervalDays: 1, dueDate: TOMORROW, easiness: 2.5 },
    ]);
  });

  it('asks the question as a review when the app is opened the next day', async () => {
    const device = await renderNewSet();
    await answerQuestion('correct');
    jest.setSystemTime(new Date(`${TOMORROW}T07:00`));
    await restartApp(device);

    await pressButton("Today's review");
    await pressButton('Start the new set');

    expect(getDisplayedQuestion().id).toBe('c1-001');
  });
});

describe('acceptance check 3: wrong answer scheduling', () => {
  it.each([
    [2.5, 1.96],
    [1.42, 1.3],
  ])('resets the schedule and lowers easiness %d to %d', async (easiness, expectedEasiness) => {
    const { database } = await renderReviewSet([
      createReviewState('c1-001', { ...SECOND_REPETITION, easiness }),
    ]);

    await answerQuestion('wrong');

    const [reviewState] = database.getRows('ReviewState');
    expect(reviewState).toMatchObject({ repetitions: 0, intervalDays: 1, dueDate: TOMORROW });
    expect(reviewState?.easiness).toBeCloseTo(expectedEasiness, 10);
  });

  it('asks the question again at the end of the set', async () => {
    await renderReviewSet([
      createReviewState('c1-001', SECOND_REPETITION),
      createReviewState('c1-002'),
      createReviewState('c1-003'),
    ]);

    await answerQuestions(1, 'wrong');
    const followingIds = await answerQuestions(3, 'correct');

    expect(followingIds).toEqual(['c1-002', 'c1-003', 'c1-001']);
  });
});

describe('acceptance check 4: confetti', () => {
  it('plays for 10/10 on the first pass', async () => {
    await renderApp();
    await pressButton('Start new');

    await answerQuestions(10, 'correct');

    expect(screen.getByText('10/10')).toBeOnTheScreen();
    expect(screen.getByTestId('confetti')).toBeOnTheScreen();
  });

  it('does not play after a miss, even if its repeat is correct', async () => {
    await renderApp();
    await pressButton('Start new');

    await answerQuestions(1, 'wrong');
    await answerQuestions(10, 'correct');

    expect(screen.getByText('9/10')).toBeOnTheScreen();
    expect(screen.queryByTestId('confetti')).toBeNull();
  });
});

describe('acceptance check 5: bookmarks', () => {
  it('lists two questions bookmarked in Quiz, newest first', async () => {
    await renderNewSet();

    await pressButton('Add bookmark');
    await answerQuestions(1, 'correct');
    await pressButton('Add bookmark');
    await pressButton('Close');
    await pressButton('Bookmarks');

    expect(getListedQuestionIds()).toEqual(['c1-002', 'c1-001']);
  });

  it('removes the bookmark whose row is swiped', async () => {
    const { database } = await renderBookmarks(['c1-001', 'c1-002']);

    await swipeRow('c1-001');

    expect(getListedQuestionIds()).toEqual(['c1-002']);
    expect(database.getRows('Bookmark')).toMatchObject([{ questionId: 'c1-002' }]);
  });

  it('shows the empty state once both are removed', async () => {
    await renderBookmarks(['c1-001', 'c1-002']);

    await swipeRow('c1-001');
    await swipeRow('c1-002');

    expect(
      screen.getByText('No bookmarks yet — tap the bookmark icon during a quiz.'),
    ).toBeOnTheScreen();
    expect(queryButton('Study bookmarks')).toBeNull();
  });
});

describe('acceptance check 6: memo', () => {
  it('shows a memo typed in Quiz in Question View', async () => {
    await renderAnsweredQuestion();

    typeMemo('Bread counts too');
    await pressButton('Close');
    await openFirstQuestionFromHome();

    expect(getMemoField()).toHaveDisplayValue('Bread counts too');
  });

  it('keeps the typed text when the text size changes', async () => {
    await renderAnsweredQuestion();
    typeMemo('Bread counts too');

    await setFontScale(1.3);

    expect(getMemoField()).toHaveDisplayValue('Bread counts too');
  });

  it.each(['', ' \n\u3000'])('deletes the memo when its text becomes %j', async (text) => {
    const memos = [createMemo('c1-001', 'Old hint'), createMemo('c1-002', 'Other hint')];
    const { database } = await renderQuestionView('c1-001', { studyData: { memos } });

    typeMemo(text);
    await pressButton('Go back');
    await pressQuestionRow('c1-001');

    expect(getMemoField()).toHaveDisplayValue('');
    expect(database.getRows('Memo')).toMatchObject([{ questionId: 'c1-002' }]);
  });
});

describe('acceptance check 7: streak', () => {
  it('goes from 3 to 4 with one answer on the next day', async () => {
    await renderWithStreak(3, YESTERDAY);

    await answerNewQuestion();

    expect(getStat('4 day streak')).toBeOnTheScreen();
  });

  it.each([
    ['4 day streak', '2027-10-11T23:50'],
    ['0 day streak', '2027-10-12T00:10'],
  ])('shows "%s" on %s after an answer on 2027-10-10', async (expectedStat, launchTime) => {
    const device = await renderWithStreak(3, YESTERDAY);
    await answerNewQuestion();

    jest.setSystemTime(new Date(launchTime));
    await restartApp(device);

    expect(getStat(expectedStat)).toBeOnTheScreen();
  });

  it('counts a day once, even if all its answers are wrong', async () => {
    const { database } = await renderWithStreak(3, YESTERDAY);
    await pressButton('Start new');

    await answerQuestions(2, 'wrong');

    expect(database.getRows('Streak')).toMatchObject([{ current: 4, longest: 4 }]);
  });
});
