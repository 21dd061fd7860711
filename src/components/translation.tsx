import type { TFunction } from 'i18next';
import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nContext, useTranslation as useI18next } from 'react-i18next';

import { getSupportedLanguage, type Language } from '../utils/language';

type Translation = { t: TFunction; language: Language };

const TranslationContext = createContext<Translation | null>(null);

/** Calls react-i18next's hook once for all components: each call copies the i18n instance. */
export function TranslationProvider({ children }: { children: ReactNode }): ReactElement {
  const { t, i18n } = useI18next();
  const language = getSupportedLanguage(i18n.language);
  return <TranslationContext value={{ t, language }}>{children}</TranslationContext>;
}

type FixedTranslationProviderProps = { language: Language; children: ReactNode };

/** Translates `children` into `language`, whatever the interface language. */
export function FixedTranslationProvider({
  language,
  children,
}: FixedTranslationProviderProps): ReactElement {
  const { i18n } = useContext(I18nContext);
  const translation = useMemo(() => ({ t: i18n.getFixedT(language), language }), [i18n, language]);
  return <TranslationContext value={translation}>{children}</TranslationContext>;
}

export function useTranslation(): Translation {
  const translation = useContext(TranslationContext);
  if (!translation) throw new Error('useTranslation must be called under TranslationProvider');
  return translation;
}
