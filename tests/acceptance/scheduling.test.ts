import {
  answerQuestion,
  answerQuestions,
  getDisplayedQuestion,
  pressButton,
} from '../support/interactions';
import { restartApp, resumeAppAt } from '../support/renderApp';
import { getStat, renderBookmarks, renderNewSet, renderReviewSet } from '../support/studyLoop';
import { createReviewState, TOMORROW } from '../support/testData';

const SECOND_REPETITION = { repetitions: 2, intervalDays: 6 };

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

describe('a second answer to a question', () => {
  it('is not graded on the same day, even in another set after a restart', async () => {
    const device = await renderBookmarks(['c1-001']);
    await pressButton('Study bookmarks');
    await answerQuestion('correct');
    await restartApp(device);
    await pressButton('Bookmarks');
    await pressButton('Study bookmarks');

    await answerQuestion('wrong');

    expect(device.database.getRows('AnswerLog')).toHaveLength(2);
    expect(device.database.getRows('ReviewState')).toMatchObject([
      { repetitions: 1, easiness: 2.5 },
    ]);
  });

  it('updates the counters and lastAnsweredAt, and keeps isFirstAttemptCorrect', async () => {
    const { database } = await renderBookmarks(['c1-001']);
    await pressButton('Study bookmarks');
    await answerQuestions(1, 'wrong');
    jest.setSystemTime(new Date('2027-10-10T12:00:00Z'));

    await answerQuestion('correct');

    expect(database.getRows('ReviewState')).toMatchObject([
      {
        timesCorrect: 1,
        timesWrong: 1,
        lastAnsweredAt: '2027-10-10T12:00:00.000Z',
        isFirstAttemptCorrect: 0,
      },
    ]);
  });

  it('is graded on the next day, even in the same set', async () => {
    const { database } = await renderReviewSet([createReviewState('c1-001')]);
    await answerQuestions(1, 'wrong');
    await resumeAppAt(`${TOMORROW}T00:05`);

    await answerQuestion('correct');

    expect(database.getRows('ReviewState')).toMatchObject([
      { repetitions: 1, dueDate: '2027-10-12' },
    ]);
  });
});

describe('a correct review', () => {
  it("leaves Home's due count", async () => {
    await renderReviewSet([createReviewState('c1-001'), createReviewState('c1-002')]);

    await answerQuestion('correct');
    await pressButton('Close');

    expect(getStat('1 due today')).toBeOnTheScreen();
  });

  it('is stored with an interval of at most 36,500 days', async () => {
    const longSchedule = { repetitions: 11, intervalDays: 23_000 };
    const { database } = await renderReviewSet([createReviewState('c1-001', longSchedule)]);

    await answerQuestion('correct');

    expect(database.getRows('ReviewState')).toMatchObject([
      { intervalDays: 36_500, dueDate: '2127-09-16' },
    ]);
  });
});
