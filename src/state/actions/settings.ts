import { commitChange, type CommitResult } from './commitChange';
import { resolveLanguage } from '../../utils/language';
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

export function applyLanguage({ i18n, services, settings }: Stores): void {
  const language = resolveLanguage(settings.getState().language, services.getDeviceLanguageCode());
  if (language !== i18n.language) void i18n.changeLanguage(language);
}
