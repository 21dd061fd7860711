import { screen } from '@testing-library/react-native';

import { allowConsoleOutput } from '../support/consoleGuard';
import {
  answerQuestion,
  getButton,
  getDisplayedQuestion,
  pressButton,
  pressButtonTwice,
} from '../support/interactions';
import { renderExam, resumeExam, submitExam } from '../support/mockExam';
import { resumeAppAt, waitForIdle } from '../support/renderApp';
import { DISTANT_POINT, tapControl } from '../support/taps';
import { getQuestion } from '../support/testContent';
import { createReviewState, TODAY, TOMORROW, YESTERDAY } from '../support/testData';

describe('submitting a mock exam with a flag', () => {
  async function submitFlaggedExam() {
    const device = await renderExam({ correctCount: 20, currentIndex: 19 });
    await pressButton('Flag to check later');
    await pressButton('Submit');
    return device;
  }

  it('opens the grid first', async () => {
    await submitFlaggedExam();

    expect(getButton('Question 20, answered, flagged')).toBeOnTheScreen();
  });

  it('goes ahead from the grid', async () => {
    const { database } = await submitFlaggedExam();

    await pressButton('Submit exam');

    expect(database.getRows('ExamResult')).toHaveLength(1);
  });
});

describe('submitting a mock exam with blanks', () => {
  it('asks first', async () => {
    const { database } = await renderExam({ correctCount: 17, currentIndex: 19 });

    await pressButton('Submit');

    expect(screen.getByText('3 questions are blank')).toBeOnTheScreen();
    expect(database.getRows('ExamResult')).toEqual([]);
  });

  it('returns to the first blank on "Answer now"', async () => {
    await renderExam({ correctCount: 17 });
    await submitExam();

    await pressButton('Answer now');

    expect(getDisplayedQuestion().id).toBe('c1-018');
  });

  it('scores each blank as wrong', async () => {
    await renderExam({ correctCount: 13 });
    await submitExam();

    await pressButton('Submit anyway');

    expect(screen.getByLabelText('13 of 20 correct')).toBeOnTheScreen();
    expect(screen.getByText('Not a pass yet')).toBeOnTheScreen();
  });

  it('logs the answers in mode exam, and no blank', async () => {
    const { database } = await renderExam({ correctCount: 1, wrongCount: 1 });
    await submitExam();

    await pressButton('Submit anyway');

    expect(database.getRows('AnswerLog')).toMatchObject([
      { questionId: 'c1-001', correct: 1, mode: 'exam', localDay: TODAY },
      { questionId: 'c1-002', correct: 0, mode: 'exam', localDay: TODAY },
    ]);
  });

  it('records no progress when every question is blank', async () => {
    const { database } = await renderExam();
    await submitExam();

    await pressButton('Submit anyway');

    expect(screen.getByLabelText('0 of 20 correct')).toBeOnTheScreen();
    expect(database.dumpTables()).toMatchObject({ AnswerLog: [], ReviewState: [], Streak: [] });
  });
});

describe('the answers of a submitted mock exam', () => {
  it('logs only the last choice of a changed answer', async () => {
    const { database } = await renderExam({ wrongCount: 20 });
    await answerQuestion('correct');

    await submitExam();

    expect(
      database.selectRows("SELECT * FROM AnswerLog WHERE questionId = 'c1-001'"),
    ).toMatchObject([{ chosenIndex: getQuestion('c1-001').correctIndex, correct: 1 }]);
  });

  it('schedules each by SM-2', async () => {
    const studyData = { reviewStates: [createReviewState('c1-001'), createReviewState('c1-002')] };
    const { database } = await renderExam({ correctCount: 1, wrongCount: 19, studyData });

    await submitExam();

    expect(database.getRows('ReviewState').slice(0, 2)).toMatchObject([
      { repetitions: 2, intervalDays: 6, dueDate: '2027-10-16', easiness: 2.5 },
      { repetitions: 0, intervalDays: 1, dueDate: TOMORROW, easiness: expect.closeTo(1.96) },
    ]);
  });

  it('does not reschedule a question that a set has already graded today', async () => {
    const { database } = await renderExam({ wrongCount: 20 });
    await pressButton('Close');
    await pressButton('Start new');
    await answerQuestion('correct');
    await pressButton('Close');
    await resumeExam();

    await submitExam();

    expect(database.getRows('ReviewState')[0]).toMatchObject({
      questionId: 'c1-001',
      repetitions: 1,
      easiness: 2.5,
      timesCorrect: 1,
      timesWrong: 1,
    });
  });

  it('extends the streak by one day', async () => {
    const streak = { current: 3, longest: 3, lastStudyDay: YESTERDAY };
    await renderExam({ correctCount: 20, studyData: { streak } });

    await submitExam();
    await pressButton('Home');

    expect(screen.getByLabelText('4 day streak')).toBeOnTheScreen();
  });

  it('logs those of version 1, which have no time, on the day of submission', async () => {
    const { database } = await renderExam({ correctCount: 20 });
    await resumeAppAt(`${TOMORROW}T07:00`);

    await submitExam();

    expect(database.selectRows('SELECT DISTINCT localDay FROM AnswerLog')).toEqual([
      { localDay: TOMORROW },
    ]);
  });
});

describe('the submission transaction', () => {
  it('runs once for a double tap on "Submit"', async () => {
    const { database } = await renderExam({ correctCount: 20, currentIndex: 19 });

    await pressButtonTwice('Submit');

    expect(database.getRows('AnswerLog')).toHaveLength(20);
    expect(database.getRows('ExamResult')).toHaveLength(1);
    expect(screen.getByLabelText('20 of 20 correct')).toBeOnTheScreen();
  });

  it('does not replace Home when the exam is closed before the commit', async () => {
    await renderExam({ correctCount: 20, currentIndex: 19 });

    tapControl(getButton('Submit'));
    tapControl(getButton('Close'), DISTANT_POINT);
    await waitForIdle();

    expect(screen.getByLabelText('20 answers')).toBeOnTheScreen();
  });

  it.each(['ExamResult', 'DELETE FROM MockExam', 'COMMIT'])(
    'stores nothing and keeps the exam when the statement with "%s" fails',
    async (sqlFragment) => {
      allowConsoleOutput(/Injected fault/);
      const { database } = await renderExam({ correctCount: 20, currentIndex: 19 });
      const expectedTables = database.dumpTables();
      database.shouldFail = (sql) => sql.includes(sqlFragment);

      await pressButton('Submit');

      expect(database.dumpTables()).toEqual(expectedTables);
      expect(screen.getByText(/^Couldn't save that/)).toBeOnTheScreen();
      expect(getButton('Submit')).toBeEnabled();
    },
  );
});
