import * as fc from 'fast-check';

import {
  calculateStreak,
  getCurrentStreak,
  getLongestStreak,
  reconcileStreak,
  type Streak,
} from './streak';
import { addLocalDays, getLocalDay, listLocalDays, type LocalDay } from '../localDay';

const STREAK: Streak = { current: 3, longest: 8, lastStudyDay: '2027-10-10' };

function createHistory(streak: Streak | null, studyDays: LocalDay[] = []) {
  return { streak, answerCountsByDay: new Map(studyDays.map((studyDay) => [studyDay, 1])) };
}

describe('calculateStreak', () => {
  it('starts at 1 on the first answer', () => {
    const streak = calculateStreak(null, '2027-10-10');

    expect(streak).toEqual({ current: 1, longest: 1, lastStudyDay: '2027-10-10' });
  });

  it('adds 1 when lastStudyDay is yesterday', () => {
    const streak = calculateStreak(STREAK, '2027-10-11');

    expect(streak).toEqual({ current: 4, longest: 8, lastStudyDay: '2027-10-11' });
  });

  it('does not change when lastStudyDay is today', () => {
    expect(calculateStreak(STREAK, '2027-10-10')).toEqual(STREAK);
  });

  it('restarts at 1 and keeps the longest streak after a skipped day', () => {
    const streak = calculateStreak(STREAK, '2027-10-12');

    expect(streak).toEqual({ current: 1, longest: 8, lastStudyDay: '2027-10-12' });
  });

  it('raises the longest streak when the current one exceeds it', () => {
    expect(calculateStreak({ ...STREAK, current: 8 }, '2027-10-11').longest).toBe(9);
  });

  it.each(['2027-10-09', '2027-10-03'])('does not change on %s, before lastStudyDay', (today) => {
    expect(calculateStreak(STREAK, today)).toEqual(STREAK);
  });

  it('continues from the later day after westward travel across the date line', () => {
    const tokyoStreak = { current: 5, longest: 5, lastStudyDay: '2027-10-12' };

    const honoluluStreak = calculateStreak(tokyoStreak, '2027-10-11');
    const nextStreak = calculateStreak(honoluluStreak, '2027-10-13');

    expect([honoluluStreak.current, nextStreak.current]).toEqual([5, 6]);
  });

  it('counts a 25-hour day once', () => {
    setTimeZone('America/New_York');
    const streak = { current: 3, longest: 3, lastStudyDay: '2027-11-06' };

    const earlyStreak = calculateStreak(streak, getLocalDay(new Date('2027-11-07T00:30')));
    const lateStreak = calculateStreak(earlyStreak, getLocalDay(new Date('2027-11-07T23:45')));

    expect(lateStreak.current).toBe(4);
  });
});

describe('getCurrentStreak', () => {
  it('is 0 before the first answer', () => {
    expect(getCurrentStreak(createHistory(null), '2027-10-10')).toBe(0);
  });

  it.each([
    [3, 'tomorrow', '2027-10-09'],
    [3, 'today', '2027-10-10'],
    [3, 'yesterday', '2027-10-11'],
    [0, 'two days ago', '2027-10-12'],
  ])('is %i when lastStudyDay is %s', (expectedStreak, _name, today) => {
    expect(getCurrentStreak(createHistory(STREAK), today)).toBe(expectedStreak);
  });

  it.each(['2027-10-12', '2028-10-10'])('follows the log after an isolated answer on %s', (day) => {
    const streak = { current: 1, longest: 3, lastStudyDay: day };
    const history = createHistory(streak, [...listLocalDays('2027-10-07', 3), day]);

    expect(getCurrentStreak(history, '2027-10-10')).toBe(3);
  });

  it('counts logged days up to two days after today', () => {
    const history = createHistory(null, listLocalDays('2027-10-10', 5));

    expect(getCurrentStreak(history, '2027-10-10')).toBe(3);
  });
});

describe('getLongestStreak', () => {
  it.each([
    [8, 7],
    [9, 9],
  ])('is %i with 8 stored and a logged run of %i days', (expectedLength, dayCount) => {
    const history = createHistory(STREAK, listLocalDays('2027-01-01', dayCount));

    expect(getLongestStreak(history)).toBe(expectedLength);
  });
});

describe('calculateStreak over any study days', () => {
  // Includes a month end and New York's change to standard time on 7 November.
  const candidateDays = listLocalDays('2027-10-28', 14);
  const orderedDaysArbitrary = fc.subarray(candidateDays, { minLength: 1 });
  const unorderedDaysArbitrary = fc.array(fc.constantFrom(...candidateDays), { minLength: 1 });

  function replayStudyDays(studyDays: LocalDay[]) {
    return studyDays.reduce<Streak | null>(calculateStreak, null)!;
  }

  function countConsecutiveDays(studyDays: LocalDay[], endDay: LocalDay): number {
    if (!studyDays.includes(endDay)) return 0;
    return 1 + countConsecutiveDays(studyDays, addLocalDays(endDay, -1));
  }

  beforeEach(() => setTimeZone('America/New_York'));

  it('reports the last and the longest run of consecutive days', () => {
    const property = fc.property(orderedDaysArbitrary, (studyDays) => {
      const runLengths = studyDays.map((endDay) => countConsecutiveDays(studyDays, endDay));

      const { current, longest } = replayStudyDays(studyDays);

      expect([current, longest]).toEqual([runLengths.at(-1), Math.max(...runLengths)]);
    });

    fc.assert(property, { seed: 1 });
  });

  it('ignores a second answer on each day, even if the clock moves backward', () => {
    const property = fc.property(unorderedDaysArbitrary, (studyDays) => {
      const repeatedDays = studyDays.flatMap((studyDay) => [studyDay, studyDay]);

      expect(replayStudyDays(repeatedDays)).toEqual(replayStudyDays(studyDays));
    });

    fc.assert(property, { seed: 2 });
  });

  it('gives the same streak in any order of the days, once reconciled', () => {
    const property = fc.property(unorderedDaysArbitrary, (studyDays) => {
      const expectedStreak = replayStudyDays([...studyDays].sort());
      const history = createHistory(replayStudyDays(studyDays), studyDays);

      expect(reconcileStreak(history, expectedStreak.lastStudyDay)).toEqual(expectedStreak);
    });

    fc.assert(property, { seed: 3 });
  });
});
