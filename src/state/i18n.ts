// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance, type i18n as I18n } from 'i18next';

import { englishMessages } from './messages/englishMessages';
import { japaneseMessages } from './messages/japaneseMessages';
import type { Language } from '../utils/language';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishMessages };
  }
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { en: { translation: englishMessages }, ja: { translation: japaneseMessages } },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would show on screen.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
