import { screen } from '@testing-library/react-native';

import { createAnswers, replayAnswers } from '../support/answerHistory';
import { confirmPickerValue } from '../support/dateTimePicker';
import { listIdRange } from '../support/fixedContent';
import { answerQuestions, pressButton } from '../support/interactions';
import { advanceTime, renderApp, resumeAppAt } from '../support/renderApp';
import { createReviewStates, getHeading } from '../support/studyLoop';
import { createReviewState, TODAY, TOMORROW, YESTERDAY } from '../support/testData';

/** 13 days after TODAY, which leaves 10 days for new questions. */
const EXAM_DATE = '2027-10-23';

describe('the daily target of new questions', () => {
  it.each([
    { unlockedCount: 50, ownedProductId: undefined, expectedCount: 10 },
    { unlockedCount: 300, ownedProductId: 'unlock_all', expectedCount: 30 },
  ] as const)(
    'is $expectedCount for $unlockedCount unlocked questions, 13 days before the exam',
    async ({ ownedProductId, expectedCount }) => {
      await renderApp({ ownedProductId, studyData: { examDate: EXAM_DATE } });

      expect(getHeading(`${expectedCount} new questions`)).toBeOnTheScreen();
    },
  );

  it('says "Done for today" when it is met and no review is due', async () => {
    const history = replayAnswers(createAnswers(listIdRange(1, 1, 30), 'correct', [0]));

    await renderApp({
      ownedProductId: 'unlock_all',
      studyData: { examDate: EXAM_DATE, ...history },
    });

    expect(screen.getByRole('heading', { name: 'Done for today' })).toBeOnTheScreen();
  });

  it('is every unseen question, 4 days before the exam', async () => {
    await renderApp({ studyData: { examDate: '2027-10-14' } });

    expect(getHeading('50 new questions')).toBeOnTheScreen();
  });

  it.each([
    { answerCount: 2, expectedText: '8 new questions' },
    { answerCount: 9, expectedText: '1 new question' },
  ])(
    'counts down from 10 after $answerCount new answers',
    async ({ answerCount, expectedText }) => {
      await renderApp({ studyData: { examDate: EXAM_DATE } });
      await pressButton('Start new');

      await answerQuestions(answerCount, 'correct');
      await pressButton('Close');

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('does not count down after a review', async () => {
    await renderApp({
      studyData: { examDate: EXAM_DATE, reviewStates: [createReviewState('c1-001')] },
    });
    await pressButton("Today's review");

    await answerQuestions(1, 'correct');
    await pressButton('Home');

    expect(getHeading('10 new questions')).toBeOnTheScreen();
  });

  it('rises after a day without study', async () => {
    await renderApp({ ownedProductId: 'unlock_all', studyData: { examDate: EXAM_DATE } });

    await resumeAppAt(`${TOMORROW}T09:00`);

    expect(screen.getByText('12 days to your exam')).toBeOnTheScreen();
    expect(getHeading('34 new questions')).toBeOnTheScreen();
  });

  it('comes after the due reviews', async () => {
    const reviewStates = createReviewStates(1, 10);

    await renderApp({ studyData: { examDate: EXAM_DATE, reviewStates } });

    const [firstAction] = screen.getAllByRole('button', { name: /^(Today's review|Start new)$/ });
    expect(firstAction).toHaveTextContent("Today's review");
    expect(screen.getByRole('heading', { name: '10 reviews due' })).toBeOnTheScreen();
    expect(screen.getByText('Then 10 new questions')).toBeOnTheScreen();
  });
});

describe('Home from three days before the exam', () => {
  it.each([
    ['2027-10-13', '3 days to your exam'],
    [TOMORROW, 'Your exam is tomorrow'],
    [TODAY, 'Your exam is today'],
  ])('for %s says "%s"', async (examDate, expectedCountdown) => {
    await renderApp({ studyData: { examDate } });

    expect(screen.getByText(expectedCountdown)).toBeOnTheScreen();
  });

  it('says that the date has passed from midnight after the exam', async () => {
    await renderApp({ now: `${TODAY}T23:59`, studyData: { examDate: TODAY } });

    await advanceTime(60_000);

    expect(screen.getByText('Your exam date has passed')).toBeOnTheScreen();
    expect(screen.queryByText(/Good luck/)).toBeNull();
  });

  it('lets a past date be replaced', async () => {
    await renderApp({ studyData: { examDate: YESTERDAY } });
    await pressButton('Set a new exam date');

    await confirmPickerValue('2027-11-09T00:00');

    expect(screen.getByText('30 days to your exam')).toBeOnTheScreen();
  });

  it('lets a past date be removed', async () => {
    const { database } = await renderApp({ studyData: { examDate: YESTERDAY } });

    await pressButton('Remove exam date');

    expect(screen.queryByText('Your exam date has passed')).toBeNull();
    expect(database.getRows('Settings')).toMatchObject([{ examDate: null }]);
  });
});
