import { commitChange, type CommitResult } from './commitChange';
import { showToast } from './toast';
import { resolveLanguage } from '../../utils/language';
import type { LocalDay } from '../../utils/localDay';
import type { Settings } from '../../utils/settings';
import { replaceSettings } from '../database/settings';
import type { Stores } from '../stores';

export function updateSettings(stores: Stores, changes: Partial<Settings>): Promise<CommitResult> {
  return commitChange(stores, async (connection) => {
    const settings = { ...stores.settings.getState(), ...changes };
    await replaceSettings(connection, settings);
    return () => {
      stores.settings.setState(settings);
      applyLanguage(stores);
    };
  });
}

export async function saveExamDate(stores: Stores, examDate: LocalDay): Promise<void> {
  if ((await updateSettings(stores, { examDate })) === 'failed') return;
  showToast(stores, { tone: 'info', text: stores.i18n.t('examDate.saved') });
}

/** Only the first lesson is recorded, for Home's set-up card. */
export async function recordOpenedLesson(stores: Stores, lessonId: string): Promise<void> {
  const isFirstLesson = lessonId === stores.bank.lessons[0]?.id;
  if (!isFirstLesson || stores.settings.getState().isFirstLessonOpened) return;
  await updateSettings(stores, { isFirstLessonOpened: true });
}

export function applyLanguage({ i18n, services, settings }: Stores): void {
  const language = resolveLanguage(settings.getState().language, services.getDeviceLanguageCode());
  if (language !== i18n.language) void i18n.changeLanguage(language);
}
