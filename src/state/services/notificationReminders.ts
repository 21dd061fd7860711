import * as Notifications from 'expo-notifications';

import type { NotificationBody, Reminders } from './reminders';
import { getFireDate } from '../../utils/reminderTime';
import type { NotificationPermission } from '../../utils/settings';

const CHANNEL_ID = 'daily-reminder';

export function createNotificationReminders(): Reminders {
  // Without a handler, a notification that fires while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  // Each launch sends every request again: a force stop clears Android's alarms, not its list.
  const signaturesById = new Map<string, string>();

  /** Overwrites by identifier, so an interrupted rebuild leaves the other days intact. */
  async function scheduleReminders(
    reminderTime: string,
    notificationBodies: NotificationBody[],
  ): Promise<void> {
    if (signaturesById.size === 0) await createChannel();
    // The system's list is read each time: a clock that was set ahead has fired every request.
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    const obsoleteIds = new Set(requests.map(({ identifier }) => identifier));
    // The requests are sent together, since a backgrounded app can be suspended between two.
    const updates = notificationBodies.map(async ({ fireDay, text }) => {
      const date = getFireDate(fireDay, reminderTime);
      // iOS rejects a date that has passed since the bodies were built.
      if (date.getTime() <= Date.now()) return;
      const isScheduled = obsoleteIds.delete(fireDay);
      const signature = `${date.getTime()} ${text}`;
      if (isScheduled && signaturesById.get(fireDay) === signature) return;
      await scheduleNotification(fireDay, date, text);
      signaturesById.set(fireDay, signature);
    });
    await Promise.all(updates);
    for (const identifier of obsoleteIds) {
      await Notifications.cancelScheduledNotificationAsync(identifier);
    }
  }

  return { scheduleReminders, cancelReminders, dismissReminders, getPermission, requestPermission };
}

async function scheduleNotification(identifier: string, date: Date, body: string): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier,
    content: { body, sound: true },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
  });
}

function cancelReminders(): Promise<void> {
  return Notifications.cancelAllScheduledNotificationsAsync();
}

function dismissReminders(): Promise<void> {
  return Notifications.dismissAllNotificationsAsync();
}

async function getPermission(): Promise<NotificationPermission> {
  const status = await Notifications.getPermissionsAsync();
  if (isGranted(status)) return getChannelPermission();
  // Android 13 reports `denied` before the first prompt, so canAskAgain decides.
  return status.canAskAgain ? 'undetermined' : 'denied';
}

async function requestPermission(): Promise<'granted' | 'denied'> {
  // Android shows the prompt only once a channel exists.
  await createChannel();
  const status = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  return isGranted(status) ? getChannelPermission() : 'denied';
}

function isGranted(status: Notifications.NotificationPermissionsStatus): boolean {
  return status.granted || status.ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL;
}

/** Android lets the user block the channel while the app's permission stays granted. */
async function getChannelPermission(): Promise<'granted' | 'denied'> {
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE ? 'denied' : 'granted';
}

/** Does nothing on iOS. The only channel has the app's name, which needs no translation. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Kamosu',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}
