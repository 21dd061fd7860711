import * as Notifications from 'expo-notifications';

import { createNotificationReminders } from './notificationReminders';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
}));

const notificationsMock = jest.mocked(Notifications);

const BODIES = [
  { fireDay: '2027-10-12', text: '3 reviews due today' },
  { fireDay: '2027-10-13', text: '7 reviews due today' },
];

/** The system's pending requests, which outlive an app restart. */
let pendingRequests: { identifier: string; date: Date; body: unknown }[];

function getPendingDates() {
  return pendingRequests.map((request) => request.date);
}

async function removeRequest(identifier: string) {
  pendingRequests = pendingRequests.filter((request) => request.identifier !== identifier);
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-10-12T09:00+09:00') });
  pendingRequests = [];
  notificationsMock.cancelAllScheduledNotificationsAsync.mockImplementation(async () => {
    // Completes asynchronously, so it would also remove a request that did not wait for it.
    await Promise.resolve();
    pendingRequests = [];
  });
  (Notifications.getAllScheduledNotificationsAsync as jest.Mock).mockImplementation(
    async () => pendingRequests,
  );
  notificationsMock.cancelScheduledNotificationAsync.mockImplementation(removeRequest);
  notificationsMock.scheduleNotificationAsync.mockImplementation(async (request) => {
    const { identifier = '', content, trigger } = request;
    const date = new Date((trigger as Notifications.DateTriggerInput).date);
    // iOS converts the date to an interval, and rejects one that is not positive.
    const intervalMs = date.getTime() - Date.now();
    if (intervalMs <= 0) throw new Error(`intervalMs must be positive, received ${intervalMs}`);
    await removeRequest(identifier);
    pendingRequests.push({ identifier, date, body: content.body });
    return identifier;
  });
});

describe('scheduleReminders', () => {
  it('schedules each body at the local reminderTime of its fireDay', async () => {
    await createNotificationReminders().scheduleReminders('20:00', BODIES);

    expect(pendingRequests).toMatchObject([
      { date: new Date('2027-10-12T20:00+09:00'), body: '3 reviews due today' },
      { date: new Date('2027-10-13T20:00+09:00'), body: '7 reviews due today' },
    ]);
  });

  it('uses a DATE trigger, since DAILY repeats its body and CALENDAR throws on Android', async () => {
    await createNotificationReminders().scheduleReminders('20:00', BODIES);

    const [request] = notificationsMock.scheduleNotificationAsync.mock.lastCall!;
    expect(request.trigger).toMatchObject({ type: 'date' });
  });

  it('creates the Android channel and puts its id on the trigger', async () => {
    await createNotificationReminders().scheduleReminders('20:00', BODIES);

    const [request] = notificationsMock.scheduleNotificationAsync.mock.lastCall!;
    expect(request.trigger).toMatchObject({ channelId: 'daily-reminder' });
    expect(notificationsMock.setNotificationChannelAsync).toHaveBeenCalledWith('daily-reminder', {
      name: 'Kamosu',
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  });

  it('keeps the previous notifications when a rebuild is interrupted', async () => {
    const reminders = createNotificationReminders();
    await reminders.scheduleReminders('20:00', BODIES);
    notificationsMock.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Injected fault'));

    await reminders.scheduleReminders('21:00', BODIES).catch(() => undefined);

    expect(pendingRequests).toHaveLength(2);
  });

  it('sends only the notification whose text changed', async () => {
    const reminders = createNotificationReminders();
    await reminders.scheduleReminders('20:00', BODIES);
    notificationsMock.scheduleNotificationAsync.mockClear();
    const changedBody = { fireDay: '2027-10-13', text: '8 reviews due today' };

    await reminders.scheduleReminders('20:00', [BODIES[0]!, changedBody]);

    expect(notificationsMock.scheduleNotificationAsync.mock.calls).toMatchObject([
      [{ content: { body: '8 reviews due today' } }],
    ]);
  });

  it('sends a refused notification again on the next rebuild', async () => {
    const reminders = createNotificationReminders();
    notificationsMock.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Injected fault'));
    await reminders.scheduleReminders('20:00', BODIES).catch(() => undefined);

    await reminders.scheduleReminders('20:00', BODIES);

    expect(pendingRequests).toHaveLength(2);
  });

  it('sends the notifications again that a clock set ahead has fired', async () => {
    const reminders = createNotificationReminders();
    await reminders.scheduleReminders('20:00', BODIES);
    pendingRequests = [];

    await reminders.scheduleReminders('20:00', BODIES);

    expect(pendingRequests).toHaveLength(2);
  });

  it('replaces the previous schedule', async () => {
    const reminders = createNotificationReminders();
    await reminders.scheduleReminders('20:00', BODIES);

    await reminders.scheduleReminders('00:00', BODIES.slice(1));

    expect(getPendingDates()).toEqual([new Date('2027-10-13T00:00+09:00')]);
  });

  it('leaves one notification a day, at 20:00 London time, after travel from Tokyo', async () => {
    await createNotificationReminders().scheduleReminders('20:00', BODIES);
    setTimeZone('Europe/London');

    await createNotificationReminders().scheduleReminders('20:00', BODIES);

    expect(getPendingDates()).toEqual([
      new Date('2027-10-12T20:00+01:00'),
      new Date('2027-10-13T20:00+01:00'),
    ]);
  });

  it.each([
    ['on the last day of daylight saving time', '2027-11-06', '20:00', '2027-11-06T20:00-04:00'],
    ['on the first day of standard time', '2027-11-07', '20:00', '2027-11-07T20:00-05:00'],
    ['that occurs twice', '2027-11-07', '01:30', '2027-11-07T01:30-04:00'],
    ['that the clock change skips', '2028-03-12', '02:30', '2028-03-12T03:30-04:00'],
  ])('fires once for a time %s', async (_description, fireDay, reminderTime, expectedDate) => {
    setTimeZone('America/New_York');
    const bodies = [{ fireDay, text: '1 review due today' }];

    await createNotificationReminders().scheduleReminders(reminderTime, bodies);

    expect(getPendingDates()).toEqual([new Date(expectedDate)]);
  });

  it.each(['08:59', '09:00'])("at 09:00 skips today's %s and keeps the next day", async (time) => {
    await createNotificationReminders().scheduleReminders(time, BODIES);

    expect(pendingRequests).toMatchObject([{ body: '7 reviews due today' }]);
  });

  it('rejects when the system refuses the requests', async () => {
    notificationsMock.scheduleNotificationAsync.mockRejectedValue(new Error('Injected fault'));

    const result = createNotificationReminders().scheduleReminders('20:00', BODIES);

    await expect(result).rejects.toThrow('Injected fault');
  });
});

describe('cancelReminders', () => {
  it('removes the requests of an earlier launch', async () => {
    await createNotificationReminders().scheduleReminders('20:00', BODIES);

    await createNotificationReminders().cancelReminders();

    expect(pendingRequests).toEqual([]);
  });
});

describe('a notification that fires in the foreground', () => {
  it('is shown as a banner and in the list', async () => {
    createNotificationReminders();
    const [handler] = notificationsMock.setNotificationHandler.mock.lastCall!;

    const behavior = await handler?.handleNotification({} as Notifications.Notification);

    expect(behavior).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
  });
});
