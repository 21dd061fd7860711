import type { Language } from './language';

/** `app` follows the interface language. `mixed` is Japanese questions with English explanations. */
export const CONTENT_LANGUAGE_SETTINGS = ['app', 'ja', 'en', 'mixed'] as const;

export type ContentLanguageSetting = (typeof CONTENT_LANGUAGE_SETTINGS)[number];

export type ContentLanguage = Exclude<ContentLanguageSetting, 'app'>;

/** `question` is stems and choices. `explanation` is also choice notes, lessons and terms. */
export type ContentType = 'question' | 'explanation';

export function resolveContentLanguage(
  setting: ContentLanguageSetting,
  interfaceLanguage: Language,
): ContentLanguage {
  return setting === 'app' ? interfaceLanguage : setting;
}

export function getTextLanguage(
  contentLanguage: ContentLanguage,
  contentType: ContentType,
): Language {
  if (contentLanguage !== 'mixed') return contentLanguage;
  return contentType === 'question' ? 'ja' : 'en';
}
