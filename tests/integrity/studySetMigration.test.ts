import { openStores } from './headlessApp';
import { readFixture } from './readFixture';
import { getCurrentIndex, isSetFinished } from '../../src/utils/study/studySet';
import { createTestDevice } from '../support/testDevice';

/** Opens a version 1 database whose set has one correct answer, to c1-001. */
async function openSetV1(questionIds: string[]) {
  const databaseBytes = readFixture('database-v1.db');
  const device = await createTestDevice({ databaseBytes });
  const answer = { questionId: 'c1-001', chosenIndex: 2, isCorrect: true, isFirstAttempt: false };
  device.database.sqlite.run('UPDATE StudySet SET questionIds = ?, answers = ?', [
    JSON.stringify(questionIds),
    JSON.stringify([answer]),
  ]);
  return (await openStores(device)).studySet.getState().studySet!;
}

describe('a set in a version 1 database', () => {
  it('stays finished if every question was answered', async () => {
    expect(isSetFinished(await openSetV1(['c1-001']))).toBe(true);
  });

  it('resumes at its next unanswered question', async () => {
    expect(getCurrentIndex(await openSetV1(['c1-001', 'c1-002']))).toBe(1);
  });
});
