import { screen } from '@testing-library/react-native';

import {
  answerQuestions,
  getButton,
  getDisplayedQuestion,
  pressButton,
  queryButton,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';
import {
  createReviewStates,
  getQuestionCounter,
  getStat,
  renderReviewSet,
} from '../support/studyLoop';
import { createReviewState, TOMORROW, YESTERDAY } from '../support/testData';

describe("Home's record", () => {
  it('counts every answer, and each question reached once', async () => {
    await renderReviewSet(createReviewStates(1, 1));

    await answerQuestions(2, 'wrong');
    await pressButton('Home');

    expect(getStat('2 answers')).toBeOnTheScreen();
    expect(getStat('1/300 reached')).toBeOnTheScreen();
  });

  it('counts the questions due today or earlier as due', async () => {
    const reviewStates = [
      createReviewState('c1-001', { dueDate: YESTERDAY }),
      createReviewState('c1-002'),
      createReviewState('c1-003', { dueDate: TOMORROW }),
    ];

    await renderApp({ studyData: { reviewStates } });

    expect(getStat('2 due today')).toBeOnTheScreen();
    expect(getButton(/^Fermentation basics, 3 of 50 answered, .*, 2 due$/)).toBeOnTheScreen();
  });
});

describe('"Today\'s review" with nothing due', () => {
  it.each([
    [[], 'Nothing due yet. Questions you answer today come back tomorrow.'],
    [['2027-10-20', TOMORROW], 'Nothing due today. Next review: Tomorrow'],
    [['2027-10-16', '2027-10-20'], 'Nothing due today. Next review: Oct 16'],
  ])('with the due dates %j says "%s"', async (dueDates, expectedMessage) => {
    const reviewStates = dueDates.map((dueDate, index) =>
      createReviewState(`c1-00${index + 1}`, { dueDate }),
    );

    await renderReviewSet(reviewStates);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('starts no set', async () => {
    const { database } = await renderReviewSet(createReviewStates(1, 1, { dueDate: TOMORROW }));

    expect(getButton("Today's review")).toBeOnTheScreen();
    expect(database.getRows('StudySet')).toEqual([]);
  });
});

describe('Home\'s "Start new"', () => {
  const studiedLast = { lastAnsweredAt: '2027-10-09T14:00:00.000Z' };

  it('continues the most recently studied chapter', async () => {
    const reviewStates = [...createReviewStates(1, 5), ...createReviewStates(3, 2, studiedLast)];
    await renderApp({ ownedProductId: 'unlock_all', studyData: { reviewStates } });

    await pressButton('Start new');

    expect(getDisplayedQuestion().id).toBe('c3-003');
  });

  it('skips the most recently studied chapter when it is locked', async () => {
    const reviewStates = [...createReviewStates(1, 5), ...createReviewStates(3, 2, studiedLast)];
    await renderApp({ studyData: { reviewStates } });

    await pressButton('Start new');

    expect(getDisplayedQuestion().id).toBe('c1-006');
  });

  it('starts the first chapter with unseen questions once the studied ones have none', async () => {
    const reviewStates = [...createReviewStates(1, 50), ...createReviewStates(3, 50, studiedLast)];
    await renderApp({ ownedProductId: 'unlock_all', studyData: { reviewStates } });

    await pressButton('Start new');

    expect(getDisplayedQuestion().id).toBe('c2-001');
  });

  it('gives a shorter set when fewer than 10 questions are unseen', async () => {
    await renderApp({ studyData: { reviewStates: createReviewStates(1, 47) } });

    await pressButton('Start new');

    expect(getQuestionCounter()).toHaveTextContent('1/3');
  });

  it('is not offered once every unlocked question has been seen', async () => {
    await renderApp({ studyData: { reviewStates: createReviewStates(1, 50) } });

    expect(queryButton('Start new')).toBeNull();
    expect(getButton("Today's review")).toBeOnTheScreen();
  });
});
