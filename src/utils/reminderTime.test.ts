import { formatReminderTime, getFireDate, listFireDays } from './reminderTime';

describe('getFireDate', () => {
  it.each([
    ['Asia/Tokyo', '2027-10-10', '2027-10-10T11:00:00.000Z'],
    ['Europe/London', '2027-10-10', '2027-10-10T19:00:00.000Z'],
    // The days on which daylight saving starts and ends.
    ['Europe/London', '2027-03-28', '2027-03-28T19:00:00.000Z'],
    ['Europe/London', '2027-10-31', '2027-10-31T20:00:00.000Z'],
  ])('returns 20:00 local time in %s on %s', (timeZone, localDay, expectedInstant) => {
    setTimeZone(timeZone);

    expect(getFireDate(localDay, '20:00').toISOString()).toBe(expectedInstant);
  });

  it('moves a time that daylight saving skips one hour later on the same day', () => {
    setTimeZone('America/New_York');

    expect(getFireDate('2027-03-14', '02:30')).toEqual(new Date('2027-03-14T03:30-04:00'));
  });
});

describe('formatReminderTime', () => {
  it.each(['00:00', '07:05', '23:59'])('formats %s as zero-padded 24-hour local time', (time) => {
    expect(formatReminderTime(new Date(`2027-10-10T${time}:45`))).toBe(time);
  });
});

describe('listFireDays', () => {
  it.each([
    ['2027-10-10', '19:59', '20:00'],
    ['2027-10-11', '20:00', '20:00'],
    ['2027-10-11', '20:01', '20:00'],
    ['2027-10-11', '23:59', '00:00'],
  ])('starts on %s at %s on 2027-10-10 for a reminder at %s', (expectedDay, time, reminderTime) => {
    const fireDays = listFireDays(new Date(`2027-10-10T${time}`), reminderTime);

    expect(fireDays[0]).toBe(expectedDay);
  });

  it('lists 30 distinct days across the end of daylight saving', () => {
    setTimeZone('America/New_York');

    const fireDays = listFireDays(new Date('2027-10-20T09:00'), '20:00');

    expect(fireDays).toHaveLength(30);
    expect(new Set(fireDays).size).toBe(30);
    expect(fireDays.at(-1)).toBe('2027-11-18');
  });
});
