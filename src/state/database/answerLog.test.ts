import { selectAnswerCountsByDay } from './answerLog';
import { migrateDatabase } from './migrations/migrateDatabase';
import { createTestDatabase } from '../../../tests/support/TestDatabase';

describe('selectAnswerCountsByDay', () => {
  it('reads the localDay index and no row of the log', async () => {
    const database = await createTestDatabase();
    const connection = database.openConnection();
    await migrateDatabase(connection);

    await selectAnswerCountsByDay(connection);

    expect(database.selectRows(`EXPLAIN QUERY PLAN ${database.statements.at(-1)}`)).toMatchObject([
      { detail: 'SCAN AnswerLog USING COVERING INDEX AnswerLogByDay' },
    ]);
  });
});
