import { writeAnswers } from '../../src/state/actions/writeAnswers';
import { readStudyState } from '../../src/state/studyState';
import { createLoggedAnswer } from '../support/backupData';
import { getTestBank } from '../support/testContent';
import { createReviewState, TODAY, YESTERDAY } from '../support/testData';
import { createTestDevice } from '../support/testDevice';

/** c1-001 was answered on 6, 8 and 10 October. The new answers are dated the 7th, 8th and 9th. */
async function writeBackdatedAnswers() {
  const { database } = await createTestDevice({
    studyData: {
      streak: { current: 1, longest: 1, lastStudyDay: TODAY },
      reviewStates: [createReviewState('c1-001')],
      answerLog: ['2027-10-06', '2027-10-08', TODAY].map((localDay) =>
        createLoggedAnswer('c1-001', { localDay }),
      ),
    },
  });
  const connection = database.openConnection();
  const { progress } = await readStudyState(connection, getTestBank());
  const answers = [
    createLoggedAnswer('c1-003', { localDay: YESTERDAY }),
    createLoggedAnswer('c1-001', { localDay: '2027-10-08' }),
    createLoggedAnswer('c1-002', { localDay: '2027-10-07' }),
  ];
  return writeAnswers(connection, progress, answers, getTestBank(), new Date());
}

describe('writeAnswers with answers of earlier days', () => {
  it('joins the runs on both sides of each day', async () => {
    const { streak } = await writeBackdatedAnswers();

    expect(streak).toEqual({ current: 5, longest: 5, lastStudyDay: TODAY });
  });

  it('counts each answer on its own day', async () => {
    const { answerCountsByDay } = await writeBackdatedAnswers();

    expect([...answerCountsByDay].sort().map(([, count]) => count)).toEqual([1, 1, 2, 1, 1]);
  });

  it('grades an answer only if it is the first on its own day', async () => {
    const { reviewStates } = await writeBackdatedAnswers();

    expect(Object.fromEntries(reviewStates)).toMatchObject({
      'c1-001': { repetitions: 1, timesCorrect: 2 },
      'c1-002': { dueDate: '2027-10-08' },
    });
  });
});
