import { calculateReviewForecast, listCalendarDays, listMonthStarts } from './progressStatistics';
import { createStudySnapshot, freeBank } from '../../../tests/support/fixedBank';
import { createReviewState } from '../../../tests/support/testData';

describe('calculateReviewForecast', () => {
  it('lists seven days from today', () => {
    const forecast = calculateReviewForecast(createStudySnapshot());

    expect(forecast).toHaveLength(7);
    expect(forecast[0]).toEqual({ localDay: '2027-10-10', count: 0 });
    expect(forecast[6]).toEqual({ localDay: '2027-10-16', count: 0 });
  });

  it.each([
    ['a review on its due date only', ['2027-10-12', '2027-10-12'], [0, 0, 2, 0, 0, 0, 0]],
    ['overdue reviews under today', ['2027-09-01', '2027-10-10'], [2, 0, 0, 0, 0, 0, 0]],
    ['no review after the seventh day', ['2027-10-16', '2027-10-17'], [0, 0, 0, 0, 0, 0, 1]],
  ])('counts %s', (_name, dueDates, expectedCounts) => {
    const states = dueDates.map((dueDate, index) =>
      createReviewState(`c1-01${index}`, { dueDate }),
    );

    const forecast = calculateReviewForecast(createStudySnapshot(states));

    expect(forecast.map(({ count }) => count)).toEqual(expectedCounts);
  });

  it('ignores locked and missing questions', () => {
    const states = ['c1-001', 'c2-001', 'c1-999'].map((id) => createReviewState(id));

    const forecast = calculateReviewForecast(createStudySnapshot(states, { bank: freeBank }));

    expect(forecast[0]?.count).toBe(1);
  });
});

describe('listCalendarDays', () => {
  it.each([
    ['Sunday', 'Asia/Tokyo', '2027-10-10', 106],
    ['Sunday', 'Pacific/Honolulu', '2027-10-10', 106],
    ['Saturday', 'Asia/Tokyo', '2027-10-16', 112],
  ])('runs from a Sunday through today on a %s in %s', (_name, timeZone, today, expectedLength) => {
    setTimeZone(timeZone);

    const localDays = listCalendarDays(new Map(), today).map(({ localDay }) => localDay);

    expect(localDays).toHaveLength(expectedLength);
    expect([localDays[0], localDays.at(-1)]).toEqual(['2027-06-27', today]);
  });

  it('gives each day its answer count, or 0', () => {
    const calendarDays = listCalendarDays(new Map([['2027-10-09', 12]]), '2027-10-10');

    expect(calendarDays.slice(-2)).toEqual([
      { localDay: '2027-10-09', count: 12 },
      { localDay: '2027-10-10', count: 0 },
    ]);
  });
});

describe('listMonthStarts', () => {
  it('gives each month the week of its first day', () => {
    expect(listMonthStarts(listCalendarDays(new Map(), '2027-10-10'))).toEqual([
      { localDay: '2027-07-01', weekIndex: 0 },
      { localDay: '2027-08-01', weekIndex: 5 },
      { localDay: '2027-09-01', weekIndex: 9 },
      { localDay: '2027-10-01', weekIndex: 13 },
    ]);
  });
});
