import { screen } from '@testing-library/react-native';

import { allowConsoleOutput } from '../support/consoleGuard';
import {
  answerQuestion,
  answerQuestions,
  getButton,
  getChoice,
  pressButton,
  queryButton,
} from '../support/interactions';
import { advanceTime, setAppState } from '../support/renderApp';
import {
  AUTOSAVE_WAIT_MS,
  createReviewStates,
  getListedQuestionIds,
  getMemoField,
  getQuestionCounter,
  getStat,
  pressQuestionRow,
  renderBookmarks,
  renderNewSet,
  renderQuestionView,
  renderReviewSet,
  runRemoveAction,
  typeMemo,
} from '../support/studyLoop';
import { createMemo } from '../support/testData';

const ERROR_MESSAGE = "Couldn't save that. Check your phone's free space and try again.";

const isCommit = (sql: string) => sql === 'COMMIT';

beforeEach(() => allowConsoleOutput(/Injected fault/));

describe('a failed write of an answer', () => {
  async function renderFailedAnswer() {
    const { database } = await renderNewSet();
    database.shouldFail = isCommit;
    await answerQuestion('wrong');
    database.shouldFail = () => false;
    return database;
  }

  it.each(['INTO AnswerLog', 'INTO ReviewState', 'INTO Streak', 'INTO StudySet', 'COMMIT'])(
    'changes no table when "%s" fails',
    async (sqlFragment) => {
      const { database } = await renderNewSet();
      const initialTables = database.dumpTables();
      database.shouldFail = (sql) => sql.includes(sqlFragment);

      await answerQuestion('wrong');

      expect(database.dumpTables()).toEqual(initialTables);
    },
  );

  it('shows an error and leaves the question unanswered', async () => {
    await renderFailedAnswer();

    expect(screen.getByRole('alert')).toHaveTextContent(ERROR_MESSAGE);
    expect(getQuestionCounter()).toHaveTextContent('1/10');
    expect(getChoice('correct')).toBeEnabled();
    expect(queryButton('Next')).toBeNull();
  });

  it("is not counted in Home's record", async () => {
    await renderFailedAnswer();

    await pressButton('Close');

    expect(getStat('0 answers')).toBeOnTheScreen();
    expect(getStat('0 day streak')).toBeOnTheScreen();
    expect(getStat('0/300 reached')).toBeOnTheScreen();
  });

  it('lets the next attempt be graded as the first answer', async () => {
    const database = await renderFailedAnswer();

    await answerQuestion('correct');

    expect(database.dumpTables()).toMatchObject({
      AnswerLog: [{ questionId: 'c1-001', correct: 1 }],
      ReviewState: [{ repetitions: 1, easiness: 2.5, timesWrong: 0 }],
    });
  });
});

describe('a failed write of a new set', () => {
  it('shows an error and keeps the unfinished set', async () => {
    const { database } = await renderReviewSet(createReviewStates(1, 3));
    await answerQuestions(1, 'correct');
    await pressButton('Close');
    database.shouldFail = isCommit;

    await pressButton('Start new');
    await pressButton('Start the new set');

    expect(screen.getByRole('alert')).toHaveTextContent(ERROR_MESSAGE);
    expect(getButton('Resume')).toHaveTextContent(/2\/3/);
  });
});

describe('a failed write of a memo', () => {
  async function renderFailedMemo({ shouldLeaveScreen = false } = {}) {
    const memos = [createMemo('c1-001', 'Old hint')];
    const { database } = await renderQuestionView('c1-001', { studyData: { memos } });
    database.shouldFail = isCommit;
    typeMemo('New hint');
    await advanceTime(AUTOSAVE_WAIT_MS);
    if (shouldLeaveScreen) await pressButton('Go back');
    database.shouldFail = () => false;
    return database;
  }

  it('shows an error and keeps the stored text', async () => {
    const database = await renderFailedMemo();

    expect(screen.getByRole('alert')).toHaveTextContent(ERROR_MESSAGE);
    expect(screen.getByText('Not saved')).toBeOnTheScreen();
    expect(database.getRows('Memo')).toMatchObject([{ text: 'Old hint' }]);
  });

  it('keeps the typed text when the screen is left and opened again', async () => {
    await renderFailedMemo({ shouldLeaveScreen: true });

    await pressQuestionRow('c1-001');

    expect(getMemoField()).toHaveDisplayValue('New hint');
    expect(screen.getByText('Not saved')).toBeOnTheScreen();
  });

  it('is retried by "Save again"', async () => {
    const database = await renderFailedMemo();

    await pressButton('Save again');

    expect(database.getRows('Memo')).toMatchObject([{ text: 'New hint' }]);
    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  it('is retried on background after its screen was left', async () => {
    const database = await renderFailedMemo({ shouldLeaveScreen: true });

    await setAppState('background');

    expect(database.getRows('Memo')).toMatchObject([{ text: 'New hint' }]);
  });

  it('does not overwrite newer text when it is retried', async () => {
    const database = await renderFailedMemo();
    typeMemo('Newest hint');

    await setAppState('background');
    await setAppState('active');

    expect(database.getRows('Memo')).toMatchObject([{ text: 'Newest hint' }]);
  });
});

describe('a failed write of a bookmark', () => {
  it('shows an error and leaves the toggle off', async () => {
    const { database } = await renderNewSet();
    database.shouldFail = isCommit;

    await pressButton('Add bookmark');

    expect(screen.getByRole('alert')).toHaveTextContent(ERROR_MESSAGE);
    expect(getButton('Add bookmark')).toBeOnTheScreen();
  });

  it('shows an error instead of "Undo" and keeps the row that was to be removed', async () => {
    const { database } = await renderBookmarks(['c1-001']);
    database.shouldFail = isCommit;

    await runRemoveAction('c1-001');

    expect(screen.getByRole('alert')).toHaveTextContent(ERROR_MESSAGE);
    expect(queryButton('Undo')).toBeNull();
    expect(getListedQuestionIds()).toEqual(['c1-001']);
    expect(database.getRows('Bookmark')).toHaveLength(1);
  });
});
