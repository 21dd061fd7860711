import type { ContentLanguageSetting } from './contentLanguage';
import type { LanguageSetting } from './language';
import type { LocalDay } from './localDay';

export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

export type Settings = {
  reminderEnabled: boolean;
  /** 24-hour `HH:MM`. */
  reminderTime: string;
  notificationPermission: NotificationPermission;
  examDate: LocalDay | null;
  language: LanguageSetting;
  contentLanguage: ContentLanguageSetting;
  isSetupDismissed: boolean;
  isFirstLessonOpened: boolean;
};

export const DEFAULT_SETTINGS: Settings = {
  reminderEnabled: false,
  reminderTime: '20:00',
  notificationPermission: 'undetermined',
  examDate: null,
  language: 'system',
  contentLanguage: 'app',
  isSetupDismissed: false,
  isFirstLessonOpened: false,
};
