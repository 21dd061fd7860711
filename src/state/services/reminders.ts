import type { LocalDay } from '../../utils/localDay';
import type { NotificationPermission } from '../../utils/settings';

export type NotificationBody = { fireDay: LocalDay; text: string };

export interface Reminders {
  /** Replaces the schedule with one notification per body, at `reminderTime` (`HH:MM`). */
  scheduleReminders(reminderTime: string, notificationBodies: NotificationBody[]): Promise<void>;
  cancelReminders(): Promise<void>;
  /** Removes delivered reminders from the system's notification list. */
  dismissReminders(): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system's prompt, if the system still allows one. */
  requestPermission(): Promise<'granted' | 'denied'>;
}
