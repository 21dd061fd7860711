import { fireEvent } from '@testing-library/react-native';

import { answerQuestion, answerQuestions, getChoice } from '../support/interactions';
import { advanceTime, renderApp, resumeAppAt, waitForIdle } from '../support/renderApp';
import { createReviewStates, getStat, renderNewSet } from '../support/studyLoop';
import { TODAY, TOMORROW } from '../support/testData';

async function advanceTimeTo(localTime: string) {
  await advanceTime(new Date(localTime).getTime() - Date.now());
}

describe("Home's due count", () => {
  const studyData = { reviewStates: createReviewStates(1, 7, { dueDate: TOMORROW }) };

  it.each([
    ['0 due today', `${TODAY}T23:59:59.999`],
    ['7 due today', `${TOMORROW}T00:00`],
  ])('reads "%s" at %s without a tap', async (expectedStat, localTime) => {
    await renderApp({ studyData, now: `${TODAY}T23:59:20` });

    await advanceTimeTo(localTime);

    expect(getStat(expectedStat)).toBeOnTheScreen();
  });

  it('refreshes when the app returns to the foreground on the next day', async () => {
    await renderApp({ studyData });

    await resumeAppAt(`${TOMORROW}T07:00`);

    expect(getStat('7 due today')).toBeOnTheScreen();
  });
});

describe("an answer's day", () => {
  it.each([
    ['Asia/Tokyo', '2027-10-10T00:30'],
    ['Pacific/Honolulu', '2027-10-10T23:30'],
  ])('is the local date, not the UTC date, in %s at %s', async (timeZone, now) => {
    setTimeZone(timeZone);
    const { database } = await renderNewSet({ now });

    await answerQuestion('correct');

    expect(database.getRows('AnswerLog')).toMatchObject([{ localDay: '2027-10-10' }]);
  });

  it('is the day of the tap when the write runs after midnight', async () => {
    const { database } = await renderNewSet({ now: `${TODAY}T23:59` });

    fireEvent.press(getChoice('correct'));
    jest.setSystemTime(new Date(`${TOMORROW}T00:00:01`));
    await waitForIdle();

    expect(database.dumpTables()).toMatchObject({
      AnswerLog: [{ localDay: TODAY }],
      ReviewState: [{ dueDate: TOMORROW }],
      Streak: [{ lastStudyDay: TODAY }],
    });
  });

  it('is the same at both ends of the 25-hour day on which daylight saving time ends', async () => {
    setTimeZone('America/New_York');
    const streak = { current: 3, longest: 3, lastStudyDay: '2027-11-06' };
    const { database } = await renderNewSet({ now: '2027-11-07T00:30', studyData: { streak } });

    await answerQuestions(1, 'correct');
    await resumeAppAt('2027-11-07T23:45');
    await answerQuestions(1, 'correct');

    expect(database.dumpTables()).toMatchObject({
      ReviewState: [{ dueDate: '2027-11-08' }, { dueDate: '2027-11-08' }],
      Streak: [{ current: 4 }],
    });
  });
});

describe.each(['ja-JP-u-ca-japanese', 'th-TH-u-ca-buddhist'])('a device set to %s', (locale) => {
  let spies: jest.SpyInstance[];

  // JavaScript sees the device's calendar only through the locale-sensitive date formatters.
  beforeEach(() => {
    const { DateTimeFormat } = Intl;
    function formatDate(this: Date, _locales: unknown, options?: Intl.DateTimeFormatOptions) {
      return new DateTimeFormat(locale, options).format(this);
    }
    spies = [
      jest.spyOn(Date.prototype, 'toLocaleString').mockImplementation(formatDate),
      jest.spyOn(Date.prototype, 'toLocaleDateString').mockImplementation(formatDate),
      jest
        .spyOn(Intl, 'DateTimeFormat')
        .mockImplementation((_locales, options) => new DateTimeFormat(locale, options)),
    ];
  });

  afterEach(() => spies.forEach((spy) => spy.mockRestore()));

  it('stores a Gregorian due date', async () => {
    const { database } = await renderNewSet({ now: '2027-10-10T09:00' });

    await answerQuestion('correct');

    expect(new Date().toLocaleDateString()).not.toContain('2027');
    expect(database.getRows('ReviewState')).toMatchObject([{ dueDate: '2027-10-11' }]);
  });
});
