import { restartApp, resumeAppAt } from '../support/renderApp';
import { answerNewQuestion, getStat, renderWithStreak } from '../support/studyLoop';
import { TOMORROW, YESTERDAY } from '../support/testData';

describe('a lapsed streak', () => {
  it('shows 0 on foreground without storing it', async () => {
    const { database } = await renderWithStreak(3, YESTERDAY);

    await resumeAppAt(`${TOMORROW}T09:00`);

    expect(getStat('0 day streak')).toBeOnTheScreen();
    expect(database.getRows('Streak')).toMatchObject([{ current: 3, lastStudyDay: YESTERDAY }]);
  });

  it('restarts at 1 and keeps the longest value', async () => {
    const { database } = await renderWithStreak(3, '2027-10-08');

    await answerNewQuestion();

    expect(database.getRows('Streak')).toMatchObject([{ current: 1, longest: 3 }]);
  });
});

describe('westward travel across the date line', () => {
  async function answerInTokyoAndRestartInHonolulu() {
    const device = await renderWithStreak(4, '2027-10-11', '2027-10-12T08:00');
    await answerNewQuestion();
    setTimeZone('Pacific/Honolulu');
    jest.setSystemTime(new Date('2027-10-11T22:00'));
    await restartApp(device);
  }

  it('keeps the streak after an answer on the earlier day', async () => {
    await answerInTokyoAndRestartInHonolulu();

    await answerNewQuestion();

    expect(getStat('5 day streak')).toBeOnTheScreen();
  });

  it('extends the streak on the day after the later day', async () => {
    await answerInTokyoAndRestartInHonolulu();
    await answerNewQuestion();
    await resumeAppAt('2027-10-13T10:00');

    await answerNewQuestion();

    expect(getStat('6 day streak')).toBeOnTheScreen();
  });
});
