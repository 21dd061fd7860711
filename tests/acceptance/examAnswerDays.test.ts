import { screen } from '@testing-library/react-native';

import { selectAnswerCountsByDay } from '../../src/state/database/answerLog';
import { listLocalDays } from '../../src/utils/localDay';
import { createLoggedAnswer } from '../support/backupData';
import { answerQuestion, answerQuestions, pressButton } from '../support/interactions';
import { renderExam, resumeExam, submitExam } from '../support/mockExam';
import { restartApp, resumeAppAt } from '../support/renderApp';

/** A streak of 30 ends on 1 March. Both questions of an exam are answered on 2 March. */
async function answerExamOnMarch2(outcome: 'correct' | 'wrong') {
  const device = await renderExam({
    now: '2028-03-02T23:00',
    questionIds: ['c1-001', 'c1-002'],
    studyData: {
      streak: { current: 30, longest: 30, lastStudyDay: '2028-03-01' },
      answerLog: listLocalDays('2028-02-01', 30).map((localDay) =>
        createLoggedAnswer('c1-050', { localDay }),
      ),
    },
  });
  await answerQuestions(1, outcome);
  await answerQuestion(outcome);
  return device;
}

describe('an exam answered on 2 March', () => {
  it('keeps the streak on the 3rd while it is unfinished', async () => {
    await answerExamOnMarch2('correct');
    await pressButton('Close');

    await resumeAppAt('2028-03-03T07:00');

    expect(screen.getByLabelText('31 day streak')).toBeOnTheScreen();
  });

  it('extends the streak by that day when submitted on the 3rd', async () => {
    await answerExamOnMarch2('correct');
    await resumeAppAt('2028-03-03T07:00');

    await submitExam();
    await pressButton('Home');

    expect(screen.getByLabelText('31 day streak')).toBeOnTheScreen();
  });

  it('fills that day in the calendar, across a restart', async () => {
    const device = await answerExamOnMarch2('correct');
    await resumeAppAt('2028-03-03T07:00');
    await restartApp(device);
    await resumeExam();

    await submitExam();

    const countsByDay = await selectAnswerCountsByDay(device.database.openConnection());
    expect([...countsByDay].at(-1)).toEqual(['2028-03-02', 2]);
  });

  it('dates a changed answer by the change, and a flagged one by its choice', async () => {
    const { database } = await answerExamOnMarch2('wrong');
    await resumeAppAt('2028-03-03T07:00');
    await answerQuestion('correct');
    await pressButton('Previous');
    await pressButton('Flag to check later');

    await submitExam();

    expect(database.getRows('AnswerLog').slice(-2)).toMatchObject([
      { questionId: 'c1-001', localDay: '2028-03-02' },
      { questionId: 'c1-002', localDay: '2028-03-03' },
    ]);
  });

  it('does not rewind the schedule of a question answered again since', async () => {
    const { database } = await answerExamOnMarch2('wrong');
    await pressButton('Close');
    await resumeAppAt('2028-03-05T12:00');
    await pressButton('Start new');
    await answerQuestion('correct');
    await pressButton('Close');
    const [expectedState] = database.getRows('ReviewState');
    await resumeExam();

    await submitExam();

    expect(database.getRows('ReviewState')).toContainEqual({
      ...expectedState,
      timesWrong: 1,
      firstAnsweredDay: '2028-03-02',
      isFirstAttemptCorrect: 0,
    });
  });

  it('is dated by its submission if the clock has been set back since', async () => {
    const { database } = await answerExamOnMarch2('correct');
    await resumeAppAt('2027-03-02T23:10');

    await submitExam();

    expect(
      database.selectRows("SELECT DISTINCT localDay FROM AnswerLog WHERE mode = 'exam'"),
    ).toEqual([{ localDay: '2027-03-02' }]);
  });
});
