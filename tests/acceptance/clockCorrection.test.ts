import { addLocalDays, listLocalDays } from '../../src/utils/localDay';
import { createLoggedAnswer } from '../support/backupData';
import { answerQuestions, getDisplayedQuestion, pressButton } from '../support/interactions';
import { renderApp, restartApp, resumeAppAt } from '../support/renderApp';
import { enableReminder, getNextNotification } from '../support/serviceInteractions';
import { getStat } from '../support/studyLoop';
import { createBookmarks, TODAY, TOMORROW, YESTERDAY } from '../support/testData';

const YEAR_AHEAD = '2028-10-10';
const WEEK_BEHIND = '2027-10-03';

function renderWithStreakOf30() {
  const answerLog = listLocalDays(addLocalDays(TODAY, -30), 30).map((localDay) =>
    createLoggedAnswer('c1-050', { localDay }),
  );
  const streak = { current: 30, longest: 30, lastStudyDay: YESTERDAY };
  return renderApp({ studyData: { answerLog, streak, bookmarks: createBookmarks(['c1-001']) } });
}

/** Answers c1-001 in a set of its own. Starts and ends on Home. */
async function answerBookmarkedQuestion() {
  await pressButton('Bookmarks');
  await pressButton('Study bookmarks');
  await answerQuestions(1, 'correct');
  await pressButton('Home');
}

async function answerWithWrongClock(wrongDay: string) {
  await resumeAppAt(`${wrongDay}T09:00`);
  await answerBookmarkedQuestion();
  await resumeAppAt(`${TODAY}T10:00`);
}

describe.each([
  ['a year ahead', YEAR_AHEAD],
  ['a week behind', WEEK_BEHIND],
])('correcting the clock after an answer %s', (_name, wrongDay) => {
  it('keeps the streak, after a restart too', async () => {
    const device = await renderWithStreakOf30();

    await answerWithWrongClock(wrongDay);

    expect(getStat('30 day streak')).toBeOnTheScreen();
    await restartApp(device);
    expect(getStat('30 day streak')).toBeOnTheScreen();
  });

  it('lets the next answer extend the streak and the longest streak', async () => {
    const { database } = await renderWithStreakOf30();
    await answerWithWrongClock(wrongDay);

    await answerBookmarkedQuestion();

    expect(getStat('31 day streak')).toBeOnTheScreen();
    expect(database.getRows('Streak')).toMatchObject([
      { current: 31, longest: 31, lastStudyDay: TODAY },
    ]);
  });
});

describe('a question answered with the clock a year ahead', () => {
  it("is in Home's due count and in the review set", async () => {
    await renderWithStreakOf30();

    await answerWithWrongClock(YEAR_AHEAD);

    expect(getStat('1 due today')).toBeOnTheScreen();
    await pressButton("Today's review");
    expect(getDisplayedQuestion().id).toBe('c1-001');
  });

  it("is in the reminder's count", async () => {
    const device = await renderWithStreakOf30();
    await answerWithWrongClock(YEAR_AHEAD);

    await enableReminder();

    expect(getNextNotification(device)?.text).toBe('1 review due today');
  });

  it('is rescheduled from today by an ungraded repeat', async () => {
    const { database } = await renderWithStreakOf30();
    await answerBookmarkedQuestion();
    await answerWithWrongClock(YEAR_AHEAD);

    await answerBookmarkedQuestion();

    expect(database.getRows('ReviewState')).toMatchObject([
      { intervalDays: 6, dueDate: addLocalDays(TODAY, 6) },
    ]);
  });

  it('does not keep a lapsed streak alive', async () => {
    await renderWithStreakOf30();
    await answerWithWrongClock(YEAR_AHEAD);

    await resumeAppAt(`${TOMORROW}T09:00`);

    expect(getStat('0 day streak')).toBeOnTheScreen();
  });
});
