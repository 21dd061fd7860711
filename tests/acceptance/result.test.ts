import { screen } from '@testing-library/react-native';

import { createFixedContent } from '../support/fixedContent';
import {
  answerQuestion,
  answerQuestions,
  getButton,
  getDisplayedQuestion,
  pressButton,
  queryButton,
} from '../support/interactions';
import {
  createReviewStates,
  getHeading,
  getListedQuestionIds,
  getQuestionCounter,
  getQuestionRow,
  getStat,
  pressQuestionRow,
  renderBookmarks,
  renderNewSet,
  renderReviewSet,
} from '../support/studyLoop';
import { setTestContent } from '../support/testContent';

setTestContent(createFixedContent({ 'c1-030': { en: { stem: 'Which is **NOT** a mold?' } } }));

describe('a miss whose repeat is correct', () => {
  it('is logged twice and stays scheduled as a miss', async () => {
    const { database } = await renderNewSet();

    await answerQuestions(1, 'wrong');
    await answerQuestions(10, 'correct');

    expect(database.getRows('AnswerLog')).toHaveLength(11);
    expect(database.getRows('ReviewState')[0]).toMatchObject({
      questionId: 'c1-001',
      repetitions: 0,
      easiness: expect.closeTo(1.96, 10),
    });
  });
});

/** Misses c1-001 and c1-003 on the first pass, and c1-003 again on its repeat. */
async function finishReviewWithTwoMisses() {
  const device = await renderReviewSet(createReviewStates(1, 3));
  for (const outcome of ['wrong', 'correct', 'wrong', 'correct', 'wrong'] as const) {
    await answerQuestions(1, outcome);
  }
  return device;
}

describe('Result', () => {
  it('lists each question missed on the first pass once', async () => {
    await finishReviewWithTwoMisses();

    expect(screen.getByRole('img', { name: '1 of 3 correct' })).toBeOnTheScreen();
    expect(getListedQuestionIds()).toEqual(['c1-001', 'c1-003']);
  });

  it('shows the correct answer of each miss', async () => {
    await finishReviewWithTwoMisses();

    expect(getQuestionRow('c1-001')).toHaveTextContent(/Choice c1-001\/2/);
    expect(getQuestionRow('c1-003')).toHaveAccessibleName('Stem c1-003 Answer: Choice c1-003/0');
  });

  it('emphasizes the negation in the stem of a miss', async () => {
    await renderBookmarks(['c1-030']);
    await pressButton('Study bookmarks');
    for (const choice of ['Choice c1-030/0', 'Choice c1-030/3']) {
      await pressButton(choice);
      await pressButton('Next');
    }

    expect(getHeading('Missed questions')).toBeOnTheScreen();
    expect(screen.getByText('NOT')).toHaveStyle({ textDecorationLine: 'underline' });
  });

  it('opens Question View from a missed question', async () => {
    await finishReviewWithTwoMisses();

    await pressQuestionRow('c1-003');

    expect(getHeading('Explanation')).toBeOnTheScreen();
    expect(getDisplayedQuestion().id).toBe('c1-003');
  });

  it('shows the streak, the newly reached questions and the reviews due tomorrow', async () => {
    const reviewStates = createReviewStates(1, 10, { dueDate: '2027-10-20' });
    await renderNewSet({ studyData: { reviewStates } });

    await answerQuestions(1, 'wrong');
    await answerQuestions(10, 'correct');

    expect(getStat('1 day streak')).toBeOnTheScreen();
    expect(getStat('+10 reached')).toBeOnTheScreen();
    expect(getStat('10 due tomorrow')).toBeOnTheScreen();
  });

  it('returns to Home past the screen that started the set', async () => {
    await renderBookmarks(['c1-001']);
    await pressButton('Study bookmarks');
    await answerQuestions(1, 'correct');

    await pressButton('Home');

    expect(getHeading('Kamosu')).toBeOnTheScreen();
  });
});

describe('"Retry missed"', () => {
  it('starts a new set of the missed questions', async () => {
    await finishReviewWithTwoMisses();

    await pressButton('Retry missed');
    const askedIds = await answerQuestions(2, 'correct');

    expect(askedIds).toEqual(['c1-001', 'c1-003']);
    expect(screen.getByRole('img', { name: '2 of 2 correct' })).toBeOnTheScreen();
  });

  it('keeps the mode of the finished set', async () => {
    const { database } = await finishReviewWithTwoMisses();

    await pressButton('Retry missed');
    await answerQuestion('correct');

    expect(database.getRows('AnswerLog').slice(5)).toMatchObject([{ mode: 'review' }]);
  });

  it('is not offered when nothing was missed', async () => {
    await renderReviewSet(createReviewStates(1, 1));

    await answerQuestions(1, 'correct');

    expect(getButton('Home')).toBeOnTheScreen();
    expect(queryButton('Retry missed')).toBeNull();
  });
});

describe('the next step', () => {
  it("starts the chapter's next unseen questions", async () => {
    await renderNewSet();
    await answerQuestions(10, 'correct');

    await pressButton('Next: 10 new questions');

    expect(getQuestionCounter()).toHaveTextContent('1/10');
    expect(getDisplayedQuestion().id).toBe('c1-011');
  });

  it('starts the reviews that did not fit in the set, without the missed one', async () => {
    await renderReviewSet(createReviewStates(1, 22));
    await answerQuestions(1, 'wrong');
    await answerQuestions(20, 'correct');

    await pressButton('Next: 2 reviews');

    expect(getQuestionCounter()).toHaveTextContent('1/2');
    expect(getDisplayedQuestion().id).toBe('c1-021');
  });
});
