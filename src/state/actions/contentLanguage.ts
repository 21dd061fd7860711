import { updateSettings } from './settings';
import type { Language } from '../../utils/language';
import type { Settings } from '../../utils/settings';
import type { Stores } from '../stores';

/** A null `override` returns to the setting. */
export function overrideContentLanguage(stores: Stores, override: Language | null): void {
  stores.contentLanguage.setState({ override });
}

/** Also removes the override, which would hide the effect of `changes`. */
export async function updateLanguageSettings(
  stores: Stores,
  changes: Partial<Pick<Settings, 'language' | 'contentLanguage'>>,
): Promise<void> {
  if ((await updateSettings(stores, changes)) === 'changed') overrideContentLanguage(stores, null);
}
