import type { TFunction } from 'i18next';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation as useI18next } from 'react-i18next';

import { getSupportedLanguage, type Language } from '../utils/language';

type Translation = { t: TFunction; language: Language };

const TranslationContext = createContext<Translation | null>(null);

/** Calls react-i18next's hook once for all components: each call copies the i18n instance. */
export function TranslationProvider({ children }: { children: ReactNode }): ReactElement {
  const { t, i18n } = useI18next();
  const language = getSupportedLanguage(i18n.language);
  return <TranslationContext value={{ t, language }}>{children}</TranslationContext>;
}

export function useTranslation(): Translation {
  const translation = useContext(TranslationContext);
  if (!translation) throw new Error('useTranslation must be called under TranslationProvider');
  return translation;
}
