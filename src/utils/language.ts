export const LANGUAGE_SETTINGS = ['system', 'en', 'ja'] as const;

export type LanguageSetting = (typeof LANGUAGE_SETTINGS)[number];

export type Language = Exclude<LanguageSetting, 'system'>;

export type LocalizedText = Record<Language, string>;

export function getSupportedLanguage(languageCode: string | null): Language {
  return languageCode === 'ja' ? 'ja' : 'en';
}

export function resolveLanguage(
  languageSetting: LanguageSetting,
  deviceLanguageCode: string | null,
): Language {
  return languageSetting === 'system' ? getSupportedLanguage(deviceLanguageCode) : languageSetting;
}

export function getOtherLanguage(language: Language): Language {
  return language === 'ja' ? 'en' : 'ja';
}
