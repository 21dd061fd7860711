import { screen } from '@testing-library/react-native';

import { allowConsoleOutput } from '../support/consoleGuard';
import { getChoice, pressButton } from '../support/interactions';
import { renderExam, resumeExam, submitExam } from '../support/mockExam';
import { advanceTime, setAppState, waitForIdle } from '../support/renderApp';
import { TODAY } from '../support/testData';

const MINUTE_MS = 60_000;

describe('the mock exam timer', () => {
  it('counts down while the exam is on screen', async () => {
    await renderExam();

    await advanceTime(90_000);

    expect(screen.getByText('10:30 left')).toBeOnTheScreen();
  });

  it('pauses while the exam is closed, and continues on resume', async () => {
    await renderExam();
    await advanceTime(MINUTE_MS);

    await pressButton('Close');
    await advanceTime(30 * MINUTE_MS);
    await resumeExam();
    await advanceTime(MINUTE_MS);

    expect(screen.getByText('10:00 left')).toBeOnTheScreen();
  });

  it.each(['background', 'inactive'] as const)(
    'pauses while the app state is %s, and continues on foreground',
    async (appState) => {
      await renderExam();
      await advanceTime(MINUTE_MS);

      await setAppState(appState);
      await advanceTime(30 * MINUTE_MS);
      await setAppState('active');
      await advanceTime(MINUTE_MS);

      expect(screen.getByText('10:00 left')).toBeOnTheScreen();
    },
  );

  it.each(['08:00', '10:00'])('ignores a clock change from 09:00 to %s', async (localTime) => {
    await renderExam();

    jest.setSystemTime(new Date(`${TODAY}T${localTime}`));
    await advanceTime(MINUTE_MS);

    expect(screen.getByText('11:00 left')).toBeOnTheScreen();
  });
});

describe('expiry of a mock exam', () => {
  it('does not submit with one second left', async () => {
    const { database } = await renderExam({ elapsedMs: 11 * MINUTE_MS });

    await advanceTime(59_000);

    expect(screen.getByText('0:01 left')).toBeOnTheScreen();
    expect(database.getRows('ExamResult')).toEqual([]);
  });

  it.each([
    { type: 'short', elapsedMs: 11 * MINUTE_MS, expectedTime: '12:00' },
    { type: 'full', elapsedMs: 59 * MINUTE_MS, expectedTime: '60:00' },
  ] as const)(
    'submits a $type exam at $expectedTime without asking about blanks',
    async ({ type, elapsedMs, expectedTime }) => {
      const options = { type, elapsedMs, correctCount: 3 };
      const { database } = await renderExam({ ...options, ownedProductId: 'unlock_all' });

      await advanceTime(MINUTE_MS);
      await waitForIdle();

      expect(screen.getByLabelText('3 of 20 correct')).toBeOnTheScreen();
      expect(screen.getByLabelText(`${expectedTime} time taken`)).toBeOnTheScreen();
      expect(database.getRows('AnswerLog')).toHaveLength(3);
    },
  );

  it('submits while the question about blanks is open', async () => {
    await renderExam({ correctCount: 3, elapsedMs: 11 * MINUTE_MS });
    await submitExam();

    await advanceTime(MINUTE_MS);
    await waitForIdle();

    expect(screen.getByLabelText('3 of 20 correct')).toBeOnTheScreen();
    expect(screen.queryByText('17 questions are blank')).toBeNull();
  });
});

describe('an expired mock exam whose automatic submission failed', () => {
  beforeEach(async () => {
    allowConsoleOutput(/Injected fault/);
    const { database } = await renderExam({ correctCount: 3, elapsedMs: 11 * MINUTE_MS });
    database.shouldFail = (sql) => sql.includes('ExamResult');
    await advanceTime(MINUTE_MS);
    await waitForIdle();
    database.shouldFail = () => false;
  });

  it('accepts no more answers', () => {
    expect(getChoice('wrong')).toBeDisabled();
  });

  it('can be submitted again, with the time limit as the time taken', async () => {
    await advanceTime(MINUTE_MS);

    await pressButton('Submit');

    expect(screen.getByLabelText('3 of 20 correct')).toBeOnTheScreen();
    expect(screen.getByLabelText('12:00 time taken')).toBeOnTheScreen();
  });
});
