import * as Notifications from 'expo-notifications';

import { createNotificationReminders } from './notificationReminders';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  IosAuthorizationStatus: { NOT_DETERMINED: 0, DENIED: 1, AUTHORIZED: 2, PROVISIONAL: 3 },
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const notificationsMock = jest.mocked(Notifications);
const { AUTHORIZED, DENIED, NOT_DETERMINED, PROVISIONAL } = Notifications.IosAuthorizationStatus;

const REPLIES = {
  iosNeverAsked: { status: 'undetermined', canAskAgain: true, ios: { status: NOT_DETERMINED } },
  iosAuthorized: { status: 'granted', canAskAgain: true, ios: { status: AUTHORIZED } },
  iosProvisional: { status: 'undetermined', canAskAgain: true, ios: { status: PROVISIONAL } },
  iosDenied: { status: 'denied', canAskAgain: false, ios: { status: DENIED } },
  androidEnabled: { status: 'granted', canAskAgain: true },
  // Android 13 and later give this reply both before the first prompt and after one refusal.
  androidCanPrompt: { status: 'denied', canAskAgain: true },
  androidBlocked: { status: 'denied', canAskAgain: false },
};

function createReply(replyName: keyof typeof REPLIES) {
  const reply = REPLIES[replyName];
  const granted = reply.status === 'granted';
  return { ...reply, granted, expires: 'never' } as Notifications.NotificationPermissionsStatus;
}

describe('getPermission', () => {
  it.each([
    ['iosNeverAsked', 'undetermined'],
    ['iosAuthorized', 'granted'],
    ['iosProvisional', 'granted'],
    ['iosDenied', 'denied'],
    ['androidEnabled', 'granted'],
    ['androidCanPrompt', 'undetermined'],
    ['androidBlocked', 'denied'],
  ] as const)('maps the reply %s to %s', async (replyName, expectedPermission) => {
    notificationsMock.getPermissionsAsync.mockResolvedValue(createReply(replyName));

    const permission = await createNotificationReminders().getPermission();

    expect(permission).toBe(expectedPermission);
  });

  it('does not show the prompt', async () => {
    notificationsMock.getPermissionsAsync.mockResolvedValue(createReply('iosNeverAsked'));

    await createNotificationReminders().getPermission();

    expect(notificationsMock.requestPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('requestPermission', () => {
  it.each([
    ['iosAuthorized', 'granted'],
    ['iosProvisional', 'granted'],
    ['iosDenied', 'denied'],
    ['androidEnabled', 'granted'],
    ['androidCanPrompt', 'denied'],
    ['androidBlocked', 'denied'],
  ] as const)('maps the reply %s to %s', async (replyName, expectedPermission) => {
    notificationsMock.requestPermissionsAsync.mockResolvedValue(createReply(replyName));

    const permission = await createNotificationReminders().requestPermission();

    expect(permission).toBe(expectedPermission);
  });

  it('asks iOS for alerts and sound only', async () => {
    notificationsMock.requestPermissionsAsync.mockResolvedValue(createReply('iosAuthorized'));

    await createNotificationReminders().requestPermission();

    expect(notificationsMock.requestPermissionsAsync).toHaveBeenCalledWith({
      ios: { allowAlert: true, allowSound: true },
    });
  });

  it('waits for the channel, without which Android shows no prompt', async () => {
    let hasChannel = false;
    notificationsMock.setNotificationChannelAsync.mockImplementationOnce(async () => {
      await Promise.resolve();
      hasChannel = true;
      return null;
    });
    notificationsMock.requestPermissionsAsync.mockImplementationOnce(async () =>
      createReply(hasChannel ? 'androidEnabled' : 'androidCanPrompt'),
    );

    const permission = await createNotificationReminders().requestPermission();

    expect(permission).toBe('granted');
  });
});
