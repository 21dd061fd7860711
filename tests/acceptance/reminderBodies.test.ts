import { renderApp } from '../support/renderApp';
import { enableReminder } from '../support/serviceInteractions';
import { createReviewStates } from '../support/studyLoop';
import { listQuestionIds } from '../support/testContent';
import { createReviewState } from '../support/testData';
import type { DeviceOptions } from '../support/testDevice';

async function scheduleBodies(options: DeviceOptions) {
  const { reminders } = await renderApp(options);
  await enableReminder();
  return reminders.schedule!.notificationBodies;
}

describe('the notification text', () => {
  it.each([
    [0, 'No reviews due — try some new questions.'],
    [1, '1 review due today'],
    [2, '2 reviews due today'],
    [50, '50 reviews due today'],
  ])('for %i due is "%s"', async (dueCount, expectedText) => {
    const reviewStates = createReviewStates(1, dueCount);

    const bodies = await scheduleBodies({ studyData: { reviewStates } });

    expect(bodies[0]?.text).toBe(expectedText);
  });

  it('says 3 on Tuesday and 7 on Wednesday, when 4 more are due', async () => {
    const reviewStates = listQuestionIds(1, 7).map((questionId, index) =>
      createReviewState(questionId, { dueDate: index < 3 ? '2027-10-12' : '2027-10-13' }),
    );

    const bodies = await scheduleBodies({ now: '2027-10-11T21:00', studyData: { reviewStates } });

    expect(bodies.slice(0, 2)).toEqual([
      { fireDay: '2027-10-12', text: '3 reviews due today' },
      { fireDay: '2027-10-13', text: '7 reviews due today' },
    ]);
  });

  it.each([
    ['in a locked chapter', 'c2-001'],
    ['missing from the bank', 'c1-999'],
  ])('does not count a question that is %s', async (_description, excludedId) => {
    const reviewStates = [createReviewState('c1-001'), createReviewState(excludedId)];

    const bodies = await scheduleBodies({ studyData: { reviewStates } });

    expect(bodies[0]?.text).toBe('1 review due today');
  });
});

describe('the fire days of a 20:00 reminder', () => {
  it.each([
    ['Asia/Tokyo', '2027-10-10T00:00', '2027-10-10', '2027-11-08'],
    ['Asia/Tokyo', '2027-10-10T19:59', '2027-10-10', '2027-11-08'],
    ['Asia/Tokyo', '2027-10-10T20:00', '2027-10-11', '2027-11-09'],
    // Daylight saving time ends on 7 November.
    ['America/New_York', '2027-11-05T23:30', '2027-11-06', '2027-12-05'],
  ])(
    'in %s at %s are the 30 from %s to %s',
    async (timeZone, now, expectedFirstDay, expectedLastDay) => {
      setTimeZone(timeZone);

      const fireDays = (await scheduleBodies({ now })).map((body) => body.fireDay);

      expect(fireDays).toHaveLength(30);
      expect(new Set(fireDays).size).toBe(30);
      expect([fireDays[0], fireDays.at(-1)]).toEqual([expectedFirstDay, expectedLastDay]);
    },
  );
});
