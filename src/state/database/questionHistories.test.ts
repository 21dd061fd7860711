import { insertAnswers } from './answerLog';
import { migrateDatabase } from './migrations/migrateDatabase';
import { selectQuestionHistories } from './questionHistories';
import { createAnswers } from '../../../tests/support/answerHistory';
import { createTestDatabase } from '../../../tests/support/TestDatabase';
import type { Answer } from '../../utils/study/answer';

const createCorrect = (...dayOffsets: number[]) => createAnswers(['c1-001'], 'correct', dayOffsets);
const createWrong = (...dayOffsets: number[]) => createAnswers(['c1-001'], 'wrong', dayOffsets);

async function selectHistory(answerGroups: Answer[][]) {
  const database = await createTestDatabase();
  const connection = database.openConnection();
  await migrateDatabase(connection);
  await insertAnswers(connection, [
    ...answerGroups.flat(),
    ...createAnswers(['c1-002'], 'wrong', [0]),
  ]);
  const [history] = await selectQuestionHistories(connection, ['c1-001']);
  return { database, history };
}

describe('selectQuestionHistories', () => {
  it('leaves out a question with no answer', async () => {
    expect((await selectHistory([])).history).toBeUndefined();
  });

  it('describes the last answer and the days from the first', async () => {
    const { history } = await selectHistory([createCorrect(-9, -1), createWrong(-1)]);

    expect(history).toEqual({
      questionId: 'c1-001',
      lastAnsweredDay: '2027-10-09',
      isLastAnswerCorrect: false,
      studiedDayCount: 9,
      remainingCorrectDayCount: 2,
    });
  });

  it.each([
    [0, 'no miss', [createCorrect(0)]],
    [2, 'a correct repeat on the day of the miss', [createWrong(0), createCorrect(0)]],
    [1, 'two correct answers on one later day', [createWrong(0), createCorrect(1, 1)]],
    [0, 'two later correct days', [createWrong(0), createCorrect(1, 5)]],
    [0, 'three later correct days', [createWrong(0), createCorrect(1, 2, 3)]],
    [2, 'a second miss', [createWrong(0), createCorrect(1, 2), createWrong(2)]],
    [2, 'a correct answer after westward travel', [createWrong(0), createCorrect(-1)]],
    [
      0,
      'a miss dated a year ahead, then two correct days',
      [createWrong(365), createCorrect(0, 1)],
    ],
    [
      2,
      'two correct days dated a year ahead, then a miss',
      [createCorrect(365, 366), createWrong(0)],
    ],
  ])('requires %i more correct days after %s', async (expectedCount, _name, answerGroups) => {
    const { history } = await selectHistory(answerGroups);

    expect(history?.remainingCorrectDayCount).toBe(expectedCount);
  });

  it('leaves an earlier answer dated a year ahead out of studiedDayCount', async () => {
    const { history } = await selectHistory([createCorrect(365, -1, 0)]);

    expect(history).toMatchObject({ lastAnsweredDay: '2027-10-10', studiedDayCount: 2 });
  });

  it('reads AnswerLog only by seeks that exclude the earlier answers', async () => {
    const { database } = await selectHistory([]);

    const constraints = database
      .selectRows<{ detail: string }>(`EXPLAIN QUERY PLAN ${database.statements.at(-1)}`)
      .filter(({ detail }) => detail.includes('AnswerLog'))
      .map(({ detail }) => detail.replace(/^SEARCH .* INDEX /, ''));

    expect(new Set(constraints)).toEqual(
      new Set([
        'AnswerLogByOutcome (questionId=? AND correct=?)',
        'AnswerLogByQuestion (questionId=?)',
        'AnswerLogByOutcome (questionId=? AND correct=? AND rowid>?)',
      ]),
    );
  });
});
