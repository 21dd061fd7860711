import { useState, type ReactElement } from 'react';
import { Switch } from 'react-native';

import {
  usePlatformComponents,
  type DateTimePickerProps,
} from '../../components/platform/platformComponents';
import { IconRow } from '../../components/primitives/IconRow';
import { Notice } from '../../components/primitives/Notice';
import { usePressGuard } from '../../components/primitives/pressGuardContext';
import { useTheme } from '../../components/theme/theme';
import { useTranslation } from '../../components/translation';
import { openSystemSettings, setReminderEnabled } from '../../state/actions/reminderPermission';
import { updateSettings } from '../../state/actions/settings';
import { useSettings, useToday } from '../../state/hooks';
import { useStores } from '../../state/storesContext';
import { formatReminderTime, getFireDate } from '../../utils/reminderTime';

export function ReminderToggleRow(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const stores = useStores();
  const { reminderEnabled } = useSettings();
  const { runPress } = usePressGuard();
  // Holds the switch in its new position while the system's prompt is open.
  const [requestedValue, setRequestedValue] = useState<boolean | null>(null);

  async function changeReminder(isEnabled: boolean): Promise<void> {
    setRequestedValue(isEnabled);
    await setReminderEnabled(stores, isEnabled);
    setRequestedValue(null);
  }

  return (
    <IconRow
      icon="notifications-outline"
      title={t('reminder.toggle')}
      trailing={
        <Switch
          accessibilityLabel={t('reminder.toggle')}
          value={requestedValue ?? reminderEnabled}
          onValueChange={(isEnabled) => runPress(() => changeReminder(isEnabled))}
          trackColor={{ false: colors.switchTrack, true: colors.success }}
          thumbColor={colors.onHero}
          hitSlop={12}
        />
      }
    />
  );
}

type ReminderTimePickerProps = Pick<DateTimePickerProps, 'children'> & { onSave?: () => void };

export function ReminderTimePicker({ onSave, children }: ReminderTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const { DateTimePicker } = usePlatformComponents();
  const { reminderTime } = useSettings();
  const today = useToday();

  async function saveTime(date: Date): Promise<void> {
    const commitResult = await updateSettings(stores, { reminderTime: formatReminderTime(date) });
    if (commitResult !== 'failed') onSave?.();
  }

  return (
    <DateTimePicker
      mode="time"
      title={t('reminder.timeTitle')}
      value={getFireDate(today, reminderTime)}
      onConfirm={saveTime}
    >
      {children}
    </DateTimePicker>
  );
}

export function ReminderTimeRow(): ReactElement {
  const { t } = useTranslation();
  const { reminderTime } = useSettings();
  return (
    <ReminderTimePicker>
      {(openPicker) => (
        <IconRow
          hasChevron
          icon="time-outline"
          title={t('reminder.time')}
          value={reminderTime}
          onPress={openPicker}
        />
      )}
    </ReminderTimePicker>
  );
}

export function ReminderDeniedNotice(): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  return (
    <Notice
      tone="warning"
      icon="notifications-off-outline"
      title={t('reminder.deniedTitle')}
      message={t('reminder.deniedMessage')}
      action={{ label: t('reminder.openSettings'), onPress: () => openSystemSettings(stores) }}
    />
  );
}
