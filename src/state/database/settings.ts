import type { SqlConnection } from './connection';
import { replaceSingletonRow, selectSingletonRow, type Table } from './table';
import { DEFAULT_SETTINGS, type Settings } from '../../utils/settings';

const table: Table<Settings> = {
  name: 'Settings',
  columns: {
    reminderEnabled: 'boolean',
    reminderTime: 'scalar',
    notificationPermission: 'scalar',
    examDate: 'scalar',
    language: 'scalar',
    contentLanguage: 'scalar',
    isSetupDismissed: 'boolean',
    isFirstLessonOpened: 'boolean',
  },
};

export async function selectSettings(connection: SqlConnection): Promise<Settings> {
  return (await selectSingletonRow(connection, table)) ?? DEFAULT_SETTINGS;
}

export function replaceSettings(connection: SqlConnection, settings: Settings): Promise<void> {
  return replaceSingletonRow(connection, table, settings);
}
