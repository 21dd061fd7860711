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
  return { scheduleReminders, cancelReminders, getPermission, requestPermission };
}

/** Overwrites each day's notification in turn, so an interrupted rebuild leaves the rest intact. */
async function scheduleReminders(
  reminderTime: string,
  notificationBodies: NotificationBody[],
): Promise<void> {
  await createChannel();
  const previousRequests = await Notifications.getAllScheduledNotificationsAsync();
  const obsoleteIds = new Set(previousRequests.map((request) => request.identifier));
  for (const { fireDay, text } of notificationBodies) {
    const date = getFireDate(fireDay, reminderTime);
    // iOS rejects a date that has passed since the bodies were built.
    if (date.getTime() <= Date.now()) continue;
    obsoleteIds.delete(fireDay);
    await Notifications.scheduleNotificationAsync({
      identifier: fireDay,
      content: { body: text, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: CHANNEL_ID,
      },
    });
  }
  for (const identifier of obsoleteIds) {
    await Notifications.cancelScheduledNotificationAsync(identifier);
  }
}

function cancelReminders(): Promise<void> {
  return Notifications.cancelAllScheduledNotificationsAsync();
}

async function getPermission(): Promise<NotificationPermission> {
  const status = await Notifications.getPermissionsAsync();
  if (isGranted(status)) return 'granted';
  // Android 13 reports `denied` before the first prompt, so canAskAgain decides.
  return status.canAskAgain ? 'undetermined' : 'denied';
}

async function requestPermission(): Promise<'granted' | 'denied'> {
  // Android shows the prompt only once a channel exists.
  await createChannel();
  const status = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  return isGranted(status) ? 'granted' : 'denied';
}

function isGranted(status: Notifications.NotificationPermissionsStatus): boolean {
  return status.granted || status.ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL;
}

/** Does nothing on iOS. The only channel has the app's name, which needs no translation. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Kamosu',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}
