import { screen } from '@testing-library/react-native';

import { answerQuestions, getButton, pressButton } from '../support/interactions';
import { renderApp, restartApp, resumeAppAt } from '../support/renderApp';
import {
  createReviewStates,
  getHeading,
  getStat,
  renderBookmarks,
  renderNewSet,
} from '../support/studyLoop';
import { TOMORROW, YESTERDAY } from '../support/testData';

/** Every question of `chapterIds` is seen, except c1-050. */
function createStudyData(chapterIds = [1]) {
  const reviewStates = chapterIds
    .flatMap((chapterId) => createReviewStates(chapterId, 50, { dueDate: TOMORROW }))
    .filter(({ questionId }) => questionId !== 'c1-050');
  return { reviewStates };
}

describe('a set that finishes a chapter', () => {
  it.each([
    ['new questions', ['Start new'], 1],
    ['"All in order"', ['All in order'], 50],
    ['a topic', [/^Topic 1E,/, 'Practice this topic'], 10],
    ['a lesson', ['Lesson 1-5', 'Practice'], 10],
  ])('has that as its headline after %s', async (_name, buttonNames, questionCount) => {
    await renderApp({ studyData: createStudyData() });
    for (const buttonName of [/^Fermentation basics,/, ...buttonNames])
      await pressButton(buttonName);

    await answerQuestions(questionCount, 'correct');

    expect(screen.getAllByRole('heading')[0]).toHaveTextContent('Chapter finished');
    expect(getStat(`${questionCount}/${questionCount} this set`)).toBeOnTheScreen();
  });

  it('leads to the next chapter by name, with Home behind it', async () => {
    await renderApp({ ownedProductId: 'unlock_all', studyData: createStudyData() });
    await pressButton(/^Fermentation basics,/);
    await pressButton('Start new');
    await answerQuestions(1, 'correct');

    await pressButton('Next: Fermented food guide');
    expect(getHeading('Fermented food guide')).toBeOnTheScreen();

    await pressButton('Go back');
    expect(getHeading('Kamosu')).toBeOnTheScreen();
  });

  it('leads to Unlock when the next chapter is locked', async () => {
    await renderNewSet({ studyData: createStudyData() });
    await answerQuestions(1, 'correct');

    await pressButton('Unlock: Fermented food guide');

    expect(getHeading('Open all six chapters')).toBeOnTheScreen();
  });

  it('leads to a mock exam when it was the last chapter', async () => {
    const studyData = createStudyData([1, 2, 3, 4, 5, 6]);
    await renderNewSet({ ownedProductId: 'unlock_all', studyData });
    await answerQuestions(1, 'correct');
    expect(getHeading('Every chapter finished')).toBeOnTheScreen();

    await pressButton('Next: Mock exam');

    expect(getHeading('Mock exam')).toBeOnTheScreen();
  });

  it('passes its next step, but not its headline, to its retry', async () => {
    await renderNewSet({ ownedProductId: 'unlock_all', studyData: createStudyData() });
    await answerQuestions(2, 'wrong');
    expect(getHeading('Chapter finished')).toBeOnTheScreen();

    await pressButton('Retry missed');
    await answerQuestions(1, 'correct');

    expect(screen.queryByText('Chapter finished')).toBeNull();
    expect(getButton('Next: Fermented food guide')).toBeOnTheScreen();
  });
});

/** Starts a set of `questionIds`, with a streak of `dayCount` that ended YESTERDAY. */
async function renderSetWithStreak(dayCount: number, questionIds = ['c1-001']) {
  const streak = { current: dayCount, longest: dayCount, lastStudyDay: YESTERDAY };
  const device = await renderBookmarks(questionIds, { studyData: { streak } });
  await pressButton('Study bookmarks');
  return device;
}

describe('a streak milestone', () => {
  it.each([3, 7, 14, 30, 100])('is marked at %i days', async (dayCount) => {
    await renderSetWithStreak(dayCount - 1);

    await answerQuestions(1, 'correct');

    expect(getHeading(`${dayCount} days in a row`)).toBeOnTheScreen();
  });

  it('is marked under a finished chapter', async () => {
    const streak = { current: 6, longest: 6, lastStudyDay: YESTERDAY };
    await renderNewSet({ studyData: { ...createStudyData(), streak } });

    await answerQuestions(1, 'correct');

    expect(getStat('7 a full week')).toBeOnTheScreen();
  });

  it("is not marked again after the day's next set", async () => {
    await renderSetWithStreak(6);
    await answerQuestions(2, 'wrong');

    await pressButton('Retry missed');
    await answerQuestions(1, 'correct');

    expect(getStat('7 day streak')).toBeOnTheScreen();
    expect(screen.queryByText(/days in a row/)).toBeNull();
  });

  it('survives a restart during its set', async () => {
    const device = await renderSetWithStreak(6, ['c1-001', 'c1-002']);
    await answerQuestions(1, 'correct');

    await restartApp(device);
    await pressButton(/^Resume/);
    await answerQuestions(1, 'correct');

    expect(getHeading('7 days in a row')).toBeOnTheScreen();
  });

  it('is not marked once the streak has lapsed', async () => {
    await renderSetWithStreak(6, ['c1-001', 'c1-002']);
    await answerQuestions(1, 'correct');

    await resumeAppAt('2027-10-13T09:00');
    await answerQuestions(1, 'correct');

    expect(getStat('1 day streak')).toBeOnTheScreen();
    expect(screen.queryByText(/days in a row/)).toBeNull();
  });
});
