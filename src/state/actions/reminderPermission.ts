import { updateSettings } from './settings';
import { reportFailure, showToast } from './toast';
import type { Stores } from '../stores';

/** The only caller of requestPermission: the prompt appears when the reminder is turned on. */
export async function setReminderEnabled(stores: Stores, isEnabled: boolean): Promise<void> {
  if (!isEnabled) {
    await updateSettings(stores, { reminderEnabled: false });
    return;
  }
  try {
    const notificationPermission = await stores.services.reminders.requestPermission();
    const reminderEnabled = notificationPermission === 'granted';
    await updateSettings(stores, { notificationPermission, reminderEnabled });
  } catch (error) {
    reportFailure(stores, error, stores.i18n.t('reminder.failed'));
  }
}

/** Follows a permission that was granted or withdrawn in the system's settings. */
export async function refreshReminderPermission(stores: Stores): Promise<void> {
  const isGranted = (await stores.services.reminders.getPermission()) === 'granted';
  const { reminderEnabled, notificationPermission } = stores.settings.getState();
  if (isGranted && notificationPermission !== 'granted') {
    await updateSettings(stores, { notificationPermission: 'granted' });
  }
  if (!isGranted && reminderEnabled) {
    const changes = { notificationPermission: 'denied', reminderEnabled: false } as const;
    if ((await updateSettings(stores, changes)) === 'failed') return;
    showToast(stores, {
      tone: 'info',
      text: stores.i18n.t('reminder.withdrawn'),
      action: {
        label: stores.i18n.t('reminder.allow'),
        onPress: () => void openSystemSettings(stores),
      },
    });
  }
}

export async function openSystemSettings(stores: Stores): Promise<void> {
  try {
    await stores.services.openSystemSettings();
  } catch (error) {
    reportFailure(stores, error, stores.i18n.t('reminder.openSettingsFailed'));
  }
}
