import type { StudyData } from '../../src/utils/study/studyData';
import { createLoggedAnswer } from '../support/backupData';
import {
  answerQuestions,
  getDisplayedQuestion,
  pressButton,
  queryButton,
} from '../support/interactions';
import { renderApp, restartApp } from '../support/renderApp';
import {
  createReviewStates,
  getHeading,
  getListedQuestionIds,
  getQuestionCounter,
  getStat,
  renderReviewSet,
} from '../support/studyLoop';
import { createBookmarks, createMemo, createReviewState } from '../support/testData';
import type { TestDevice } from '../support/testDevice';

const MISSING_ID = 'c1-999';

const studyData: Partial<StudyData> = {
  reviewStates: [createReviewState(MISSING_ID, { timesWrong: 1 }), createReviewState('c1-001')],
  bookmarks: createBookmarks([MISSING_ID, 'c1-001']),
  memos: [createMemo(MISSING_ID, 'Old hint')],
  answerLog: [createLoggedAnswer(MISSING_ID, { correct: false })],
};

describe('a question that is missing from the bank', () => {
  it('is left out of the due and reached counts', async () => {
    await renderApp({ studyData });

    expect(getStat('1 due today')).toBeOnTheScreen();
    expect(getStat('1/300 reached')).toBeOnTheScreen();
  });

  it('still counts in the answers given', async () => {
    await renderApp({ studyData });

    expect(getStat('1 answer')).toBeOnTheScreen();
  });

  it('is left out of the review set', async () => {
    await renderApp({ studyData });

    await pressButton("Today's review");

    expect(getQuestionCounter()).toHaveTextContent('1/1');
    expect(getDisplayedQuestion().id).toBe('c1-001');
  });

  it('is left out of Bookmarks', async () => {
    await renderApp({ studyData });

    await pressButton('Bookmarks');

    expect(getListedQuestionIds()).toEqual(['c1-001']);
  });

  it('is left out of the bookmark set', async () => {
    const { database } = await renderApp({ studyData });
    await pressButton('Bookmarks');

    await pressButton('Study bookmarks');

    expect(database.getRows('StudySet')).toMatchObject([{ questionIds: '["c1-001"]' }]);
  });

  it('keeps its rows through a set and a restart', async () => {
    const device = await renderApp({ studyData });

    await pressButton("Today's review");
    await answerQuestions(1, 'correct');
    await restartApp(device);

    for (const tableName of ['ReviewState', 'AnswerLog', 'Memo', 'Bookmark']) {
      expect(device.database.getRows(tableName).map((row) => row.questionId)).toContain(MISSING_ID);
    }
  });
});

describe('an unfinished set that names a missing question', () => {
  /** Has the effect on the stored set of an update that removes `questionId` from the bank. */
  async function restartWithoutQuestion(device: TestDevice, questionId: string) {
    device.database.sqlite.run(
      `UPDATE StudySet
       SET questionIds = replace(questionIds, ?1, ?2), answers = replace(answers, ?1, ?2)`,
      [questionId, MISSING_ID],
    );
    await restartApp(device);
  }

  it.each([
    { removedId: 'c1-001', expectedId: 'c1-002', expectedCounter: '1/2' },
    { removedId: 'c1-002', expectedId: 'c1-003', expectedCounter: '2/3' },
  ])(
    'resumes at $expectedId without $removedId',
    async ({ removedId, expectedId, expectedCounter }) => {
      const device = await renderReviewSet(createReviewStates(1, 3));
      await answerQuestions(1, 'wrong');

      await restartWithoutQuestion(device, removedId);
      await pressButton('Resume');

      expect(getDisplayedQuestion().id).toBe(expectedId);
      expect(getQuestionCounter()).toHaveTextContent(expectedCounter);
    },
  );

  it('is not offered when no other question remains', async () => {
    const device = await renderReviewSet(createReviewStates(1, 1));

    await restartWithoutQuestion(device, 'c1-001');

    expect(getHeading('Kamosu')).toBeOnTheScreen();
    expect(queryButton('Resume')).toBeNull();
  });
});
