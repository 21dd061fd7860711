import { screen } from '@testing-library/react-native';

import { createAnswers, replayAnswers } from '../support/answerHistory';
import { answerQuestion, answerQuestions, pressButton } from '../support/interactions';
import { renderApp, resumeAppAt } from '../support/renderApp';
import { getQuestionRow, renderBookmarks, renderQuestionView } from '../support/studyLoop';
import { getTestBank } from '../support/testContent';
import { TOMORROW } from '../support/testData';

const createCorrect = (...dayOffsets: number[]) => createAnswers(['c1-001'], 'correct', dayOffsets);
const createWrong = (...dayOffsets: number[]) => createAnswers(['c1-001'], 'wrong', dayOffsets);

async function renderBookmarkSet(...answerGroups: Parameters<typeof replayAnswers>) {
  await renderBookmarks(['c1-001'], { studyData: replayAnswers(...answerGroups) });
  await pressButton('Study bookmarks');
}

describe('a bookmarked question answered correctly on six consecutive days', () => {
  it('names the day on which it goes stale, not its due date in 238 days', async () => {
    await renderBookmarkSet(createCorrect(-5, -4, -3, -2, -1));

    await answerQuestion('correct');

    expect(screen.getByText('Refresher in Weak spots: Oct 29')).toBeOnTheScreen();
  });

  it('joins Weak spots on that day', async () => {
    const studyData = replayAnswers(createCorrect(-5, -4, -3, -2, -1, 0));
    await renderApp({ studyData, now: '2027-10-28T09:00' });
    await pressButton('Weak spots');
    expect(screen.getByText(/^No weak spots/)).toBeOnTheScreen();

    await resumeAppAt('2027-10-29T09:00');

    expect(getQuestionRow('c1-001')).toHaveTextContent(
      /Last answered 19 days agoWeak until your next correct answer/,
    );
  });

  it('is a weak spot after an ungraded miss on the sixth day, and Result says so', async () => {
    await renderBookmarkSet(createCorrect(-5, -4, -3, -2, -1, 0));

    await answerQuestions(2, 'wrong');
    expect(screen.getByText('The one you missed is waiting in Weak spots')).toBeOnTheScreen();
    await pressButton('Home');
    await pressButton('Weak spots');

    expect(getQuestionRow('c1-001')).toHaveTextContent(/Missed 2 times/);
  });
});

describe('three misses among 287 due reviews', () => {
  it("lead tomorrow's review set, as Result says", async () => {
    const questionIds = getTestBank()
      .questions.slice(0, 287)
      .map(({ id }) => id);
    const studyData = replayAnswers(createAnswers(questionIds, 'wrong', [-30]));
    await renderBookmarks(['c5-001', 'c5-002', 'c5-003'], {
      ownedProductId: 'unlock_all',
      studyData,
    });
    await pressButton('Study bookmarks');
    await answerQuestions(3, 'wrong');
    await answerQuestions(3, 'correct');
    expect(screen.getByText('The 3 you missed come back tomorrow')).toBeOnTheScreen();
    await pressButton('Home');

    await resumeAppAt(`${TOMORROW}T09:00`);
    await pressButton("Today's review");

    expect((await answerQuestions(3, 'correct')).sort()).toEqual(['c5-001', 'c5-002', 'c5-003']);
  });
});

describe('the feedback on a correct answer to a weak question', () => {
  it.each([
    ['Weak until you get it right on one more day', [createWrong(-1)]],
    ['Next review: Oct 16', [createWrong(-2), createCorrect(-1)]],
  ])('says "%s"', async (expectedText, answerGroups) => {
    await renderBookmarkSet(...answerGroups);

    await answerQuestion('correct');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('Question View of a weak question', () => {
  it.each([
    ['Weak until you get it right on two later days', [createWrong(0)]],
    ['Weak until you get it right on two days', [createWrong(-1)]],
    ['Weak until your next correct answer', [createWrong(-2), createCorrect(-1)]],
  ])('says "%s"', async (expectedText, answerGroups) => {
    await renderQuestionView('c1-001', { studyData: replayAnswers(...answerGroups) });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
