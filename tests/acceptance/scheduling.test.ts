import { answerQuestion, answerQuestions, pressButton } from '../support/interactions';
import { restartApp, resumeAppAt } from '../support/renderApp';
import { getStat, renderBookmarks, renderReviewSet } from '../support/studyLoop';
import { createReviewState, TOMORROW } from '../support/testData';

describe('a second answer to a question', () => {
  it('is not graded on the same day, even in another set after a restart', async () => {
    const device = await renderBookmarks(['c1-001']);
    await pressButton('Study bookmarks');
    await answerQuestion('correct');
    await restartApp(device);
    await pressButton(/^Fermentation basics,/);
    await pressButton('All in order');
    await pressButton('Start the new set');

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
