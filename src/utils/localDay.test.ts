import {
  addLocalDays,
  countDaysBetween,
  getLocalDay,
  getMsUntilMidnight,
  listLocalDays,
  parseLocalDay,
} from './localDay';

const HOUR_MS = 3_600_000;

describe('getLocalDay', () => {
  it.each([
    ['Asia/Tokyo', '2027-10-10T14:59:59.999Z', '2027-10-10'],
    ['Asia/Tokyo', '2027-10-10T15:00:00.000Z', '2027-10-11'],
    ['Pacific/Honolulu', '2027-01-02T09:59:59.999Z', '2027-01-01'],
    ['Pacific/Honolulu', '2027-01-02T10:00:00.000Z', '2027-01-02'],
  ])('in %s converts %s to %s', (timeZone, instant, expectedDay) => {
    setTimeZone(timeZone);

    expect(getLocalDay(new Date(instant))).toBe(expectedDay);
  });
});

describe('parseLocalDay', () => {
  it('returns local midnight, not UTC midnight', () => {
    setTimeZone('America/New_York');

    expect(parseLocalDay('2027-10-10').toISOString()).toBe('2027-10-10T04:00:00.000Z');
  });
});

describe.each([
  ['a 30-day month end', 'Asia/Tokyo', '2027-09-30', '2027-10-01'],
  ['a year end', 'Pacific/Honolulu', '2027-12-31', '2028-01-01'],
  ['February of a common year', 'Asia/Tokyo', '2027-02-28', '2027-03-01'],
  ['February of a leap year', 'Asia/Tokyo', '2028-02-28', '2028-02-29'],
  ['a 23-hour day', 'America/New_York', '2027-03-14', '2027-03-15'],
  ['a 25-hour day', 'America/New_York', '2027-11-07', '2027-11-08'],
  ['a midnight that daylight saving skips', 'America/Sao_Paulo', '2018-11-03', '2018-11-04'],
])('calendar arithmetic across %s', (_name, timeZone, localDay, nextDay) => {
  beforeEach(() => setTimeZone(timeZone));

  it('adds one day', () => {
    expect(addLocalDays(localDay, 1)).toBe(nextDay);
  });

  it('subtracts one day', () => {
    expect(addLocalDays(nextDay, -1)).toBe(localDay);
  });

  it('counts one day', () => {
    expect(countDaysBetween(localDay, nextDay)).toBe(1);
  });
});

describe('addLocalDays', () => {
  it('returns a four-digit year for the longest interval', () => {
    expect(addLocalDays('2027-10-10', 36_500)).toBe('2127-09-16');
  });
});

describe('countDaysBetween', () => {
  it.each([
    [0, '2027-10-10'],
    [-3, '2027-10-07'],
    [366, '2028-10-10'],
  ])('counts %i days from 2027-10-10 to %s', (expectedCount, endDay) => {
    expect(countDaysBetween('2027-10-10', endDay)).toBe(expectedCount);
  });
});

describe('listLocalDays', () => {
  it('lists consecutive days, starting with startDay', () => {
    expect(listLocalDays('2027-12-30', 3)).toEqual(['2027-12-30', '2027-12-31', '2028-01-01']);
  });
});

describe('getMsUntilMidnight', () => {
  it.each([
    ['1 ms at the end of a day', '2027-10-10T23:59:59.999', 1],
    ['24 hours at midnight', '2027-10-10T00:00', 24 * HOUR_MS],
    ['23 hours when daylight saving starts', '2027-03-14T00:00', 23 * HOUR_MS],
    ['25 hours when daylight saving ends', '2027-11-07T00:00', 25 * HOUR_MS],
  ])('returns %s', (_name, localTime, expectedMs) => {
    setTimeZone('America/New_York');

    expect(getMsUntilMidnight(new Date(localTime))).toBe(expectedMs);
  });
});
